import { eq } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import { pairedSensors } from '@/lib/database/schema';
import { SensorLink } from '@/lib/sensors/SensorLink';
import { SENSOR_PROFILES } from '@/lib/sensors/sensorProfiles';
import type {
  BluetoothDevice,
  SensorKind,
  SensorStatuses,
} from '@/types/sensors';
import type { Adapters } from '@/types/services';

export interface SensorService {
  /** Replaces any device of that kind. */
  pairSensor(kind: SensorKind, device: BluetoothDevice): Promise<void>;
  forgetSensor(kind: SensorKind): Promise<void>;
  /** Sensors stay connected while any consumer needs them. Each call also retries dropped links. It never rejects. */
  setDemand(consumerId: string, isNeeded: boolean): Promise<void>;
  getStatusesAt(epochMs: number): SensorStatuses;
}

/** With no paired device it never calls `bluetooth`, so a rider without sensors sees no Bluetooth prompt. */
export function createSensorService(
  { runTransaction }: Database,
  adapters: Pick<Adapters, 'bluetooth' | 'clock'>,
): SensorService {
  const links = new Map<SensorKind, SensorLink>();
  const consumerIds = new Set<string>();
  let isLoaded = false;

  function updateConnections() {
    for (const link of links.values()) {
      if (consumerIds.size > 0) link.ensureConnection();
      else link.closeConnection();
    }
  }

  function replaceLink(kind: SensorKind, device: BluetoothDevice | null) {
    links.get(kind)?.closeConnection();
    if (device)
      links.set(kind, new SensorLink(device, SENSOR_PROFILES[kind], adapters));
    else links.delete(kind);
  }

  async function loadLinks() {
    const rows = await runTransaction((tx) => tx.select().from(pairedSensors));
    for (const { kind, ...device } of rows) {
      if (!links.has(kind)) replaceLink(kind, device);
    }
    isLoaded = true;
  }

  return {
    async pairSensor(kind, { id, name }) {
      await runTransaction((tx) =>
        tx.insert(pairedSensors).values({ kind, id, name }).onConflictDoUpdate({
          target: pairedSensors.kind,
          set: { id, name },
        }),
      );
      replaceLink(kind, { id, name });
      updateConnections();
    },

    async forgetSensor(kind) {
      await runTransaction((tx) =>
        tx.delete(pairedSensors).where(eq(pairedSensors.kind, kind)),
      );
      replaceLink(kind, null);
    },

    async setDemand(consumerId, isNeeded) {
      if (isNeeded) consumerIds.add(consumerId);
      else consumerIds.delete(consumerId);
      if (!isLoaded)
        await loadLinks().catch((error) => console.warn('Sensors:', error));
      updateConnections();
    },

    getStatusesAt: (epochMs) =>
      Object.fromEntries(
        Array.from(links, ([kind, link]) => [kind, link.getStatusAt(epochMs)]),
      ),
  };
}
