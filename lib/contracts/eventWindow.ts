import { TZDate } from '@date-fns/tz';

import type { CyclingEvent } from '@/lib/contracts/event';

const START_DAYS_AFTER_EVENT = 2;

/** A ride that starts within this time of the last position continues its track. */
export const CONTINUE_WINDOW_MS = 12 * 3_600_000;

/** The first instant at which an event ride can no longer start. */
export function getStartDeadline({
  date,
  timeZone,
}: Pick<CyclingEvent, 'date' | 'timeZone'>): number {
  const [year, month, day] = date.split('-').map(Number);
  const firstClosedDay = day + START_DAYS_AFTER_EVENT + 1;
  return new TZDate(year, month - 1, firstClosedDay, timeZone).getTime();
}
