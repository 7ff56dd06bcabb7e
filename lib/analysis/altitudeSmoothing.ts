import {
  accumulateRows,
  clamp,
  createColumn,
  createIntegrator,
  divideOrZero,
  getTotal,
} from '@/lib/analysis/numeric';

const NOISE_WINDOW_RADIUS = 150;
const MIN_RADIUS_M = 15;
const MAX_RADIUS_M = 70;
const RADIUS_PER_NOISE = 70;
/** Standard deviation of a normal variable, in units of its mean absolute value. */
const SIGMA_PER_MEAN_ABSOLUTE = Math.sqrt(Math.PI / 2);

/** Local standard deviation of the readings, from how far each lies off the line between its neighbours. */
function estimateNoiseM(
  distancesM: Float64Array,
  altitudesM: Float64Array,
): Float64Array {
  const residualSumsM = accumulateRows(altitudesM.length - 1, (index) => {
    const weight =
      (distancesM[index] - distancesM[index - 1]) /
      (distancesM[index + 1] - distancesM[index - 1]);
    const expectedM =
      (1 - weight) * altitudesM[index - 1] + weight * altitudesM[index + 1];
    return (
      Math.abs(altitudesM[index] - expectedM) /
      Math.sqrt(2 * (1 - weight + weight * weight))
    );
  });
  return createColumn(altitudesM.length, (index) => {
    const start = Math.max(0, index - NOISE_WINDOW_RADIUS);
    const end = Math.min(residualSumsM.length - 1, index + NOISE_WINDOW_RADIUS);
    return (
      SIGMA_PER_MEAN_ABSOLUTE *
      divideOrZero(residualSumsM[end] - residualSumsM[start], end - start)
    );
  });
}

/**
 * Moving average over the strictly increasing `distancesM`. Its width follows the noise, so a
 * barometer keeps small hills and a phone's GPS altitude invents none.
 */
export function smoothAltitudes(
  distancesM: Float64Array,
  altitudesM: Float64Array,
) {
  const noiseM = estimateNoiseM(distancesM, altitudesM);
  if (altitudesM.length < 3) return { smoothedM: altitudesM, noiseM };
  const getStartArea = createIntegrator(distancesM, altitudesM);
  const getEndArea = createIntegrator(distancesM, altitudesM);
  const firstM = distancesM[0];
  const lastM = getTotal(distancesM);
  const smoothedM = createColumn(distancesM.length, (index) => {
    const distanceM = distancesM[index];
    const fullRadiusM = Math.min(
      MAX_RADIUS_M,
      MIN_RADIUS_M + RADIUS_PER_NOISE * noiseM[index],
    );
    // The window narrows towards either end, where a one-sided average would flatten a slope.
    const radiusM = clamp(
      Math.min(distanceM - firstM, lastM - distanceM),
      fullRadiusM / 4,
      fullRadiusM,
    );
    const startM = Math.max(firstM, distanceM - radiusM);
    const endM = Math.min(lastM, distanceM + radiusM);
    return (getEndArea(endM) - getStartArea(startM)) / (endM - startM);
  });
  return { smoothedM, noiseM };
}
