import { type Coroutine, visitInSteps } from '@/lib/analysis/coroutine';
import { createFixFilter } from '@/lib/analysis/fixFilter';
import { isSamePosition } from '@/lib/analysis/geometry';
import { createOdometer } from '@/lib/analysis/odometer';
import type { Link, TrackPoint } from '@/lib/analysis/trackPoint';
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

/**
 * Removes outliers from `sourceFixes`. Each point goes straight into the columns: points that were kept until the
 * end would outlive the young generation on a long ride, and the collector would have to copy them all.
 */
export function* createMotionColumnsInSteps(
  sourceFixes: readonly Fix[],
): Coroutine<MotionColumns> {
  const maxRowCount = sourceFixes.length;
  const fixes: Fix[] = [];
  const sourceIdx = new Uint32Array(maxRowCount);
  const segment = new Uint32Array(maxRowCount);
  const clockS = new Float64Array(maxRowCount);
  const elapsedS = new Float64Array(maxRowCount);
  const movingS = new Float64Array(maxRowCount);
  const distanceM = new Float64Array(maxRowCount);
  const movingDistanceM = new Float64Array(maxRowCount);
  const speedMps = new Float64Array(maxRowCount);
  /** The latest row with the link `pause`. */
  let resumeRow = 0;
  /** Every later row is continuous with the one before it. */
  let runStartRow = 0;

  function writeTotals(point: TrackPoint, row: number) {
    movingS[row] = point.movingS;
    distanceM[row] = point.distanceM;
    movingDistanceM[row] = point.movingDistanceM;
    speedMps[row] = point.isUnderway ? point.speedMps : 0;
  }

  /** Moves the rows since the last pause to the first trusted position. Their totals stay, as Live Ride showed them. */
  function relocateSegment({ lat, lon }: Fix) {
    for (let row = resumeRow; row < fixes.length; row++) {
      fixes[row] = { ...fixes[row], lat, lon, altM: null };
      segment[row] = segment[resumeRow];
    }
    runStartRow = resumeRow;
  }

  /** Removes the final repeats of one position, which leaves a signal gap. */
  function dropFrozenRows() {
    while (
      fixes.length - 1 > runStartRow &&
      isSamePosition(fixes.at(-1)!, fixes.at(-2)!)
    )
      fixes.pop();
  }

  const odometer = createOdometer((points) => {
    const startRow = fixes.length + 1 - points.length;
    points.forEach((point, index) => writeTotals(point, startRow + index));
  });

  function addRow(fix: Fix, idx: number, link: Link, stepM: number) {
    if (link === 'unfreeze') dropFrozenRows();
    const point = odometer.addFix(fix, idx, link, stepM);
    const row = fixes.push(fix) - 1;
    sourceIdx[row] = idx;
    elapsedS[row] = point.elapsedS;
    writeTotals(point, row);
    if (row === 0) return;
    clockS[row] =
      clockS[row - 1] + Math.max(0, fix.t - fixes[row - 1].t) / 1000;
    segment[row] = segment[row - 1];
    if (link === 'continuous') return;
    runStartRow = row;
    if (link !== 'unfreeze') segment[row]++;
    if (link === 'pause') resumeRow = row;
    if (link === 'restart') relocateSegment(fix);
  }

  const filter = createFixFilter(addRow);
  yield* visitInSteps(sourceFixes, filter.addFix);
  filter.flush();
  const rowCount = fixes.length;
  return {
    fixes,
    sourceIdx: sourceIdx.subarray(0, rowCount),
    segment: segment.subarray(0, rowCount),
    clockS: clockS.subarray(0, rowCount),
    elapsedS: elapsedS.subarray(0, rowCount),
    movingS: movingS.subarray(0, rowCount),
    distanceM: distanceM.subarray(0, rowCount),
    movingDistanceM: movingDistanceM.subarray(0, rowCount),
    speedMps: speedMps.subarray(0, rowCount),
  };
}
