import { maxIndex } from 'd3-array';

import { getDistanceM } from '@/lib/analysis/geometry';
import { clamp } from '@/lib/analysis/numeric';
import { MAX_SPEED_MPS, MIN_PROGRESS_MPS } from '@/lib/analysis/stepClassifier';
import type { Link, TrackPoint } from '@/lib/analysis/trackPoint';
import type { Fix } from '@/types/track';

const AUTO_PAUSE_SPEED_MPS = 1;
const AUTO_PAUSE_DELAY_S = 5;
const SPEED_WINDOW_S = 4;
/** A reported speed is used if it is this close to the speed that the positions give. */
const SPEED_TOLERANCE_MPS = 3;
const DEPARTURE_SPEED_MPS = 2;
const DEFAULT_ACCURACY_M = 3;

/** Distance is summed over chords well above the position error, since noise lengthens short ones. */
const getMinChordM = (fix: Fix) =>
  clamp(2 * (fix.accuracyM ?? DEFAULT_ACCURACY_M), 5, 40);

const getDriftRadiusM = (fix: Fix) =>
  clamp(3 * (fix.accuracyM ?? DEFAULT_ACCURACY_M), 20, 60);

/**
 * Streaming accumulation of distance, clocks and speed. While the rider is stationary, points add no
 * distance. A confirmed departure revises the last of them, only ever upwards.
 */
