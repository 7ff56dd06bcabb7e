import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { SENSOR_PROFILES } from '@/lib/sensors/sensorProfiles';
import type { BluetoothDevice, SensorKind } from '@/types/sensors';

const SCAN_DURATION_MS = 10_000;

/** Scans once, from when the component mounts. */
export function useSensorScan(kind: SensorKind) {
  const { bluetooth } = useServices();
  const [devicesById, setDevicesById] = useState<
    Record<string, BluetoothDevice>
  >({});
  const [phase, setPhase] = useState<'scanning' | 'finished' | 'failed'>(
    'scanning',
  );

  useEffect(() => {
    const scan = new AbortController();
    const timer = setTimeout(() => scan.abort(), SCAN_DURATION_MS);
    // Only some of a device's advertisements carry its name.
    const addDevice = (device: BluetoothDevice) =>
      setDevicesById((devices) =>
        devices[device.id]?.name
          ? devices
          : { ...devices, [device.id]: device },
      );
    bluetooth
      .scanDevices(SENSOR_PROFILES[kind].serviceUuid, addDevice, scan.signal)
      .then(
        () => setPhase('finished'),
        () => setPhase('failed'),
      );
    return () => {
      clearTimeout(timer);
      scan.abort();
    };
  }, [bluetooth, kind]);

  return { devices: Object.values(devicesById), phase };
}
