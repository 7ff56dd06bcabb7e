import {
  and,
  eq,
  inArray,
  ne,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';

import { selectBoundAccount, selectOwnedIds } from '@/lib/backup/records';
import type { Transaction } from '@/lib/database/database';
import { selectRide } from '@/lib/database/finishedRides';
import { selectFixes } from '@/lib/database/fixBatches';
import {
  backupAccounts,
  backupRecords,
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

/** A subquery. */
const selectOwnerUid = (rideId: SQLWrapper | string) =>
  sql`(SELECT ownerUid FROM ${backupRecords} WHERE id = ${rideId})`;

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
  if (!ride) return;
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
}

/** Swaps each hidden ride that meets `condition` with its visible copy, if that still exists. */
async function showRides(tx: Transaction, condition: SQL) {
  for (;;) {
    const [hidden] = await tx
      .select()
      .from(hiddenRides)
      .where(condition)
      .limit(1);
    if (!hidden) return;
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
    await hideRide(tx, visibleRideId, id);
  }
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

/** The bound account's rides, or only `ownId`, each with a ride of another account that overlaps it in time. */
export async function selectSimultaneousRides(
  tx: Transaction,
  ownId?: string,
): Promise<RidePair[]> {
  if ((await tx.$count(backupAccounts)) < 2) return [];
  const uid = (await selectBoundAccount(tx))?.uid ?? null;
  return tx.values<RidePair>(sql`
    SELECT own.id, other.id FROM ${rides} AS own CROSS JOIN ${rides} AS other
    WHERE ${ownId ? sql`own.id = ${ownId}` : sql`true`}
      AND other.startedAt BETWEEN own.startedAt - ${MAX_LOOKBACK_MS} AND own.endedAt
      AND other.endedAt >= own.startedAt
      AND ${selectOwnerUid(sql`own.id`)} = ${uid}
      AND ${selectOwnerUid(sql`other.id`)} <> ${uid}`);
}

/** Hides the other account's ride if an import would call it a duplicate. Resolves with whether it did. */
export async function hideDuplicate(
  tx: Transaction,
  [ownId, otherId]: RidePair,
): Promise<boolean> {
  const fixes = await selectFixes(tx, otherId);
  if (fixes.length === 0) return false;
  const { coveredFraction } = await findOverlap(tx, fixes, eq(rides.id, ownId));
  if (coveredFraction < MIN_DUPLICATE_FRACTION) return false;
  await hideRide(tx, otherId, ownId);
  return true;
}