export function createOdometer() {
  /** The points of the last `SPEED_WINDOW_S`, oldest first. */
  let speedWindow: TrackPoint[] = [];
  /** The points at which a departure may have begun. Empty while the rider is underway. */
  let stopWindow: TrackPoint[] = [];
  let chordStart: Fix;
  let chordStartM = 0;
  let autoPauseAtS = AUTO_PAUSE_DELAY_S;
  let last: TrackPoint | null = null;

  function startChord(fix: Fix, distanceM: number) {
    chordStart = fix;
    chordStartM = distanceM;
  }

  function addMovingTime(
    previous: TrackPoint,
    point: TrackPoint,
    speedMps: number,
  ) {
    if (speedMps >= AUTO_PAUSE_SPEED_MPS)
      autoPauseAtS = point.elapsedS + AUTO_PAUSE_DELAY_S;
    point.movingS =
      previous.movingS +
      Math.max(0, Math.min(point.elapsedS, autoPauseAtS) - previous.elapsedS);
  }

  function addProgress(previous: TrackPoint, point: TrackPoint) {
    const chordM = getDistanceM(chordStart, point.fix);
    point.distanceM = Math.max(previous.distanceM, chordStartM + chordM);
    point.isUnderway = true;
    if (chordM >= getMinChordM(point.fix))
      startChord(point.fix, chordStartM + chordM);
    addMovingTime(previous, point, getIntervalSpeedMps(previous, point));
  }

  /** Sets `point.speedMps`, and returns whether it is the speed that the receiver reported. */
  function measureSpeed(previous: TrackPoint, point: TrackPoint): boolean {
    while (
      speedWindow.length > 1 &&
      point.elapsedS - speedWindow[1].elapsedS >= SPEED_WINDOW_S
    )
      speedWindow.shift();
    const windowMps = getMeanSpeedMps(speedWindow[0], point);
    speedWindow.push(point);
    // Android reports 0 for an unknown speed.
    const reportedMps = point.fix.speedMps ?? 0;
    const isReported =
      reportedMps > 0 &&
      (Math.abs(reportedMps - windowMps) <=
        SPEED_TOLERANCE_MPS + (point.fix.accuracyM ?? 0) / SPEED_WINDOW_S ||
        Math.abs(reportedMps - getMeanSpeedMps(previous, point)) <=
          SPEED_TOLERANCE_MPS ||
        (reportedMps >= DEPARTURE_SPEED_MPS && reportedMps < windowMps));
    point.speedMps = Math.min(
      MAX_SPEED_MPS,
      isReported ? reportedMps : windowMps,
    );
    return isReported;
  }

  function hasLeftDriftRadius(point: TrackPoint): boolean {
    const radiusM = getDriftRadiusM(point.fix);
    while (
      stopWindow.length > 1 &&
      point.elapsedS - stopWindow[1].elapsedS >= radiusM / MIN_PROGRESS_MPS
    )
      stopWindow.shift();
    const [origin] = stopWindow;
    return (
      getDistanceM(origin.fix, point.fix) >= radiusM &&
      getSurplusM(origin, point) >= 0
    );
  }

  function addDeparture(point: TrackPoint) {
    const startIndex = maxIndex(stopWindow, (start) =>
      getSurplusM(start, point),
    );
    const points = [...stopWindow.slice(startIndex), point];
    startChord(points[0].fix, points[0].distanceM);
    for (let index = 1; index < points.length; index++)
      addProgress(points[index - 1], points[index]);
    stopWindow = [];
  }

  function continueSegment(previous: TrackPoint, point: TrackPoint) {
    const isReported = measureSpeed(previous, point);
    if (stopWindow.length === 0) {
      if (getIntervalSpeedMps(previous, point) >= AUTO_PAUSE_SPEED_MPS)
        return addProgress(previous, point);
      stopWindow = [previous];
    }
    if (
      isReported &&
      Math.max(point.speedMps, getIntervalSpeedMps(previous, point)) <
        MIN_PROGRESS_MPS / 2
    ) {
      // The receiver's Doppler speed shows a standstill, wherever the position has drifted to.
      stopWindow = [];
    } else if (
      hasLeftDriftRadius(point) ||
      (isReported && isRidingOff(previous, point))
    ) {
      return addDeparture(point);
    }
    stopWindow.push(point);
    addMovingTime(previous, point, 0);
  }

  function startSegment(previous: TrackPoint | null, point: TrackPoint) {
    if (previous && point.link !== 'pause') {
      // The displacement across a jump is false, so the last speed stands in for it.
      point.speedMps = previous.isUnderway ? previous.speedMps : 0;
      point.distanceM += point.speedMps * (point.elapsedS - previous.elapsedS);
      addMovingTime(previous, point, point.speedMps);
    } else {
      point.speedMps = clamp(point.fix.speedMps ?? 0, 0, MAX_SPEED_MPS);
    }
    point.isUnderway = point.speedMps >= AUTO_PAUSE_SPEED_MPS;
    speedWindow = [point];
    stopWindow = [point];
  }

  function addFix(fix: Fix, idx: number, link: Link): TrackPoint {
    const intervalS =
      last && link !== 'pause' ? (fix.t - last.fix.t) / 1000 : 0;
    const point: TrackPoint = {
      fix,
      idx,
      link,
      elapsedS: (last?.elapsedS ?? 0) + intervalS,
      movingS: last?.movingS ?? 0,
      distanceM: last?.distanceM ?? 0,
      speedMps: 0,
      isUnderway: false,
    };
    if (last && link === 'continuous') continueSegment(last, point);
    else startSegment(last, point);
    last = point;
    return point;
  }

  return { addFix, isAutoPaused: () => (last?.elapsedS ?? 0) >= autoPauseAtS };
}

function getMeanSpeedMps(from: TrackPoint, to: TrackPoint): number {
  return getDistanceM(from.fix, to.fix) / (to.elapsedS - from.elapsedS);
}

/** The speed at the end of a long interval says little about the interval. */
function getIntervalSpeedMps(previous: TrackPoint, point: TrackPoint): number {
  return point.elapsedS - previous.elapsedS > SPEED_WINDOW_S
    ? getMeanSpeedMps(previous, point)
    : point.speedMps;
}

/** Displacement beyond what drift explains. It peaks when `from` is where the movement began. */
function getSurplusM(from: TrackPoint, to: TrackPoint): number {
  return (
    getDistanceM(from.fix, to.fix) -
    MIN_PROGRESS_MPS * (to.elapsedS - from.elapsedS)
  );
}

function isRidingOff(previous: TrackPoint, point: TrackPoint): boolean {
  const intervalS = Math.min(
    point.elapsedS - previous.elapsedS,
    SPEED_WINDOW_S,
  );
  return (
    point.speedMps >= DEPARTURE_SPEED_MPS &&
    getDistanceM(previous.fix, point.fix) >= AUTO_PAUSE_SPEED_MPS * intervalS
  );
}
