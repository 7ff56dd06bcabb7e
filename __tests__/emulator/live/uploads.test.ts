import { pairs, range } from 'd3-array';

import {
  createLiveEvent,
  interceptRiderRequests,
  joinEvent,
  startLiveRide,
  toElapsedS,
  waitUntil,
} from '@/__tests__/helpers/livePhone';
import {
  createFix,
  createLocation,
  createTestPhone,
} from '@/__tests__/helpers/testPhone';

const network = interceptRiderRequests();
let event;

beforeAll(async () => {
  ({ event } = await createLiveEvent());
});

describe('the upload queue', () => {
  it('sends a position every 10 s, as one history write and one feed write', async () => {
    const phone = await startLiveRide(event, 25);
    network.requests = [];
    await phone.playRide(26, 35);
    expect(network.getWrites()).toEqual(['history', 'feed']);

    const { positions, feed } = await phone.openSharedLink();
    expect(pairs(positions, (a, b) => b.t - a.t)).toEqual([
      10_000, 10_000, 10_000,
    ]);
    expect(feed).toMatchObject({
      liveState: 'live',
      positionCount: 4,
      position: positions[3],
    });
    expect(feed.position.lat).toBe(createFix(toElapsedS(feed.position)).lat);
  });

  it('sends the newest position first after an outage and a kill, then backfills', async () => {
    const phone = await startLiveRide(event, 25);
    network.condition = 'offline';
    await phone.playRide(26, 85);
    phone.launchApp(85);
    await phone.playRide(86, 145);
    expect((await phone.getStatus()).rides[0].unsentCount).toBe(12);

    Object.assign(network, { condition: 'online', requests: [] });
    phone.network.setConnected(false);
    phone.network.setConnected(true);
    await waitUntil(() => network.getWrites().length === 3);
    await phone.flushUploads();

    expect(network.getWrites()).toEqual(['feed', 'history', 'feed']);
    const { positions } = await phone.openSharedLink();
    expect(pairs(positions, (a, b) => b.t - a.t)).toEqual(
      Array(14).fill(10_000),
    );
  });

  it('uploads from a new background process that only receives fixes', async () => {
    const phone = await startLiveRide(event, 25);
    phone.launchApp(25);
    await phone.deliverBatch(
      45,
      range(26, 46).map((elapsedS) => createLocation(elapsedS)),
    );
    await waitUntil(
      async () => (await phone.openSharedLink()).feed.positionCount === 5,
    );
    expect(await phone.countQueued()).toBe(0);
  });

  it('stores fixes while a request hangs, and abandons it when a fix arrives after the timeout', async () => {
    const phone = await startLiveRide(event, 25);
    network.condition = 'hung';
    await phone.deliverEach(range(26, 36));
    await waitUntil(() => network.hungRequests.length === 1);
    Object.assign(network, { condition: 'online', requests: [] });
    await phone.deliverEach(range(36, 56));
    expect(await phone.queryValue('SELECT count(*) FROM activeFixes')).toBe(56);
    expect(network.requests).toEqual([]);

    await phone.deliverEach(range(56, 76));
    await waitUntil(async () => (await phone.countQueued()) === 0);
    await network.releaseRequests();
    await phone.flushUploads();
    expect(
      (await phone.openSharedLink()).positions.map(({ index }) => index),
    ).toEqual(range(8));
  });

  it('uploads a ride that started and ended with no signal', async () => {
    const phone = await joinEvent(event);
    network.condition = 'offline';
    await phone.startEventRide();
    await phone.playRide(0, 57);
    const rideId = await phone.recorder.finishRide();
    phone.launchApp(600);
    network.condition = 'online';
    await phone.flushUploads();

    const { feed, positions } = await phone.openSharedLink();
    expect(feed.liveState).toBe('finished');
    expect(toElapsedS(feed.position)).toBe(57);
    expect(positions).toHaveLength(7);
    const { ride } = await phone.rides.getRideWithReport(rideId);
    expect(ride).toMatchObject({
      name: event.name,
      eventEntryId: phone.entryId,
      fixCount: 58,
    });
  });

  it('continues the track and the progress in a second ride', async () => {
    const phone = await startLiveRide(event, 115);
    await phone.recorder.finishRide();
    phone.setElapsed(116);
    await phone.startEventRide();
    await phone.playRide(116, 140);

    const { feed, positions } = await phone.openSharedLink();
    expect(feed.liveState).toBe('live');
    expect(positions.map(({ index }) => index)).toEqual(range(16));
    expect(feed.position.courseDistanceM).toBeCloseTo(
      toElapsedS(feed.position) * 8,
      -1,
    );
    expect(
      phone.notifier.messages.filter(({ message }) => message.includes('Mill')),
    ).toHaveLength(1);
  });

  it('replaces a finished track once the rider sets off again, also after a kill', async () => {
    const phone = await startLiveRide(event, 420);
    await phone.recorder.finishRide();
    phone.setElapsed(1000);
    await phone.startEventRide();
    async function playRepeat(fromS, toS) {
      for (const elapsedS of range(fromS, toS + 1))
        await phone.deliverBatch(elapsedS, [
          createLocation(elapsedS, {
            latitude: createFix(elapsedS - 1000).lat,
          }),
        ]);
      await phone.flushUploads();
      return phone.openSharedLink();
    }
    expect((await playRepeat(1000, 1030)).feed.liveState).toBe('finished');

    phone.launchApp(1030);
    const { feed, positions } = await playRepeat(1031, 1060);
    expect(feed.liveState).toBe('live');
    expect(positions.map(toElapsedS)).toEqual([1038, 1048, 1058]);
    expect(feed.position.courseDistanceM).toBeCloseTo(58 * 8, -1);
  });
});

