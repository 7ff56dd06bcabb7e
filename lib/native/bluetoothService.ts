import { toByteArray } from 'base64-js';
import {
  Linking,
  PermissionsAndroid,
  Platform,
  type Permission,
} from 'react-native';
import { ScanMode, State, type Subscription } from 'react-native-ble-plx';

import { acquireConnection } from '@/lib/native/bleConnection';
import {
  getManager,
  hasScannedDevice,
  subscribeToScan,
} from '@/lib/native/bleManager';
import type { BluetoothService, BluetoothState } from '@/types/sensors';

const SETTLED_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'poweredOff',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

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
      const scan = subscribeToScan({
        scanMode: ScanMode.LowLatency,
        onDevice({ id, name, localName, serviceUUIDs }) {
          if (serviceUUIDs?.includes(serviceUuid))
            onDevice({ id, name: localName ?? name });
        },
        onError: reject,
      });
      signal.addEventListener('abort', () => resolve(scan.remove()));
      // A watch that is connected to its maker's app does not advertise.
      getManager()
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
    const subscriptions: Subscription[] = [];
    let addressScan: Subscription | undefined;
    const linkEnd = new Promise<null>((resolve) => {
      const endLink = () => resolve(null);
      signal.addEventListener('abort', endLink);
      // Switching the radio off ends a pending connection with no disconnection event.
      subscriptions.push(
        getManager().onDeviceDisconnected(deviceId, endLink),
        getManager().onStateChange(endLink),
      );
      // Android forgets that an address is a random one when the radio restarts, and cannot
      // connect to it until a scan has reported it. The attempt after that one succeeds.
      if (Platform.OS === 'android' && !hasScannedDevice(deviceId))
        addressScan = subscribeToScan({
          scanMode: ScanMode.LowPower,
          onDevice: ({ id }) => id === deviceId && endLink(),
        });
    });
    const connection = acquireConnection(deviceId);
    try {
      const device = await Promise.race([connection.device, linkEnd]).finally(
        () => addressScan?.remove(),
      );
      if (!device) return;
      await new Promise((resolve, reject) => {
        void linkEnd.then(resolve);
        subscriptions.push(
          device.monitorCharacteristicForService(
            serviceUuid,
            characteristicUuid,
            (error, characteristic) => {
              if (error) reject(error);
              else if (characteristic?.value)
                onPacket(toByteArray(characteristic.value));
            },
            // On Android a monitor outlives its JavaScript runtime, and the default ids restart from 1.
            `${deviceId}/${characteristicUuid}`,
          ),
        );
      });
    } finally {
      subscriptions.forEach((subscription) => subscription.remove());
      await connection.releaseConnection();
    }
  },
};
