import * as fc from 'fast-check';

import { NOISE } from '@/__tests__/helpers/trackBuilder';
import {
  buildRide,
  LAP,
  LAPS,
  RUN_OPTIONS,
  trackFixes,
} from '@/__tests__/unit/analysis/testCourses';
import { expectNear } from '@/__tests__/unit/analysis/testSupport';

describe('a rider who has not been at the start', () => {
  const LONG_LOOP = '0,0 5000,0 5000,4000 -5000,4000 -5000,0 0,0';
  const HORSESHOE = '0,0 6000,0 6000,1000 0,1000';
  const HORSESHOE_LENGTH_M = 13_000;

  /** Calls `check` with the results of the ride under several seeds of noise. */
  const checkRide = (course, ride, check, savedState = undefined) =>
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        const fixes = buildRide(ride, { seed, noise: NOISE.poor });
        check(trackFixes(course, fixes, savedState));
      }),
      RUN_OPTIONS,
    );
  const getMaxDistanceM = (results) =>
    Math.max(...results.map(({ courseDistanceM }) => courseDistanceM));
  /** The last 100 s of each ride are the first kilometre of the course. */
  function expectStart(results) {
    expectNear(results.at(-51).courseDistanceM, 500, 30);
    expectNear(results.at(-1).courseDistanceM, 1000, 30);
    expect(results.at(-1)).toMatchObject({
      isComplete: false,
      isPastFinish: false,
      isRidingCourse: true,
    });
  }

  test.each([
    ['the middle', LONG_LOOP, '3000,4500 3000,4000 0,4000'],
    ['the middle, past the turn', LONG_LOOP, '3000,4500 3000,4000 -1500,4000'],
    [
      'two parts',
      LONG_LOOP,
      '-3000,4500 -3000,4000 -3500,4000 -3500,0 -1000,0',
    ],
    [
      'the middle, then the first kilometres in reverse,',
      LONG_LOOP,
      '4500,4500 4500,4000 2000,4000 2000,0',
    ],
    ['the last kilometres', HORSESHOE, '3000,1500 3000,1000 0,1000'],
  ])('has no progress while following %s to it', (_, course, approach) =>
    checkRide(course, `${approach} 0,0,30 1000,0`, (results) => {
      expect(getMaxDistanceM(results.slice(0, -100))).toBeLessThan(30);
      expect(results.slice(0, -100).some((r) => r.isRidingCourse)).toBe(false);
      expectStart(results);
    }),
  );

  test.each([
    ['turns off to the start', LONG_LOOP, '2000,4000 0,4000', 245],
    ['rides against the course', LONG_LOOP, '4000,0', 35],
    ['rides on from the finish', HORSESHOE, '3000,1000 0,1000', 345],
  ])(
    'loses the progress of a recording that began on the course and %s',
    (_, course, approach, resetS) =>
      checkRide(course, `${approach} 0,0,30 1000,0`, (results) => {
        expect(results[0].courseDistanceM).toBeGreaterThan(3900);
        expect(getMaxDistanceM(results.slice(resetS, -100))).toBeLessThan(30);
        expectStart(results);
      }),
  );

  test.each([
    ['begins there, towards the start', '4000,4000 0,4000', 10, 10_100],
    [
      'joins, away from the start',
      '-1000,4200 -1000,4000 -3000,4000',
      170,
      16_500,
    ],
    ['joins, from a distant home', '1000,-5000 1000,0 3000,0', 560, 1600],
    [
      'joins, and follows it far',
      '4000,4500 4000,4000 -2000,4000',
      600,
      15_500,
    ],
    [
      'begins there, and takes a detour towards the start',
      '4000,4000 3000,4000 3000,3000 2000,3000 2000,4000 1000,4000',
      430,
      12_300,
    ],
  ])('has progress in mid-course if the ride %s', (_, ride, timeS, expectedM) =>
    checkRide(LONG_LOOP, ride, (results) => {
      results
        .slice(timeS)
        .forEach(({ courseDistanceM }, elapsedS) =>
          expectNear(courseDistanceM, expectedM + 10 * elapsedS, 60),
        );
    }),
  );

  test('finishes at the line if it leads away from the start', () =>
    checkRide('0,0 12000,0', '9000,0 12050,0', (results) =>
      expect(results.at(-1).isComplete).toBe(true),
    ));

  test('is past a finish near the start, and has finished on riding away', () =>
    checkRide(HORSESHOE, '3000,1000 0,1000 0,2500', (results) => {
      expect(results.slice(302).every((r) => r.isPastFinish)).toBe(true);
      expectNear(results[302].courseDistanceM, HORSESHOE_LENGTH_M, 30);
      expect(results.at(-1).isComplete).toBe(true);
    }));

  test.each([
    ['at the start of a loop', LONG_LOOP, '0,0'],
    ['at the start of another course', HORSESHOE, '0,0'],
    ['on a side road to the start', LONG_LOOP, '0,-1000'],
    ['in the last kilometres', LONG_LOOP, '-3000,-500 -3000,0'],
  ])('starts afresh if a continued ride begins %s', (_, course, approach) =>
    checkRide(
      course,
      `${approach} 0,0,30 1000,0`,
      (results) => {
        expect(getMaxDistanceM(results.slice(-125, -100))).toBeLessThan(30);
        expectStart(results);
      },
      { courseDistanceM: 5000 },
    ),
  );

  test.each([
    [LONG_LOOP, 20_000, '-3000,-500 -3000,0 0,0,20'],
    [LAPS, 2400, `-100,0 0,0${LAP},20`],
    [LONG_LOOP, 1000, '0,4000 -3000,4000 -5000,2000 -5000,0 0,0,20'],
  ])(
    'finishes a continued ride that begins further along (%#)',
    (course, courseDistanceM, ride) =>
      checkRide(
        course,
        ride,
        (results) => {
          for (const result of results)
            expect(result.courseDistanceM).toBeGreaterThanOrEqual(
              courseDistanceM,
            );
          expect(results.at(-1).isComplete).toBe(true);
        },
        { courseDistanceM },
      ),
  );
});
