import { toByteArray } from 'base64-js';
import {
  Linking,
  PermissionsAndroid,
  Platform,
  type Permission,
} from 'react-native';
import {
  BleManager,
  ScanMode,
  State,
  type Subscription,
} from 'react-native-ble-plx';

import type { BluetoothService, BluetoothState } from '@/types/sensors';

const SETTLED_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'poweredOff',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

let sharedManager: BleManager | undefined;

/** Creating the manager shows the iOS permission prompt, so it waits for the first use. */
const getManager = () => (sharedManager ??= new BleManager());

function getRuntimePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= 31
    ? [
        'android.permission.BLUETOOTH_SCAN',
        'android.permission.BLUETOOTH_CONNECT',
      ]
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

async function getState(): Promise<BluetoothState> {
  const grants = await Promise.all(
    getRuntimePermissions().map((permission) =>
      PermissionsAndroid.check(permission),
    ),
  );
  if (grants.includes(false)) return 'unauthorized';
  // The state is Unknown until the radio has started and the iOS prompt is answered.
  return new Promise((resolve) => {
    const subscription = getManager().onStateChange((state) => {
      const settledState = SETTLED_STATES[state];
      if (!settledState) return;
      subscription.remove();
      resolve(settledState);
    }, true);
  });
}

export const bluetoothService: BluetoothService = {
  getState,

  async requestPermission() {
    const permissions = getRuntimePermissions();
    if (permissions.length > 0)
      await PermissionsAndroid.requestMultiple(permissions);
  },

  async openSettings() {
    // iOS lets an app open only its own page.
    if (Platform.OS === 'android' && (await getState()) === 'poweredOff')
      await Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS');
    else await Linking.openSettings();
  },

  scanDevices: (serviceUuid, onDevice, signal) =>
    new Promise((resolve, reject) => {
      if (signal.aborted) return resolve();
      const manager = getManager();
      signal.addEventListener('abort', () => resolve(manager.stopDeviceScan()));
      manager
        .startDeviceScan(
          [serviceUuid],
          { scanMode: ScanMode.LowLatency },
          (error, device) => {
            if (error) reject(error);
            else if (device)
              onDevice({
                id: device.id,
                name: device.localName ?? device.name,
              });
          },
        )
        .catch(reject);
      // A watch that is connected to its maker's app does not advertise.
      manager
        .connectedDevices([serviceUuid])
        .then(
          (devices) =>
            devices.forEach(({ id, name }) => onDevice({ id, name })),
          reject,
        );
    }),

  async streamPackets(
    { deviceId, serviceUuid, characteristicUuid },
    onPacket,
    signal,
  ) {
    if ((await getState()) !== 'ready' || signal.aborted) return;
    const manager = getManager();
    const subscriptions: Subscription[] = [];
    try {
      await new Promise((resolve, reject) => {
        signal.addEventListener('abort', resolve);
        // Switching the radio off ends a pending connection with no disconnection event.
        subscriptions.push(
          manager.onDeviceDisconnected(deviceId, resolve),
          manager.onStateChange(resolve),
        );
        // With autoConnect, Android waits for the device as iOS always does.
        manager
          .connectToDevice(deviceId, { autoConnect: true })
          .then((device) => device.discoverAllServicesAndCharacteristics())
          .then((device) =>
            device.monitorCharacteristicForService(
              serviceUuid,
              characteristicUuid,
              (error, characteristic) => {
                if (error) reject(error);
                else if (characteristic?.value)
                  onPacket(toByteArray(characteristic.value));
              },
            ),
          )
          .catch(reject);
      });
    } finally {
      subscriptions.forEach((subscription) => subscription.remove());
      // This also ends the monitor. It rejects if the link has already dropped.
      await manager.cancelDeviceConnection(deviceId).catch(() => {});
    }
  },
};
