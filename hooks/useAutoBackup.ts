import { useEffect } from 'react';

import { subscribeToForeground } from '@/hooks/appState';
import type { BackupService } from '@/types/backup';

/** Keeps the backup current while the app is mounted, and syncs on each return to the foreground. */
export function useAutoBackup(backup: BackupService): void {
  useEffect(() => {
    const stopAutoSync = backup.startAutoSync();
    const unsubscribe = subscribeToForeground(() => void backup.syncNow());
    return () => {
      stopAutoSync();
      unsubscribe();
    };
  }, [backup]);
}
