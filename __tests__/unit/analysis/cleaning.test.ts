import {
  buildTrack,
  createLeg,
  downsampleFixes,
  insertGap,
  insertPause,
  NOISE,
  patchFixes,
} from '@/__tests__/helpers/trackBuilder';
import {
  computeReport,
  expectNear,
} from '@/__tests__/unit/analysis/testSupport';
import { offsetPosition } from '@/dev/routes/offsetPosition';
import { getDistanceM, getLatLon } from '@/lib/analysis/geometry';

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;

describe('a flat 4 km at 8 m/s', () => {
  const fixes = buildTrack([createLeg(500, 8)], { noise: NOISE.good });
  const patchRide = (startIdx, endIdx, changes) =>
    patchFixes(fixes, startIdx, endIdx, () => changes);
  const moveNorth = (startIdx, endIdx, northM) =>
    patchFixes(fixes, startIdx, endIdx, (fix) =>
      offsetPosition(fix, 0, northM),
    );
  const freezePosition = (speedMps) =>
    patchRide(161, 200, { ...getLatLon(fixes[160]), speedMps });
  const shiftClock = (startIdx, endIdx, offsetMs) =>
    patchFixes(fixes, startIdx, endIdx, ({ t }) => ({ t: t + offsetMs }));

  test.each([
    ['no fault', fixes],
    ['a 40 m spike', moveNorth(100, 101, 40)],
    [
      'a 35 m spike with poor accuracy',
      patchFixes(moveNorth(100, 101, 35), 100, 101, () => ({ accuracyM: 29 })),
    ],
    [
      'a 25 m spike with a false speed',
      patchFixes(moveNorth(100, 101, 25), 100, 101, () => ({ speedMps: 31 })),
    ],
    [
      'a 100 m spike in fixes 5 s apart',
      downsampleFixes(moveNorth(100, 101, 100), 5),
    ],
    [
      'a spike of two fixes 5 s apart',
      downsampleFixes(moveNorth(100, 106, 100), 5),
    ],
    [
      'a 300 m spike in fixes 10 s apart',
      downsampleFixes(moveNorth(100, 101, 300), 10),
    ],
    [
      'a spike at the end of a signal gap',
      insertGap(moveNorth(200, 201, 250), 160, 200),
    ],
    [
      'an inaccurate fix behind the end of a signal gap',
      insertGap(
        patchFixes(moveNorth(200, 201, -150), 200, 201, () => ({
          accuracyM: 28,
        })),
        160,
        200,
      ),
    ],
    ['a 10 s spike of 200 m', moveNorth(100, 110, 200)],
    ['a spike as the first fixes', moveNorth(0, 3, 2000)],
    ['a spike just after the first fix', moveNorth(1, 7, 2000)],
    ['a spike as the last fixes', moveNorth(498, 501, 2000)],
    [
      'a spike as the first fix after a pause',
      insertPause(moveNorth(201, 202, 900), 200, 201),
    ],
    ['a minute at 0, 0', patchRide(180, 240, { lat: 0, lon: 0 })],
    [
      'a frozen position',
      patchRide(220, 250, { lat: fixes[220].lat, lon: fixes[220].lon }),
    ],
    ['a frozen position with speed 0', freezePosition(0)],
    ['a frozen position with no speed', freezePosition(null)],
    ['no speed', patchRide(0, 501, { speedMps: null })],
    ['speed 0 while riding', patchRide(100, 160, { speedMps: 0 })],
    ['speed stuck at 0.1 m/s', patchRide(100, 160, { speedMps: 0.1 })],
    ['a speed spike', patchRide(100, 105, { speedMps: 30 })],
    ['altitude missing at the start', patchRide(0, 100, { altM: null })],
    ['altitude 0 for 10 s', patchRide(100, 110, { altM: 0 })],
    [
      'an altitude step',
      patchFixes(fixes, 250, 501, ({ altM }) => ({ altM: altM + 48 })),
    ],
    ['a fix every 20 s', downsampleFixes(fixes, 20)],
    ['a 40 s signal gap', insertGap(fixes, 160, 200)],
    ['a repeated batch', [...fixes.slice(0, 200), ...fixes.slice(160)]],
    ['every fix twice', [...fixes, ...fixes]],
    ['two swapped fixes', fixes.with(100, fixes[101]).with(101, fixes[100])],
    ['one fix an hour ahead', shiftClock(100, 101, HOUR_MS)],
    ['five fixes a minute ahead', shiftClock(100, 105, 60_000)],
    ['one fix a year behind', shiftClock(100, 101, -YEAR_MS)],
    ['a first fix an hour old', shiftClock(0, 1, -HOUR_MS)],
    ['a first fix a year ahead', shiftClock(0, 1, YEAR_MS)],
    ['a last fix an hour ahead', shiftClock(500, 501, HOUR_MS)],
    ['a clock that is set back', shiftClock(250, 501, -120_000)],
    ['a clock that is set a year ahead', shiftClock(250, 501, YEAR_MS)],
  ])('keeps its figures with %s', (_, faultyFixes) => {
    const { summary, climbs, route, elevationSeries } =
      computeReport(faultyFixes);
    expectNear(summary.distanceM, 4000, 40);
    expectNear(summary.elapsedTimeS, 500, 3);
    expectNear(summary.movingTimeS, 500, 3);
    expectNear(summary.maxSpeedMps, 8, 1);
    expectNear(summary.avgPowerW, 133, 6);
    expect(summary.elevGainM).toBeLessThan(8);
    expect(Math.min(...elevationSeries.values)).toBeGreaterThan(245);
    expect(climbs).toEqual([]);
    const offRoadPoints = route.flat().filter((point) => {
      const idx = Math.round(point.distanceM / 8);
      return fixes
        .slice(Math.max(0, idx - 10), idx + 10)
        .every((fix) => getDistanceM(fix, point) > 1);
    });
    expect(offRoadPoints).toEqual([]);
  });

  test('adds no distance and no line for a lasting position correction', () => {
    const { summary, route } = computeReport(moveNorth(250, 501, 1500));
    expectNear(summary.distanceM, 4000, 20);
    expect(summary.movingTimeS).toBe(500);
    expect(route).toHaveLength(2);
  });

  test('has no elevation when no fix has an altitude', () => {
    expect(computeReport(patchRide(0, 501, { altM: null }))).toMatchObject({
      summary: { hasElevation: false, elevGainM: 0 },
      elevationSeries: null,
    });
  });

  test('leaves a gap in the elevation series where altitude is missing for kilometres', () => {
    expect(
      computeReport(patchRide(100, 400, { altM: null })).elevationSeries.values,
    ).toContain(null);
  });

  test('crosses the antimeridian', () => {
    const crossing = buildTrack([createLeg(500, 8)], {
      origin: { lat: -16.8, lon: 179.99 },
    });
    expect(crossing.at(-1).lon).toBeLessThan(0);
    expectNear(computeReport(crossing).summary.distanceM, 4000, 1);
  });
});

