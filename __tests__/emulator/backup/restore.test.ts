import { randomUUID } from 'node:crypto';

import { range } from 'd3-array';

import {
  createBackupPhone,
  createPhonePair,
  createRideFixes,
  getProfileRef,
  getRideRef,
  interceptBackupRequests,
  listServerIds,
  SYNCED,
} from '@/__tests__/helpers/backupPhone';
import { ALL, buildHillRide } from '@/__tests__/helpers/testLog';
import { HOUR_S } from '@/__tests__/helpers/testPhone';
import { createFile } from '@/__tests__/helpers/testTransfer';
import { buildTrack, createLeg, NOISE } from '@/__tests__/helpers/trackBuilder';
import { STREAMS } from '@/lib/backup/backupClient';
import { encodeFixBatch } from '@/lib/database/fixCodec';
import { migrateDatabase, MIGRATIONS } from '@/lib/database/migrations';

interceptBackupRequests();

let uid;
beforeEach(() => {
  uid = randomUUID();
});

async function expectSameRide(id, phone, otherPhone) {
  const report = await phone.rides.getRideWithReport(id);
  expect(report).not.toBeNull();
  expect(await otherPhone.rides.getRideWithReport(id)).toEqual(report);
  // As text, because toEqual takes minutes on a long ride.
  const loadJson = async ({ rides }) =>
    JSON.stringify(await rides.loadFixes(id));
  expect((await loadJson(otherPhone)) === (await loadJson(phone))).toBe(true);
}

it('restores the profile, edited rides and named climbs on a second phone', async () => {
  const first = await createBackupPhone();
  await first.profile.getProfile('imperial');
  await first.profile.updateProfile({
    riderWeightKg: 68.5,
    bikeType: 'gravel',
  });
  const fixes = buildHillRide(0, { noise: NOISE.good }).map((fix, index) => ({
    ...fix,
    hr: index % 7 ? 140 : null,
    isAfterPause: index === 20,
  }));
  const importedId = await first.addRide(0, fixes);
  await first.rides.renameRide(importedId, '🚴'.repeat(60));
  await first.rides.trimRide(importedId, { trimStartIdx: 5, trimEndIdx: 380 });
  await first.recorder.startRide({ ghostRideId: importedId });
  await first.deliverEach(range(30));
  const recordedId = await first.recorder.finishRide();
  await first.rides.setRideExcluded(recordedId, true);
  await first.profile.updateProfile({ riderWeightKg: 70 });
  await first.log.updateLog();
  const [climb] = await first.log.listSegments({ kind: 'climb', ...ALL });
  await first.log.renameClimb(climb.id, 'Mill Hill');
  const expectedStatus = { ...SYNCED, uid, backedUpRideCount: 2 };
  expect(await first.signIn(uid)).toMatchObject(expectedStatus);

  const second = await createBackupPhone();
  await second.profile.getProfile('metric');
  expect(await second.signIn(uid)).toMatchObject(expectedStatus);
  await first.syncBackup();

  for (const phone of [first, second]) {
    await phone.log.updateLog();
    expect(await phone.getSettings()).toEqual({
      riderWeightKg: 70,
      bikeWeightKg: 9,
      bikeType: 'gravel',
      units: 'imperial',
    });
  }
  await expectSameRide(importedId, first, second);
  await expectSameRide(recordedId, first, second);
  expect(await second.log.getClimb(climb.id)).toEqual(
    await first.log.getClimb(climb.id),
  );
  expect(second.requests).not.toContain('commit');

  await second.log.renameClimb(climb.id, 'The Wall');
  await second.syncBackup();
  await first.syncBackup();
  expect((await first.log.getClimb(climb.id)).name).toBe('The Wall');
});

it.each([
  [null, 'Mill Hill'],
  ['The Wall', 'The Wall'],
])(
  'has a named climb once after an import of its export, renamed to %j, and a restore',
  async (newName, expectedName) => {
    async function listClimbs(phone) {
      await phone.log.updateLog();
      return phone.log.listSegments({ kind: 'climb', ...ALL });
    }
    const first = await createBackupPhone();
    await first.addRide(0, buildHillRide(0));
    const [{ id }] = await listClimbs(first);
    await first.log.renameClimb(id, 'Mill Hill');
    await first.signIn(uid);
    await first.transfer.exportRides();

    const second = await createBackupPhone();
    await second.transfer.importFiles(
      [...first.mediaStore.files].map((entry) => createFile(...entry)),
    );
    const [importedClimb] = await listClimbs(second);
    if (newName) await second.log.renameClimb(importedClimb.id, newName);
    expect(await second.signIn(uid)).toMatchObject(SYNCED);
    await first.syncBackup();

    for (const phone of [first, second])
      expect(await listClimbs(phone)).toMatchObject([
        { id, name: expectedName, attemptCount: 1 },
      ]);
    expect(await listServerIds(uid, 'climbs')).toEqual([id]);
  },
);

it('backs up, restores and deletes a 100-hour ride', async () => {
  const first = await createBackupPhone(uid);
  const fixes = buildTrack([createLeg(100 * HOUR_S, 7)], { noise: NOISE.poor });
  const id = await first.addRide(0, fixes);
  expect(await first.syncBackup()).toMatchObject({
    ...SYNCED,
    backedUpRideCount: 1,
  });
  const batchesRef = getRideRef(uid, id).collection('fixBatches');
  expect(await batchesRef.listDocuments()).toHaveLength(44);

  const second = await createBackupPhone(uid);
  await expectSameRide(id, first, second);

  await second.rides.deleteRide(id);
  expect(await second.syncBackup()).toMatchObject(SYNCED);
  expect(await batchesRef.listDocuments()).toEqual([]);
});

