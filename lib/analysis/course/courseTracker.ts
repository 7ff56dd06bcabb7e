import { COURSE_RADIUS_M } from '@/lib/analysis/course/course';
import { getReferenceTimeS } from '@/lib/analysis/course/eta';
import {
  addPaceInterval,
  getPace,
  INITIAL_PACE_STATE,
  type PaceState,
} from '@/lib/analysis/course/pace';
import { START_AREA_M } from '@/lib/analysis/matching/hypothesis';
import {
  createFollowerState,
  createLineFollower,
  type FollowerState,
} from '@/lib/analysis/matching/lineFollower';
import { hasPass } from '@/lib/analysis/matching/passes';
import { clamp } from '@/lib/analysis/numeric';
import type { TrackPoint } from '@/lib/analysis/trackPoint';
import type { Course, CourseProgress } from '@/types/course';
import type { Fix } from '@/types/track';

const FAR_RADIUS_M = 2000;
/** An advance beyond this multiple of the distance ridden, plus the tolerance, is a skip and shows no effort. */
const MAX_ADVANCE_FACTOR = 2;
const ADVANCE_TOLERANCE_M = 20;
const JOIN_CONFIRMATION_M = 2 * COURSE_RADIUS_M;

/** JSON-safe. `courseDistanceM` alone is enough to continue, with a pace that starts afresh. */
export interface CourseTrackerState {
  courseDistanceM: number;
  /** Shows whether `follower` belongs to this version of the course. */
  courseLengthM?: number;
  follower?: FollowerState;
  pace?: PaceState;
  hasReachedCourse?: boolean;
}

export interface CourseTracker {
  /** Takes each stored fix once, in order, and returns `getProgress()`. */
  addFix(fix: Fix): CourseProgress | null;
  /** Null until this tracker has accepted a fix. It lags while a suspect fix awaits confirmation. */
  getProgress(): CourseProgress | null;
  getState(): CourseTrackerState;
  /** False while a later fix can still void the latest ones, which a tracker restored from `getState()` could not undo. */
  isStateFinal(): boolean;
}

/** The rider met the course far from its start and has not followed it, as at a crossing on the way to the start. */
function isJoinUnconfirmed({ match }: FollowerState): boolean {
  const best = match.hypotheses.at(0);
  return (
    !!best &&
    best.joinDistanceM > START_AREA_M &&
    best.coveredM < JOIN_CONFIRMATION_M
  );
}

/** With the `savedFixes` that led to `savedState`, it continues exactly as the tracker that was saved. */
export function createCourseTracker(
  course: Course,
  savedState: CourseTrackerState = { courseDistanceM: 0 },
  savedFixes: readonly Fix[] = [],
): CourseTracker {
  const { lengthM } = course;
  let follower =
    savedState.follower && savedState.courseLengthM === Math.round(lengthM)
      ? savedState.follower
      : createFollowerState(savedState.courseDistanceM);
  let { courseDistanceM } = savedState;
  let pace = savedState.pace ?? INITIAL_PACE_STATE;
  let hasReachedCourse =
    savedState.hasReachedCourse ?? savedState.courseDistanceM > 0;
  let hadReachedAtSegmentStart = hasReachedCourse;
  let lastPoint: TrackPoint | null = null;
  let progress: CourseProgress | null = null;

  const getCourseDistanceM = ({ hasReachedEnd, match }: FollowerState) =>
    hasReachedEnd
      ? lengthM
      : clamp(match.hypotheses.at(0)?.distanceM ?? 0, 0, lengthM);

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
      isOffCourse,
      isFarFromCourse: isOffCourse && !hasPass(course, fix, FAR_RADIUS_M),
      hasReachedCourse,
      isComplete: follower.hasReachedEnd,
      pace: getPace(pace),
    };
  }

  const filter = createLineFollower(
    course,
    COURSE_RADIUS_M,
    follower,
    (point, next) => {
      if (lastPoint) updatePace(lastPoint, point, next);
      // A recording that begins on the course is a late start, and needs no confirmation.
      const isAwaitingJoin =
        courseDistanceM === 0 &&
        follower.lastFix !== null &&
        point.link !== 'restart';
      if (!isAwaitingJoin || !isJoinUnconfirmed(next))
        courseDistanceM = getCourseDistanceM(next);
      follower = next;
      // A cached first position on the course must not disclose where the rider really is.
      if (point.link === 'pause') hadReachedAtSegmentStart = hasReachedCourse;
      if (point.link === 'restart') hasReachedCourse = hadReachedAtSegmentStart;
      hasReachedCourse ||= next.match.isNearLine;
      updateProgress(point);
    },
    // The real finish line is seldom exactly where the organiser's file ends.
    COURSE_RADIUS_M,
  );
  const savedPoint = filter.skipFixes(savedFixes);
  if (savedPoint) updateProgress(savedPoint);

  return {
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
      pace,
      hasReachedCourse,
    }),
  };
}
