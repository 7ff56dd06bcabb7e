import { createRideEntries, encodeText } from '@/__tests__/helpers/rideFiles';
import { buildHillRide, createLogPhone } from '@/__tests__/helpers/testLog';
import { listStoredRides } from '@/__tests__/helpers/testPhone';
import {
  createArchive,
  createFile,
  listSkippedFiles,
} from '@/__tests__/helpers/testTransfer';

let source, target, parts;

async function nameClimb(phone, name) {
  const [climb] = await phone.listUpdatedSegments('climb');
  await phone.log.renameClimb(climb.id, name);
}

beforeEach(async () => {
  [source, target] = [await createLogPhone(), await createLogPhone()];
  await source.connection.executeQuery(
    'UPDATE rides SET ghostRideId = ? WHERE id = ?',
    [
      await source.addRide(buildHillRide(0)),
      await source.addRide(buildHillRide(1)),
    ],
  );
  await nameClimb(source, 'Col du Test');
  await source.transfer.exportRides({ maxArchiveBytes: 1 });
  parts = [...source.mediaStore.files].map((entry) => createFile(...entry));
});

test.each([[[0, 1]], [[1, 0]], [[0, 1, 0]]])(
  'restores a climb name and a ghost link from parts %j',
  async (partIndexes) => {
    for (const index of partIndexes) {
      expect(await target.transfer.importFiles([parts[index]])).toMatchObject({
        status: 'completed',
        skippedCount: 0,
      });
    }
    expect(await target.listUpdatedSegments('climb')).toMatchObject([
      { name: 'Col du Test', attemptCount: 2 },
    ]);
    const [ride, ghost] = await listStoredRides(target);
    expect([ride.ghostRideId, ghost.ghostRideId]).toEqual([ghost.id, null]);
  },
);

test.each([
  [null, 'Col du Test'],
  ['Home climb', 'Home climb'],
])(
  'leaves a stored climb named %j as one named %j',
  async (name, expectedName) => {
    await target.addRide(buildHillRide(2));
    await target.log.updateLog();
    if (name) await nameClimb(target, name);
    await target.transfer.importFiles(parts);
    expect(await target.listUpdatedSegments('climb')).toMatchObject([
      { name: expectedName, attemptCount: 3 },
    ]);
  },
);

test('discards an export when a climb is renamed', async () => {
  await source.log.updateLog();
  expect(await source.transfer.validateArchive(parts[0].name)).toBe(true);
  await nameClimb(source, 'Renamed');
  expect(await source.transfer.validateArchive(parts[0].name)).toBe(false);
});

test('imports the rides beside an invalid manifest', async () => {
  const result = await target.transfer.importFiles([
    createArchive({
      ...createRideEntries(2),
      'wheelwake.json': encodeText('{"climbs":[{}]}'),
    }),
  ]);
  expect(result.importedCount).toBe(2);
  expect(listSkippedFiles(result)).toEqual([
    ['wheelwake.json', 'corruptArchive'],
  ]);
});
