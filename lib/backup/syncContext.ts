import type { BackupClient } from '@/lib/backup/backupClient';
import type { Database } from '@/lib/database/database';
import type { Adapters } from '@/types/services';

/** One sync of one account. After it is aborted, each request and transaction rejects. */
export interface SyncContext extends Database, Pick<Adapters, 'createId'> {
  uid: string;
  client: BackupClient;
  reportProgress(hasChangedLocalData: boolean): void;
}
