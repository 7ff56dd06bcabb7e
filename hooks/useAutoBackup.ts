import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { BackupService } from '@/types/backup';

/** Keeps the backup current while the app is mounted, and syncs on each return to the foreground. */
export function useAutoBackup(backup: BackupService): void {
  useEffect(() => {
    const stopAutoSync = backup.startAutoSync();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void backup.syncNow();
    });
    return () => {
      stopAutoSync();
      subscription.remove();
    };
  }, [backup]);
}
