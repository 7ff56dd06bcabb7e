import { buf as computeCrc } from 'crc-32';
import { type FlateError, FlateErrorCode, Gunzip } from 'fflate';

import { concatBytes, createDataView } from '@/lib/formats/bytes';
import { assertFileSize } from '@/lib/formats/limits';
import { RideFileError } from '@/lib/formats/RideFileError';
import { deferErrors, type StreamParser } from '@/lib/formats/streamParser';

export const GZIP_SIGNATURE_BYTES = 2;
/** A member ends with the CRC and the size of its content. */
const TRAILER_BYTES = 8;
const SIZE_FIELD_OFFSET = 4;
/** Holds a trailer and the start of what follows it. */
const LOOKBACK_BYTES = 4096;
/** fflate checks a member's header once it has this much of it. */
const HEADER_CHECK_BYTES = 4;
/** Holds a header with a 64 kB extra field, and a stored block. fflate copies pending input for each chunk. */
const MAX_PENDING_BYTES = 262_144;

/** NUL, LF, CR or space. */
const isPadding = (byte: number) => [0, 10, 13, 32].includes(byte);

const createCorruptGzipError = () =>
  new RideFileError(
    'corruptGzip',
    'The gzip file is incomplete or damaged, so its data can’t be trusted. Download or export it again.',
  );

export const isGzip = (bytes: Uint8Array) =>
  bytes[0] === 0x1f && bytes[1] === 0x8b;

/**
 * Inflates up to the file size limit. Every member must end with its CRC, which fflate does not
 * check: without one, a damaged stream cannot be told from a truncated one.
 */
export function createGzipParser<Result>(
  contentParser: StreamParser<Result>,
): StreamParser<Result> {
  const content = deferErrors(contentParser);
  let recentInput: Uint8Array = new Uint8Array();
  let inputByteCount = 0;
  let pendingByteCount = 0;
  let outputByteCount = 0;
  let member = { crc: 0, size: 0 };
  let hasEnded = false;

  /** `offset` is in `recentInput`. */
  function hasTrailerAt(offset: number): boolean {
    const view = createDataView(recentInput);
    return (
      offset >= 0 &&
      offset + TRAILER_BYTES <= recentInput.length &&
      view.getInt32(offset, true) === member.crc &&
      view.getUint32(offset + SIZE_FIELD_OFFSET, true) === member.size
    );
  }

  function endsWithTrailerAndPadding(): boolean {
    let endOffset = recentInput.length;
    while (!hasTrailerAt(endOffset - TRAILER_BYTES))
      if (!isPadding(recentInput[--endOffset])) return false;
    return true;
  }

  const stream = new Gunzip((data) => {
    if (data.length === 0) return;
    pendingByteCount = 0;
    member.crc = computeCrc(data, member.crc);
    member.size += data.length;
    outputByteCount += data.length;
    assertFileSize(outputByteCount);
    content.writeChunk(data);
  });
  stream.onmember = (startOffset) => {
    const endOffset = recentInput.length - (inputByteCount - startOffset);
    if (!hasTrailerAt(endOffset - TRAILER_BYTES))
      throw createCorruptGzipError();
    member = { crc: 0, size: 0 };
  };

  function inflateBytes(bytes: Uint8Array): void {
    try {
      stream.push(bytes);
    } catch (error) {
      if (error instanceof RideFileError) throw error;
      // fflate shows the end of the last member only by refusing what follows as a header.
      hasEnded =
        (error as FlateError).code === FlateErrorCode.InvalidHeader &&
        endsWithTrailerAndPadding();
      if (!hasEnded) throw createCorruptGzipError();
    }
  }

  return {
    writeChunk(chunk) {
      if (hasEnded) {
        if (!chunk.every(isPadding)) throw createCorruptGzipError();
        return;
      }
      const lookback = recentInput.subarray(-LOOKBACK_BYTES - pendingByteCount);
      recentInput = concatBytes([lookback, chunk]);
      inputByteCount += chunk.length;
      pendingByteCount += chunk.length;
      inflateBytes(chunk);
      if (!hasEnded && pendingByteCount > MAX_PENDING_BYTES)
        throw createCorruptGzipError();
    },
    endInput() {
      if (!hasEnded) inflateBytes(new Uint8Array(HEADER_CHECK_BYTES));
      // fflate can read a zero-filled download as an empty member.
      if (!hasEnded || outputByteCount === 0) throw createCorruptGzipError();
      return content.endInput();
    },
  };
}
