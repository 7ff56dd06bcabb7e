import { randomUUID } from 'node:crypto';

import {
  createBackupPhone,
  createPhonePair,
  createRideFixes,
  getRideRef,
  interceptBackupRequests,
  listServerIds,
  SYNCED,
  syncInOrder,
} from '@/__tests__/helpers/backupPhone';

interceptBackupRequests();

const KEEP = { shouldKeepRides: true };

async function createAccount(fixes = createRideFixes(0)) {
  const uid = randomUUID();
  const phone = await createBackupPhone();
  const rideId = await phone.addRide(0, fixes);
  await phone.signIn(uid);
  return { uid, rideId };
}

let phone, secondPhone, uid, rideId, other;
beforeEach(async () => {
  ({
    uid,
    rideId,
    first: phone,
    second: secondPhone,
  } = await createPhonePair());
  other = await createAccount();
});

it("shows the signed-in account's copy, and keeps the other whole with its unsent edit", async () => {
  await phone.rides.renameRide(rideId, 'Renamed');
  await phone.connection.executeQuery(
    'INSERT INTO healthWorkouts (rideId, version) VALUES (?, 3)',
    [rideId],
  );
  const expected = await phone.rides.getRideWithReport(rideId);
  expect(await phone.signIn(other.uid)).toMatchObject({
    ...SYNCED,
    backedUpRideCount: 1,
    otherAccountRideCount: 0,
  });
  await phone.backup.unbindAccount(KEEP);
  expect(await phone.listRideIds()).toEqual([other.rideId]);

  phone.condition = 'offline';
  await phone.signIn(uid);
  expect(await phone.listRideIds()).toEqual([rideId]);
  expect(await phone.rides.getRideWithReport(rideId)).toEqual(expected);
  expect(await phone.rides.loadFixes(rideId)).toEqual(createRideFixes(0));
  expect(await phone.queryValue('SELECT version FROM healthWorkouts')).toBe(3);

  phone.condition = 'online';
  expect(await phone.syncBackup()).toMatchObject(SYNCED);
  expect((await getRideRef(uid, rideId).get()).get('name')).toBe('Renamed');
});

it('uploads a hidden ride that was never sent once its account returns', async () => {
  const unsentId = await phone.addRide(1);
  const third = await createAccount(createRideFixes(1));
  await phone.signIn(third.uid);
  expect(await phone.listRideIds()).toEqual([third.rideId, rideId]);
  await phone.signIn(uid);
  expect(await listServerIds(uid)).toEqual([rideId, unsentId].sort());
});

it('shows one kept copy as each of three accounts leaves the phone', async () => {
  const third = await createAccount();
  await phone.signIn(other.uid);
  for (const account of [third, other]) {
    await phone.signIn(account.uid);
    expect(await phone.listRideIds()).toEqual([account.rideId]);
    await phone.backup.unbindAccount({ shouldKeepRides: false });
    expect(await phone.listRideIds()).toHaveLength(1);
  }
  expect(await phone.listRideIds()).toEqual([rideId]);
});

it('reports changed data when a sign-in swaps the copies with no connection', async () => {
  await phone.signIn(other.uid);
  const listener = jest.fn();
  phone.backup.subscribe(listener);
  phone.condition = 'offline';
  await phone.signIn(uid);
  expect(listener).toHaveBeenCalledWith({ hasChangedLocalData: true });
});

describe('two rides that another account holds as one', () => {
  let partIds, whole;
  beforeEach(async () => {
    const fixes = createRideFixes(1, 80);
    partIds = [
      await phone.addRide(1, fixes.slice(40)),
      await phone.addRide(1, fixes.slice(0, 40)),
    ];
    whole = await createAccount(fixes);
    await phone.signIn(whole.uid);
    expect(await phone.listRideIds()).toEqual([whole.rideId, rideId]);
  });

  it("shows both when the other account's rides are removed", async () => {
    await phone.backup.unbindAccount({ shouldKeepRides: false });
    expect(await phone.listRideIds()).toEqual([...partIds, rideId]);
  });

  it('swaps both at each sign-in', async () => {
    await phone.signIn(uid);
    expect(await phone.listRideIds()).toEqual([...partIds, rideId]);
    await phone.signIn(whole.uid);
    expect(await phone.listRideIds()).toEqual([whole.rideId, rideId]);
  });
});

it('deletes the ride from the signed-in account alone', async () => {
  await phone.signIn(other.uid);
  await phone.rides.deleteRide(other.rideId);
  await phone.syncBackup();
  expect(await phone.listRideIds()).toEqual([]);
  await phone.signIn(uid);
  expect(await phone.listRideIds()).toEqual([rideId]);
});

