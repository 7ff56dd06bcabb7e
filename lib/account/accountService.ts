import { Mutex } from 'async-mutex';

import { createAccountClient } from '@/lib/account/accountClient';
import {
  type AccountContext,
  type AccountDependencies,
  logFailure,
} from '@/lib/account/accountContext';
import { deleteAllData, resumeDeletion } from '@/lib/account/deletion';
import { createServerEraser } from '@/lib/account/serverEraser';
import {
  checkSession,
  completeSignIn,
  completeSignOut,
  resumeSession,
  signIn,
  signOut,
} from '@/lib/account/session';
import { retryTransfer, syncEntries } from '@/lib/account/syncEntries';
import { createEmitter } from '@/lib/async/emitter';
import {
  selectAccountState,
  updateAccountState,
} from '@/lib/database/accountQueries';
import type { Database } from '@/lib/database/database';
import type { AccountStatus, ProviderId } from '@/types/account';
import type { Adapters } from '@/types/services';

/** Commands run one at a time. Each stores its progress, so that a later process can complete it. */
export interface AccountService {
  /** If it rejects before Firebase has accepted the token, the rider is still a guest. */
  signIn(providerId: ProviderId): Promise<void>;
  /** Also answers the question that follows a `sessionEndCause`. */
  signOut(options: { shouldKeepRides: boolean }): Promise<void>;
  resolveConflict(keptEntryId: string): Promise<void>;
  /** Deletes the account or the guest, on the server and the phone. Offline, it rejects and deletes nothing. */
  deleteAllData(): Promise<void>;
  /** Call at launch, on each return to the foreground and on reconnecting. For a guest it sends nothing. */
  resumeWork(): Promise<void>;
  getStatus(): Promise<AccountStatus>;
  /** `listener` runs whenever the status or the stored entries may have changed. */
  subscribe(listener: () => void): () => void;
}

export function createAccountService(
  { runTransaction }: Database,
  dependencies: AccountDependencies,
  adapters: Adapters,
): AccountService {
  const { backup, uploader } = dependencies;
  const mutex = new Mutex();
  const updates = createEmitter();
  const client = createAccountClient(adapters);
  const serverEraser = createServerEraser(
    { runTransaction },
    client,
    updates.emit,
  );
  const context: AccountContext = {
    ...adapters,
    ...dependencies,
    runTransaction,
    client,
    serverEraser,
    loadState: () => runTransaction(selectAccountState),
    async saveState(changes) {
      await runTransaction((tx) => updateAccountState(tx, changes));
      updates.emit();
    },
  };
  let isWatchingUser = false;

  const scheduleSessionCheck = () =>
    void mutex.runExclusive(() => checkSession(context)).catch(logFailure);

  backup.subscribe(() => {
    const state = backup.getState();
    if (state === 'accountDeleted') scheduleSessionCheck();
    // Not before the first sync, since a guest's app must not start Firebase.
    if (state === 'syncing' && !isWatchingUser) {
      isWatchingUser = true;
      context.client.subscribeToUser(scheduleSessionCheck);
    }
  });

  // Uploads wait for the transfer, and a locked phone has no other occasion to retry it.
  uploader.subscribe(({ hasWork }) => {
    if (hasWork && !mutex.isLocked())
      mutex.runExclusive(() => retryTransfer(context)).catch(logFailure);
  });

  return {
    signIn: (providerId) =>
      mutex.runExclusive(() => signIn(context, providerId)),

    signOut: (options) => mutex.runExclusive(() => signOut(context, options)),

    resolveConflict: (keptEntryId) =>
      mutex.runExclusive(() => syncEntries(context, keptEntryId)),

    deleteAllData: () => mutex.runExclusive(() => deleteAllData(context)),

    resumeWork: () =>
      mutex.runExclusive(async () => {
        await resumeDeletion(context);
        await completeSignOut(context);
        await completeSignIn(context);
        await resumeSession(context);
      }),

    async getStatus() {
      const {
        identity,
        sessionEndCause,
        conflicts,
        deletionProofs,
        isLocalErasePending,
      } = await context.loadState();
      const isDeletionPending =
        deletionProofs.length > 0 && !isLocalErasePending;
      return {
        identity,
        sessionEndCause,
        conflicts,
        isDeletionPending,
        isDeletionRunning: isDeletionPending && serverEraser.isRunning(),
      };
    },

    subscribe: updates.subscribe,
  };
}
