import {
  createCourseTracker,
  type CourseTracker,
} from '@/lib/analysis/course/courseTracker';
import type { Transaction } from '@/lib/database/database';
import { selectCourse } from '@/lib/database/eventQueries';
import type { EventRideRow } from '@/lib/database/schema';
import { selectFixesFrom } from '@/lib/database/storedFixes';
import { samplePositions, type SamplerInput } from '@/lib/live/samplePositions';
import type { EventDetails } from '@/types/live';

export type RideSampler = ReturnType<typeof createRideSampler>;

/**
 * Samples the fixes after a ride's checkpoint, keeping its tracker between calls. A new process, a changed
 * course or a rolled-back checkpoint replays the earlier fixes once, so a kill does not alter any position.
 */
export function createRideSampler() {
  let cache: { key: string; tracker: CourseTracker } | null = null;

  return async function sampleRide(
    tx: Transaction,
    event: EventDetails,
    ride: EventRideRow,
    options: Pick<SamplerInput, 'rideStatus' | 'now'>,
  ) {
    const { rideId, lastPosition } = ride;
    const courseDistanceM = ride.resumeDistanceM ?? 0;
    const checkpoint = ride.checkpoint ?? { nextFixIdx: 0, clockOffsetMs: 0 };
    const getKey = (fixCount: number) =>
      [rideId, event.courseVersion, courseDistanceM, fixCount].join();

    let tracker = cache?.key === getKey(checkpoint.nextFixIdx) && cache.tracker;
    cache = null;
    const fixes = await selectFixesFrom(
      tx,
      rideId,
      tracker ? checkpoint.nextFixIdx : 0,
    );
    if (!tracker) {
      tracker = createCourseTracker(await selectCourse(tx, event), {
        courseDistanceM,
        // A continued ride may start from home too.
        hasReachedCourse: false,
      });
      for (const fix of fixes.splice(0, checkpoint.nextFixIdx))
        tracker.addFix(fix);
    }

    const result = samplePositions({
      ...options,
      tracker,
      checkpoint,
      lastPosition,
      fixes,
    });
    cache = { key: getKey(result.checkpoint.nextFixIdx), tracker };
    return result;
  };
}
