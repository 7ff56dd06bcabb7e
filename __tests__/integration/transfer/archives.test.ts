import { gzipSync, zipSync } from 'fflate';

import {
  createDayFixes,
  createRideEntries,
  encodeFit,
  encodeText,
  FILE_START_T,
  fitMessages,
  formatGpx,
  RIDE_ENCODERS,
} from '@/__tests__/helpers/rideFiles';
import {
  createArchive,
  createFile,
  createTransferPhone,
  listSkippedFiles,
} from '@/__tests__/helpers/testTransfer';
import { readZipDirectory } from '@/lib/formats/zip/zipDirectory';

const encodeRide = (format, day) => RIDE_ENCODERS[format](createDayFixes(day));

let phone;
beforeEach(async () => {
  phone = await createTransferPhone();
});

test.each(['', 'export_7/'])(
  'imports a Strava archive under "%s" with its names and sports',
  async (directory) => {
    const entries = {
      'activities/1.fit.gz': gzipSync(encodeRide('fit', 1)),
      'activities/2.tcx.gz': gzipSync(encodeRide('tcx', 2)),
      'activities/3.gpx': encodeRide('gpx', 3),
      'activities/4.gpx': encodeText(
        formatGpx({ sport: 'running', segments: [createDayFixes(4)] }),
      ),
      'activities/5.gpx': encodeRide('gpx', 5),
      '__MACOSX/activities/._3.gpx': new Uint8Array(10),
      'media/photo.jpg': new Uint8Array(100),
      'notes.txt': encodeText('Oil the chain'),
      'activities.csv': encodeText(
        `Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Filename
1,"Jun 15, 2026, 8:00:00 AM","Café, ""twice""",Ride,"Two
lines",activities/1.fit.gz
2,,${'x'.repeat(200)},Ride,,activities/2.tcx.gz
3,,Parkrun,Run,,activities/3.gpx
4,,Corrected,Ride,,activities/4.gpx
5,,Cargo,E-Bike Ride,,activities/5.gpx
6,,Manual entry,Ride,,`,
      ),
    };
    const result = await phone.importFiles(
      createArchive(
        Object.fromEntries(
          Object.entries(entries).map(([path, bytes]) => [
            directory + path,
            bytes,
          ]),
        ),
      ),
    );

    expect(result).toMatchObject({ status: 'completed', importedCount: 4 });
    expect(listSkippedFiles(result)).toEqual([
      ['Parkrun (3.gpx)', 'otherSport'],
    ]);
    expect(await phone.listNames()).toEqual([
      'Cargo',
      'Corrected',
      'x'.repeat(120),
      'Café, "twice"',
    ]);
    expect((await phone.listRides()).map((ride) => ride.isExcluded)).toEqual([
      true,
      false,
      false,
      false,
    ]);
  },
);

test.each([0, 6])(
  'imports a Garmin archive whose nested ZIP has level %d',
  async (level) => {
    const activities = [
      { name: 'Hill repeats', beginTimestamp: FILE_START_T - 40_000 },
      { name: 'Warm-up', beginTimestamp: FILE_START_T - 200_000 },
      { beginTimestamp: FILE_START_T },
    ];
    const result = await phone.importFiles(
      createArchive(
        {
          'DI_CONNECT/DI-Connect-Uploaded-Files/UploadedFiles_0-_Part1.zip':
            zipSync({
              'user_1.fit': encodeRide('fit', 0),
              'user_2.fit': encodeFit([fitMessages.createFileId(32)]),
              'user_3.txt': encodeRide('tcx', 1),
            }),
          'DI_CONNECT/DI-Connect-Fitness/user_0_summarizedActivities.json':
            encodeText(
              JSON.stringify([{ summarizedActivitiesExport: activities }]),
            ),
        },
        { level },
      ),
    );
    expect(result).toMatchObject({ importedCount: 2, skippedCount: 0 });
    expect(await phone.listNames()).toEqual([
      expect.stringMatching(/ ride$/),
      'Hill repeats',
    ]);
  },
);

test.each([0, 6])(
  'continues after a corrupt entry of level %d',
  async (level) => {
    const bytes = zipSync(createRideEntries(3), { level });
    const [, entry] = await readZipDirectory(createFile('', bytes));
    bytes[entry.endOffset - 300] ^= 1;
    const result = await phone.importFiles(createFile('rides.zip', bytes));
    expect(result.importedCount).toBe(2);
    expect(listSkippedFiles(result)).toEqual([['1.gpx', 'corruptArchive']]);
  },
);

test.each(['[{"summarized', '{}'])(
  'imports the rides beside the damaged Garmin list %s',
  async (text) => {
    const result = await phone.importFiles(
      createArchive({
        'summarizedActivities.json': encodeText(text),
        ...createRideEntries(1),
      }),
    );
    expect(result.importedCount).toBe(1);
    expect(listSkippedFiles(result)).toEqual([
      ['summarizedActivities.json', 'corruptArchive'],
    ]);
  },
);

test('names the cause for each unusable picked file, and releases every file', async () => {
  const files = [
    createFile('partial.zip', zipSync(createRideEntries(3)).slice(0, -30)),
    createFile('photos.zip', zipSync({ 'a.jpg': new Uint8Array(9) })),
    createFile('photo.jpg', new Uint8Array(9)),
    createFile('empty.gpx', new Uint8Array()),
    {
      ...createFile('cloud.fit', new Uint8Array(9)),
      readRange: () => Promise.reject(new Error('EIO')),
    },
    createFile('download', zipSync(createRideEntries(1))),
  ].map((file) => ({ ...file, release: jest.fn() }));
  const result = await phone.importFiles(...files);

  expect(result.importedCount).toBe(1);
  expect(listSkippedFiles(result)).toEqual([
    ['partial.zip', 'corruptArchive'],
    ['photos.zip', 'notActivity'],
    ['photo.jpg', 'unsupportedFormat'],
    ['empty.gpx', 'unsupportedFormat'],
    ['cloud.fit', 'unreadable'],
  ]);
  for (const file of files) expect(file.release).toHaveBeenCalledTimes(1);
});

test.each([
  ['video.mp4', 251e6, new Uint8Array(9)],
  ['huge.zip', 51e9, zipSync({})],
])('refuses %s of %d bytes after one read', async (name, byteCount, bytes) => {
  const readRange = jest.fn(async () => bytes);
  const result = await phone.importFiles({
    ...createFile(name, bytes),
    byteCount,
    readRange,
  });
  expect(listSkippedFiles(result)).toEqual([[name, 'tooLarge']]);
  expect(readRange).toHaveBeenCalledTimes(1);
});

test('opens three levels of archives and refuses a fourth', async () => {
  const thirdLevel = zipSync({
    'ride.fit': encodeRide('fit', 9),
    '4.zip': zipSync(createRideEntries(1)),
  });
  const result = await phone.importFiles(
    createArchive({ '2.zip': zipSync({ '3.zip': thirdLevel }) }),
  );
  expect(result.importedCount).toBe(1);
  expect(listSkippedFiles(result)).toEqual([['4.zip', 'unsupportedArchive']]);
});

test('counts every skipped file and lists the first 100', async () => {
  const entries = Object.fromEntries(
    Array.from({ length: 150 }, (_, index) => [
      `${index}.gpx`,
      new Uint8Array(),
    ]),
  );
  const { skippedCount, skippedGroups } = await phone.importFiles(
    createArchive(entries),
  );
  expect([
    skippedCount,
    skippedGroups[0].fileCount,
    skippedGroups[0].files.length,
  ]).toEqual([150, 150, 100]);
});
