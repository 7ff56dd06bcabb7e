import { randomInt, randomUUID } from 'node:crypto';

import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';

import { generateRoad } from '@/dev/routes/generateRoad';
import { HILLY_LOOP } from '@/dev/routes/roadPlans';
import { encodeCourse } from '@/lib/contracts/courseCodec';
import type { CyclingEvent } from '@/lib/contracts/event';
import type { EventInput } from '@/lib/contracts/eventInput';
import { createEvent } from '@/lib/contracts/organiserCalls';
import { callFunction } from '@/lib/firebase/callFunction';
import type { FirebaseClients } from '@/types/services';

/** An event that takes place today on the 25 km hilly loop, with a random code. */
export function createEventInput(
  overrides: Partial<EventInput> = {},
): EventInput {
  const timeZone =
    overrides.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  return {
    id: randomUUID(),
    code: randomInt(36 ** 5, 36 ** 6)
      .toString(36)
      .toUpperCase(),
    name: 'Three Hills Sportive',
    date: format(TZDate.tz(timeZone), 'yyyy-MM-dd'),
    timeZone,
    minBib: 1,
    maxBib: 500,
    teams: ['Valley Wheelers', 'Hilltop Racing'],
    course: encodeCourse(generateRoad(HILLY_LOOP).points),
    restStops: [
      { name: 'Mill Bridge', distanceM: 7500 },
      { name: 'Summit Café', distanceM: 11_900 },
      { name: 'Orchard Corner', distanceM: 18_000 },
    ],
    ...overrides,
  };
}

/** Creates the event through the function that the organiser's form calls. */
export async function seedEvent(
  organiser: FirebaseClients,
  overrides?: Partial<EventInput>,
): Promise<CyclingEvent> {
  const input = createEventInput(overrides);
  const summary = await callFunction(organiser.functions, createEvent, input);
  return { ...summary, course: input.course };
}
