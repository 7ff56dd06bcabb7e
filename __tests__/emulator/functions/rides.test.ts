import { Timestamp } from 'firebase-admin/firestore';

import {
  createTestEvent,
  expectDenied,
  expectRefusal,
} from '@/__tests__/helpers/emulatorEvent';
import { createPosition, createRider } from '@/__tests__/helpers/emulatorRider';
import { openLink, signedOutClients } from '@/__tests__/helpers/emulatorViewer';
import { db, refs } from '@/functions/src/store/documents';
import { toServerTime } from '@/lib/contracts/feed';
import { eraseRideTrack, finishEventRide } from '@/lib/contracts/riderCalls';
import { getMissedPositions } from '@/lib/contracts/spectatorCalls';
import { callFunction } from '@/lib/firebase/callFunction';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

let fixture;
let rider;
beforeAll(async () => {
  fixture = await createTestEvent();
});
beforeEach(async () => {
  rider = await fixture.createLiveRider();
});
afterAll(() => db.terminate());

const readAccess = () => openLink(rider.getLink());

test.each([-400, 0, 400])(
  'gives a position’s age with the rider’s clock %i days ahead',
  async (dayCount) => {
    rider.clockOffsetMs = dayCount * DAY_MS;
    const sentAt = Date.now();
    await rider.sendPositions(1, 120_000);
    const { feed, serverNow } = await readAccess();

    const delayMs = serverNow - toServerTime(feed, feed.position.t) - 120_000;
    expect(delayMs).toBeGreaterThanOrEqual(0);
    expect(delayMs).toBeLessThanOrEqual(Date.now() - sentAt);
  },
);

test('returns missed positions in order, once each, without malformed ones', async () => {
  const positions = await rider.sendPositions(700);
  await rider.writeHistory(positions.slice(50, 130), rider.entry);
  await rider.writeHistory([{ index: 700, lat: 'north' }], rider.entry);

  const input = { feedId: rider.entry.feedId, fromIndex: 65 };
  expect(
    await callFunction(signedOutClients.functions, getMissedPositions, input),
  ).toEqual({ positions: positions.slice(65) });
});

describe('startEventRide', () => {
  test('changes nothing when repeated', async () => {
    const expectedEntry = rider.entry;
    await rider.sendPositions(3);
    await rider.startRide({ rideId: expectedEntry.ride.id });
    expect(rider.entry).toEqual(expectedEntry);
  });

  test('continues the track within 12 hours and locks the earlier phone out', async () => {
    const firstEntry = rider.entry;
    rider.clockOffsetMs = -3 * DAY_MS;
    const earlierPositions = await rider.sendPositions(3, 11.9 * HOUR_MS);
    await rider.startRide();
    expect(rider.entry.ride).toMatchObject({
      firstIndex: 3,
      resumeDistanceM: 160,
    });

    const staleEntry = { ...rider.entry, ride: firstEntry.ride };
    await expectDenied(rider.writeFeed(createPosition(3), staleEntry));
    await expectDenied(rider.writeHistory([createPosition(3)], staleEntry));
    const rideId = firstEntry.ride.id;
    await expectRefusal(rider.startRide({ rideId }), 'ride_superseded');
    await rider.updateEntry(finishEventRide, { rideId });

    const laterPositions = await rider.sendPositions(2);
    expect(await readAccess()).toMatchObject({
      feed: { liveState: 'live' },
      positions: [...earlierPositions, ...laterPositions],
    });
  });

  test('continues after a position that reached only the feed', async () => {
    await rider.sendPositions(2);
    await rider.writeFeed(createPosition(9), rider.entry);
    await rider.startRide();
    expect(rider.entry.ride).toMatchObject({
      firstIndex: 10,
      resumeDistanceM: 720,
    });
  });

  test('erases a finished track for a repeat only', async () => {
    const courseDistanceM = fixture.event.lengthM;
    await rider.writeFeed(
      { ...createPosition(0), courseDistanceM },
      rider.entry,
    );
    await rider.startRide();
    expect(rider.entry.ride).toMatchObject({
      firstIndex: 1,
      resumeDistanceM: courseDistanceM,
    });

    await rider.startRide({ isRepeat: true });
    expect(rider.entry.ride).toMatchObject({
      firstIndex: 0,
      resumeDistanceM: null,
    });
    expect((await readAccess()).feed.position).toBeNull();
  });

  test('starts an empty track after 12 hours', async () => {
    rider.clockOffsetMs = 3 * DAY_MS;
    await rider.sendPositions(3, 12.1 * HOUR_MS);
    await rider.startRide();
    expect(rider.entry.ride).toMatchObject({
      firstIndex: 0,
      resumeDistanceM: null,
    });
    expect(await readAccess()).toMatchObject({
      feed: { position: null, positionCount: 0 },
      positions: [],
    });
  });

  test('refuses an offline start that is older than the live ride', async () => {
    await expectRefusal(
      rider.startRide({ startedAgoMs: HOUR_MS }),
      'ride_superseded',
    );
  });

  test('judges the date window by when the ride started', async () => {
    const date = new Date(Date.now() - 3 * DAY_MS).toISOString().slice(0, 10);
    const { event } = await createTestEvent({ date, timeZone: 'UTC' });
    const lateRider = await createRider(event.code);
    await expectRefusal(lateRider.startRide(), 'event_over');
    await lateRider.startRide({ startedAgoMs: 25 * HOUR_MS });
    expect(lateRider.entry.liveState).toBe('live');
  });
});

