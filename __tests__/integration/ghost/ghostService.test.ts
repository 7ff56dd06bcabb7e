import { range } from 'd3-array';

import {
  createFix,
  createTestPhone,
  HOUR_S,
  toEpochMs,
} from '@/__tests__/helpers/testPhone';
import { describeGap } from '@/lib/text/ghostGap';

/** 1.6 km due north, taking `timeFactor` times as long as the test phone's 8 m/s. */
function insertRide(phone, { hoursAgo = 1, timeFactor = 1, lon = 6 } = {}) {
  const fixes = range(201).map((index) => ({
    ...createFix(index),
    t: toEpochMs(index * timeFactor - hoursAgo * HOUR_S),
    speedMps: 8 / timeFactor,
    lon,
  }));
  return phone.rides.insertRide({ name: null, utcOffsetMinutes: 0, fixes });
}

test('the live gap follows the stored fixes across a kill, and the finished ride keeps its ghost', async () => {
  const phone = await createTestPhone();
  const ghostRideId = await insertRide(phone, { timeFactor: 1.25 });
  await phone.recorder.startRide({ ghostRideId });
  const pair = { rideId: phone.recorder.getActiveRide().id, ghostRideId };

  await phone.deliverEach(range(41));
  expect((await phone.ghosts.getLiveGap(pair)).gapS).toBeCloseTo(-10, 0);
  await phone.deliverEach(range(41, 81));
  expect((await phone.ghosts.getLiveGap(pair)).gapS).toBeCloseTo(-20, 0);

  phone.launchApp(80);
  expect(await phone.recorder.restoreRide()).toMatchObject({ ghostRideId });
  await phone.deliverEach(range(81, 121));
  expect((await phone.ghosts.getLiveGap(pair)).gapS).toBeCloseTo(-30, 0);

  const { ride } = await phone.rides.getRideWithReport(
    await phone.recorder.finishRide(),
  );
  expect(ride.ghostRideId).toBe(ghostRideId);
});

describe('getComparison', () => {
  let phone, pair;
  beforeEach(async () => {
    phone = await createTestPhone();
    pair = {
      rideId: await insertRide(phone),
      ghostRideId: await insertRide(phone, { hoursAgo: 2, timeFactor: 1.1 }),
    };
  });

  test('reads no fixes the second time', async () => {
    const comparison = await phone.ghosts.getComparison(pair);
    expect(comparison.finalGapS).toBeCloseTo(-20, 0);
    phone.failStatements(/fixBatches/);
    expect(await phone.ghosts.getComparison(pair)).toEqual(comparison);
  });

  test('follows a trim and a deletion of the ghost', async () => {
    await phone.ghosts.getComparison(pair);
    await phone.rides.trimRide(pair.ghostRideId, {
      trimStartIdx: 0,
      trimEndIdx: 100,
    });
    expect((await phone.ghosts.getComparison(pair)).isRouteMatch).toBe(false);
    await phone.rides.deleteRide(pair.ghostRideId);
    expect(await phone.ghosts.getComparison(pair)).toBeNull();
    expect(
      await phone.queryValue('SELECT count(*) FROM ghostComparisons'),
    ).toBe(0);
  });

  test('resolves when the cache cannot be written', async () => {
    phone.failStatements(/^insert/i);
    expect((await phone.ghosts.getComparison(pair)).isRouteMatch).toBe(true);
  });
});

test('listCandidates pages through nearby starts first, each group newest first', async () => {
  const phone = await createTestPhone();
  const ids = [];
  for (const [index, lon] of [6, 7, 6.004, 6.01, 6].entries())
    ids.push(await insertRide(phone, { hoursAgo: index + 1, lon }));
  const filter = { origin: { lat: 45, lon: 6 }, excludedRideId: ids[0] };

  const firstPage = await phone.ghosts.listCandidates(filter, 3);
  const secondPage = await phone.ghosts.listCandidates(filter, 3, {
    isNearby: false,
    before: firstPage[2].ride,
  });
  expect(
    [...firstPage, ...secondPage].map(({ ride, isNearby }) => [
      ids.indexOf(ride.id),
      isNearby,
    ]),
  ).toEqual([
    [2, true],
    [4, true],
    [1, false],
    [3, false],
  ]);
});

test.each([
  [-12.4, '−12 s ahead'],
  [-0.4, 'Side by side'],
  [59.6, '+1:00 behind'],
])('describeGap(%p) is %p', (gapS, expected) => {
  expect(describeGap(gapS).text).toBe(expected);
});
