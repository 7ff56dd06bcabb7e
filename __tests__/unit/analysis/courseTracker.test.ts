import * as fc from 'fast-check';

import {
  buildCoursePoints,
  parsePath,
  toPosition,
} from '@/__tests__/helpers/pathBuilder';
import {
  insertGap,
  insertPause,
  NOISE,
  patchFixes,
} from '@/__tests__/helpers/trackBuilder';
import {
  buildCourse,
  buildRide,
  FIGURE_OF_EIGHT,
  LAP,
  LAPS,
  LOLLIPOP,
  LOOP,
  OUT_AND_BACK,
  RUN_OPTIONS,
  SPUR,
  STRAIGHT,
  SWITCHBACKS,
  trackFixes,
} from '@/__tests__/unit/analysis/testCourses';
import { expectNear } from '@/__tests__/unit/analysis/testSupport';
import { createCourse } from '@/lib/analysis/course/course';
import { createCourseTracker } from '@/lib/analysis/course/courseTracker';

describe('a rider who follows the course', () => {
  test.each(
    Object.entries({
      STRAIGHT,
      LOOP,
      OUT_AND_BACK,
      LAPS,
      FIGURE_OF_EIGHT,
      SWITCHBACKS,
      LOLLIPOP,
      SPUR,
    }),
  )(
    'is tracked along %s at any fix rate, and completes it at the finish',
    (_, path) => {
      fc.assert(
        fc.property(
          fc.nat(),
          fc.constantFrom(1, 3, 10, 20),
          (seed, intervalS) => {
            const fixes = buildRide(`${path},20`, { seed, noise: NOISE.poor });
            const { lengthM } = buildCourse(path);
            const results = trackFixes(
              path,
              fixes.filter((_, idx) => idx % intervalS === 0),
            );
            const errorsM = results.map(({ t, courseDistanceM }) =>
              Math.abs(
                courseDistanceM - Math.min(lengthM, (t - fixes[0].t) / 100),
              ),
            );
            expect(Math.max(...errorsM)).toBeLessThan(60);
            expect(results.some(({ isOffCourse }) => isOffCourse)).toBe(false);
            expect(results.at(-1)).toMatchObject({
              isComplete: true,
              courseDistanceM: lengthM,
            });
          },
        ),
        RUN_OPTIONS,
      );
    },
  );

  test('is tracked across the antimeridian', () => {
    const origin = { lat: -16.8, lon: 179.995 };
    const tracker = createCourseTracker(
      createCourse(buildCoursePoints(parsePath(LOOP), origin)),
    );
    const results = buildRide(LOOP, { origin }).map(tracker.addFix);
    expectNear(results[150].courseDistanceM, 1500, 20);
    expect(results.at(-1).isComplete).toBe(true);
  });
});

