import { max, maxIndex, pairs } from 'd3-array';

import { getDistanceM } from '@/lib/analysis/geometry';
import { getPositionErrorM } from '@/lib/analysis/jitter';
import { clamp } from '@/lib/analysis/numeric';
import { SPEED_WINDOW_S, trimWindow } from '@/lib/analysis/speedometer';
import {
  AUTO_PAUSE_SPEED_MPS,
  MIN_PROGRESS_MPS,
  RIDING_SPEED_MPS,
} from '@/lib/analysis/stepClassifier';
import type { TrackPoint } from '@/lib/analysis/trackPoint';

const DRIFT_RADIUS_PER_ACCURACY = 3;
const MIN_DRIFT_RADIUS_M = 15;
const MAX_DRIFT_RADIUS_M = 60;
const MIN_SPEED_PER_JITTER = 3;
/** Indoors, a stationary phone's position can move this far in one step. */
const MAX_INDOOR_STEP_M = 100;

/** Displacement beyond what drift explains. It peaks when `from` is where the movement began. */
function getSurplusM(from: TrackPoint, to: TrackPoint): number {
  return (
    getDistanceM(from.fix, to.fix) -
    MIN_PROGRESS_MPS * (to.elapsedS - from.elapsedS)
  );
}

/** One step confirms a riding speed well above the jitter. A lower speed needs the whole window. */
function isDepartureReported(
  speedWindow: TrackPoint[],
  point: TrackPoint,
): boolean {
  if (!point.isSpeedReported || point.speedMps < AUTO_PAUSE_SPEED_MPS)
    return false;
  const [start, ...points] =
    point.speedMps >=
    Math.max(RIDING_SPEED_MPS, MIN_SPEED_PER_JITTER * point.jitterM)
      ? speedWindow.slice(-2)
      : speedWindow;
  const intervalS = Math.min(point.elapsedS - start.elapsedS, SPEED_WINDOW_S);
  return (
    points.every(({ fix }) => (fix.speedMps ?? 0) >= MIN_PROGRESS_MPS) &&
    getDistanceM(start.fix, point.fix) >= AUTO_PAUSE_SPEED_MPS * intervalS
  );
}

/**
 * If `point` shows that the stop is over, returns the points from where the movement began up to it.
 * `stopWindow` holds the stop's points before `point`, and is trimmed here. `speedWindow` ends with `point`.
 */
export function findDeparture(
  stopWindow: TrackPoint[],
  speedWindow: TrackPoint[],
  point: TrackPoint,
): TrackPoint[] | null {
  const radiusM = clamp(
    DRIFT_RADIUS_PER_ACCURACY * getPositionErrorM(point),
    MIN_DRIFT_RADIUS_M,
    MAX_DRIFT_RADIUS_M,
  );
  trimWindow(stopWindow, point.elapsedS - radiusM / MIN_PROGRESS_MPS);
  const displacementM = getDistanceM(stopWindow[0].fix, point.fix);
  const isReported = isDepartureReported(speedWindow, point);
  if (
    !isReported &&
    (displacementM < radiusM ||
      getSurplusM(stopWindow[stopWindow.length - 1], point) < 0 ||
      getSurplusM(stopWindow[0], point) < 0)
  )
    return null;

  const points = [
    ...stopWindow.slice(
      maxIndex(stopWindow, (start) => getSurplusM(start, point)),
    ),
    point,
  ];
  if (isReported || displacementM > MAX_INDOOR_STEP_M) return points;
  const longestStepM = max(
    pairs(points, (from, to) => getDistanceM(from.fix, to.fix)),
  )!;
  return getDistanceM(points[0].fix, point.fix) - longestStepM >= radiusM / 2
    ? points
    : null;
}
