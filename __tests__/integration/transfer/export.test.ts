import * as fc from 'fast-check';
import { unzipSync } from 'fflate';

import {
  createDayFixes,
  createRideEntries,
} from '@/__tests__/helpers/rideFiles';
import {
  createArchive,
  createTransferPhone,
} from '@/__tests__/helpers/testTransfer';
import { rideNameSchema } from '@/lib/contracts/inputs';
import { readRideFile } from '@/lib/formats/readRideFile';
import { MEDIA_TIMEOUT_MS } from '@/lib/transfer/ExportStorage';

let phone;
beforeEach(async () => {
  phone = await createTransferPhone();
});
afterEach(() => jest.useRealTimers());

const addRide = (name, day = 0) =>
  phone.rides.insertRide({
    name,
    utcOffsetMinutes: 0,
    fixes: createDayFixes(day),
  });

const createChannelArbitrary = (min, max, scale = 1) =>
  fc.option(fc.integer({ min, max }).map((units) => units / scale));

const rideArbitrary = fc.record({
  name: fc
    .string({
      unit: fc.oneof(
        fc.constantFrom('<', '&amp;', ']]>', '"', '/', '<!--'),
        fc.string({ unit: 'grapheme', maxLength: 1 }),
      ),
    })
    .filter((name) => rideNameSchema.safeParse(name).success),
  utcOffsetMinutes: fc
    .integer({ min: -48, max: 56 })
    .map((quarterHours) => quarterHours * 15),
  origin: fc.constantFrom([45, -5.5], [-33.9, 179.99], [1e-7, -2e-7]),
  setup: fc.record({
    riderWeightKg: fc.double({ min: 15, max: 300, noNaN: true }),
    bikeWeightKg: fc.double({ min: 2, max: 150, noNaN: true }),
    bikeType: fc.constantFrom('road', 'gravel', 'mountain', 'timeTrial'),
  }),
  isExcluded: fc.boolean(),
  trimmedCounts: fc.tuple(fc.nat(4), fc.nat(4)),
  zeroChannels: fc.constantFrom({}, { altM: 0, cadence: 0, powerW: 0 }),
  steps: fc.array(
    fc.record({
      intervalMs: fc.oneof(
        fc.constant(1000),
        fc.integer({ min: 1, max: 900_000 }),
      ),
      altM: createChannelArbitrary(-4000, 50_000, 10),
      speedMps: createChannelArbitrary(0, 3000, 100),
      accuracyM: createChannelArbitrary(0, 300, 10),
      hr: createChannelArbitrary(1, 250),
      cadence: createChannelArbitrary(0, 250),
      powerW: createChannelArbitrary(0, 2000),
      isAfterPause: fc.boolean(),
    }),
    { minLength: 20, maxLength: 40 },
  ),
});

async function storeRide({ profile, rides }, ride, day) {
  let [{ t }] = createDayFixes(day, 1);
  const fixes = ride.steps.map(({ intervalMs, ...step }, index) => ({
    ...step,
    ...ride.zeroChannels,
    t: (t += intervalMs),
    lat: ride.origin[0] + index * 7e-5,
    lon: ride.origin[1],
    isAfterPause: step.isAfterPause && index > 0,
  }));
  await profile.updateProfile(ride.setup);
  const id = await rides.insertRide({
    name: ride.name,
    utcOffsetMinutes: ride.utcOffsetMinutes,
    fixes,
  });
  await rides.trimRide(id, {
    trimStartIdx: ride.trimmedCounts[0],
    trimEndIdx: fixes.length - 1 - ride.trimmedCounts[1],
  });
  await rides.setRideExcluded(id, ride.isExcluded);
}

const readLog = async ({ listRides, rides }) =>
  Promise.all(
    (await listRides()).map(async ({ id, ...ride }) => ({
      ride,
      fixes: await rides.loadFixes(id),
      report: (await rides.getRideWithReport(id)).report,
    })),
  );

test(
  'restores identical rides, fixes and reports from an export',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(rideArbitrary, { minLength: 1, maxLength: 4 }),
        async (rides) => {
          const [source, target] = [
            await createTransferPhone(),
            await createTransferPhone(),
          ];
          for (const [day, ride] of rides.entries())
            await storeRide(source, ride, day);
          const { archives } = await source.transfer.exportRides({
            maxArchiveBytes: 4000,
          });
          const files = await Promise.all(
            archives.map(({ key }) => source.readMediaFile(key)),
          );

          await target.importFiles(...files);
          expect(await readLog(target)).toEqual(await readLog(source));
          expect((await source.importFiles(...files)).duplicateCount).toBe(
            rides.length,
          );
        },
      ),
      { seed: 5, numRuns: 30 },
    ),
  60_000,
);

