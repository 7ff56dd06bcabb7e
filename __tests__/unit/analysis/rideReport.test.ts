import {
  buildTrack,
  createLeg,
  NOISE,
  patchFixes,
} from '@/__tests__/helpers/trackBuilder';
import {
  computeReport,
  expectNear,
} from '@/__tests__/unit/analysis/testSupport';
import { offsetPosition } from '@/dev/routes/offsetPosition';
import { getDistanceM } from '@/lib/analysis/geometry';
import { MAX_ROUTE_POINTS } from '@/lib/analysis/route';
import { MAX_SERIES_POINTS } from '@/lib/analysis/series';
import {
  createThumbnail,
  MAX_THUMBNAIL_POINTS,
} from '@/lib/analysis/thumbnail';

test.each([0, 1, 2, 300])(
  'reports zeros for %d stationary fixes',
  (fixCount) => {
    const report = computeReport(
      buildTrack([createLeg(300, 0)], { noise: NOISE.good }).slice(0, fixCount),
    );
    expect(report).toMatchObject({
      summary: {
        distanceM: 0,
        elevGainM: 0,
        avgSpeedMps: 0,
        maxSpeedMps: 0,
        avgPowerW: 0,
      },
      splits: { metric: [], imperial: [] },
      climbs: [],
      bestEfforts: [],
    });
    expect(createThumbnail(report.route).flat()).toHaveLength(
      Math.min(1, fixCount),
    );
    expect(JSON.parse(JSON.stringify(report))).toEqual(report);
  },
);

test('splits by kilometre and by mile in moving time, and marks the partial split', () => {
  const { splits } = computeReport(
    buildTrack([createLeg(150, 10), createLeg(100, 0), createLeg(200, 5, 4)]),
  );
  const toRow = (split) => [
    split.n,
    ...[split.distanceM, split.durationS, Math.abs(split.elevDeltaM)].map(
      Math.round,
    ),
    split.isPartial,
  ];
  expect(splits.metric.map(toRow)).toEqual([
    [1, 1000, 100, 0, false],
    [2, 1000, 155, 20, false],
    [3, 500, 100, 20, true],
  ]);
  expect(splits.imperial.map(toRow)).toEqual([
    [1, 1609, 177, 4, false],
    [2, 891, 178, 36, true],
  ]);
});

test.each([
  ['metric', 1996, [false, false]],
  ['metric', 2004, [false, false]],
  ['metric', 2007, [false, false, true]],
  ['imperial', 1602, [false]],
  ['imperial', 1616, [false]],
  ['imperial', 1599, [true]],
])(
  'has no partial %s split that rounds to 0.00 or 1.00 in a ride of %d m',
  (units, distanceM, expectedFlags) => {
    const { splits } = computeReport(
      buildTrack([createLeg(200, distanceM / 200)]),
    );
    expect(splits[units].map((split) => split.isPartial)).toEqual(
      expectedFlags,
    );
  },
);

test('bounds the series of a long ride and keeps their peaks', () => {
  const { summary, speedSeries, elevationSeries } = computeReport(
    buildTrack([
      createLeg(5000, 8),
      createLeg(40, 8, 5),
      createLeg(3, 10.5, -5),
      createLeg(36, 8, -5),
      createLeg(5000, 8),
    ]),
  );
  expect(speedSeries.values.length).toBeLessThanOrEqual(MAX_SERIES_POINTS);
  expect(elevationSeries.values.length).toBeLessThanOrEqual(MAX_SERIES_POINTS);
  expect(Math.max(...speedSeries.values)).toBe(10.5);
  expect(summary.maxSpeedMps).toBe(10.5);
  expectNear(Math.max(...elevationSeries.values), 266, 0.5);
});

test('keeps the corner of a long route, in the thumbnail too', () => {
  const fixes = buildTrack([createLeg(6000, 8)]);
  const getPosition = (idx) =>
    offsetPosition(
      fixes[0],
      8 * Math.min(idx, 2503),
      8 * Math.max(0, idx - 2503),
    );
  const { route } = computeReport(
    patchFixes(fixes, 0, 6001, (_, idx) => getPosition(idx)),
  );
  for (const [line] of [route, createThumbnail(route)]) {
    expect(
      Math.min(...line.map((point) => getDistanceM(point, getPosition(2503)))),
    ).toBeLessThan(1);
  }
});

test('bounds the route and the thumbnail of a ride with 600 pauses', () => {
  const fixes = patchFixes(
    buildTrack([createLeg(6000, 8)]),
    0,
    6001,
    (_, idx) => ({ isAfterPause: idx % 10 === 0 }),
  );
  const { route } = computeReport(fixes);
  expect(route.flat().length).toBeLessThanOrEqual(MAX_ROUTE_POINTS);
  expect(createThumbnail(route).flat().length).toBeLessThanOrEqual(
    MAX_THUMBNAIL_POINTS,
  );
});
