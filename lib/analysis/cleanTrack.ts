import {
  type Coroutine,
  runToCompletion,
  visitInSteps,
} from '@/lib/analysis/coroutine';
import {
  computeElevation,
  type ElevationColumns,
} from '@/lib/analysis/elevation';
import { createFixFilter } from '@/lib/analysis/fixFilter';
import { isSamePosition } from '@/lib/analysis/geometry';
import { createOdometer } from '@/lib/analysis/odometer';
import type { TrackPoint } from '@/lib/analysis/trackPoint';
import type { RideTotals } from '@/types/report';
import type { Fix } from '@/types/track';

/** Columns with one row for each fix that passed the filter. Clocks and distance start at 0 and never decrease. */
export interface MotionColumns {
  /** The source fix of each row, for its position and sensor readings. */
  fixes: Fix[];
  /** Index of that fix in the input. */
  sourceIdx: Uint32Array;
  /** Counts the pauses and position jumps so far. No line joins rows of different segments. */
  segment: Uint32Array;
  /** Clock time with pauses. */
  clockS: Float64Array;
  /** Clock time without pauses. */
  elapsedS: Float64Array;
  movingS: Float64Array;
  distanceM: Float64Array;
  /** The part of `distanceM` covered in moving time. */
  movingDistanceM: Float64Array;
  speedMps: Float64Array;
}

export type CleanTrack = MotionColumns & ElevationColumns;

function createMotionColumns(points: readonly TrackPoint[]): MotionColumns {
  const rowCount = points.length;
  const sourceIdx = new Uint32Array(rowCount);
  const segment = new Uint32Array(rowCount);
  const clockS = new Float64Array(rowCount);
  const elapsedS = new Float64Array(rowCount);
  const movingS = new Float64Array(rowCount);
  const distanceM = new Float64Array(rowCount);
  const movingDistanceM = new Float64Array(rowCount);
  const speedMps = new Float64Array(rowCount);
  const fixes = points.map((point, row) => {
    sourceIdx[row] = point.idx;
    elapsedS[row] = point.elapsedS;
    movingS[row] = point.movingS;
    distanceM[row] = point.distanceM;
    movingDistanceM[row] = point.movingDistanceM;
    speedMps[row] = point.isUnderway ? point.speedMps : 0;
    if (row > 0) {
      const isJoined = point.link === 'continuous' || point.link === 'unfreeze';
      segment[row] = segment[row - 1] + (isJoined ? 0 : 1);
      clockS[row] =
        clockS[row - 1] +
        Math.max(0, point.fix.t - points[row - 1].fix.t) / 1000;
    }
    return point.fix;
  });
  return {
    fixes,
    sourceIdx,
    segment,
    clockS,
    elapsedS,
    movingS,
    distanceM,
    movingDistanceM,
    speedMps,
  };
}

/** Moves the points since the last pause to the first trusted position. Their totals stay, as Live Ride showed them. */
function relocateSegment(points: TrackPoint[], { lat, lon }: Fix) {
  for (let index = points.length - 1; index >= 0; index--) {
    const point = points[index];
    const link = point.link === 'pause' ? 'pause' : 'continuous';
    points[index] = {
      ...point,
      link,
      fix: { ...point.fix, lat, lon, altM: null },
    };
    if (link === 'pause') return;
  }
}

/** Removes the final repeats of one position, which leaves a signal gap. */
function dropFrozenPoints(points: TrackPoint[]) {
  while (
    points.at(-1)!.link === 'continuous' &&
    isSamePosition(points.at(-1)!.fix, points.at(-2)!.fix)
  )
    points.pop();
}

/** Removes outliers from `fixes` and derives the columns that every figure is computed from. */
export function* createCleanTrackInSteps(
  fixes: readonly Fix[],
): Coroutine<CleanTrack> {
  const points: TrackPoint[] = [];
  const odometer = createOdometer();
  const filter = createFixFilter((fix, idx, link) => {
    if (link === 'unfreeze') dropFrozenPoints(points);
    points.push(odometer.addFix(fix, idx, link));
    if (link === 'restart') relocateSegment(points, fix);
  });
  yield* visitInSteps(fixes, filter.addFix);
  filter.flush();
  const motion = createMotionColumns(points);
  yield;
  return { ...motion, ...(yield* computeElevation(motion)) };
}

export const createCleanTrack = (fixes: readonly Fix[]) =>
  runToCompletion(createCleanTrackInSteps(fixes));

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
