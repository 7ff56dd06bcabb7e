import type { EventRideRow } from '@/lib/database/schema';
import type { EventDetails } from '@/types/live';

/** A rider who halts this far short of a stop's mark has arrived. */
const ARRIVAL_MARGIN_M = 50;
/** The value of `notifiedDistanceM` once the end of the ride has been announced. */
const END_DISTANCE_M = Number.MAX_SAFE_INTEGER;

export const findStopsAhead = (
  { restStops }: EventDetails,
  courseDistanceM: number,
) =>
  restStops.filter(
    ({ distanceM }) => distanceM - ARRIVAL_MARGIN_M > courseDistanceM,
  );

/** The notifications that are due for a ride, and its `notifiedDistanceM` after them. */
export function findMilestones(
  event: EventDetails,
  ride: EventRideRow,
): { messages: string[]; notifiedDistanceM: number } {
  const { lastPosition, endReason } = ride;
  const notifiedDistanceM = Math.max(
    ride.notifiedDistanceM,
    ride.resumeDistanceM ?? 0,
  );
  const reachedDistanceM = Math.max(
    notifiedDistanceM,
    lastPosition?.courseDistanceM ?? 0,
  );
  const stopsAhead = findStopsAhead(event, reachedDistanceM);
  const messages = findStopsAhead(event, notifiedDistanceM)
    .filter((stop) => !stopsAhead.includes(stop))
    .map(({ name }) => `You’ve reached ${name}.`);
  if (!endReason || notifiedDistanceM === END_DISTANCE_M)
    return { messages, notifiedDistanceM: reachedDistanceM };

  const summary =
    endReason === 'completed'
      ? `You finished ${event.name}!`
      : `Your ride in ${event.name} has ended.`;
  return {
    messages: [...messages, `${summary} Nothing after this is shared.`],
    notifiedDistanceM: END_DISTANCE_M,
  };
}
