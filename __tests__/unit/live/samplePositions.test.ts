import { pairs } from 'd3-array';

import {
  buildCoursePoints,
  buildPathTrack,
  parsePath,
} from '@/__tests__/helpers/pathBuilder';
import { insertPause } from '@/__tests__/helpers/trackBuilder';
import { createCourse } from '@/lib/analysis/course/course';
import { createCourseTracker } from '@/lib/analysis/course/courseTracker';
import { samplePositions } from '@/lib/live/samplePositions';

const buildCourse = (path) => createCourse(buildCoursePoints(parsePath(path)));
const course = buildCourse('0,0 5000,0');
const loop = buildCourse('0,0 3000,0 0,3000 -3000,0 0,0');

const buildFixes = (path) => buildPathTrack(parsePath(path));

function sampleFixes(fixes, overrides = {}) {
  const { positions, isComplete } = samplePositions({
    tracker: createCourseTracker(course),
    checkpoint: { nextFixIdx: 0, clockOffsetMs: 0 },
    lastPosition: null,
    fixes,
    rideStatus: 'recording',
    now: fixes.at(-1).t,
    ...overrides,
  });
  const selectBetween = (fromS, toS) =>
    positions.filter(({ t }) => t >= fixes[fromS].t && t <= fixes[toS].t);
  /** The distinct answers to "has coordinates" in a range of seconds. */
  const getVisibility = (fromS, toS) => [
    ...new Set(selectBetween(fromS, toS).map(({ lat }) => lat !== null)),
  ];
  return { positions, isComplete, getVisibility };
}

it('has no coordinates until the rider first reaches the course', () => {
  const { getVisibility } = sampleFixes(buildFixes('0,-1000 0,0 1000,0'));
  expect(getVisibility(0, 88)).toEqual([false]);
  expect(getVisibility(100, 200)).toEqual([true]);
});

it('has coordinates on a detour only within 2 km of the course', () => {
  const { getVisibility } = sampleFixes(
    buildFixes('0,0 1000,0 1000,3000 1100,3000 1100,0'),
  );
  expect(getVisibility(0, 295)).toEqual([true]);
  expect(getVisibility(305, 505)).toEqual([false]);
  expect(getVisibility(515, 710)).toEqual([true]);
});

it('ends at the finish, whatever else is in the delivery', () => {
  const fixes = buildFixes('0,0 6000,0');
  const { positions } = sampleFixes(fixes, { rideStatus: 'finished' });
  expect(positions.at(-1).courseDistanceM).toBe(course.lengthM);
  expect(positions.at(-1).t).toBeLessThanOrEqual(fixes[502].t);
});

it('has no coordinates for a rider who pauses at the finish and resumes near home', () => {
  const fixes = insertPause(buildFixes('0,0 4940,0 4940,1500'), 494, 630);
  expect(sampleFixes(fixes).positions.at(-1)).toMatchObject({
    courseDistanceM: course.lengthM,
    lat: null,
  });
});

describe('a finish line that may be on the way to the start', () => {
  const horseshoe = buildCourse('0,0 6000,0 6000,1000 0,1000');
  const sampleRide = (path, rideStatus = 'recording') =>
    sampleFixes(buildFixes(path), {
      tracker: createCourseTracker(horseshoe),
      rideStatus,
    });

  it('hides coordinates until 300 m after the start, and later off the course', () => {
    const { getVisibility } = sampleRide(
      '3000,1000 0,1000 0,0 1000,0 1000,-1000',
    );
    expect(getVisibility(0, 295)).toEqual([true]);
    expect(getVisibility(300, 425)).toEqual([false]);
    expect(getVisibility(435, 500)).toEqual([true]);
    expect(getVisibility(515, 600)).toEqual([false]);
  });

  it.each([
    ['past the start', '0,0,60 -800,0'],
    ['along a middle part', '500,500 1000,0 4000,0 4000,-500'],
  ])('hides coordinates on a ride home %s', (_, path) => {
    const { positions } = sampleRide(`3000,1000 0,1000 ${path}`);
    const lastVisible = positions.findLast(({ lat }) => lat !== null);
    expect(lastVisible.t - positions[0].t).toBe(290_000);
  });

  it.each([
    ['presses Stop there', '0,1000,30', 'finished'],
    ['presses Stop at the start', '0,1000 0,0,30', 'finished'],
    ['rides away from the start', '0,1000 0,2500', 'recording'],
  ])(
    'is the finish of a rider from a side road who %s',
    (_, path, rideStatus) => {
      const { positions, isComplete } = sampleRide(
        `3000,1500 3000,1000 ${path}`,
        rideStatus,
      );
      expect(isComplete).toBe(true);
      expect(positions.at(-1)).toMatchObject({
        courseDistanceM: horseshoe.lengthM,
        lat: null,
      });
    },
  );
});

