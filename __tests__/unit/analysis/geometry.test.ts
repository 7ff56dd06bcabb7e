import * as fc from 'fast-check';

import { getDistanceM, wrapLongitude } from '@/lib/analysis/geometry';

/** Earth-centred coordinates on WGS 84. Over 50 km the chord is within 3 ppm of the geodesic. */
function toCartesian({ lat, lon }) {
  const [phi, lambda] = [lat, lon].map((degrees) => (degrees * Math.PI) / 180);
  const [majorM, minorM] = [6378137, 6356752.314245];
  const normalM =
    majorM ** 2 / Math.hypot(majorM * Math.cos(phi), minorM * Math.sin(phi));
  return [
    normalM * Math.cos(phi) * Math.cos(lambda),
    normalM * Math.cos(phi) * Math.sin(lambda),
    normalM * (minorM / majorM) ** 2 * Math.sin(phi),
  ];
}

const createDegrees = (limit) =>
  fc
    .integer({ min: -limit * 1e5, max: limit * 1e5 })
    .map((value) => value / 1e5);

test('getDistanceM is within 0.01 % of the exact distance', () => {
  fc.assert(
    fc.property(
      createDegrees(75),
      createDegrees(180),
      createDegrees(0.3),
      createDegrees(0.5),
      (lat, lon, latDelta, lonDelta) => {
        const from = { lat, lon };
        const to = { lat: lat + latDelta, lon: wrapLongitude(lon + lonDelta) };
        const exactM = Math.hypot(
          ...toCartesian(from).map(
            (value, axis) => value - toCartesian(to)[axis],
          ),
        );
        expect(Math.abs(getDistanceM(from, to) - exactM)).toBeLessThanOrEqual(
          1e-4 * exactM,
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('getDistanceM crosses the antimeridian', () => {
  expect(
    getDistanceM({ lat: 0, lon: 179.9995 }, { lat: 0, lon: -179.9995 }),
  ).toBeCloseTo(111.32, 2);
});
