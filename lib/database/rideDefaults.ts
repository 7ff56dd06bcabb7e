import { millisecondsInMinute } from 'date-fns/constants';

import { toLocalTimeMs } from '@/lib/analysis/localTime';
import type { Fix } from '@/types/track';

const MAX_FIX_INTERVAL_MS = 10 * millisecondsInMinute;

export function getDefaultRideName(
  startedAt: number,
  utcOffsetMinutes: number,
): string {
  const localHour = new Date(
    toLocalTimeMs(startedAt, utcOffsetMinutes),
  ).getUTCHours();
  if (localHour < 4 || localHour >= 21) return 'Night ride';
  if (localHour < 12) return 'Morning ride';
  return localHour < 17 ? 'Afternoon ride' : 'Evening ride';
}

/** The times of the first and last fix that a neighbour confirms, so that one wrong clock cannot misdate a ride. */
export function findTimeRange(fixes: Fix[]): {
  startedAt: number;
  endedAt: number;
} {
  const isConsecutive = (earlier?: Fix, later?: Fix) =>
    earlier &&
    later &&
    later.t > earlier.t &&
    later.t - earlier.t <= MAX_FIX_INTERVAL_MS;

  const first =
    fixes.find((fix, index) => isConsecutive(fix, fixes[index + 1])) ??
    fixes[0];
  const last =
    fixes.findLast((fix, index) => isConsecutive(fixes[index - 1], fix)) ??
    fixes[fixes.length - 1];
  return { startedAt: first.t, endedAt: Math.max(first.t, last.t) };
}
