import { and, eq, ne, sql } from 'drizzle-orm';

import { applyRideEdits } from '@/lib/backup/merge';
import {
  filterFields,
  selectChangedFields,
  selectOwnerUid,
} from '@/lib/backup/records';
import { rideEditsSchema, type RideEdits } from '@/lib/contracts/backup';
import type { Transaction } from '@/lib/database/database';
import { requireRide } from '@/lib/database/finishedRides';
import { selectFixes } from '@/lib/database/fixBatches';
import {
  backupChanges,
  backupRecords,
  rides,
  segments,
  type BackupRecord,
} from '@/lib/database/schema';
import type { SegmentGeometry } from '@/types/log';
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

/** Removes a ride from this phone alone, and links the rides that raced it to `replacementId`. */
export async function replaceLocalRide(
  tx: Transaction,
  id: string,
  replacementId: string,
): Promise<void> {
  await removeLocalRide(tx, id);
  await tx
    .update(rides)
    .set({ ghostRideId: replacementId })
    .where(eq(rides.ghostRideId, id));
}

/** Removes a ride of `ownerUid` that was never uploaded if `fixes` hold all of its values. Resolves with the edits made to it, or with null if there is none. */
export async function removeDuplicate(
  tx: Transaction,
  {
    id,
    ownerUid,
    startedAt,
  }: Pick<BackupRecord, 'id' | 'ownerUid' | 'startedAt'>,
  fixes: Fix[],
): Promise<Partial<RideEdits> | null> {
  const candidates = await tx
    .select({ ride: rides })
    .from(rides)
    .innerJoin(backupRecords, eq(backupRecords.id, rides.id))
    .where(
      and(
        sql`${rides.startedAt} = ${startedAt}`,
        eq(rides.fixCount, fixes.length),
        sql`${backupRecords.ownerUid} IS ${ownerUid}`,
        eq(backupRecords.isOnServer, false),
      ),
    );
  for (const { ride } of candidates) {
    const copies = await selectFixes(tx, ride.id);
    if (!fixes.every((fix, index) => containsValues(fix, copies[index])))
      continue;
    const changedFields = await selectChangedFields(tx, ride.id);
    await replaceLocalRide(tx, ride.id, id);
    return filterFields(rideEditsSchema.parse(ride), (field) =>
      changedFields.has(field),
    );
  }
  return null;
}

/** The `field` of the change that marks a ride which replaced a guest's copy since the last pull. */
export const GUEST_COPY_FIELD = 'guestCopy';

/** An import does not see hidden rides, so the guest may have a copy of a ride that `uid` kept on the phone. */
export async function mergeGuestCopies(
  tx: Transaction,
  uid: string,
): Promise<void> {
  const rows = await tx.values<[id: string]>(sql`
    SELECT own.id FROM ${backupRecords} AS guest CROSS JOIN ${rides} AS own USING (startedAt, fixCount)
    WHERE guest.ownerUid IS NULL AND ${selectOwnerUid(sql`own.id`)} = ${uid}`);
  for (const [id] of rows) {
    const ride = await requireRide(tx, id);
    const fixes = await selectFixes(tx, id);
    const edits = await removeDuplicate(tx, { ...ride, ownerUid: null }, fixes);
    if (!edits) continue;
    await applyRideEdits(tx, ride, edits);
    await tx
      .insert(backupChanges)
      .values({ recordId: id, field: GUEST_COPY_FIELD })
      .onConflictDoNothing();
  }
}

/** After a complete pull, any deletion that arrives is later than the merge, and applies to the guest's copy too. */
export async function confirmGuestMerges(
  tx: Transaction,
  uid: string,
): Promise<void> {
  await tx
    .delete(backupChanges)
    .where(
      and(
        eq(backupChanges.field, GUEST_COPY_FIELD),
        eq(selectOwnerUid(backupChanges.recordId), uid),
      ),
    );
}

const getGeometryKey = ({ start, end, lengthM }: SegmentGeometry) =>
  [start.lat, start.lon, end.lat, end.lon, lengthM].join();

/** Removes a named climb that was never uploaded if it has exactly `geometry`, as an imported copy does. Resolves with its name if that was edited. */
export async function removeDuplicateClimb(
  tx: Transaction,
  { id, ownerUid }: BackupRecord,
  geometry: SegmentGeometry,
): Promise<string | null> {
  const candidates = await tx
    .select({
      id: segments.id,
      name: segments.name,
      geometry: segments.geometry,
    })
    .from(segments)
    .innerJoin(backupRecords, eq(backupRecords.id, segments.id))
    .where(
      and(
        ne(segments.id, id),
        eq(segments.kind, 'climb'),
        sql`${backupRecords.ownerUid} = ${ownerUid}`,
        eq(backupRecords.isOnServer, false),
      ),
    );
  const copy = candidates.find(
    (climb) => getGeometryKey(climb.geometry) === getGeometryKey(geometry),
  );
  if (!copy) return null;
  const isRenamed = (await selectChangedFields(tx, copy.id)).has('name');
  await tx.delete(segments).where(eq(segments.id, copy.id));
  await tx.delete(backupRecords).where(eq(backupRecords.id, copy.id));
  return isRenamed ? copy.name : null;
}
