import { formatNumber, QUANTITIES } from '@/lib/text/quantities';
import type { Units } from '@/types/profile';

/** "25.1 km": a second decimal would be finer than a position every 10 s. */
export function formatCourseDistance(distanceM: number, units: Units): string {
  const { factor, unit } = QUANTITIES.distance[units];
  return `${formatNumber(distanceM * factor, 1)}\u00a0${unit}`;
}
