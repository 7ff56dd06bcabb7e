import { findNearestCourseDistances } from '@/lib/analysis/course/course';
import { getDistanceM } from '@/lib/analysis/geometry';
import {
  type Hypothesis,
  MAX_APPROACH_M,
  START_AREA_M,
} from '@/lib/analysis/matching/hypothesis';
import {
  type FollowerState,
  MIN_COVERED_LIMIT_M,
} from '@/lib/analysis/matching/lineFollower';
import { getPositionAt } from '@/lib/analysis/matching/polyline';
import type { MatchState } from '@/lib/analysis/matching/routeMatcher';
import type { Course } from '@/types/course';
import type { LatLon } from '@/types/track';

// A radius is the rider's straight-line distance from the start of the course.

/** A crossing, however oblique, follows less of the course than this. */
const MIN_FOLLOWED_M = 200;
/** The way to the start exceeds its first radius, and its smallest so far, by at most these. */
const FIRST_RADIUS_TOLERANCE_M = 200;
const MIN_RADIUS_TOLERANCE_M = 1000;
/** A radius that shrinks by this much with no advance along the course shows a turn to the start. */
const DIVERSION_M = 300;
/** Following this much of the course is a late start in any direction, if the radius exceeds MAX_APPROACH_M. */
const DISTANT_FOLLOWED_M = 2000;
/** Following this much confirms a continued ride that skipped ahead. A start queue is shorter. */
const CONTINUED_FOLLOWED_M = 1000;

/** Whether a rider who met the course away from its start is riding it, or is on the way there. Immutable and JSON-safe. */
export interface JoinState {
  /** The progress while the match does not count. */
  resumeDistanceM: number;
  isMatchCounted: boolean;
  /** Stays true, and the match always counts from then on. */
  isConfirmed: boolean;
  /** The recording began on the course, or has followed it away from the start. */
  isLateStart: boolean;
  /** The rider crossed the finish line while that could be part of the way to the start, and has not set off since. */
  hasPassedEnd: boolean;
  /** What reads as the course may be the ride home after a finish. Stays true. */
  mayHaveFinished: boolean;
  /** The rider has only followed the end of a loop. That reads as the way to the start, but may be a late start and a finish. */
  hasOnlyClosedLoop: boolean;
  /** A larger radius is not on the way to the start. Null before the first point. */
  maxRadiusM: number | null;
  /** The furthest advance of a late start. */
  furthest: { coveredM: number; radiusM: number };
}

export const createJoinState = (resumeDistanceM = 0): JoinState => ({
  resumeDistanceM,
  isMatchCounted: false,
  isConfirmed: false,
  isLateStart: false,
  hasPassedEnd: false,
  mayHaveFinished: false,
  hasOnlyClosedLoop: false,
  maxRadiusM: null,
  furthest: { coveredM: 0, radiusM: 0 },
});

const getFollowedM = ({ coveredM, coveredAtSkipM }: Hypothesis) =>
  coveredM - coveredAtSkipM;

/** The way to the start follows less than a third of the course up to the rider, as the matcher assumes. */
const getMaxApproachM = ({ distanceM, joinDistanceM }: Hypothesis) =>
  Math.min(
    joinDistanceM > START_AREA_M ? joinDistanceM / 2 : distanceM / 3,
    MAX_APPROACH_M,
  );

function isJoinConfirmed(best: Hypothesis, resumeDistanceM: number): boolean {
  if (best.distanceM < 0) return false;
  const maxApproachM = getMaxApproachM(best);
  if (best.joinDistanceM > START_AREA_M) return best.coveredM >= maxApproachM;
  const followedM = getFollowedM(best);
  const isContinued = resumeDistanceM > 0 && followedM >= CONTINUED_FOLLOWED_M;
  return (isContinued ? best.coveredM : followedM) >= maxApproachM;
}

/** The rider has followed the course beyond its start area, and further than the way to the start would. */
export function isRidingCourse({
  isMatched,
  hypotheses: [best],
}: MatchState): boolean {
  return (
    isMatched &&
    Math.min(best.distanceM, getFollowedM(best)) >=
      Math.max(START_AREA_M, getMaxApproachM(best))
  );
}

