import { range } from 'd3-array';
import { gzipSync } from 'node:zlib';

import {
  expectRejection,
  readFixes,
  readFixesOrNone,
} from '@/__tests__/helpers/readFixes';
import { createFileFixes, RIDE_ENCODERS } from '@/__tests__/helpers/rideFiles';
import { createRideParser } from '@/lib/formats/readRideFile';

const TRAILER_BYTES = 8;

const PADDINGS = {
  nothing: '',
  '3 zeros': Buffer.alloc(3),
  '4 zeros': Buffer.alloc(4),
  'a block of zeros': Buffer.alloc(10_240),
  'a line break': '\n',
  'two CRLFs': '\r\n\r\n',
  'zeros and a line break': [...Buffer.alloc(10_240), 10],
  'a line break and zeros': [10, ...Buffer.alloc(10_240)],
  'an empty member': gzipSync(''),
  'an empty member and zeros': [...gzipSync(''), ...Buffer.alloc(512)],
};

const joinBytes = (...parts) =>
  Buffer.concat(parts.map((part) => Buffer.from(part)));

const flipBit = (bytes, offset) =>
  bytes.with(offset, bytes[offset] ^ (1 << (offset % 8)));

const FAULTS = {
  'a flipped bit': flipBit,
  'a flipped bit and a trailing line break': (bytes, offset) =>
    joinBytes(flipBit(bytes, offset), '\r\n'),
  'a flipped bit and no trailer': (bytes, offset) =>
    flipBit(bytes, offset).subarray(0, -TRAILER_BYTES),
  'a missing range': (bytes, offset) =>
    joinBytes(bytes.subarray(0, offset), bytes.subarray(-9)),
};

const TAIL_FAULTS = {
  'a missing tail': (bytes, offset) => bytes.subarray(0, offset),
  'a tail of zeros': (bytes, offset) => Buffer.from(bytes).fill(0, offset),
  'a tail of spaces': (bytes, offset) => Buffer.from(bytes).fill(' ', offset),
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

  test.each(Object.entries(PADDINGS))(
    'reads one or two members followed by %s',
    (_name, padding) => {
      expect(readFixes(joinBytes(gzip, padding))).toEqual(fixes);
      expect(readFixes(joinBytes(...members, padding))).toEqual(fixes);
      expectRejection(
        joinBytes(flipBit(gzip, gzip.length - TRAILER_BYTES), padding),
        'corruptGzip',
      );
    },
  );

  test('reads a file that was truncated before it was compressed', () => {
    expect(readFixes(members[0])).toEqual(
      readFixes(bytes.subarray(0, splitOffset)),
    );
  });

  test.each(Object.entries(TAIL_FAULTS))(
    'gives no part of a member with %s',
    (_fault, applyFault) => {
      // The last bytes of the size are zeros already.
      for (const offset of range(2, gzip.length - 3))
        expectRejection(applyFault(gzip, offset), 'corruptGzip');
      const allowedResults = [[], readFixes(members[0]), fixes];
      for (const offset of range(members[1].length))
        expect(allowedResults).toContainEqual(
          readFixesOrNone(
            joinBytes(members[0], applyFault(members[1], offset)),
          ),
        );
    },
  );

  test.each(Object.entries(FAULTS))(
    'gives every fix or none for two members with %s at any byte',
    (_fault, applyFault) => {
      const file = joinBytes(...members);
      for (const offset of range(file.length))
        expect([[], fixes]).toContainEqual(
          readFixesOrNone(applyFault(file, offset)),
        );
    },
  );

  test('rejects a false stored block that extends past an empty last member', () => {
    const header = gzipSync('').subarray(0, 10);
    const storedBlockHeader = [0, 0xff, 0xff, 1, 2];
    expectRejection(
      joinBytes(members[0], header, storedBlockHeader, gzipSync('')),
      'corruptGzip',
    );
  });
});

test('rejects a damaged gzip stream', () => {
  expectRejection(gzipSync('<gpx></gpx>').fill(0xff, 10), 'corruptGzip');
});

test('rejects an unterminated file name in the header before the input ends', () => {
  const fileNameFlag = 8;
  const header = gzipSync('').subarray(0, 10).with(3, fileNameFlag);
  expect(() =>
    createRideParser().writeChunk(joinBytes(header, 'ab'.repeat(150_000))),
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