describe('a 10-minute stop', () => {
  const fixes = buildTrack(
    [createLeg(200, 8), createLeg(600, 0), createLeg(200, 8)],
    { noise: { ...NOISE.good, positionDriftM: 5, accuracyM: 8 } },
  );
  const patchStop = (getChanges) => patchFixes(fixes, 201, 801, getChanges);

  test.each([
    ['drift', fixes],
    ['drift and speed 0', patchStop(() => ({ speedMps: 0 }))],
    [
      'single speed readings above 1 m/s',
      patchStop((_, idx) => (idx % 20 === 10 ? { speedMps: 1.4 } : {})),
    ],
    [
      'no speed and a 35 m position step',
      patchStop((fix, idx) => ({
        speedMps: null,
        ...offsetPosition(fix, idx > 400 && idx < 500 ? 35 : 0, 0),
      })),
    ],
    [
      'altitude drift',
      patchFixes(fixes, 201, 1001, ({ altM }, idx) => ({
        altM: altM + Math.min(idx - 200, 600) / 50,
      })),
    ],
    ['no signal', insertGap(fixes, 200, 800)],
  ])('adds only elapsed time, with %s', (_, stopFixes) => {
    const { summary, route } = computeReport(stopFixes);
    expectNear(summary.distanceM, 3200, 48);
    expectNear(summary.movingTimeS, 405, 10);
    expect(summary.elapsedTimeS).toBe(1000);
    expect(summary.elevGainM).toBeLessThan(8);
    expect(route).toHaveLength(1);
  });
});

