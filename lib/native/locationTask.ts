import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { LocationHandler } from '@/types/location';

/** The system stores this name, so changing it would end a ride that spans an app update. */
export const LOCATION_TASK_NAME = 'wheelwake-ride-location';

/** Call at module scope: the task manager unregisters a task that fires before it is defined. */
export function defineLocationTask(handler: LocationHandler): void {
  defineTask<{ locations?: LocationObject[] } | null>(
    LOCATION_TASK_NAME,
    // iOS reports a lost signal or permission as an error with no data. The task stays registered,
    // and the app detects both cases itself, from the age of the last fix and from getAccess.
    async ({ data }) => {
      if (data?.locations?.length) await handler(data.locations);
    },
  );
}
