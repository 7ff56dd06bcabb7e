import type { ByteSource } from '@/types/files';

const BUFFER_BYTES = 512 * 1024;

/** Reads ahead, because each read of a picked file is a native call that opens it. */
export function createBufferedSource(
  source: ByteSource,
  beforeRead: () => Promise<void>,
): ByteSource {
  let buffer: Uint8Array = new Uint8Array();
  let bufferOffset = 0;
  return {
    byteCount: source.byteCount,
    async readRange(offset, length) {
      await beforeRead();
      if (
        offset < bufferOffset ||
        offset + length > bufferOffset + buffer.length
      ) {
        buffer = await source.readRange(
          offset,
          Math.min(Math.max(length, BUFFER_BYTES), source.byteCount - offset),
        );
        bufferOffset = offset;
        if (buffer.length < length) {
          throw new Error(
            `Read at offset ${offset} returned ${buffer.length} bytes, expected ${length}`,
          );
        }
      }
      return buffer.subarray(
        offset - bufferOffset,
        offset - bufferOffset + length,
      );
    },
  };
}
