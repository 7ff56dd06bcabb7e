import { max } from 'd3-array';
import {
  BleManager,
  type Device,
  type ScanMode,
  type Subscription,
} from 'react-native-ble-plx';

import { SENSOR_PROFILES } from '@/lib/sensors/sensorProfiles';

/** One filter for all listeners saves restarts: Android refuses a sixth scan in 30 s. */
const SERVICE_UUIDS = Object.values(SENSOR_PROFILES).map(
  ({ serviceUuid }) => serviceUuid,
);

interface ScanListener {
  scanMode: ScanMode;
  onDevice(device: Device): void;
  onError?(error: unknown): void;
}

const scanListeners = new Set<ScanListener>();
const scannedDeviceIds = new Set<string>();
let activeScanMode: ScanMode | undefined;
let sharedManager: BleManager | undefined;

/** Creating the manager shows the iOS permission prompt, so it waits for the first use. */
export function getManager(): BleManager {
  if (!sharedManager) {
    sharedManager = new BleManager();
    sharedManager.onStateChange(() => scannedDeviceIds.clear());
  }
  return sharedManager;
}

/** Whether a scan has reported the device since the radio was switched on. */
export const hasScannedDevice = (deviceId: string) =>
  scannedDeviceIds.has(deviceId);

function stopScan() {
  if (activeScanMode === undefined) return;
  activeScanMode = undefined;
  getManager()
    .stopDeviceScan()
    .catch(() => {});
}

function failScan(error: unknown) {
  stopScan();
  scanListeners.forEach(({ onError }) => onError?.(error));
}

function updateScan() {
  const scanMode = max(scanListeners, (listener) => listener.scanMode);
  if (scanMode === activeScanMode) return;
  stopScan();
  if (scanMode === undefined) return;
  activeScanMode = scanMode;
  getManager()
    .startDeviceScan(SERVICE_UUIDS, { scanMode }, (error, device) => {
      if (!device) return failScan(error);
      scannedDeviceIds.add(device.id);
      scanListeners.forEach(({ onDevice }) => onDevice(device));
    })
    .catch(failScan);
}

/** The library runs one scan at a time, so listeners share it, in the fastest of their modes. */
export function subscribeToScan(listener: ScanListener): Subscription {
  scanListeners.add(listener);
  updateScan();
  return {
    remove() {
      if (scanListeners.delete(listener)) updateScan();
    },
  };
}
