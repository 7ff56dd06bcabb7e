import { once } from 'node:events';

import { range } from 'd3-array';

import {
  createLocation,
  createTestPhone,
  startTestRide,
} from '@/__tests__/helpers/testPhone';
import { FAKE_DEVICES } from '@/dev/fakes/FakeBluetoothService';

async function startSensorRide() {
  const phone = await createTestPhone();
  await phone.sensors.pairSensor('heartRate', FAKE_DEVICES.heartRate);
  await phone.sensors.pairSensor('cadence', FAKE_DEVICES.cadence);
  await phone.recorder.startRide();
  await new Promise(setImmediate);
  return phone;
}

async function rideSeconds(phone, elapsedTimesS, heartRateBpm, cadenceRpm) {
  for (const elapsedS of elapsedTimesS) {
    phone.setElapsed(elapsedS);
    phone.bluetooth.sendPackets(heartRateBpm, cadenceRpm);
    await phone.deliverEach([elapsedS]);
  }
}

test('stores readings with the fixes, leaves a gap for a drop and reconnects without a timer', async () => {
  const phone = await startSensorRide();
  await rideSeconds(phone, range(60), 120, 90);
  phone.bluetooth.setEnvironment({ isHeartRateInRange: false });
  await rideSeconds(phone, range(60, 120), 140, 0);
  phone.bluetooth.setEnvironment({ isHeartRateInRange: true });
  await rideSeconds(phone, range(120, 182), 160, 90);

  const rideId = await phone.recorder.finishRide();
  const fixes = await phone.rides.loadFixes(rideId);
  expect(fixes.map(({ hr }) => hr)).toEqual([
    ...Array(63).fill(120),
    ...Array(57).fill(null),
    ...Array(62).fill(160),
  ]);
  expect([30, 100, 150].map((idx) => fixes[idx].cadence)).toEqual([90, 0, 90]);

  const { report } = await phone.rides.getRideWithReport(rideId);
  expect(report.heartRate).toMatchObject({ avgValue: 140, maxValue: 160 });
  expect(report.heartRate.series.values).toContain(null);
  expect(report.cadence).toMatchObject({ avgValue: 90, maxValue: 90 });
});

test('gives each fix of a late batch the reading of its own time', async () => {
  const phone = await startSensorRide();
  for (const elapsedS of range(30)) {
    phone.setElapsed(elapsedS);
    phone.bluetooth.sendPackets(100 + elapsedS, 90);
  }
  await phone.deliverBatch(
    29,
    range(30).map((elapsedS) => createLocation(elapsedS)),
  );
  expect((await phone.finishAndLoadFixes()).map(({ hr }) => hr)).toEqual(
    range(100, 130),
  );
});

test('reconnects in a process that the location task started, and after Bluetooth was off', async () => {
  const phone = await startSensorRide();
  phone.launchApp();
  await rideSeconds(phone, range(10), 130, 90);
  phone.bluetooth.setEnvironment({ bluetoothState: 'poweredOff' });
  await rideSeconds(phone, range(10, 30), 140, 90);
  phone.bluetooth.setEnvironment({ bluetoothState: 'ready' });
  await rideSeconds(phone, range(30, 40), 150, 90);
  const fixes = await phone.finishAndLoadFixes();
  expect([9, 29, 39].map((idx) => fixes[idx].hr)).toEqual([130, null, 150]);
});

test('reconnects a link that stays up without packets, and keeps one that has packets', async () => {
  const phone = await createTestPhone();
  const streamPackets = jest
    .spyOn(phone.bluetooth, 'streamPackets')
    .mockImplementationOnce((_source, _onPacket, signal) =>
      once(signal, 'abort'),
    );
  await phone.sensors.pairSensor('heartRate', FAKE_DEVICES.heartRate);
  await phone.recorder.startRide();
  await rideSeconds(phone, range(200), 130, 90);
  const fixes = await phone.finishAndLoadFixes();
  expect([59, 65, 199].map((idx) => fixes[idx].hr)).toEqual([null, 130, 130]);
  expect(streamPackets).toHaveBeenCalledTimes(2);
});

test('disconnects a forgotten sensor at once, and the others when the ride ends', async () => {
  const phone = await startSensorRide();
  await phone.sensors.forgetSensor('heartRate');
  await rideSeconds(phone, range(12), 130, 90);
  expect((await phone.finishAndLoadFixes()).at(-1)).toMatchObject({
    hr: null,
    cadence: 90,
  });
  expect(phone.bluetooth.isInUse).toBe(false);
});

test('a ride with no paired sensor uses no Bluetooth and has no sensor charts', async () => {
  const phone = await startTestRide();
  await phone.deliverEach(range(12));
  expect(phone.bluetooth.isInUse).toBe(false);
  const { report } = await phone.rides.getRideWithReport(
    await phone.recorder.finishRide(),
  );
  expect(report).toMatchObject({ heartRate: null, cadence: null });
});
