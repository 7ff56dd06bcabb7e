import { computeGrades } from '@/lib/analysis/elevation';
import { getValueAt } from '@/lib/analysis/matching/polyline';
import { memoizeByIdentity } from '@/lib/analysis/memoize';
import { accumulateRows, createInterpolator } from '@/lib/analysis/numeric';
import type { Course, Etas, Pace } from '@/types/course';

const REFERENCE_GRADES = [-0.08, -0.04, -0.02, 0, 0.02, 0.04, 0.06, 0.1, 0.2];
const REFERENCE_SPEEDS_MPS = [11, 10, 8.7, 7.3, 5.7, 4.3, 3.4, 2.4, 1.4];

const getReferenceTimesS = memoizeByIdentity(({ distanceM, altM }: Course) => {
  if (!altM) return null;
  const getSpeedMps = createInterpolator(
    REFERENCE_GRADES,
    REFERENCE_SPEEDS_MPS,
  );
  const grades = computeGrades(distanceM, altM);
  return accumulateRows(
    distanceM.length,
    (row) => (distanceM[row] - distanceM[row - 1]) / getSpeedMps(grades[row]),
  );
});

/** The reference rider's time between two distances. Null when the course has no elevation. */
export function getReferenceTimeS(
  course: Course,
  fromDistanceM: number,
  toDistanceM: number,
): number | null {
  const timesS = getReferenceTimesS(course);
  return (
    timesS &&
    getValueAt(course.distanceM, timesS, toDistanceM) -
      getValueAt(course.distanceM, timesS, fromDistanceM)
  );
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
