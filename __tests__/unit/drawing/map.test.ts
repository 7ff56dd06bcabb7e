import * as fc from 'fast-check';

import { getDistanceM, wrapLongitude } from '@/lib/analysis/geometry';
import {
  containsPoint,
  intersectsBox,
  measureGap,
} from '@/lib/drawing/geometry';
import { splitByGrade } from '@/lib/drawing/grade';
import {
  computeMapAnnotations,
  locateMarkers,
} from '@/lib/drawing/mapAnnotations';
import {
  computeMapLayout,
  computeScaleBar,
  createGradePaths,
} from '@/lib/drawing/mapLayout';
import {
  computeDistanceTicks,
  getRoutePointAt,
  sliceLine,
} from '@/lib/drawing/route';

const SIZE = { width: 256, height: 240 };

/** Each step is [east, north, gradePct], with offsets in hundredths of a degree. */
function createLine(steps, origin = {}) {
  const line = [{ lat: 0, lon: 0, distanceM: 0, gradePct: 0, ...origin }];
  for (const [east, north, gradePct = 0] of steps) {
    const previous = line.at(-1);
    const position = {
      lat: previous.lat + north / 100,
      lon: wrapLongitude(previous.lon + east / 100),
    };
    const distanceM = previous.distanceM + getDistanceM(previous, position);
    line.push({ ...position, distanceM, gradePct });
  }
  return line;
}

function createMap(route, range?) {
  const layout = computeMapLayout(route, 'metric', SIZE);
  return {
    layout,
    ...computeMapAnnotations(layout, range ?? layout.fullRange),
  };
}

const beforePause = createLine([[1, 0]]);
const pauseDistanceM = beforePause[1].distanceM;
const afterPause = createLine([[1, 0]], {
  lon: 0.05,
  distanceM: pauseDistanceM,
});

describe('getRoutePointAt', () => {
  it('never interpolates across a pause', () => {
    const route = [beforePause, [], afterPause];
    expect(getRoutePointAt(route, pauseDistanceM - 1).lon).toBeCloseTo(0.01, 4);
    expect(getRoutePointAt(route, pauseDistanceM + 1).lon).toBeCloseTo(0.05, 4);
  });

  it('clamps to the ends, and returns null for an empty route', () => {
    expect(getRoutePointAt([beforePause], -1)).toBe(beforePause[0]);
    expect(getRoutePointAt([beforePause], 1e9)).toBe(beforePause[1]);
    expect(getRoutePointAt([[]], 0)).toBeNull();
  });

  it('interpolates across the antimeridian', () => {
    const line = createLine([[4, 0]], { lon: 179.99 });
    expect(getRoutePointAt([line], line[1].distanceM / 2).lon).toBeCloseTo(
      -179.99,
      6,
    );
  });
});

describe('sliceLine', () => {
  it('cuts exactly at the ends of the range', () => {
    const line = createLine(Array(3).fill([1, 0]));
    const slice = sliceLine(line, { startDistanceM: 500, endDistanceM: 2000 });
    expect(slice.map(({ distanceM }) => distanceM)).toEqual([
      500,
      line[1].distanceM,
      2000,
    ]);
  });
});

describe('splitByGrade', () => {
  it.each([
    ['a ramp shorter than windowM', [0, 0, 9, 0, 0], 5000, 0],
    ['a steady 6 % climb', [5.9, 6.1, 5.8, 6], 0, 2],
  ])('gives %s one run', (_, grades, windowM, bandIndex) => {
    const points = createLine(grades.map((grade) => [1, 0, grade]));
    expect(splitByGrade([points], windowM)).toEqual([{ bandIndex, points }]);
  });

  it('starts a run at each change of band and at each pause', () => {
    const line = createLine([-8, 2.4, 3, 6, 15].map((grade) => [1, 0, grade]));
    const runs = splitByGrade([beforePause, line], 0);
    expect(runs.map(({ bandIndex }) => bandIndex)).toEqual([0, 0, 1, 2, 3]);
    expect(runs.map(({ points }) => points.length)).toEqual([2, 3, 2, 2, 2]);
  });
});

describe('computeDistanceTicks', () => {
  it('counts whole miles from the start of the range', () => {
    expect(
      computeDistanceTicks(
        { startDistanceM: 500, endDistanceM: 4000 },
        'imperial',
        6,
      ),
    ).toEqual([
      { label: '1', distanceM: expect.closeTo(2109.344) },
      { label: '2', distanceM: expect.closeTo(3718.688) },
    ]);
  });
});

describe('computeScaleBar', () => {
  it.each([
    [10, 'metric', '500 m', 50],
    [19, 'metric', '1 km', 52.63],
    [3, 'imperial', '500 ft', 50.8],
    [70, 'imperial', '2 mi', 45.98],
  ])(
    'at %d m a point in %s units is %s',
    (metresPerPoint, units, label, width) => {
      expect(computeScaleBar(metresPerPoint, units)).toEqual({
        label,
        width: expect.closeTo(width),
      });
    },
  );
});

