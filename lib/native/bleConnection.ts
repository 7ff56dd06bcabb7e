import type { Device } from 'react-native-ble-plx';

import { getManager } from '@/lib/native/bleManager';

const connections = new Map<
  string,
  { device: Promise<Device>; referenceCount: number }
>();

async function cancelUnusedConnection(deviceId: string) {
  if (connections.has(deviceId)) return;
  // It rejects if the link has already dropped.
  await getManager()
    .cancelDeviceConnection(deviceId)
    .catch(() => {});
}

async function connectDevice(deviceId: string): Promise<Device> {
  // With autoConnect, Android waits for the device as iOS always does.
  const device = await getManager().connectToDevice(deviceId, {
    autoConnect: true,
  });
  // On Android the library makes another call before it connects, so a cancellation can arrive first.
  await cancelUnusedConnection(deviceId);
  return device.discoverAllServicesAndCharacteristics();
}

/** One device can send both heart rate and cadence, and a second connectToDevice would end the first link. */
export function acquireConnection(deviceId: string) {
  const connection = connections.get(deviceId) ?? {
    device: connectDevice(deviceId),
    referenceCount: 0,
  };
  connections.set(deviceId, connection);
  connection.referenceCount++;
  return {
    device: connection.device,
    releaseConnection() {
      if (--connection.referenceCount === 0) connections.delete(deviceId);
      return cancelUnusedConnection(deviceId);
    },
  };
}
