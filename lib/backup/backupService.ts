import { createEmitter } from '@/lib/async/emitter';
import { createAutoSync } from '@/lib/backup/autoSync';
import {
  bindAccount,
  eraseLocalData,
  unbindAccount,
} from '@/lib/backup/binding';
import { selectBackupStatus } from '@/lib/backup/selectBackupStatus';
import { createSyncRunner } from '@/lib/backup/syncRunner';
import type { Database, Transaction } from '@/lib/database/database';
import type { BackupEvent, BackupService } from '@/types/backup';
import type { Adapters } from '@/types/services';

export function createBackupService(
  database: Database,
  adapters: Adapters,
): BackupService {
  const changes = createEmitter<BackupEvent>();
  const runner = createSyncRunner(database, adapters, changes.emit);
  const syncNow = () => runner.requestSync({ shouldRetryFailures: true });
  let autoSync: ReturnType<typeof createAutoSync> | undefined;
  let stopCount = 0;

  function stopSync() {
    stopCount++;
    runner.setActiveUid(null);
  }

  async function stopAndWrite(operation: (tx: Transaction) => Promise<void>) {
    stopSync();
    await database.runTransaction(operation);
    changes.emit({ hasChangedLocalData: true });
  }

  return {
    syncNow,
    stopSync,
    getState: runner.getState,

    async bindAccount(uid, subject) {
      stopSync();
      const ownStopCount = stopCount;
      if (await database.runTransaction((tx) => bindAccount(tx, uid, subject)))
        changes.emit({ hasChangedLocalData: true });
      if (stopCount !== ownStopCount) return;
      runner.setActiveUid(uid);
      void syncNow();
    },

    unbindAccount: (options) =>
      stopAndWrite((tx) => unbindAccount(tx, options)),

    eraseLocalData: () => stopAndWrite(eraseLocalData),

    startAutoSync() {
      autoSync ??= createAutoSync(database, runner, adapters.network);
      return () => {
        autoSync?.stop();
        autoSync = undefined;
      };
    },

    scheduleChangeCheck() {
      if (runner.getState() !== 'stopped') autoSync?.scheduleChangeCheck();
    },

    getStatus: async () => ({
      ...(await database.runTransaction(selectBackupStatus)),
      state: runner.getState(),
    }),

    subscribe: changes.subscribe,
  };
}
