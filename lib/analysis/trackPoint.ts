import type { Fix } from '@/types/track';

/**
 * How a point follows the previous one.
 * - `continuous`: the time and the displacement are both real.
 * - `unfreeze`: continuous with the first of the preceding points at one position. The others were stale.
 * - `jump`: the time is real, but the receiver corrected its position.
 * - `restart`: a jump which shows that the positions since the last pause were wrong.
 * - `pause`: neither counts. The first point has this link too.
 */
export type Link = 'continuous' | 'unfreeze' | 'jump' | 'restart' | 'pause';

/** A fix that passed the filter, with the ride's running totals at that fix. */
export interface TrackPoint {
  readonly fix: Fix;
  /** Index of `fix` in the input. */
  readonly idx: number;
  readonly link: Link;
  /** The distance from the previous point, if `link` is continuous. */
  readonly stepM: number;
  readonly elapsedS: number;
  movingS: number;
  distanceM: number;
  /** The part of `distanceM` covered in moving time: not a bike pushed at under 1 m/s. */
  movingDistanceM: number;
  /** The speed measured at this fix, which is drift unless `isUnderway`. */
  speedMps: number;
  /** The speed from the previous point by positions, or 0 unless `link` is continuous. */
  stepSpeedMps: number;
  /** Whether `speedMps` came from the receiver and not from the positions. */
  isSpeedReported: boolean;
  /** Running mean of the position noise in one step, which the reported accuracy says little about. */
  jitterM: number;
  isUnderway: boolean;
}
