import { pairs, sum } from 'd3-array';
import * as fc from 'fast-check';

import {
  buildTrack,
  NOISE,
  patchFixes,
} from '@/__tests__/helpers/trackBuilder';
import {
  computeReport,
  replayLive,
} from '@/__tests__/unit/analysis/testSupport';
import { offsetPosition } from '@/dev/routes/offsetPosition';
import { runToCompletion } from '@/lib/analysis/coroutine';
import { MAX_SERIES_POINTS } from '@/lib/analysis/series';
import { createTrimPreviewInSteps } from '@/lib/analysis/trimPreview';
import { MIN_TRIM_SPAN } from '@/lib/analysis/trimRange';

const FAULTS = [
  (fix) => offsetPosition(fix, 60, 0),
  (fix) => offsetPosition(fix, 0, 5000),
  () => ({ lat: 0, lon: 0 }),
  () => ({ speedMps: null, accuracyM: null }),
  () => ({ speedMps: 0 }),
  () => ({ speedMps: 90 }),
  () => ({ altM: null }),
  () => ({ altM: 0 }),
  () => ({ powerW: 200 }),
  (_, idx) => ({ isAfterPause: idx % 7 === 0 }),
  ({ t }) => ({ t: t - (t % 5000) }),
  ...[-1e11, -30_000, 8000, 300_000, 1e11].map((offsetMs) => ({ t }) => ({
    t: t + offsetMs,
  })),
];

const legArbitrary = fc.record({
  durationS: fc.integer({ min: 1, max: 200 }),
  speedMps: fc.constantFrom(0, 0.7, 1.5, 4, 8, 15),
  gradePct: fc.integer({ min: -10, max: 12 }),
});

const rideArbitrary = fc
  .record({
    legs: fc.array(legArbitrary, { minLength: 1, maxLength: 8 }),
    noise: fc.constantFrom(...Object.values(NOISE)),
    seed: fc.nat(),
    faults: fc.array(
      fc.tuple(fc.nat(600), fc.nat(60), fc.constantFrom(...FAULTS)),
      { maxLength: 6 },
    ),
    intervalS: fc.constantFrom(1, 1, 3, 15),
  })
  .map(({ legs, faults, intervalS, ...options }) =>
    faults
      .reduce(
        (fixes, [startIdx, count, getChanges]) =>
          patchFixes(fixes, startIdx, startIdx + count, getChanges),
        buildTrack(legs, options),
      )
      .filter((_, idx) => idx % intervalS === 0),
  );

const assertForRides = (predicate) =>
  fc.assert(fc.property(rideArbitrary, predicate), { seed: 1, numRuns: 40 });

test('a report survives JSON and its figures are consistent', () => {
  assertForRides((fixes) => {
    const report = computeReport(fixes);
    const { summary, speedSeries } = report;
    expect(JSON.parse(JSON.stringify(report))).toEqual(report);
    expect(summary.movingTimeS).toBeLessThanOrEqual(summary.elapsedTimeS);
    expect(summary.maxSpeedMps).toBe(Math.max(0, ...speedSeries.values));
    expect(speedSeries.values.length).toBeLessThanOrEqual(MAX_SERIES_POINTS);
  });
});

test('splits sum to the totals', () => {
  assertForRides((fixes) => {
    const { summary, splits } = computeReport(fixes);
    fc.pre(summary.distanceM > 10);
    for (const unitSplits of Object.values(splits)) {
      expect(sum(unitSplits, (split) => split.distanceM)).toBeCloseTo(
        summary.distanceM,
      );
      expect(sum(unitSplits, (split) => split.durationS)).toBeCloseTo(
        summary.movingTimeS,
      );
    }
  });
});

test("live totals never decrease, and end at the report's distance", () => {
  assertForRides((fixes) => {
    const stats = replayLive(fixes);
    for (const key of ['distanceM', 'elapsedTimeS', 'movingTimeS']) {
      expect(
        pairs(stats).filter(([before, after]) => !(after[key] >= before[key])),
      ).toEqual([]);
    }
    expect(stats.at(-1).distanceM).toBe(computeReport(fixes).summary.distanceM);
  });
});

test('the trim preview suggests a valid range, and equals the report when untrimmed', () => {
  assertForRides((fixes) => {
    fc.pre(fixes.length > MIN_TRIM_SPAN);
    const {
      suggestedRange: { trimStartIdx, trimEndIdx },
      getTotals,
    } = runToCompletion(createTrimPreviewInSteps(fixes));
    expect(trimStartIdx).toBeGreaterThanOrEqual(0);
    expect(trimEndIdx).toBeLessThan(fixes.length);
    expect(trimEndIdx - trimStartIdx).toBeGreaterThanOrEqual(MIN_TRIM_SPAN);
    expect(computeReport(fixes).summary).toMatchObject(
      getTotals({ trimStartIdx: 0, trimEndIdx: fixes.length - 1 }),
    );
  });
});
