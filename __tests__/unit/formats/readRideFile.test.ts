import * as fc from 'fast-check';
import { gzipSync } from 'node:zlib';

import {
  expectRejection,
  readFixes,
  readFixesOrNone,
} from '@/__tests__/helpers/readFixes';
import {
  createFileFixes,
  encodeFit,
  encodeText,
  FILE_START_T,
  fitMessages,
  formatGpx,
  RIDE_ENCODERS,
} from '@/__tests__/helpers/rideFiles';
import { createRideParser, readRideFile } from '@/lib/formats/readRideFile';

const HALF_HOUR_MS = 1_800_000;

describe.each(Object.entries(RIDE_ENCODERS))('%s', (_format, encodeRide) => {
  const fixes = createFileFixes(5);
  const bytes = encodeRide(fixes);

  test('reads back every value', () => {
    const values = fc.record({
      lat: fc.double({ min: -89, max: 89, noNaN: true }),
      lon: fc
        .double({ min: -179, max: 179, noNaN: true })
        .filter((lon) => Math.abs(lon) > 0.001),
      altM: fc.option(fc.integer({ min: -400, max: 8000 }).filter(Boolean)),
      speedMps: fc.option(fc.double({ min: 0.1, max: 40, noNaN: true })),
      hr: fc.option(fc.integer({ min: 1, max: 254 })),
      cadence: fc.option(fc.integer({ min: 1, max: 254 })),
      powerW: fc.option(fc.integer({ min: 1, max: 2500 })),
    });
    fc.assert(
      fc.property(fc.array(values, { minLength: 1 }), (rows) => {
        const expected = createFileFixes(rows.length, (index) => rows[index]);
        expect(readFixes(encodeRide(expected))).toEqual(expected);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  test('reads the same fixes from chunks of any size', () => {
    const ride = createFileFixes(400);
    const plain = encodeRide(ride);
    fc.assert(
      fc.property(
        fc.constantFrom(plain, gzipSync(plain)),
        fc.integer({ min: 1, max: 5000 }),
        (file, chunkSize) => {
          const parser = createRideParser();
          for (let offset = 0; offset < file.length; offset += chunkSize)
            parser.writeChunk(file.subarray(offset, offset + chunkSize));
          expect(parser.endInput().fixes).toEqual(ride);
        },
      ),
      { seed: 1, numRuns: 15 },
    );
  });

  test('reads a view into a larger buffer', () => {
    expect(readFixes(Uint8Array.of(1, 2, 3, ...bytes).subarray(3))).toEqual(
      fixes,
    );
  });

  test('gives the complete fixes of a file truncated at any byte', () => {
    let fixCount = 0;
    for (let length = 0; length < bytes.length; length++) {
      const actual = readFixesOrNone(bytes.subarray(0, length));
      expect([fixCount, fixCount + 1]).toContain(actual.length);
      fixCount = actual.length;
      expect(actual).toEqual(fixes.slice(0, fixCount));
    }
    expect(fixCount).toBe(fixes.length);
  });

  test('gives finite values or a RideFileError for a damaged byte', () => {
    fc.assert(
      fc.property(fc.nat(bytes.length - 1), fc.nat(255), (index, value) => {
        const values = readFixesOrNone(bytes.with(index, value)).flatMap(
          Object.values,
        );
        expect(values.map(Number).every(Number.isFinite)).toBe(true);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('skips points without a position', () => {
    const positions = [
      {},
      { lat: null, lon: null },
      { lat: 0, lon: 0 },
      { lat: 120 },
      {},
    ];
    const file = encodeRide(createFileFixes(5, (index) => positions[index]));
    expect(readFixes(file)).toEqual([fixes[0], fixes[4]]);
  });

  test('reads a channel that is 0 throughout as unknown, and keeps other zeros', () => {
    const file = encodeRide(
      createFileFixes(2, (index) => ({
        powerW: 0,
        speedMps: 0,
        cadence: index * 90,
        hr: index * 120,
      })),
    );
    expect(readFixes(file)).toMatchObject([
      { powerW: null, speedMps: null, cadence: 0, hr: null },
      { powerW: null, speedMps: null, cadence: 90, hr: 120 },
    ]);
  });

  test('rejects a ride without positions', () => {
    expectRejection(
      encodeRide(createFileFixes(5, () => ({ lat: null, lon: null }))),
      'noPositions',
    );
  });

  test('rejects points that all have the same time', () => {
    expectRejection(
      encodeRide(createFileFixes(5, () => ({ t: FILE_START_T }))),
      'noTimestamps',
    );
  });

  test('accepts 100 hours and rejects more', () => {
    const longRide = createFileFixes(202, (index) => ({
      t: FILE_START_T + index * HALF_HOUR_MS,
    }));
    expect(readFixes(encodeRide(longRide.slice(1)))).toHaveLength(201);
    expectRejection(encodeRide(longRide), 'tooLong');
  });

  test('keeps a fix whose clock is wrong by years', () => {
    const expected = fixes.with(4, { ...fixes[4], t: Date.UTC(2030, 0) });
    expect(readFixes(encodeRide(expected))).toEqual(expected);
  });
});

test.each([
  '',
  'lat,lon\n45,5',
  '<!DOCTYPE html><html><body>Sign in</body></html>',
  '<kml/>',
])('rejects the content %j', (text) => {
  expectRejection(encodeText(text), 'unsupportedFormat');
});

test('reads the same XML wherever a chunk ends', () => {
  const fixes = createFileFixes(2);
  const name = 'Col de l’Iseran 山';
  const padding = '\n'.repeat(70_000);
  const xml = formatGpx({ name, segments: [fixes] })
    .replace('<trk>', `${padding}<!-- <trk> --><trk>`)
    .replace('<ele>', '<style>a</style><cmt><![CDATA[</a>]]></cmt><ele>');
  const bytes = encodeText(xml);
  const startOffset = xml.indexOf('<!--');
  for (let offset = startOffset; offset < startOffset + 250; offset++) {
    const parser = createRideParser();
    parser.writeChunk(bytes.subarray(0, offset));
    parser.writeChunk(bytes.subarray(offset));
    expect(parser.endInput()).toMatchObject({ name, fixes });
  }
});

test('decodes an entity after many chunks without one', () => {
  const xml = formatGpx({
    name: 'Up &amp; down',
    segments: [createFileFixes(2)],
  });
  const bytes = encodeText(
    xml.replace('<trk>', `${'\n'.repeat(200_000)}<trk>`),
  );
  expect(readRideFile(bytes).name).toBe('Up & down');
});

test('gives the line of a malformed element after many chunks', () => {
  const xml = `<gpx><trk>${'<trkpt lat="45" lon="6"/>\n'.repeat(9000)}<trkpt></ele></trk></gpx>`;
  expect(() => readFixes(encodeText(xml))).toThrow('at line 9001 ');
});

test('rejects more than 2 million records', () => {
  expectRejection(
    encodeText(`<gpx>${'<!---->'.repeat(2e6)}</gpx>`),
    'tooLarge',
  );
  // Each pair of zero bytes is another message of the one definition.
  const bytes = Buffer.concat([
    encodeFit([fitMessages.createFileId(4)]).subarray(0, -2),
    Buffer.alloc(4e6),
  ]);
  expectRejection(bytes.fill(0, 4, 8), 'tooLarge');
});

test('rejects a gzip stream at the chunk that exceeds a limit of its content', () => {
  const bytes = gzipSync(`<gpx><desc>${'a'.repeat(11e6)}`);
  expect(() => createRideParser().writeChunk(bytes)).toThrow(
    expect.objectContaining({ code: 'tooLarge' }),
  );
});

test('rejects an XML element over 5 MB, and reads any number of shorter ones', () => {
  const fixes = createFileFixes(4);
  const encodeWithNotes = (length) =>
    encodeText(
      formatGpx({ segments: [fixes] }).replaceAll(
        '<ele>',
        `<desc>${'a'.repeat(length)}</desc><ele>`,
      ),
    );
  expect(readFixes(encodeWithNotes(4.9e6))).toEqual(fixes);
  expectRejection(encodeWithNotes(5e6), 'tooLarge');
  expectRejection(encodeWithNotes(11e6), 'tooLarge');
});

test('rejects more than 250 MB, before or after decompression', () => {
  expectRejection(new Uint8Array(250e6 + 1), 'tooLarge');
  expectRejection(
    gzipSync(new Uint8Array(250e6 + 1), { level: 1 }),
    'tooLarge',
  );
});
