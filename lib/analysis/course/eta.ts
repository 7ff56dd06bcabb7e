import { range } from 'd3-array';

import { computeGrades } from '@/lib/analysis/elevation';
import { getBearingRad, getValueAt } from '@/lib/analysis/matching/polyline';
import { memoizeByIdentity } from '@/lib/analysis/memoize';
import { accumulateRows, createInterpolator } from '@/lib/analysis/numeric';
import type { Course, Etas, Pace } from '@/types/course';

// A table and not the power model, since riders push harder uphill and brake downhill.
const REFERENCE_GRADES = [-0.08, -0.04, -0.02, 0, 0.02, 0.04, 0.06, 0.1, 0.2];
const REFERENCE_SPEEDS_MPS = [12.4, 11, 9.2, 7.3, 5.5, 4, 3.1, 2.1, 1.2];
const BEND_DELAY_S_PER_RAD = 4;
const BEND_CHORD_M = 50;
const SAMPLE_SPACING_M = 25;
const MAX_INTERVAL_COUNT = 20_000;

function getBendRad(course: Course, distanceM: number): number {
  const beforeRad = getBearingRad(course, distanceM - BEND_CHORD_M, distanceM);
  const afterRad = getBearingRad(course, distanceM, distanceM + BEND_CHORD_M);
  return Math.acos(Math.cos(afterRad - beforeRad));
}

/** The reference rider's time from the start to a distance. */
const getReferenceRide = memoizeByIdentity((course: Course) => {
  if (!course.altM) return null;
  const intervalCount = Math.min(
    Math.ceil(course.lengthM / SAMPLE_SPACING_M),
    MAX_INTERVAL_COUNT,
  );
  const intervalM = course.lengthM / intervalCount;
  const distancesM = new Float64Array(
    range(intervalCount + 1).map((index) => index * intervalM),
  );
  const grades = computeGrades(
    distancesM,
    distancesM.map(createInterpolator(course.distanceM, course.altM)),
  );
  const getSpeedMps = createInterpolator(
    REFERENCE_GRADES,
    REFERENCE_SPEEDS_MPS,
  );
  const timesS = accumulateRows(
    distancesM.length,
    (row) =>
      intervalM / getSpeedMps((grades[row - 1] + grades[row]) / 2) +
      ((BEND_DELAY_S_PER_RAD * intervalM) / BEND_CHORD_M) *
        getBendRad(course, distancesM[row] - intervalM / 2),
  );
  return (distanceM: number) => getValueAt(distancesM, timesS, distanceM);
});

/** The reference rider's time between two distances. Null when the course has no elevation. */
export function getReferenceTimeS(
  course: Course,
  fromDistanceM: number,
  toDistanceM: number,
): number | null {
  const getTimeS = getReferenceRide(course);
  return getTimeS && getTimeS(toDistanceM) - getTimeS(fromDistanceM);
}

/** Moving time between two distances along the course. It is 0 if `toDistanceM` is not ahead. */
export function estimateEtas(
  course: Course,
  fromDistanceM: number,
  toDistanceM: number,
  { recentSpeedMps, terrainEffort }: Pace,
): Etas {
  const endM = Math.max(fromDistanceM, toDistanceM);
  const referenceTimeS = getReferenceTimeS(course, fromDistanceM, endM);
  return {
    etaS: recentSpeedMps ? (endM - fromDistanceM) / recentSpeedMps : null,
    terrainEtaS:
      terrainEffort && referenceTimeS !== null
        ? referenceTimeS / terrainEffort
        : null,
  };
}
