import { useEffect } from 'react';

import { subscribeToForeground } from '@/hooks/appState';
import { POSITION_INTERVAL_MS } from '@/lib/contracts/feed';
import type { Uploader } from '@/lib/live/uploader';

/** Retries uploads when no fixes arrive to do so: at launch, on each return to the foreground, and while there. */
export function useForegroundUploads(uploader: Uploader): void {
  useEffect(() => {
    void uploader.flushUploadQueue();
    const timer = setInterval(uploader.flushIfDue, POSITION_INTERVAL_MS);
    const unsubscribe = subscribeToForeground(
      () => void uploader.flushUploadQueue(),
    );
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [uploader]);
}
