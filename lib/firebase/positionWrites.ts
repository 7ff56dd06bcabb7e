import {
  arrayUnion,
  doc,
  serverTimestamp,
  Timestamp,
  updateDoc,
  writeBatch,
  type Firestore,
} from 'firebase/firestore/lite';

import type { EntryRide, EventEntry } from '@/lib/contracts/entry';
import type { LivePosition } from '@/lib/contracts/feed';
import { toHistoryChunks } from '@/lib/contracts/history';
import { getFeedPath } from '@/lib/contracts/paths';

/** An entry whose ride the server has started. */
export type RidingEntry = EventEntry & { ride: EntryRide };

interface FeedUpdate {
  position: LivePosition;
  /** The number of this ride's positions that are in the history. */
  historyCount: number;
  sentAt: number;
}

/** Callers index positions from 0 in each ride; the server indexes them along the whole track. */
const toTrackPosition = (
  { firstIndex }: EntryRide,
  position: LivePosition,
) => ({
  ...position,
  index: firstIndex + position.index,
});

export function writeFeed(
  firestore: Firestore,
  { feedId, ride }: RidingEntry,
  { position, historyCount, sentAt }: FeedUpdate,
): Promise<void> {
  return updateDoc(doc(firestore, getFeedPath(feedId)), {
    rideId: ride.id,
    position: toTrackPosition(ride, position),
    positionCount: ride.firstIndex + historyCount,
    sentAt,
    updatedAt: serverTimestamp(),
  });
}

/** Writing a position again changes nothing. */
export function writeHistory(
  firestore: Firestore,
  { id, ride }: RidingEntry,
  ridePositions: LivePosition[],
): Promise<void> {
  const batch = writeBatch(firestore);
  const trackPositions = ridePositions.map((position) =>
    toTrackPosition(ride, position),
  );
  const chunks = toHistoryChunks(id, ride.id, trackPositions);
  const expiresAt = Timestamp.fromMillis(ride.expiresAt);
  for (const { path, positions, ...fields } of chunks) {
    batch.set(
      doc(firestore, path),
      { ...fields, positions: arrayUnion(...positions), expiresAt },
      { merge: true },
    );
  }
  return batch.commit();
}
