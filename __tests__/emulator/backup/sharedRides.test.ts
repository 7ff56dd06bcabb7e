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

let phone, uid, rideId, other;
beforeEach(async () => {
  ({ uid, rideId, first: phone } = await createPhonePair());
  other = await createAccount();
});

/** Binds the account and stops its sync, to test the sign-in's own transaction. */
async function bindWithoutSync(accountUid) {
  const binding = phone.backup.bindAccount(accountUid);
  phone.backup.stopSync();
  await binding;
}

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

  it.each([0, 1])(
    'shows the whole ride when a guest deletes part %i and imports it',
    async (index) => {
      await phone.signIn(uid);
      await phone.backup.unbindAccount(KEEP);
      const fixes = await phone.rides.loadFixes(partIds[index]);
      await phone.rides.deleteRide(partIds[index]);
      await phone.importRide(1, fixes);
      expect(await phone.listRideIds()).toEqual([whole.rideId, rideId]);
      await phone.signIn(whole.uid);
      expect(await listServerIds(whole.uid)).toEqual([whole.rideId]);
    },
  );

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
  beforeEach(async () => {
    await phone.rides.setRideExcluded(rideId, true);
    await phone.signIn(other.uid);
    await phone.backup.unbindAccount(KEEP);
    await phone.rides.deleteRide(other.rideId);
  });

  it.each(['importRide', 'importOtherFormat'])(
    'is a duplicate that shows the hidden copy with its edits (%s)',
    async (method) => {
      expect(await phone[method](0)).toMatchObject({
        importedCount: 0,
        duplicateCount: 1,
      });
      expect(await phone.listRides()).toMatchObject([
        { id: rideId, isExcluded: true },
      ]);

      await phone.rides.renameRide(rideId, 'Renamed');
      expect(await phone.signIn(uid)).toMatchObject(SYNCED);
      expect(await phone.listRideIds()).toEqual([rideId]);
      expect(await listServerIds(uid)).toEqual([rideId]);
      expect((await getRideRef(uid, rideId).get()).data()).toMatchObject({
        name: 'Renamed',
        isExcluded: true,
      });
    },
  );

  it('does not move the hidden copy to the next account', async () => {
    await phone.importRide(0);
    const thirdUid = randomUUID();
    await phone.signIn(thirdUid);
    expect(await phone.listRideIds()).toEqual([rideId]);
    expect(await listServerIds(thirdUid)).toEqual([]);
  });

  it('is skipped if the hidden copy covers a part of it', async () => {
    expect(await phone.importRide(0, createRideFixes(0, 80))).toMatchObject({
      skippedGroups: [
        {
          reason: 'partialOverlap',
          files: [{ message: expect.stringContaining('sign in') }],
        },
      ],
    });
    expect(await phone.listRideIds()).toEqual([]);
  });

  it('is imported if it is another ride of the same time', async () => {
    const { lastRideId } = await phone.importRide(
      0,
      createRideFixes(0).map((fix) => ({ ...fix, lon: 7 })),
    );
    expect(await phone.listRideIds()).toEqual([lastRideId]);
  });
});

describe.each([
  ['a shorter', 20],
  ['the same', 40],
  ['a longer', 80],
])('an account that replaces its copy with %s file', (_, fixCount) => {
  async function replaceCopy(targetPhone) {
    await targetPhone.rides.deleteRide(other.rideId);
    const { lastRideId } = await targetPhone.importRide(
      0,
      createRideFixes(0, fixCount),
    );
    await syncInOrder(targetPhone, phone);
    expect(await phone.listRideIds()).toEqual([lastRideId]);
    return lastRideId;
  }

  beforeEach(() => phone.signIn(other.uid));

  it.each(['this', 'another'])(
    'on %s phone swaps it with the hidden copy at each sign-in',
    async (phoneName) => {
      const importedId = await replaceCopy(
        phoneName === 'this' ? phone : await createBackupPhone(other.uid),
      );
      expect(await listServerIds(other.uid)).toContain(importedId);
      await bindWithoutSync(uid);
      expect(await phone.listRideIds()).toEqual([rideId]);
      await bindWithoutSync(other.uid);
      expect(await phone.listRideIds()).toEqual([importedId]);
    },
  );

  it('has one copy shown when a third account leaves the phone', async () => {
    await replaceCopy(phone);
    await phone.signIn(randomUUID());
    await phone.backup.unbindAccount({ shouldKeepRides: false });
    expect(await phone.listRideIds()).toHaveLength(1);
  });
});

it('swaps any number of rides with the same number of statements', async () => {
  const executeQuery = jest.spyOn(phone.connection, 'executeQuery');
  phone.launchApp();
  async function listSwapQueries() {
    await phone.signIn(other.uid);
    executeQuery.mockClear();
    await bindWithoutSync(uid);
    return executeQuery.mock.calls.filter(([sql]) =>
      String(sql).includes('hidden'),
    );
  }
  const expectedCount = (await listSwapQueries()).length;
  const otherPhone = await createBackupPhone(other.uid);
  for (const day of [1, 2, 3]) {
    await phone.addRide(day);
    await otherPhone.addRide(day);
  }
  await otherPhone.syncBackup();
  expect(await listSwapQueries()).toHaveLength(expectedCount);
  expect(await phone.queryValue('SELECT count(*) FROM hiddenRides')).toBe(4);
});

it("finds an import's hidden copies by index", async () => {
  await phone.backup.unbindAccount(KEEP);
  const executeQuery = jest.spyOn(phone.connection, 'executeQuery');
  phone.launchApp();
  await phone.importRide(1);
  const [[sql, parameters]] = executeQuery.mock.calls.filter(([text]) =>
    String(text).includes('hiddenRides'),
  );
  const plan = await phone.connection.executeQuery(
    `EXPLAIN QUERY PLAN ${sql}`,
    parameters,
  );
  expect(plan.join()).toContain(
    'SEARCH hiddenRides USING INDEX hiddenRidesByStart',
  );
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
