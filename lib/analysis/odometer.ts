import { pairs } from 'd3-array';

import { findDeparture } from '@/lib/analysis/departure';
import { getDistanceM, isSamePosition } from '@/lib/analysis/geometry';
import {
  getDefaultJitterM,
  getMinChordM,
  measureJitterM,
} from '@/lib/analysis/jitter';
import { clamp } from '@/lib/analysis/numeric';
import {
  getIntervalSpeedMps,
  getMeanSpeedMps,
  measureSpeed,
} from '@/lib/analysis/speedometer';
import {
  AUTO_PAUSE_SPEED_MPS,
  MAX_SPEED_MPS,
  MIN_PROGRESS_MPS,
} from '@/lib/analysis/stepClassifier';
import type { Link, TrackPoint } from '@/lib/analysis/trackPoint';
import type { Fix } from '@/types/track';

export const AUTO_PAUSE_DELAY_S = 5;

const STANDSTILL_SPEED_MPS = 0.3;

/**
 * Streaming accumulation of distance, clocks and speed. While the rider is stationary, points add no
 * distance. A confirmed departure revises the last of them, only ever upwards, and passes them to
 * `onDeparture`. They are consecutive, and end with the point that `addFix` is about to return.
 */
export function createOdometer(onDeparture?: (points: TrackPoint[]) => void) {
  let speedWindow: TrackPoint[] = [];
  /** The points at which a departure may have begun. Empty while the rider is underway. */
  let stopWindow: TrackPoint[] = [];
  let chordStart: Fix;
  let chordStartM = 0;
  let autoPauseAtS = AUTO_PAUSE_DELAY_S;
  let last: TrackPoint | null = null;
  /** The first of the latest points that share one position. */
  let freezeStart: TrackPoint;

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
    const movingIntervalS = Math.max(
      0,
      Math.min(point.elapsedS, autoPauseAtS) - previous.elapsedS,
    );
    const movingShare = movingIntervalS / (point.elapsedS - previous.elapsedS);
    point.movingS = previous.movingS + movingIntervalS;
    point.movingDistanceM =
      previous.movingDistanceM +
      movingShare * (point.distanceM - previous.distanceM);
  }

  function addProgress(previous: TrackPoint, point: TrackPoint) {
    const chordM =
      chordStart === previous.fix
        ? point.stepM
        : getDistanceM(chordStart, point.fix);
    point.distanceM = Math.max(previous.distanceM, chordStartM + chordM);
    point.isUnderway = true;
    if (chordM >= getMinChordM(point))
      startChord(point.fix, chordStartM + chordM);
    addMovingTime(previous, point, getIntervalSpeedMps(previous, point));
  }

  function addDeparture(points: TrackPoint[]) {
    startChord(points[0].fix, points[0].distanceM);
    for (const [previous, point] of pairs(points)) addProgress(previous, point);
    stopWindow = [];
    onDeparture?.(points);
  }

  function continueSegment(previous: TrackPoint, point: TrackPoint) {
    point.stepSpeedMps = point.stepM / (point.elapsedS - previous.elapsedS);
    point.jitterM = measureJitterM(previous, point);
    measureSpeed(speedWindow, point);
    const speedMps = getIntervalSpeedMps(previous, point);
    if (
      point.isSpeedReported &&
      Math.max(previous.speedMps, point.speedMps, speedMps) <
        STANDSTILL_SPEED_MPS
    ) {
      // The receiver's Doppler speed shows a standstill, wherever the position drifts to.
      stopWindow = [];
    } else if (stopWindow.length > 0) {
      const departure = findDeparture(stopWindow, speedWindow, point);
      if (departure) return addDeparture(departure);
    } else {
      const minSpeedMps = point.isSpeedReported
        ? MIN_PROGRESS_MPS
        : AUTO_PAUSE_SPEED_MPS;
      if (speedMps >= minSpeedMps || point.elapsedS < autoPauseAtS)
        return addProgress(previous, point);
      stopWindow = [previous];
    }
    stopWindow.push(point);
    addMovingTime(previous, point, 0);
  }

  function startSegment(previous: TrackPoint | null, point: TrackPoint) {
    if (point.link === 'unfreeze') {
      point.speedMps = getMeanSpeedMps(freezeStart, point);
      point.distanceM += getDistanceM(freezeStart.fix, point.fix);
      addMovingTime(freezeStart, point, point.speedMps);
    } else if (previous && point.link !== 'pause') {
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

  function addFix(
    fix: Fix,
    idx: number,
    link: Link,
    stepM: number,
  ): TrackPoint {
    const intervalS =
      last && link !== 'pause' ? (fix.t - last.fix.t) / 1000 : 0;
    const point: TrackPoint = {
      fix,
      idx,
      link,
      stepM,
      elapsedS: (last?.elapsedS ?? 0) + intervalS,
      movingS: last?.movingS ?? 0,
      distanceM: last?.distanceM ?? 0,
      movingDistanceM: last?.movingDistanceM ?? 0,
      speedMps: 0,
      stepSpeedMps: 0,
      isSpeedReported: false,
      jitterM: getDefaultJitterM(fix),
      isUnderway: false,
    };
    if (last && link === 'continuous') continueSegment(last, point);
    else startSegment(last, point);
    if (!last || link === 'pause' || !isSamePosition(last.fix, fix))
      freezeStart = point;
    last = point;
    return point;
  }

  return { addFix, isAutoPaused: () => (last?.elapsedS ?? 0) >= autoPauseAtS };
}
