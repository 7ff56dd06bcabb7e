import { Mutex } from 'async-mutex';

import { createEmitter } from '@/lib/async/emitter';
import type { Database } from '@/lib/database/database';
import { selectEntries } from '@/lib/database/eventQueries';
import { enqueuePositions } from '@/lib/live/enqueuePositions';
import { createEventClient } from '@/lib/live/eventClient';
import { hasUploadWork } from '@/lib/live/planUpload';
import { createRideSampler } from '@/lib/live/rideSampler';
import { MIN_POSITION_INTERVAL_MS } from '@/lib/live/samplePositions';
import { createStepRunner } from '@/lib/live/stepRunner';
import type { Recorder } from '@/lib/recording/recorder';
import type { Adapters } from '@/types/services';

interface UploadStatus {
  hasWork: boolean;
}

export interface Uploader {
  /**
   * Queues the positions that are due and sends what is waiting. It never rejects.
   * `isUrgent` does not wait for a position or a poll that is in flight.
   */
  flushUploadQueue(options?: { isUrgent: boolean }): Promise<void>;
  /** Flushes if there is work and one position interval has passed. Otherwise it does no I/O. */
  flushIfDue(): void;
  /** `listener` runs whenever the stored state of an entry may have changed. */
  subscribe(listener: (status: UploadStatus) => void): () => void;
}

/** Follows the recorder, which never waits for it. Like the recorder, it needs no React tree, store or timer. */
export function createUploader(
  database: Database,
  recorder: Recorder,
  adapters: Adapters,
): Uploader {
  const { clock, createId, network, notifier } = adapters;
  const { restoreTracker, sampleRide } = createRideSampler(database);
  /** A flush during a long replay must not start a second one. */
  const queueMutex = new Mutex();
  const statuses = createEmitter<UploadStatus>();
  /** Defined while there is work. */
  let unsubscribeFromNetwork: (() => void) | undefined;
  let hasWork = false;
  let intervalStartedAt = -Infinity;
  let eventRideKey: string | null = null;
  let lastFailureText: string | undefined;

  /** An outage repeats one failure every few seconds. */
  function logFailure(error: unknown) {
    if (String(error) !== lastFailureText) console.warn('Uploader:', error);
    lastFailureText = String(error);
  }

  async function publishStatus() {
    hasWork = (await database.runTransaction(selectEntries)).some(
      hasUploadWork,
    );
    if (hasWork) {
      unsubscribeFromNetwork ??= network.subscribe((isConnected) => {
        if (isConnected) void flushUploadQueue({ isUrgent: true });
      });
    } else {
      unsubscribeFromNetwork?.();
      unsubscribeFromNetwork = undefined;
    }
    statuses.emit({ hasWork });
  }

  const runSteps = createStepRunner(
    database,
    { client: createEventClient(adapters), clock, createId, sampleRide },
    { onProgress: publishStatus, onFailure: logFailure },
  );

  async function updateQueue(now: number) {
    await restoreTracker();
    const { notifications, lastPositionAt } = await database.runTransaction(
      (tx) => enqueuePositions(tx, { now, sampleRide }),
    );
    // Keeps the flushes in phase with the positions, so that each is sent when it is new.
    if (now - lastPositionAt < MIN_POSITION_INTERVAL_MS)
      intervalStartedAt = Math.min(now, lastPositionAt);
    for (const { entryId, message } of notifications)
      void notifier.send(entryId, message);
  }

  async function flushUploadQueue(options = { isUrgent: false }) {
    // If the database cannot be read now, `flushIfDue` must try again.
    hasWork = true;
    const now = (intervalStartedAt = clock.now());
    await queueMutex.runExclusive(() => updateQueue(now)).catch(logFailure);
    await publishStatus().catch(logFailure);
    await runSteps(options);
  }

  function flushIfDue() {
    if (
      hasWork &&
      Math.abs(clock.now() - intervalStartedAt) >= MIN_POSITION_INTERVAL_MS
    )
      void flushUploadQueue();
  }

  recorder.subscribe((ride) => {
    const previousKey = eventRideKey;
    // The start, the first fix, a pause, a resume and the end are each sent at once.
    eventRideKey = ride?.eventEntryId
      ? [ride.id, ride.status, ride.fixCount > 0].join()
      : null;
    if (eventRideKey === previousKey) flushIfDue();
    else void flushUploadQueue();
  });

  return {
    flushUploadQueue,
    flushIfDue,
    subscribe: statuses.subscribe,
  };
}
