import { useEffect } from 'react';

import { eventSchema, type CyclingEvent } from '@/lib/contracts/event';
import { useStoredState } from '@/web/shared/useStoredState';
import { getLinkStorageKey } from '@/web/spectator/viewerStorage';

type RestStop = CyclingEvent['restStops'][number];

/** The stored stop, also after the organiser moved or renamed it; otherwise the next one ahead. */
export function findSelectedStop(
  restStops: RestStop[],
  storedStop: RestStop | null,
  riderDistanceM: number,
): RestStop | undefined {
  return (
    restStops.find(
      ({ name, distanceM }) =>
        name === storedStop?.name && distanceM === storedStop.distanceM,
    ) ??
    restStops.find(({ distanceM }) => distanceM === storedStop?.distanceM) ??
    restStops.find(({ name }) => name === storedStop?.name) ??
    restStops.find(({ distanceM }) => distanceM > riderDistanceM) ??
    restStops.at(-1)
  );
}

export function useSelectedStop(
  shareId: string,
  restStops: RestStop[],
  riderDistanceM: number,
) {
  const [storedStop, selectStop] = useStoredState(
    getLinkStorageKey(shareId, 'stop'),
    eventSchema.shape.restStops.def.element,
  );
  const stop = findSelectedStop(restStops, storedStop, riderDistanceM);
  // The default is stored too, or it would move on as the rider passes the supporter.
  useEffect(() => {
    if (stop) selectStop(stop);
  }, [stop, selectStop]);
  return [stop, selectStop] as const;
}
