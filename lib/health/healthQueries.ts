import { and, eq, lt, sql } from 'drizzle-orm';

import type { Transaction } from '@/lib/database/database';
import { selectRide, selectTrimmedFixes } from '@/lib/database/finishedRides';
import { healthSettings, healthWorkouts } from '@/lib/database/schema/health';
import { rides, type RideRow } from '@/lib/database/schema/rides';
import type { HealthSettings, WorkoutStatus } from '@/types/health';

/** Ends the automatic retries, so that a write that crashes the app cannot do so at every launch. */
export const MAX_ATTEMPT_COUNT = 5;

const matchRide = (rideId: string) => eq(healthWorkouts.rideId, rideId);
const IS_QUEUED = eq(healthWorkouts.isQueued, true);

export async function selectHealthSettings(
  tx: Transaction,
): Promise<HealthSettings> {
  const [{ isAutoSaveEnabled, accessProblem }] = await tx
    .select()
    .from(healthSettings);
  return { isAutoSaveEnabled, accessProblem };
}

/** Disabling automatic saving also empties the queue. */
export async function updateHealthSettings(
  tx: Transaction,
  changes: Partial<HealthSettings>,
): Promise<void> {
  await tx.update(healthSettings).set(changes);
  if (changes.isAutoSaveEnabled === false)
    await tx.update(healthWorkouts).set({ isQueued: false }).where(IS_QUEUED);
}

export async function selectQueuedRideIds(tx: Transaction): Promise<string[]> {
  const rows = await tx
    .select({ rideId: healthWorkouts.rideId })
    .from(healthWorkouts)
    .where(and(IS_QUEUED, lt(healthWorkouts.attemptCount, MAX_ATTEMPT_COUNT)));
  return rows.map(({ rideId }) => rideId);
}

export async function selectWorkoutStatus(
  tx: Transaction,
  rideId: string,
): Promise<WorkoutStatus> {
  const [row] = await tx
    .select({
      workout: healthWorkouts,
      trimStartIdx: rides.trimStartIdx,
      trimEndIdx: rides.trimEndIdx,
    })
    .from(healthWorkouts)
    .innerJoin(rides, eq(rides.id, healthWorkouts.rideId))
    .where(matchRide(rideId));
  if (!row) return 'unsaved';
  const { attemptCount, isQueued, savedStartIdx, savedEndIdx } = row.workout;
  if (attemptCount > 0) return 'failed';
  if (isQueued) return 'saving';
  if (savedStartIdx === null) return 'unsaved';
  return savedStartIdx === row.trimStartIdx && savedEndIdx === row.trimEndIdx
    ? 'saved'
    : 'outdated';
}

/** Counts the attempt as failed until `completeAttempt`, and loads its input. Null for a deleted ride. */
export async function beginAttempt(
  tx: Transaction,
  rideId: string,
  now: number,
) {
  const ride = await selectRide(tx, rideId);
  if (!ride) return null;
  await tx.insert(healthWorkouts).values({ rideId }).onConflictDoNothing();
  const [{ version }] = await tx
    .update(healthWorkouts)
    .set({
      attemptCount: sql`${healthWorkouts.attemptCount} + 1`,
      // The clock keeps versions increasing after a reinstall, and the counter after a clock change.
      version: sql`max(${healthWorkouts.version} + 1, ${Math.floor(now)})`,
    })
    .where(matchRide(rideId))
    .returning();
  return { ride, version, fixes: await selectTrimmedFixes(tx, ride) };
}

/** A ride that was trimmed since `beginAttempt` returned `ride` stays in the queue. */
export async function completeAttempt(
  tx: Transaction,
  { id, trimStartIdx, trimEndIdx }: RideRow,
  { isSaved }: { isSaved: boolean },
): Promise<void> {
  const current = await selectRide(tx, id);
  const isTrimUnchanged =
    current?.trimStartIdx === trimStartIdx && current.trimEndIdx === trimEndIdx;
  await tx
    .update(healthWorkouts)
    .set({
      attemptCount: 0,
      ...(isTrimUnchanged && { isQueued: false }),
      ...(isSaved && { savedStartIdx: trimStartIdx, savedEndIdx: trimEndIdx }),
    })
    .where(matchRide(id));
}
