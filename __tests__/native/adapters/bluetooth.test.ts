import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { bluetoothService } from '@/lib/native/bluetoothService';

const mockManager = {};

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx/src/TypeDefinition'),
  BleManager: jest.fn(() => mockManager),
}));

const SOURCE = {
  deviceId: 'AA',
  serviceUuid: '180d',
  characteristicUuid: '2a37',
};
const managerCountAtImport = BleManager.mock.calls.length;
const flushPromises = () => new Promise(setImmediate);
let states, stateListeners, device, controller;

beforeEach(() => {
  states = ['PoweredOn'];
  stateListeners = new Set();
  controller = new AbortController();
  device = {
    discoverAllServicesAndCharacteristics: async () => device,
    monitorCharacteristicForService: jest.fn(),
  };
  Object.assign(mockManager, {
    onStateChange(listener, emitCurrentState) {
      stateListeners.add(listener);
      if (emitCurrentState)
        void Promise.resolve().then(() =>
          states.forEach((state) => listener(state)),
        );
      return { remove: () => stateListeners.delete(listener) };
    },
    onDeviceDisconnected: jest.fn(() => ({ remove() {} })),
    connectToDevice: jest.fn(async () => device),
    cancelDeviceConnection: jest
      .fn()
      .mockRejectedValue(new Error('Device AA is not connected')),
    startDeviceScan: jest.fn(async () => {}),
    stopDeviceScan: jest.fn(async () => {}),
    connectedDevices: async () => [{ id: 'BB', name: 'Watch' }],
  });
});

afterEach(() => jest.restoreAllMocks());

test('creates no manager at import', () => {
  expect(managerCountAtImport).toBe(0);
});

test.each([
  ['PoweredOn', 'ready'],
  ['PoweredOff', 'poweredOff'],
  ['Unauthorized', 'unauthorized'],
  ['Unsupported', 'unsupported'],
])(
  'getState waits past Unknown and Resetting for %s',
  async (state, expected) => {
    states = ['Unknown', 'Resetting', state];
    expect(await bluetoothService.getState()).toBe(expected);
  },
);

test.each([
  [
    31,
    [
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ],
  ],
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
])(
  'Android API %i needs %j, and does not connect without',
  async (version, expectedPermissions) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    const requestMultiple = jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue({});

    await bluetoothService.requestPermission();
    await bluetoothService.streamPackets(SOURCE, jest.fn(), controller.signal);
    expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
    expect(await bluetoothService.getState()).toBe('unauthorized');
    expect(mockManager.connectToDevice).not.toHaveBeenCalled();
  },
);

test('scanDevices reports advertising and connected devices until it is aborted', async () => {
  const onDevice = jest.fn();
  const scan = bluetoothService.scanDevices(
    '180d',
    onDevice,
    controller.signal,
  );
  mockManager.startDeviceScan.mock.lastCall[2](null, {
    id: 'AA',
    name: null,
    localName: 'Strap',
  });
  await flushPromises();
  controller.abort();
  await scan;
  expect(onDevice.mock.calls.flat()).toEqual([
    { id: 'AA', name: 'Strap' },
    { id: 'BB', name: 'Watch' },
  ]);
  expect(mockManager.stopDeviceScan).toHaveBeenCalledTimes(1);
});

test('scanDevices rejects with the error of the listener', async () => {
  const scan = bluetoothService.scanDevices(
    '180d',
    jest.fn(),
    controller.signal,
  );
  mockManager.startDeviceScan.mock.lastCall[2](
    new Error('Location services are disabled'),
    null,
  );
  await expect(scan).rejects.toThrow('Location services');
});

test.each([
  [
    'a disconnection',
    () => mockManager.onDeviceDisconnected.mock.lastCall[1](null, device),
  ],
  [
    'the radio switching off',
    () => stateListeners.forEach((listener) => listener('PoweredOff')),
  ],
  ['an abort', () => controller.abort()],
])(
  'streamPackets decodes base64, skips an empty value and ends on %s',
  async (_cause, endLink) => {
    const onPacket = jest.fn();
    const stream = bluetoothService.streamPackets(
      SOURCE,
      onPacket,
      controller.signal,
    );
    await flushPromises();
    for (const value of ['Bow=', null])
      device.monitorCharacteristicForService.mock.lastCall[2](null, { value });
    endLink();
    await stream;
    expect(onPacket.mock.calls).toEqual([[Uint8Array.of(6, 140)]]);
    expect(mockManager.cancelDeviceConnection).toHaveBeenCalledWith('AA');
    expect(stateListeners.size).toBe(0);
  },
);

test('streamPackets rejects when the device is unknown', async () => {
  mockManager.connectToDevice.mockRejectedValue(
    new Error('Device AA not found'),
  );
  await expect(
    bluetoothService.streamPackets(SOURCE, jest.fn(), controller.signal),
  ).rejects.toThrow('not found');
});