describe.each([1, 2, 3])('with seed %d', (seed) => {
  test.each([
    ['no speed and an optimistic accuracy', 6, () => ({ speedMps: null })],
    ['a noisy speed', 15, () => ({})],
  ])(
    'a 30-minute indoor stop with %s adds little',
    (_, accuracyM, getChanges) => {
      const noise = {
        ...NOISE.good,
        positionDriftM: 8,
        speedMps: 0.7,
        accuracyM,
      };
      const fixes = buildTrack([createLeg(1800, 0)], { noise, seed });
      const { summary } = computeReport(
        patchFixes(fixes, 0, fixes.length, getChanges),
      );
      expect(summary.distanceM).toBeLessThan(50);
      expect(summary.movingTimeS).toBeLessThan(60);
    },
  );

  test.each([10, 20])(
    'hairpins keep their length at an accuracy of %d m',
    (accuracyM) => {
      const fixes = buildTrack([createLeg(900, 4, 7)], {
        noise: { ...NOISE.good, accuracyM },
        seed,
        getHeading: (distanceM) =>
          1.5 * Math.tanh(6 * Math.sin(distanceM / 80)),
      });
      expectNear(computeReport(fixes).summary.distanceM, 3600, 50);
    },
  );
});

describe('a stretch without fixes', () => {
  const buildRide = (leg) =>
    buildTrack([createLeg(250, 8), leg, createLeg(250, 8)]);

  test.each([
    [
      'a drive during a pause',
      insertPause(buildRide(createLeg(320, 25, 4)), 250, 570),
    ],
    [
      'riding during a pause',
      insertPause(buildRide(createLeg(60, 4, 5)), 250, 310),
    ],
    [
      'a gap crossed at 30 m/s',
      insertGap(buildRide(createLeg(300, 30, 2)), 250, 550),
    ],
    [
      'a gap crossed at 0.3 m/s',
      insertGap(buildRide(createLeg(500, 0.3)), 250, 750),
    ],
    [
      'a gap of more than 10 minutes',
      insertGap(buildRide(createLeg(601, 8, 2)), 250, 851),
    ],
  ])('adds nothing for %s', (_, fixes) => {
    const { summary, route, climbs } = computeReport(fixes);
    expectNear(summary.distanceM, 4000, 1);
    expect(summary).toMatchObject({
      elapsedTimeS: 500,
      movingTimeS: 500,
      elevGainM: 0,
    });
    expect(route).toHaveLength(2);
    expect(climbs).toEqual([]);
  });

  test('counts a gap of 10 minutes as ridden', () => {
    const { summary, route } = computeReport(
      insertGap(buildRide(createLeg(600, 8, 2)), 250, 850),
    );
    expect(summary.movingTimeS).toBe(1100);
    expectNear(summary.elevGainM, 96, 1);
    expect(route).toHaveLength(1);
  });
});

describe('auto-pause', () => {
  test.each([
    [4, 204],
    [5, 205],
    [60, 205],
  ])(
    'counts a stop of %d s in a ride of 200 s as %d s of moving time',
    (stopS, expectedS) => {
      const fixes = buildTrack([
        createLeg(100, 8),
        createLeg(stopS, 0),
        createLeg(100, 8),
      ]);
      expect(computeReport(fixes).summary.movingTimeS).toBe(expectedS);
    },
  );

  test('counts the distance and height of a bike pushed at 0.8 m/s, but not in the average speed', () => {
    const { summary, splits } = computeReport(
      buildTrack([createLeg(100, 8), createLeg(1000, 0.8, 10)]),
    );
    expectNear(summary.distanceM, 1600, 1);
    expectNear(summary.elevGainM, 80, 1);
    expect(summary.movingTimeS).toBe(105);
    expectNear(summary.avgSpeedMps, 804 / 105, 0.01);
    expectNear(splits.metric[0].avgSpeedMps, 804 / 105, 0.01);
  });

  test('counts a slow start without speed readings from its first metre', () => {
    const fixes = patchFixes(
      buildTrack([createLeg(60, 0), createLeg(100, 1.5)]),
      0,
      161,
      () => ({ speedMps: null }),
    );
    const { summary } = computeReport(fixes);
    expectNear(summary.distanceM, 150, 1);
    expectNear(summary.movingTimeS, 105, 2);
  });
});
