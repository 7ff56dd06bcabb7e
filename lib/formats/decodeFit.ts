import { concatBytes, createDataView } from '@/lib/formats/bytes';
import { FIT_PROFILE, type FitMessage } from '@/lib/formats/fitProfile';
import type { StreamParser } from '@/lib/formats/streamParser';

interface BaseType {
  size: number;
  invalidValue: number;
  read(this: DataView, offset: number, isLittleEndian: boolean): number;
}

interface Definition {
  /** Undefined for a message outside `FIT_PROFILE`. */
  name: string | undefined;
  isLittleEndian: boolean;
  fields: { name: string; offset: number; type: BaseType }[];
  messageSize: number;
  definitionSize: number;
}

/** The decoder's state in one of the chained files. */
interface FileState {
  definitions: (Definition | undefined)[];
  lastTimestamp?: number;
  remainingByteCount: number;
}

const { getInt8, getUint8, getInt16, getUint16, getInt32, getUint32 } =
  DataView.prototype;

// Indexed by base type number: enum, sint8, uint8, sint16, uint16, sint32, uint32.
const BASE_TYPES: (BaseType | undefined)[] = [
  { size: 1, invalidValue: 0xff, read: getUint8 },
  { size: 1, invalidValue: 0x7f, read: getInt8 },
  { size: 1, invalidValue: 0xff, read: getUint8 },
  { size: 2, invalidValue: 0x7fff, read: getInt16 },
  { size: 2, invalidValue: 0xffff, read: getUint16 },
  { size: 4, invalidValue: 0x7fffffff, read: getInt32 },
  { size: 4, invalidValue: 0xffffffff, read: getUint32 },
];
const PROFILE: Partial<
  Record<number, { name: string; fields: Partial<Record<number, string>> }>
> = FIT_PROFILE;

const COMPRESSED_TIMESTAMP_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_DATA_FLAG = 0x20;
const TIMESTAMP_FIELD_NUMBER = 253;
const MIN_HEADER_BYTES = 12;
const CRC_BYTES = 2;
const BIG_ENDIAN = 1;

export const isFit = (bytes: Uint8Array) =>
  bytes[0] >= MIN_HEADER_BYTES &&
  String.fromCharCode(...bytes.subarray(8, 12)) === '.FIT';

/** `bytes` starts after the record header. Returns null for a truncated definition. */
function decodeDefinition(
  bytes: Uint8Array,
  hasDeveloperData: boolean,
): Definition | null {
  if (bytes.length < 5) return null;
  const isLittleEndian = bytes[1] !== BIG_ENDIAN;
  const entry =
    PROFILE[
      isLittleEndian ? bytes[2] | (bytes[3] << 8) : (bytes[2] << 8) | bytes[3]
    ];
  const fields: Definition['fields'] = [];
  let messageSize = 0;
  let offset = 5;

  // Each field is three bytes: number, size and base type.
  for (let count = bytes[4]; count > 0; count--, offset += 3) {
    const name =
      bytes[offset] === TIMESTAMP_FIELD_NUMBER
        ? 'timestamp'
        : entry?.fields[bytes[offset]];
    const size = bytes[offset + 1];
    const type = BASE_TYPES[bytes[offset + 2] & 0x1f];
    if (name && type && type.size <= size)
      fields.push({ name, offset: messageSize, type });
    messageSize += size;
  }
  if (hasDeveloperData) {
    for (let count = bytes[offset++]; count > 0; count--, offset += 3) {
      messageSize += bytes[offset + 1];
    }
  }
  if (offset > bytes.length) return null;
  return {
    name: entry?.name,
    isLittleEndian,
    fields,
    messageSize,
    definitionSize: offset,
  };
}

