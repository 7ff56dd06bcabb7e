import { adjustNoiseForDrift } from '@/lib/analysis/altitudeDrift';
import { findSections } from '@/lib/analysis/altitudeReadings';
import { smoothAltitudes } from '@/lib/analysis/altitudeSmoothing';
import type { MotionColumns } from '@/lib/analysis/motionColumns';
import type { Coroutine } from '@/lib/analysis/coroutine';
import {
  clamp,
  createColumn,
  createInterpolator,
  createWindowDelta,
  getTotal,
} from '@/lib/analysis/numeric';

export const GRADE_WINDOW_M = 100;

const MAX_CHARTED_GAP_M = 1000;
const MIN_HYSTERESIS_M = 0.6;
const MAX_HYSTERESIS_M = 15;
const HYSTERESIS_PER_NOISE = 8;

export interface ElevationColumns {
  hasElevation: boolean;
  /** Smoothed altitude. NaN where it is unknown. */
  altitudeM: Float64Array;
  /** Net height ridden since the start, without changes during pauses, long stops and sensor steps. */
  riseM: Float64Array;
  /** Climbing since the start. */
  gainM: Float64Array;
  /** Rise over distance in the `GRADE_WINDOW_M` around the row, as a fraction. */
  grade: Float64Array;
}

/** Counts each ascent in full, from valley to peak, once it exceeds the hysteresis. */
export function accumulateGainM(
  riseM: Float64Array,
  noiseM: Float64Array,
): Float64Array {
  const gainM = new Float64Array(riseM.length);
  let isAscending = false;
  let extremeRow = 0;
  for (let row = 1; row < riseM.length; row++) {
    const hysteresisM = Math.min(
      MAX_HYSTERESIS_M,
      MIN_HYSTERESIS_M + HYSTERESIS_PER_NOISE * noiseM[row],
    );
    const deltaM = riseM[row] - riseM[extremeRow];
    gainM[row] = gainM[row - 1];
    if (deltaM > (isAscending ? 0 : hysteresisM)) {
      // Credited where it was ridden, so that the difference of two rows is the gain between them.
      for (let index = extremeRow + 1; index <= row; index++) {
        gainM[index] = Math.max(
          gainM[index - 1],
          gainM[extremeRow] + riseM[index] - riseM[extremeRow],
        );
      }
      isAscending = true;
      extremeRow = row;
    } else if (-deltaM > (isAscending ? hysteresisM : 0)) {
      isAscending = false;
      extremeRow = row;
    }
  }
  return gainM;
}

export function computeGrades(
  distanceM: Float64Array,
  riseM: Float64Array,
): Float64Array {
  const getRiseM = createWindowDelta(distanceM, riseM);
  const lastStartM = Math.max(0, getTotal(distanceM) - GRADE_WINDOW_M);
  return createColumn(distanceM.length, (row) => {
    const startM = clamp(distanceM[row] - GRADE_WINDOW_M / 2, 0, lastStartM);
    return getRiseM(startM, startM + GRADE_WINDOW_M) / GRADE_WINDOW_M;
  });
}

type Profile = Pick<ElevationColumns, 'altitudeM' | 'riseM'> & {
  noiseM: Float64Array;
};

function smoothSection({ fixes, distanceM }: MotionColumns, rows: number[]) {
  const distancesM = createColumn(
    rows.length,
    (index) => distanceM[rows[index]],
  );
  const { smoothedM, noiseM } = smoothAltitudes(
    distancesM,
    createColumn(rows.length, (index) => fixes[rows[index]].altM!),
  );
  return { rows, distancesM, smoothedM, noiseM };
}

/** Writes the rows of `profile` from `startRow` up to `endRow`. Their rise continues that of the row before. */
function writeSection(
  profile: Profile,
  { distanceM }: MotionColumns,
  { rows, distancesM, smoothedM, noiseM }: ReturnType<typeof smoothSection>,
  startRow: number,
  endRow: number,
) {
  const getAltitudeM = createInterpolator(distancesM, smoothedM);
  const startRiseM = startRow === 0 ? 0 : profile.riseM[startRow - 1];
  for (let row = startRow, reading = 0; row < endRow; row++) {
    if (reading + 1 < rows.length && rows[reading + 1] === row) reading++;
    const isReading = rows[reading] === row;
    const altitudeM = isReading
      ? smoothedM[reading]
      : getAltitudeM(distanceM[row]);
    profile.riseM[row] = startRiseM + (altitudeM - smoothedM[0]);
    profile.noiseM[row] = noiseM[reading];
    if (
      isReading ||
      Math.abs(distanceM[row] - distancesM[reading]) <= MAX_CHARTED_GAP_M
    )
      profile.altitudeM[row] = altitudeM;
  }
}

export function* computeElevation(
  motion: MotionColumns,
): Coroutine<ElevationColumns> {
  const rowCount = motion.fixes.length;
  const altitudeM = new Float64Array(rowCount).fill(NaN);
  const riseM = new Float64Array(rowCount);
  const noiseM = new Float64Array(rowCount);
  const sections = findSections(motion);

  for (const [index, rows] of sections.entries()) {
    yield;
    const section = smoothSection(motion, rows);
    yield;
    writeSection(
      { altitudeM, riseM, noiseM },
      motion,
      section,
      index === 0 ? 0 : rows[0],
      index + 1 < sections.length ? sections[index + 1][0] : rowCount,
    );
  }

  yield;
  const grade = computeGrades(motion.distanceM, riseM);
  yield;
  for (const rows of sections) adjustNoiseForDrift(motion, rows, grade, noiseM);

  return {
    hasElevation: sections.length > 0,
    altitudeM,
    riseM,
    gainM: accumulateGainM(riseM, noiseM),
    grade,
  };
}
