import { and, eq, sql } from 'drizzle-orm';

import { filterFields, selectChangedFields } from '@/lib/backup/records';
import { rideEditsSchema, type RideEdits } from '@/lib/contracts/backup';
import type { Transaction } from '@/lib/database/database';
import { selectFixes } from '@/lib/database/fixBatches';
import { backupRecords, rides, type BackupRecord } from '@/lib/database/schema';
import type { Fix } from '@/types/track';

// A file imported on two phones gets two ids. A phone commits only after it has pulled every earlier
// commit, so the second one learns of the first one's ride before it can upload its own.

/** A condition on `backupRecords`: a new ride that may be a copy of one that is still to be downloaded. */
export const isPossibleDuplicate = sql`(NOT ${backupRecords.isOnServer} AND EXISTS (
  SELECT 1 FROM ${backupRecords} AS download
  WHERE download.downloadState = 'pending' AND download.ownerUid = ${backupRecords.ownerUid}
    AND download.startedAt = ${backupRecords.startedAt}))`;

const containsValues = (fix: Fix, copy: Fix) =>
  (Object.keys(copy) as (keyof Fix)[]).every(
    (key) => copy[key] === null || copy[key] === fix[key],
  );

/** Removes a ride from this phone alone. */
export async function removeLocalRide(
  tx: Transaction,
  id: string,
): Promise<void> {
  await tx.delete(rides).where(eq(rides.id, id));
  await tx.delete(backupRecords).where(eq(backupRecords.id, id));
}

/** Removes a ride that was never uploaded if `fixes` hold all of its values. Resolves with the edits made to it. */
export async function removeDuplicate(
  tx: Transaction,
  { id, ownerUid, startedAt }: BackupRecord,
  fixes: Fix[],
): Promise<Partial<RideEdits>> {
  const candidates = await tx
    .select({ ride: rides })
    .from(rides)
    .innerJoin(backupRecords, eq(backupRecords.id, rides.id))
    .where(
      and(
        sql`${rides.startedAt} = ${startedAt}`,
        eq(rides.fixCount, fixes.length),
        sql`${backupRecords.ownerUid} = ${ownerUid}`,
        eq(backupRecords.isOnServer, false),
      ),
    );
  for (const { ride } of candidates) {
    const copies = await selectFixes(tx, ride.id);
    if (!fixes.every((fix, index) => containsValues(fix, copies[index])))
      continue;
    const changedFields = await selectChangedFields(tx, ride.id);
    await removeLocalRide(tx, ride.id);
    await tx
      .update(rides)
      .set({ ghostRideId: id })
      .where(eq(rides.ghostRideId, ride.id));
    return filterFields(rideEditsSchema.parse(ride), (field) =>
      changedFields.has(field),
    );
  }
  return {};
}
