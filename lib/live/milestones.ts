import type { LivePosition } from '@/lib/contracts/feed';
import type { EventRideRow } from '@/lib/database/schema';
import type { EventDetails } from '@/types/live';

/** A rider who halts this far short of a stop's mark has arrived. */
const ARRIVAL_MARGIN_M = 50;
/** A rider who is first seen further than this past a stop has skipped it. One who is this far back may reach it again. */
const STOP_RANGE_M = 1000;
/** The value of `notifiedDistanceM` once the end of the ride has been announced. */
const END_DISTANCE_M = Number.MAX_SAFE_INTEGER;

export const findStopsAhead = (
  { restStops }: EventDetails,
  courseDistanceM: number,
) =>
  restStops.filter(
    ({ distanceM }) => distanceM - ARRIVAL_MARGIN_M > courseDistanceM,
  );

/** The notifications that are due for a ride's new `positions`, and its `notifiedDistanceM` after them. */
export function findMilestones(
  event: EventDetails,
  ride: EventRideRow,
  positions: LivePosition[],
): { messages: string[]; notifiedDistanceM: number } {
  const messages: string[] = [];
  let { notifiedDistanceM } = ride;
  if (notifiedDistanceM === END_DISTANCE_M)
    return { messages, notifiedDistanceM };

  for (const { index, courseDistanceM } of positions) {
    if (index === 0) notifiedDistanceM = ride.resumeDistanceM ?? 0;
    for (const { name, distanceM } of findStopsAhead(
      event,
      notifiedDistanceM,
    )) {
      const overshootM = courseDistanceM - distanceM;
      if (overshootM >= -ARRIVAL_MARGIN_M && overshootM <= STOP_RANGE_M)
        messages.push(`You’ve reached ${name}.`);
    }
    const advanceM = courseDistanceM - notifiedDistanceM;
    if (advanceM > 0 || advanceM < -STOP_RANGE_M)
      notifiedDistanceM = courseDistanceM;
  }
  if (!ride.endReason) return { messages, notifiedDistanceM };

  const summary =
    ride.endReason === 'completed'
      ? `You finished ${event.name}!`
      : `Your ride in ${event.name} has ended.`;
  return {
    messages: [...messages, `${summary} Nothing after this is shared.`],
    notifiedDistanceM: END_DISTANCE_M,
  };
}
