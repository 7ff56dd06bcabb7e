import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { generateToken } from '@/functions/src/secrets';
import {
  isExpired,
  refs,
  type EntryDocument,
} from '@/functions/src/store/documents';
import { type OpenFeed, openFeedSchema } from '@/lib/contracts/feed';

export const LIVE_DATA_TTL_MS = 7 * 24 * 3_600_000;

/** Returns null for a feed that is closed, expired or deleted. */
export async function readOpenFeed(
  transaction: Transaction,
  feedId: string,
): Promise<OpenFeed | null> {
  const feed = (await transaction.get(refs.feed(feedId))).data();
  return feed?.isOpen && !isExpired(feed) ? openFeedSchema.parse(feed) : null;
}

/** Writes the feed of `entry`. It expires with the ride; until one starts, it holds no position. */
export function openFeed(
  transaction: Transaction,
  { id, feedId, liveState, ride }: EntryDocument,
  content: Partial<OpenFeed> | null,
): void {
  const now = Date.now();
  transaction.create(refs.feed(feedId), {
    isOpen: true,
    // The rules find the owner through the entry, since spectators may not see a uid.
    entryId: id,
    liveState,
    position: content?.position ?? null,
    positionCount: content?.positionCount ?? 0,
    sentAt: content?.sentAt ?? now,
    updatedAt: Timestamp.fromMillis(content?.updatedAt ?? now),
    ...(ride && { expiresAt: Timestamp.fromMillis(ride.expiresAt) }),
  });
}

export function closeFeed(transaction: Transaction, feedId: string): void {
  transaction.set(refs.feed(feedId), {
    isOpen: false,
    expiresAt: Timestamp.fromMillis(Date.now() + LIVE_DATA_TTL_MS),
  });
}

/** Saves `entry` with a new feed and closes the old one, so that every page must authorize again. */
export function rotateFeed(
  transaction: Transaction,
  entry: EntryDocument,
  content: Partial<OpenFeed> | null,
): EntryDocument {
  const rotatedEntry = { ...entry, feedId: generateToken() };
  closeFeed(transaction, entry.feedId);
  openFeed(transaction, rotatedEntry, content);
  transaction.set(refs.entry(entry.id), rotatedEntry);
  return rotatedEntry;
}
