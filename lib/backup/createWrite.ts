import { filterFields, selectChangedFields } from '@/lib/backup/records';
import {
  climbDocumentSchema,
  rideDocumentSchema,
  settingsSchema,
} from '@/lib/contracts/backup';
import type { Transaction } from '@/lib/database/database';
import { selectRide } from '@/lib/database/finishedRides';
import { FIXES_PER_BATCH, selectFixBatches } from '@/lib/database/fixBatches';
import { DEFAULT_SETUP } from '@/lib/database/profileRepository';
import { profiles, type BackupRecord } from '@/lib/database/schema';
import { selectClimb } from '@/lib/log/segmentQueries';
import type { BackupWrite, DocumentFields } from '@/types/backup';

const DOCUMENT_SHAPES = {
  profile: settingsSchema.shape,
  ride: rideDocumentSchema.shape,
  climb: climbDocumentSchema.shape,
};

async function selectFields(
  tx: Transaction,
  { kind, id }: BackupRecord,
): Promise<DocumentFields> {
  if (kind === 'ride') return { ...(await selectRide(tx, id)) };
  if (kind === 'profile') {
    const profile = await tx.select().from(profiles).get();
    return { ...DEFAULT_SETUP, units: null, ...profile };
  }
  const climb = await selectClimb(tx, id);
  return { ...climb, view: JSON.stringify(climb?.view) };
}

/** A new record is sent whole. Of any other, only the changed fields are. */
export async function createWrite(
  tx: Transaction,
  record: BackupRecord,
): Promise<BackupWrite> {
  const { kind, id, isOnServer, fixCount } = record;
  const changedFields = await selectChangedFields(tx, id);
  if (changedFields.has('deletedAt')) {
    const batchCount = Math.ceil(fixCount / FIXES_PER_BATCH);
    return { kind: 'deletion', id, batchCount };
  }
  const fields = filterFields(
    await selectFields(tx, record),
    (field) =>
      field in DOCUMENT_SHAPES[kind] &&
      (!isOnServer || changedFields.has(field)),
  );
  const batches = isOnServer ? [] : await selectFixBatches(tx, id);
  return { kind, id, fields, batches };
}
