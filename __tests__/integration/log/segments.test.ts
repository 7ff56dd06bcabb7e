import { range } from 'd3-array';

import {
  buildHillRide,
  createLogPhone,
  DAY_MS,
  retimeFixes,
} from '@/__tests__/helpers/testLog';
import {
  buildTrack,
  createLeg,
  insertPause,
  NOISE,
  START_T,
} from '@/__tests__/helpers/trackBuilder';
import { MAX_TREND_POINTS } from '@/lib/analysis/log/trend';
import { createDatabase } from '@/lib/database/database';
import { upsertNamedClimb } from '@/lib/log/segmentStore';

let phone;

beforeEach(async () => {
  phone = await createLogPhone();
});

const listClimbs = () => phone.listUpdatedSegments('climb');
const addLegs = (day, legs) =>
  phone.addRide(buildTrack(legs, { startT: START_T + day * DAY_MS }));

async function getDurationsS(rideId) {
  await phone.log.updateLog();
  const { climbAttempts } = await phone.log.getRideAchievements(rideId);
  return climbAttempts.map((attempt) => attempt.durationS);
}

describe('climb catalogue', () => {
  it.each([
    ['good', 0, undefined],
    ['poor', 10, undefined],
    ['poor', 20, undefined],
    ['poor', 30, { lat: -16.8, lon: 179.99 }],
    ['poor', 40, { lat: 78.2, lon: 15.6 }],
  ])(
    'makes one climb of ten ascents with %s GPS (seeds from %i, origin %j)',
    async (quality, firstSeed, origin) => {
      for (const day of range(10))
        await phone.addRide(
          buildHillRide(day, {
            noise: NOISE[quality],
            seed: firstSeed + day,
            origin,
          }),
        );
      expect(await listClimbs()).toMatchObject([{ attemptCount: 10 }]);
    },
  );

  it('counts each hill repeat, and no descent', async () => {
    const laps = range(8).map((seed) => {
      const fixes = buildHillRide(0, { noise: NOISE.good, seed }).slice(
        65,
        335,
      );
      return seed % 2 === 0 ? fixes : fixes.reverse();
    });
    await phone.addRide(retimeFixes(laps.flat(), 0));
    expect(await listClimbs()).toMatchObject([{ attemptCount: 4 }]);
  });

  it('ranks by time, with shared ranks, and lists excluded attempts last', async () => {
    const rideIds = [];
    for (const [day, climbS] of [250, 200, 300, 200, 150].entries())
      rideIds.push(await phone.addRide(buildHillRide(day, { climbS })));
    await phone.log.updateLog();
    await phone.rides.setRideExcluded(rideIds[4], true);
    const [climb] = await listClimbs();
    expect(
      climb.attempts.map(({ rideId, rank }) => [rideIds.indexOf(rideId), rank]),
    ).toEqual([
      [1, 1],
      [3, 1],
      [0, 3],
      [2, 4],
      [4, null],
    ]);
    expect(climb).toMatchObject({
      attemptCount: 4,
      bestDurationS: climb.attempts[0].durationS,
    });
  });

  it('calls an attempt a record only if it beats another ride', async () => {
    const flags = [];
    for (const [day, climbS] of [250, 250, 200].entries()) {
      const rideId = await phone.addRide(buildHillRide(day, { climbS }));
      await phone.log.updateLog();
      const { climbAttempts } = await phone.log.getRideAchievements(rideId);
      flags.push(climbAttempts[0].isRecord);
    }
    expect(flags).toEqual([false, false, true]);
  });

  it('finds a new climb in an earlier ride that has no altitude', async () => {
    await phone.addRide(
      buildHillRide(0).map((fix) => ({ ...fix, altM: null })),
    );
    expect(await listClimbs()).toEqual([]);
    await phone.addRide(buildHillRide(1));
    expect(await listClimbs()).toMatchObject([{ attemptCount: 2 }]);
  });

  it('adds a long climb of which only the foot was known', async () => {
    await addLegs(0, [createLeg(75, 8), createLeg(250, 4, 6)]);
    const rideId = await addLegs(1, [createLeg(75, 8), createLeg(750, 4, 6)]);
    expect(await listClimbs()).toMatchObject([
      { attemptCount: 2 },
      { attemptCount: 1 },
    ]);

    // The report lists the foot only until the whole climb has a rank of its own.
    expect(await getDurationsS(rideId)).toHaveLength(2);
    await addLegs(2, [createLeg(75, 8), createLeg(750, 4, 6)]);
    expect(await getDurationsS(rideId)).toEqual([expect.closeTo(750, -2)]);
  });

  it('withholds the best time while a ride is still to be matched', async () => {
    await phone.addRide(buildHillRide(0));
    const [{ id }] = await listClimbs();
    await phone.addRide(buildHillRide(1, { climbS: 200 }));
    expect((await phone.log.getClimb(id)).bestDurationS).toBeNull();
    expect((await listClimbs())[0].bestDurationS).toBeCloseTo(200, -1);
  });

  it('times a rest on the climb, paused or not, but no wait at either end', async () => {
    const [expectedS] = await getDurationsS(
      await phone.addRide(buildHillRide(0)),
    );
    const [flat, half, rest] = [
      createLeg(75, 8),
      createLeg(125, 4, 6),
      createLeg(100, 0),
    ];
    const waitingId = await addLegs(1, [flat, rest, half, half, rest, flat]);
    const restingFixes = buildTrack([flat, half, rest, half, flat], {
      startT: START_T + 2 * DAY_MS,
    });
    expect(
      Math.abs((await getDurationsS(waitingId))[0] - expectedS),
    ).toBeLessThanOrEqual(12);
    for (const fixes of [restingFixes, insertPause(restingFixes, 205, 295)])
      expect((await getDurationsS(await phone.addRide(fixes)))[0]).toBeCloseTo(
        expectedS + 100,
        -1,
      );
  });

  it('gives no advantage to a ride that ends 40 m below the top', async () => {
    const fixes = buildHillRide(0).slice(0, 300);
    const [expectedS] = await getDurationsS(await phone.addRide(fixes));
    expect(
      await getDurationsS(
        await phone.addRide(retimeFixes(fixes.slice(0, -10), 1)),
      ),
    ).toEqual([expectedS]);
  });

  it('keeps the id and name of a named climb through every change to its rides', async () => {
    const firstId = await phone.addRide(
      buildHillRide(5, { noise: NOISE.poor }),
    );
    const [{ id }] = await listClimbs();
    await expect(phone.log.renameClimb(id, ' \u200b\u3164')).rejects.toThrow(
      'Give the climb a name.',
    );
    await phone.log.renameClimb(id, ' Col  d’Èze ');
    await phone.rides.deleteRide(firstId);
    expect(await listClimbs()).toEqual([]);
    await phone.addRide(buildHillRide(0, { noise: NOISE.poor }));
    expect(await listClimbs()).toMatchObject([
      { id, name: 'Col d’Èze', attemptCount: 1 },
    ]);
  });

  it('replaces a derived climb with a named one from another phone', async () => {
    await phone.addRide(buildHillRide(5, { noise: NOISE.poor }));
    const climb = await phone.log.getClimb((await listClimbs())[0].id);
    phone = await createLogPhone();
    for (const day of range(2)) await phone.addRide(buildHillRide(day));
    await phone.log.updateLog();
    await createDatabase(async () => phone.connection).runTransaction((tx) =>
      upsertNamedClimb(tx, { ...climb, name: 'Wall' }),
    );
    expect(await listClimbs()).toMatchObject([
      { id: climb.id, name: 'Wall', attemptCount: 2 },
    ]);
  });

  it('keeps no position of a deleted ride', async () => {
    const rideId = await phone.addRide(buildHillRide(0));
    await phone.log.updateLog();
    await phone.rides.deleteRide(rideId);
    for (const table of [
      'segments',
      'segmentViews',
      'segmentSamples',
      'rideCells',
      'attempts',
      'bestEfforts',
      'logTasks',
    ])
      expect(await phone.queryValue(`SELECT count(*) FROM ${table}`)).toBe(0);
  });
});