// `expected` maps seconds, at 10 m/s, to the course distance.
test.each([
  {
    name: 'waits behind the start of a loop',
    course: LOOP,
    ride: '-250,0,300 1000,0',
    expected: { 0: 0, 299: 0, 320: 0, 375: 500 },
  },
  {
    name: 'waits behind the start of laps that end elsewhere',
    course: `${LAPS} 0,-900`,
    ride: '-200,0,60 300,0',
    expected: { 0: 0, 59: 0, 110: 300 },
  },
  {
    name: 'rides to the start along the last kilometres',
    course: LOOP,
    ride: '-1000,900 -1000,0 0,0,60 1000,0',
    expected: { 0: 0, 100: 0, 240: 0, 300: 500 },
  },
  {
    name: 'rides to the start against the first kilometres',
    course: LOOP,
    ride: '1000,800 1000,0 -50,0,60 1000,0',
    expected: { 240: 0, 300: 500 },
  },
  {
    name: 'meets the course and rides against it to the start',
    course: STRAIGHT,
    ride: '1500,500 1500,0 0,0,30 1000,0',
    expected: { 50: 0, 100: 0, 160: 0, 280: 500 },
  },
  {
    name: 'joins the middle from a side road',
    course: STRAIGHT,
    ride: '3000,500 3000,0 4000,0',
    expected: { 50: 0, 80: 3300 },
  },
  {
    name: 'rides from the finish to the start',
    course: STRAIGHT,
    ride: '6000,0,30 0,0,30 1000,0',
    expected: { 650: 0, 710: 500 },
  },
  {
    name: 'crosses the course on the way to the start',
    course: LOOP,
    ride: '0,2000 0,0,30 1000,0',
    expected: { 0: 0, 95: 0, 105: 0, 150: 0, 220: 0, 280: 500 },
  },
  {
    name: 'uses a middle part on the way to the start',
    course: LOOP,
    ride: '800,1000 0,1000 0,0,30 1000,0',
    expected: { 200: 0, 260: 500 },
  },
  {
    name: 'warms up on an out-and-back course',
    course: OUT_AND_BACK,
    ride: '0,0 900,0 0,0,30 1000,0',
    expected: { 200: 0, 260: 500 },
  },
  {
    name: 'rolls back from the line to the end of the queue',
    course: LOOP,
    ride: '0,0 -400,0,60 1000,0',
    expected: { 30: 0, 90: 0, 190: 500 },
  },
  {
    name: 'joins late',
    course: LOOP,
    ride: '1000,500 1000,1000 0,1000',
    expected: { 0: 1500, 100: 2500 },
  },
  {
    name: 'joins the return leg',
    course: OUT_AND_BACK,
    ride: '2800,0 2200,0',
    expected: { 40: 3600 },
  },
  {
    name: 'takes a detour',
    course: STRAIGHT,
    ride: '0,0 1000,0 1000,500 2000,500 2000,0 3000,0',
    expected: { 200: 1000, 305: 2050, 350: 2500 },
  },
  {
    name: 'crosses a later part on a detour',
    course: LOOP,
    ride: '0,0 500,0 500,1500 1500,1500 1500,500 1000,500 1000,1000',
    expected: { 150: 500, 160: 500, 250: 500, 470: 1700 },
  },
  {
    name: 'rides against a later part on a detour',
    course: LOOP,
    ride: '0,0 500,0 500,500 -900,500 -900,1000 800,1000 800,300 1000,300 1000,900',
    expected: { 350: 500, 450: 500, 590: 1700 },
  },
  {
    name: 'takes a short cut',
    course: LOOP,
    ride: '0,0 300,0 300,1000 -1000,1000',
    expected: { 80: 300, 145: 2850, 200: 3400 },
  },
  {
    name: 'turns early',
    course: OUT_AND_BACK,
    ride: '0,0 2000,0 500,0',
    expected: { 250: 4500, 300: 5000 },
  },
  {
    name: 'turns back briefly',
    course: OUT_AND_BACK,
    ride: '0,0 1500,0 1350,0 2500,0',
    expected: { 165: 1350, 200: 1700 },
  },
  {
    name: 'abandons and rides back',
    course: LOOP,
    ride: '0,0 1000,0 1000,900 1000,0 0,0',
    expected: { 250: 1300, 330: 500, 380: 0 },
  },
  {
    name: 'rides a path 80 m beside the course',
    course: STRAIGHT,
    ride: '0,0 0,80 4000,80',
    expected: { 108: 1000, 308: 3000 },
  },
])(
  'a rider who $name has the expected progress and has not finished',
  ({ course, ride, expected }) => {
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        const results = trackFixes(
          course,
          buildRide(ride, { seed, noise: NOISE.poor }),
        );
        for (const [timeS, distanceM] of Object.entries(expected))
          expectNear(results[timeS].courseDistanceM, distanceM, 30);
        expect(results.at(-1).isComplete).toBe(false);
      }),
      RUN_OPTIONS,
    );
  },
);

test.each([
  ['a late start', LOOP, '500,1000 -1000,1000 -1000,0 0,0'],
  ['a short cut', LOOP, '0,0 1000,0 1000,500 -1000,500 -1000,0 0,0'],
  ['an early turn', OUT_AND_BACK, '0,0 2000,0 0,0'],
  ['an approach along the last part', LOOP, `-1000,900 -1000,0 ${LOOP}`],
])(
  'the course is complete after %s, and stays so on the ride home',
  (_, course, ride) => {
    expect(
      trackFixes(course, buildRide(`${ride} 0,-3000`)).at(-1),
    ).toMatchObject({
      isComplete: true,
      courseDistanceM: buildCourse(course).lengthM,
    });
  },
);

describe('a finish line just before the end of the course', () => {
  test.each([
    ['stops there', '0,0 2940,0,60'],
    ['turns off', '0,0 2940,0 2940,300'],
    ['turns back', '0,0 2940,0 2700,0'],
  ])('completes the course for a rider who %s', (_, ride) => {
    expect(trackFixes('0,0 3000,0', buildRide(ride)).at(-1).isComplete).toBe(
      true,
    );
  });

  test('completes the course for a rider who pauses there and resumes elsewhere', () => {
    const fixes = insertPause(buildRide('0,0 2940,0 2940,1500'), 294, 430);
    expect(trackFixes('0,0 3000,0', fixes).at(-1).isComplete).toBe(true);
  });

  test('a stop 150 m before the end is no finish', () => {
    const fixes = buildRide('0,0 2850,0,300', { noise: NOISE.poor });
    expect(trackFixes('0,0 3000,0', fixes).at(-1).isComplete).toBe(false);
  });
});

describe('signal gaps', () => {
  test.each([
    ['the end of a lap', LAPS, 160, 260],
    ['more than a lap', LAPS, 100, 350],
    ['the turn', OUT_AND_BACK, 200, 360],
    ['a crossing', FIGURE_OF_EIGHT, 80, 500],
  ])(
    'progress is right at once after a gap across %s',
    (_, path, lastIdx, nextIdx) => {
      const results = trackFixes(
        path,
        insertGap(buildRide(path), lastIdx, nextIdx),
      );
      const next = results.find(({ t }) => t > results[lastIdx].t);
      expectNear(next.courseDistanceM, (next.t - results[0].t) / 100, 30);
    },
  );

  test('a gap across the finish completes the course', () => {
    const fixes = insertGap(buildRide('0,0 7000,0'), 590, 620);
    expect(trackFixes(STRAIGHT, fixes)[591].isComplete).toBe(true);
  });

  test('a pause adds no lap', () => {
    const fixes = insertPause(buildRide('0,0 300,0,200 300,400'), 30, 245);
    expectNear(trackFixes(LAPS, fixes).at(-1).courseDistanceM, 700, 30);
  });
});

