import { buf as computeCrc } from 'crc-32';
import { type FlateError, FlateErrorCode, Gunzip } from 'fflate';

import { concatBytes, createDataView } from '@/lib/formats/bytes';
import { assertFileSize } from '@/lib/formats/limits';
import { RideFileError } from '@/lib/formats/RideFileError';
import {
  deferErrors,
  splitBytes,
  type StreamParser,
} from '@/lib/formats/streamParser';
import type { TrackFile } from '@/lib/formats/trackFile';
import { TrailingRun } from '@/lib/formats/TrailingRun';

export const GZIP_SIGNATURE_BYTES = 2;
/** A member's trailer has two fields: the CRC and the size of its content. */
const FIELD_BYTES = 4;
const TRAILER_BYTES = 8;
const MIN_MEMBER_BYTES = 20;
/** Holds a trailer and the header of the next member. */
const LOOKBACK_BYTES = 4096;
/** fflate checks a member's header once it has this much of it. */
const HEADER_CHECK_BYTES = 4;
/** A trailing run of this length is block padding, or the filler of an unfinished download. */
const MIN_PADDING_BYTES = 4;
/** NUL, LF, CR and space. */
const PADDING_VALUES = [0, 10, 13, 32];
/** fflate gives output for this much input, unless it is waiting for the end of a stored block. */
const STALL_BYTES = 256;
/** Holds a header with a 64 kB extra field, and a stored block. */
const MAX_STALL_BYTES = 262_144;
/** Bounds what a trailer inflates to. Arbitrary bytes are a size within this margin once in a million times. */
const SIZE_MARGIN_BYTES = 2048;
/** Bounds the content of a stored block's 64 kB, were they compressed. */
const MAX_LOST_BYTES = 4e6;

const createCorruptGzipError = () =>
  new RideFileError(
    'corruptGzip',
    'The gzip file is damaged, so its data can’t be trusted. Download or export it again.',
  );

const isHeaderError = (error: unknown) =>
  (error as FlateError).code === FlateErrorCode.InvalidHeader;

export const isGzip = (bytes: Uint8Array) =>
  bytes[0] === 0x1f && bytes[1] === 0x8b;

/** The values that the size field may have if `input` ends with a trailer and any padding. */
function listSizeCandidates(input: Uint8Array): number[] {
  const view = createDataView(input);
  const sizes: number[] = [];
  for (let endOffset = input.length; endOffset >= FIELD_BYTES; endOffset--) {
    sizes.push(view.getUint32(endOffset - FIELD_BYTES, true));
    if (!PADDING_VALUES.includes(input[endOffset - 1])) break;
  }
  return sizes;
}

/**
 * Inflates up to the file size limit, and ignores bytes after the last member, as `gzip -d` does.
 * A truncated stream gives what it has, unless it shows damage too.
 */
export class GzipParser implements StreamParser<TrackFile> {
  private readonly content: StreamParser<TrackFile>;
  private readonly stream = new Gunzip((data) => this.writeOutput(data));
  /** Padding after a truncated stream would inflate to arbitrary values. */
  private readonly padding = new TrailingRun((bytes) =>
    this.inflateBytes(bytes),
  );
  private recentInput: Uint8Array = new Uint8Array();
  private inputByteCount = 0;
  private outputByteCount = 0;
  private member = { startOffset: 0, crc: 0, size: 0 };
  /** The input since the last push that gave output. */
  private stalledByteCount = 0;
  /** A stall has ended with output, so the writer uses stored blocks. */
  private hasStoredBlock = false;
  private hasTrailingBytes = false;

  constructor(contentParser: StreamParser<TrackFile>) {
    this.content = deferErrors(contentParser);
    // fflate checks no CRC, and reports where a member ends only when the next one starts.
    this.stream.onmember = (startOffset) => {
      this.verifyMember(startOffset);
      this.member = { startOffset, crc: 0, size: 0 };
    };
  }

  writeChunk(chunk: Uint8Array): void {
    this.padding.writeChunk(chunk);
  }

  endInput(): TrackFile {
    if (this.padding.byteCount < MIN_PADDING_BYTES) this.padding.flushRun();
    if (this.hasTrailingBytes) return this.readCompleteContent();

    const paddingOffset = this.inputByteCount;
    this.appendInput(this.padding.readBytes(MIN_MEMBER_BYTES));
    return this.verifyMember(this.findMemberEnd(paddingOffset))
      ? this.content.endInput()
      : this.readTruncatedContent();
  }

