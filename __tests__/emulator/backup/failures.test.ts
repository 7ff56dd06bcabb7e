import { randomUUID } from 'node:crypto';

import { range } from 'd3-array';

import {
  createBackupPhone,
  createRideFixes,
  interceptBackupRequests,
  listServerIds,
  SYNCED,
} from '@/__tests__/helpers/backupPhone';
import { waitUntil } from '@/__tests__/helpers/livePhone';
import { FIXES_PER_BATCH } from '@/lib/database/fixBatches';

interceptBackupRequests();

let uid, phone;
beforeEach(async () => {
  uid = randomUUID();
  phone = await createBackupPhone(uid);
});
afterEach(() => jest.useRealTimers());

const waitUntilBackedUp = (rideCount) =>
  waitUntil(async () => {
    const { state, backedUpRideCount } = await phone.backup.getStatus();
    return state === 'idle' && backedUpRideCount === rideCount;
  });

it('leaves nothing of a refused ride on the server, and uploads the others', async () => {
  const ids = await Promise.all([0, 1, 2, 3].map((day) => phone.addRide(day)));
  const refusedId = ids.pop();
  await phone.connection.executeQuery(
    'UPDATE rides SET bikeWeightKg = 900 WHERE id = ?',
    [refusedId],
  );
  expect(await phone.syncBackup()).toMatchObject({
    ...SYNCED,
    backedUpRideCount: 3,
    refusedRideCount: 1,
  });
  expect(await listServerIds(uid)).toEqual(ids.sort());

  await phone.profile.applySetupToPastRides({ bikeWeightKg: 9 });
  expect(await phone.syncBackup()).toMatchObject({
    ...SYNCED,
    backedUpRideCount: 4,
  });
});

it('refuses a ride over the request limit without sending it', async () => {
  await phone.addRide(1);
  await phone.connection.executeScript(
    'UPDATE fixBatches SET data = zeroblob(7500001)',
  );
  const id = await phone.addRide(0);
  phone.requests = [];
  expect(await phone.syncBackup()).toMatchObject({
    ...SYNCED,
    refusedRideCount: 1,
  });
  expect(phone.requests.filter((name) => name === 'commit')).toHaveLength(1);
  expect(await listServerIds(uid)).toEqual([id]);
});

it("keeps a full commit within the rules' limit of document reads", async () => {
  for (const day of range(6))
    await phone.addRide(day, createRideFixes(day, FIXES_PER_BATCH + 1));
  phone.requests = [];
  expect(await phone.syncBackup()).toMatchObject({
    ...SYNCED,
    backedUpRideCount: 6,
  });
  expect(phone.requests).toEqual(['batchGet', 'commit', 'batchGet']);
});

it.each(['offline', 'replyLost'])(
  'does not count a ride as backed up after the condition %s',
  async (condition) => {
    const { lastSyncedAt } = await phone.backup.getStatus();
    phone.setElapsed(60);
    await phone.addRide(0);
    phone.condition = condition;
    expect(await phone.syncBackup()).toMatchObject({
      state: 'unreachable',
      backedUpRideCount: 0,
      waitingRideCount: 1,
      lastSyncedAt,
    });
    phone.condition = 'online';
    expect(await phone.syncBackup()).toMatchObject({
      ...SYNCED,
      backedUpRideCount: 1,
      lastSyncedAt: lastSyncedAt + 60_000,
    });
  },
);

it('reports a failure of the database, and recovers', async () => {
  await phone.addRide(0);
  phone.failStatements(/^delete from "backupChanges"/);
  expect(await phone.syncBackup()).toMatchObject({
    state: 'failed',
    waitingRideCount: 1,
  });
  phone.failStatements(null);
  expect(await phone.syncBackup()).toMatchObject(SYNCED);
});

it('reports a refused read as a refusal, not as a failure of the phone', async () => {
  const error = { status: 'PERMISSION_DENIED' };
  globalThis.fetch.mockResolvedValueOnce(
    Response.json({ error }, { status: 403 }),
  );
  expect(await phone.syncBackup()).toMatchObject({ state: 'refused' });
  expect(await phone.syncBackup()).toMatchObject(SYNCED);
});

it('times out a request that is never answered', async () => {
  jest.useFakeTimers();
  phone.onRequest = () => new Promise(() => {});
  const status = phone.syncBackup();
  await jest.advanceTimersByTimeAsync(31_000);
  expect(await status).toMatchObject({ state: 'unreachable' });
});

describe('automatic sync', () => {
  let stopAutoSync;
  beforeEach(() => {
    stopAutoSync = phone.backup.startAutoSync();
  });
  afterEach(() => stopAutoSync());

  it('uploads after a change', async () => {
    const id = await phone.addRide(0);
    await waitUntilBackedUp(1);
    expect(await listServerIds(uid)).toEqual([id]);
  });

  it('abandons a hung request on reconnecting', async () => {
    phone.network.setConnected(false);
    phone.onRequest = jest.fn().mockReturnValueOnce(new Promise(() => {}));
    const id = await phone.addRide(0);
    await waitUntil(() => phone.onRequest.mock.calls.length > 0);
    phone.network.setConnected(true);
    await waitUntilBackedUp(1);
    expect(await listServerIds(uid)).toEqual([id]);
  });

  it('backs off to 15 minutes, however often the rides are read', async () => {
    jest.useFakeTimers();
    jest.spyOn(Math, 'random').mockReturnValue(0);
    const requestTimes = [];
    phone.onRequest = () => requestTimes.push(Date.now());
    phone.condition = 'offline';
    await phone.addRide(0);
    while (requestTimes.length < 12) {
      await jest.advanceTimersByTimeAsync(30_000);
      await phone.listRides();
    }
    const delaysS = requestTimes
      .slice(1)
      .map((time, index) => (time - requestTimes[index]) / 1000);
    expect(delaysS).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 512, 900, 900]);
  });
});
