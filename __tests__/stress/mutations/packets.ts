import assert from 'node:assert/strict';

import { range } from 'd3-array';

import { createTestPhone } from '@/__tests__/helpers/testPhone';
import { mutateBytes } from '@/__tests__/stress/mutations/mutateBytes';
import { FAKE_DEVICES } from '@/dev/fakes/FakeBluetoothService';

const DURATION_S = 10;
const MAX_READING = 250;
const SENSORS = [
  { kind: 'heartRate', field: 'hr', minReading: 20 },
  { kind: 'cadence', field: 'cadence', minReading: 0 },
];

/** Records a ride with a steady sensor, one of whose packets is mutated. */
export async function runCase(random) {
  const { kind, field, minReading } = random.pickItem(SENSORS);
  const expectedReading = random.pickInteger(60, 180);
  const mutatedIndex = random.pickInteger(0, 5);
  const phone = await createTestPhone();
  const { bluetooth } = phone;
  const streamPackets = bluetooth.streamPackets.bind(bluetooth);
  let packetCount = 0;
  bluetooth.streamPackets = (source, onPacket, signal) =>
    streamPackets(
      source,
      (packet) =>
        onPacket(
          packetCount++ === mutatedIndex ? mutateBytes(random, packet) : packet,
        ),
      signal,
    );

  await phone.recorder.startRide();
  await phone.sensors.pairSensor(kind, FAKE_DEVICES[kind]);
  for (const elapsedS of range(DURATION_S)) {
    phone.setElapsed(elapsedS);
    bluetooth.sendPackets(expectedReading, expectedReading);
    await phone.deliverEach([elapsedS]);
  }
  const readings = (await phone.finishAndLoadFixes()).map((fix) => fix[field]);
  phone.connection.close();

  assert.equal(packetCount, DURATION_S, 'The sensor must stay connected');
  assert.equal(readings.length, DURATION_S);
  assert.equal(readings.at(-1), expectedReading);
  assert(
    readings.every(
      (value) =>
        value === null || (value >= minReading && value <= MAX_READING),
    ),
    `readings (${readings}) must be null or in [${minReading}, ${MAX_READING}]`,
  );
  return [`${kind}: ${readings[mutatedIndex] === null ? 'gap' : 'reading'}`];
}
