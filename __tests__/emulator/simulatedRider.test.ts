import { createOrganiser } from '@/dev/firebase/accounts';
import { createEmulatorBackend } from '@/dev/firebase/createEmulatorBackend';
import { seedEvent } from '@/dev/firebase/sampleEvent';
import { startSimulatedRider } from '@/dev/simulator/startSimulatedRider';
import { toServerTime } from '@/lib/contracts/feed';
import { parseShareLink } from '@/lib/contracts/shareLink';
import { authorizeSpectator } from '@/lib/contracts/spectatorCalls';
import { callFunction } from '@/lib/firebase/callFunction';

test("the simulated rider's link opens on a track, a pace and a current position", async () => {
  const event = await seedEvent(await createOrganiser());
  const controller = new AbortController();
  const url = await startSimulatedRider(
    event.code,
    'http://localhost',
    controller.signal,
  );
  controller.abort();

  const { feed, positions, serverNow } = await callFunction(
    createEmulatorBackend().getClients().functions,
    authorizeSpectator,
    { link: parseShareLink(new URL(url).hash), viewerId: 'viewer' },
  );
  expect(feed.liveState).toBe('live');
  expect(feed.position.courseDistanceM).toBeGreaterThan(3000);
  expect(feed.position.pace.terrainEffort).toBeGreaterThan(0);
  expect(positions.length).toBeGreaterThan(70);
  const ageMs = serverNow - toServerTime(feed, feed.position.t);
  expect(ageMs).toBeGreaterThanOrEqual(0);
  expect(ageMs).toBeLessThan(60_000);
});
