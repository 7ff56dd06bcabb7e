import { createCadenceDecoder } from '@/lib/sensors/cadenceDecoder';
import { parseHeartRate } from '@/lib/sensors/packets';
import type { SensorKind } from '@/types/sensors';

export interface SensorProfile {
  serviceUuid: string;
  characteristicUuid: string;
  createDecoder(): (packet: Uint8Array, receivedAt: number) => number | null;
}

const expandUuid = (shortUuid: string) =>
  `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;

export const SENSOR_PROFILES: Record<SensorKind, SensorProfile> = {
  heartRate: {
    serviceUuid: expandUuid('180d'),
    characteristicUuid: expandUuid('2a37'),
    createDecoder: () => parseHeartRate,
  },
  cadence: {
    serviceUuid: expandUuid('1816'),
    characteristicUuid: expandUuid('2a5b'),
    createDecoder: createCadenceDecoder,
  },
};

export const SENSOR_KINDS = Object.keys(SENSOR_PROFILES) as SensorKind[];
