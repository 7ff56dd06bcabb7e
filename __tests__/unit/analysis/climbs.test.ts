import {
  buildTrack,
  createLeg,
  insertPause,
  NOISE,
} from '@/__tests__/helpers/trackBuilder';
import {
  computeReport,
  expectNear,
} from '@/__tests__/unit/analysis/testSupport';

const SEEDS = [1, 2, 3, 4, 5];
const createRamp = (lengthM, gradePct) => createLeg(lengthM / 5, 5, gradePct);
const buildRide = (legs, options = {}) =>
  buildTrack([createRamp(1000, 0), ...legs, createRamp(1000, 0)], options);

test.each(SEEDS)(
  'measures 1 km at 6 %% in 300 s without the flat road around it (seed %d)',
  (seed) => {
    const { climbs, summary } = computeReport(
      buildRide([createLeg(300, 10 / 3, 6)], { noise: NOISE.good, seed }),
    );
    expect(climbs).toHaveLength(1);
    expectNear(climbs[0].startDistanceM, 1000, 40);
    expectNear(climbs[0].lengthM, 1000, 50);
    expectNear(climbs[0].avgGradePct, 6, 0.4);
    expectNear(climbs[0].vamMh, 720, 36);
    expectNear(summary.elevGainM, 60, 4);
  },
);

test.each([
  ['a 480 m ramp', [createRamp(480, 8)], []],
  ['a 520 m ramp', [createRamp(520, 8)], [520]],
  ['a 2.8 % road', [createRamp(2000, 2.8)], []],
  ['a 3.2 % road', [createRamp(2000, 3.2)], [2000]],
  [
    'ramps around a short dip',
    [createRamp(800, 7), createRamp(120, -5), createRamp(800, 7)],
    [1720],
  ],
  [
    'ramps around a long descent',
    [createRamp(800, 7), createRamp(600, -3), createRamp(800, 7)],
    [800, 800],
  ],
  [
    'ramps around a plateau',
    [createRamp(800, 7), createRamp(700, 0), createRamp(800, 7)],
    [800, 800],
  ],
  [
    'a ramp within a false flat',
    [createRamp(3000, 2.2), createRamp(600, 6), createRamp(3000, 2.2)],
    [600],
  ],
])('finds the climbs of %s', (_, legs, expectedLengthsM) => {
  const { climbs } = computeReport(buildRide(legs));
  expect(climbs).toHaveLength(expectedLengthsM.length);
  climbs.forEach(({ lengthM }, index) =>
    expectNear(lengthM, expectedLengthsM[index], 25),
  );
});

test('counts a stop or a pause on a climb in its time', () => {
  const fixes = buildRide([
    createRamp(500, 6),
    createLeg(120, 0),
    createRamp(500, 6),
  ]);
  const getDurationsS = (rideFixes) =>
    computeReport(rideFixes).climbs.map((climb) => climb.durationS);
  expect(getDurationsS(fixes)).toEqual([320]);
  expect(getDurationsS(insertPause(fixes, 300, 420))).toEqual([320]);
});

test('does not join two ramps across a drive', () => {
  const fixes = buildRide([
    createRamp(400, 6),
    createLeg(100, 20),
    createRamp(400, 6),
  ]);
  expect(computeReport(insertPause(fixes, 280, 380)).climbs).toEqual([]);
});

test('counts 3 m hills when the altitude is clean', () => {
  const legs = Array(20)
    .fill([createRamp(200, 1.5), createRamp(200, -1.5)])
    .flat();
  expectNear(computeReport(buildRide(legs)).summary.elevGainM, 60, 6);
});

describe.each(SEEDS)(
  'with the altitude noise of a phone without a barometer (seed %d)',
  (seed) => {
    test('a flat road gains little height and no power', () => {
      const { summary, climbs } = computeReport(
        buildTrack([createLeg(1000, 8)], { noise: NOISE.poor, seed }),
      );
      expect(summary.elevGainM).toBeLessThan(25);
      expectNear(summary.avgPowerW, 133, 10);
      expect(climbs).toEqual([]);
    });

    test('hills keep their height', () => {
      const legs = Array(4)
        .fill([createRamp(1500, 6), createLeg(125, 12, -6)])
        .flat();
      const { summary, climbs } = computeReport(
        buildRide(legs, { noise: NOISE.poor, seed }),
      );
      expectNear(summary.elevGainM, 360, 36);
      expect(climbs).toHaveLength(4);
    });
  },
);