/** Stops at the first record that is incomplete or invalid, and returns its offset. */
function decodeRecords(
  bytes: Uint8Array,
  file: FileState,
  visit: (message: FitMessage) => void,
): { endOffset: number; isInvalid?: boolean } {
  const view = createDataView(bytes);
  const { definitions } = file;
  const { length } = bytes;

  for (let offset = 0; offset < length;) {
    const endOffset = offset;
    const header = bytes[offset++];
    const isCompressed = (header & COMPRESSED_TIMESTAMP_FLAG) !== 0;
    const localType = isCompressed ? (header >> 5) & 0x03 : header & 0x0f;

    if (!isCompressed && header & DEFINITION_FLAG) {
      if (bytes[offset + 1] > BIG_ENDIAN) return { endOffset, isInvalid: true };
      const definition = decodeDefinition(
        bytes.subarray(offset),
        (header & DEVELOPER_DATA_FLAG) !== 0,
      );
      if (!definition) return { endOffset };
      definitions[localType] = definition;
      offset += definition.definitionSize;
      continue;
    }

    const definition = definitions[localType];
    if (!definition) return { endOffset, isInvalid: true };
    if (offset + definition.messageSize > length) return { endOffset };
    const { lastTimestamp } = file;
    const { name, fields, isLittleEndian } = definition;
    const message: { timestamp?: number; [field: string]: unknown } = { name };
    if (isCompressed && lastTimestamp !== undefined) {
      // The header holds the low five bits of the timestamp, which roll over.
      message.timestamp = lastTimestamp + ((header - lastTimestamp) & 0x1f);
    }
    for (let index = 0; index < fields.length; index++) {
      const field = fields[index];
      const value = field.type.read.call(
        view,
        offset + field.offset,
        isLittleEndian,
      );
      if (value !== field.type.invalidValue) message[field.name] = value;
    }
    file.lastTimestamp = message.timestamp ?? lastTimestamp;
    offset += definition.messageSize;
    if (name) visit(message as FitMessage);
  }
  return { endOffset: length };
}

/**
 * Visits the messages of `FIT_PROFILE` in a FIT file, or in several chained ones, up to the first
 * record that cannot be decoded. CRCs are not checked: a device that loses power writes none.
 *
 * fit-file-parser is not used here because it decodes every field, which takes several times as
 * long, and because it gives nothing for a file whose tail is damaged.
 */
export function createFitDecoder(
  visit: (message: FitMessage) => void,
): StreamParser<void> {
  let buffer: Uint8Array = new Uint8Array();
  /** Of the next header or record. It is past the buffer's end while bytes are skipped. */
  let offset = 0;
  let file: FileState | null = null;

  /** Returns false if it needs more input. */
  function decodeHeader(bytes: Uint8Array): boolean {
    if (bytes.length < MIN_HEADER_BYTES) return false;
    // The data size stays 0 until the device closes the file.
    const dataSize = createDataView(bytes).getUint32(4, true) || Infinity;
    file = { definitions: [], remainingByteCount: dataSize };
    offset += isFit(bytes) ? bytes[0] : Infinity;
    return true;
  }

  /** Returns false if it needs more input. */
  function decodeData(bytes: Uint8Array, state: FileState): boolean {
    const { remainingByteCount } = state;
    const { endOffset, isInvalid = false } = decodeRecords(
      bytes.subarray(0, remainingByteCount),
      state,
      visit,
    );
    if (!isInvalid && bytes.length < remainingByteCount) {
      offset += endOffset;
      state.remainingByteCount -= endOffset;
      return false;
    }
    offset += remainingByteCount + CRC_BYTES;
    file = null;
    return true;
  }

  return {
    writeChunk(chunk) {
      const remainder = buffer.subarray(offset);
      offset = Math.max(0, offset - buffer.length);
      buffer = concatBytes([remainder, chunk]);
      while (offset < buffer.length) {
        const bytes = buffer.subarray(offset);
        if (!(file ? decodeData(bytes, file) : decodeHeader(bytes))) return;
      }
    },
    endInput() {},
  };
}
