import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestPhone } from '@/__tests__/helpers/testPhone';
import expected from '@/__tests__/integration/database/fixtures/schema8.json';
import {
  hashText,
  readRiderData,
} from '@/__tests__/integration/database/readRiderData';
import { MIGRATIONS } from '@/lib/database/migrations';

async function openReleasedDatabase() {
  const phone = await createTestPhone();
  await phone.connection.executeScript(
    readFileSync(path.join(__dirname, 'fixtures/schema8.sql'), 'utf8'),
  );
  phone.launchApp(40);
  return phone;
}

test('leaves the released migrations unchanged', () => {
  const { migrationHashes } = expected;
  expect(MIGRATIONS.slice(0, migrationHashes.length).map(hashText)).toEqual(
    migrationHashes,
  );
});

test('reads a released database as the released code did', async () => {
  // The event ride's uploads fail, since this phone has no backend.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const phone = await openReleasedDatabase();
  expect(await readRiderData(phone)).toMatchObject(expected.riderData);
  expect(
    await phone.queryValue('SELECT count(*) FROM pragma_foreign_key_check'),
  ).toBe(0);
});

test.each([
  ['queuedPositions', 2],
  ['backupChanges', 4],
  ['deletedRides', 1],
  ['healthWorkouts', 1],
  ['pairedSensors', 1],
])('migrates every row of %s', async (table, rowCount) => {
  const phone = await openReleasedDatabase();
  await phone.rides.countRides();
  expect(await phone.queryValue('PRAGMA user_version')).toBe(MIGRATIONS.length);
  expect(await phone.queryValue(`SELECT count(*) FROM ${table}`)).toBe(
    rowCount,
  );
});
