import { Gunzip } from 'fflate';

import { concatBytes } from '@/lib/formats/bytes';
import type { Coroutine } from '@/lib/formats/coroutine';
import { assertFileSize } from '@/lib/formats/limits';
import { RideFileError } from '@/lib/formats/RideFileError';

// DEFLATE expands about 1,000 times at most, so one chunk overshoots the size limit by under 17 MB.
const INPUT_CHUNK_SIZE = 16_384;

export const isGzip = (bytes: Uint8Array) =>
  bytes[0] === 0x1f && bytes[1] === 0x8b;

/** Decompresses up to the file size limit. A truncated stream gives the bytes that it has. */
export function* decompressGzip(bytes: Uint8Array): Coroutine<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const stream = new Gunzip((data) => {
    chunks.push(data);
    byteCount += data.length;
  });

  for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_SIZE) {
    try {
      stream.push(bytes.subarray(offset, offset + INPUT_CHUNK_SIZE));
    } catch {
      throw new RideFileError('corruptGzip', 'The gzip file is damaged.');
    }
    assertFileSize(byteCount);
    yield;
  }
  return concatBytes(chunks);
}
