import { Mutex } from 'async-mutex';

import { createEmitter } from '@/lib/async/emitter';
import type { Database } from '@/lib/database/database';
import { runInSlices } from '@/lib/database/runInSlices';
import { createWorkoutInSteps } from '@/lib/health/createWorkout';
import {
  beginAttempt,
  completeAttempt,
  selectQueuedRideIds,
  selectHealthSettings,
  selectWorkoutStatus,
  updateHealthSettings,
} from '@/lib/health/healthQueries';
import { ExplainedError } from '@/lib/text/failures';
import type {
  HealthAccess,
  HealthSettings,
  WorkoutStatus,
} from '@/types/health';
import type { Adapters } from '@/types/services';

/** Missing access rejects no call: it disables automatic saving and sets `accessProblem`. */
export interface HealthService {
  getSettings(): Promise<HealthSettings>;
  /** Enabling asks for access. */
  setAutoSave(isEnabled: boolean): Promise<void>;
  /** Never rejects. */
  dismissAccessProblem(): Promise<void>;
  getWorkoutStatus(rideId: string): Promise<WorkoutStatus>;
  /** Asks for access, then saves or replaces the ride's workout. */
  saveRide(rideId: string): Promise<void>;
  /** Saves the rides that a finish or a trim has queued. It never prompts and never rejects. */
  flushSaveQueue(): Promise<void>;
  /** `listener` runs when the settings or a status may have changed. */
  subscribe(listener: () => void): () => void;
}

const logFailure = (error: unknown) => console.warn('Health store:', error);

export function createHealthService(
  database: Database,
  { clock, healthStore }: Pick<Adapters, 'clock' | 'healthStore'>,
): HealthService {
  const { runTransaction } = database;
  const mutex = new Mutex();
  const updates = createEmitter();
  let savingRideId: string | null = null;

  const getSettings = () => runTransaction(selectHealthSettings);

  async function changeSettings(changes: Partial<HealthSettings>) {
    await runTransaction((tx) => updateHealthSettings(tx, changes));
    updates.emit();
  }

  async function confirmAccess(access: HealthAccess): Promise<boolean> {
    if (access === 'granted') return true;
    await changeSettings({ isAutoSaveEnabled: false, accessProblem: access });
    return false;
  }

  /** Resolves with false if there is nothing to save. */
  async function writeWorkout(rideId: string): Promise<boolean> {
    savingRideId = rideId;
    updates.emit();
    try {
      const attempt = await runTransaction((tx) =>
        beginAttempt(tx, rideId, clock.now()),
      );
      if (!attempt) return false;
      const { ride, version, fixes } = attempt;
      const workout = await runInSlices(
        database,
        createWorkoutInSteps({ rideId, name: ride.name, version }, fixes),
      );
      if (workout) await healthStore.saveWorkout(workout);
      const isSaved = workout !== null;
      await runTransaction((tx) => completeAttempt(tx, ride, { isSaved }));
      return isSaved;
    } finally {
      savingRideId = null;
      updates.emit();
    }
  }

  async function writeQueuedWorkouts() {
    if (!(await getSettings()).isAutoSaveEnabled) return;
    // A store that cannot answer has not refused. The writes then fail, and are retried.
    const access = await healthStore.getAccess().catch(logFailure);
    if (access && !(await confirmAccess(access))) return;
    for (const rideId of await runTransaction(selectQueuedRideIds)) {
      if (!(await getSettings()).isAutoSaveEnabled) return;
      await writeWorkout(rideId).catch(logFailure);
    }
  }

  return {
    getSettings,

    async setAutoSave(isEnabled) {
      if (
        !isEnabled ||
        (await confirmAccess(await healthStore.requestAccess()))
      )
        await changeSettings({ isAutoSaveEnabled: isEnabled });
    },

    dismissAccessProblem: () =>
      changeSettings({ accessProblem: null }).catch(logFailure),

    getWorkoutStatus: (rideId) =>
      runTransaction(async (tx) =>
        rideId === savingRideId ? 'saving' : selectWorkoutStatus(tx, rideId),
      ),

    async saveRide(rideId) {
      if (!(await confirmAccess(await healthStore.requestAccess()))) return;
      if (await mutex.runExclusive(() => writeWorkout(rideId))) return;
      throw new ExplainedError(
        `Ride ${rideId} has no distance in its trimmed range`,
        'This ride covers no distance, so there is no workout to save.',
      );
    },

    flushSaveQueue: () =>
      mutex.runExclusive(writeQueuedWorkouts).catch(logFailure),

    subscribe: updates.subscribe,
  };
}