describe('map layout', () => {
  it.each([[[]], [[[]]], [[createLine([])]], [[createLine([[0, 0]])]]])(
    'is null for the route %j, which has no length',
    (route) => {
      expect(computeMapLayout(route, 'metric', SIZE)).toBeNull();
    },
  );

  it('has the stated scale in both directions at 69° north, across the antimeridian', () => {
    const line = createLine(
      [
        [9, 0],
        [0, 3],
      ],
      { lat: 69, lon: 179.95 },
    );
    const { project, metresPerPoint } = createMap([line]).layout.projection;
    for (const end of [line[0], line[2]]) {
      const drawnM =
        measureGap(project(line[1]), project(end)) * metresPerPoint;
      expect(Math.abs(drawnM / getDistanceM(line[1], end) - 1)).toBeLessThan(
        0.01,
      );
    }
  });

  it('draws no line across a pause', () => {
    const { layout } = createMap([beforePause, afterPause]);
    expect(layout.routePath).toMatch(/^(M[^ML]+L[^ML]+){2}$/);
    expect(createGradePaths(layout, layout.fullRange)[0].path).toBe(
      layout.routePath,
    );
  });

  it('starts a range that begins at a pause where the ride resumed', () => {
    const range = {
      startDistanceM: pauseDistanceM,
      endDistanceM: afterPause[1].distanceM,
    };
    const { layout, endpoints } = createMap([beforePause, afterPause], range);
    expect(endpoints[0].lon).toBeCloseTo(0.05, 6);
    expect(createGradePaths(layout, range)[0].path).toBe(
      layout.projection.createPath([afterPause]),
    );
  });

  it('gives a loop one label', () => {
    const { endpoints } = createMap([
      createLine([
        [5, 0],
        [0, 5],
        [-5, -5],
      ]),
    ]);
    expect(endpoints.map(({ label }) => label)).toEqual(['Start · Finish']);
  });

  it('marks only the outward leg of an out-and-back route', () => {
    const { distanceMarkers, arrows } = createMap([
      createLine([
        [10, 0],
        [-10, 0],
      ]),
    ]);
    expect(distanceMarkers.map(({ label }) => label)).toEqual(['5', '10']);
    expect(new Set(arrows.map(({ angleDeg }) => angleDeg))).toEqual(
      new Set([0]),
    );
  });

  it('points the arrows up on a northbound route', () => {
    const { arrows } = createMap([createLine([[0, 9]])]);
    expect(new Set(arrows.map(({ angleDeg }) => angleDeg))).toEqual(
      new Set([-90]),
    );
  });

  it('keeps any route and its labels in the viewport, with the labels apart', () => {
    const offset = fc.integer({ min: -20, max: 20 }).filter((n) => n !== 0);
    const steps = fc.array(fc.tuple(offset, offset), { minLength: 1 });
    const origin = fc.record({
      lat: fc.integer({ min: -75, max: 75 }),
      lon: fc.constantFrom(-180, -70, 0, 179.95),
    });
    fc.assert(
      fc.property(steps, origin, (...args) => {
        const line = createLine(...args);
        const { layout, endpoints } = createMap([line]);
        const boxes = endpoints.map(({ labelBox }) => labelBox);
        const points = [
          ...line.map(layout.projection.project),
          ...boxes.flatMap((box) => [
            box,
            { x: box.x + box.width, y: box.y + box.height },
          ]),
        ];
        const viewport = { x: 0, y: 0, ...layout.viewport };
        expect(
          points.filter((point) => !containsPoint(viewport, point, 0)),
        ).toEqual([]);
        expect(boxes.length === 2 && intersectsBox(...boxes)).toBe(false);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('locateMarkers', () => {
  const { layout, endpoints } = createMap([
    createLine([
      [5, 0],
      [0, 5],
      [-5, -5],
    ]),
  ]);
  const createMarker = (fraction, label?) => ({
    ...layout.locateDistance(fraction * layout.fullRange.endDistanceM),
    label,
  });

  it('keeps every marker, with no label overlapping another or outside the viewport', () => {
    const stop = fc.tuple(
      fc.nat(100).map((percent) => percent / 100),
      fc.constantFrom('Mill', 'Summit Café', 'Long name '.repeat(8)),
    );
    fc.assert(
      fc.property(fc.array(stop, { maxLength: 50 }), (stops) => {
        const markers = locateMarkers(
          layout,
          stops.map((args) => createMarker(...args)),
        );
        expect(markers).toHaveLength(stops.length);
        const boxes = [...endpoints, ...markers].flatMap(
          ({ labelBox }) => labelBox ?? [],
        );
        for (const box of boxes) {
          expect(boxes.filter((other) => intersectsBox(box, other))).toEqual([
            box,
          ]);
          expect(box.x).toBeGreaterThanOrEqual(0);
          expect(box.x + box.width).toBeLessThanOrEqual(SIZE.width);
        }
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  it('does not move a label for an unlabelled marker', () => {
    const stop = createMarker(0.4, 'Summit Café');
    const [expected] = locateMarkers(layout, [stop]);
    expect(expected.labelBox).toBeDefined();
    for (const cursor of layout.routeSamples) {
      expect(locateMarkers(layout, [stop, cursor])).toEqual([expected, cursor]);
    }
  });
});
