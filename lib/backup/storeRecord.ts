import {
  removeDuplicate,
  removeDuplicateClimb,
  removeLocalRide,
} from '@/lib/backup/duplicates';
import { hideOtherCopies } from '@/lib/backup/hiddenRides';
import { mergeClimb, mergeRide } from '@/lib/backup/merge';
import type { RemoteRecord } from '@/lib/backup/parseRecord';
import {
  selectChangedFields,
  selectRecord,
  updateRecord,
} from '@/lib/backup/records';
import type { ClimbDocument, RideDocument } from '@/lib/contracts/backup';
import type { Transaction } from '@/lib/database/database';
import { insertFinishedRide, selectRide } from '@/lib/database/finishedRides';
import {
  backupChanges,
  backupRecords,
  type BackupRecord,
} from '@/lib/database/schema';
import { upsertNamedClimb } from '@/lib/log/segmentStore';
import type { Fix } from '@/types/track';

async function restoreRide(
  tx: Transaction,
  record: BackupRecord,
  document: RideDocument,
  fixes: Fix[],
) {
  const edits = await removeDuplicate(tx, record, fixes);
  const ride = { ...document, ...edits, id: record.id };
  const { riderWeightKg, bikeWeightKg, bikeType } = ride;
  const { trimStartIdx, trimEndIdx } = ride;
  const setup = { riderWeightKg, bikeWeightKg, bikeType };
  const trimRange = { trimStartIdx, trimEndIdx };
  await insertFinishedRide(tx, { ...ride, setup, trimRange }, fixes);
  for (const field of Object.keys(edits))
    await tx.insert(backupChanges).values({ recordId: ride.id, field });
  await hideOtherCopies(tx, [ride.id]);
}

async function storeClimb(
  tx: Transaction,
  record: BackupRecord,
  climb: ClimbDocument,
) {
  const editedName = await removeDuplicateClimb(tx, record, climb.geometry);
  await mergeClimb(tx, record.id, climb);
  if (editedName)
    await upsertNamedClimb(tx, { ...climb, id: record.id, name: editedName });
}

/** Resolves with the changes to `record`. */
async function applyRemoteRecord(
  tx: Transaction,
  record: BackupRecord,
  remote: Exclude<RemoteRecord, { type: 'deletion' }>,
): Promise<Partial<BackupRecord> | void> {
  if ((await selectChangedFields(tx, record.id)).has('deletedAt')) return;
  if (remote.type === 'unreadable') return { downloadState: 'unreadable' };
  if (remote.type === 'climb') return storeClimb(tx, record, remote.climb);

  const { ride, fixes } = remote;
  const row = await selectRide(tx, record.id);
  if (row) return mergeRide(tx, row, ride);
  if (fixes) await restoreRide(tx, record, ride, fixes);
  const { startedAt, fixCount } = ride;
  return { startedAt, fixCount, downloadState: fixes ? null : 'pending' };
}

/** Applies the server's version of a ride or climb. A new ride without its fixes is queued for download. */
export async function storeRecord(
  tx: Transaction,
  key: Pick<BackupRecord, 'id' | 'kind' | 'ownerUid'>,
  remote: RemoteRecord,
): Promise<void> {
  const record =
    (await selectRecord(tx, key.id)) ??
    (await tx
      .insert(backupRecords)
      .values({ ...key, isOnServer: true })
      .returning()
      .get());
  if (record.ownerUid !== key.ownerUid || record.kind !== key.kind) return;
  if (remote.type === 'deletion') return removeLocalRide(tx, key.id);

  await updateRecord(tx, key.id, {
    isOnServer: true,
    downloadState: null,
    ...(await applyRemoteRecord(tx, record, remote)),
  });
}
