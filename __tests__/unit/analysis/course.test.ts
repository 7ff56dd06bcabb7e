import { range } from 'd3-array';
import * as fc from 'fast-check';

import {
  buildCoursePoints,
  parsePath,
  toPosition,
} from '@/__tests__/helpers/pathBuilder';
import {
  buildTrack,
  createLeg,
  NOISE,
  patchFixes,
} from '@/__tests__/helpers/trackBuilder';
import { expectNear } from '@/__tests__/unit/analysis/testSupport';
import {
  createCourse,
  findNearestCourseDistances,
  getCoursePointAt,
} from '@/lib/analysis/course/course';
import { createCourseTracker } from '@/lib/analysis/course/courseTracker';
import { createCourseView } from '@/lib/analysis/course/courseView';
import { estimateEtas } from '@/lib/analysis/course/eta';
import { simplifyCoursePoints } from '@/lib/analysis/course/simplifyCourse';
import { findPasses } from '@/lib/analysis/matching/passes';
import { MAX_ROUTE_POINTS } from '@/lib/analysis/route';
import { MAX_SERIES_POINTS } from '@/lib/analysis/series';

/** 4.8 km flat, then 3 km at 7 %. */
const HILL_LEGS = [createLeg(600, 8), createLeg(1000, 3, 7)];

describe('createCourse', () => {
  test('drops repeated points, and refuses a single position', () => {
    const points = buildCoursePoints(parsePath('0,0 0,0 0,1 300,0 300,400'));
    expect(Array.from(createCourse(points).distanceM, Math.round)).toEqual([
      0, 300, 700,
    ]);
    expect(() => createCourse(points.slice(0, 3))).toThrow(
      'distinct point count (1) must be >= 2',
    );
  });

  test('counts no climbing for noise, a spike or missing altitudes', () => {
    let points = buildTrack(HILL_LEGS, { noise: NOISE.good });
    points = patchFixes(points, 100, 102, () => ({ altM: 0 }));
    points = patchFixes(points, 800, 900, () => ({ altM: null }));
    expectNear(createCourse(points).elevGainM, 210, 10);
  });

  test('keeps the hills of a sparse route', () => {
    const course = createCourse(
      range(9).map((index) => ({
        ...toPosition([1000 * index, 0]),
        altM: 100 + 50 * (index % 2),
      })),
    );
    expectNear(course.elevGainM, 200, 5);
    expectNear(getCoursePointAt(course, 500).altM, 125, 1);
  });

  test('has no profile or terrain ETA without altitudes', () => {
    const course = createCourse(
      buildTrack(HILL_LEGS).map((fix) => ({ ...fix, altM: null })),
    );
    expect(course).toMatchObject({ altM: null, elevGainM: 0 });
    expect(createCourseView(course).elevationSeries).toBeNull();
    expect(
      estimateEtas(course, 0, 800, { recentSpeedMps: 8, terrainEffort: 1 }),
    ).toEqual({ etaS: 100, terrainEtaS: null });
  });
});

test('getCoursePointAt clamps to the ends', () => {
  const points = buildCoursePoints(parsePath('0,0 1000,0'));
  const course = createCourse(points);
  expect(
    [-5, 2000].map((distanceM) => getCoursePointAt(course, distanceM)),
  ).toEqual(points);
});

test('findNearestCourseDistances gives each pass once', () => {
  const course = createCourse(
    buildCoursePoints(parsePath('0,0 400,0 410,0 1000,0 0,0')),
  );
  const findDistancesM = (waypoint) =>
    findNearestCourseDistances(course, toPosition(waypoint)).map(Math.round);
  expect(findDistancesM([405, 30])).toEqual([405, 1595]);
  expect(findDistancesM([950, 0])).toEqual([950, 1050]);
  expect(findDistancesM([405, 101])).toEqual([]);
});

test('findPasses finds every point of any line', () => {
  const coordinateM = fc.integer({ min: -3000, max: 3000 });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(coordinateM, coordinateM), {
        maxLength: 70,
        size: 'max',
      }),
      fc.nat(1000),
      (path, perMille) => {
        const course = createCourse(
          buildCoursePoints([[0, 0], [50, 0], ...path]),
        );
        const position = getCoursePointAt(
          course,
          (course.lengthM * perMille) / 1000,
        );
        const offsetsM = findPasses(course, position, 20).map(
          ({ offsetM }) => offsetM,
        );
        expect(Math.min(...offsetsM)).toBeLessThan(0.01);
      },
    ),
    { seed: 1 },
  );
});

test('a long course keeps its ends, length and climbing when simplified, and has a bounded view', () => {
  const points = buildTrack([...HILL_LEGS, ...HILL_LEGS, ...HILL_LEGS]);
  const simplified = simplifyCoursePoints(points, 300);
  expect(simplified).toHaveLength(300);
  expect([simplified[0], simplified.at(-1)]).toEqual([
    points[0],
    points.at(-1),
  ]);
  expectNear(createCourse(simplified).lengthM, 23_400, 50);
  expectNear(createCourse(simplified).elevGainM, 630, 3);

  const { route, elevationSeries } = createCourseView(createCourse(points));
  expect(route.flat().length).toBeLessThanOrEqual(MAX_ROUTE_POINTS);
  expect(elevationSeries.values.length).toBeLessThanOrEqual(MAX_SERIES_POINTS);
  expectNear(route[0].at(-1).gradePct, 7, 0.3);
});

describe('ETAs', () => {
  function rideCourse(legs) {
    const fixes = buildTrack(legs);
    const course = createCourse(fixes);
    return { course, results: fixes.map(createCourseTracker(course).addFix) };
  }

  test('only the terrain ETA allows for a climb ahead', () => {
    const { course, results } = rideCourse(HILL_LEGS);
    const { courseDistanceM, pace } = results[500];
    const { etaS, terrainEtaS } = estimateEtas(
      course,
      courseDistanceM,
      course.lengthM,
      pace,
    );
    expectNear(etaS, 3800 / 8, 2);
    expectNear(terrainEtaS, 1100, 100);
    expect(estimateEtas(course, courseDistanceM, 1000, pace)).toEqual({
      etaS: 0,
      terrainEtaS: 0,
    });
  });

  test('the recent speed covers the last 10 minutes of moving time, and survives a stop', () => {
    const { results } = rideCourse([
      createLeg(900, 10),
      createLeg(1200, 0),
      createLeg(700, 5),
    ]);
    expectNear(results[2000].pace.recentSpeedMps, 10, 0.1);
    expectNear(
      results[2000].pace.terrainEffort,
      results[890].pace.terrainEffort,
      0.01,
    );
    expectNear(results[2400].pace.recentSpeedMps, 7.5, 0.1);
    expectNear(results[2750].pace.recentSpeedMps, 5, 0.01);
  });

  test('a rider who has not moved has no pace', () => {
    const { results } = rideCourse([createLeg(120, 0), createLeg(60, 8)]);
    expect(results[119]).toMatchObject({
      speedMps: 0,
      pace: { recentSpeedMps: null, terrainEffort: null },
    });
    expectNear(results[140].pace.recentSpeedMps, 8, 0.1);
  });
});
