import { describeDelivery, describeSharingEnd } from '@/app/events/eventTexts';
import { useClockTime } from '@/hooks/useClockTime';
import { useListJoinedEventsQuery } from '@/lib/store/eventEndpoints';

export interface EventRideIds {
  entryId: string;
  rideId: string;
}

/** The event side of the ride in progress. `joined` is undefined while loading and once sharing has ended. */
export function useEventRide({ entryId, rideId }: EventRideIds) {
  const { data: joinedEvents } = useListJoinedEventsQuery();
  const nowMs = useClockTime();
  const joined = joinedEvents?.find(({ entry }) => entry.id === entryId);
  const ride = joined?.entry.rides.find((item) => item.rideId === rideId);
  const endStatus = joinedEvents && describeSharingEnd(joined?.entry, ride);
  return {
    joined: endStatus ? undefined : joined,
    status: endStatus ?? describeDelivery(ride, nowMs),
    courseDistanceM: ride?.lastPosition?.courseDistanceM ?? null,
  };
}
