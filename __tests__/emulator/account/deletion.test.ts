import { signOut } from 'firebase/auth';

import {
  createAccountPhone,
  interceptRequests,
} from '@/__tests__/helpers/accountPhone';
import { expectRefusal } from '@/__tests__/helpers/emulatorEvent';
import {
  hasAuthUser,
  searchDatabase,
} from '@/__tests__/helpers/emulatorSearch';
import {
  createLiveEvent,
  joinEvent,
  waitUntil,
} from '@/__tests__/helpers/livePhone';

const network = interceptRequests();

let event;
beforeAll(async () => {
  ({ event } = await createLiveEvent());
});

/** Has an entry with positions, and two rides that are backed up. */
async function createSignedInPhone(providerId = 'google.com') {
  const phone = await createAccountPhone({ event });
  await phone.startEventRide();
  await phone.playRide(0, 20);
  const rideIds = [await phone.recorder.finishRide(), await phone.recordRide()];
  await phone.flushUploads();
  const uid = await phone.signIn(providerId);
  return Object.assign(phone, { uid, ids: [uid, phone.entryId, ...rideIds] });
}

/** Firebase Auth does this when it cannot refresh the ID token of a deleted or disabled user. */
async function endAuthSession(phone) {
  await signOut(phone.backend.getClients().auth);
  await waitUntil(async () => !(await phone.account.getStatus()).identity);
}

async function dumpLocalDatabase({ connection }) {
  const tables = await connection.executeQuery(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
    [],
  );
  return JSON.stringify(
    await Promise.all(
      tables.map(([name]) =>
        connection.executeQuery(`SELECT * FROM ${name}`, []),
      ),
    ),
  );
}

async function expectErased(phone) {
  expect(await searchDatabase(...phone.ids)).toEqual([]);
  expect(await hasAuthUser(phone.uid)).toBe(false);
  expect(phone.getUser()).toBeNull();
  const localDump = await dumpLocalDatabase(phone);
  expect(phone.ids.filter((id) => localDump.includes(id))).toEqual([]);
}

async function expectNothingDeleted(phone, reason) {
  await expect(phone.account.deleteAllData()).rejects.toMatchObject({
    userMessage: expect.stringMatching(/^Nothing was deleted/),
    cause: { reason },
  });
  network.restoreRequests();
  await phone.restartApp();
  await phone.backup.syncNow();
  expect(await phone.backup.getStatus()).toMatchObject({
    state: 'idle',
    backedUpRideCount: 2,
  });
}

test('erases the server and the phone, frees the bib and ends the link', async () => {
  const phone = await createSignedInPhone();
  await phone.sensors.pairSensor('cadence', { id: phone.uid, name: 'Crank' });
  expect((await searchDatabase(...phone.ids)).join()).toMatch(
    /livePositions.*fixBatches/,
  );

  await phone.account.deleteAllData();
  await expectErased(phone);
  await expectRefusal(phone.openSharedLink(), 'link_invalid');
  await expect(joinEvent(event, { bib: phone.bib })).resolves.toBeDefined();
});

test('deletes nothing offline, then or later', async () => {
  const phone = await createSignedInPhone();
  network.failRequests(/./);
  await expectNothingDeleted(phone, 'unreachable');
});

test.each([false, true])(
  'completes after a kill during the call (isDelivered: %s)',
  async (isDelivered) => {
    const phone = await createSignedInPhone();
    network.failRequests(/deleteAccount/, {
      isDelivered,
      onFailure: phone.killApp,
    });
    await expect(phone.account.deleteAllData()).rejects.toThrow('killed');

    network.restoreRequests();
    await phone.restartApp();
    await expectErased(phone);
  },
);

test('erases the phone without a reply, and spares rides recorded before the retry', async () => {
  const phone = await createSignedInPhone();
  network.failRequests(/deleteAccount/);
  await phone.account.deleteAllData();
  expect(await phone.countRides()).toBe(0);
  expect((await phone.account.getStatus()).isDeletionPending).toBe(true);
  await expectRefusal(phone.signIn(), 'unreachable');

  await phone.recordRide();
  network.restoreRequests();
  await phone.account.resumeWork();
  await expectErased(phone);
  expect(await phone.countRides()).toBe(1);
});

test('erases the phone after 30 s, and takes the later reply as confirmation', async () => {
  const phone = await createSignedInPhone();
  const timers = jest.spyOn(globalThis, 'setTimeout').mock.calls;
  const heldRequest = network.holdRequest(/deleteAccount/);
  const deletion = phone.account.deleteAllData();
  const sendRequest = await heldRequest;
  for (const [callback, delayMs] of [...timers])
    if (delayMs === 30_000) callback();
  await deletion;
  expect(await phone.countRides()).toBe(0);
  expect((await phone.account.getStatus()).isDeletionRunning).toBe(true);
  await expectRefusal(phone.signIn(), 'deletionRunning');

  sendRequest();
  await waitUntil(
    async () => !(await phone.account.getStatus()).isDeletionPending,
  );
  await expectErased(phone);
});

test('keeps an unconfirmed deletion when the guest then deletes all rides', async () => {
  const phone = await createSignedInPhone();
  network.failRequests(/deleteAccount/);
  await phone.account.deleteAllData();
  await phone.account.deleteAllData();
  expect((await phone.account.getStatus()).isDeletionPending).toBe(true);

  network.restoreRequests();
  await phone.account.resumeWork();
  await expectErased(phone);
});