test('gives a ride without a weight the weight of the importing rider', async () => {
  await addRide('Weightless');
  const { archives } = await phone.transfer.exportRides();
  const target = await createTransferPhone();
  await target.profile.updateProfile({ riderWeightKg: 70, bikeType: 'gravel' });
  await target.importFiles(await phone.readMediaFile(archives[0].key));
  expect(await target.listRides()).toMatchObject([
    { riderWeightKg: 70, bikeType: 'road' },
  ]);
});

test('keeps each archive within maxArchiveBytes, and replaces the previous export', async () => {
  await phone.importFiles(createArchive(createRideEntries(12)));
  await phone.transfer.exportRides();
  const { archives } = await phone.transfer.exportRides({
    maxArchiveBytes: 5000,
  });
  const storedArchives = [...phone.mediaStore.files.values()];

  expect(archives.length).toBeGreaterThan(2);
  expect(storedArchives.map((bytes) => bytes.length)).toEqual(
    archives.map((archive) => archive.byteCount),
  );
  for (const bytes of storedArchives)
    expect(bytes.length).toBeLessThanOrEqual(5000);
  expect(
    storedArchives.flatMap((bytes) => Object.keys(unzipSync(bytes))),
  ).toHaveLength(12);
});

test('derives unique, portable file names from ride names', async () => {
  for (const name of [
    '../../etc/passwd',
    'Café: "A\\B"?',
    'Loop',
    'loop!',
    '🚲',
    '峠'.repeat(120),
  ])
    await addRide(name);
  const { archives } = await phone.transfer.exportRides();
  const fileNames = Object.keys(
    unzipSync(await phone.mediaStore.get(archives[0].key)),
  );
  expect(fileNames.map((name) => name.toLowerCase()).sort()).toEqual([
    '2026-06-14-café-a-b.gpx',
    '2026-06-14-etc-passwd.gpx',
    '2026-06-14-loop.gpx',
    '2026-06-14-loop_2.gpx',
    `2026-06-14-${'峠'.repeat(60)}.gpx`,
    '2026-06-14.gpx',
  ]);
});

test.each([
  [true, { fixes: createDayFixes(0).slice(10, 41), trimRange: undefined }],
  [
    false,
    {
      fixes: createDayFixes(0),
      trimRange: { trimStartIdx: 10, trimEndIdx: 40 },
    },
  ],
])('shares one ride with isTrimApplied %s', async (isTrimApplied, expected) => {
  const rideId = await addRide('Home');
  await phone.rides.trimRide(rideId, { trimStartIdx: 10, trimEndIdx: 40 });
  await phone.transfer.shareRide({ rideId, isTrimApplied });
  const [{ key, mimeType }] = phone.fileSharer.sharedFiles;
  expect([key.split('/')[1], mimeType]).toEqual([
    '2026-06-14-Home.gpx',
    'application/gpx+xml',
  ]);
  expect(readRideFile(await phone.mediaStore.get(key))).toMatchObject(expected);
});

test('names an unreadable ride and exports the others', async () => {
  await addRide('Intact', 0);
  await phone.connection.executeQuery(
    "UPDATE fixBatches SET data = x'09' WHERE rideId = ?",
    [await addRide('Damaged', 1)],
  );
  expect(await phone.transfer.exportRides()).toMatchObject({
    status: 'completed',
    exportedCount: 1,
    unreadableRideNames: ['Damaged'],
  });
});

test('removes the archives of a cancelled export', async () => {
  await phone.importFiles(createArchive(createRideEntries(5)));
  const result = await phone.transfer.exportRides({
    maxArchiveBytes: 1,
    isCancelled: () => phone.mediaStore.files.size === 2,
  });
  await new Promise(setImmediate);
  expect(result).toMatchObject({ status: 'cancelled', archives: [] });
  expect(phone.mediaStore.files.size).toBe(0);
});

test.each([
  ['refusal', /couldn’t be saved/],
  ['timeout', /took too long/],
])(
  'explains a %s of the media store, and succeeds on a retry',
  async (failureMode, expectedPattern) => {
    await addRide('Loop');
    jest.useFakeTimers();
    phone.mediaStore.failureMode = failureMode;
    const pendingResult = phone.transfer.exportRides();
    await jest.advanceTimersByTimeAsync(MEDIA_TIMEOUT_MS);
    expect(await pendingResult).toMatchObject({
      status: 'failed',
      failureMessage: expect.stringMatching(expectedPattern),
      archives: [],
    });

    phone.mediaStore.failureMode = 'none';
    expect((await phone.transfer.exportRides()).status).toBe('completed');
  },
);
