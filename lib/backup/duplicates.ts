import { and, eq, ne, sql } from 'drizzle-orm';

import { filterFields, selectChangedFields } from '@/lib/backup/records';
import { rideEditsSchema, type RideEdits } from '@/lib/contracts/backup';
import type { Transaction } from '@/lib/database/database';
import { selectFixes } from '@/lib/database/fixBatches';
import {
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
