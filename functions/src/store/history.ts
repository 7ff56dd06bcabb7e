import type { Transaction } from 'firebase-admin/firestore';

import { isExpired, refs } from '@/functions/src/store/documents';
import { type LivePosition, livePositionSchema } from '@/lib/contracts/feed';
import { getChunkIndex } from '@/lib/contracts/history';

type ChunkSnapshots = Awaited<ReturnType<typeof readChunks>>;

/** Reads the history documents that can hold an index of at least `fromIndex`. */
export async function readChunks(
  transaction: Transaction,
  entryId: string,
  fromIndex = 0,
) {
  const query = refs
    .history(entryId)
    .where('chunkIndex', '>=', getChunkIndex(fromIndex));
  return (await transaction.get(query)).docs;
}

// Rules cannot look inside the text, so an item that is no position is skipped here.
function parsePosition(text: string): LivePosition[] {
  try {
    return [livePositionSchema.parse(JSON.parse(text))];
  } catch {
    return [];
  }
}

/** The unexpired positions of `chunks`, in order of index. */
export function toPositions(chunks: ChunkSnapshots): LivePosition[] {
  return chunks
    .map((snapshot) => snapshot.data())
    .filter((chunk) => !isExpired(chunk))
    .flatMap((chunk) => chunk.positions.flatMap(parsePosition))
    .sort((a, b) => a.index - b.index);
}

export function deleteChunks(
  transaction: Transaction,
  chunks: ChunkSnapshots,
): void {
  for (const { ref } of chunks) transaction.delete(ref);
}
