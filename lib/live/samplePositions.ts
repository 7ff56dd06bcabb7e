import type { CourseTracker } from '@/lib/analysis/course/courseTracker';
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
  /** The ride's fixes from `checkpoint.nextFixIdx` on. */
  fixes: StoredFix[];
  rideStatus: 'recording' | 'paused' | 'finished';
  now: number;
}

/** The only code that puts coordinates in a position. */
function createPosition(
  progress: CourseProgress,
  fields: Pick<LivePosition, 'index' | 't' | 'isPaused'>,
): LivePosition {
  // After a pause or a signal gap, the fix that completes the course can be at the rider's home.
  const isPastFinish = progress.isComplete && progress.isOffCourse;
  const isVisible =
    progress.hasReachedCourse &&
    !progress.isFarFromCourse &&
    !isPastFinish &&
    !fields.isPaused;
  return {
    ...fields,
    lat: isVisible ? progress.lat : null,
    lon: isVisible ? progress.lon : null,
    speedMps: isVisible ? progress.speedMps : null,
    courseDistanceM: progress.courseDistanceM,
    isOffCourse: progress.isOffCourse,
    pace: progress.pace,
  };
}

/** Turns fixes into one position for each interval, timed on the phone's clock. It reads no fix past the finish line. */
export function samplePositions({
  tracker,
  checkpoint,
  lastPosition,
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
  const addPosition = (source: CourseProgress, t: number, isPaused = false) =>
    positions.push(
      createPosition(source, {
        index: (getLast()?.index ?? -1) + 1,
        t,
        isPaused,
      }),
    );

  for (const fix of fixes) {
    if (progress?.isComplete) break;
    const previousT = progress?.t;
    nextFixIdx++;
    clockOffsetMs = fix.clockOffsetMs ?? clockOffsetMs;
    progress = tracker.addFix(fix);
    if (!progress || progress.t === previousT) continue;

    const t = progress.t + clockOffsetMs;
    const isResumed = getLast()?.isPaused && rideStatus === 'recording';
    if (progress.isComplete || isResumed || isDue(t)) addPosition(progress, t);
  }

  if (progress && !progress.isComplete) {
    const t = progress.t + clockOffsetMs;
    if (rideStatus === 'paused' && (!getLast()?.isPaused || isDue(now)))
      addPosition(progress, now, true);
    if (rideStatus === 'finished' && t > (getLast()?.t ?? -Infinity))
      addPosition(progress, t);
  }

  return {
    positions,
    isComplete: progress?.isComplete ?? false,
    checkpoint: { nextFixIdx, clockOffsetMs },
  };
}
