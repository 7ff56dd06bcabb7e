import { QUANTITIES } from '@/lib/text/quantities';
import type { SensorKind, SensorStatus } from '@/types/sensors';

export const SENSOR_TEXTS = {
  heartRate: {
    title: 'Heart rate',
    unit: QUANTITIES.heartRate.metric.unit,
    icon: 'heart-pulse',
    unnamedDevice: 'Heart-rate sensor',
    wakeHint:
      'Put your strap on, or switch on “Broadcast heart rate” on your watch. Most Garmin, Polar, Coros and Suunto watches can broadcast; an Apple Watch can’t.',
    noValueHint: 'There’s no reading yet. Check that it touches your skin.',
  },
  cadence: {
    title: 'Cadence',
    unit: QUANTITIES.cadence.metric.unit,
    icon: 'rotate-right',
    unnamedDevice: 'Cadence sensor',
    wakeHint:
      'Turn the cranks a few times to wake the sensor, and keep your phone close to it.',
    noValueHint:
      'There’s no reading yet. Turn the cranks. A wheel-speed sensor sends no cadence.',
  },
} as const satisfies Record<SensorKind, unknown>;

export function describeSensorStatus(
  kind: SensorKind,
  status: SensorStatus | undefined,
): string {
  if (!status) return 'Not paired';
  if (status.value !== null)
    return `${status.value} ${SENSOR_TEXTS[kind].unit}`;
  return status.isConnected ? 'Connected' : 'Disconnected';
}
