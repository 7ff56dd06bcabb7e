import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Uploader } from '@/lib/live/uploader';

/** The system stores this name across app updates. */
const UPLOAD_TASK_NAME = 'wheelwake-live-upload';
/** The least that Android allows. */
const INTERVAL_MINUTES = 15;

/** Sends what is left after Stop has ended the fixes. Call at module scope. The task is registered only while there is work. */
export function defineUploadTask(uploader: Uploader): void {
  defineTask(UPLOAD_TASK_NAME, async () => {
    await uploader.flushUploadQueue();
    return BackgroundTaskResult.Success;
  });

  let isRegistered: boolean | undefined;
  let lastUpdate = Promise.resolve();
  uploader.subscribe(({ hasWork }) => {
    if (hasWork === isRegistered) return;
    isRegistered = hasWork;
    lastUpdate = lastUpdate
      .then(() =>
        hasWork
          ? registerTaskAsync(UPLOAD_TASK_NAME, {
              minimumInterval: INTERVAL_MINUTES,
            })
          : unregisterTaskAsync(UPLOAD_TASK_NAME),
      )
      .catch((error) => {
        isRegistered = undefined;
        console.warn('Upload task:', error);
      });
  });
}
