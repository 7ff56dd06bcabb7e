import { Mutex } from 'async-mutex';

import { createEmitter } from '@/lib/async/emitter';
import { createBackupClient } from '@/lib/backup/backupClient';
import {
  hideDuplicate,
  selectSimultaneousRides,
} from '@/lib/backup/hiddenRides';
import { downloadNextRecords, pullChanges } from '@/lib/backup/pull';
import { pushNextCommit } from '@/lib/backup/push';
import { clearFailures, updateBoundAccount } from '@/lib/backup/records';
import { selectBackupStatus } from '@/lib/backup/selectBackupStatus';
import { RefusalError } from '@/lib/backup/sendRequest';
import type { SyncContext } from '@/lib/backup/syncContext';
import { SyncError } from '@/lib/backup/SyncError';
import type { Database } from '@/lib/database/database';
import type { BackupEvent, BackupState } from '@/types/backup';
import type { Adapters } from '@/types/services';

/** During a restore, the screens reload their rides at most this often. */
const RELOAD_INTERVAL_MS = 2000;

export type SyncRunner = ReturnType<typeof createSyncRunner>;

/** Uploads go first, also in mid-restore: until then, the phone has the only copy. */
async function exchangeChanges(context: SyncContext) {
  let hasTransferred;
  do {
    hasTransferred = false;
    await pullChanges(context);
    while (
      (await pushNextCommit(context)) ||
      (await downloadNextRecords(context))
    )
      hasTransferred = true;
  } while (hasTransferred);
}

/** For duplicates that did not arrive by a restore, which checks each ride itself. */
async function hideDuplicates({ runTransaction, reportProgress }: SyncContext) {
  for (const pair of await runTransaction(selectSimultaneousRides))
    reportProgress(await runTransaction((tx) => hideDuplicate(tx, pair)));
}

function classifyFailure(error: unknown): BackupState {
  if (error instanceof SyncError) return error.state;
  console.warn('Backup:', error);
  return error instanceof RefusalError ? 'refused' : 'failed';
}

/** Runs the syncs of the active account, one at a time. */
export function createSyncRunner(
  database: Database,
  { backend, clock, createId }: Adapters,
  onChange: (event: BackupEvent) => void,
) {
  const mutex = new Mutex();
  const outcomes = createEmitter<{ isComplete: boolean }>();
  let activeUid: string | null = null;
  let state: BackupState = 'stopped';
  let controller = new AbortController();
  let queuedSync: Promise<void> | undefined;
  let shouldClearFailures = false;
  let hasUnpublishedData = false;
  let dataPublishedAt = -Infinity;

  function reportProgress(hasWrittenData: boolean) {
    hasUnpublishedData ||= hasWrittenData;
    const isDue = performance.now() - dataPublishedAt >= RELOAD_INTERVAL_MS;
    const hasChangedLocalData =
      hasUnpublishedData && (isDue || state !== 'syncing');
    if (hasChangedLocalData) {
      hasUnpublishedData = false;
      dataPublishedAt = performance.now();
    }
    onChange({ hasChangedLocalData });
  }

  function setState(nextState: BackupState) {
    state = nextState;
    reportProgress(false);
  }

  function createContext(uid: string, signal: AbortSignal): SyncContext {
    if (!backend) throw new Error('Backup needs a backend, which is null');
    return {
      uid,
      createId,
      reportProgress,
      client: createBackupClient(backend.getClients(), uid, signal),
      runTransaction: (operation) =>
        database.runTransaction((tx) => {
          // Checked in the queue, so that nothing is stored after a sign-out or an erasure.
          if (signal.aborted) throw new SyncError('stopped');
          return operation(tx);
        }),
    };
  }

  /** Resolves with whether nothing was left refused or unreadable. */
  async function syncAccount(context: SyncContext) {
    if (shouldClearFailures) {
      shouldClearFailures = false;
      await context.runTransaction(clearFailures);
      await hideDuplicates(context);
    }
    await exchangeChanges(context);
    return context.runTransaction(async (tx) => {
      const { refusedRideCount, otherChangeCount, unreadableCount } =
        await selectBackupStatus(tx);
      if (refusedRideCount + otherChangeCount + unreadableCount > 0)
        return false;
      await updateBoundAccount(tx, { lastSyncedAt: clock.now() });
      return true;
    });
  }

  async function runSync() {
    queuedSync = undefined;
    if (activeUid === null) return;
    const { signal } = (controller = new AbortController());
    setState('syncing');
    let endState: BackupState = 'idle';
    let isComplete = false;
    try {
      isComplete = await syncAccount(createContext(activeUid, signal));
    } catch (error) {
      endState = classifyFailure(error);
    }
    if (signal.aborted) return;
    setState(endState);
    if (endState !== 'accountDeleted') outcomes.emit({ isComplete });
  }

  return {
    getState: () => state,

    /** Null stops syncing. */
    setActiveUid(uid: string | null) {
      if (uid === activeUid) return;
      controller.abort();
      activeUid = uid;
      setState(uid === null ? 'stopped' : 'syncing');
    },

    abortSync: () => controller.abort(),

    /** Requests made during one sync share the next. */
    requestSync({ shouldRetryFailures }: { shouldRetryFailures: boolean }) {
      shouldClearFailures ||= shouldRetryFailures;
      return (queuedSync ??= mutex.runExclusive(runSync));
    },

    subscribeToOutcomes: outcomes.subscribe,
  };
}
