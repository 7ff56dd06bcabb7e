import type { MotionColumns } from '@/lib/analysis/motionColumns';
import { clamp, divideOrZero } from '@/lib/analysis/numeric';

const BLOCK_READING_COUNT = 600;
/** A phone may smooth its altitude, which hides the noise but not the drift. Its accuracy sets a floor. */
const MIN_NOISE_PER_ACCURACY = 0.05;
const DRIFT_LAG = 3;
const NOISE_PER_DRIFT = 3.5;
/** Hills slow a rider and drift does not, so below this correlation of grade and speed the hills are real. */
const MAX_TERRAIN_CORRELATION = -0.5;
const MAX_TERRAIN_NOISE_M = 0.5;

function computeCorrelation(
  rows: number[],
  xs: Float64Array,
  ys: Float64Array,
): number {
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumYY = 0;
  let sumXY = 0;
  for (const row of rows) {
    const x = xs[row] - xs[rows[0]];
    const y = ys[row] - ys[rows[0]];
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumYY += y * y;
    sumXY += x * y;
  }
  const count = rows.length;
  return divideOrZero(
    count * sumXY - sumX * sumY,
    Math.sqrt((count * sumXX - sumX ** 2) * (count * sumYY - sumY ** 2)),
  );
}

/**
 * Standard deviation of one step of the readings' random walk. A second difference at a lag of k
 * has the variance 6 × jitter² + 2k × drift², so two lags separate the drift from the jitter.
 */
function estimateDriftM({ fixes }: MotionColumns, rows: number[]): number {
  const altitudesM = rows.map((row) => fixes[row].altM!);
  const computeVariance = (lag: number) => {
    let sum = 0;
    for (let index = 2 * lag; index < rows.length; index++) {
      const differenceM =
        altitudesM[index] -
        2 * altitudesM[index - lag] +
        altitudesM[index - 2 * lag];
      sum += differenceM * differenceM;
    }
    return divideOrZero(sum, rows.length - 2 * lag);
  };
  const variance = computeVariance(1);
  const variancePerLag =
    (computeVariance(DRIFT_LAG) - variance) / (DRIFT_LAG - 1);
  // Variance that grows faster than the lag is terrain.
  return Math.sqrt(clamp(variancePerLag, 0, variance) / 2);
}

/**
 * Adjusts `noiseM`, which sets the hysteresis of climbing, in place over the section with the readings `rows`:
 * up where a phone's altitude drifts, and down where the speed confirms the hills.
 */
export function adjustNoiseForDrift(
  motion: MotionColumns,
  rows: number[],
  grade: Float64Array,
  noiseM: Float64Array,
) {
  const blockLength = Math.ceil(
    rows.length / Math.ceil(rows.length / BLOCK_READING_COUNT),
  );
  for (let start = 0; start < rows.length; start += blockLength) {
    const block = rows.slice(start, start + blockLength + 1);
    let isTerrain: boolean | undefined;
    // Only a phone reports an accuracy.
    const driftNoiseM =
      motion.fixes[block[0]].accuracyM === null
        ? 0
        : NOISE_PER_DRIFT * estimateDriftM(motion, block);
    for (let row = block[0]; row <= block[block.length - 1]; row++) {
      const floorM =
        MIN_NOISE_PER_ACCURACY * (motion.fixes[row].accuracyM ?? 0);
      noiseM[row] = Math.max(noiseM[row], driftNoiseM, floorM);
      if (noiseM[row] <= MAX_TERRAIN_NOISE_M) continue;
      isTerrain ??=
        computeCorrelation(block, grade, motion.speedMps) <
        MAX_TERRAIN_CORRELATION;
      if (isTerrain) noiseM[row] = MAX_TERRAIN_NOISE_M;
    }
  }
}
