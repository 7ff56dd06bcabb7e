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

const course = createCourse(buildCoursePoints(parsePath('0,0 5000,0')));

const buildFixes = (path) => buildPathTrack(parsePath(path));

function sampleFixes(fixes, overrides = {}) {
  const { positions } = samplePositions({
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
  return { positions, getVisibility };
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

it('has no coordinates from a finish line on the way to the start, until the start', () => {
  const horseshoe = createCourse(
    buildCoursePoints(parsePath('0,0 6000,0 6000,1000 0,1000')),
  );
  const { getVisibility } = sampleFixes(
    buildFixes('3000,1000 0,1000 0,0 1000,0'),
    { tracker: createCourseTracker(horseshoe) },
  );
  expect(getVisibility(0, 295)).toEqual([true]);
  expect(getVisibility(300, 385)).toEqual([false]);
  expect(getVisibility(405, 500)).toEqual([true]);
});

it('has no coordinates on the ride home after only the last part of a loop', () => {
  const loop = createCourse(
    buildCoursePoints(parsePath('0,0 3000,0 0,3000 -3000,0 0,0')),
  );
  const { getVisibility } = sampleFixes(buildFixes('-2000,0 0,0 0,-1000'), {
    tracker: createCourseTracker(loop),
  });
  expect(getVisibility(0, 200)).toEqual([true]);
  expect(getVisibility(215, 300)).toEqual([false]);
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
