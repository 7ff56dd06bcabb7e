import { buf as computeCrc } from 'crc-32';

import { createDataView } from '@/lib/formats/bytes';
import { assertFileSize } from '@/lib/formats/limits';
import { RideFileError } from '@/lib/formats/RideFileError';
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

/** Loads an entry and verifies its checksum. */
export async function loadZipEntry(
  archive: ByteSource,
  entry: ZipEntry,
): Promise<Uint8Array> {
  const content = await openZipEntry(archive, entry);
  assertFileSize(content.byteCount);
  const bytes = await content.readRange(0, content.byteCount);
  if (computeCrc(bytes) !== entry.crc) throw createCorruptEntryError();
  return bytes;
}
