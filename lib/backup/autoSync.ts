import { isSendable } from '@/lib/backup/records';
import type { SyncRunner } from '@/lib/backup/syncRunner';
import type { Database } from '@/lib/database/database';
import { backupRecords } from '@/lib/database/schema';
import type { NetworkService } from '@/types/services';

/** Edits that follow each other closely share one commit. */
const CHANGE_DELAY_MS = 300;
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/** Starts syncs by itself, from its creation until `stop`. */
export function createAutoSync(
  { runTransaction }: Database,
  runner: SyncRunner,
  network: NetworkService,
) {
  let changeTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let lastChangeCount = 0;

  // Reads also lead here. Only a new change may cut a backoff short.
  async function syncIfChanged() {
    changeTimer = undefined;
    const changeCount = await runTransaction(async (tx) =>
      tx.$count(backupRecords, isSendable),
    );
    const isBackingOff = !['idle', 'syncing'].includes(runner.getState());
    const hasNewChange = changeCount > (isBackingOff ? lastChangeCount : 0);
    lastChangeCount = changeCount;
    if (hasNewChange) void runner.requestSync({ shouldRetryFailures: false });
  }

  const retrySync = () =>
    void runner.requestSync({ shouldRetryFailures: true });

  const subscriptions = [
    runner.subscribeToOutcomes(({ isComplete }) => {
      clearTimeout(retryTimer);
      if (isComplete) {
        retryDelayMs = MIN_RETRY_DELAY_MS;
        return;
      }
      // The jitter spreads the phones that return after an outage of the server.
      retryTimer = setTimeout(
        retrySync,
        retryDelayMs * (1 - Math.random() / 4),
      );
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }),
    network.subscribe((isConnected) => {
      if (!isConnected) return;
      retryDelayMs = MIN_RETRY_DELAY_MS;
      // A request that was sent on the previous connection may never be answered.
      runner.abortSync();
      retrySync();
    }),
  ];

  return {
    scheduleChangeCheck() {
      changeTimer ??= setTimeout(
        () => syncIfChanged().catch(retrySync),
        CHANGE_DELAY_MS,
      );
    },
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clearTimeout(changeTimer);
      clearTimeout(retryTimer);
    },
  };
}
