import type { Fix } from '@/types/track';

export const MAX_SPEED_MPS = 35;
/** A stationary receiver does not report this speed. */
export const RIDING_SPEED_MPS = 2;
export const AUTO_PAUSE_SPEED_MPS = 1;
/** Slower progress than this is indistinguishable from position drift. */
export const MIN_PROGRESS_MPS = 0.5;
export const MIN_SIGNAL_GAP_S = 10;
export const MAX_RIDDEN_GAP_S = 600;

const MAX_ACCELERATION_MPS2 = 3;
const POSITION_TOLERANCE_M = 15;
export const MAX_SAMPLING_INTERVAL_S = 30;
/** Any rider may average this across a signal gap; more needs a fast entry or exit. */
const GAP_SPEED_MPS = 17;
const GAP_SPEED_FACTOR = 1.5;
const MAX_GAP_SPEED_MPS = 22;
export const STOP_RADIUS_M = 50;
const MAX_STOP_GAP_S = 6 * 3600;

export type StepKind = 'ridden' | 'stop' | 'jump' | 'pause';

/**
 * Classifies the step of `distanceM` between two fixes.
 * `recentSpeedMps` is the speed up to `from` by positions, or null if `from` has no predecessor.
 */
export function classifyStep(
  from: Fix,
  to: Fix,
  distanceM: number,
  recentSpeedMps: number | null,
): StepKind {
  const intervalS = (to.t - from.t) / 1000;
  if (intervalS <= 0) return 'pause';
  if (distanceM <= POSITION_TOLERANCE_M && intervalS <= MIN_SIGNAL_GAP_S)
    return 'ridden';
  const speedMps = Math.max(
    recentSpeedMps ?? (from.speedMps || MAX_SPEED_MPS),
    to.speedMps ?? 0,
  );

  if (
    intervalS > MIN_SIGNAL_GAP_S &&
    distanceM < MIN_PROGRESS_MPS * intervalS
  ) {
    // A single fix long before the others is a cached one, not the start of a stop.
    const maxStopS =
      recentSpeedMps === null ? MAX_RIDDEN_GAP_S : MAX_STOP_GAP_S;
    return distanceM <= STOP_RADIUS_M && intervalS <= maxStopS
      ? 'stop'
      : 'pause';
  }
  if (intervalS > MAX_SAMPLING_INTERVAL_S) {
    const limitMps = Math.min(
      MAX_GAP_SPEED_MPS,
      Math.max(GAP_SPEED_MPS, GAP_SPEED_FACTOR * speedMps),
    );
    return intervalS <= MAX_RIDDEN_GAP_S && distanceM <= limitMps * intervalS
      ? 'ridden'
      : 'pause';
  }
  const limitMps = Math.min(
    MAX_SPEED_MPS,
    speedMps + MAX_ACCELERATION_MPS2 * intervalS,
  );
  const toleranceM = Math.max(
    POSITION_TOLERANCE_M,
    (from.accuracyM ?? 0) + (to.accuracyM ?? 0),
  );
  return distanceM <= limitMps * intervalS + toleranceM ? 'ridden' : 'jump';
}
