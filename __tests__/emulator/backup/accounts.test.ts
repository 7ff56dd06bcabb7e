import { randomUUID } from 'node:crypto';

import { range } from 'd3-array';
import { signInAnonymously, signOut } from 'firebase/auth';
import { getAuth } from 'firebase-admin/auth';

import {
  createBackupPhone,
  createPhonePair,
  getProfileRef,
  getRideRef,
  interceptBackupRequests,
  listServerIds,
  SYNCED,
} from '@/__tests__/helpers/backupPhone';
import { ALL, buildHillRide } from '@/__tests__/helpers/testLog';
import { createFile } from '@/__tests__/helpers/testTransfer';
import { adminApp } from '@/dev/firebase/accounts';
import { createEmulatorBackend } from '@/dev/firebase/createEmulatorBackend';
import { createProfile } from '@/lib/contracts/backup';
import { callFunction } from '@/lib/firebase/callFunction';

interceptBackupRequests();

const eraseProfile = (uid) =>
  getProfileRef(uid).firestore.recursiveDelete(getProfileRef(uid));

async function nameFirstClimb({ log }) {
  await log.updateLog();
  const [climb] = await log.listSegments({ kind: 'climb', ...ALL });
  await log.renameClimb(climb.id, 'Home climb');
}

it('creates no Firebase client for a guest', async () => {
  const phone = await createBackupPhone();
  const getClients = jest.spyOn(phone.backend, 'getClients');
  await phone.addRide(0);
  expect(await phone.syncBackup()).toMatchObject({
    uid: null,
    state: 'stopped',
    backedUpRideCount: 0,
  });
  expect(getClients).not.toHaveBeenCalled();
});

it('sends nothing of a ride until it is finished', async () => {
  const uid = randomUUID();
  const phone = await createBackupPhone(uid);
  await phone.recorder.startRide();
  await phone.deliverEach(range(20));
  phone.requests = [];
  await phone.syncBackup();
  expect(phone.requests).toEqual(['batchGet']);

  const id = await phone.recorder.finishRide();
  await phone.syncBackup();
  expect(await listServerIds(uid)).toEqual([id]);
});

it('creates no profile for an anonymous user', async () => {
  const { auth, functions } = createEmulatorBackend().getClients();
  await signInAnonymously(auth);
  await expect(
    callFunction(functions, createProfile, {}),
  ).rejects.toMatchObject({
    reason: 'unauthenticated',
  });
});

it('sends nothing once Auth has no user', async () => {
  const phone = await createBackupPhone(randomUUID());
  await signOut(phone.backend.getClients().auth);
  globalThis.fetch.mockClear();
  expect(await phone.syncBackup()).toMatchObject({ state: 'unauthenticated' });
  expect(globalThis.fetch).not.toHaveBeenCalled();
});

describe('sign-out', () => {
  it("keeps an account's rides and climbs out of the next account", async () => {
    const { uid, rideId, first: phone } = await createPhonePair();
    const unsentId = await phone.addRide(1, buildHillRide(1));
    await phone.backup.unbindAccount({ shouldKeepRides: true });
    const guestRideId = await phone.addRide(2);

    const otherUid = randomUUID();
    await phone.signIn(otherUid);
    await phone.rides.renameRide(rideId, 'Renamed');
    await nameFirstClimb(phone);
    expect(await phone.syncBackup()).toMatchObject({
      ...SYNCED,
      backedUpRideCount: 1,
      otherAccountRideCount: 2,
    });
    expect(await listServerIds(otherUid)).toEqual([guestRideId]);
    expect(await listServerIds(otherUid, 'climbs')).toEqual([]);

    await phone.backup.unbindAccount({ shouldKeepRides: false });
    expect(await phone.signIn(uid)).toMatchObject({
      ...SYNCED,
      backedUpRideCount: 2,
      otherAccountRideCount: 0,
    });
    expect(await listServerIds(uid)).toEqual([rideId, unsentId].sort());
    expect(await listServerIds(uid, 'climbs')).toHaveLength(1);
    expect((await getRideRef(uid, rideId).get()).get('name')).toBe('Renamed');
  });

  it('erases the phone and not the backup, and remembers an unsent deletion', async () => {
    const { uid, rideId, first: phone } = await createPhonePair();
    const keptId = await phone.addRide(1, buildHillRide(1));
    await nameFirstClimb(phone);
    await phone.profile.updateProfile({ riderWeightKg: 70 });
    await phone.syncBackup();
    await phone.rides.deleteRide(rideId);

    await phone.backup.unbindAccount({ shouldKeepRides: false });
    expect(await phone.listRideIds()).toEqual([]);
    expect(await phone.queryValue('SELECT count(*) FROM segments')).toBe(0);
    expect(await phone.getSettings()).toMatchObject({ riderWeightKg: null });

    expect(await phone.signIn(uid)).toMatchObject(SYNCED);
    expect(await phone.listRideIds()).toEqual([keptId]);
    expect(await phone.getSettings()).toMatchObject({ riderWeightKg: 70 });
  });
});

