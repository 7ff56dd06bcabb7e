import type { CourseTracker } from '@/lib/analysis/course/courseTracker';
import { roundTo } from '@/lib/analysis/numeric';
import { POSITION_INTERVAL_MS, type LivePosition } from '@/lib/contracts/feed';
import type { StoredFix } from '@/lib/database/storedFixes';
import type { CourseProgress } from '@/types/course';
import type { SamplerCheckpoint } from '@/types/live';

/** Half a second short, so that jitter in the fixes' times does not make the interval 11 s. */
export const MIN_POSITION_INTERVAL_MS = POSITION_INTERVAL_MS - 500;

export interface SamplerInput {
  /** It has had every fix before `checkpoint.nextFixIdx`. */
  tracker: CourseTracker;
  checkpoint: SamplerCheckpoint;
  lastPosition: LivePosition | null;
  /** A ride that follows a finish has no position until the rider sets off on the course again. */
  isRepeat: boolean;
  /** The ride's fixes from `checkpoint.nextFixIdx` on. */
  fixes: StoredFix[];
  rideStatus: 'recording' | 'paused' | 'finished';
  now: number;
}

/** The only code that puts coordinates in a position. It rounds, because each viewer downloads the whole track as text. */
function createPosition(
  progress: CourseProgress,
  fields: Pick<LivePosition, 'index' | 't' | 'isPaused'>,
): LivePosition {
  const { courseDistanceM, courseLengthM, pace } = progress;
  const isVisible =
    progress.hasReachedCourse &&
    !progress.isFarFromCourse &&
    !progress.isPastFinish &&
    !fields.isPaused;
  return {
    ...fields,
    lat: isVisible ? progress.lat : null,
    lon: isVisible ? progress.lon : null,
    speedMps: isVisible ? roundTo(progress.speedMps, 2) : null,
    courseDistanceM:
      courseDistanceM === courseLengthM
        ? courseLengthM
        : roundTo(courseDistanceM, 1),
    courseLengthM,
    isOffCourse: progress.isOffCourse,
    pace: {
      recentSpeedMps: pace.recentSpeedMps && roundTo(pace.recentSpeedMps, 2),
      terrainEffort: pace.terrainEffort && roundTo(pace.terrainEffort, 3),
    },
  };
}

/** Turns fixes into one position for each interval, timed on the phone's clock. It reads no fix past the finish line. */
export function samplePositions({
  tracker,
  checkpoint,
  lastPosition,
  isRepeat,
  fixes,
  rideStatus,
  now,
}: SamplerInput) {
  const positions: LivePosition[] = [];
  let { nextFixIdx, clockOffsetMs } = checkpoint;
  let progress = tracker.getProgress();

  const getLast = () => positions.at(-1) ?? lastPosition;
  // Absolute, because the clock can be set back.
  const isDue = (t: number) =>
    Math.abs(t - (getLast()?.t ?? Infinity)) >= MIN_POSITION_INTERVAL_MS;
  function addPosition(source: CourseProgress, t: number, isPaused = false) {
    const index = (getLast()?.index ?? -1) + 1;
    if (isRepeat && index === 0 && !source.isRidingCourse) return;
    // A repeat may be a ride home that begins along the course.
    const isPastFinish =
      source.isPastFinish || (isRepeat && source.isOffCourse);
    positions.push(
      createPosition({ ...source, isPastFinish }, { index, t, isPaused }),
    );
  }

  for (const fix of fixes) {
    if (progress?.isComplete) break;
    const previousT = progress?.t;
    nextFixIdx++;
    clockOffsetMs = fix.clockOffsetMs ?? clockOffsetMs;
    progress = tracker.addFix(fix);
    if (!progress || progress.isComplete || progress.t === previousT) continue;

    const t = progress.t + clockOffsetMs;
    const isResumed = getLast()?.isPaused && rideStatus === 'recording';
    if (isResumed || isDue(t)) addPosition(progress, t);
  }

  if (rideStatus === 'finished' && progress?.isFinishPending)
    progress = {
      ...progress,
      courseDistanceM: progress.courseLengthM,
      isComplete: true,
    };

  if (progress) {
    const t = progress.t + clockOffsetMs;
    const lastT = getLast()?.t ?? -Infinity;
    // Not in the loop, because a shortened course is complete before the first of `fixes`.
    if (progress.isComplete) addPosition(progress, Math.max(t, lastT));
    else if (rideStatus === 'paused' && (!getLast()?.isPaused || isDue(now)))
      addPosition(progress, now, true);
    else if (rideStatus === 'finished' && t > lastT) addPosition(progress, t);
  }

  return {
    positions,
    isComplete: progress?.isComplete ?? false,
    checkpoint: { nextFixIdx, clockOffsetMs },
  };
}
