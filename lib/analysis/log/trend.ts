import { computeSlope } from '@/lib/analysis/numeric';
import type { TrendPoint } from '@/types/log';

export const MAX_TREND_POINTS = 40;
/** Fewer points say more about the wind than about the rider. */
const MIN_FIT_POINT_COUNT = 4;

/** The rise of the least-squares line from the first of `points` to the last. Null if they are too few, or of one day. */
export function computeSpeedChangeMps(
  points: Pick<TrendPoint, 'day' | 'avgSpeedMps'>[],
): number | null {
  if (points.length < MIN_FIT_POINT_COUNT) return null;
  const spanDays = points[points.length - 1].day - points[0].day;
  if (spanDays < 1) return null;
  const slope = computeSlope(
    points,
    ({ day }) => day,
    ({ avgSpeedMps }) => avgSpeedMps,
  );
  return slope * spanDays;
}
