import { buf as computeCrc } from 'crc-32';
import * as fc from 'fast-check';
import { zipSync } from 'fflate';
import { deflateRawSync } from 'node:zlib';

import { createRideEntries } from '@/__tests__/helpers/rideFiles';
import { RideFileError } from '@/lib/formats/RideFileError';
import { createInflatedSource } from '@/lib/formats/zip/inflatedSource';
import { readZipDirectory } from '@/lib/formats/zip/zipDirectory';
import { loadZipEntry } from '@/lib/formats/zip/zipEntry';

/** `bytes` preceded by `startOffset` zeros, which take no memory. */
function createSource(bytes, startOffset = 0) {
  const source = {
    byteCount: startOffset + bytes.length,
    readByteCount: 0,
    async readRange(offset, length) {
      if (offset + length > source.byteCount)
        throw new RangeError('Read past byteCount');
      source.readByteCount += length;
      const zeroCount = Math.min(length, Math.max(0, startOffset - offset));
      const output = new Uint8Array(length);
      output.set(
        bytes.subarray(
          offset + zeroCount - startOffset,
          offset + length - startOffset,
        ),
        zeroCount,
      );
      return output;
    },
  };
  return source;
}

/** `fields` maps offsets to `[size, value]`. */
function encodeRecord(size, fields) {
  const record = Buffer.alloc(size);
  for (const [offset, [fieldSize, value]] of Object.entries(fields)) {
    record.writeUIntLE(value, Number(offset), Math.min(6, fieldSize));
  }
  return record;
}

test('reads a ZIP64 entry at offset 5 GB with under 100 kB of reads', async () => {
  const startOffset = 5e9;
  const [path, data] = [Buffer.from('rides\\é.gpx'), Buffer.from('content')];
  const marker = [4, 0xffffffff];
  const entry = Buffer.concat([
    encodeRecord(30, { 0: [4, 0x04034b50], 26: [2, path.length] }),
    path,
    data,
  ]);
  const directory = Buffer.concat([
    encodeRecord(46, {
      0: [4, 0x02014b50],
      16: [4, computeCrc(data) >>> 0],
      20: marker,
      24: marker,
      28: [2, path.length],
      30: [2, 37],
      42: marker,
    }),
    path,
    encodeRecord(9, { 0: [2, 0x5455], 2: [2, 5] }),
    encodeRecord(28, {
      0: [2, 1],
      2: [2, 24],
      4: [8, data.length],
      12: [8, data.length],
      20: [8, startOffset],
    }),
  ]);
  const directoryOffset = startOffset + entry.length;
  const source = createSource(
    Buffer.concat([
      entry,
      directory,
      encodeRecord(56, {
        0: [4, 0x06064b50],
        40: [8, directory.length],
        48: [8, directoryOffset],
      }),
      encodeRecord(20, {
        0: [4, 0x07064b50],
        8: [8, directoryOffset + directory.length],
      }),
      encodeRecord(22, {
        0: [4, 0x06054b50],
        12: marker,
        16: marker,
        20: [2, 7],
      }),
      Buffer.from('comment'),
    ]),
    startOffset,
  );

  const entries = await readZipDirectory(source);
  expect(entries).toMatchObject([
    { path: 'rides/é.gpx', headerOffset: startOffset },
  ]);
  expect(Buffer.from(await loadZipEntry(source, entries[0]))).toEqual(data);
  expect(source.readByteCount).toBeLessThan(100_000);
});

test('gives exact content or a RideFileError for any damaged byte', () => {
  const files = createRideEntries(2, 2);
  const bytes = zipSync(files);
  const assertExplained = (error) =>
    expect(error).toBeInstanceOf(RideFileError);
  return fc.assert(
    fc.asyncProperty(
      fc.nat(bytes.length - 1),
      fc.nat(255),
      async (offset, value) => {
        const source = createSource(bytes.with(offset, value));
        for (const entry of (await readZipDirectory(source).catch(
          assertExplained,
        )) ?? []) {
          const content = await loadZipEntry(source, entry).catch(
            assertExplained,
          );
          if (content)
            expect(Object.values(files).map(String)).toContain(String(content));
        }
      },
    ),
    { seed: 5, numRuns: 500 },
  );
});

test.each([
  [{ isEncrypted: true }, /password/],
  [{ compressionMethod: 9 }, /compression/],
  [{ byteCount: 251e6 }, /limit of 250 MB/],
  [{ byteCount: 10 }, /damaged/],
  [{ endOffset: 100 }, /damaged/],
])(
  'refuses a 40 MB entry with %j before inflating all of it',
  async (changes, expectedPattern) => {
    const data = deflateRawSync(Buffer.alloc(40e6), { level: 1 });
    const source = createSource(
      Buffer.concat([encodeRecord(30, { 0: [4, 0x04034b50] }), data]),
    );
    const entry = {
      compressionMethod: 8,
      byteCount: 40e6,
      compressedByteCount: data.length,
      headerOffset: 0,
      endOffset: source.byteCount,
      ...changes,
    };
    await expect(loadZipEntry(source, entry)).rejects.toThrow(expectedPattern);
    expect(source.readByteCount).toBeLessThan(data.length / 2);
  },
);

test('reads any range of a deflated stream, and restarts only behind its window', async () => {
  const bytes = Buffer.alloc(12e6, 'a period of 23 letters.');
  const compressed = createSource(deflateRawSync(bytes, { level: 0 }));
  const source = createInflatedSource(compressed, bytes.length);
  async function countInputBytes(offset, length) {
    compressed.readByteCount = 0;
    expect(
      bytes
        .subarray(offset, offset + length)
        .equals(await source.readRange(offset, length)),
    ).toBe(true);
    return compressed.readByteCount;
  }
  expect(await countInputBytes(12e6 - 100, 100)).toBeGreaterThan(12e6);
  expect(await countInputBytes(9e6, 2e6)).toBe(0);
  expect(await countInputBytes(7, 50_000)).toBeLessThan(100_000);
});

test('refuses a directory in which a damaged length hides an entry', async () => {
  const bytes = Buffer.from(zipSync(createRideEntries(2, 2)));
  const commentLengthOffset = bytes.indexOf('PK\x01\x02') + 32;
  await expect(
    readZipDirectory(createSource(bytes.with(commentLengthOffset, 200))),
  ).rejects.toThrow('incomplete or damaged');
});
