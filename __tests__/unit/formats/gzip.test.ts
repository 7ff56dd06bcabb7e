import { range } from 'd3-array';
import * as fc from 'fast-check';
import { constants, gunzipSync, gzipSync } from 'node:zlib';

import {
  expectRejection,
  readFixes,
  readFixesOrNone,
} from '@/__tests__/helpers/readFixes';
import { createFileFixes, RIDE_ENCODERS } from '@/__tests__/helpers/rideFiles';
import { createRideParser } from '@/lib/formats/readRideFile';

const TRAILER_BYTES = 8;
const SYNC_FLUSH = { finishFlush: constants.Z_SYNC_FLUSH };

const TRAILING_BYTES = {
  '3 zeros': Buffer.alloc(3),
  '4 zeros': Buffer.alloc(4),
  'a block of zeros': Buffer.alloc(10_240),
  'a line break': '\n',
  'two CRLFs': '\r\n\r\n',
  'zeros and a line break': [...Buffer.alloc(10_240), 10],
  'a line break and zeros': [10, ...Buffer.alloc(10_240)],
  'a MIME boundary': '\r\n--boundary--\r\n',
  'an empty member': gzipSync(''),
  'an empty member and zeros': [...gzipSync(''), ...Buffer.alloc(512)],
  'a truncated header': gzipSync('').subarray(0, 6),
};

const joinBytes = (...parts) =>
  Buffer.concat(parts.map((part) => Buffer.from(part)));

const flipBit = (bytes, offset) => bytes.with(offset, bytes[offset] ^ 4);

const GZIP_FAULTS = {
  'a flipped bit': flipBit,
  'a flipped bit and a truncated size field': (bytes, offset) =>
    flipBit(bytes, offset).subarray(0, -1 - (offset % 4)),
  'a flipped bit and a trailing line break': (bytes, offset) =>
    Uint8Array.of(...flipBit(bytes, offset), 13, 10),
  'a missing range': (bytes, offset) =>
    Buffer.concat([bytes.subarray(0, offset), bytes.subarray(-9)]),
  'a tail of zeros': (bytes, offset) => bytes.fill(0, offset),
  'a tail of spaces': (bytes, offset) => bytes.fill(' ', offset),
};

describe.each(Object.entries(RIDE_ENCODERS))('%s', (_format, encodeRide) => {
  const fixes = createFileFixes(15);
  const bytes = encodeRide(fixes);
  const gzip = gzipSync(bytes);
  const splitOffset = Math.floor(0.7 * bytes.length);
  const members = [
    gzipSync(bytes.subarray(0, splitOffset)),
    gzipSync(bytes.subarray(splitOffset)),
  ];

  test('reads a gzipped file, also without its trailer', () => {
    expect(readFixes(gzipSync(bytes))).toEqual(fixes);
    expect(readFixes(gzipSync(bytes).subarray(0, -8))).toEqual(fixes);
  });

  test('reads the first fixes of a truncated gzip stream', () => {
    const longRide = createFileFixes(2000);
    const compressed = gzipSync(encodeRide(longRide));
    const actual = readFixes(compressed.subarray(0, compressed.length / 2));
    expect(actual.length).toBeGreaterThan(800);
    expect(actual).toEqual(longRide.slice(0, actual.length));
  });

  test.each(Object.entries(GZIP_FAULTS))(
    'gives no altered fix for a gzip stream with %s',
    (_fault, applyFault) => {
      const ride = createFileFixes(100);
      const compressed = gzipSync(encodeRide(ride));
      fc.assert(
        fc.property(fc.noBias(fc.nat(compressed.length - 20)), (offset) => {
          const actual = readFixesOrNone(
            applyFault(Buffer.from(compressed), offset),
          );
          expect(actual).toEqual(ride.slice(0, actual.length));
        }),
        { seed: 1, numRuns: 60 },
      );
    },
  );

  test.each(Object.entries(TRAILING_BYTES))(
    'ignores %s after the last member',
    (_name, trailingBytes) => {
      expect(readFixes(joinBytes(gzip, trailingBytes))).toEqual(fixes);
      expect(readFixes(joinBytes(...members, trailingBytes))).toEqual(fixes);
      expectRejection(
        joinBytes(flipBit(gzip, gzip.length - TRAILER_BYTES), trailingBytes),
        'corruptGzip',
      );
    },
  );

  test('rejects a damaged header of a later member', () => {
    expectRejection(
      joinBytes(members[0], flipBit(members[1], 0)),
      'corruptGzip',
    );
  });

  test.each([
    ['one member', gzip],
    ['two members', joinBytes(...members)],
  ])('reads what zlib recovers of %s truncated at any byte', (_name, file) => {
    for (const length of range(file.length)) {
      const truncated = file.subarray(0, length);
      expect(readFixesOrNone(truncated)).toEqual(
        readFixesOrNone(gunzipSync(truncated, SYNC_FLUSH)),
      );
    }
  });

  test.each([0, 32, 255])(
    'reads an unfinished download filled with %i',
    (value) => {
      const file = gzipSync(encodeRide(createFileFixes(2000)));
      const length = Math.floor(file.length / 2);
      const expected = readFixes(file.subarray(0, length));
      expect(readFixes(file.fill(value, length))).toEqual(expected);
    },
  );

  test.each(['', '\n', '\0\0\0\0\0'])(
    'gives every fix or none for a flipped bit near the end, followed by %j',
    (padding) => {
      for (const bitIndex of range(8 * 32)) {
        const offset = gzip.length - TRAILER_BYTES - 1 - (bitIndex >> 3);
        const damaged = gzip.with(offset, gzip[offset] ^ (1 << (bitIndex & 7)));
        expect([[], fixes]).toContainEqual(
          readFixesOrNone(joinBytes(damaged, padding)),
        );
      }
    },
  );

  test('rejects a false stored block that extends past the trailer', () => {
    const content = encodeRide(createFileFixes(2000));
    const validPart = gzipSync(content.subarray(0, 5000), SYNC_FLUSH);
    const storedBlockHeader = [0, 0xff, 0xff, 1, 2];
    expectRejection(
      joinBytes(
        validPart,
        storedBlockHeader,
        gzipSync(content).subarray(-1000),
      ),
      'corruptGzip',
    );
  });
});