describe('routes', () => {
  it('groups the same road, but not its reverse or its first half', async () => {
    for (const day of range(3))
      await phone.addRide(buildHillRide(day, { noise: NOISE.good }), {
        name: `Day ${day}`,
      });
    await phone.addRide(retimeFixes(buildHillRide(3).reverse(), 3));
    await phone.addRide(buildHillRide(4).slice(0, 200));
    expect(await phone.listUpdatedSegments('route')).toMatchObject([
      { name: 'Day 0', attemptCount: 3 },
      { attemptCount: 1 },
      { attemptCount: 1 },
    ]);
  });

  it('bounds a trend by taking the newest efforts, or by averaging all', async () => {
    const speedsMps = range(2 * MAX_TREND_POINTS).map((day) => 9 + day / 100);
    for (const [day, speedMps] of speedsMps.entries())
      await addLegs(day, [createLeg(70, speedMps)]);
    const [route] = await phone.listUpdatedSegments('route');
    for (const subject of [{ segmentId: route.id }, { durationS: 60 }]) {
      const getSpeedsMps = async (period) =>
        (await phone.log.getTrend({ ...subject, period })).map(
          (point) => point.avgSpeedMps,
        );
      expect(await getSpeedsMps('recent')).toEqual(
        speedsMps
          .slice(-MAX_TREND_POINTS)
          .map((speedMps) => expect.closeTo(speedMps, 1)),
      );
      expect(await getSpeedsMps('allTime')).toEqual(
        range(MAX_TREND_POINTS).map((index) =>
          expect.closeTo(speedsMps[2 * index], 1),
        ),
      );
    }
  });
});
