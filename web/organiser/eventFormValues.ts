import { zodResolver } from '@hookform/resolvers/zod';
import type { DefaultValues, Resolver } from 'react-hook-form';
import type * as z from 'zod/mini';

import type { CyclingEvent } from '@/lib/contracts/event';
import { eventInputSchema, type EventInput } from '@/lib/contracts/eventInput';
import { parseDecimal } from '@/lib/text/parseDecimal';
import { QUANTITIES } from '@/lib/text/quantities';
import type { Units } from '@/types/profile';

/** `teams` has one item for each line of its field, blank lines included. */
export type EventFormValues = z.input<typeof eventInputSchema>;

export const getTeamNames = (lines: string[]) =>
  lines.filter((line) => line.trim() !== '');

const resolveInput = zodResolver(eventInputSchema);

export const resolveEventForm: Resolver<
  EventFormValues,
  unknown,
  EventInput
> = (values, ...rest) =>
  resolveInput({ ...values, teams: getTeamNames(values.teams) }, ...rest);

export function createFormValues(
  event?: CyclingEvent,
): DefaultValues<EventFormValues> {
  return {
    id: crypto.randomUUID(),
    code: '',
    name: '',
    date: '',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    course: undefined,
    restStops: [],
    ...event,
    minBib: String(event?.minBib ?? 1),
    maxBib: String(event?.maxBib ?? 999),
    teams: event?.teams.length ? event.teams : [''],
  };
}

const UNIT_SUFFIX = /(?:(km|kilomet(?:re|er)s?)|mi|miles?)\.?\s*$/i;

/** A typed unit wins over `defaultUnits`. Returns NaN for text that is no distance. */
export function parseDistanceM(text: string, defaultUnits: Units): number {
  const suffix = UNIT_SUFFIX.exec(text);
  const typedUnits = suffix?.[1] ? 'metric' : 'imperial';
  const { factor } = QUANTITIES.distance[suffix ? typedUnits : defaultUnits];
  return Math.round(
    (parseDecimal(text.slice(0, suffix?.index)) ?? NaN) / factor,
  );
}
