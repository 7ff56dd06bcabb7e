import { deviation, max, pairs, sum } from 'd3-array';
import * as fc from 'fast-check';

import { BUILT_IN_ROUTES } from '@/dev/routes/builtInRoutes';
import { convertCourseToRoad } from '@/dev/routes/convertCourseToRoad';
import { generateLocations } from '@/dev/routes/generateLocations';
import { generateRoad, getRoadPoint } from '@/dev/routes/generateRoad';
import { createCorrelatedNoise, createRandom } from '@/dev/routes/random';
import { FLAT_ROAD, HILLY_LOOP } from '@/dev/routes/roadPlans';
import { simulateRide } from '@/dev/routes/simulateMotion';
import { createCourse } from '@/lib/analysis/course/course';
import { getDistanceM } from '@/lib/analysis/geometry';
import { decodeCourse, encodeCourse } from '@/lib/contracts/courseCodec';

function simulateRoute(routeId) {
  const { roadPlan, simulateMotion } = BUILT_IN_ROUTES[routeId];
  const road = generateRoad(roadPlan);
  return { road, motion: simulateMotion(road) };
}

test('correlated noise has the requested standard deviation', () => {
  const sampleNoise = createCorrelatedNoise(createRandom(1), 2, 25);
  const samples = Array.from({ length: 200_000 }, sampleNoise);
  expect(deviation(samples) / 2).toBeCloseTo(1, 1);
});

test('the flat road measures 5,000 m', () => {
  const { points } = generateRoad(FLAT_ROAD);
  expect(sum(pairs(points, getDistanceM))).toBeCloseTo(5000, 1);
});

test('a loop keeps its length and ends at its start, for any seed', () => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const { points } = generateRoad({ ...HILLY_LOOP, seed });
      expect(sum(pairs(points, getDistanceM))).toBeCloseTo(25_000, 0);
      expect(getDistanceM(points[0], points.at(-1))).toBeLessThan(10);
      expect(points.at(-1).altM).toBeCloseTo(points[0].altM, 1);
    }),
    { seed: 1, numRuns: 5 },
  );
});

test.each(Object.keys(BUILT_IN_ROUTES))(
  '%s is ridden to its end at plausible speeds and accelerations',
  (routeId) => {
    const { road, motion } = simulateRoute(routeId);
    const speedsMps = motion.map((sample) => sample.speedMps);
    expect(motion.at(-1).distanceM).toBe(road.lengthM);
    expect(max(speedsMps)).toBeLessThanOrEqual(17);
    expect(max(pairs(speedsMps, (a, b) => Math.abs(b - a)))).toBeLessThan(3);
  },
);

test('climb-1km gains 60 m in 300 s', () => {
  const { road, motion } = simulateRoute('climb-1km');
  const climbSamples = motion.filter(
    ({ distanceM }) => distanceM >= 1000 && distanceM < 2000,
  );
  expect(climbSamples).toHaveLength(300);
  expect(
    getRoadPoint(road, 2000).altM - getRoadPoint(road, 1000).altM,
  ).toBeCloseTo(60);
});

test('generateLocations returns durationS locations at 1 Hz that depend only on the seed', () => {
  const options = { seed: 3, durationS: 4000, startTimestamp: 5000 };
  const locations = generateLocations(options);
  expect(locations).toHaveLength(4000);
  expect(locations.at(-1).timestamp).toBe(5000 + 3999 * 1000);
  expect(generateLocations(options).at(-1)).toEqual(locations.at(-1));
  expect(generateLocations({ ...options, seed: 4 }).at(-1)).not.toEqual(
    locations.at(-1),
  );
});

test('a stored course takes as long to ride as the road that it came from, within 2 %', () => {
  const getDurationS = (road) =>
    simulateRide(road, { seed: 1, powerW: 180 }).length;
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const road = generateRoad({ ...HILLY_LOOP, seed });
      const course = createCourse(decodeCourse(encodeCourse(road.points)));
      const ratio =
        getDurationS(convertCourseToRoad(course)) / getDurationS(road);
      expect(Math.abs(ratio - 1)).toBeLessThan(0.02);
    }),
    { seed: 1, numRuns: 3 },
  );
});
