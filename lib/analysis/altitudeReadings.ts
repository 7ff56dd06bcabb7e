import { median, pairs } from 'd3-array';

import type { MotionColumns } from '@/lib/analysis/motionColumns';
import { splitRuns } from '@/lib/analysis/numeric';
import type { Fix } from '@/types/track';

/** Readings closer than this along the road repeat the same position. */
export const MIN_READING_SPACING_M = 2;

const MIN_TOLERANCE_M = 3;
const MAX_TOLERANCE_M = 15;
const TOLERANCE_PER_MEDIAN_DELTA = 6;
const TOLERANCE_WINDOW_RADIUS = 15;
const MAX_GRADE = 0.4;
const MAX_SPIKE_S = 30;
/** Altitude drifts during a longer stop, with the weather or the satellites. */
const MAX_BRIDGED_STOP_S = 60;
const MAX_REFRESH_INTERVAL_S = 130;
/** A sensor's resolution explains repeated readings that end in a change of up to this. */
const MAX_RESOLUTION_M = 1.5;
const SETTLING_S = 60;
const MAX_SUSTAINED_GRADE = 0.25;
const MAX_ASCENT_RATE_MPS = 0.7;

/** Whether no road could change altitude by `riseM` within `distanceM`. */
export function isAltitudeStep(
  riseM: number,
  distanceM: number,
  toleranceM = MAX_TOLERANCE_M,
): boolean {
  return Math.abs(riseM) > toleranceM + MAX_GRADE * distanceM;
}

/** The largest difference of two readings that the noise around `row` explains. */
function getToleranceM(fixes: Fix[], row: number): number {
  const deltasM = pairs(
    fixes.slice(
      Math.max(0, row - TOLERANCE_WINDOW_RADIUS),
      row + TOLERANCE_WINDOW_RADIUS,
    ),
    (from, to) => Math.abs((to.altM ?? NaN) - (from.altM ?? NaN)),
  );
  return Math.min(
    MAX_TOLERANCE_M,
    MIN_TOLERANCE_M +
      TOLERANCE_PER_MEDIAN_DELTA * (median(deltasM) ?? Infinity),
  );
}

function findReadingRows({ fixes, distanceM }: MotionColumns): number[] {
  const rows: number[] = [];
  for (let row = 0, nextM = 0; row < fixes.length; row++) {
    if (distanceM[row] < nextM || !Number.isFinite(fixes[row].altM)) continue;
    rows.push(row);
    nextM = distanceM[row] + MIN_READING_SPACING_M;
  }
  return rows;
}

/**
 * A phone that refreshes its altitude less often than its position turns a slope into plateaus.
 * Where a plateau lies between two changes in one direction, the repeats before both are dropped.
 */
function dropStaleRows(
  { fixes, movingS }: MotionColumns,
  rows: number[],
): number[] {
  const isStale = new Uint8Array(rows.length);
  const markRepeats = (start: number, end: number) => {
    if (movingS[rows[end]] - movingS[rows[start]] <= MAX_REFRESH_INTERVAL_S)
      isStale.fill(1, start + 1, end);
  };
  let previousStart = 0;
  let start = 0;
  let previousDirection = 0;
  for (let end = 1; end < rows.length; end++) {
    const deltaM = fixes[rows[end]].altM! - fixes[rows[start]].altM!;
    if (deltaM === 0) continue;
    const direction =
      Math.abs(deltaM) > MAX_RESOLUTION_M ? Math.sign(deltaM) : 0;
    if (end > start + 1 && direction * previousDirection > 0) {
      markRepeats(previousStart, start);
      markRepeats(start, end);
    }
    previousStart = start;
    start = end;
    previousDirection = direction;
  }
  return isStale.includes(1)
    ? rows.filter((_, index) => !isStale[index])
    : rows;
}

/** Drops the first `SETTLING_S` of `rows` if altitude changes faster there than riding explains. */
function dropSettlingRows(
  { fixes, distanceM, elapsedS }: MotionColumns,
  rows: number[],
): number[] {
  const [firstRow] = rows;
  const settledIndex = rows.findIndex(
    (row) => elapsedS[row] - elapsedS[firstRow] > SETTLING_S,
  );
  if (settledIndex < 0) return rows;
  const toleranceM = getToleranceM(fixes, rows[settledIndex]);
  const isSettling = rows.slice(0, settledIndex).some((row) => {
    const riseM = fixes[row].altM! - fixes[firstRow].altM!;
    return (
      Math.abs(riseM) - toleranceM >
        MAX_SUSTAINED_GRADE * (distanceM[row] - distanceM[firstRow]) ||
      riseM - toleranceM >
        MAX_ASCENT_RATE_MPS * (elapsedS[row] - elapsedS[firstRow])
    );
  });
  return isSettling ? rows.slice(settledIndex) : rows;
}

const joinRuns = (runs: number[][]) => ([] as number[]).concat(...runs);

/** The rows with a usable altitude, in sections within which altitude changes only by riding. */
export function findSections(motion: MotionColumns): number[][] {
  const { fixes, distanceM, elapsedS, movingS, segment } = motion;
  const isSegmentBreak = (from: number, to: number) =>
    segment[from] !== segment[to];
  const isStep = (from: number, to: number) => {
    const riseM = fixes[to].altM! - fixes[from].altM!;
    // Each test spares most rows the cost of the next.
    if (Math.abs(riseM) <= MIN_TOLERANCE_M) return false;
    const lengthM = distanceM[to] - distanceM[from];
    return (
      isAltitudeStep(riseM, lengthM, MIN_TOLERANCE_M) &&
      isAltitudeStep(riseM, lengthM, getToleranceM(fixes, to))
    );
  };
  const rows = joinRuns(
    splitRuns(
      dropStaleRows(motion, findReadingRows(motion)),
      isSegmentBreak,
    ).map((run) => dropSettlingRows(motion, run)),
  );
  const lastingRuns = splitRuns(rows, isStep).filter(
    (run) => elapsedS[run[run.length - 1]] - elapsedS[run[0]] > MAX_SPIKE_S,
  );
  return splitRuns(
    lastingRuns.length > 0 ? joinRuns(lastingRuns) : rows,
    (from, to) =>
      isSegmentBreak(from, to) ||
      elapsedS[to] - elapsedS[from] - (movingS[to] - movingS[from]) >
        MAX_BRIDGED_STOP_S ||
      isStep(from, to),
  );
}
