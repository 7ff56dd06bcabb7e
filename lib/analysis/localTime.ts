import { millisecondsInMinute } from 'date-fns/constants';

/** The instant whose UTC date and time are what the rider's clock showed at `epochMs`. */
export const toLocalTimeMs = (epochMs: number, utcOffsetMinutes: number) =>
  epochMs + utcOffsetMinutes * millisecondsInMinute;
