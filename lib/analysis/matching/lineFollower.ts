import { createFixFilter } from '@/lib/analysis/fixFilter';
import { getDistanceM } from '@/lib/analysis/geometry';
import type { Movement } from '@/lib/analysis/matching/hypothesis';
import type { Polyline } from '@/lib/analysis/matching/polyline';
import {
  createMatchState,
  createRouteMatcher,
  type MatchState,
} from '@/lib/analysis/matching/routeMatcher';
import { getTotal } from '@/lib/analysis/numeric';
import { createOdometer } from '@/lib/analysis/odometer';
import {
  MAX_RIDDEN_GAP_S,
  MAX_SAMPLING_INTERVAL_S,
  STOP_RADIUS_M,
} from '@/lib/analysis/stepClassifier';
import type { TrackPoint } from '@/lib/analysis/trackPoint';
import type { Fix, LatLon } from '@/types/track';

const END_TOLERANCE_M = 20;
/** A rider last seen this near the end may pass it between two fixes. */
const END_APPROACH_M = 300;
/** The end counts only after this much of the line, so that a visit to the finish area does not. */
const MIN_COVERED_SHARE = 1 / 4;
export const MIN_COVERED_LIMIT_M = 2000;
/** The end zone is this much longer for a rider inside it, so that noise is no exit. */
const END_ZONE_HYSTERESIS_M = 50;
const SPEED_SMOOTHING_FACTOR = 0.05;

/** Immutable and JSON-safe. */
export interface FollowerState {
  match: MatchState;
  lastFix: (LatLon & { t: number }) | null;
  /** Smoothed moving speed, for dead reckoning across a signal gap. */
  speedMps: number;
  isInEndZone: boolean;
  /** Stays true. */
  hasReachedEnd: boolean;
}

export function createFollowerState(distanceM = 0): FollowerState {
  return {
    match: createMatchState(distanceM),
    lastFix: null,
    speedMps: 0,
    isInEndZone: false,
    hasReachedEnd: false,
  };
}

function estimateMovement(
  { match, lastFix, speedMps }: FollowerState,
  fix: Fix,
): Movement | null {
  if (!lastFix) return null;
  const chordM = getDistanceM(lastFix, fix);
  const intervalS = (fix.t - lastFix.t) / 1000;
  const isGap = intervalS > MAX_SAMPLING_INTERVAL_S;
  // The chord is too short wherever the road bends between two fixes.
  const reckonedM = isGap
    ? speedMps * Math.min(intervalS, MAX_RIDDEN_GAP_S)
    : Math.min(speedMps, fix.speedMps ?? 0) * intervalS;
  const isStop = isGap && chordM <= STOP_RADIUS_M;
  return {
    lengthM: isStop || fix.isAfterPause ? chordM : Math.max(chordM, reckonedM),
    isObserved: match.isNearLine && (isStop || !isGap),
  };
}

function smoothSpeed(speedMps: number, point: TrackPoint): number {
  if (!point.isUnderway) return speedMps;
  const weight = speedMps > 0 ? SPEED_SMOOTHING_FACTOR : 1;
  return speedMps + weight * (point.speedMps - speedMps);
}

/**
 * Cleans fixes as the report does, and calls `onPoint` with the match of each accepted one.
 * `onPoint` may return a state that replaces the one that it was given.
 * A rider who stops or turns away within the last `endZoneM` of the line has also reached its end.
 */
export function createLineFollower(
  line: Polyline,
  radiusM: number,
  initialState: FollowerState,
  onPoint: (point: TrackPoint, state: FollowerState) => FollowerState | void,
  endZoneM = 0,
) {
  const lengthM = getTotal(line.distanceM);
  const minCoveredM = Math.min(
    MIN_COVERED_SHARE * lengthM,
    MIN_COVERED_LIMIT_M,
  );
  const matchPosition = createRouteMatcher(line, radiusM);
  const odometer = createOdometer();
  let state = initialState;
  let segmentStartState = state;
  let segmentStartM = 0;
  let isSkipping = false;
  let lastPoint: TrackPoint | undefined;

  const isNearEnd = (
    { isMatched, hypotheses: [best] }: MatchState,
    toleranceM: number,
  ) =>
    isMatched &&
    best.coveredM >= minCoveredM &&
    best.distanceM >= lengthM - toleranceM;

  function matchPoint(point: TrackPoint) {
    const { fix, link } = point;
    if (link === 'pause') segmentStartState = state;
    if (link === 'restart') state = segmentStartState;
    const match = matchPosition(state.match, fix, estimateMovement(state, fix));
    const chordM = getDistanceM(state.lastFix ?? fix, fix);
    // Only continuous movement shows that the position is not a spike or a cached one.
    const hasMoved = point.distanceM > segmentStartM;
    const isInEndZone =
      hasMoved &&
      point.isUnderway &&
      isNearEnd(
        match,
        endZoneM + (state.isInEndZone ? END_ZONE_HYSTERESIS_M : 0),
      );
    const isAtEnd =
      (state.isInEndZone && !isInEndZone) ||
      (hasMoved &&
        (isNearEnd(match, END_TOLERANCE_M) ||
          isNearEnd(state.match, Math.min(chordM, END_APPROACH_M))));
    state = {
      match,
      lastFix: { t: fix.t, lat: fix.lat, lon: fix.lon },
      speedMps: smoothSpeed(state.speedMps, point),
      isInEndZone,
      hasReachedEnd: state.hasReachedEnd || isAtEnd,
    };
    state = onPoint(point, state) ?? state;
    if (isAtEnd) segmentStartState = state;
  }

  const filter = createFixFilter((fix, idx, link, stepM) => {
    lastPoint = odometer.addFix(fix, idx, link, stepM);
    if (link !== 'continuous') segmentStartM = lastPoint.distanceM;
    if (!isSkipping) matchPoint(lastPoint);
  });

  return {
    ...filter,
    /** Cleans `fixes` that `initialState` has matched already, and returns the last point. */
    skipFixes(fixes: readonly Fix[]) {
      isSkipping = true;
      fixes.forEach(filter.addFix);
      isSkipping = false;
      return lastPoint;
    },
  };
}
