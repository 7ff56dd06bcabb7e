import { useEffect, useId, useState } from 'react';

import { useIsVisible } from '@/hooks/useIsVisible';
import { useServices } from '@/hooks/useServices';
import type { SensorStatuses } from '@/types/sensors';

const REFRESH_INTERVAL_MS = 500;

/** Keeps the paired sensors connected while the screen is in view. Undefined until they are known. */
export function useSensorStatuses(): SensorStatuses | undefined {
  const { sensors, clock } = useServices();
  const consumerId = useId();
  const isVisible = useIsVisible();
  const [statuses, setStatuses] = useState<SensorStatuses>();

  useEffect(() => {
    if (!isVisible) return;
    const refreshStatuses = () =>
      sensors
        .setDemand(consumerId, true)
        .then(() => setStatuses(sensors.getStatusesAt(clock.now())));
    void refreshStatuses();
    const timer = setInterval(refreshStatuses, REFRESH_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      void sensors.setDemand(consumerId, false);
    };
  }, [sensors, clock, consumerId, isVisible]);

  return statuses;
}