it('backs up the rides and profile that migration 1 stored', async () => {
  const first = await createBackupPhone();
  const fixes = createRideFixes(0);
  await migrateDatabase(first.connection, MIGRATIONS.slice(0, 1));
  await first.connection.executeScript(`
    INSERT INTO profiles VALUES ('old', 0, 'metric', 61, 9, 'road');
    INSERT INTO rides VALUES ('old', 'Old ride', ${fixes[0].t}, ${fixes[39].t}, 60, 40, 2, 39, 61, 9, 'road', NULL, '{}', '[]');
    INSERT INTO rideReports VALUES ('old', x'');`);
  await first.connection.executeQuery(
    "INSERT INTO fixBatches VALUES ('old', 0, ?)",
    [encodeFixBatch(fixes)],
  );

  const second = await createBackupPhone(uid);
  expect(await first.signIn(uid)).toMatchObject(SYNCED);
  await second.syncBackup();
  await expectSameRide('old', first, second);
  expect(await second.getSettings()).toMatchObject({ riderWeightKg: 61 });
});

it('restores newest first, and resumes with its progress after a kill', async () => {
  const first = await createBackupPhone();
  for (const day of [3, 9, 0, 5, 7, 1, 8, 2, 6, 4]) await first.addRide(day);
  await first.signIn(uid);
  const newestIds = await first.listRideIds();

  const second = await createBackupPhone();
  let insertCount = 0;
  second.onStatement = (sql) => {
    if (sql.startsWith('insert into "fixBatches"') && ++insertCount === 6)
      second.killApp();
  };
  await expect(second.signIn(uid)).rejects.toThrow('killed');
  second.launchApp();
  expect(await second.listRideIds()).toEqual(newestIds.slice(0, 5));
  expect(await second.backup.getStatus()).toMatchObject({
    restoreProgress: { restoredCount: 5, totalCount: 10 },
    lastSyncedAt: null,
  });

  second.requests = [];
  expect(await second.signIn(uid)).toMatchObject(SYNCED);
  expect(await second.listRideIds()).toEqual(newestIds);
  expect(second.requests.filter((name) => name === 'runQuery')).toHaveLength(5);
});

it('lists 5,000 rides across pages, and then reads only what changed', async () => {
  const { uid, first, rideId } = await createPhonePair();
  const ride = (await getRideRef(uid, rideId).get()).data();
  // All have one time, so each page ends inside a run of equal times.
  for (const start of range(1, 5000, 500)) {
    const batch = getProfileRef(uid).firestore.batch();
    for (const index of range(start, Math.min(start + 500, 5000)))
      batch.set(getRideRef(uid, `ride-${index}`), ride);
    await batch.commit();
  }

  const phone = await createBackupPhone();
  phone.onRequest = async () => {
    if (await phone.queryValue('SELECT head FROM backupAccounts'))
      phone.condition = 'offline';
  };
  expect(await phone.signIn(uid)).toMatchObject({ pendingDownloadCount: 5000 });
  expect(phone.requests.length).toBeLessThan(5000 / STREAMS.rides.pageSize + 5);

  // Stands in for the 5,000 downloads.
  await phone.connection.executeScript(`
    INSERT INTO rides (id, name, startedAt, endedAt, utcOffsetMinutes, fixCount, trimStartIdx, trimEndIdx, bikeWeightKg, bikeType, summary, thumbnail)
      SELECT id, 'Day 0', startedAt, startedAt, 0, 40, 0, 39, 9, 'road', '{}', '[]' FROM backupRecords WHERE kind = 'ride';
    UPDATE backupRecords SET downloadState = NULL;`);
  Object.assign(phone, { onRequest() {}, condition: 'online', requests: [] });
  expect(await phone.syncBackup()).toMatchObject({
    ...SYNCED,
    backedUpRideCount: 5000,
  });
  expect(phone.requests).toEqual(['batchGet']);

  await first.rides.renameRide(rideId, 'Renamed');
  await first.syncBackup();
  phone.requests = [];
  await phone.syncBackup();
  expect(phone.requests).toEqual([
    'batchGet',
    'runQuery',
    'runQuery',
    'runQuery',
  ]);
  expect(
    await phone.queryValue("SELECT id FROM rides WHERE name = 'Renamed'"),
  ).toBe(rideId);
});

it.each([
  ['an unknown bike type', '', { bikeType: 'tandem' }],
  ['a trim past the last fix', '', { trimEndIdx: 40 }],
  ['a batch that is not bytes', '/fixBatches/0', { data: 'text' }],
  ['a corrupt batch', '/fixBatches/0', { data: Buffer.from([1, 255, 255]) }],
  [
    'too few fixes',
    '/fixBatches/0',
    { data: Buffer.from(encodeFixBatch(createRideFixes(1, 39))) },
  ],
])('skips a ride with %s until it is readable', async (_, subpath, fields) => {
  const first = await createBackupPhone();
  const validId = await first.addRide(0);
  const invalidId = await first.addRide(1);
  await first.signIn(uid);
  const { firestore, path } = getRideRef(uid, invalidId);
  const snapshot = await firestore.doc(path + subpath).get();
  await snapshot.ref.update(fields);

  const second = await createBackupPhone();
  expect(await second.signIn(uid)).toMatchObject({
    ...SYNCED,
    unreadableCount: 1,
  });
  expect(await second.listRideIds()).toEqual([validId]);
  expect(await listServerIds(uid)).toContain(invalidId);

  await snapshot.ref.set(snapshot.data());
  expect(await second.syncBackup()).toMatchObject(SYNCED);
  await expectSameRide(invalidId, first, second);
});
