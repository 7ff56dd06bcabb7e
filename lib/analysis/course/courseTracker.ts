import { COURSE_RADIUS_M } from '@/lib/analysis/course/course';
import {
  createJoinState,
  createJoinUpdater,
  isRidingCourse,
  type JoinState,
} from '@/lib/analysis/course/courseJoin';
import { getReferenceTimeS } from '@/lib/analysis/course/eta';
import {
  addPaceInterval,
  getPace,
  INITIAL_PACE_STATE,
  type PaceState,
} from '@/lib/analysis/course/pace';
import { getDistanceM } from '@/lib/analysis/geometry';
import { START_AREA_M } from '@/lib/analysis/matching/hypothesis';
import {
  createFollowerState,
  createLineFollower,
  type FollowerState,
} from '@/lib/analysis/matching/lineFollower';
import { hasPass } from '@/lib/analysis/matching/passes';
import { getPositionAt } from '@/lib/analysis/matching/polyline';
import { clamp } from '@/lib/analysis/numeric';
import type { TrackPoint } from '@/lib/analysis/trackPoint';
import type { Course, CourseProgress } from '@/types/course';
import type { Fix } from '@/types/track';

const FAR_RADIUS_M = 2000;
/** An advance beyond this multiple of the distance ridden, plus the tolerance, is a skip and shows no effort. */
const MAX_ADVANCE_FACTOR = 2;
const ADVANCE_TOLERANCE_M = 20;

/** JSON-safe. `courseDistanceM` alone is enough to continue, with a pace that starts afresh. */
export interface CourseTrackerState {
  courseDistanceM: number;
  /** Shows whether `follower` and `join` belong to this version of the course. */
  courseLengthM?: number;
  follower?: FollowerState;
  join?: JoinState;
  pace?: PaceState;
  hasReachedCourse?: boolean;
}

export interface CourseTracker {
  /** Takes the fixes that led to the saved state, in one or more calls, to continue exactly as the tracker that was saved. */
  skipFixes(fixes: readonly Fix[]): void;
  /** Takes each stored fix once, in order, and returns `getProgress()`. */
  addFix(fix: Fix): CourseProgress | null;
  /** Null until this tracker has accepted a fix. It lags while a suspect fix awaits confirmation. */
  getProgress(): CourseProgress | null;
  getState(): CourseTrackerState;
  /** False while a later fix can still void the latest ones, which a tracker restored from `getState()` could not undo. */
  isStateFinal(): boolean;
}

export function createCourseTracker(
  course: Course,
  savedState: CourseTrackerState = { courseDistanceM: 0 },
): CourseTracker {
  const { lengthM } = course;
  const finish = getPositionAt(course, lengthM);
  const updateJoin = createJoinUpdater(course);
  let { courseDistanceM } = savedState;
  let {
    follower = createFollowerState(courseDistanceM),
    join = createJoinState(courseDistanceM),
  } = savedState.courseLengthM === Math.round(lengthM) ? savedState : {};
  let pace = savedState.pace ?? INITIAL_PACE_STATE;
  let hasReachedCourse =
    savedState.hasReachedCourse ?? savedState.courseDistanceM > 0;
  let segmentStart = { hasReachedCourse, join };
  let lastPoint: TrackPoint | null = null;
  let progress: CourseProgress | null = null;

  const getCourseDistanceM = ({ hasReachedEnd, match }: FollowerState) =>
    hasReachedEnd
      ? lengthM
      : clamp(match.hypotheses.at(0)?.distanceM ?? 0, 0, lengthM);

  function mayBeRidingHome() {
    const best = follower.match.hypotheses.at(0);
    return (
      // After a pause or a signal gap, the fix that completes the course can be at the rider's home.
      follower.hasReachedEnd ||
      join.hasOnlyClosedLoop ||
      join.mayHaveFinished ||
      // A late or lapped rider leaves at the finish line with laps to go.
      (!!best &&
        getDistanceM(getPositionAt(course, best.lineDistanceM), finish) <=
          START_AREA_M)
    );
  }

  function updatePace(from: TrackPoint, to: TrackPoint, next: FollowerState) {
    const intervalS = to.movingS - from.movingS;
    const riddenM = to.movingDistanceM - from.movingDistanceM;
    // The auto-pause delay at the start of a recording is no pace.
    if (intervalS <= 0 || to.movingDistanceM === 0) return;
    const fromM = getCourseDistanceM(follower);
    const toM = getCourseDistanceM(next);
    const isAlongCourse =
      follower.match.isMatched &&
      next.match.isMatched &&
      toM > fromM &&
      toM - fromM <= MAX_ADVANCE_FACTOR * riddenM + ADVANCE_TOLERANCE_M;
    pace = addPaceInterval(
      pace,
      intervalS,
      riddenM,
      isAlongCourse ? getReferenceTimeS(course, fromM, toM) : null,
    );
  }

  function updateProgress(point: TrackPoint) {
    // A copy, since the odometer revises its points when it confirms a departure.
    lastPoint = { ...point };
    const { fix } = point;
    const isOffCourse = !follower.match.isNearLine;
    progress = {
      t: fix.t,
      lat: fix.lat,
      lon: fix.lon,
      speedMps: point.isUnderway ? point.speedMps : 0,
      courseDistanceM,
      courseLengthM: lengthM,
      isOffCourse,
      isFarFromCourse: isOffCourse && !hasPass(course, fix, FAR_RADIUS_M),
      hasReachedCourse,
      isRidingCourse: isRidingCourse(follower.match),
      isPastFinish: join.hasPassedEnd || (isOffCourse && mayBeRidingHome()),
      isFinishPending: join.hasPassedEnd,
      isComplete: follower.hasReachedEnd,
      pace: getPace(pace),
    };
  }

  const filter = createLineFollower(
    course,
    COURSE_RADIUS_M,
    follower,
    (point, matched) => {
      // A cached first position on the course must not disclose where the rider really is.
      if (point.link === 'pause') segmentStart = { hasReachedCourse, join };
      if (point.link === 'restart' && !matched.hasReachedEnd)
        ({ hasReachedCourse, join } = segmentStart);
      const next = updateJoin(join, matched, point.fix);
      if (lastPoint) updatePace(lastPoint, point, next.follower);
      ({ follower, join } = next);
      if (!join.isMatchCounted) courseDistanceM = join.resumeDistanceM;
      else if (join.hasPassedEnd) courseDistanceM = lengthM;
      else courseDistanceM = getCourseDistanceM(follower);
      hasReachedCourse ||= follower.match.isNearLine;
      updateProgress(point);
      return follower;
    },
    // The real finish line is seldom exactly where the organiser's file ends.
    COURSE_RADIUS_M,
  );

  return {
    skipFixes(fixes) {
      const point = filter.skipFixes(fixes);
      if (point) updateProgress(point);
    },
    addFix(fix) {
      filter.addFix(fix);
      return progress;
    },
    getProgress: () => progress,
    isStateFinal: filter.isSegmentConfirmed,
    getState: () => ({
      courseDistanceM,
      courseLengthM: Math.round(lengthM),
      follower,
      join,
      pace,
      hasReachedCourse,
    }),
  };
}
