import { FitBaseType } from 'fit-file-parser/encoder';

import {
  createFileFixes,
  encodeFit,
  FILE_START_T,
  fitMessages,
  toFitTimestamp,
} from '@/__tests__/helpers/rideFiles';
import { readRideFile } from '@/lib/formats/readRideFile';

const {
  createActivity,
  createFileId,
  createRecord,
  createSession,
  createSport,
  createTimerEvent,
} = fitMessages;
const SPORTS = { generic: 0, running: 1, cycling: 2, unassigned: 200 };

const fixes = createFileFixes(9);
const records = fixes.map(createRecord);
const readMessages = (...messages) => readRideFile(encodeFit(messages));

describe('timer events', () => {
  const events = [
    createTimerEvent('stop', fixes[2].t),
    createTimerEvent('start', fixes[6].t),
  ];

  test.each([0, 3, 9])(
    'drops the records of a pause whose events follow %i records',
    (index) => {
      expect(
        readMessages(...records.toSpliced(index, 0, ...events)).fixes,
      ).toEqual([
        ...fixes.slice(0, 3),
        { ...fixes[6], isAfterPause: true },
        ...fixes.slice(7),
      ]);
    },
  );

  test('carries a pause over a record without a position', () => {
    const ride = readMessages(
      ...events,
      ...records.with(6, createRecord({ ...fixes[6], lat: null })),
    );
    expect(ride.fixes[3]).toEqual({ ...fixes[7], isAfterPause: true });
  });

  test('keeps the records after a stop that no start follows', () => {
    expect(readMessages(events[0], ...records).fixes).toEqual(fixes);
  });

  test('keeps earlier records whose times fall in a pause after the clock stepped back', () => {
    const ride = readMessages(...records, records[2], ...events, records[6]);
    expect(ride.fixes).toEqual([
      ...fixes,
      fixes[2],
      { ...fixes[6], isAfterPause: true },
    ]);
  });
});

describe('sports', () => {
  const sessions = [
    createSession(SPORTS.generic, fixes[0].t),
    createSession(SPORTS.cycling, fixes[3].t),
    createSession(SPORTS.running, fixes[6].t),
  ];

  test.each([0, 9])(
    'gives the cycling leg when the sessions follow %i records',
    (index) => {
      expect(
        readMessages(...records.toSpliced(index, 0, ...sessions)).fixes,
      ).toEqual(fixes.slice(3, 6));
    },
  );

  test('finds the cycling leg of a file that ends before its session', () => {
    const ride = readMessages(
      createSport(SPORTS.running),
      ...records.slice(0, 3),
      createSession(SPORTS.running, fixes[0].t),
      createSport(SPORTS.cycling),
      ...records.slice(3),
    );
    expect(ride.fixes).toEqual(fixes.slice(3));
  });

  test.each(['generic', 'unassigned'])(
    'reads the sport "%s" as a ride',
    (sport) => {
      expect(
        readMessages(...records, createSession(SPORTS[sport], fixes[1].t))
          .fixes,
      ).toEqual(fixes);
    },
  );

  test('rejects a run', () => {
    expect(() =>
      readMessages(...records, createSession(SPORTS.running, FILE_START_T)),
    ).toThrow('sport is running');
  });
});

test('rejects a course', () => {
  expect(() => readMessages(createFileId(6), ...records)).toThrow(
    'planned route',
  );
});

test.each([
  [-5 * 3600 + 1, -300],
  [5.75 * 3600, 345],
  [-1, 0],
  [-1e8, null],
])(
  'reads a local clock %i s ahead as utcOffsetMinutes %s',
  (offsetS, expected) => {
    const activity = createActivity(
      FILE_START_T,
      FILE_START_T + offsetS * 1000,
    );
    expect(readMessages(...records, activity).utcOffsetMinutes).toBe(expected);
  },
);

test('prefers enhanced speed and altitude', () => {
  const record = [
    ...records[0],
    [73, FitBaseType.Uint32, 12_340],
    [78, FitBaseType.Uint32, 10_000],
  ];
  expect(readMessages(record).fixes).toMatchObject([
    { speedMps: 12.34, altM: 1500 },
  ]);
});

test('merges sensor records into the position with the same timestamp', () => {
  const splitRecords = fixes.flatMap((fix) => [
    createRecord({ ...fix, lat: null, powerW: null }),
    createRecord({ ...fix, hr: null, powerW: null }),
    createRecord({ ...fix, lat: null, hr: null }),
  ]);
  expect(readMessages(...splitRecords).fixes).toEqual(fixes);
});

describe('framing', () => {
  const readChunks = (...chunks) =>
    readRideFile(Buffer.concat(chunks.map((chunk) => Buffer.from(chunk))))
      .fixes;
  /** A file as a device leaves it while recording: data size 0 and no CRC. */
  const encodeOpenFit = (messages) =>
    encodeFit(messages).fill(0, 4, 8).subarray(0, -2);
  const encodeBigEndian = (value) =>
    Buffer.from(Uint32Array.of(value).buffer).swap32();

  test('reads chained files', () => {
    expect(
      readChunks(encodeFit(records.slice(0, 4)), encodeFit(records.slice(4))),
    ).toEqual(fixes);
  });

  test('reads an unclosed file up to its damaged tail', () => {
    expect(readChunks(encodeOpenFit(records), Buffer.alloc(99, 0x7b))).toEqual(
      fixes,
    );
  });

  test('reads big-endian records with developer fields and compressed timestamps', () => {
    const definition = [
      0x61,
      0,
      1,
      0,
      20,
      2,
      ...[0, 4, 0x85],
      ...[1, 4, 0x85],
      1,
      ...[0, 3, 0],
    ];
    const times = [20_000, 40_000, 60_000].map(
      (offsetMs) => FILE_START_T + offsetMs,
    );
    const compressedRecords = times.map((t) => [
      0xa0 | (toFitTimestamp(t) & 0x1f),
      ...encodeBigEndian(2 ** 29),
      ...encodeBigEndian(-(2 ** 30)),
      7,
      7,
      7,
    ]);
    expect(
      readChunks(encodeOpenFit([records[0]]), definition, ...compressedRecords),
    ).toMatchObject([
      fixes[0],
      ...times.map((t) => ({ t, lat: 45, lon: -90 })),
    ]);
  });
});