it('has no coordinates after leaving the course at the finish line with laps to go', () => {
  const lap = ' 1000,0 1000,1000 -1000,1000 -1000,0 0,0';
  const { getVisibility } = sampleFixes(buildFixes(`0,0${lap} 0,-1000`), {
    tracker: createCourseTracker(buildCourse(`0,0${lap.repeat(3)}`)),
  });
  expect(getVisibility(0, 600)).toEqual([true]);
  expect(getVisibility(615, 700)).toEqual([false]);
});

it('has no coordinates off the course after a continued ride skips to the end of a loop', () => {
  const { getVisibility } = sampleFixes(
    buildFixes('-800,0 0,0 1000,0 1000,-1000'),
    {
      tracker: createCourseTracker(loop, { courseDistanceM: 5000 }),
    },
  );
  expect(getVisibility(195, 280)).toEqual([false]);
});

it('has no coordinates on the ride home after only the last part of a loop', () => {
  const { getVisibility } = sampleFixes(buildFixes('-2000,0 0,0 0,-1000'), {
    tracker: createCourseTracker(loop),
  });
  expect(getVisibility(0, 200)).toEqual([true]);
  expect(getVisibility(215, 300)).toEqual([false]);
});

it('has no coordinates off the course after the last 2 km of a loop and its first', () => {
  const { getVisibility } = sampleFixes(
    buildFixes('-2500,0 1000,0 1000,-1000'),
    {
      tracker: createCourseTracker(loop),
    },
  );
  expect(getVisibility(0, 350)).toEqual([true]);
  expect(getVisibility(365, 450)).toEqual([false]);
});

describe('a repeat after a finish', () => {
  it.each([
    ['away from the course', '5000,0,60 5000,3000'],
    ['back along the course', '5000,0,60 0,0 -1000,0'],
    ['along a middle part', '5000,0 3000,500 3000,0 4000,0 4000,-1000'],
  ])('has no position on a ride home %s', (_, path) => {
    for (const rideStatus of ['recording', 'paused', 'finished'])
      expect(
        sampleFixes(buildFixes(path), { isRepeat: true, rideStatus }).positions,
      ).toEqual([]);
  });

  it('has no position from riding the last kilometres again', () => {
    expect(
      sampleFixes(buildFixes('5000,0 3600,0 5100,0'), { isRepeat: true }),
    ).toMatchObject({ positions: [], isComplete: true });
  });

  it('has no coordinates off the course', () => {
    const { getVisibility } = sampleFixes(buildFixes('0,0 1000,0 1000,-1000'), {
      isRepeat: true,
    });
    expect(getVisibility(35, 100)).toEqual([true]);
    expect(getVisibility(115, 200)).toEqual([false]);
  });

  it('has positions from 300 m after the start', () => {
    const { positions } = sampleFixes(buildFixes('0,-500 0,0,60 5100,0'), {
      isRepeat: true,
    });
    expect(positions[0].index).toBe(0);
    expect(positions[0].courseDistanceM).toBeCloseTo(300, -2);
    expect(positions.at(-1).courseDistanceM).toBe(course.lengthM);
  });
});

it('rounds the numbers that it computes', () => {
  const { positions } = sampleFixes(buildFixes('0,0,20 1003,7'));
  const values = positions.map(({ speedMps, courseDistanceM, pace }) => [
    speedMps,
    courseDistanceM,
    pace,
  ]);
  expect(JSON.stringify(values)).not.toMatch(/\.\d{4}/);
  expect(positions.at(-1).pace.terrainEffort).toBeGreaterThan(1);
});

it('times positions on the phone’s clock', () => {
  const fixes = buildFixes('0,0 500,0');
  const offsetFixes = fixes.map((fix) => ({ ...fix, clockOffsetMs: 90_000 }));
  expect(sampleFixes(offsetFixes).positions.map(({ t }) => t - 90_000)).toEqual(
    sampleFixes(fixes).positions.map(({ t }) => t),
  );
});

it('keeps the interval when fixes come slightly less than 1 s apart', () => {
  const fixes = buildFixes('0,0 500,0').map((fix, idx) => ({
    ...fix,
    t: fix.t - idx,
  }));
  const { positions } = sampleFixes(fixes);
  expect(new Set(pairs(positions, (a, b) => b.t - a.t))).toEqual(
    new Set([9990]),
  );
});
