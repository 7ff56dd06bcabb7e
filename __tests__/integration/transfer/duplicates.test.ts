import { range } from 'd3-array';

import { createDayFixes, RIDE_ENCODERS } from '@/__tests__/helpers/rideFiles';
import {
  createFile,
  createTransferPhone,
  listSkippedFiles,
} from '@/__tests__/helpers/testTransfer';

const FIXES = createDayFixes(0, 600);

let phone;
beforeEach(async () => {
  phone = await createTransferPhone();
});

const importFixes = (fixes, format = 'gpx') =>
  phone.importFiles(createFile('ride', RIDE_ENCODERS[format](fixes)));
const shiftFixes = (key, delta) =>
  FIXES.map((fix) => ({ ...fix, [key]: fix[key] + delta }));

test.each([
  ['the same file', FIXES, 'gpx'],
  ['the ride as TCX', FIXES, 'tcx'],
  ['the ride as FIT', FIXES, 'fit'],
  ['a cropped copy', FIXES.slice(200, 400), 'fit'],
  [
    'a sparse recording whose clock is 3 s ahead',
    shiftFixes('t', 3000).filter((_, index) => index % 7 === 0),
    'fit',
  ],
])('counts %s as a duplicate', async (_title, fixes, format) => {
  await importFixes(FIXES);
  expect(await importFixes(fixes, format)).toMatchObject({
    importedCount: 0,
    duplicateCount: 1,
  });
  expect(await phone.rides.countRides()).toBe(1);
});

test.each([
  ['the same route on the next day', createDayFixes(1, 600)],
  ['another route at the same time', shiftFixes('lon', 0.1)],
  ['a ride that starts at the last fix', createDayFixes(0, 900).slice(599)],
])('imports %s', async (_title, fixes) => {
  await importFixes(FIXES);
  expect((await importFixes(fixes)).importedCount).toBe(1);
});

test('recognises a file whose timestamps repeat', async () => {
  const fixes = FIXES.map((fix) => ({ ...fix, t: fix.t - (fix.t % 300_000) }));
  await importFixes(fixes);
  expect((await importFixes(fixes)).duplicateCount).toBe(1);
});

test('names the stored fragment of a ride, and imports the ride once that is deleted', async () => {
  const { lastRideId } = await importFixes(FIXES.slice(0, 200));
  await phone.rides.renameRide(lastRideId, 'Flat battery');
  const result = await importFixes(FIXES);
  expect(listSkippedFiles(result)).toEqual([['ride', 'partialOverlap']]);
  expect(result.skippedGroups[0].files[0].message).toContain('Flat battery');

  await phone.rides.deleteRide(lastRideId);
  expect((await importFixes(FIXES)).importedCount).toBe(1);
});

test('stores one ride for concurrent imports of it', async () => {
  await Promise.all([importFixes(FIXES), importFixes(FIXES)]);
  expect(await phone.rides.countRides()).toBe(1);
});

test('counts the export of a recorded ride as a duplicate', async () => {
  await phone.recorder.startRide();
  await phone.deliverEach(range(30));
  await phone.transfer.shareRide({
    rideId: await phone.recorder.finishRide(),
    isTrimApplied: true,
  });
  const file = await phone.readMediaFile(phone.fileSharer.sharedFiles[0].key);
  expect(await phone.importFiles(file)).toMatchObject({
    importedCount: 0,
    duplicateCount: 1,
  });
});
