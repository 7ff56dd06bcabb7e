import {
  buildTrack,
  createLeg,
  insertGap,
  insertPause,
  patchFixes,
  repeatLegs,
} from '@/__tests__/helpers/trackBuilder';
import {
  computeReport,
  expectNear,
} from '@/__tests__/unit/analysis/testSupport';
import { BIKE_PROFILES, computePowerW } from '@/lib/analysis/power';

const flatFixes = buildTrack([createLeg(600, 8)]);
const addMeter = (fixes, getPowerW) =>
  patchFixes(fixes, 0, fixes.length, (_, idx) => ({ powerW: getPowerW(idx) }));

test('computePowerW sums rolling, climbing, accelerating and drag', () => {
  // 10 * (80 * 9.81 * 0.025 + 80 * 0.1) + 0.5 * 1.2 * 0.32 * 1000 = 468.2
  expect(
    computePowerW({ ...BIKE_PROFILES.road, massKg: 80 }, 10, 0.02, 0.1),
  ).toBeCloseTo(468.2 / 0.97);
});

describe('estimated power', () => {
  test.each([
    ['a steady climb', createLeg(240, 4, 6)],
    ['level road between two climbs', createLeg(240, 4)],
  ])('is not changed by a signal gap on %s', (_, gapLeg) => {
    const climb = createLeg(200, 4, 6);
    const fixes = buildTrack([climb, gapLeg, climb], { getHeading: () => 0 });
    expectNear(
      computeReport(insertGap(fixes, 200, 440)).summary.avgPowerW,
      computeReport(fixes).summary.avgPowerW,
      4,
    );
  });

  test('is limited on a fast descent by the rest of the ride', () => {
    const { bestEfforts } = computeReport(
      buildTrack([createLeg(400, 20, -4), createLeg(1200, 8)]),
    );
    expect(bestEfforts).toHaveLength(3);
    expectNear(bestEfforts[0].avgPowerW, 1.3 * 133, 5);
  });

  test.each([
    [14, 0],
    [12, -1],
  ])('is not limited at %d m/s on a grade of %d %%', (speedMps, gradePct) => {
    const { bestEfforts } = computeReport(
      buildTrack([createLeg(200, speedMps, gradePct), createLeg(1200, 8)]),
    );
    const model = { ...BIKE_PROFILES.road, massKg: 79 };
    expectNear(
      bestEfforts[0].avgPowerW,
      computePowerW(model, speedMps, gradePct / 100, 0),
      2,
    );
  });

  test.each([
    ['a slipstream up a hill', createLeg(200, 15, 2)],
    ['a gale on the flat', createLeg(1200, 14)],
    ['a drive in a car', createLeg(600, 25)],
    ['a shuttle up a mountain', createLeg(600, 9, 9)],
  ])('is limited for the whole of %s', (_, leg) => {
    const easyLeg = createLeg(600, 8);
    const { bestEfforts } = computeReport(buildTrack([easyLeg, leg, easyLeg]));
    expectNear(bestEfforts[0].avgPowerW, 1.3 * 133, 35);
    expectNear(bestEfforts[1].avgPowerW, 1.3 * 133, 15);
  });

  test.each([
    ['a minute at 11 W/kg', 70, [createLeg(60, 10, 7)]],
    ['40 minutes at 6.8 W/kg', 66, [createLeg(2400, 6.2, 8)]],
    ['a light rider’s time trial', 48, [createLeg(1800, 12.5)]],
    [
      'intervals at 8.5 W/kg',
      70,
      repeatLegs(8, [createLeg(90, 14), createLeg(60, 8)]),
    ],
  ])('is not limited in %s', (_, riderWeightKg, legs) => {
    const { bestEfforts } = computeReport(
      buildTrack([...legs, createLeg(1200, 8)]),
      { riderWeightKg },
    );
    const [{ speedMps, gradePct }] = legs;
    const model = { ...BIKE_PROFILES.road, massKg: riderWeightKg + 9 };
    expect(bestEfforts[0].avgPowerW).toBeGreaterThan(
      0.9 * computePowerW(model, speedMps, gradePct / 100, 0),
    );
  });

  test('is not limited in an interval soon after a drive in a car', () => {
    const { bestEfforts } = computeReport(
      buildTrack([createLeg(900, 25), createLeg(400, 11), createLeg(1200, 6)]),
    );
    const model = { ...BIKE_PROFILES.road, massKg: 79 };
    expectNear(bestEfforts[1].avgPowerW, computePowerW(model, 11, 0, 0), 2);
  });

  test('is limited by a typical power where the whole ride is impossible', () => {
    const { summary } = computeReport(buildTrack([createLeg(600, 20)]));
    expectNear(summary.wattsPerKg, 1.3 * 2, 0.01);
  });

  test.each([
    [8, 0, 133.3],
    [4, 6, 220.4],
    [12, -8, 0],
  ])('at %d m/s and %d %% is %d W', (speedMps, gradePct, expectedW) => {
    const { summary } = computeReport(
      buildTrack([createLeg(600, speedMps, gradePct)]),
    );
    expect(summary.powerSource).toBe('estimated');
    expectNear(summary.avgPowerW, expectedW, 0.5);
    expectNear(summary.normalizedPowerW, expectedW, 0.5);
    expectNear(summary.wattsPerKg, expectedW / 70, 0.01);
  });

  test('depends on the bike type', () => {
    expectNear(
      computeReport(flatFixes, { bikeType: 'mountain' }).summary.avgPowerW,
      219.2,
      0.5,
    );
  });

  test('is null without a rider weight, and the best effort is then the fastest window', () => {
    const { summary, bestEfforts } = computeReport(
      buildTrack([createLeg(100, 4, 8), createLeg(100, 10, -2)]),
      { riderWeightKg: null },
    );
    expect(summary).toMatchObject({
      avgPowerW: null,
      normalizedPowerW: null,
      wattsPerKg: null,
    });
    expect(bestEfforts).toEqual([
      { durationS: 60, avgPowerW: null, avgSpeedMps: expect.closeTo(10) },
    ]);
  });

  test('is averaged over time, not over fixes', () => {
    const fixes = buildTrack([createLeg(300, 6), createLeg(400, 10)]);
    const dense = computeReport(fixes);
    const sparse = computeReport(
      fixes.filter((_, idx) => idx < 300 || idx % 5 === 0),
    );
    expectNear(sparse.summary.avgPowerW, dense.summary.avgPowerW, 1);
    expectNear(
      sparse.summary.normalizedPowerW,
      dense.summary.normalizedPowerW,
      1,
    );
    expectNear(
      sparse.bestEfforts[1].avgPowerW,
      dense.bestEfforts[1].avgPowerW,
      2,
    );
  });
});

