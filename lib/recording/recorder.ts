import { Mutex } from 'async-mutex';

import { createEmitter } from '@/lib/async/emitter';
import type { Database } from '@/lib/database/database';
import { Recording } from '@/lib/recording/Recording';
import type { SensorService } from '@/lib/sensors/sensorService';
import type { LocationHandler, RawLocation } from '@/types/location';
import type { ActiveRide, RideOptions } from '@/types/ride';
import type { Adapters } from '@/types/services';

/** A registered task can stop delivering. After this long without a delivery it is restarted. */
const DELIVERY_TIMEOUT_MS = 10_000;

/** Calls take effect one at a time, in call order. Repeating a command changes nothing. */
export interface Recorder {
  /** The background task's handler. It never rejects. */
  handleLocations: LocationHandler;
  /** Call at launch and on each return to the foreground. */
  restoreRide(): Promise<ActiveRide | null>;
  /** Rejects, leaving no ride, if location updates cannot start. */
  startRide(options?: RideOptions): Promise<void>;
  pauseRide(): Promise<void>;
  /** Continues a paused or stale ride. */
  resumeRide(): Promise<void>;
  /** Resolves with the ride's id. If it rejects, the ride is still active. */
  finishRide(): Promise<string>;
  discardRide(): Promise<void>;
  getActiveRide(): ActiveRide | null;
  /**
   * `listener` runs after each command and each delivery, once its fixes are stored, and is not awaited.
   * To follow the fixes, keep an index and call `selectFixesFrom` when `fixCount` passes it.
   */
  subscribe(listener: (ride: ActiveRide | null) => void): () => void;
}

const logFailure = (error: unknown) => console.warn('Recorder:', error);

/** Needs no React tree, store or timer, since a background process has none. */
export function createRecorder(
  database: Database,
  sensors: SensorService,
  {
    clock,
    location,
    createId,
  }: Pick<Adapters, 'clock' | 'location' | 'createId'>,
): Recorder {
  const mutex = new Mutex();
  /** Keeps at most one page of the replay ahead of a delivery in the queue of `mutex`. */
  const replayMutex = new Mutex();
  const snapshots = createEmitter<ActiveRide | null>();
  /** Holds more than one delivery only while the active ride cannot be loaded. */
  const pendingDeliveries: [locations: RawLocation[], receivedAt: number][] =
    [];
  /** Undefined until loaded. */
  let recording: Recording | null | undefined;
  let snapshot: ActiveRide | null = null;
  let finishedRideId: string | null = null;
  let lastDeliveryAt = -Infinity;

  async function loadRecording(now: number) {
    if (recording === undefined) {
      recording = await Recording.load(database);
      recording?.updateStaleness(pendingDeliveries[0]?.[1] ?? now);
    }
    while (pendingDeliveries.length > 0) {
      await recording?.addLocations(
        ...pendingDeliveries[0],
        sensors.getStatusesAt,
      );
      pendingDeliveries.shift();
    }
  }

  async function flushAndPublish() {
    await recording?.flush().catch((error) => {
      if (!snapshot?.hasWriteFailure) logFailure(error);
    });
    if (recording ? recording.needsReplay() : !snapshot) return;
    snapshot = recording?.getSnapshot() ?? null;
    void sensors.setDemand('recorder', snapshot?.isStale === false);
    snapshots.emit(snapshot);
  }

  async function replayPage() {
    if (!recording?.needsReplay()) return;
    await recording.replayPage();
    if (!recording.needsReplay()) await flushAndPublish();
  }

  /**
   * Runs `operation` in its turn. In a new process it then rebuilds the ride's figures. Each page of that takes a
   * turn of its own, so neither the screen nor a new fix waits for the whole ride.
   */
  async function runQueued<T>(operation: () => Promise<T>): Promise<T> {
    try {
      return await mutex.runExclusive(operation);
    } finally {
      while (recording?.needsReplay())
        await replayMutex.runExclusive(() => mutex.runExclusive(replayPage));
    }
  }

  function runCommand<T>(command: (now: number) => Promise<T> | T): Promise<T> {
    const now = clock.now();
    return runQueued(async () => {
      await loadRecording(now);
      try {
        return await command(now);
      } finally {
        await flushAndPublish();
      }
    });
  }

  /** A failure is harmless: the next delivery stops the updates again. */
  async function stopUpdates() {
    lastDeliveryAt = -Infinity;
    await location.stopUpdates().catch(logFailure);
  }

  async function ensureUpdates(now: number) {
    if (!recording || recording.isStale) return;
    if (Math.abs(now - lastDeliveryAt) <= DELIVERY_TIMEOUT_MS) return;
    await location.startUpdates().catch(logFailure);
  }

  return {
    handleLocations(locations) {
      const now = clock.now();
      const handleDelivery = async () => {
        lastDeliveryAt = now;
        pendingDeliveries.push([locations, now]);
        await loadRecording(now);
        await flushAndPublish();
        if (!recording || recording.isStale) await stopUpdates();
      };
      return runQueued(handleDelivery).catch(logFailure);
    },

    async restoreRide() {
      await runCommand((now) => {
        recording?.updateStaleness(now);
        return ensureUpdates(now);
      });
      return snapshot;
    },

    startRide: ({
      name = null,
      eventEntryId = null,
      ghostRideId = null,
    } = {}) =>
      runCommand(async (now) => {
        if (recording) return;
        finishedRideId = null;
        try {
          await location.startUpdates();
          recording = await Recording.create(database, {
            id: createId(),
            name,
            eventEntryId,
            ghostRideId,
            startedAt: now,
            utcOffsetMinutes: clock.getUtcOffsetMinutes(now),
            pauses: [],
          });
        } catch (error) {
          await stopUpdates();
          throw error;
        }
      }),

    pauseRide: () => runCommand((now) => recording?.pause(now)),

    resumeRide: () =>
      runCommand((now) => {
        recording?.resume(now);
        return ensureUpdates(now);
      }),

    finishRide: () =>
      runCommand(async () => {
        if (recording) {
          finishedRideId = await recording.finish();
          recording = null;
          await stopUpdates();
        }
        if (!finishedRideId) throw new Error('finishRide needs an active ride');
        return finishedRideId;
      }),

    discardRide: () =>
      runCommand(async () => {
        await recording?.discard();
        recording = null;
        await stopUpdates();
      }),

    getActiveRide: () => snapshot,

    subscribe: (listener) =>
      snapshots.subscribe((ride) => {
        // A listener that throws must fail neither the command nor the other listeners.
        try {
          listener(ride);
        } catch (error) {
          logFailure(error);
        }
      }),
  };
}
