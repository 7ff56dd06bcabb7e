import { secondsInHour, secondsInMinute } from 'date-fns/constants';

import { toLocalTimeMs } from '@/lib/analysis/localTime';

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** A stopwatch reading: "4:05" or "27:04:05". */
export function formatStopwatch(durationS: number): string {
  const totalS = Math.max(0, Math.round(durationS));
  const hours = Math.floor(totalS / secondsInHour);
  const minutes = Math.floor((totalS % secondsInHour) / secondsInMinute);
  const seconds = padTwoDigits(totalS % secondsInMinute);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Hours and minutes: "0:09" or "12:30". */
export function formatHours(hours: number): string {
  const totalMinutes = Math.round(hours * 60);
  return `${Math.floor(totalMinutes / 60)}:${padTwoDigits(totalMinutes % 60)}`;
}

/** A duration to the nearest minute: "5 min", "1 h" or "2 h 15 min". */
export function formatMinutes(durationS: number): string {
  const totalMinutes = Math.round(durationS / secondsInMinute);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

const START_TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'UTC',
});

/** The start as the rider's clock showed it, whichever time zone the phone is in now. */
export function formatStartTime(ride: {
  startedAt: number;
  utcOffsetMinutes: number;
}): string {
  return START_TIME_FORMAT.format(
    toLocalTimeMs(ride.startedAt, ride.utcOffsetMinutes),
  );
}
