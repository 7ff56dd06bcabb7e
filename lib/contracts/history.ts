import { groups } from 'd3-array';

import type { LivePosition } from '@/lib/contracts/feed';
import { getHistoryPath } from '@/lib/contracts/paths';

/** 10 minutes of positions. firestore.rules has the same limit. */
export const POSITIONS_PER_CHUNK = 60;

export interface HistoryChunk {
  rideId: string;
  chunkIndex: number;
  /** One JSON text a position: rules can bound the size of strings, but not of maps. */
  positions: string[];
}

export function getChunkIndex(positionIndex: number): number {
  return Math.floor(positionIndex / POSITIONS_PER_CHUNK);
}

/** Groups positions by the history document that they belong in. */
export function toHistoryChunks(
  entryId: string,
  rideId: string,
  positions: LivePosition[],
): (HistoryChunk & { path: string })[] {
  return groups(positions, ({ index }) => getChunkIndex(index)).map(
    ([chunkIndex, members]) => ({
      path: `${getHistoryPath(entryId)}/${rideId}_${chunkIndex}`,
      rideId,
      chunkIndex,
      positions: members.map((position) => JSON.stringify(position)),
    }),
  );
}
