import type { CleanTrack } from '@/lib/analysis/cleanTrack';
import {
  accumulateRows,
  clamp,
  createWindowDelta,
  getTotal,
} from '@/lib/analysis/numeric';

const DESCENT_RADIUS_S = 60;
const MAX_DESCENT_GRADE = -0.005;
const MIN_DESCENT_SPEED_MPS = 13;

// The critical power model of a rider beyond the best: 12.5 W/kg for 1 minute, 8.1 for 5 and 7.1 for an hour.
const MAX_CRITICAL_POWER_W_PER_KG = 7;
const MAX_ANAEROBIC_WORK_J_PER_KG = 330;
/** The model's drag does not fall with weight, so a lighter rider's honest estimate is high for each kg. */
const MIN_SCALED_WEIGHT_KG = 65;
/** The best riders of a greater weight have no more power. */
const MAX_SCALED_WEIGHT_KG = 85;

const LIMIT_PER_MEAN_POWER = 1.3;
/** If the rest of the ride is shorter than this, a typical power stands in for the missing time. */
const MIN_REFERENCE_S = 120;
const TYPICAL_POWER_W_PER_KG = 2;

/** On a fast descent the estimate is a small difference of drag and gravity, so a tuck, thin air or a tailwind adds hundreds of watts. */
function markFastDescents(
  { movingS, distanceM, riseM }: CleanTrack,
  isUnreliable: Uint8Array,
) {
  const getRiseM = createWindowDelta(movingS, riseM);
  const getLengthM = createWindowDelta(movingS, distanceM);
  for (let row = 1; row < movingS.length; row++) {
    if (
      distanceM[row] - distanceM[row - 1] <=
      MIN_DESCENT_SPEED_MPS * (movingS[row] - movingS[row - 1])
    )
      continue;
    const startS = movingS[row - 1] - DESCENT_RADIUS_S;
    const endS = movingS[row] + DESCENT_RADIUS_S;
    if (getRiseM(startS, endS) < MAX_DESCENT_GRADE * getLengthM(startS, endS))
      isUnreliable[row] = 1;
  }
}

/**
 * Marks the whole of each effort that no human could make, from its first row above the critical power to its
 * last. A slipstream, a gale or a motor did much of that work. Rows that are marked already count as 0 W.
 */
function markImpossibleEfforts(
  { clockS }: CleanTrack,
  workJ: Float64Array,
  riderWeightKg: number,
  isUnreliable: Uint8Array,
) {
  const weightKg = clamp(
    riderWeightKg,
    MIN_SCALED_WEIGHT_KG,
    MAX_SCALED_WEIGHT_KG,
  );
  const criticalPowerW = MAX_CRITICAL_POWER_W_PER_KG * weightKg;
  const maxExcessJ = MAX_ANAEROBIC_WORK_J_PER_KG * weightKg;
  let excessJ = 0;
  let isImpossible = false;
  for (let row = 1, startRow = 1; row < workJ.length; row++) {
    const rowExcessJ =
      (isUnreliable[row] ? 0 : workJ[row] - workJ[row - 1]) -
      criticalPowerW * (clockS[row] - clockS[row - 1]);
    excessJ += rowExcessJ;
    if (excessJ <= 0) {
      excessJ = 0;
      isImpossible = false;
      startRow = row + 1;
    } else if (excessJ > maxExcessJ) {
      // The cap lets the effort end soon after the assistance does.
      excessJ = maxExcessJ;
      isImpossible = true;
    }
    if (isImpossible && rowExcessJ > 0) {
      isUnreliable.fill(1, startRow, row + 1);
      startRow = row + 1;
    }
  }
}

/** Where the estimate `workJ` says little about the rider, limits it by the mean power of the rest of the ride. */
export function limitEstimatedWorkJ(
  track: CleanTrack,
  workJ: Float64Array,
  riderWeightKg: number,
): Float64Array {
  const { movingS } = track;
  const isUnreliable = new Uint8Array(workJ.length);
  markFastDescents(track, isUnreliable);
  markImpossibleEfforts(track, workJ, riderWeightKg, isUnreliable);

  let otherJ = getTotal(workJ);
  let otherS = getTotal(movingS);
  for (let row = 1; row < workJ.length; row++) {
    if (!isUnreliable[row]) continue;
    otherJ -= workJ[row] - workJ[row - 1];
    otherS -= movingS[row] - movingS[row - 1];
  }
  const missingS = Math.max(0, MIN_REFERENCE_S - otherS);
  const meanPowerW =
    (otherJ + TYPICAL_POWER_W_PER_KG * riderWeightKg * missingS) /
    (otherS + missingS);
  // Rounding can leave `otherJ` just below 0.
  const limitW = LIMIT_PER_MEAN_POWER * Math.max(0, meanPowerW);
  return accumulateRows(workJ.length, (row) => {
    const rowWorkJ = workJ[row] - workJ[row - 1];
    return isUnreliable[row]
      ? Math.min(rowWorkJ, limitW * (movingS[row] - movingS[row - 1]))
      : rowWorkJ;
  });
}