describe('wrong positions', () => {
  const moveToFinish = () => toPosition([6000, 0]);

  test('a spike neither moves progress nor completes the course', () => {
    const results = trackFixes(
      STRAIGHT,
      patchFixes(buildRide('0,0 5000,0'), 400, 403, moveToFinish),
    );
    expectNear(results[402].courseDistanceM, 3990, 20);
    expect(results.at(-1).isComplete).toBe(false);
  });

  test('a cached first fix on the course does not count as reaching it', () => {
    const fixes = patchFixes(buildRide('0,1000,60'), 0, 1, moveToFinish);
    expect(trackFixes(STRAIGHT, fixes).at(-1)).toMatchObject({
      hasReachedCourse: false,
      courseDistanceM: 0,
    });
  });

  test('a wrong first fix of a continued ride does not complete the course', () => {
    const fixes = patchFixes(buildRide('3000,0 4000,0'), 0, 3, () => ({
      ...moveToFinish(),
      speedMps: 0,
    }));
    const last = trackFixes(STRAIGHT, fixes, { courseDistanceM: 3000 }).at(-1);
    expectNear(last.courseDistanceM, 4000, 20);
    expect(last.isComplete).toBe(false);
  });
});

test('reports the distance bands, and whether the course was reached', () => {
  const results = trackFixes(STRAIGHT, buildRide('0,2500 0,0 500,0 500,2500'));
  const getFlags = (timeS) => {
    const { isOffCourse, isFarFromCourse, hasReachedCourse } = results[timeS];
    return [isOffCourse, isFarFromCourse, hasReachedCourse];
  };
  expect([48, 52, 238, 242, 312, 502].map(getFlags)).toEqual([
    [true, true, false],
    [true, false, false],
    [true, false, false],
    [false, false, true],
    [true, false, true],
    [true, true, true],
  ]);
});

describe('saved state', () => {
  test('continues from JSON at any fix', () => {
    const fixes = buildRide(LAPS);
    const expected = trackFixes(LAPS, fixes)[580];
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 570 }), (splitIdx) => {
        const tracker = createCourseTracker(buildCourse(LAPS));
        fixes.slice(0, splitIdx).forEach(tracker.addFix);
        const state = JSON.parse(JSON.stringify(tracker.getState()));
        const actual = trackFixes(LAPS, fixes.slice(splitIdx, 581), state).at(
          -1,
        );
        expectNear(actual.courseDistanceM, expected.courseDistanceM, 0.01);
        expectNear(
          actual.pace.recentSpeedMps,
          expected.pace.recentSpeedMps,
          0.1,
        );
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  test.each([
    [LAPS, 2400, '300,200 300,400', 2700],
    [OUT_AND_BACK, 5000, '900,0 500,0', 5500],
    [LOOP, 5500, '-400,0 -100,0', 5900],
  ])(
    'continues from a course distance alone (%#)',
    (course, courseDistanceM, ride, expectedM) => {
      expectNear(
        trackFixes(course, buildRide(ride), { courseDistanceM }).at(-1)
          .courseDistanceM,
        expectedM,
        20,
      );
    },
  );

  test('continues exactly from a final state and its fixes', () => {
    const course = buildCourse(LAPS);
    const cleanFixes = buildRide(LAPS, { noise: NOISE.good });
    const idx = fc.nat({ max: 570 });
    fc.assert(
      fc.property(idx, idx, fc.nat({ max: 40 }), (spikeIdx, pauseIdx, lag) => {
        // The first fixes after the pause are a cached position.
        const fixes = cleanFixes.map((fix, index) => ({
          ...fix,
          isAfterPause: index === pauseIdx,
          lat:
            fix.lat +
            ([spikeIdx, pauseIdx, pauseIdx + 1].includes(index) ? 0.003 : 0),
        }));
        const savedFixes = fixes.splice(0, pauseIdx + lag);
        const saved = createCourseTracker(course);
        savedFixes.forEach(saved.addFix);
        fc.pre(saved.isStateFinal());
        const state = JSON.parse(JSON.stringify(saved.getState()));
        const restored = createCourseTracker(course, state);
        restored.skipFixes(savedFixes.slice(0, spikeIdx));
        restored.skipFixes(savedFixes.slice(spikeIdx));
        expect(restored.getProgress()).toEqual(saved.getProgress());
        expect(fixes.map(restored.addFix)).toEqual(fixes.map(saved.addFix));
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  test('does not grow with the ride', () => {
    const path = `0,0${LAP.repeat(30)}`;
    const tracker = createCourseTracker(buildCourse(path));
    buildRide(path).slice(0, 5901).forEach(tracker.addFix);
    expectNear(tracker.getState().courseDistanceM, 59_000, 30);
    expect(JSON.stringify(tracker.getState()).length).toBeLessThan(4000);
  });
});