test('revokes the Apple token, and only for the same Apple account', async () => {
  const phone = await createSignedInPhone('apple.com');
  const revokeTokens = jest.spyOn(
    phone.signInProviders['apple.com'],
    'revokeTokens',
  );
  const { testAccountName } = phone;
  phone.signInOutcome = 'cancelled';
  await expectNothingDeleted(phone, 'cancelled');
  Object.assign(phone, {
    signInOutcome: 'accepted',
    testAccountName: `other-${testAccountName}`,
  });
  await expectNothingDeleted(phone, 'wrongAccount');
  expect(revokeTokens).not.toHaveBeenCalled();

  phone.testAccountName = testAccountName;
  await phone.account.deleteAllData();
  expect(revokeTokens).toHaveBeenCalledTimes(1);
  await expectErased(phone);
});

test('signs out a second phone, which keeps its rides and writes nothing back', async () => {
  const phone = await createSignedInPhone();
  const secondPhone = await createAccountPhone({
    testAccountName: phone.testAccountName,
  });
  await secondPhone.signIn();
  await phone.account.deleteAllData();

  phone.ids.push(await secondPhone.recordRide());
  await secondPhone.backup.syncNow();
  await secondPhone.account.resumeWork();
  expect(await secondPhone.account.getStatus()).toMatchObject({
    identity: null,
    sessionEndCause: 'accountDeleted',
  });
  expect(secondPhone.getUser()).toBeNull();
  expect(await secondPhone.countRides()).toBe(3);
  await expectErased(phone);

  await secondPhone.account.signOut({ shouldKeepRides: false });
  expect(await secondPhone.countRides()).toBe(0);
});

test('keeps the rides when Firebase Auth drops the user', async () => {
  const phone = await createSignedInPhone();
  await endAuthSession(phone);
  expect((await phone.account.getStatus()).sessionEndCause).toBe(
    'unauthenticated',
  );

  await phone.signIn();
  expect((await phone.account.getStatus()).sessionEndCause).toBeNull();
  expect((await phone.backup.getStatus()).backedUpRideCount).toBe(2);
});

test.each([
  ['a sync', ({ backup }) => backup.syncNow()],
  ['Firebase Auth', endAuthSession],
])(
  'backs up the rides of a deleted account only for the same provider account (detected by %s)',
  async (_, detectDeletion) => {
    const phone = await createAccountPhone();
    const { testAccountName } = phone;
    await phone.recordRide();
    const deletedUid = await phone.signIn();
    const secondPhone = await createAccountPhone({ testAccountName });
    await secondPhone.signIn();
    await secondPhone.account.deleteAllData();
    await detectDeletion(phone);
    await phone.account.signOut({ shouldKeepRides: true });

    phone.testAccountName = `other-${testAccountName}`;
    await phone.signIn();
    expect(await phone.backup.getStatus()).toMatchObject({
      backedUpRideCount: 0,
      otherAccountRideCount: 1,
    });
    await phone.account.signOut({ shouldKeepRides: true });

    phone.testAccountName = testAccountName;
    await phone.signIn();
    await secondPhone.signIn();
    expect(await secondPhone.countRides()).toBe(1);
    expect(await dumpLocalDatabase(phone)).not.toContain(deletedUid);
  },
);

test('keeps a bib that is claimed between the end of a session and the sign-out', async () => {
  const phone = await createSignedInPhone();
  await endAuthSession(phone);
  const { event: otherEvent } = await createLiveEvent();
  await phone.events.lookUpEvent(otherEvent.code);
  await phone.events.claimBib({ eventCode: otherEvent.code, bib: 5 });
  const { uid } = phone.getUser();

  await phone.account.signOut({ shouldKeepRides: true });
  expect([phone.getUser()?.uid, await phone.listBibs()]).toEqual([uid, [5]]);
});

test("removes an ended session's entries when another account signs in, but not a guest's", async () => {
  const phone = await createSignedInPhone();
  await endAuthSession(phone);
  const { event: otherEvent } = await createLiveEvent();
  await phone.events.lookUpEvent(otherEvent.code);
  await phone.events.claimBib({ eventCode: otherEvent.code, bib: 5 });

  phone.testAccountName += '-other';
  await phone.signIn();
  expect(await phone.listBibs()).toEqual([5]);
});

test('erases a guest entry that is still in conflict', async () => {
  const { testAccountName, uid, ids } = await createSignedInPhone();
  const phone = await createAccountPhone({ event, testAccountName });
  Object.assign(phone, {
    uid,
    ids: [...ids, phone.getUser().uid, phone.entryId],
  });
  await phone.signIn();
  await phone.account.deleteAllData();
  await expectErased(phone);
});

test('erases the entries of a guest from the server', async () => {
  const phone = await createAccountPhone({ event });
  const { uid } = phone.getUser();
  Object.assign(phone, {
    uid,
    ids: [uid, phone.entryId, await phone.recordRide()],
  });
  await phone.account.deleteAllData();
  await expectErased(phone);
});

test('sends no request for a guest who never joined an event', async () => {
  const phone = await createAccountPhone();
  await phone.recordRide();
  await phone.account.deleteAllData();
  expect(await phone.countRides()).toBe(0);
  expect(network.urls).toEqual([]);
});
