import { type Coroutine, visitInSteps } from '@/lib/analysis/coroutine';
import {
  createCourseTracker,
  type CourseTracker,
} from '@/lib/analysis/course/courseTracker';
import type { Database, Transaction } from '@/lib/database/database';
import {
  isRideOpen,
  selectCourse,
  selectEntries,
  type StoredEventRide,
} from '@/lib/database/eventQueries';
import { runInSlices } from '@/lib/database/runInSlices';
import type { EventRideRow } from '@/lib/database/schema';
import { loadFixesFrom, selectFixesFrom } from '@/lib/database/storedFixes';
import { samplePositions, type SamplerInput } from '@/lib/live/samplePositions';
import type { Course } from '@/types/course';
import type { EventDetails } from '@/types/live';
import type { Fix } from '@/types/track';

const SKIPPED_FIXES_PER_STEP = 256;

interface CachedTracker {
  key: string;
  fixCount: number;
  tracker: CourseTracker;
}

export const isRideSampled = (ride: StoredEventRide) =>
  isRideOpen(ride) && !ride.endReason && !ride.isDeleted;

/** A snapshot from another course or starting distance is replaced with the state before the first fix. */
function getCheckpoint(event: EventDetails, ride: EventRideRow) {
  const courseDistanceM = ride.resumeDistanceM ?? 0;
  const checkpoint = ride.checkpoint ?? { nextFixIdx: 0, clockOffsetMs: 0 };
  const key = [ride.rideId, event.courseVersion, courseDistanceM].join();
  // A continued ride may start from home too.
  const state = { courseDistanceM, hasReachedCourse: false };
  const snapshot =
    checkpoint.snapshot?.key === key
      ? checkpoint.snapshot
      : { key, fixCount: 0, state };
  return { ...checkpoint, snapshot };
}

/** Brings a new tracker to the checkpoint. `fixes` are the ride's, from its first. */
function* replayInSteps(
  course: Course,
  { nextFixIdx, snapshot }: ReturnType<typeof getCheckpoint>,
  fixes: Fix[],
): Coroutine<CachedTracker> {
  const { key, fixCount, state } = snapshot;
  const tracker = createCourseTracker(course, state);
  for (let idx = 0; idx < fixCount; idx += SKIPPED_FIXES_PER_STEP) {
    const endIdx = Math.min(idx + SKIPPED_FIXES_PER_STEP, fixCount);
    tracker.skipFixes(fixes.slice(idx, endIdx));
    yield;
  }
  yield* visitInSteps(fixes.slice(fixCount, nextFixIdx), tracker.addFix);
  return { key, fixCount: nextFixIdx, tracker };
}

export type RideSampler = ReturnType<typeof createRideSampler>;

/**
 * Samples the fixes after a ride's checkpoint, keeping its tracker between calls. A new process or a rolled-back
 * checkpoint restores the tracker from the snapshot, so a kill does not alter any position. A changed course
 * matches the earlier fixes again.
 */
export function createRideSampler(database: Database) {
  let cache: CachedTracker | null = null;

  function getCachedTracker(event: EventDetails, ride: EventRideRow) {
    const { nextFixIdx, snapshot } = getCheckpoint(event, ride);
    return cache?.key === snapshot.key && cache.fixCount === nextFixIdx
      ? cache
      : null;
  }

  return {
    /** Does outside a transaction the replay that `sampleRide` would need, so that the recorder does not wait for it. */
    async restoreTracker() {
      const replay = await database.runTransaction(async (tx) => {
        for (const { event, rides } of await selectEntries(tx)) {
          const ride = rides.find(isRideSampled);
          if (!ride?.checkpoint || getCachedTracker(event, ride)) continue;
          return { event, ride, course: await selectCourse(tx, event) };
        }
      });
      if (!replay) return;
      const { event, ride, course } = replay;
      const fixes = await loadFixesFrom(database, ride.rideId, 0);
      cache = await runInSlices(
        database,
        replayInSteps(course, getCheckpoint(event, ride), fixes),
      );
    },

    async sampleRide(
      tx: Transaction,
      event: EventDetails,
      ride: EventRideRow,
      options: Pick<SamplerInput, 'rideStatus' | 'now'>,
    ) {
      const { rideId, lastPosition, isRepeat } = ride;
      const checkpoint = getCheckpoint(event, ride);
      const { tracker } =
        getCachedTracker(event, ride) ??
        (await runInSlices(
          tx,
          replayInSteps(
            await selectCourse(tx, event),
            checkpoint,
            await selectFixesFrom(tx, rideId, 0),
          ),
        ));
      cache = null;
      const result = samplePositions({
        ...options,
        tracker,
        checkpoint,
        lastPosition,
        isRepeat,
        fixes: await selectFixesFrom(tx, rideId, checkpoint.nextFixIdx),
      });
      const { key } = checkpoint.snapshot;
      const fixCount = result.checkpoint.nextFixIdx;
      cache = { key, fixCount, tracker };
      if (result.isComplete || options.rideStatus === 'finished') return result;
      const snapshot = tracker.isStateFinal()
        ? { key, fixCount, state: tracker.getState() }
        : checkpoint.snapshot;
      return { ...result, checkpoint: { ...result.checkpoint, snapshot } };
    },
  };
}
