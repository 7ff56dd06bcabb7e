import { randomUUID } from 'node:crypto';

import { range } from 'd3-array';
import { signInWithCustomToken } from 'firebase/auth';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import {
  interceptFetch,
  throwNetworkError,
} from '@/__tests__/helpers/interceptFetch';
import { RIDE_ENCODERS } from '@/__tests__/helpers/rideFiles';
import {
  createFix,
  createTestPhone,
  listStoredRides,
} from '@/__tests__/helpers/testPhone';
import { createFile } from '@/__tests__/helpers/testTransfer';
import { adminApp } from '@/dev/firebase/accounts';
import { createEmulatorBackend } from '@/dev/firebase/createEmulatorBackend';
import { getProfilePath } from '@/lib/contracts/backup';
import { concatBytes } from '@/lib/formats/bytes';
import { writeGpx } from '@/lib/formats/writeGpx';

const phonesById = new Map();

export const getProfileRef = (uid) =>
  getFirestore(adminApp).doc(getProfilePath(uid));

export const getRideRef = (uid, id) =>
  getProfileRef(uid).collection('rides').doc(id);

export const listServerIds = async (uid, collectionName = 'rides') =>
  (await getProfileRef(uid).collection(collectionName).listDocuments())
    .map(({ id }) => id)
    .sort();

export const createRideFixes = (day, fixCount = 40) =>
  range(fixCount).map((elapsedS) => {
    const fix = createFix(elapsedS);
    return { ...fix, t: fix.t + day * 86_400_000 };
  });

/** Each phone's ID token names it. */
function findSender(headers) {
  const payload = headers.get('authorization')?.split('.')[1];
  return (
    payload &&
    phonesById.get(JSON.parse(Buffer.from(payload, 'base64url')).phoneId)
  );
}

/** Applies each phone's `condition` to its requests, for each test of the calling file. */
export function interceptBackupRequests() {
  afterEach(() => {
    for (const phone of phonesById.values()) phone.backup.stopSync();
    phonesById.clear();
  });
  interceptFetch(async ({ url, headers }, sendRequest) => {
    const phone = findSender(headers);
    if (!phone) return sendRequest();
    const name = url.match(/(\w+)(\?.*)?$/)[1];
    await phone.onRequest(name);
    const { condition } = phone;
    const recordAndSend = () => {
      phone.requests.push(name);
      return sendRequest();
    };
    if (condition === 'online') return recordAndSend();
    if (condition !== 'offline' && name !== 'commit') return recordAndSend();
    if (condition === 'replyLost') await recordAndSend();
    if (condition === 'commitDelayed') phone.delayedCommits.push(recordAndSend);
    throwNetworkError();
  });
}

/** A guest's phone, or with `uid`, one that has signed in and synced. */
export async function createBackupPhone(uid?) {
  const phoneId = randomUUID();
  const backend = createEmulatorBackend();
  const phone = await createTestPhone({ backend });
  phonesById.set(phoneId, phone);

  Object.assign(phone, {
    /** 'online', 'offline', or for commits alone: 'replyLost', or 'commitDelayed' until `releaseCommits`. */
    condition: 'online',
    /** The requests that reached the server: 'batchGet', 'runQuery', 'commit' or a function's name. */
    requests: [],
    delayedCommits: [],
    /** Awaited before each request. */
    onRequest: (_name) => {},

    async releaseCommits() {
      for (const sendCommit of phone.delayedCommits.splice(0))
        await sendCommit();
    },

    async signIn(accountUid) {
      const token = await getAuth(adminApp).createCustomToken(accountUid, {
        phoneId,
      });
      await signInWithCustomToken(backend.getClients().auth, token);
      await phone.backup.bindAccount(accountUid);
      return phone.syncBackup();
    },

    /** Resolves with the status. */
    async syncBackup() {
      await phone.backup.syncNow();
      return phone.backup.getStatus();
    },

    addRide: (day, fixes = createRideFixes(day)) =>
      phone.rides.insertRide({
        name: `Day ${day}`,
        utcOffsetMinutes: 120,
        fixes,
      }),
    importRide(day, fixes = createRideFixes(day)) {
      const ride = { name: `Day ${day}`, utcOffsetMinutes: 120, fixes };
      const bytes = concatBytes([...writeGpx(ride)]);
      return phone.transfer.importFiles([createFile('ride.gpx', bytes)]);
    },
    /** The ride of `importRide` as a FIT file with other altitudes, which a sync cannot merge with it. */
    importOtherFormat(day, fixes = createRideFixes(day)) {
      const bytes = RIDE_ENCODERS.fit(
        fixes.map((fix) => ({ ...fix, altM: fix.altM + 1.4 })),
      );
      return phone.transfer.importFiles([createFile('ride.fit', bytes)]);
    },
    getRide: async (id) => (await phone.rides.getRideWithReport(id))?.ride,
    listRides: () => listStoredRides(phone),
    listRideIds: async () => (await phone.listRides()).map(({ id }) => id),
    getSettings: async () => {
      const { id, createdAt, ...settings } =
        await phone.profile.getProfile('metric');
      return settings;
    },
  });
  if (uid) await phone.signIn(uid);
  return phone;
}

/** Two phones of a new account, which both have one ride. */
export async function createPhonePair() {
  const uid = randomUUID();
  const first = await createBackupPhone();
  const rideId = await first.addRide(0);
  await first.signIn(uid);
  return { uid, rideId, first, second: await createBackupPhone(uid) };
}

export async function syncInOrder(...phones) {
  for (const phone of phones) await phone.syncBackup();
}

/** The part of a status that says that nothing is left to do. */
export const SYNCED = {
  state: 'idle',
  waitingRideCount: 0,
  refusedRideCount: 0,
  otherChangeCount: 0,
  unreadableCount: 0,
  restoreProgress: null,
};
