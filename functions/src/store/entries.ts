import type { Transaction } from 'firebase-admin/firestore';

import {
  db,
  readDocument,
  type Reader,
  refs,
  type EntryDocument,
} from '@/functions/src/store/documents';
import { closeFeed } from '@/functions/src/store/feeds';
import { deleteChunks, readChunks } from '@/functions/src/store/history';
import { CallError } from '@/lib/contracts/failures';

const MAX_RECENT_ID_COUNT = 50;

export function appendRecentIds(ids: string[], ...newIds: string[]): string[] {
  return [...ids, ...newIds].slice(-MAX_RECENT_ID_COUNT);
}

/** Another user's entry counts as missing. */
export async function readOwnEntry(
  reader: Reader,
  entryId: string,
  uid: string,
): Promise<EntryDocument> {
  const entry = await readDocument(reader, refs.entry(entryId));
  if (entry?.uid !== uid) throw new CallError('entry_not_found');
  return entry;
}

export function updateOwnEntry(
  entryId: string,
  uid: string,
  update: (
    transaction: Transaction,
    entry: EntryDocument,
  ) => Promise<EntryDocument>,
): Promise<EntryDocument> {
  return db.runTransaction(async (transaction) =>
    update(transaction, await readOwnEntry(transaction, entryId, uid)),
  );
}

export async function listEntryIds(uid: string): Promise<string[]> {
  const { docs } = await refs.entries.where('uid', '==', uid).select().get();
  return docs.map(({ id }) => id);
}

/** Deletes an entry and its positions, frees its bib and closes its feed. */
export async function deleteEntry(
  transaction: Transaction,
  entry: EntryDocument,
): Promise<void> {
  deleteChunks(transaction, await readChunks(transaction, entry.id));
  closeFeed(transaction, entry.feedId);
  transaction
    .delete(refs.entry(entry.id))
    .delete(refs.bibClaim(entry.eventCode, entry.bib))
    .delete(refs.rider(entry.eventCode, entry.uid));
}

/** Runs `deleteEntry` in a transaction of its own, unless the entry is gone. */
export function eraseEntry(entryId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const entry = await readDocument(transaction, refs.entry(entryId));
    if (entry) await deleteEntry(transaction, entry);
  });
}
