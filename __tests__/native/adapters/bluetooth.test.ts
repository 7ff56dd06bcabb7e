import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, ScanMode } from 'react-native-ble-plx';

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
const stateListeners = new Set();
const emitState = (state) =>
  stateListeners.forEach((listener) => listener(state));
const emitAdvertisement = (advertisement) =>
  mockManager.startDeviceScan.mock.lastCall[2](null, advertisement);
let states, device, monitor, controller;

/** Resolves once the attempt has run as far as it can. */
async function startStream(source = SOURCE, { signal } = controller) {
  const onSettled = jest.fn();
  bluetoothService
    .streamPackets(source, jest.fn(), signal)
    .then(onSettled, onSettled);
  await flushPromises();
  return onSettled;
}

function mockAndroid() {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
}

beforeEach(() => {
  states = ['PoweredOn'];
  monitor = { remove: jest.fn() };
  controller = new AbortController();
  device = {
    discoverAllServicesAndCharacteristics: async () => device,
    monitorCharacteristicForService: jest.fn(() => monitor),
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

afterEach(async () => {
  controller.abort();
  emitState('PoweredOff');
  await flushPromises();
  jest.restoreAllMocks();
});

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
  emitAdvertisement({
    id: 'AA',
    name: null,
    localName: 'Strap',
    serviceUUIDs: ['180d'],
  });
  emitAdvertisement({ id: 'CC', name: 'Crank', serviceUUIDs: ['1816'] });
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
  ['the radio switching off', () => emitState('PoweredOff')],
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
    expect(monitor.remove).toHaveBeenCalledTimes(1);
    // The manager keeps one listener of its own.
    expect(stateListeners.size).toBe(1);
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

test('two services of one device share a connection until both streams end', async () => {
  const cadenceController = new AbortController();
  const onSettled = await startStream();
  await startStream(
    { ...SOURCE, serviceUuid: '1816', characteristicUuid: '2a5b' },
    cadenceController,
  );
  expect(mockManager.connectToDevice).toHaveBeenCalledTimes(1);
  expect(
    device.monitorCharacteristicForService.mock.calls.map((call) => call[3]),
  ).toEqual(['AA/2a37', 'AA/2a5b']);

  cadenceController.abort();
  await flushPromises();
  expect(onSettled).not.toHaveBeenCalled();
  expect(mockManager.cancelDeviceConnection).not.toHaveBeenCalled();
  controller.abort();
  await flushPromises();
  expect(mockManager.cancelDeviceConnection).toHaveBeenCalledTimes(1);
});

test('cancels a connection that completes after its abort', async () => {
  let completeConnection;
  mockManager.connectToDevice.mockReturnValue(
    new Promise((resolve) => (completeConnection = resolve)),
  );
  await startStream();
  controller.abort();
  await flushPromises();
  completeConnection(device);
  await flushPromises();
  expect(mockManager.cancelDeviceConnection).toHaveBeenCalledTimes(2);
  expect(device.monitorCharacteristicForService).not.toHaveBeenCalled();
});

describe('the address scan', () => {
  beforeEach(() => {
    mockManager.connectToDevice.mockReturnValue(new Promise(() => {}));
  });

  it('does not run on iOS', async () => {
    await startStream();
    expect(mockManager.startDeviceScan).not.toHaveBeenCalled();
  });

  it('ends the pending attempt once after each start of the radio', async () => {
    mockAndroid();
    const onSettled = await startStream();
    emitAdvertisement({ id: 'CC' });
    await flushPromises();
    expect(onSettled).not.toHaveBeenCalled();
    emitAdvertisement({ id: 'AA' });
    await flushPromises();
    expect(onSettled).toHaveBeenCalled();
    expect(mockManager.stopDeviceScan).toHaveBeenCalledTimes(1);

    await startStream();
    expect(mockManager.startDeviceScan).toHaveBeenCalledTimes(1);
    emitState('PoweredOff');
    await startStream();
    expect(mockManager.startDeviceScan).toHaveBeenCalledTimes(2);
  });

  it('stops when the device connects without advertising', async () => {
    mockAndroid();
    mockManager.connectToDevice.mockResolvedValue(device);
    expect(await startStream()).not.toHaveBeenCalled();
    expect(mockManager.stopDeviceScan).toHaveBeenCalledTimes(1);
  });

  it('leaves the attempt pending if it fails', async () => {
    mockAndroid();
    mockManager.startDeviceScan.mockRejectedValue(
      new Error('Cannot start scanning operation'),
    );
    expect(await startStream()).not.toHaveBeenCalled();
  });

  it('resumes after a pairing scan', async () => {
    mockAndroid();
    await startStream();
    const pairingController = new AbortController();
    const scan = bluetoothService.scanDevices(
      '1816',
      jest.fn(),
      pairingController.signal,
    );
    pairingController.abort();
    await scan;
    expect(
      mockManager.startDeviceScan.mock.calls.map((call) => call[1].scanMode),
    ).toEqual([ScanMode.LowPower, ScanMode.LowLatency, ScanMode.LowPower]);
    expect(mockManager.stopDeviceScan).toHaveBeenCalledTimes(2);
  });
});
