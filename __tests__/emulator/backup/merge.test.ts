import { range } from 'd3-array';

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

let uid, rideId, first, second;
beforeEach(async () => {
  ({ uid, rideId, first, second } = await createPhonePair());
  first.clock.setTime(Date.UTC(2090, 0));
});

async function expectOnBothPhones(id, expectedFields) {
  await syncInOrder(first, second, first);
  const stored = await first.rides.getRideWithReport(id);
  expect(stored.ride).toMatchObject(expectedFields);
  expect(await second.rides.getRideWithReport(id)).toEqual(stored);
}

describe('edits', () => {
  it('merge field by field, in the order of arrival and not of the clocks', async () => {
    await second.rides.renameRide(rideId, 'Second');
    await second.rides.setRideExcluded(rideId, true);
    await first.rides.renameRide(rideId, 'First');
    await first.rides.trimRide(rideId, { trimStartIdx: 3, trimEndIdx: 30 });
    await first.profile.applySetupToPastRides({ bikeType: 'mountain' });
    await expectOnBothPhones(rideId, {
      name: 'Second',
      isExcluded: true,
      trimStartIdx: 3,
      trimEndIdx: 30,
      bikeType: 'mountain',
    });
  });

  it('keep both ends of a trim together', async () => {
    const laterTrim = { trimStartIdx: 0, trimEndIdx: 12 };
    await first.rides.trimRide(rideId, { trimStartIdx: 25, trimEndIdx: 39 });
    await second.rides.trimRide(rideId, laterTrim);
    await expectOnBothPhones(rideId, laterTrim);
  });

  it('are kept when made during an upload of the same field', async () => {
    await first.rides.renameRide(rideId, 'Sent');
    first.onRequest = (name) =>
      name === 'commit' && first.rides.renameRide(rideId, 'Typed meanwhile');
    await expectOnBothPhones(rideId, { name: 'Typed meanwhile' });
  });

  it('are not repeated over a later one after a lost reply', async () => {
    await first.rides.renameRide(rideId, 'Earlier');
    first.condition = 'replyLost';
    await first.syncBackup();
    first.condition = 'online';
    await second.rides.renameRide(rideId, 'Later');
    await second.syncBackup();
    await expectOnBothPhones(rideId, { name: 'Later' });
  });

  it('are not undone by an older commit that arrives late', async () => {
    await first.rides.renameRide(rideId, 'Earlier');
    first.condition = 'commitDelayed';
    await first.syncBackup();
    first.condition = 'online';
    await first.rides.renameRide(rideId, 'Later');
    await first.syncBackup();
    await first.releaseCommits();
    await expectOnBothPhones(rideId, { name: 'Later' });
  });

  it('all arrive when two phones commit at the same moment', async () => {
    for (const day of range(1, 9, 2)) {
      await Promise.all([first.addRide(day), second.addRide(day + 1)]);
      await Promise.all([first.syncBackup(), second.syncBackup()]);
    }
    await syncInOrder(first, second, first);
    expect(await first.listRideIds()).toHaveLength(9);
    expect(await second.listRideIds()).toEqual(await first.listRideIds());
  });
});

describe('the profile', () => {
  it('takes only the fields that a guest edited', async () => {
    await first.profile.updateProfile({ riderWeightKg: 70, bikeWeightKg: 7 });
    await first.syncBackup();
    const guest = await createBackupPhone();
    await guest.profile.updateProfile({ bikeType: 'gravel' });
    await guest.signIn(uid);
    await first.syncBackup();
    const expected = { riderWeightKg: 70, bikeWeightKg: 7, bikeType: 'gravel' };
    expect(await first.getSettings()).toMatchObject(expected);
    expect(await guest.getSettings()).toMatchObject(expected);
  });

  it("gives its first weight to the other phone's rides", async () => {
    const id = await second.addRide(1);
    await first.profile.updateProfile({ riderWeightKg: 70 });
    await expectOnBothPhones(id, { riderWeightKg: 70 });
  });
});

describe('a deletion', () => {
  it.each(['before', 'after'])(
    'wins over an edit that arrives %s it, and leaves only deletedAt',
    async (order) => {
      await first.rides.deleteRide(rideId);
      await second.rides.renameRide(rideId, 'Edited offline');
      if (order === 'before') await second.syncBackup();
      for (const phone of [first, second])
        expect(await phone.syncBackup()).toMatchObject({
          ...SYNCED,
          backedUpRideCount: 0,
        });
      expect(await second.listRideIds()).toEqual([]);
      const rideRef = getRideRef(uid, rideId);
      expect(Object.keys((await rideRef.get()).data())).toEqual(['deletedAt']);
      expect(await rideRef.listCollections()).toEqual([]);
    },
  );

  it.each(['replyLost', 'commitDelayed'])(
    'follows an upload that ended in %s',
    async (condition) => {
      const id = await first.addRide(1);
      first.condition = condition;
      await first.syncBackup();
      first.condition = 'online';
      await first.rides.deleteRide(id);
      await first.syncBackup();
      await first.releaseCommits();
      await second.syncBackup();
      expect(await second.listRideIds()).toEqual([rideId]);
      expect(await getRideRef(uid, id).listCollections()).toEqual([]);
    },
  );
});

describe('a file imported on both phones', () => {
  it('ends as one ride, with the edits and ghost links of both', async () => {
    const keptId = await first.addRide(1);
    await first.rides.setRideExcluded(keptId, true);
    const copyId = await second.addRide(1);
    await second.rides.renameRide(copyId, 'Renamed copy');
    second.setElapsed(1000);
    await second.recorder.startRide({ ghostRideId: copyId });
    await second.deliverEach(range(1000, 1020));
    const raceId = await second.recorder.finishRide();

    await expectOnBothPhones(keptId, {
      name: 'Renamed copy',
      isExcluded: true,
    });
    await expectOnBothPhones(raceId, { ghostRideId: keptId });
    expect(await second.listRideIds()).toEqual([keptId, raceId, rideId]);
    expect(await listServerIds(uid)).not.toContain(copyId);
  });

  it('stays two rides if the later copy has readings that the first lacks', async () => {
    await first.addRide(1);
    const fixes = createRideFixes(1).map((fix) => ({ ...fix, hr: 150 }));
    const id = await second.addRide(1, fixes);
    await syncInOrder(first, second, first);
    expect(await first.rides.loadFixes(id)).toEqual(fixes);
  });
});
