import { and, eq, isNotNull, not, sql, type SQL } from 'drizzle-orm';

import { countBatchBytes } from '@/lib/backup/backupClient';
import { createWrite } from '@/lib/backup/createWrite';
import { isPossibleDuplicate } from '@/lib/backup/duplicates';
import { pullChanges } from '@/lib/backup/pull';
import {
  acknowledgeCommits,
  hasChange,
  isSendable,
  selectBoundAccount,
  updateBoundAccount,
  updateRecord,
} from '@/lib/backup/records';
import { RefusalError } from '@/lib/backup/sendRequest';
import type { SyncContext } from '@/lib/backup/syncContext';
import type { Transaction } from '@/lib/database/database';
import { backupChanges, backupRecords } from '@/lib/database/schema';
import type { BackupWrite } from '@/types/backup';

/** The rules may read 20 documents for one commit: the profile, and 3 for each ride. */
const MAX_COMMIT_RECORD_COUNT = 6;
/** A longer ride gets a commit of its own. */
const MAX_COMMIT_BYTES = 250_000;
const RECENT_COMMIT_COUNT = 20;

/** Picks the next records, and tags their changes with the new commit's id. Null if there are none. */
async function prepareCommit(
  tx: Transaction,
  { createId }: SyncContext,
  condition?: SQL,
) {
  const { fixCount, startedAt } = backupRecords;
  const records = await tx
    .select()
    .from(backupRecords)
    .where(and(isSendable, not(isPossibleDuplicate), condition))
    // Newest first, but a long ride that a weak network has failed to carry goes last.
    .orderBy(
      sql`iif(${hasChange(isNotNull(backupChanges.commitId))}, ${fixCount}, 0)`,
      sql`${startedAt} DESC NULLS FIRST`,
    )
    .limit(MAX_COMMIT_RECORD_COUNT);
  const baseHead = (await selectBoundAccount(tx))?.head;
  if (records.length === 0 || !baseHead) return null;

  const commitId = createId();
  const writes: BackupWrite[] = [];
  for (const record of records) {
    const write = await createWrite(tx, record);
    const byteCount = countBatchBytes([...writes, write]);
    if (writes.length > 0 && byteCount > MAX_COMMIT_BYTES) break;
    writes.push(write);
    await tx
      .update(backupChanges)
      .set({ commitId })
      .where(eq(backupChanges.recordId, record.id));
  }
  const commitIds = [commitId, ...baseHead.recentCommitIds];
  const head = {
    profileId: baseHead.profileId,
    revision: baseHead.revision + 1,
    recentCommitIds: commitIds.slice(0, RECENT_COMMIT_COUNT),
  };
  return { commitId, head, writes };
}

/** Sends one commit of the changed records that meet `condition`. Resolves with false if there are none. */
export async function pushNextCommit(
  context: SyncContext,
  condition?: SQL,
): Promise<boolean> {
  const { client, runTransaction, reportProgress } = context;
  const commit = await runTransaction((tx) =>
    prepareCommit(tx, context, condition),
  );
  if (!commit) return false;

  const { commitId, head, writes } = commit;
  try {
    await client.sendCommit(head, writes);
    await runTransaction(async (tx) => {
      await acknowledgeCommits(tx, [commitId]);
      await updateBoundAccount(tx, { head });
    });
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    const hasConflict = (await pullChanges(context)).revision >= head.revision;
    if (hasConflict) return true;
    if (writes.length > 1) {
      // Sent one at a time, only the record at fault is refused.
      for (const { id } of writes)
        await pushNextCommit(context, eq(backupRecords.id, id));
    } else {
      console.warn('Backup:', error);
      await runTransaction((tx) =>
        updateRecord(tx, writes[0].id, { isRefused: true }),
      );
    }
  }
  reportProgress(false);
  return true;
}
