import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { createEmulatorBackend } from '@/dev/firebase/createEmulatorBackend';
import { openNodeConnection } from '@/dev/node/openNodeConnection';
import { createDevice } from '@/dev/simulator/createDevice';
import { createRouteSchedule } from '@/dev/simulator/loadSchedule';
import { Playback } from '@/dev/simulator/Playback';
import { runPlayback } from '@/dev/simulator/runPlayback';
import { World } from '@/dev/simulator/World';

export const SIMULATED_RIDER = { bib: 7, playbackRate: 5 };
/** Played at once, so that the first page view has a track and ETAs. */
const INITIAL_RIDE_TIME_MS = 12 * 60_000;
const RESTART_DELAY_MS = 20_000;

/**
 * Runs the app's services without its screens, riding the event again and again in public mode
 * until `signal` aborts. Resolves to the share link once the first positions are uploaded.
 */
export async function startSimulatedRider(
  eventCode: string,
  siteUrl: string,
  signal: AbortSignal,
): Promise<string> {
  const { bib, playbackRate } = SIMULATED_RIDER;
  const world = new World({ playbackRate });
  const { services, location } = createDevice(world, {
    openConnection: openNodeConnection,
    createId: randomUUID,
    RouteMap: () => null,
    backend: createEmulatorBackend({ siteUrl }),
  });
  const { events, recorder, uploader } = services;
  const schedule = createRouteSchedule(world.state.routeId);
  const playback = new Playback(world, location, services, schedule);

  const eventEntryId = await events.claimBib({
    eventCode: await events.lookUpEvent(eventCode),
    bib,
    team: null,
    displayName: 'Simulated rider',
  });
  await events.setShareMode(eventEntryId, 'public');

  async function startRide(): Promise<void> {
    await recorder.startRide({ eventEntryId });
    await playback.advanceTime(INITIAL_RIDE_TIME_MS / playbackRate);
    await uploader.flushUploadQueue();
  }

  async function repeatRides(): Promise<void> {
    while (true) {
      await runPlayback(
        playback,
        () => !signal.aborted && playback.getStatus().phase === 'riding',
      );
      await sleep(RESTART_DELAY_MS, null, { signal });
      // Discarding erases the live track, which the next ride would otherwise continue.
      await recorder.discardRide();
      await startRide();
    }
  }

  await startRide();
  repeatRides().catch((error) => {
    if (!signal.aborted) console.error('The simulated rider stopped:', error);
  });
  await events.shareLink(eventEntryId);
  return world.state.sharedLink!.url;
}
