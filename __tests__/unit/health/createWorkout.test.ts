import { max, pairs, sum } from 'd3-array';
import * as fc from 'fast-check';

import {
  buildTrack,
  createLeg,
  insertPause,
  patchFixes,
  ROAD_SETUP,
  START_T,
} from '@/__tests__/helpers/trackBuilder';
import { runToCompletion } from '@/lib/analysis/coroutine';
import { computeRideReport } from '@/lib/analysis/rideReport';
import {
  createWorkoutInSteps,
  MAX_SAMPLE_COUNT,
} from '@/lib/health/createWorkout';

const HOUR_MS = 3_600_000;
const WEEK_ROLLOVER_MS = 1024 * 7 * 24 * HOUR_MS;
const buildRide = (durationS, speedMps = 8) =>
  buildTrack([createLeg(durationS, speedMps)]).map((fix) => ({
    ...fix,
    hr: 140,
  }));
const FIXES = buildRide(300);
const toWorkout = (fixes) =>
  runToCompletion(
    createWorkoutInSteps({ rideId: 'ride', name: 'Ride', version: 1 }, fixes),
  );

test('has the pauses and the distance of the report', () => {
  const fixes = insertPause(FIXES, 100, 160);
  const { segments, distanceM } = toWorkout(fixes);
  expect(segments).toMatchObject([
    { isPause: false, startedAt: START_T },
    {
      isPause: true,
      startedAt: FIXES[100].t,
      endedAt: FIXES[160].t,
      distanceM: 0,
    },
    { isPause: false, endedAt: FIXES.at(-1).t + 1 },
  ]);
  expect(distanceM).toBeCloseTo(
    computeRideReport(fixes, ROAD_SETUP).summary.distanceM,
  );
});

test('omits a position spike', () => {
  const { route } = toWorkout(patchFixes(FIXES, 50, 51, () => ({ lat: 48 })));
  expect(route).toHaveLength(FIXES.length - 1);
  expect(max(route, ({ lat }) => lat)).toBeLessThan(47);
});

describe.each([0, 150, FIXES.length - 1])('a wrong clock at fix %i', (idx) => {
  test.each([-WEEK_ROLLOVER_MS, -HOUR_MS, HOUR_MS, WEEK_ROLLOVER_MS])(
    'with offset %i ms does not move the workout',
    (offsetMs) => {
      const workout = toWorkout(
        patchFixes(FIXES, idx, idx + 1, ({ t }) => ({ t: t + offsetMs })),
      );
      expect(Math.abs(workout.startedAt - START_T)).toBeLessThan(2000);
      expect(Math.abs(workout.endedAt - FIXES.at(-1).t)).toBeLessThan(2000);
    },
  );
});

test.each([null, 0, 301])('leaves a gap where hr is %s', (hr) => {
  const { heartRates } = toWorkout(patchFixes(FIXES, 10, 30, () => ({ hr })));
  expect(heartRates).toHaveLength(FIXES.length - 20);
});

test('is null without riding', () => {
  expect([[], FIXES.slice(0, 1), buildRide(60, 0)].map(toWorkout)).toEqual([
    null,
    null,
    null,
  ]);
});

test('keeps a 1,200 km ride within the record limits', () => {
  const { route, heartRates, distances, endedAt } = toWorkout(
    buildRide(100_000, 12),
  );
  expect(route).toHaveLength(MAX_SAMPLE_COUNT);
  expect(route.at(-1).t).toBe(endedAt - 1);
  expect(heartRates).toHaveLength(MAX_SAMPLE_COUNT);
  expect(max(distances, ({ distanceM }) => distanceM)).toBeLessThan(1e6);
});

test('meets the ordering rules of the stores for any pauses and clock steps', () => {
  const edit = fc.record({
    idx: fc.nat(FIXES.length - 1),
    isAfterPause: fc.boolean(),
    stepMs: fc.constantFrom(0, -1000, -HOUR_MS, HOUR_MS, WEEK_ROLLOVER_MS),
  });
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 5 }), (edits) => {
      const fixes = edits.reduce(
        (edited, { idx, isAfterPause, stepMs }) =>
          patchFixes(edited, idx, Infinity, ({ t }, fixIdx) => ({
            t: t + stepMs,
            ...(fixIdx === idx && { isAfterPause }),
          })),
        FIXES,
      );
      const { startedAt, endedAt, ...workout } = toWorkout(fixes);
      for (const samples of [workout.route, workout.heartRates]) {
        const times = [startedAt - 1, ...samples.map(({ t }) => t), endedAt];
        expect(pairs(times).filter(([a, b]) => a >= b)).toEqual([]);
      }
      for (const intervals of [workout.distances, workout.segments]) {
        expect([...intervals.map((part) => part.startedAt), endedAt]).toEqual([
          startedAt,
          ...intervals.map((part) => part.endedAt),
        ]);
        expect(
          intervals.filter((part) => part.startedAt >= part.endedAt),
        ).toEqual([]);
        expect(sum(intervals, ({ distanceM }) => distanceM)).toBeCloseTo(
          computeRideReport(fixes, ROAD_SETUP).summary.distanceM,
        );
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});
