import type { BackupState } from '@/types/backup';

/** Ends a sync, for a cause that the status names. */
export class SyncError extends Error {
  constructor(
    readonly state: BackupState,
    options?: ErrorOptions,
  ) {
    super(`Sync ended in state "${state}"`, options);
  }
}
