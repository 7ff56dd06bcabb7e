import { clamp, getTotal, roundTo } from '@/lib/analysis/numeric';
import type { Series } from '@/types/report';

export const MAX_SERIES_POINTS = 600;
/** Two rows from each bucket, and the first and the last row. */
const BUCKET_COUNT = MAX_SERIES_POINTS / 2 - 1;

/** Keeps the lowest and the highest value of each stretch of distance. NaN becomes a gap. */
export function createSeries(
  distanceM: Float64Array,
  values: Float64Array,
): Series {
  const bucketLengthM = getTotal(distanceM) / BUCKET_COUNT;
  const rows = new Set<number>();
  for (let row = 0; row < values.length;) {
    if (row === 0) rows.add(row);
    const endM = distanceM[row] + bucketLengthM;
    let minRow = row;
    let maxRow = row;
    for (; row < values.length && distanceM[row] <= endM; row++) {
      if (Number.isNaN(values[minRow])) minRow = maxRow = row;
      else if (values[row] < values[minRow]) minRow = row;
      else if (values[row] > values[maxRow]) maxRow = row;
    }
    rows.add(Math.min(minRow, maxRow)).add(Math.max(minRow, maxRow));
    if (row === values.length) rows.add(row - 1);
  }
  return {
    distancesM: Array.from(rows, (row) => roundTo(distanceM[row], 1)),
    values: Array.from(rows, (row) =>
      Number.isNaN(values[row]) ? null : roundTo(values[row], 2),
    ),
  };
}

/** Running median of three, which removes a single wrong reading and keeps real edges. */
export function applyMedianFilter(values: Float64Array): Float64Array {
  if (values.length < 3) return values;
  return values.map((_, row) => {
    const centre = clamp(row, 1, values.length - 2);
    const before = values[centre - 1];
    const after = values[centre + 1];
    return clamp(
      values[centre],
      Math.min(before, after),
      Math.max(before, after),
    );
  });
}
