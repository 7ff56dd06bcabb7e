import type { CleanTrack } from '@/lib/analysis/cleanTrack';
import {
  accumulateRows,
  createWindowDelta,
  divideOrZero,
  getTotal,
} from '@/lib/analysis/numeric';

const DESCENT_RADIUS_S = 60;
const MAX_DESCENT_GRADE = -0.005;
const MIN_DESCENT_SPEED_MPS = 13;
const DESCENT_POWER_FACTOR = 1.3;

/**
 * On a fast descent the estimate is a small difference of drag and gravity, so a tuck, thin air or
 * a tailwind adds hundreds of watts. There it is limited by the mean power of the rest of the ride.
 */
export function limitDescentWorkJ(
  { movingS, distanceM, riseM }: CleanTrack,
  workJ: Float64Array,
): Float64Array {
  const getRiseM = createWindowDelta(movingS, riseM);
  const getLengthM = createWindowDelta(movingS, distanceM);
  const isFastDescent = new Uint8Array(workJ.length);
  let otherJ = getTotal(workJ);
  let otherS = getTotal(movingS);
  for (let row = 1; row < workJ.length; row++) {
    const intervalS = movingS[row] - movingS[row - 1];
    const startS = movingS[row - 1] - DESCENT_RADIUS_S;
    const endS = movingS[row] + DESCENT_RADIUS_S;
    if (
      distanceM[row] - distanceM[row - 1] <=
        MIN_DESCENT_SPEED_MPS * intervalS ||
      getRiseM(startS, endS) >= MAX_DESCENT_GRADE * getLengthM(startS, endS)
    )
      continue;
    isFastDescent[row] = 1;
    otherJ -= workJ[row] - workJ[row - 1];
    otherS -= intervalS;
  }
  const limitW = DESCENT_POWER_FACTOR * divideOrZero(otherJ, otherS);
  return accumulateRows(workJ.length, (row) =>
    Math.min(
      workJ[row] - workJ[row - 1],
      isFastDescent[row]
        ? limitW * (movingS[row] - movingS[row - 1])
        : Infinity,
    ),
  );
}