  /** Trailing bytes after incomplete content may be its next member, with a damaged header. */
  private readCompleteContent(): TrackFile {
    const file = this.content.endInput();
    const { isTruncatedXml, declaredByteCount = 0 } = file;
    if (isTruncatedXml || declaredByteCount > this.outputByteCount)
      throw createCorruptGzipError();
    return file;
  }

  /**
   * Damage can hide the end of a complete member. The decoder then inflates the trailer too, or
   * stalls in a false stored block, whose length fflate does not check. Either way the input ends
   * with the size of the content, where a truncated member ends with arbitrary bytes.
   */
  private readTruncatedContent(): TrackFile {
    const mayBeComplete =
      this.inputByteCount - this.member.startOffset >= MIN_MEMBER_BYTES;
    const sizes = mayBeComplete ? listSizeCandidates(this.recentInput) : [];
    if (
      this.outputByteCount === 0 ||
      sizes.some((size) => this.isPlausibleSize(size))
    )
      throw createCorruptGzipError();

    const file = this.content.endInput();
    if (sizes.some((size) => size === file.declaredByteCount))
      throw createCorruptGzipError();
    return file;
  }

  private isPlausibleSize(candidate: number): boolean {
    const { size } = this.member;
    const isStalled = this.isStalled();
    // The last bytes of a real stored block are content, in which small numbers are common.
    if (isStalled && this.hasStoredBlock) return false;
    return (
      candidate > Math.max(size / 2, size - SIZE_MARGIN_BYTES) &&
      candidate <= size + (isStalled ? MAX_LOST_BYTES : SIZE_MARGIN_BYTES)
    );
  }

  private isStalled(): boolean {
    return this.stalledByteCount >= STALL_BYTES;
  }

  private appendInput(bytes: Uint8Array): void {
    const lookback = this.recentInput.subarray(-LOOKBACK_BYTES);
    this.recentInput = concatBytes([lookback, bytes]);
    this.inputByteCount += bytes.length;
  }

  private inflateBytes(bytes: Uint8Array): void {
    if (this.hasTrailingBytes) return;
    this.appendInput(bytes);
    // During a stall, each push copies all of the pending input.
    const chunkSize = this.isStalled() ? bytes.length : STALL_BYTES;
    try {
      for (const chunk of splitBytes(bytes, chunkSize)) {
        const { outputByteCount } = this;
        this.stream.push(chunk);
        if (this.outputByteCount === outputByteCount)
          this.stalledByteCount += chunk.length;
        if (this.stalledByteCount > MAX_STALL_BYTES)
          throw createCorruptGzipError();
      }
    } catch (error) {
      if (error instanceof RideFileError) throw error;
      this.hasTrailingBytes = isHeaderError(error) && this.includesTrailer();
      if (!this.hasTrailingBytes) throw createCorruptGzipError();
    }
  }

  private writeOutput(data: Uint8Array): void {
    if (data.length === 0) return;
    this.hasStoredBlock ||= this.stalledByteCount >= STALL_BYTES;
    this.stalledByteCount = 0;
    this.member.crc = computeCrc(data, this.member.crc);
    this.member.size += data.length;
    this.outputByteCount += data.length;
    assertFileSize(this.outputByteCount);
    this.content.writeChunk(data);
  }

  /** Returns false if the input lacks the member's CRC. */
  private verifyMember(endOffset: number): boolean {
    if (endOffset - FIELD_BYTES > this.inputByteCount) return false;
    const trailer = this.recentInput.subarray(
      endOffset - TRAILER_BYTES - this.inputByteCount,
    );
    if (
      trailer.length < FIELD_BYTES ||
      this.member.crc !== createDataView(trailer).getInt32(0, true)
    )
      throw createCorruptGzipError();
    return true;
  }

  /** Searches for the member's trailer, since fflate refuses trailing bytes without giving their offset. */
  private includesTrailer(): boolean {
    const view = createDataView(this.recentInput);
    return this.recentInput
      .subarray(0, -TRAILER_BYTES)
      .some(
        (_, offset) =>
          view.getInt32(offset, true) === this.member.crc &&
          view.getUint32(offset + FIELD_BYTES, true) === this.member.size,
      );
  }

  /** Pushes zeros from `startOffset` until fflate refuses them as a header. Infinity if they continue the data. */
  private findMemberEnd(startOffset: number): number {
    let hasOutput = false;
    this.stream.ondata = (data) => (hasOutput ||= data.length > 0);
    let offset = startOffset;
    try {
      while (!hasOutput && offset++ < startOffset + MIN_MEMBER_BYTES)
        this.stream.push(Uint8Array.of(0));
    } catch (error) {
      if (error instanceof RideFileError) throw error;
      if (isHeaderError(error)) return offset - HEADER_CHECK_BYTES;
    }
    return Infinity;
  }
}
