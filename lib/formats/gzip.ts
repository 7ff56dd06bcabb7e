import { buf as computeCrc } from 'crc-32';
import { Gunzip } from 'fflate';

import type { Coroutine } from '@/lib/analysis/coroutine';
import { concatBytes, createDataView } from '@/lib/formats/bytes';
import { assertFileSize } from '@/lib/formats/limits';
import { RideFileError } from '@/lib/formats/RideFileError';

// DEFLATE expands about 1,000 times at most, so one chunk overshoots the size limit by under 17 MB.
const INPUT_CHUNK_BYTES = 16_384;
const TRAILER_BYTES = 8;
const MEMBER_HEADER = Uint8Array.of(0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0);

const createCorruptGzipError = () =>
  new RideFileError('corruptGzip', 'The gzip file is damaged.');

export const isGzip = (bytes: Uint8Array) =>
  bytes[0] === 0x1f && bytes[1] === 0x8b;

/** Decompresses up to the file size limit. A truncated stream gives the bytes that it has. */
export function* decompressGzip(bytes: Uint8Array): Coroutine<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  let crc = 0;
  let isCrcWrong = false;
  const stream = new Gunzip((data) => {
    chunks.push(data);
    byteCount += data.length;
    crc = computeCrc(data, crc);
  });
  // fflate checks no CRC, and reports where a member ends only when the next one starts.
  stream.onmember = (offset) => {
    isCrcWrong ||=
      offset <= bytes.length &&
      crc !== createDataView(bytes).getInt32(offset - TRAILER_BYTES, true);
    crc = 0;
  };

  for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTES) {
    try {
      stream.push(bytes.subarray(offset, offset + INPUT_CHUNK_BYTES));
    } catch {
      throw createCorruptGzipError();
    }
    assertFileSize(byteCount);
    yield;
  }
  const content = concatBytes(chunks);
  try {
    stream.push(MEMBER_HEADER);
  } catch {
    // The stream is truncated, so it has no CRC.
  }
  if (isCrcWrong) throw createCorruptGzipError();
  return content;
}
