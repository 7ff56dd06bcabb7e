import { range } from 'd3-array';
import { daysInWeek, millisecondsInDay } from 'date-fns/constants';

import { toLocalTimeMs } from '@/lib/analysis/localTime';
import type { DayRange, LocalStart } from '@/types/log';

/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;
const DAYS_PER_PAGE = 13 * daysInWeek;

/** Days since 1970-01-01 where the ride began, with the time of day as the fraction. The phone's time zone plays no part. */
export function getLocalDay({
  startedAt,
  utcOffsetMinutes,
}: LocalStart): number {
  return toLocalTimeMs(startedAt, utcOffsetMinutes) / millisecondsInDay;
}

/** `firstWeekday` is 0 for Sunday. */
function getWeekStartDay(day: number, firstWeekday: number): number {
  const shift = EPOCH_WEEKDAY - firstWeekday;
  return Math.floor((day + shift) / daysInWeek) * daysInWeek - shift;
}

/** Pages of 13 whole weeks that cover `days`, oldest first. The last one ends with the last week. */
export function getWeekPageDays(
  days: DayRange,
  firstWeekday: number,
): DayRange[] {
  const lastEndDay =
    getWeekStartDay(days.endDay - 1, firstWeekday) + daysInWeek;
  return range(lastEndDay, days.startDay, -DAYS_PER_PAGE)
    .map((endDay) => ({ startDay: endDay - DAYS_PER_PAGE, endDay }))
    .reverse();
}

/** Undefined if no week of `pages` starts on `weekStartDay`. */
export function findWeekPageIndex(
  pages: readonly DayRange[],
  weekStartDay = NaN,
): number | undefined {
  const index = pages.findIndex(
    ({ startDay, endDay }) =>
      weekStartDay >= startDay &&
      weekStartDay < endDay &&
      (weekStartDay - startDay) % daysInWeek === 0,
  );
  return index < 0 ? undefined : index;
}
