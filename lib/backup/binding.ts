import {
  and,
  eq,
  inArray,
  isNotNull,
  isNull,
  ne,
  not,
  or,
  sql,
} from 'drizzle-orm';

import { showOrphanedRides, showOwnRides } from '@/lib/backup/hiddenRides';
import {
  hasChange,
  isDeletion,
  PROFILE_RECORD_ID,
  selectBoundAccount,
  selectOwnedIds,
  selectRecord,
  updateBoundAccount,
} from '@/lib/backup/records';
import type { Transaction } from '@/lib/database/database';
import {
  backupAccounts,
  backupChanges,
  backupRecords,
  deletedRides,
  events,
  healthSettings,
  hiddenRides,
  profiles,
  rides,
  segments,
} from '@/lib/database/schema';

/** Forgets the profile's owner and unsent edits. */
async function resetProfileRecord(tx: Transaction) {
  await tx.delete(backupRecords).where(eq(backupRecords.id, PROFILE_RECORD_ID));
  await tx
    .insert(backupRecords)
    .values({ id: PROFILE_RECORD_ID, kind: 'profile' });
}

/** Queues each of the account's records as new, and drops its unfinished downloads. */
async function markRecordsUnsent(tx: Transaction, uid: string) {
  const isOwned = eq(backupRecords.ownerUid, uid);
  await tx
    .delete(backupRecords)
    .where(
      and(
        isOwned,
        isNotNull(backupRecords.downloadState),
        sql`${backupRecords.id} NOT IN (SELECT id FROM ${rides} UNION SELECT id FROM ${segments})`,
      ),
    );
  await tx
    .update(backupRecords)
    .set({ isOnServer: false, downloadState: null })
    .where(isOwned);
  await tx.run(
    sql`INSERT OR REPLACE INTO ${backupChanges} (recordId, field) SELECT id, 'id' FROM ${backupRecords} WHERE ${isOwned}`,
  );
}

/** A `subject` gets a new uid only after its account was deleted. What the rider kept moves to the new one. */
async function replaceDeletedAccount(
  tx: Transaction,
  uid: string,
  subject: string,
) {
  const deletedAccount = await tx
    .delete(backupAccounts)
    .where(
      and(eq(backupAccounts.subject, subject), ne(backupAccounts.uid, uid)),
    )
    .returning()
    .get();
  if (!deletedAccount) return;
  await showOwnRides(tx, deletedAccount.uid);
  await markRecordsUnsent(tx, deletedAccount.uid);
  await tx
    .update(backupRecords)
    .set({ ownerUid: uid })
    .where(eq(backupRecords.ownerUid, deletedAccount.uid));
}

/** Resolves with false if `uid` was bound already. Otherwise the visible rides may have changed. */
export async function bindAccount(
  tx: Transaction,
  uid: string,
  subject?: string,
): Promise<boolean> {
  if ((await selectBoundAccount(tx))?.uid === uid) return false;
  await unbindAccount(tx, { shouldKeepRides: true });
  if (subject) await replaceDeletedAccount(tx, uid, subject);
  await tx
    .insert(backupAccounts)
    .values({ uid, subject, isBound: true, cursors: {} })
    .onConflictDoUpdate({ target: backupAccounts.uid, set: { isBound: true } });
  await showOwnRides(tx, uid);

  const profileRecord = await selectRecord(tx, PROFILE_RECORD_ID);
  if ((profileRecord?.ownerUid ?? uid) !== uid) await resetProfileRecord(tx);
  await tx
    .update(backupRecords)
    .set({ ownerUid: uid })
    .where(isNull(backupRecords.ownerUid));
  return true;
}

/** Deletions that were not sent stay queued, or the next sign-in would restore those rides. */
async function eraseAccountData(tx: Transaction, uid: string) {
  const ownedIds = selectOwnedIds(tx, uid);
  await tx.delete(rides).where(inArray(rides.id, ownedIds));
  await showOrphanedRides(tx);
  await tx.delete(segments).where(inArray(segments.id, ownedIds));
  await tx
    .delete(backupRecords)
    .where(and(eq(backupRecords.ownerUid, uid), not(hasChange(isDeletion))));
  await tx.delete(profiles);
  await resetProfileRecord(tx);
}

/** Nothing is backed up any more. If the deletion stopped short of the Auth user, a new sign-in uploads it all. */
export async function markAccountDeleted(
  tx: Transaction,
  uid: string,
): Promise<void> {
  await updateBoundAccount(tx, { isDeleted: true, lastSyncedAt: null });
  await markRecordsUnsent(tx, uid);
}

export async function unbindAccount(
  tx: Transaction,
  { shouldKeepRides }: { shouldKeepRides: boolean },
): Promise<void> {
  const account = await selectBoundAccount(tx);
  if (!account) return;
  const { uid, isDeleted } = account;
  if (shouldKeepRides)
    return updateBoundAccount(tx, {
      isBound: false,
      ...(isDeleted && { isDeleted: false, head: null, cursors: {} }),
    });

  await eraseAccountData(tx, uid);
  await tx.delete(backupAccounts).where(eq(backupAccounts.uid, uid));
}

/** The unsent deletions of a signed-out account stay queued, since its backup remains. */
export async function eraseLocalData(tx: Transaction): Promise<void> {
  const account = await selectBoundAccount(tx);
  const isOwned = account && eq(backupRecords.ownerUid, account.uid);
  await tx.delete(backupRecords).where(or(isOwned, not(hasChange(isDeletion))));
  const tables = [
    rides,
    hiddenRides,
    segments,
    deletedRides,
    events,
    profiles,
    backupAccounts,
  ];
  for (const table of tables) await tx.delete(table);
  await tx
    .update(healthSettings)
    .set({ isAutoSaveEnabled: false, accessProblem: null });
  await resetProfileRecord(tx);
}
