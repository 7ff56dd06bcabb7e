import { and, eq, not, sql, type SQL } from 'drizzle-orm';

import { hasChange, selectBoundAccount } from '@/lib/backup/records';
import type { Transaction } from '@/lib/database/database';
import { backupRecords, rides } from '@/lib/database/schema';
import type { BackupStatus } from '@/types/backup';

const countRecords = (...conditions: SQL[]) =>
  sql<number>`count(*) FILTER (WHERE ${and(...conditions)})`;

export async function selectBackupStatus(
  tx: Transaction,
): Promise<Omit<BackupStatus, 'state'>> {
  const { uid = null, lastSyncedAt = null } =
    (await selectBoundAccount(tx)) ?? {};
  const isOwned = sql`(${backupRecords.ownerUid} IS ${uid})`;
  const isLocalRide = sql`${backupRecords.id} IN (SELECT id FROM ${rides})`;
  const isRefused = eq(backupRecords.isRefused, true);
  const isChanged = hasChange();
  const { downloadState, kind } = backupRecords;

  const [counts] = await tx
    .select({
      backedUpRideCount: countRecords(isOwned, isLocalRide, not(isChanged)),
      waitingRideCount: countRecords(
        isOwned,
        isChanged,
        isLocalRide,
        not(isRefused),
      ),
      refusedRideCount: countRecords(
        isOwned,
        isChanged,
        isLocalRide,
        isRefused,
      ),
      otherAccountRideCount: countRecords(not(isOwned), isLocalRide),
      otherChangeCount: countRecords(isOwned, isChanged, not(isLocalRide)),
      pendingDownloadCount: countRecords(
        isOwned,
        eq(downloadState, 'pending'),
        eq(kind, 'ride'),
      ),
      unreadableCount: countRecords(isOwned, eq(downloadState, 'unreadable')),
    })
    .from(backupRecords);

  const restoredCount = counts.backedUpRideCount;
  const totalCount = restoredCount + counts.pendingDownloadCount;
  const restoreProgress =
    totalCount > restoredCount ? { restoredCount, totalCount } : null;
  return { ...counts, uid, lastSyncedAt, restoreProgress };
}
