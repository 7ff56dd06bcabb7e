import { millisecondsInDay } from 'date-fns/constants';

// A `day` counts the rider's local days from 1970-01-01, so it is formatted as UTC.

const toDate = (day: number) => new Date(Math.floor(day) * millisecondsInDay);

function createDayFormatter(options: Intl.DateTimeFormatOptions) {
  const format = new Intl.DateTimeFormat(undefined, {
    ...options,
    timeZone: 'UTC',
  });
  return (day: number) => format.format(toDate(day));
}

export const formatDay = createDayFormatter({
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const formatDayAndMonth = createDayFormatter({
  day: 'numeric',
  month: 'short',
});
const formatMonth = createDayFormatter({ month: 'short' });
const formatYear = createDayFormatter({ year: 'numeric' });

export const getDayOfMonth = (day: number) => toDate(day).getUTCDate();

/** Both days are included. */
export function formatDayRange(firstDay: number, lastDay: number): string {
  if (Math.floor(firstDay) === Math.floor(lastDay)) return formatDay(lastDay);
  const isOneYear = formatYear(firstDay) === formatYear(lastDay);
  return `${(isOneYear ? formatDayAndMonth : formatDay)(firstDay)} – ${formatDay(lastDay)}`;
}

/** Names the largest period that begins on `day`: "2027", "Mar" or "14 Mar". */
export function formatAxisDay(day: number): string {
  if (getDayOfMonth(day) > 1) return formatDayAndMonth(day);
  return (toDate(day).getUTCMonth() === 0 ? formatYear : formatMonth)(day);
}