test('reads a truncated stream of stored blocks whose last bytes are a small number', () => {
  const fixes = createFileFixes(5000);
  const file = gzipSync(RIDE_ENCODERS.fit(fixes), { level: 0 });
  const smallNumberOffset = range(90_000, 90_100).find(
    (offset) => file.readUInt32LE(offset) < 4e6,
  );
  const actual = readFixes(file.subarray(0, smallNumberOffset + 4));
  expect(actual.length).toBeGreaterThan(3000);
  expect(actual).toEqual(fixes.slice(0, actual.length));
});

test('reads a truncated stream whose last bytes are a small number', () => {
  const fixes = createFileFixes(20_000, (index) => ({
    lon: 6 + Math.sin(index ** 2) / 1e3,
  }));
  const file = gzipSync(RIDE_ENCODERS.fit(fixes));
  const lengths = range(1000, file.length - TRAILER_BYTES).filter((length) => {
    const value = file.readUInt32LE(length - 4);
    return value > 500_000 && value < 4e6;
  });
  expect(lengths.length).toBeGreaterThan(5);
  for (const length of lengths.slice(0, 5)) {
    const truncated = file.subarray(0, length);
    expect(readFixes(truncated)).toEqual(
      readFixes(gunzipSync(truncated, SYNC_FLUSH)),
    );
  }
});

test('reads a truncated stream of a FIT file in which the device wrote an invalid record', () => {
  const fixes = createFileFixes(100);
  const recordOffset = RIDE_ENCODERS.fit(fixes.slice(0, 50)).length - 2;
  const undefinedLocalType = 0x0f;
  const file = gzipSync(
    RIDE_ENCODERS.fit(fixes).with(recordOffset, undefinedLocalType),
  );
  expect(readFixes(file.subarray(0, -30))).toEqual(fixes.slice(0, 50));
});

test('rejects an unterminated stream that ends with the size in its FIT header', () => {
  const content = RIDE_ENCODERS.fit(createFileFixes(2000));
  const validPart = gzipSync(content.subarray(0, 5000), SYNC_FLUSH);
  const storedBlockHeader = [0, 0xff, 0xff, 0, 0];
  const truncated = joinBytes(validPart, storedBlockHeader);
  expect(readFixes(truncated).length).toBeGreaterThan(200);
  expectRejection(
    joinBytes(truncated, gzipSync(content).subarray(-TRAILER_BYTES)),
    'corruptGzip',
  );
});

test('rejects a damaged gzip stream', () => {
  expectRejection(gzipSync('<gpx></gpx>').fill(0xff, 10), 'corruptGzip');
});

test('rejects an unterminated file name in the header before the input ends', () => {
  const fileNameFlag = 8;
  const header = gzipSync('').subarray(0, 10).with(3, fileNameFlag);
  expect(() =>
    createRideParser('ride').writeChunk(
      joinBytes(header, 'ab'.repeat(150_000)),
    ),
  ).toThrow(expect.objectContaining({ code: 'corruptGzip' }));
});

test('checks the CRC of each gzip member', () => {
  const fixes = createFileFixes(30);
  const bytes = RIDE_ENCODERS.fit(fixes);
  const members = Buffer.concat(
    [bytes.subarray(0, 300), bytes.subarray(300)].map((part) =>
      gzipSync(part, { level: 0 }),
    ),
  );
  expect(readFixes(members)).toEqual(fixes);
  for (const offset of [200, 500])
    expectRejection(members.with(offset, members[offset] ^ 1), 'corruptGzip');
});
