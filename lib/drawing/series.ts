import { bisectLeft } from 'd3-array';

import type { Series } from '@/types/report';

/** Interpolates linearly. Returns null inside a gap, and the end value beyond either end. */
export function getSeriesValueAt(
  { distancesM, values }: Series,
  distanceM: number,
): number | null {
  const index = Math.min(bisectLeft(distancesM, distanceM), values.length - 1);
  if (index <= 0 || distancesM[index] <= distanceM)
    return values[index] ?? null;

  const previous = values[index - 1];
  const next = values[index];
  if (previous === null || next === null) return null;
  const previousM = distancesM[index - 1];
  const fraction = (distanceM - previousM) / (distancesM[index] - previousM);
  return previous + (next - previous) * fraction;
}
