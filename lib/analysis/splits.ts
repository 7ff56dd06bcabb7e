import type { CleanTrack } from '@/lib/analysis/cleanTrack';
import {
  createWindowDelta,
  divideOrZero,
  getTotal,
} from '@/lib/analysis/numeric';
import type { Split } from '@/types/report';

/** A ride that ends this close to a split's boundary ends with that split, as a full one. */
const BOUNDARY_TOLERANCE_M = 1;

export function computeSplits(
  { distanceM, movingDistanceM, movingS, riseM }: CleanTrack,
  splitLengthM: number,
): Split[] {
  const totalM = getTotal(distanceM);
  const splitCount = Math.ceil((totalM - BOUNDARY_TOLERANCE_M) / splitLengthM);
  const getMovingS = createWindowDelta(distanceM, movingS);
  const getMovingDistanceM = createWindowDelta(distanceM, movingDistanceM);
  const getRiseM = createWindowDelta(distanceM, riseM);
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
      isPartial: lengthM < splitLengthM - BOUNDARY_TOLERANCE_M,
    };
  });
}
