import { createDataView } from '@/lib/formats/bytes';
import { assertArchiveSize, assertDirectorySize } from '@/lib/formats/limits';
import { RideFileError } from '@/lib/formats/RideFileError';
import type { ByteSource } from '@/types/files';

export interface ZipEntry {
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  /** Signed. */
  crc: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
  /** Where the next entry or the directory starts. */
  endOffset: number;
}

// The record layouts are in section 4.3 of PKWARE's APPNOTE.TXT.
const END_SIGNATURE = 0x06054b50;
const END_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_BYTES = 56;
const ZIP64_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const ZIP64_KEYS = [
  'byteCount',
  'compressedByteCount',
  'headerOffset',
] as const;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_BYTES = 46;

const getUint64 = (view: DataView, offset: number) =>
  view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;

function assertIntact(condition: boolean): void {
  if (condition) return;
  throw new RideFileError(
    'corruptArchive',
    'The ZIP archive is incomplete or damaged. Download it again.',
  );
}

async function readRecord(archive: ByteSource, offset: number, length: number) {
  assertIntact(offset + length <= archive.byteCount);
  return archive.readRange(offset, length);
}

export async function isZip(source: ByteSource): Promise<boolean> {
  const signature = String.fromCharCode(
    ...(await source.readRange(0, Math.min(4, source.byteCount))),
  );
  return signature === 'PK\x03\x04' || signature === 'PK\x05\x06';
}

async function locateDirectory(archive: ByteSource) {
  const tailSize = Math.min(
    archive.byteCount,
    ZIP64_LOCATOR_BYTES + END_BYTES + MAX_COMMENT_BYTES,
  );
  const tailOffset = archive.byteCount - tailSize;
  const tail = createDataView(await archive.readRange(tailOffset, tailSize));
  let index = tailSize - END_BYTES;
  while (index >= 0 && tail.getUint32(index, true) !== END_SIGNATURE) index--;
  assertIntact(index >= 0);

  const locatorIndex = index - ZIP64_LOCATOR_BYTES;
  if (
    locatorIndex < 0 ||
    tail.getUint32(locatorIndex, true) !== ZIP64_LOCATOR_SIGNATURE
  ) {
    return {
      entryCount: tail.getUint16(index + 10, true),
      byteCount: tail.getUint32(index + 12, true),
      offset: tail.getUint32(index + 16, true),
    };
  }
  const record = createDataView(
    await readRecord(
      archive,
      getUint64(tail, locatorIndex + 8),
      ZIP64_END_BYTES,
    ),
  );
  return {
    entryCount: getUint64(record, 32),
    byteCount: getUint64(record, 40),
    offset: getUint64(record, 48),
  };
}

/** Replaces the values that did not fit in 32 bits. */
function applyZip64Field(entry: ZipEntry, fields: DataView): void {
  let offset = 0;
  while (
    offset + 4 <= fields.byteLength &&
    fields.getUint16(offset, true) !== ZIP64_FIELD_ID
  ) {
    offset += 4 + fields.getUint16(offset + 2, true);
  }
  offset += 4;
  for (const key of ZIP64_KEYS) {
    if (entry[key] !== ZIP64_MARKER || offset + 8 > fields.byteLength) continue;
    entry[key] = getUint64(fields, offset);
    offset += 8;
  }
}

/**
 * Lists an archive's entries in storage order, reading only its central directory. fflate cannot:
 * it takes the whole archive, either in memory or as a stream.
 */
export async function readZipDirectory(
  archive: ByteSource,
): Promise<ZipEntry[]> {
  assertArchiveSize(archive.byteCount);
  const directory = await locateDirectory(archive);
  assertDirectorySize(directory.byteCount);
  const bytes = await readRecord(
    archive,
    directory.offset,
    directory.byteCount,
  );
  const view = createDataView(bytes);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];

  for (let offset = 0; offset < bytes.length;) {
    const pathOffset = offset + ENTRY_BYTES;
    assertIntact(
      pathOffset <= bytes.length &&
        view.getUint32(offset, true) === ENTRY_SIGNATURE,
    );
    const fieldsOffset = pathOffset + view.getUint16(offset + 28, true);
    const commentOffset = fieldsOffset + view.getUint16(offset + 30, true);
    const entry = {
      // Some Windows tools write backslashes.
      path: decoder
        .decode(bytes.subarray(pathOffset, fieldsOffset))
        .replaceAll('\\', '/'),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      compressionMethod: view.getUint16(offset + 10, true),
      crc: view.getInt32(offset + 16, true),
      compressedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
      endOffset: directory.offset,
    };
    applyZip64Field(
      entry,
      createDataView(bytes.subarray(fieldsOffset, commentOffset)),
    );
    entries.push(entry);
    offset = commentOffset + view.getUint16(offset + 32, true);
  }
  // A damaged length hides the entries after it. Old writers let the 16-bit count overflow.
  assertIntact(entries.length >= directory.entryCount);

  entries.sort((a, b) => a.headerOffset - b.headerOffset);
  for (let index = 1; index < entries.length; index++) {
    entries[index - 1].endOffset = Math.min(
      entries[index].headerOffset,
      directory.offset,
    );
  }
  return entries;
}
