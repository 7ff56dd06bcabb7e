import { buf as computeCrc } from 'crc-32';
import { type FlateError, FlateErrorCode, Gunzip } from 'fflate';

import { concatBytes, createDataView } from '@/lib/formats/bytes';
import { assertFileSize } from '@/lib/formats/limits';
import { RideFileError } from '@/lib/formats/RideFileError';
import { deferErrors, type StreamParser } from '@/lib/formats/streamParser';
import type { TrackFile } from '@/lib/formats/trackFile';

export const GZIP_SIGNATURE_BYTES = 2;
/** A member ends with the CRC and the size of its content. */
const TRAILER_BYTES = 8;
const SIZE_FIELD_BYTES = 4;
/** Holds a trailer and the header of the next member. */
const LOOKBACK_BYTES = 4096;
/** fflate checks a member's header once it has this much of it. */
const HEADER_CHECK_BYTES = 4;
/** Damage also loses content. Arbitrary bytes pass for a size within this margin about once in 1,000 times. */
const SIZE_MARGIN_BYTES = 4e6;

const createCorruptGzipError = () =>
  new RideFileError(
    'corruptGzip',
    'The gzip file is damaged, so its data can’t be trusted. Download or export it again.',
  );

export const isGzip = (bytes: Uint8Array) =>
  bytes[0] === 0x1f && bytes[1] === 0x8b;

/**
 * Damage can hide the end of a stream from the decoder, which then inflates the trailer, or the
 * filler of an unfinished download. A stream that is only truncated ends in arbitrary bytes.
 */
function endsWithTrailerOrFiller(input: Uint8Array, maxSize: number) {
  if (input.length < SIZE_FIELD_BYTES) return false;
  const field = input.subarray(-SIZE_FIELD_BYTES);
  const size = createDataView(field).getUint32(0, true);
  return size <= maxSize || field.every((byte) => byte === field[0]);
}

/** Inflates up to the file size limit. A truncated stream gives what it has, unless it shows damage too. */
export function createGzipParser(
  contentParser: StreamParser<TrackFile>,
): StreamParser<TrackFile> {
  const content = deferErrors(contentParser);
  let recentInput: Uint8Array = new Uint8Array();
  let inputByteCount = 0;
  let outputByteCount = 0;
  let crc = 0;

  const stream = new Gunzip((data) => {
    outputByteCount += data.length;
    crc = computeCrc(data, crc);
    content.writeChunk(data);
  });
  // fflate checks no CRC, and reports where a member ends only when the next one starts.
  stream.onmember = verifyMember;

  /** Returns false if the input lacks the member's CRC. */
  function verifyMember(endOffset: number): boolean {
    const crcOffset = endOffset - TRAILER_BYTES;
    if (crcOffset < 0 || endOffset - SIZE_FIELD_BYTES > inputByteCount)
      return false;
    const trailer = recentInput.subarray(crcOffset - inputByteCount);
    if (crc !== createDataView(trailer).getInt32(0, true))
      throw createCorruptGzipError();
    crc = 0;
    return true;
  }

  /** Appends zeros until fflate refuses them as a header. Infinity if the input ends inside compressed data. */
  function findLastMemberEnd(): number {
    let isInsideData = false;
    stream.ondata = () => (isInsideData = true);
    let offset = inputByteCount;
    try {
      while (!isInsideData) {
        offset++;
        stream.push(Uint8Array.of(0));
      }
    } catch (error) {
      if ((error as FlateError).code === FlateErrorCode.InvalidHeader)
        return offset - HEADER_CHECK_BYTES;
    }
    return Infinity;
  }

  return {
    writeChunk(chunk) {
      recentInput = concatBytes([recentInput.subarray(-LOOKBACK_BYTES), chunk]);
      inputByteCount += chunk.length;
      try {
        stream.push(chunk);
      } catch {
        throw createCorruptGzipError();
      }
      assertFileSize(outputByteCount);
    },
    endInput() {
      const endOffset = findLastMemberEnd();
      if (verifyMember(endOffset)) return content.endInput();
      // Complete data ends in zero bits, which look like a small size.
      const marginBytes = endOffset === Infinity ? SIZE_MARGIN_BYTES : 0;
      if (
        endsWithTrailerOrFiller(recentInput, 2 * outputByteCount + marginBytes)
      )
        throw createCorruptGzipError();
      const file = content.endInput();
      if (file.hasInvalidRecord) throw createCorruptGzipError();
      return file;
    },
  };
}
