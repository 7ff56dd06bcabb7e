import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { range } from 'd3-array';

import { createFix, createTestPhone } from '@/__tests__/helpers/testPhone';

const directory = mkdtempSync(path.join(tmpdir(), 'wheelwake-'));
afterAll(() => rmSync(directory, { recursive: true }));

const findFilesContaining = (text) =>
  readdirSync(directory).filter((fileName) =>
    readFileSync(path.join(directory, fileName)).includes(text),
  );

test('leaves no bytes of a ride in the database files after deleteAllData', async () => {
  const phone = await createTestPhone({
    databasePath: path.join(directory, 'rides.db'),
  });
  const name = 'Commute from home';
  await phone.rides.insertRide({
    name,
    utcOffsetMinutes: 0,
    fixes: range(40).map(createFix),
  });
  expect(findFilesContaining(name)).not.toEqual([]);

  await phone.account.deleteAllData();
  expect(findFilesContaining(name)).toEqual([]);
});
