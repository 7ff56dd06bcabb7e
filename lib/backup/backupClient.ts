import { sort, sum } from 'd3-array';
import {
  Bytes,
  collection,
  doc,
  documentId,
  endAt,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  writeBatch,
} from 'firebase/firestore/lite';

import { RefusalError, sendRequest } from '@/lib/backup/sendRequest';
import {
  createProfile,
  getFixBatchesPath,
  getProfilePath,
  getRecordsPath,
  profileDocumentSchema,
} from '@/lib/contracts/backup';
import { callFunction } from '@/lib/firebase/callFunction';
import type {
  BackupHead,
  BackupWrite,
  ChangeCursor,
  ChangeStream,
  DocumentFields,
  ServerTime,
} from '@/types/backup';
import type { FirebaseClients } from '@/types/services';

/** As base64, this fits Firestore's limit of 10 MiB for a request. */
const MAX_REQUEST_BYTES = 7_500_000;
// These two estimates only set timeouts.
const PAGE_BYTES = 200_000;
const BYTES_PER_FIX = 40;

export const STREAMS = {
  deletions: { kind: 'ride', timeField: 'deletedAt', pageSize: 200 },
  rides: { kind: 'ride', timeField: 'syncedAt', pageSize: 200 },
  climbs: { kind: 'climb', timeField: 'syncedAt', pageSize: 10 },
} as const;

export type BackupClient = ReturnType<typeof createBackupClient>;

export const countBatchBytes = (writes: BackupWrite[]) =>
  sum(writes, (write) =>
    write.kind === 'deletion' ? 0 : sum(write.batches, (data) => data.length),
  );

function toFieldValues({ time, id }: ChangeCursor) {
  const timestamp = new Timestamp(time.seconds, time.nanoseconds);
  return id === undefined ? [timestamp] : [timestamp, id];
}

/** Every request that the app makes for a backup. None is queued or retried here. */
export function createBackupClient(
  { auth, firestore, functions }: FirebaseClients,
  uid: string,
  signal: AbortSignal,
) {
  const scope = { auth, uid, signal };

  async function fetchDocument(path: string) {
    const ref = doc(firestore, path);
    const snapshot = await sendRequest(scope, () => getDoc(ref));
    return snapshot.data() as DocumentFields | undefined;
  }

  function createCommit(head: BackupHead, writes: BackupWrite[]) {
    const commit = writeBatch(firestore);
    const syncedAt = serverTimestamp();
    const profileFields: DocumentFields = { ...head, syncedAt };
    for (const write of writes) {
      const getBatchRef = (index: number) =>
        doc(firestore, getFixBatchesPath(uid, write.id), String(index));
      if (write.kind === 'profile') {
        // An empty map would replace the stored one.
        if (Object.keys(write.fields).length > 0)
          profileFields.settings = write.fields;
      } else if (write.kind === 'deletion') {
        const ref = doc(firestore, getRecordsPath(uid, 'ride'), write.id);
        commit.set(ref, { deletedAt: syncedAt });
        for (let index = 0; index < write.batchCount; index++)
          commit.delete(getBatchRef(index));
      } else {
        const ref = doc(firestore, getRecordsPath(uid, write.kind), write.id);
        commit.set(ref, { ...write.fields, syncedAt }, { merge: true });
        write.batches.forEach((data, index) =>
          commit.set(getBatchRef(index), { data: Bytes.fromUint8Array(data) }),
        );
      }
    }
    const profileRef = doc(firestore, getProfilePath(uid));
    return commit.set(profileRef, profileFields, { merge: true });
  }

  return {
    createProfile: () =>
      sendRequest(scope, () => callFunction(functions, createProfile, {})),

    async fetchProfile() {
      const fields = await fetchDocument(getProfilePath(uid));
      return fields && profileDocumentSchema.parse(fields);
    },

    fetchRecord: (kind: 'ride' | 'climb', id: string) =>
      fetchDocument(`${getRecordsPath(uid, kind)}/${id}`),

    /** The next page of the documents last written after `cursor`, up to and including `endTime`. */
    async fetchChanges(
      stream: ChangeStream,
      cursor: ChangeCursor | undefined,
      endTime: ServerTime,
    ) {
      const { kind, timeField, pageSize } = STREAMS[stream];
      const pageQuery = query(
        collection(firestore, getRecordsPath(uid, kind)),
        orderBy(timeField),
        orderBy(documentId()),
        ...(cursor ? [startAfter(...toFieldValues(cursor))] : []),
        endAt(...toFieldValues({ time: endTime })),
        limit(pageSize),
      );
      const request = () => getDocs(pageQuery);
      const { docs } = await sendRequest(scope, request, PAGE_BYTES);
      return docs.map((snapshot) => {
        const { seconds, nanoseconds }: Timestamp = snapshot.get(timeField);
        const fields: DocumentFields = snapshot.data();
        return { id: snapshot.id, time: { seconds, nanoseconds }, fields };
      });
    },

    /** In order. A document without bytes gives an empty batch, which does not decode. */
    async fetchFixBatches(rideId: string, fixCount: number) {
      const { docs } = await sendRequest(
        scope,
        () => getDocs(collection(firestore, getFixBatchesPath(uid, rideId))),
        fixCount * BYTES_PER_FIX,
      );
      return sort(docs, ({ id }) => Number(id)).map((snapshot) => {
        const data: unknown = snapshot.get('data');
        return data instanceof Bytes ? data.toUint8Array() : new Uint8Array();
      });
    },

    /** Applies all of `writes` or none. The rules refuse it unless `head` directly follows the stored head. */
    async sendCommit(head: BackupHead, writes: BackupWrite[]) {
      const byteCount = countBatchBytes(writes);
      if (byteCount > MAX_REQUEST_BYTES) {
        throw new RefusalError(
          `byteCount (${byteCount}) must be <= ${MAX_REQUEST_BYTES}`,
        );
      }
      const request = () => createCommit(head, writes).commit();
      await sendRequest(scope, request, byteCount);
    },
  };
}
