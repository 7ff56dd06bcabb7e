import * as fc from 'fast-check';

import { offsetPosition } from '@/dev/routes/offsetPosition';
import { getMetresPerDegree } from '@/lib/analysis/geometry';
import {
  findPasses,
  hasPass,
  MIN_PROMINENCE_M,
  projectPosition,
} from '@/lib/analysis/matching/passes';
import { createPolyline } from '@/lib/analysis/matching/polyline';

/** The definition of a pass, applied to every segment. */
function findPassesExhaustively(line, position, radiusM) {
  const scale = getMetresPerDegree(position.lat);
  const passes = [];
  let peakOffsetM = Infinity;
  for (let row = 0; row + 1 < line.lat.length; row++) {
    if (line.distanceM[row] === line.distanceM[row + 1]) continue;
    const { startOffsetM, ...pass } = projectPosition(
      line,
      row,
      position,
      scale,
    );
    peakOffsetM =
      pass.offsetM > radiusM ? Infinity : Math.max(peakOffsetM, startOffsetM);
    if (pass.offsetM > radiusM) continue;
    const lastOffsetM = passes.at(-1)?.offsetM ?? 0;
    if (peakOffsetM < Math.max(lastOffsetM, pass.offsetM) + MIN_PROMINENCE_M) {
      if (pass.offsetM >= lastOffsetM) continue;
      passes.pop();
    }
    passes.push(pass);
    peakOffsetM = pass.offsetM;
  }
  return passes;
}

const arcArbitrary = fc.record({
  segmentCount: fc.integer({ min: 1, max: 40 }),
  segmentLengthM: fc.constantFrom(0, 2, 7, 60),
  turnRad: fc.constantFrom(0, 0.02, -0.1, 0.4, -1.3, 3),
  breakLengthM: fc.constantFrom(0, 0, 0, 12, -30, 150),
});

function buildLine(origin, arcs) {
  const positions = [origin];
  const distancesM = [0];
  let headingRad = 1;
  const addRow = (displacementM, lengthM) => {
    positions.push(
      offsetPosition(
        positions.at(-1),
        displacementM * Math.sin(headingRad),
        displacementM * Math.cos(headingRad),
      ),
    );
    distancesM.push(distancesM.at(-1) + lengthM);
  };
  for (const { segmentCount, segmentLengthM, turnRad, breakLengthM } of arcs) {
    if (breakLengthM !== 0) addRow(breakLengthM, 0);
    for (let index = 0; index < segmentCount; index++) {
      headingRad += turnRad;
      addRow(segmentLengthM, Math.max(1, segmentLengthM));
    }
  }
  return createPolyline(positions, distancesM);
}

test('findPasses and hasPass agree with a search of every segment', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(
        { lat: 46, lon: 11 },
        { lat: -17, lon: 179.9995 },
        { lat: 78, lon: 0 },
      ),
      fc.array(arcArbitrary, { minLength: 1, maxLength: 8 }),
      fc.constantFrom(20, 50, 300),
      fc.constantFrom(1.3, 17.1, 83.7),
      (origin, arcs, radiusM, offsetM) => {
        const line = buildLine(origin, arcs);
        for (let row = 0; row < line.lat.length; row += 3) {
          const position = offsetPosition(
            { lat: line.lat[row], lon: line.lon[row] },
            offsetM * Math.sin(row + 0.123),
            offsetM * Math.cos(row + 0.123),
          );
          const expected = findPassesExhaustively(line, position, radiusM);
          expect(findPasses(line, position, radiusM)).toEqual(expected);
          expect(hasPass(line, position, radiusM)).toBe(expected.length > 0);
        }
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
