import { tzOffset } from '@date-fns/tz';

import { formatMinutes } from '@/lib/text/time';

export type EventClock = ReturnType<typeof createEventClock>;

/** Formats instants in the event's time zone, whichever one the viewer's phone is set to. */
export function createEventClock(timeZone: string, locale?: string) {
  const createFormat = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone });
  const timeFormat = createFormat({ timeStyle: 'short' });
  const dayFormat = createFormat({
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });
  return {
    formatTimeParts: (time: number) => timeFormat.formatToParts(time),
    /** Null if `time` is on the same day as `now`. */
    formatOtherDay(time: number, now: number): string | null {
      const day = dayFormat.format(time);
      return day === dayFormat.format(now) ? null : day;
    },
    isViewerZone: (now: number) =>
      tzOffset(timeZone, new Date(now)) === -new Date(now).getTimezoneOffset(),
  };
}

/** "in 25 min". A time in the past occurs when no newer position has arrived. */
export function formatCountdown(arrivalTime: number, now: number): string {
  if (Math.abs(arrivalTime - now) < 60_000) return 'in under 1 min';
  // Counted between clock minutes, so that it agrees with the time beside it.
  const minuteCount =
    Math.floor(arrivalTime / 60_000) - Math.floor(now / 60_000);
  const duration = formatMinutes(Math.abs(minuteCount) * 60);
  return minuteCount > 0 ? `in ${duration}` : `due ${duration} ago`;
}

/** Elapsed time is rounded down: 119 s is "1 min". */
export function formatElapsedTime(durationS: number): string {
  return formatMinutes(durationS - (durationS % 60));
}
