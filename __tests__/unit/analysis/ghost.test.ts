import * as fc from 'fast-check';

import { buildPathTrack, parsePath } from '@/__tests__/helpers/pathBuilder';
import { insertPause, NOISE } from '@/__tests__/helpers/trackBuilder';
import {
  computeReport,
  expectNear,
} from '@/__tests__/unit/analysis/testSupport';
import { getDistanceM } from '@/lib/analysis/geometry';
import {
  compareRides,
  MAX_TIMELINE_STEP_COUNT,
} from '@/lib/analysis/ghost/compareRides';
import { createGhostRacer } from '@/lib/analysis/ghost/ghostRacer';
import {
  areRoutesMatching,
  measureOverlap,
} from '@/lib/analysis/ghost/overlap';
import { MAX_SERIES_POINTS } from '@/lib/analysis/series';

const STRAIGHT = '0,0 4000,0';
const LOOP = '0,0 1000,0 1000,1000 0,1000 0,0';
const RUN_OPTIONS = { seed: 1, numRuns: 3 };

const buildRide = (path, options = {}) =>
  buildPathTrack(parsePath(path), options);
/** At 8 m/s against 10, the ghost loses 1 s in every 4. */
const buildGhost = (path, options = {}) =>
  buildRide(path, { speedMps: 8, seed: 2, ...options });

function raceGhost(fixes, ghostFixes) {
  const racer = createGhostRacer(ghostFixes);
  return fixes.map((fix) => {
    racer.addFix(fix);
    return racer.getGap();
  });
}

describe('createGhostRacer', () => {
  // `expected` maps the rider's seconds to the gap, or to the status without one.
  test.each([
    {
      name: 'a loop',
      ride: LOOP,
      ghost: LOOP,
      expected: { 0: 0, 100: -25, 380: -95 },
    },
    {
      name: 'an out-and-back road',
      ride: '0,0 2000,0 0,0',
      ghost: '0,0 2000,0 0,0',
      expected: { 20: -5, 180: -45, 220: -55, 380: -95 },
    },
    {
      name: 'laps',
      ride: `${LOOP} ${LOOP}`,
      ghost: `${LOOP} ${LOOP}`,
      expected: { 380: -95, 420: -105, 700: -175 },
    },
    {
      name: 'a start before the ghost’s',
      ride: '-500,0 4000,0',
      ghost: STRAIGHT,
      expected: { 20: 'waiting', 150: -25 },
    },
    {
      name: 'a start from a side road',
      ride: '400,300 400,0 4000,0',
      ghost: STRAIGHT,
      expected: { 10: 'waiting', 130: -25 },
    },
    {
      name: 'a start on the last part of the loop',
      ride: `0,800 ${LOOP}`,
      ghost: LOOP,
      expected: { 40: -10, 200: -50 },
    },
    {
      name: 'a start just behind a ghost that idled at its finish',
      ride: `0,100 ${LOOP}`,
      ghost: `${LOOP},300`,
      expected: { 200: -50 },
    },
    {
      name: 'waits at the start',
      ride: '0,0,20 4000,0',
      ghost: '0,0,60 4000,0',
      expected: { 120: -65 },
    },
    {
      name: 'waits at the start of a loop',
      ride: `0,0,20 ${LOOP}`,
      ghost: `0,0,60 ${LOOP}`,
      expected: { 120: -65 },
    },
    {
      name: 'a stop of the ghost',
      ride: STRAIGHT,
      ghost: '0,0 1000,0,60 4000,0',
      expected: { 80: -20, 120: -90 },
    },
    {
      name: 'a detour',
      ride: '0,0 1000,0 1000,200 1400,200 1400,0 4000,0',
      ghost: STRAIGHT,
      expected: { 140: 'routesDiffer', 240: -10 },
    },
  ])('gives the gap for $name', ({ ride, ghost, expected }) => {
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        const gaps = raceGhost(
          buildRide(ride, { seed }),
          buildGhost(ghost, { seed: seed + 1 }),
        );
        for (const [timeS, value] of Object.entries(expected)) {
          if (typeof value === 'string') {
            expect(gaps[timeS]).toEqual({ status: value, gapS: null });
          } else {
            expect(gaps[timeS].status).toBe('racing');
            expectNear(gaps[timeS].gapS, value, 3);
          }
        }
      }),
      RUN_OPTIONS,
    );
  });

  test.each([
    [LOOP, '0,0 0,1000 1000,1000 1000,0 0,0'],
    [STRAIGHT, '4000,0 0,0'],
  ])('never shows a gap once the rider goes against %s', (ghost, ride) => {
    const gaps = raceGhost(buildRide(ride), buildGhost(ghost)).slice(10);
    expect(gaps.filter(({ status }) => status !== 'routesDiffer')).toEqual([]);
  });

  test('leaves out the manual pauses of both rides', () => {
    const fixes = insertPause(buildRide('0,0 1000,0,100 4000,0'), 100, 200);
    const ghostFixes = insertPause(
      buildGhost('0,0 2000,0,300 4000,0'),
      250,
      550,
    );
    expectNear(raceGhost(fixes, ghostFixes)[301].gapS, -75, 3);
  });

  test('is level while both stand at the same spot', () => {
    const path = '0,0,30 1000,0,200 4000,0';
    const gaps = raceGhost(buildRide(path), buildGhost(path));
    expect([20, 170, 250, 325].map((timeS) => gaps[timeS].gapS)).toEqual([
      0, 0, 0, 0,
    ]);
    expectNear(gaps[140].gapS, -15, 2);
    expectNear(gaps[350].gapS, -30, 2);
  });

  test('keeps the gap at the finish, whatever either rider does afterwards', () => {
    const gap = raceGhost(
      buildRide('0,0 5000,0'),
      buildGhost('0,0 4000,0,300'),
    ).at(-1);
    expect(gap.status).toBe('finished');
    expectNear(gap.gapS, -100, 3);
  });
});

