import { buf as computeCrc } from 'crc-32';

import { createDataView } from '@/lib/formats/bytes';
import { RideFileError } from '@/lib/formats/RideFileError';
import {
  createByteCollector,
  deferErrors,
  parseSource,
  type StreamParser,
} from '@/lib/formats/streamParser';
import {
  createCorruptEntryError,
  createInflatedSource,
} from '@/lib/formats/zip/inflatedSource';
import type { ZipEntry } from '@/lib/formats/zip/zipDirectory';
import type { ByteSource } from '@/types/files';

const HEADER_SIGNATURE = 0x04034b50;
const HEADER_BYTES = 30;
const STORE_METHOD = 0;
export const DEFLATE_METHOD = 8;

function assertSupported({ isEncrypted, compressionMethod }: ZipEntry): void {
  if (
    !isEncrypted &&
    [STORE_METHOD, DEFLATE_METHOD].includes(compressionMethod)
  )
    return;
  throw new RideFileError(
    'unsupportedArchive',
    `The archive uses ${isEncrypted ? 'a password' : 'an unusual kind of compression'}. Unzip it first, then import its files.`,
  );
}

/** The entry's content, none of which is loaded yet. */
export async function openZipEntry(
  archive: ByteSource,
  entry: ZipEntry,
): Promise<ByteSource> {
  assertSupported(entry);
  const { headerOffset, endOffset, compressedByteCount } = entry;
  if (headerOffset + HEADER_BYTES > endOffset) throw createCorruptEntryError();
  const header = createDataView(
    await archive.readRange(headerOffset, HEADER_BYTES),
  );
  const dataOffset =
    headerOffset +
    HEADER_BYTES +
    header.getUint16(26, true) +
    header.getUint16(28, true);
  // Entries that overlap would let a small archive expand without bound.
  if (
    header.getUint32(0, true) !== HEADER_SIGNATURE ||
    dataOffset + compressedByteCount > endOffset
  ) {
    throw createCorruptEntryError();
  }

  const data: ByteSource = {
    byteCount: compressedByteCount,
    readRange: (offset, length) =>
      archive.readRange(dataOffset + offset, length),
  };
  return entry.compressionMethod === STORE_METHOD
    ? data
    : createInflatedSource(data, entry.byteCount);
}

/** Streams an entry into `parser`, whose result or error counts only if the entry's CRC is right. */
export async function parseZipEntry<Result>(
  archive: ByteSource,
  entry: ZipEntry,
  parser: StreamParser<Result>,
  afterWrite?: () => Promise<void>,
): Promise<Result> {
  const content = deferErrors(parser);
  let crc = 0;
  const verifier: StreamParser<Result> = {
    writeChunk(chunk) {
      crc = computeCrc(chunk, crc);
      content.writeChunk(chunk);
    },
    endInput() {
      if (crc !== entry.crc) throw createCorruptEntryError();
      return content.endInput();
    },
  };
  return parseSource(await openZipEntry(archive, entry), verifier, afterWrite);
}

export const loadZipEntry = (archive: ByteSource, entry: ZipEntry) =>
  parseZipEntry(archive, entry, createByteCollector());
