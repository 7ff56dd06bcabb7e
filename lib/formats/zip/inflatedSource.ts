import { Inflate } from 'fflate';

import { RideFileError } from '@/lib/formats/RideFileError';
import type { ByteSource } from '@/types/files';

// DEFLATE expands about 1,000 times at most, so one chunk gives under 17 MB.
const INPUT_CHUNK_BYTES = 16_384;
/** Holds a nested archive's directory, which is read right after the record that follows it. */
const WINDOW_BYTES = 8e6;

interface Chunk {
  offset: number;
  data: Uint8Array;
}

export const createCorruptEntryError = () =>
  new RideFileError(
    'corruptArchive',
    'The file is damaged inside the archive.',
  );

function copyOverlap(source: Chunk, target: Chunk): void {
  const start = Math.max(source.offset, target.offset);
  const end = Math.min(
    source.offset + source.data.length,
    target.offset + target.data.length,
  );
  if (start >= end) return;
  target.data.set(
    source.data.subarray(start - source.offset, end - source.offset),
    start - target.offset,
  );
}

class InflateCursor {
  private readonly recentChunks: Chunk[] = [];
  private inputOffset = 0;
  private outputOffset = 0;
  private readonly inflater = new Inflate();

  constructor(private readonly compressed: ByteSource) {}

  canReach(offset: number): boolean {
    return offset >= (this.recentChunks.at(0)?.offset ?? 0);
  }

  async fillChunk(target: Chunk): Promise<void> {
    const { recentChunks, compressed, inflater } = this;
    for (const chunk of recentChunks) copyOverlap(chunk, target);
    inflater.ondata = (data) => {
      const chunk = { offset: this.outputOffset, data };
      copyOverlap(chunk, target);
      recentChunks.push(chunk);
      while (chunk.offset - recentChunks[0].offset > WINDOW_BYTES)
        recentChunks.shift();
      this.outputOffset += data.length;
    };

    while (this.outputOffset < target.offset + target.data.length) {
      const length = Math.min(
        INPUT_CHUNK_BYTES,
        compressed.byteCount - this.inputOffset,
      );
      if (length === 0) throw createCorruptEntryError();
      const input = await compressed.readRange(this.inputOffset, length);
      this.inputOffset += length;
      try {
        inflater.push(input, this.inputOffset === compressed.byteCount);
      } catch {
        throw createCorruptEntryError();
      }
    }
  }
}

/**
 * Ranged reads of a DEFLATE stream in bounded memory. It inflates only as far as a read needs, so
 * a stream that expands past `byteCount` costs nothing more. A read behind the window restarts it.
 */
export function createInflatedSource(
  compressed: ByteSource,
  byteCount: number,
): ByteSource {
  let cursor: InflateCursor | undefined;
  return {
    byteCount,
    async readRange(offset, length) {
      if (!cursor?.canReach(offset)) cursor = new InflateCursor(compressed);
      const data = new Uint8Array(length);
      await cursor.fillChunk({ offset, data });
      return data;
    },
  };
}
