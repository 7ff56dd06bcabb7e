import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';

import {
  selectBoundAccount,
  selectOwnedIds,
  selectOwnerUid,
} from '@/lib/backup/records';
import type { Transaction } from '@/lib/database/database';
import { selectRide } from '@/lib/database/finishedRides';
import { selectFixes } from '@/lib/database/fixBatches';
import {
  backupAccounts,
  distinctRides,
  fixBatches,
  healthWorkouts,
  hiddenFixBatches,
  hiddenRides,
  rideReports,
  rides,
} from '@/lib/database/schema';
import {
  findOverlap,
  MAX_LOOKBACK_MS,
  MIN_DUPLICATE_FRACTION,
} from '@/lib/transfer/findOverlap';

// When two accounts hold one ride, the log has the copy of the account that signed in last. The
// other copy moves out of `rides`, so no query counts it, and keeps its backup record and unsent edits.

/** Resolves with false if `rides` has no row for `id`. */
async function hideRide(tx: Transaction, id: string, visibleRideId: string) {
  // One ride can cover several of another account, which must not come to hide each other.
  await tx
    .update(hiddenRides)
    .set({ visibleRideId })
    .where(
      and(
        eq(hiddenRides.visibleRideId, id),
        ne(selectOwnerUid(hiddenRides.id), selectOwnerUid(visibleRideId)),
      ),
    );
  const ride = await selectRide(tx, id);
  if (!ride) return false;
  await tx.insert(hiddenRides).values({
    id,
    visibleRideId,
    ride,
    workout: await tx
      .select()
      .from(healthWorkouts)
      .where(eq(healthWorkouts.rideId, id))
      .get(),
    report: sql`(SELECT report FROM ${rideReports} WHERE rideId = ${id})`,
  });
  await tx
    .insert(hiddenFixBatches)
    .select(tx.select().from(fixBatches).where(eq(fixBatches.rideId, id)));
  await tx.delete(rides).where(eq(rides.id, id));
  return true;
}

/** Swaps each hidden ride that meets `condition` with its visible copy, if that still exists. */
async function showRides(tx: Transaction, condition: SQL) {
  const orphanedIds: string[] = [];
  for (;;) {
    const [hidden] = await tx
      .select()
      .from(hiddenRides)
      .where(condition)
      .limit(1);
    if (!hidden) break;
    const { id, visibleRideId, ride, workout, report } = hidden;
    await tx.insert(rides).values(ride);
    await tx.insert(rideReports).values({ rideId: id, report: sql`${report}` });
    await tx
      .insert(fixBatches)
      .select(
        tx
          .select()
          .from(hiddenFixBatches)
          .where(eq(hiddenFixBatches.rideId, id)),
      );
    if (workout) await tx.insert(healthWorkouts).values(workout);
    await tx.delete(hiddenRides).where(eq(hiddenRides.id, id));
    if (!(await hideRide(tx, visibleRideId, id))) orphanedIds.push(id);
  }
  // Another copy may have arrived after the visible one was deleted.
  for (const id of orphanedIds) await hideOtherCopies(tx, id);
}

export const showOwnRides = (tx: Transaction, uid: string) =>
  showRides(tx, inArray(hiddenRides.id, selectOwnedIds(tx, uid)));

/** Shows the hidden rides whose visible copy no longer exists. */
export const showOrphanedRides = (tx: Transaction) =>
  showRides(
    tx,
    sql`${hiddenRides.visibleRideId} NOT IN (SELECT id FROM ${rides})`,
  );

type RidePair = [ownId: string, otherId: string];

/** The bound account's rides, or only `ownId`, each with a ride of another account that overlaps it in time and is not known to differ. */
export async function selectSimultaneousRides(
  tx: Transaction,
  ownId?: string,
): Promise<RidePair[]> {
  if ((await tx.$count(backupAccounts)) < 2) return [];
  const uid = (await selectBoundAccount(tx))?.uid ?? null;
  const ownUid = selectOwnerUid(sql`own.id`);
  return tx.values<RidePair>(sql`
    SELECT own.id, other.id FROM ${rides} AS own CROSS JOIN ${rides} AS other
    WHERE ${ownId ? sql`own.id = ${ownId}` : sql`${ownUid} = ${uid}`}
      AND other.startedAt BETWEEN own.startedAt - ${MAX_LOOKBACK_MS} AND own.endedAt
      AND other.endedAt >= own.startedAt
      AND ${selectOwnerUid(sql`other.id`)} <> ${ownUid}
      AND NOT EXISTS (SELECT 1 FROM ${distinctRides} WHERE ownId = own.id AND otherId = other.id)`);
}

/** Hides the other account's ride if an import would call it a duplicate. Resolves with whether it did. */
export async function hideDuplicate(
  tx: Transaction,
  [ownId, otherId]: RidePair,
): Promise<boolean> {
  const fixes = await selectFixes(tx, otherId);
  // Either ride may have been deleted or hidden since the pair was selected.
  if (fixes.length === 0 || !(await selectRide(tx, ownId))) return false;
  const { coveredFraction } = await findOverlap(tx, fixes, eq(rides.id, ownId));
  if (coveredFraction >= MIN_DUPLICATE_FRACTION)
    return hideRide(tx, otherId, ownId);
  await tx.insert(distinctRides).values({ ownId, otherId });
  return false;
}

/** Hides the other accounts' copies of the ride `ownId`. */
export async function hideOtherCopies(
  tx: Transaction,
  ownId: string,
): Promise<void> {
  for (const pair of await selectSimultaneousRides(tx, ownId))
    await hideDuplicate(tx, pair);
}
