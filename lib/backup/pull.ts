import { and, desc, eq } from 'drizzle-orm';

import { STREAMS } from '@/lib/backup/backupClient';
import { markAccountDeleted } from '@/lib/backup/binding';
import { fillMissingWeights, mergeProfile } from '@/lib/backup/merge';
import { parseRecord } from '@/lib/backup/parseRecord';
import {
  acknowledgeCommits,
  selectBoundAccount,
  updateBoundAccount,
} from '@/lib/backup/records';
import { storeRecord } from '@/lib/backup/storeRecord';
import type { SyncContext } from '@/lib/backup/syncContext';
import { SyncError } from '@/lib/backup/SyncError';
import { backupRecords, type BackupRecord } from '@/lib/database/schema';
import type {
  BackupHead,
  ChangeCursors,
  ChangeStream,
  ServerTime,
} from '@/types/backup';

const PARALLEL_DOWNLOAD_COUNT = 4;

/** Only a phone that has never seen the profile asks for one. To any other, its absence is a deletion. */
async function requireProfile(
  { uid, client, runTransaction }: SyncContext,
  knownHead?: BackupHead | null,
) {
  let profile = await client.fetchProfile();
  if (!profile && !knownHead) {
    await client.createProfile();
    profile = await client.fetchProfile();
  }
  if (profile && (knownHead ?? profile).profileId === profile.profileId)
    return profile;
  await runTransaction((tx) => markAccountDeleted(tx, uid));
  throw new SyncError('accountDeleted');
}

/** Each page is stored with its cursor, so an interrupted pull resumes there. */
async function pullStream(
  { uid, client, runTransaction, reportProgress }: SyncContext,
  stream: ChangeStream,
  cursors: ChangeCursors,
  endTime: ServerTime,
) {
  const { kind, pageSize } = STREAMS[stream];
  for (;;) {
    const page = await client.fetchChanges(stream, cursors[stream], endTime);
    if (page.length === 0) return;
    await runTransaction(async (tx) => {
      for (const { id, time, fields } of page) {
        const key = { id, kind, ownerUid: uid };
        await storeRecord(tx, key, parseRecord(kind, fields));
        cursors[stream] = { time, id };
      }
      await updateBoundAccount(tx, { cursors });
    });
    reportProgress(true);
    if (page.length < pageSize) return;
  }
}

/** Applies every commit up to the server's head, and resolves with that head. With no new commit it costs one read. */
export async function pullChanges(context: SyncContext): Promise<BackupHead> {
  const { uid, runTransaction, reportProgress } = context;
  const account = await runTransaction(selectBoundAccount);
  const profile = await requireProfile(context, account?.head);
  const { profileId, revision, recentCommitIds, syncedAt } = profile;
  const head = { profileId, revision, recentCommitIds };
  const hasNewCommits = revision !== account?.head?.revision;

  const hasNewSettings = await runTransaction(async (tx) => {
    // First, or an edit that was applied without a reply would win over a later one.
    await acknowledgeCommits(tx, recentCommitIds);
    return mergeProfile(tx, profile);
  });
  reportProgress(hasNewSettings);

  const cursors = { ...account?.cursors };
  for (const stream of Object.keys(STREAMS) as ChangeStream[]) {
    if (hasNewCommits) await pullStream(context, stream, cursors, syncedAt);
    cursors[stream] = { time: syncedAt };
  }
  const hasFilledWeights = await runTransaction(async (tx) => {
    await updateBoundAccount(tx, { head, cursors });
    return fillMissingWeights(tx, uid);
  });
  reportProgress(hasFilledWeights);
  return head;
}

async function downloadRecord(
  { client }: SyncContext,
  { kind, id, fixCount }: BackupRecord,
) {
  if (kind === 'climb')
    return parseRecord(kind, await client.fetchRecord(kind, id));
  // In this order, batches that a deletion erased are followed by that deletion.
  const batches = await client.fetchFixBatches(id, fixCount);
  return parseRecord('ride', await client.fetchRecord('ride', id), batches);
}

/** Restores the newest few of the queued rides. Resolves with false if the queue is empty. */
export async function downloadNextRecords(
  context: SyncContext,
): Promise<boolean> {
  const { uid, runTransaction, reportProgress } = context;
  const records = await runTransaction(async (tx) =>
    tx
      .select()
      .from(backupRecords)
      .where(
        and(
          eq(backupRecords.downloadState, 'pending'),
          eq(backupRecords.ownerUid, uid),
        ),
      )
      .orderBy(desc(backupRecords.startedAt))
      .limit(PARALLEL_DOWNLOAD_COUNT),
  );
  const results = await Promise.allSettled(
    records.map((record) => downloadRecord(context, record)),
  );
  for (const [index, result] of results.entries()) {
    if (result.status === 'rejected') continue;
    await runTransaction(async (tx) => {
      await storeRecord(tx, records[index], result.value);
      await fillMissingWeights(tx, uid);
    });
    reportProgress(true);
  }
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
  return records.length > 0;
}