describe('measured power', () => {
  test.each([
    [540, 'measured', 250],
    [539, 'estimated', null],
  ])(
    'for %d of 600 s makes the source %s',
    (meteredS, powerSource, avgPowerW) => {
      const fixes = addMeter(flatFixes, (idx) =>
        idx <= meteredS ? 250 : null,
      );
      expect(
        computeReport(fixes, { riderWeightKg: null }).summary,
      ).toMatchObject({ powerSource, avgPowerW, wattsPerKg: null });
    },
  );

  test('is never limited by what the rider could do', () => {
    const { summary } = computeReport(addMeter(flatFixes, () => 900));
    expect(summary.avgPowerW).toBe(900);
  });

  test('ignores an impossible reading', () => {
    const fixes = addMeter(flatFixes, (idx) => (idx === 100 ? 65_000 : 200));
    expect(computeReport(fixes).bestEfforts[0].avgPowerW).toBe(200);
  });

  test('gives the normalised power of the 30 s rolling average', () => {
    const fixes = addMeter(flatFixes, (idx) => (idx <= 300 ? 100 : 300));
    // The average is 100 W for 270 s, rises linearly for 30 s, then is 300 W for 270 s.
    const rampMean = (300 ** 5 - 100 ** 5) / (5 * 200);
    const expectedW =
      ((270 * 100 ** 4 + 30 * rampMean + 270 * 300 ** 4) / 570) ** 0.25;
    expect(computeReport(fixes).summary.normalizedPowerW).toBeCloseTo(
      expectedW,
      1,
    );
  });
});

describe('best efforts', () => {
  const stopFixes = addMeter(
    buildTrack([createLeg(200, 8), createLeg(60, 0), createLeg(200, 8)]),
    (idx) => (idx > 200 && idx <= 260 ? 0 : 200),
  );

  test('find the hardest window of each duration up to the moving time', () => {
    const fixes = addMeter(flatFixes, (idx) =>
      idx > 100 && idx <= 160 ? 400 : 200,
    );
    expect(computeReport(fixes).bestEfforts).toMatchObject([
      { durationS: 60, avgPowerW: 400 },
      { durationS: 300, avgPowerW: 240 },
    ]);
  });

  test.each([
    ['stop', stopFixes],
    ['stop without fixes', insertGap(stopFixes, 200, 260)],
    ['pause', insertPause(stopFixes, 200, 260)],
  ])('count a %s as 0 W', (_, fixes) => {
    expect(computeReport(fixes).bestEfforts[1]).toEqual({
      durationS: 300,
      avgPowerW: 160,
      avgSpeedMps: expect.closeTo(6.4),
    });
  });

  test.each([
    [30, [60, 300]],
    [31, [60]],
  ])(
    'with a signal gap of %d s in 300 s exist for %j s',
    (gapS, expectedDurationsS) => {
      const { bestEfforts } = computeReport(
        insertGap(flatFixes.slice(0, 301), 100, 100 + gapS),
      );
      expect(bestEfforts.map((effort) => effort.durationS)).toEqual(
        expectedDurationsS,
      );
    },
  );
});
