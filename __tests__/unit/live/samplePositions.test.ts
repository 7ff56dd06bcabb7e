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