test('finishEventRide freezes the position and still accepts the backfill', async () => {
  const positions = [0, 1, 2].map((index) => createPosition(index));
  await rider.writeFeed(positions[2], rider.entry);
  await rider.updateEntry(finishEventRide);
  await rider.updateEntry(finishEventRide);

  await expectDenied(rider.writeFeed(createPosition(3), rider.entry));
  await rider.writeHistory(positions, rider.entry);
  rider.positionCount = 3;
  await rider.writeFeed(positions[2], rider.entry);
  expect(await readAccess()).toMatchObject({
    feed: { liveState: 'finished', positionCount: 3 },
    positions,
  });
});

describe('eraseRideTrack', () => {
  test('erases the only ride for good and keeps the entry', async () => {
    const oldEntry = rider.entry;
    const rideId = oldEntry.ride.id;
    await rider.sendPositions(70);
    await rider.updateEntry(eraseRideTrack, { rideId });
    await rider.updateEntry(eraseRideTrack, { rideId });

    await expectDenied(rider.writeHistory([createPosition(70)], oldEntry));
    await expectRefusal(rider.startRide({ rideId }), 'ride_superseded');
    expect(await readAccess()).toMatchObject({
      feed: { liveState: 'not_started', position: null, positionCount: 0 },
      positions: [],
    });
  });

  test.each([
    [0, 'live'],
    [1, 'finished'],
  ])(
    'erases ride %i of a continued track and keeps the other',
    async (erasedIndex, liveState) => {
      const rides = [
        {
          rideId: rider.entry.ride.id,
          positions: await rider.sendPositions(2),
        },
      ];
      await rider.startRide();
      rides.push({
        rideId: rider.entry.ride.id,
        positions: await rider.sendPositions(2),
      });

      await rider.updateEntry(eraseRideTrack, rides[erasedIndex]);
      const keptRide = rides[1 - erasedIndex];
      expect(await readAccess()).toMatchObject({
        feed: { liveState, position: keptRide.positions[1] },
        positions: keptRide.positions,
      });

      await rider.updateEntry(eraseRideTrack, keptRide);
      expect(await readAccess()).toMatchObject({
        feed: { liveState: 'not_started', position: null },
        positions: [],
      });
    },
  );
});

test('positions expire after 7 days, even before the TTL policy deletes them', async () => {
  await rider.sendPositions(1);
  const [chunk] = (await refs.history(rider.entry.id).get()).docs;
  const feed = await refs.feed(rider.entry.feedId).get();
  for (const snapshot of [chunk, feed])
    expect(
      (snapshot.get('expiresAt').toMillis() - Date.now()) / DAY_MS,
    ).toBeCloseTo(7, 2);

  await chunk.ref.update({ expiresAt: Timestamp.now() });
  expect((await readAccess()).positions).toEqual([]);
  await feed.ref.update({ expiresAt: Timestamp.now() });
  await expectRefusal(readAccess(), 'track_expired');
});
