import type { AccountClient } from '@/lib/account/accountClient';
import type { ServerEraser } from '@/lib/account/serverEraser';
import type { Database } from '@/lib/database/database';
import type { AccountState } from '@/lib/database/schema';
import type { Uploader } from '@/lib/live/uploader';
import type { SensorService } from '@/lib/sensors/sensorService';
import type { TransferService } from '@/lib/transfer/transferService';
import type { BackupService } from '@/types/backup';
import type { Adapters } from '@/types/services';

export interface AccountDependencies {
  backup: BackupService;
  uploader: Uploader;
  sensors: SensorService;
  transfer: TransferService;
  vacuumDatabase(): Promise<void>;
}

export interface AccountContext
  extends
    AccountDependencies,
    Database,
    Pick<Adapters, 'backend' | 'clock' | 'signInProviders'> {
  client: AccountClient;
  serverEraser: ServerEraser;
  loadState(): Promise<AccountState>;
  saveState(changes: Partial<AccountState>): Promise<void>;
}

export const SIGNED_OUT_STATE: Partial<AccountState> = {
  identity: null,
  pendingSignOut: null,
  conflicts: [],
  isEntrySyncPending: false,
  sessionEndCause: null,
};

/** For work that is stored, and so will be retried. */
export const logFailure = (error: unknown) => console.warn('Account:', error);
