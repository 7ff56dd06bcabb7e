import { randomUUID } from 'expo-crypto';
import { browserLocalPersistence } from 'firebase/auth';

import { SvgRouteMap } from '@/components/map/SvgRouteMap';
import { createEmulatorBackend } from '@/dev/firebase/createEmulatorBackend';
import { getSiteUrl } from '@/dev/firebase/emulatorSettings';
import type { BuiltInRouteId } from '@/dev/routes/builtInRoutes';
import {
  eraseAppDataIfRequested,
  openPersistentWorld,
  readSavedRouteFile,
  requestErase,
  saveRouteFile,
} from '@/dev/simulator/browserStorage';
import { createDevice } from '@/dev/simulator/createDevice';
import { completePool, waitForPoolRelease } from '@/dev/simulator/databasePool';
import { limitNetwork } from '@/dev/simulator/limitNetwork';
import {
  createRouteSchedule,
  readFileSchedule,
} from '@/dev/simulator/loadSchedule';
import { Playback } from '@/dev/simulator/Playback';
import { RESTING_STATE, simulateBodyState } from '@/dev/simulator/riderBody';
import { runPlayback } from '@/dev/simulator/runPlayback';
import type { Schedule } from '@/dev/simulator/schedule';
import { selectBlobsAsHex } from '@/dev/simulator/selectBlobsAsHex';
import type { World } from '@/dev/simulator/World';
import { openExpoConnection } from '@/lib/database/openExpoConnection';
import { assertFileSize } from '@/lib/formats/limits';
import type { Backend } from '@/types/services';

/** `npm run dev` sets the variable when the emulators cannot start. */
function createBrowserBackend(): Backend | null {
  if (process.env.EXPO_PUBLIC_NO_EMULATORS) return null;
  return createEmulatorBackend({
    siteUrl: getSiteUrl(Number(window.location.port)),
    persistence: browserLocalPersistence,
  });
}

async function restoreSchedule(world: World): Promise<Schedule> {
  const { fileName, routeId, speedFactor } = world.state;
  const bytes = fileName && (await readSavedRouteFile());
  try {
    if (bytes) return readFileSchedule(fileName, bytes);
  } catch (error) {
    // A change to a reader must not leave the page without the panel that selects another route.
    console.warn(`Saved file ${fileName} is no longer readable:`, error);
  }
  world.update({ fileName: null });
  return createRouteSchedule(routeId, speedFactor);
}

/** A rider changes location access in the system settings, and the app then returns to the foreground. */
function emitForegroundOnAccessChange(world: World): void {
  let previous = world.state;
  world.subscribe(() => {
    const hasChanged = (
      ['permission', 'isPrecise', 'isServiceEnabled'] as const
    ).some((key) => world.state[key] !== previous[key]);
    previous = world.state;
    // react-native-web's AppState listens to this event.
    if (hasChanged) document.dispatchEvent(new Event('visibilitychange'));
  });
}

export async function startSimulator() {
  await waitForPoolRelease();
  await eraseAppDataIfRequested();
  await completePool();
  const abortController = new AbortController();
  const world = openPersistentWorld(abortController.signal);
  if (!world.state.progress) {
    world.update({ nowMs: Math.max(world.state.nowMs, Date.now()) });
  }
  const { services, location, rider } = createDevice(world, {
    openConnection: () => openExpoConnection().then(selectBlobsAsHex),
    createId: randomUUID,
    RouteMap: SvgRouteMap,
    backend: createBrowserBackend(),
  });
  const schedule = await restoreSchedule(world);
  const playback = new Playback(world, location, services, schedule);
  rider.getBodyState = (epochMs) => {
    const { progress } = world.state;
    return progress
      ? simulateBodyState(playback.schedule, epochMs - progress.startedAt)
      : RESTING_STATE;
  };
  window.fetch = limitNetwork(
    window.fetch,
    () => world.state.isOnline,
    (response) => playback.trackRequest(response),
  );
  emitForegroundOnAccessChange(world);
  void runPlayback(playback, () => !abortController.signal.aborted);

  function killApp(): void {
    abortController.abort();
    window.location.reload();
  }

  return {
    world,
    services,
    playback,
    killApp,
    selectRoute(routeId: BuiltInRouteId, speedFactor: number): void {
      playback.routeSchedule = createRouteSchedule(routeId, speedFactor);
      world.update({ routeId, speedFactor, fileName: null });
    },
    async loadFile(file: File): Promise<void> {
      assertFileSize(file.size);
      const bytes = new Uint8Array(await file.arrayBuffer());
      if (playback.getStatus().phase !== 'waiting') {
        throw new Error('A ride started while the file was loading.');
      }
      playback.routeSchedule = readFileSchedule(file.name, bytes);
      await saveRouteFile(file);
      world.update({ fileName: file.name });
    },
    /** The rider stays where they are while the phone is off. */
    powerOff(durationMs: number): void {
      const { nowMs, progress } = world.state;
      world.update({
        nowMs: nowMs + durationMs,
        progress: progress && {
          ...progress,
          startedAt: progress.startedAt + durationMs,
        },
        isUpdating: false,
      });
      killApp();
    },
    eraseAppData(): void {
      requestErase();
      world.update({
        progress: null,
        interruptedProgress: null,
        notifications: [],
        isUpdating: false,
        isStorageFull: false,
      });
      killApp();
    },
  };
}

export type Simulator = Awaited<ReturnType<typeof startSimulator>>;