describe('what is never uploaded', () => {
  it('a training ride, even along the course of a joined event', async () => {
    const phone = await joinEvent(event);
    network.requests = [];
    await phone.recorder.startRide();
    await phone.playRide(0, 40);
    await phone.recorder.finishRide();
    await phone.flushUploads();
    expect(network.requests).toEqual([]);
    expect(await phone.countQueued()).toBe(0);
  });

  it('anything at all, until an event is looked up', async () => {
    const backend = { siteUrl: 'https://example.com', getClients: jest.fn() };
    const phone = await createTestPhone({ backend });
    await phone.recorder.startRide();
    await phone.deliverEach(range(40));
    await phone.uploader.flushUploadQueue();
    await phone.events.listJoinedEvents();
    expect(backend.getClients).not.toHaveBeenCalled();
  });

  it('coordinates of a continued ride that has not returned to the course', async () => {
    const phone = await startLiveRide(event, 45);
    await phone.recorder.finishRide();
    phone.setElapsed(100);
    await phone.startEventRide();
    // About 800 m east of the course.
    await phone.playRide(100, 130, { longitude: 6.01 });

    const { positions } = await phone.openSharedLink();
    const laterPositions = positions.filter(
      (position) => toElapsedS(position) >= 100,
    );
    expect(new Set(laterPositions.map(({ lat }) => lat))).toEqual(
      new Set([null]),
    );
  });

  it('a ride home that the rider starts as an event ride', async () => {
    const phone = await startLiveRide(event, 402);
    await phone.recorder.finishRide();
    await phone.flushUploads();
    const { feed, positions } = await phone.openSharedLink();
    network.requests = [];
    await phone.startEventRide();
    await phone.playRide(403, 460);
    await phone.recorder.finishRide();
    await phone.flushUploads();

    expect(network.getWrites()).toEqual([]);
    expect(await phone.openSharedLink()).toMatchObject({ feed, positions });
    expect((await phone.getStatus()).rides[1]).toMatchObject({
      state: 'uploaded',
      endReason: 'stopped',
    });
  });

  it('a ride home that the rider starts as an event ride on another phone', async () => {
    const firstPhone = await startLiveRide(event, 400);
    const { positions } = await firstPhone.openSharedLink();
    const phone = await joinEvent(event, firstPhone);
    phone.setElapsed(401);
    await phone.startEventRide();
    await phone.playRide(401, 460);

    const access = await phone.openSharedLink();
    expect(access.feed.liveState).toBe('finished');
    expect(access.positions.slice(0, positions.length)).toEqual(positions);
    expect(toElapsedS(access.feed.position)).toBeLessThan(410);
  });

  it('coordinates during a pause', async () => {
    const phone = await startLiveRide(event, 25);
    await phone.recorder.pauseRide();
    await phone.playRide(26, 60);
    await phone.recorder.resumeRide();
    await phone.playRide(61, 70);

    const { positions } = await phone.openSharedLink();
    const paused = positions.filter(
      (position) => toElapsedS(position) >= 25 && toElapsedS(position) <= 60,
    );
    expect(paused).toEqual(
      Array(4).fill(
        expect.objectContaining({ isPaused: true, lat: null, lon: null }),
      ),
    );
    expect(positions.at(-1).lat).not.toBeNull();
  });

  it('the ride home after the finish, also in a new process', async () => {
    const phone = await startLiveRide(event, 420);
    expect(phone.notifier.messages).toEqual(
      [/has started/, /Mill/, /Café/, /You finished/].map((pattern) => ({
        entryId: phone.entryId,
        message: expect.stringMatching(pattern),
      })),
    );
    network.requests = [];
    phone.launchApp(420);
    await phone.playRide(421, 480);
    await phone.recorder.finishRide();
    await phone.flushUploads();

    expect(network.requests).toEqual([]);
    expect(phone.notifier.messages).toEqual([]);
    const { feed, positions } = await phone.openSharedLink();
    expect(feed).toMatchObject({
      liveState: 'finished',
      position: { courseDistanceM: event.lengthM },
    });
    expect(toElapsedS(positions.at(-1))).toBeLessThanOrEqual(402);
  });
});
