import { mean, sum } from 'd3-array';

export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}

/** A lookup is several times as fast as `**`. */
const POWERS_OF_TEN = Array.from(
  { length: 16 },
  (_, exponent) => 10 ** exponent,
);

export function roundTo(value: number, decimalCount: number): number {
  const scale = POWERS_OF_TEN[decimalCount];
  // Adding 0 turns -0 into 0, which survives JSON.
  return Math.round(value * scale) / scale + 0;
}

/** `numerator / denominator`, or 0 when `denominator` is 0. */
export function divideOrZero(numerator: number, denominator: number): number {
  return denominator > 0 ? numerator / denominator : 0;
}

/** The slope of the least-squares line through the non-empty `items`, or 0 if they share one x. */
export function computeSlope<Item>(
  items: readonly Item[],
  getX: (item: Item) => number,
  getY: (item: Item) => number,
): number {
  const meanX = mean(items, getX)!;
  // Any baseline gives the same slope. This one makes that of a constant y exactly 0.
  const lastY = getY(items[items.length - 1]);
  return divideOrZero(
    sum(items, (item) => (getX(item) - meanX) * (getY(item) - lastY)),
    sum(items, (item) => (getX(item) - meanX) ** 2),
  );
}

/** The final value of a cumulative column, or 0 when it is empty. */
export function getTotal(column: ArrayLike<number>): number {
  return column.length > 0 ? column[column.length - 1] : 0;
}

/**
 * Linear interpolation of `ys` over the non-decreasing, non-empty `xs`, constant beyond their ends.
 * It resumes from the previous query, so a sweep of queries takes linear time in total.
 */
export function createInterpolator(
  xs: ArrayLike<number>,
  ys: ArrayLike<number>,
): (x: number) => number {
  const lastIndex = xs.length - 1;
  if (lastIndex < 1) return () => ys[0];
  let previousEnd = 1;
  return (x) => {
    // Without a JIT each read of a column allocates, so none is repeated.
    let end = previousEnd;
    let startX = xs[end];
    let endX = startX;
    if (endX <= x) {
      do {
        if (end === lastIndex) return ys[(previousEnd = end)];
        startX = endX;
        endX = xs[++end];
      } while (endX <= x);
    } else {
      while ((startX = xs[end - 1]) > x) {
        if (end === 1) return ys[(previousEnd = end) - 1];
        endX = startX;
        end--;
      }
    }
    previousEnd = end;
    const startY = ys[end - 1];
    if (x === startX) return startY;
    return startY + ((ys[end] - startY) * (x - startX)) / (endX - startX);
  };
}

/**
 * Exact area under the linear interpolation of `ys`, from `xs[0]` to an `x` within the strictly
 * increasing `xs`, of which there are at least two. It resumes from the previous query.
 */
export function createIntegrator(
  xs: ArrayLike<number>,
  ys: ArrayLike<number>,
): (x: number) => number {
  const getTrapezoidArea = (start: number) =>
    ((ys[start] + ys[start + 1]) / 2) * (xs[start + 1] - xs[start]);
  const lastStart = xs.length - 2;
  let index = 0;
  let area = 0;
  return (x) => {
    while (index < lastStart && xs[index + 1] <= x)
      area += getTrapezoidArea(index++);
    while (index > 0 && xs[index] > x) area -= getTrapezoidArea(--index);
    const startX = xs[index];
    const startY = ys[index];
    const offset = x - startX;
    const slope = (ys[index + 1] - startY) / (xs[index + 1] - startX);
    return area + offset * (startY + (slope * offset) / 2);
  };
}

/** The change of `ys` between two values of `xs`, for a window that slides along them. */
export function createWindowDelta(
  xs: ArrayLike<number>,
  ys: ArrayLike<number>,
): (startX: number, endX: number) => number {
  const getStartY = createInterpolator(xs, ys);
  const getEndY = createInterpolator(xs, ys);
  return (startX, endX) => getEndY(endX) - getStartY(startX);
}

/** Faster than `map` on a typed array, which boxes each value twice. */
export function createColumn(
  rowCount: number,
  getValue: (row: number) => number,
): Float64Array {
  const column = new Float64Array(rowCount);
  for (let row = 0; row < rowCount; row++) column[row] = getValue(row);
  return column;
}

/** A cumulative column that starts at 0. `getIncrement(row)` covers the interval from `row - 1` to `row`. */
export function accumulateRows(
  rowCount: number,
  getIncrement: (row: number) => number,
): Float64Array {
  const totals = new Float64Array(rowCount);
  for (let row = 1, total = 0; row < rowCount; row++)
    totals[row] = total += getIncrement(row);
  return totals;
}

/** Splits `items` into runs, with a new run wherever `isBreak` holds for two neighbours. */
export function splitRuns<Item>(
  items: readonly Item[],
  isBreak: (previous: Item, item: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  for (let start = 0, end = 1; end <= items.length; end++) {
    if (end < items.length && !isBreak(items[end - 1], items[end])) continue;
    runs.push(items.slice(start, end));
    start = end;
  }
  return runs;
}
