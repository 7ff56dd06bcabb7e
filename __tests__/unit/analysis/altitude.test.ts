import {
  buildTrack,
  createLeg,
  NOISE,
  patchFixes,
  repeatLegs,
} from '@/__tests__/helpers/trackBuilder';
import {
  computeReport,
  expectNear,
} from '@/__tests__/unit/analysis/testSupport';

const SEEDS = [1, 2, 3];
const addAltitudeError = (fixes, getErrorM) =>
  patchFixes(fixes, 0, fixes.length, ({ altM }, idx) => ({
    altM: altM + getErrorM(idx),
  }));

test.each([
  ['settles upwards', NOISE.good, (idx) => -60 * Math.exp(-idx / 15)],
  ['settles downwards', NOISE.good, (idx) => 60 * Math.exp(-idx / 15)],
  ['steps by 12 m', NOISE.good, (idx) => (idx % 200 > 100 ? 12 : 0)],
  ['is constant around one step', NOISE.none, (idx) => (idx > 100 ? 40 : 0)],
  [
    'is constant around a spike',
    NOISE.none,
    (idx) => (idx > 100 && idx < 110 ? 40 : 0),
  ],
])('a flat road stays flat when altitude %s', (_, noise, getErrorM) => {
  const { summary, bestEfforts } = computeReport(
    addAltitudeError(buildTrack([createLeg(600, 8)], { noise }), getErrorM),
  );
  expect(summary.elevGainM).toBeLessThan(8);
  expectNear(summary.avgPowerW, 133, 6);
  expect(bestEfforts[0].avgPowerW).toBeLessThan(180);
});

test.each([10, 30, 60])(
  'measures a climb whose altitude is refreshed every %d s',
  (intervalS) => {
    const fixes = buildTrack(
      [createLeg(100, 8), createLeg(900, 4, 8), createLeg(100, 8)],
      { noise: NOISE.good },
    );
    const { summary, climbs } = computeReport(
      patchFixes(fixes, 0, fixes.length, (_, idx) => ({
        altM: fixes[idx - (idx % intervalS)].altM,
      })),
    );
    expectNear(summary.elevGainM, 288, 6);
    expect(climbs).toHaveLength(1);
    expectNear(climbs[0].avgGradePct, 8, 0.8);
  },
);

test.each(SEEDS)(
  'counts little of 4 m of altitude drift in a flat hour (seed %d)',
  (seed) => {
    const noise = { ...NOISE.good, altitudeDriftM: 4, altitudeJitterM: 0 };
    const { summary } = computeReport(
      buildTrack([createLeg(3600, 8)], { noise, seed }),
    );
    expect(summary.elevGainM).toBeLessThan(120);
  },
);

test.each(SEEDS)(
  'counts 12 m hills in poor altitude when the speed confirms them (seed %d)',
  (seed) => {
    const legs = repeatLegs(10, [createLeg(100, 4, 3), createLeg(40, 10, -3)]);
    expectNear(
      computeReport(buildTrack(legs, { noise: NOISE.poor, seed })).summary
        .elevGainM,
      120,
      25,
    );
  },
);