it('erases the rows of every table that a new phone has empty', async () => {
  async function countRowsByTable(phone) {
    await phone.rides.countRides();
    const rows = await phone.connection.executeQuery(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
      [],
    );
    return Promise.all(
      rows.map(async ([name]) => [
        name,
        await phone.queryValue(`SELECT count(*) FROM ${name}`),
      ]),
    );
  }
  const { rideId, first: phone } = await createPhonePair();
  await phone.profile.updateProfile({ riderWeightKg: 70 });
  await phone.addRide(1, buildHillRide(1));
  await nameFirstClimb(phone);
  await phone.rides.deleteRide(rideId);
  await phone.backup.eraseLocalData();
  expect(await countRowsByTable(phone)).toEqual(
    await countRowsByTable(await createBackupPhone()),
  );
});

it("sends a signed-out account's deletion after the guest has erased the phone", async () => {
  const { uid, rideId, first: phone } = await createPhonePair();
  await phone.backup.unbindAccount({ shouldKeepRides: true });
  await phone.rides.deleteRide(rideId);
  await phone.backup.eraseLocalData();

  expect(await phone.signIn(uid)).toMatchObject(SYNCED);
  expect(await phone.listRideIds()).toEqual([]);
});

it('stores no reply that arrives after the phone was erased', async () => {
  const { first, second } = await createPhonePair();
  await first.addRide(1);
  await first.syncBackup();
  second.onRequest = async () => {
    if ((await second.backup.getStatus()).pendingDownloadCount > 0)
      await second.backup.eraseLocalData();
  };
  expect(await second.syncBackup()).toMatchObject({
    uid: null,
    state: 'stopped',
  });
  for (const table of ['rides', 'fixBatches', 'profiles', 'backupAccounts'])
    expect(await second.queryValue(`SELECT count(*) FROM ${table}`)).toBe(0);
  expect(await first.syncBackup()).toMatchObject({ backedUpRideCount: 2 });
});

describe('after a deletion elsewhere', () => {
  it('no phone with a valid token writes anything back', async () => {
    const { uid, first, second } = await createPhonePair();
    await second.backup.eraseLocalData();
    await Promise.all([first.addRide(1), second.addRide(2)]);
    first.onRequest = async (name) => {
      if (name !== 'commit') return;
      await eraseProfile(uid);
      await getAuth(adminApp).deleteUser(uid);
    };

    expect(await first.syncBackup()).toMatchObject({
      state: 'accountDeleted',
      backedUpRideCount: 0,
      waitingRideCount: 2,
    });
    await second.backup.bindAccount(uid);
    expect(await second.syncBackup()).toMatchObject({
      state: 'accountDeleted',
    });
    expect((await getProfileRef(uid).get()).exists).toBe(false);
    expect(await getProfileRef(uid).listCollections()).toEqual([]);
  });

  it('kept rides upload again only at a new sign-in, if the user still exists', async () => {
    const { uid, rideId, first } = await createPhonePair();
    await eraseProfile(uid);
    const newPhone = await createBackupPhone(uid);
    expect(await first.syncBackup()).toMatchObject({ state: 'accountDeleted' });
    expect(await first.syncBackup()).toMatchObject({ state: 'accountDeleted' });
    expect(await listServerIds(uid)).toEqual([]);

    await first.backup.unbindAccount({ shouldKeepRides: true });
    expect(await first.signIn(uid)).toMatchObject(SYNCED);
    await newPhone.syncBackup();
    expect(await newPhone.listRideIds()).toEqual([rideId]);
  });
});

it('backs up a named climb that is imported from an export', async () => {
  const source = await createBackupPhone();
  await source.addRide(1, buildHillRide(1));
  await nameFirstClimb(source);
  await source.transfer.exportRides();
  const [archive] = source.mediaStore.files;

  const uid = randomUUID();
  const phone = await createBackupPhone(uid);
  await phone.transfer.importFiles([createFile(...archive)]);
  expect(await phone.syncBackup()).toMatchObject(SYNCED);
  expect(await listServerIds(uid, 'climbs')).toHaveLength(1);
});
