import { daysInWeek } from 'date-fns/constants';
import { useCalendars } from 'expo-localization';
import { useState } from 'react';

import {
  findWeekPageIndex,
  getWeekPageDays,
} from '@/lib/analysis/log/calendar';
import type { LogOverview } from '@/types/log';

/** expo-localization counts weekdays from 1 for Sunday. */
const MONDAY = 2;

/** The log's pages of weeks, and the week that filters its rides for as long as a page has it. */
export function useWeekSelection(overview: LogOverview | undefined) {
  const [{ firstWeekday }] = useCalendars();
  const [startDay, selectWeek] = useState<number>();
  const pages = overview?.rideCount
    ? getWeekPageDays(overview.days, (firstWeekday ?? MONDAY) - 1)
    : [];
  if (startDay === undefined) return { pages, selectWeek };

  if (findWeekPageIndex(pages, startDay) === undefined) selectWeek(undefined);
  const days = { startDay, endDay: startDay + daysInWeek };
  return { pages, selectWeek, days };
}
