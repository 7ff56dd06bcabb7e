import { TZDate } from '@date-fns/tz';

import type { CyclingEvent } from '@/lib/contracts/event';

const START_DAYS_AFTER_EVENT = 2;

/** Stored with the event, because `TZDate` needs Intl polyfills on Hermes. */
export function getStartDeadline({
  date,
  timeZone,
}: Pick<CyclingEvent, 'date' | 'timeZone'>): number {
  const [year, month, day] = date.split('-').map(Number);
  const firstClosedDay = day + START_DAYS_AFTER_EVENT + 1;
  return new TZDate(year, month - 1, firstClosedDay, timeZone).getTime();
}
