import { clamp, createColumn, getTotal, roundTo } from '@/lib/analysis/numeric';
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
  const rowCount = values.length;
  const rows = rowCount > 0 ? [0] : [];
  const addRow = (row: number) => row > rows[rows.length - 1] && rows.push(row);
  for (let row = 0; row < rowCount;) {
    const endM = distanceM[row] + bucketLengthM;
    let minRow = row;
    let maxRow = row;
    let minValue = NaN;
    let maxValue = NaN;
    for (; row < rowCount && distanceM[row] <= endM; row++) {
      const value = values[row];
      if (value < minValue) {
        minRow = row;
        minValue = value;
      } else if (value > maxValue) {
        maxRow = row;
        maxValue = value;
      } else if (Number.isNaN(minValue)) {
        minRow = maxRow = row;
        minValue = maxValue = value;
      }
    }
    addRow(Math.min(minRow, maxRow));
    addRow(Math.max(minRow, maxRow));
  }
  addRow(rowCount - 1);
  return {
    distancesM: rows.map((row) => roundTo(distanceM[row], 1)),
    values: rows.map((row) =>
      Number.isNaN(values[row]) ? null : roundTo(values[row], 2),
    ),
  };
}

/** Running median of three, which removes a single wrong reading and keeps real edges. */
export function applyMedianFilter(values: Float64Array): Float64Array {
  if (values.length < 3) return values;
  const lastCentre = values.length - 2;
  return createColumn(values.length, (row) => {
    const centre = clamp(row, 1, lastCentre);
    const before = values[centre - 1];
    const after = values[centre + 1];
    return clamp(
      values[centre],
      Math.min(before, after),
      Math.max(before, after),
    );
  });
}
