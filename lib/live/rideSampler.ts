import { visitInSteps } from '@/lib/analysis/coroutine';
import {
  createCourseTracker,
  type CourseTracker,
} from '@/lib/analysis/course/courseTracker';
import type { Transaction } from '@/lib/database/database';
import { selectCourse } from '@/lib/database/eventQueries';
import { runInSlices } from '@/lib/database/runInSlices';
import type { EventRideRow } from '@/lib/database/schema';
import { selectFixesFrom } from '@/lib/database/storedFixes';
import { samplePositions, type SamplerInput } from '@/lib/live/samplePositions';
import type { EventDetails } from '@/types/live';

export type RideSampler = ReturnType<typeof createRideSampler>;

/**
 * Samples the fixes after a ride's checkpoint, keeping its tracker between calls. A new process or a rolled-back
 * checkpoint restores the tracker from the snapshot, so a kill does not alter any position. A changed course
 * matches the earlier fixes again.
 */
export function createRideSampler() {
  let cache: { key: string; fixCount: number; tracker: CourseTracker } | null =
    null;

  return async function sampleRide(
    tx: Transaction,
    event: EventDetails,
    ride: EventRideRow,
    options: Pick<SamplerInput, 'rideStatus' | 'now'>,
  ) {
    const { rideId, lastPosition } = ride;
    const courseDistanceM = ride.resumeDistanceM ?? 0;
    const checkpoint = ride.checkpoint ?? { nextFixIdx: 0, clockOffsetMs: 0 };
    const { nextFixIdx } = checkpoint;
    const key = [rideId, event.courseVersion, courseDistanceM].join();
    // A continued ride may start from home too.
    const initialState = { courseDistanceM, hasReachedCourse: false };
    let snapshot =
      checkpoint.snapshot?.key === key
        ? checkpoint.snapshot
        : { key, fixCount: 0, state: initialState };

    let tracker =
      cache?.key === key && cache.fixCount === nextFixIdx && cache.tracker;
    cache = null;
    const fixes = await selectFixesFrom(tx, rideId, tracker ? nextFixIdx : 0);
    if (!tracker) {
      const sampledFixes = fixes.splice(0, nextFixIdx);
      tracker = createCourseTracker(
        await selectCourse(tx, event),
        snapshot.state,
        sampledFixes.splice(0, snapshot.fixCount),
      );
      await runInSlices(tx, visitInSteps(sampledFixes, tracker.addFix));
    }

    const result = samplePositions({
      ...options,
      tracker,
      checkpoint,
      lastPosition,
      fixes,
    });
    const fixCount = result.checkpoint.nextFixIdx;
    cache = { key, fixCount, tracker };
    if (result.isComplete || options.rideStatus === 'finished') return result;
    if (tracker.isStateFinal())
      snapshot = { key, fixCount, state: tracker.getState() };
    return { ...result, checkpoint: { ...result.checkpoint, snapshot } };
  };
}
