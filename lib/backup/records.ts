import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Transaction } from '@/lib/database/database';
import {
  backupAccounts,
  backupChanges,
  backupRecords,
  type BackupAccount,
  type BackupRecord,
} from '@/lib/database/schema';

export const PROFILE_RECORD_ID = 'profile';

const isBound = eq(backupAccounts.isBound, true);

export const selectBoundAccount = (tx: Transaction) =>
  tx.select().from(backupAccounts).where(isBound).get();

export async function updateBoundAccount(
  tx: Transaction,
  changes: Partial<BackupAccount>,
): Promise<void> {
  await tx.update(backupAccounts).set(changes).where(isBound);
}

export const selectRecord = (tx: Transaction, id: string) =>
  tx.select().from(backupRecords).where(eq(backupRecords.id, id)).get();

export async function updateRecord(
  tx: Transaction,
  id: string,
  changes: Partial<BackupRecord>,
): Promise<void> {
  await tx.update(backupRecords).set(changes).where(eq(backupRecords.id, id));
}

/** For a climb that arrives with its name, which no trigger records. */
export async function insertClimbRecord(
  tx: Transaction,
  id: string,
): Promise<void> {
  const ownerUid = (await selectBoundAccount(tx))?.uid;
  await tx.insert(backupRecords).values({ id, kind: 'climb', ownerUid });
}

/** A subquery. */
export const selectOwnedIds = (tx: Transaction, uid: string) =>
  tx
    .select({ id: backupRecords.id })
    .from(backupRecords)
    .where(eq(backupRecords.ownerUid, uid));

/** A subquery. */
export const selectOwnerUid = (recordId: SQLWrapper | string) =>
  sql`(SELECT ownerUid FROM ${backupRecords} WHERE id = ${recordId})`;

/** A condition on `backupRecords`: one of its changes meets `condition`. */
export const hasChange = (condition: SQL = sql`true`) =>
  sql`${backupRecords.id} IN (SELECT ${backupChanges.recordId} FROM ${backupChanges} WHERE ${condition})`;

export const isDeletion = eq(backupChanges.field, 'deletedAt');

/** A condition on `backupRecords`: the bound account owns it, and it has a change that was not refused. */
export const isSendable = sql`${hasChange()} AND NOT ${backupRecords.isRefused}
  AND ${backupRecords.ownerUid} = (SELECT uid FROM ${backupAccounts} WHERE isBound)`;

export async function selectChangedFields(
  tx: Transaction,
  recordId: string,
): Promise<Set<string>> {
  const changes = await tx
    .select({ field: backupChanges.field })
    .from(backupChanges)
    .where(eq(backupChanges.recordId, recordId));
  return new Set(changes.map(({ field }) => field));
}

export const filterFields = <Fields extends object>(
  fields: Fields,
  predicate: (field: keyof Fields & string) => boolean,
) =>
  Object.fromEntries(
    Object.entries(fields).filter(([field]) =>
      predicate(field as keyof Fields & string),
    ),
  ) as Partial<Fields>;

/** Clears the changes that the applied commits carried. An edit made after one was sent stays marked. */
export async function acknowledgeCommits(
  tx: Transaction,
  commitIds: string[],
): Promise<void> {
  const isCommitted = inArray(backupChanges.commitId, commitIds);
  await tx.delete(backupRecords).where(hasChange(and(isCommitted, isDeletion)));
  await tx
    .update(backupRecords)
    .set({ isOnServer: true })
    .where(hasChange(isCommitted));
  await tx.delete(backupChanges).where(isCommitted);
}

/** Queues the refused uploads and the unreadable downloads again. */
export async function clearFailures(tx: Transaction): Promise<void> {
  await tx
    .update(backupRecords)
    .set({ isRefused: false })
    .where(and(hasChange(), eq(backupRecords.isRefused, true)));
  await tx
    .update(backupRecords)
    .set({ downloadState: 'pending' })
    .where(eq(backupRecords.downloadState, 'unreadable'));
}
