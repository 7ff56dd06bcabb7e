import { getDistanceM } from '@/lib/analysis/geometry';
import {
  AUTO_PAUSE_SPEED_MPS,
  MAX_SPEED_MPS,
  RIDING_SPEED_MPS,
} from '@/lib/analysis/stepClassifier';
import type { TrackPoint } from '@/lib/analysis/trackPoint';

export const SPEED_WINDOW_S = 4;
/** Each metre of accuracy beyond this lengthens the window by a second. */
const GOOD_ACCURACY_M = 9;
const SPEED_TOLERANCE_MPS = 3;

export function getMeanSpeedMps(from: TrackPoint, to: TrackPoint): number {
  return getDistanceM(from.fix, to.fix) / (to.elapsedS - from.elapsedS);
}

/** The speed at the end of a long interval says little about the interval. */
export function getIntervalSpeedMps(
  previous: TrackPoint,
  point: TrackPoint,
): number {
  return point.elapsedS - previous.elapsedS > SPEED_WINDOW_S
    ? getMeanSpeedMps(previous, point)
    : point.speedMps;
}

/** Removes the oldest of `points`, keeping one at or before `startS`. */
export function trimWindow(points: TrackPoint[], startS: number) {
  while (points.length > 1 && points[1].elapsedS <= startS) points.shift();
}

/**
 * Sets the speed of `point` and appends it to `speedWindow`, the non-empty list of the points before it.
 * The reported speed is used if the positions bear it out; otherwise they give the speed.
 */
export function measureSpeed(speedWindow: TrackPoint[], point: TrackPoint) {
  const accuracyM = point.fix.accuracyM ?? 0;
  trimWindow(
    speedWindow,
    point.elapsedS - SPEED_WINDOW_S - Math.max(0, accuracyM - GOOD_ACCURACY_M),
  );
  const windowMps = getMeanSpeedMps(speedWindow[0], point);
  const stepMps = point.stepSpeedMps;
  const reportedMps = point.fix.speedMps;
  speedWindow.push(point);

  // Android reports 0 for an unknown speed too, so only the positions can confirm a 0.
  if (reportedMps === 0 && stepMps < AUTO_PAUSE_SPEED_MPS) return;
  point.speedMps = Math.min(MAX_SPEED_MPS, windowMps);
  if (!reportedMps || reportedMps > MAX_SPEED_MPS) return;
  point.isSpeedReported =
    Math.abs(reportedMps - windowMps) <=
      SPEED_TOLERANCE_MPS + accuracyM / SPEED_WINDOW_S ||
    Math.abs(reportedMps - stepMps) <= SPEED_TOLERANCE_MPS ||
    (reportedMps >= RIDING_SPEED_MPS && reportedMps < windowMps);
  if (point.isSpeedReported) point.speedMps = reportedMps;
}