function updateClosedLoop(join: JoinState, match: MatchState): JoinState {
  const [best] = match.hypotheses;
  const closingM =
    !join.isConfirmed && match.isMatched && best.distanceM < 0
      ? getFollowedM(best)
      : 0;
  if (closingM >= MIN_FOLLOWED_M)
    return {
      ...join,
      hasOnlyClosedLoop: true,
      mayHaveFinished: join.mayHaveFinished || closingM >= MIN_COVERED_LIMIT_M,
    };
  return join.hasOnlyClosedLoop && isRidingCourse(match)
    ? { ...join, hasOnlyClosedLoop: false }
    : join;
}

function updateLateStart(
  join: JoinState,
  { hypotheses, isMatched }: MatchState,
  radiusM: number,
) {
  const best = hypotheses.at(0);
  const coveredM = (best?.coveredM ?? 0) - join.resumeDistanceM;
  const followedM = best && isMatched ? getFollowedM(best) : 0;
  const maxRadiusM = Math.min(
    join.maxRadiusM ?? radiusM + FIRST_RADIUS_TOLERANCE_M,
    radiusM + MIN_RADIUS_TOLERANCE_M,
  );
  const furthest =
    !join.isLateStart || coveredM > join.furthest.coveredM
      ? { coveredM, radiusM }
      : join.furthest;
  const isDiverted = radiusM < furthest.radiusM - DIVERSION_M;
  const beginsOnCourse =
    join.maxRadiusM === null && isMatched && !!best && best.distanceM > 0;
  const isLateStart =
    beginsOnCourse ||
    (radiusM > maxRadiusM && followedM >= MIN_FOLLOWED_M) ||
    (radiusM > MAX_APPROACH_M && followedM >= DISTANT_FOLLOWED_M) ||
    (join.isLateStart && (!isDiverted || coveredM >= MIN_FOLLOWED_M));
  const isMatchCounted =
    !!best &&
    isLateStart &&
    !isDiverted &&
    (beginsOnCourse || join.isMatchCounted || followedM >= MIN_FOLLOWED_M);
  return { ...join, isMatchCounted, isLateStart, maxRadiusM, furthest };
}

/** The result has the follower's state too, because a join can void a finish or a continued match. */
export function createJoinUpdater(course: Course) {
  const start = getPositionAt(course, 0);
  const isNearEnd = (distanceM: number) =>
    distanceM >= course.lengthM - 2 * START_AREA_M;
  const startPassesM = findNearestCourseDistances(course, start, START_AREA_M);
  const isLoop = startPassesM.some(isNearEnd);
  const hasLaps = startPassesM.some(
    (distanceM) => distanceM > 2 * START_AREA_M && !isNearEnd(distanceM),
  );

  return function updateJoin(
    state: JoinState,
    follower: FollowerState,
    position: LatLon,
  ): { join: JoinState; follower: FollowerState } {
    const { match } = follower;
    const previous = updateClosedLoop(state, match);
    if (previous.isConfirmed) return { join: previous, follower };
    const [best] = match.hypotheses;
    // A finisher may go on to the start too, so arriving there does not void a finish.
    const isConfirmed = previous.hasPassedEnd
      ? isRidingCourse(match)
      : match.isMatched && isJoinConfirmed(best, previous.resumeDistanceM);
    if (isConfirmed)
      return {
        join: {
          ...previous,
          isConfirmed: true,
          isMatchCounted: true,
          hasPassedEnd: false,
        },
        follower,
      };

    const radiusM = getDistanceM(start, position);
    // The matcher would read a continued ride at the start of a loop as a skip to the finish.
    const isRestart =
      previous.resumeDistanceM > 0 &&
      match.isNearLine &&
      radiusM <= START_AREA_M &&
      (!hasLaps || isNearEnd(best.distanceM));
    if (isRestart)
      return {
        join: {
          ...createJoinState(),
          hasPassedEnd: previous.hasPassedEnd,
          mayHaveFinished: previous.mayHaveFinished || isLoop,
        },
        follower: {
          ...follower,
          match: { ...match, hypotheses: [], isMatched: false },
          isInEndZone: false,
          hasReachedEnd: false,
        },
      };

    const join = updateLateStart(previous, match, radiusM);
    if (!previous.hasPassedEnd && !follower.hasReachedEnd)
      return { join, follower };
    const isComplete = radiusM > Math.min(join.maxRadiusM, MAX_APPROACH_M);
    return {
      join: isComplete
        ? { ...join, isConfirmed: true, isMatchCounted: true }
        : { ...join, hasPassedEnd: true, mayHaveFinished: true },
      follower: { ...follower, hasReachedEnd: isComplete },
    };
  };
}
