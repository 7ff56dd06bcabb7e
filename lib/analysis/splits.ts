import type { CleanTrack } from '@/lib/analysis/cleanTrack';
import {
  createInterpolator,
  divideOrZero,
  getTotal,
} from '@/lib/analysis/numeric';
import type { Split } from '@/types/report';

/** A ride that ends within this share of a split of a boundary ends with a full split, so no partial one rounds to 0.00 or 1.00. */
const BOUNDARY_TOLERANCE_SHARE = 0.005;

export function computeSplits(
  { distanceM, movingDistanceM, movingS, riseM }: CleanTrack,
  splitLengthM: number,
): Split[] {
  const totalM = getTotal(distanceM);
  const toleranceM = BOUNDARY_TOLERANCE_SHARE * splitLengthM;
  const splitCount = Math.ceil((totalM - toleranceM) / splitLengthM);
  // Splits follow each other, so one cursor serves both ends.
  const createDelta = (column: Float64Array) => {
    const getValue = createInterpolator(distanceM, column);
    return (startM: number, endM: number) => -getValue(startM) + getValue(endM);
  };
  const getMovingS = createDelta(movingS);
  const getMovingDistanceM = createDelta(movingDistanceM);
  const getRiseM = createDelta(riseM);
  return Array.from({ length: splitCount }, (_, index) => {
    const isLast = index === splitCount - 1;
    // Open ends take in the time spent at the first and the last distance.
    const startM = index === 0 ? -Infinity : index * splitLengthM;
    const endM = isLast ? Infinity : (index + 1) * splitLengthM;
    const lengthM = isLast ? totalM - index * splitLengthM : splitLengthM;
    const durationS = getMovingS(startM, endM);
    return {
      n: index + 1,
      distanceM: lengthM,
      durationS,
      avgSpeedMps: divideOrZero(getMovingDistanceM(startM, endM), durationS),
      elevDeltaM: getRiseM(startM, endM),
      isPartial: lengthM < splitLengthM - toleranceM,
    };
  });
}
