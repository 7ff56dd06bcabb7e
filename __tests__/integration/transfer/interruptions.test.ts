import { setTimeout as delay } from 'node:timers/promises';

import { pairs } from 'd3-array';
import { zipSync } from 'fflate';

import { createRideEntries } from '@/__tests__/helpers/rideFiles';
import {
  createArchive,
  createFile,
  createTransferPhone,
} from '@/__tests__/helpers/testTransfer';

const ARCHIVE = createArchive({ 'nested.zip': zipSync(createRideEntries(5)) });

let phone;
beforeEach(async () => {
  phone = await createTransferPhone();
});
afterEach(() => jest.restoreAllMocks());

/** Runs `interrupt` inside the transaction of the third ride. */
function interruptThirdRide(interrupt) {
  let insertCount = 0;
  phone.onStatement = (sql) => {
    if (sql.startsWith('insert into "fixBatches"') && ++insertCount === 3)
      interrupt();
  };
}

function expireEveryTimeSlice() {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 1000));
}

async function expectResumption(storedRideCount) {
  expect(await phone.importFiles(ARCHIVE)).toMatchObject({
    duplicateCount: storedRideCount,
    importedCount: 5 - storedRideCount,
  });
}

test('keeps the imported rides on cancellation', async () => {
  let isCancelled = false;
  interruptThirdRide(() => (isCancelled = true));
  expect(
    await phone.transfer.importFiles([ARCHIVE], {
      isCancelled: () => isCancelled,
    }),
  ).toMatchObject({
    status: 'cancelled',
    importedCount: 3,
    skippedCount: 0,
  });
  await expectResumption(3);
});

test('keeps the committed rides when the process is killed', async () => {
  interruptThirdRide(phone.killApp);
  await phone.importFiles(ARCHIVE);
  phone.launchApp();
  await expectResumption(2);
});

test.each([
  ['database or disk is full', /out of storage/],
  ['disk I/O error', /try again/],
])('stops at the database error "%s"', async (message, expectedPattern) => {
  interruptThirdRide(() => {
    throw new Error(message);
  });
  expect(await phone.importFiles(ARCHIVE, ARCHIVE)).toMatchObject({
    status: 'failed',
    failureMessage: expect.stringMatching(expectedPattern),
    importedCount: 2,
    skippedCount: 0,
  });
  await expectResumption(2);
});

test('publishes progress that rises through a nested archive', async () => {
  expireEveryTimeSlice();
  const fractions = [];
  await phone.transfer.importFiles([ARCHIVE], {
    onProgress: (progress) => fractions.push(progress.completedFraction),
  });
  expect(pairs(fractions).every(([a, b]) => a <= b)).toBe(true);
  expect([
    ...new Set(fractions.map((fraction) => Math.round(fraction * 5))),
  ]).toEqual([0, 1, 2, 3, 4, 5]);
});

test('yields to the event loop while it parses one long file', async () => {
  // On a phone, SQLite answers from another thread.
  const { executeQuery } = phone.connection;
  phone.connection.executeQuery = (sql, parameters) =>
    delay().then(() => executeQuery(sql, parameters));
  phone.launchApp();
  expireEveryTimeSlice();
  let turnCount = 0;
  const timer = setInterval(() => turnCount++);
  const file = createFile('long.gpx', createRideEntries(1, 5000)['0.gpx']);
  const result = await phone.transfer.importFiles([file], {
    isCancelled: () => turnCount > 25,
  });
  clearInterval(timer);
  expect(result).toMatchObject({ status: 'cancelled', importedCount: 0 });
});

test('imports a ride with absurd sensor values as one with gaps', async () => {
  const text = new TextDecoder().decode(createRideEntries(1)['0.gpx']);
  const bytes = new TextEncoder().encode(
    text
      .replace('<ele>100<', '<ele>-3.4028235E38<')
      .replace('<power>250<', '<power>1e30<'),
  );
  const { lastRideId } = await phone.importFiles(createFile('ride.gpx', bytes));
  expect((await phone.rides.loadFixes(lastRideId))[0]).toMatchObject({
    altM: null,
    powerW: null,
    hr: 140,
  });
});

test.each([
  ['file', (entries) => createFile('long.gpx', entries['0.gpx'])],
  ['archive entry', (entries) => createArchive(entries, { level: 0 })],
])('never loads a long %s whole', async (_kind, createInput) => {
  const file = createInput(createRideEntries(1, 5000));
  const readRange = jest.spyOn(file, 'readRange');
  expect(await phone.importFiles(file)).toMatchObject({ importedCount: 1 });
  for (const [, length] of readRange.mock.calls)
    expect(length).toBeLessThan(file.byteCount / 2);
});