it('shows the kept copy when the account that deleted its own leaves the phone', async () => {
  await phone.signIn(other.uid);
  await phone.rides.deleteRide(other.rideId);
  await phone.syncBackup();
  await phone.backup.unbindAccount({ shouldKeepRides: false });
  expect(await phone.listRideIds()).toEqual([rideId]);
});

describe('a file that a guest imports after deleting the visible copy', () => {
  let importedId;
  beforeEach(async () => {
    await phone.rides.setRideExcluded(rideId, true);
    await phone.signIn(other.uid);
    await phone.backup.unbindAccount(KEEP);
    await phone.rides.deleteRide(other.rideId);
    await phone.importRide(0);
    [importedId] = await phone.listRideIds();
  });

  it("is merged into the hidden copy at its account's sign-in, with the edits of both", async () => {
    const trimRange = { trimStartIdx: 5, trimEndIdx: 30 };
    await phone.rides.renameRide(importedId, 'Renamed');
    await phone.rides.trimRide(importedId, trimRange);
    const { summary } = await phone.getRide(importedId);
    const edits = { ...trimRange, name: 'Renamed', isExcluded: true };

    phone.condition = 'offline';
    await phone.signIn(uid);
    expect(await phone.listRides()).toMatchObject([
      { ...edits, id: rideId, summary },
    ]);

    phone.condition = 'online';
    expect(await phone.syncBackup()).toMatchObject(SYNCED);
    expect(await listServerIds(uid)).toEqual([rideId]);
    expect((await getRideRef(uid, rideId).get()).data()).toMatchObject(edits);
  });

  it('is kept if another phone had deleted the hidden copy', async () => {
    await secondPhone.rides.deleteRide(rideId);
    await secondPhone.syncBackup();
    await phone.rides.renameRide(importedId, 'Renamed');
    expect(await phone.signIn(uid)).toMatchObject(SYNCED);
    await secondPhone.syncBackup();
    expect(await secondPhone.listRides()).toMatchObject([{ name: 'Renamed' }]);
    expect(await phone.listRides()).toEqual(await secondPhone.listRides());
  });

  it('is removed by a deletion that follows its first pull', async () => {
    phone.condition = 'commitDelayed';
    await phone.signIn(uid);
    phone.condition = 'online';
    await secondPhone.rides.deleteRide(rideId);
    await syncInOrder(secondPhone, phone);
    expect(await phone.listRideIds()).toEqual([]);
  });

  it('joins the account that deleted its copy, and is swapped with no connection', async () => {
    await phone.signIn(other.uid);
    expect(await listServerIds(other.uid)).toContain(importedId);
    // The sign-in's own transaction must leave one copy, so its sync is stopped.
    const binding = phone.backup.bindAccount(uid);
    phone.backup.stopSync();
    await binding;
    expect(await phone.listRideIds()).toEqual([rideId]);
  });

  it('is shown once if a third account has it when the deleting account leaves', async () => {
    await phone.signIn(randomUUID());
    await phone.signIn(other.uid);
    await phone.backup.unbindAccount({ shouldKeepRides: false });
    expect(await phone.listRideIds()).toHaveLength(1);
  });
});

it('compares two different rides of the same time once', async () => {
  await phone.signIn(randomUUID());
  await phone.addRide(
    0,
    createRideFixes(0).map((fix) => ({ ...fix, lon: 7 })),
  );
  const { uid: thirdUid } = await phone.syncBackup();

  phone.launchApp();
  const statements = [];
  phone.onStatement = (sql) => statements.push(sql);
  expect(await phone.signIn(thirdUid)).toMatchObject({
    ...SYNCED,
    backedUpRideCount: 1,
    otherAccountRideCount: 1,
  });
  expect(statements.filter((sql) => sql.includes('"fixBatches"'))).toEqual([]);
});

it('hides a copy that is already beside the ride, but not another ride of the same time', async () => {
  const distantId = await phone.addRide(
    0,
    createRideFixes(0).map((fix) => ({ ...fix, lon: 7 })),
  );
  await phone.signIn(randomUUID());
  const copyId = await phone.addRide(0);
  await phone.syncBackup();
  expect((await phone.listRideIds()).sort()).toEqual(
    [copyId, distantId].sort(),
  );
});

it('erases hidden rides with the rest of the phone', async () => {
  await phone.signIn(other.uid);
  const countBatches = () =>
    phone.queryValue('SELECT count(*) FROM hiddenFixBatches');
  expect(await countBatches()).toBe(1);
  await phone.backup.eraseLocalData();
  expect(await countBatches()).toBe(0);
});
