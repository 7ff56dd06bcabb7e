import type { Coroutine } from '@/lib/analysis/coroutine';
import {
  computeElevation,
  type ElevationColumns,
} from '@/lib/analysis/elevation';
import {
  createMotionColumnsInSteps,
  type MotionColumns,
} from '@/lib/analysis/motionColumns';
import type { RideTotals } from '@/types/report';
import type { Fix } from '@/types/track';

export type CleanTrack = MotionColumns & ElevationColumns;

/** Removes outliers from `fixes` and derives the columns that every figure is computed from. */
export function* createCleanTrackInSteps(
  fixes: readonly Fix[],
): Coroutine<CleanTrack> {
  const motion = yield* createMotionColumnsInSteps(fixes);
  // With a spread, V8 gives tracks different hidden classes, and then recompiles every function that reads one.
  return Object.assign(motion, yield* computeElevation(motion));
}

/** Totals between two rows, by default of the whole track. All are 0 for an empty track. */
export function getTrackTotals(
  track: CleanTrack,
  startRow = 0,
  endRow = track.fixes.length - 1,
): RideTotals {
  const getDelta = (column: Float64Array) =>
    endRow > startRow ? column[endRow] - column[startRow] : 0;
  return {
    distanceM: getDelta(track.distanceM),
    elapsedTimeS: getDelta(track.elapsedS),
    movingTimeS: getDelta(track.movingS),
    elevGainM: getDelta(track.gainM),
  };
}