describe('overlap', () => {
  test.each([
    ['the same road', STRAIGHT, 100],
    ['a road 40 m away', '0,40 4000,40', 100],
    ['a road 65 m away', '0,65 4000,65', 0],
    ['the other direction', '4000,0 0,0', 0],
    ['a shared 85 %', '0,0 3400,0 3400,600', 85],
    ['a shared 75 %', '0,0 3000,0 3000,1000', 75],
    ['a ride twice as long', '0,0 8000,0', 50],
    ['a long stop off the route', '0,0 4000,0 4000,200,1200', 95],
  ])('is symmetric and weighted by distance for %s', (_, path, expectedPct) => {
    const [a, b] = [buildRide(STRAIGHT), buildGhost(path)].map(
      (fixes) => computeReport(fixes).route,
    );
    expectNear(measureOverlap(a, b), expectedPct, 2);
    expect(measureOverlap(b, a)).toBe(measureOverlap(a, b));
    expect(areRoutesMatching(a, b)).toBe(expectedPct >= 80);
  });

  test('is measured to the line between sparse fixes', () => {
    const ghostFixes = buildGhost(STRAIGHT).filter((_, idx) => idx % 25 === 0);
    expect(compareRides(buildRide(STRAIGHT), ghostFixes).overlapPct).toBe(100);
  });

  test('has no line across a pause', () => {
    const ghostFixes = insertPause(buildGhost(STRAIGHT), 125, 375);
    expectNear(compareRides(buildRide(STRAIGHT), ghostFixes).overlapPct, 52, 2);
  });
});

describe('compareRides', () => {
  test('finds where time was gained and lost', () => {
    const { finalGapS, gainedStretches, lostStretches } = compareRides(
      buildRide('0,0 1000,0,30 4000,0'),
      buildRide('0,0 3000,0,50 4000,0', { seed: 2 }),
    );
    expectNear(finalGapS, -20, 2);
    for (const [stretches, distanceM, gapChangeS] of [
      [lostStretches, 1000, 30],
      [gainedStretches, 3000, -50],
    ]) {
      expect(stretches).toHaveLength(1);
      expectNear(stretches[0].gapChangeS, gapChangeS, 2);
      expectNear(stretches[0].startDistanceM + 200, distanceM, 220);
    }
  });

  test.each([1900, 2000, 2100])(
    'shows no spike where the rider stops at 2000 m and the ghost at %i m',
    (ghostStopM) => {
      const { gapSeries, gainedStretches, lostStretches } = compareRides(
        buildRide('0,0 2000,0,120 4000,0'),
        buildRide(`0,0 ${ghostStopM},0,120 4000,0`, { seed: 2 }),
      );
      expect(Math.max(...gapSeries.values.map(Math.abs))).toBeLessThan(2);
      expect([...gainedStretches, ...lostStretches]).toEqual([]);
    },
  );

  test('moves both dots from the first shared point to the last', () => {
    const { stepS, rider, ghost } = compareRides(
      buildRide('400,0 4000,0'),
      buildGhost(STRAIGHT),
    ).timeline;
    expect(stepS).toBe(1);
    expect(ghost).toHaveLength(rider.length);
    expect(getDistanceM(rider[0], ghost[0])).toBeLessThan(15);
    expectNear(getDistanceM(rider[100], ghost[100]), 200, 15);
    expect(getDistanceM(rider.at(-1), ghost.at(-1))).toBeLessThan(15);
  });

  test('leaves a detour out of the chart', () => {
    const { distancesM, values } = compareRides(
      buildRide('0,0 1000,0 1000,150 1200,150 1200,0 4000,0'),
      buildGhost(STRAIGHT),
    ).gapSeries;
    const unmatchedM = distancesM.filter((_, index) => values[index] === null);
    expectNear(unmatchedM[0], 1050, 30);
    expectNear(unmatchedM.at(-1), 1450, 30);
  });

  test('gives a gap of 0 for a ride against itself', () => {
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        const fixes = buildRide(LOOP, { seed, noise: NOISE.poor });
        const { overlapPct, gapSeries, lostStretches } = compareRides(
          fixes,
          fixes,
        );
        expect(overlapPct).toBe(100);
        expect(Math.max(...gapSeries.values.map(Math.abs))).toBeLessThan(1.5);
        expect(lostStretches).toEqual([]);
      }),
      RUN_OPTIONS,
    );
  });

  test('is JSON-safe and bounded', () => {
    const comparison = compareRides(
      buildRide('0,0 40000,0'),
      buildGhost('0,0 40000,0'),
    );
    expect(JSON.parse(JSON.stringify(comparison))).toEqual(comparison);
    expect(comparison.gapSeries.values.length).toBeLessThanOrEqual(
      MAX_SERIES_POINTS,
    );
    expect(comparison.timeline.rider.length).toBeLessThanOrEqual(
      MAX_TIMELINE_STEP_COUNT + 1,
    );
  });

  test.each([[[]], [buildRide('0,0,60')]])(
    'finds no match with a ride that never moved (%#)',
    (fixes) => {
      const expected = { isRouteMatch: false, overlapPct: 0 };
      expect(compareRides(fixes, buildGhost(LOOP))).toEqual(expected);
      expect(compareRides(buildRide(LOOP), fixes)).toEqual(expected);
      expect(raceGhost(buildRide(LOOP), fixes).at(-1).status).toBe('waiting');
    },
  );
});
