import { initializeApp } from 'firebase-admin/app';
import {
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  getFirestore,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import type { EventEntry } from '@/lib/contracts/entry';
import type { CyclingEvent } from '@/lib/contracts/event';
import type { HistoryChunk } from '@/lib/contracts/history';
import type { BibClaim } from '@/lib/contracts/organiserCalls';
import {
  ENTRIES_PATH,
  getEntryPath,
  getEventPath,
  getFeedPath,
  getHistoryPath,
} from '@/lib/contracts/paths';

export interface TeamSecret {
  team: string;
  teamCode: string;
  teamToken: string;
}

/** Outlives its event with a null `organiserUid`, so that the code is never reused. */
export interface EventSecrets {
  organiserUid: string | null;
  teams: TeamSecret[];
}

/** The two lists stop a delayed duplicate of a call from undoing a later call. */
export interface EntryDocument extends EventEntry {
  handledRequestIds: string[];
  retiredRideIds: string[];
}

/** `expiresAt` has a TTL policy in firestore.indexes.json. */
interface Expiring {
  expiresAt: Timestamp;
}

export const db = getFirestore(initializeApp());

const getDocument = <Data extends DocumentData>(path: string) =>
  db.doc(path) as DocumentReference<Data, Data>;

const getCollection = <Data extends DocumentData>(path: string) =>
  db.collection(path) as CollectionReference<Data, Data>;

/** Every path of the database, with its type. */
export const refs = {
  accountToken: (uid: string) =>
    getDocument<{ token: string; isDeleting: boolean }>(`accountTokens/${uid}`),
  event: (code: string) => getDocument<CyclingEvent>(getEventPath(code)),
  eventSecrets: getCollection<EventSecrets>('eventSecrets'),
  /** By bib: makes a bib unique in an event. */
  bibClaims: (code: string) =>
    getCollection<BibClaim & { entryId: string }>(
      `${getEventPath(code)}/bibClaims`,
    ),
  bibClaim: (code: string, bib: number) => refs.bibClaims(code).doc(`${bib}`),
  /** Makes a user's entry unique in an event. */
  rider: (code: string, uid: string) =>
    getDocument<{ entryId: string }>(`${getEventPath(code)}/riders/${uid}`),
  entries: getCollection<EntryDocument>(ENTRIES_PATH),
  entry: (entryId: string) => getDocument<EntryDocument>(getEntryPath(entryId)),
  history: (entryId: string) =>
    getCollection<HistoryChunk & Expiring>(getHistoryPath(entryId)),
  feed: (feedId: string) => db.doc(getFeedPath(feedId)),
  viewers: (feedId: string) =>
    getCollection<Expiring>(`${getFeedPath(feedId)}/viewers`),
  rateLimits: getCollection<{ failureCount: number } & Expiring>('rateLimits'),
};

export type Reader = Transaction | typeof db;

export async function readDocument<Data extends DocumentData>(
  reader: Reader,
  ref: DocumentReference<Data, Data>,
  fieldMask?: string[],
): Promise<Data | undefined> {
  const [snapshot] = await reader.getAll(ref, { fieldMask });
  return snapshot.data() as Data | undefined;
}

/** A TTL policy can take a day to delete a document, so readers check for themselves. */
export function isExpired({ expiresAt }: Partial<Expiring>): boolean {
  return expiresAt !== undefined && expiresAt.toMillis() <= Date.now();
}
