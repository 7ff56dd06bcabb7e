import {
  ALL,
  buildHillRide,
  buildPowerRide,
  createLogPhone,
} from '@/__tests__/helpers/testLog';
import { createNodeServices } from '@/dev/node/createNodeServices';
import { openNodeConnection } from '@/dev/node/openNodeConnection';
import { migrateDatabase, MIGRATIONS } from '@/lib/database/migrations';

let phone;

beforeEach(async () => {
  phone = await createLogPhone();
});
afterEach(() => jest.restoreAllMocks());

const silenceWarnings = () =>
  jest.spyOn(console, 'warn').mockImplementation(() => {});
const getFiveMinuteRecords = async (log = phone.log) =>
  (await log.getPersonalBests())?.[1].records;

async function listRecordPowersW() {
  await phone.log.updateLog();
  return (await getFiveMinuteRecords()).map((record) =>
    Math.round(record.avgPowerW),
  );
}

it('flags by startedAt and not by arrival, and not for an equal value', async () => {
  await phone.addRide(buildPowerRide(2, 260));
  await phone.addRide(buildPowerRide(3, 260));
  expect(await listRecordPowersW()).toEqual([260]);
  await phone.addRide(buildPowerRide(1, 250));
  expect(await listRecordPowersW()).toEqual([250, 260]);
  const strongestId = await phone.addRide(buildPowerRide(0, 280));
  expect(await listRecordPowersW()).toEqual([280]);
  expect(await getFiveMinuteRecords()).toMatchObject([
    { rideId: strongestId, wattsPerKg: 4, powerSource: 'measured' },
  ]);
  await phone.rides.setRideExcluded(strongestId, true);
  expect(await listRecordPowersW()).toEqual([250, 260]);
});

it('withholds every PB from a weight change until the update, and reads no fixes', async () => {
  const rideId = await phone.addRide(buildHillRide(0));
  const [previousPowerW] = await listRecordPowersW();
  await phone.profile.applySetupToPastRides({ riderWeightKg: 90 });

  phone.failStatements(/fixBatches|rideReports/);
  expect(await phone.log.getPersonalBests()).toBeNull();
  expect(
    await phone.log.getTrend({ durationS: 300, period: 'recent' }),
  ).toBeNull();
  expect(await phone.log.listRides(ALL)).toMatchObject([{ pbDurationsS: [] }]);
  expect(await phone.log.getRideAchievements(rideId)).toMatchObject({
    personalBests: [],
    climbAttempts: [{ rank: 1 }],
  });

  phone.failStatements(null);
  expect((await listRecordPowersW())[0]).toBeGreaterThan(previousPowerW * 1.15);
});

it('shows no outdated PB after a kill at any statement of an update', async () => {
  silenceWarnings();
  await phone.addRide(buildPowerRide(0, 240));
  await phone.addRide(buildHillRide(1, { climbS: 160 }));
  for (let killIndex = 0, isKilled = true; isKilled; killIndex++) {
    await phone.profile.applySetupToPastRides({
      riderWeightKg: 71 + killIndex,
    });
    let statementCount = 0;
    phone.onStatement = () => statementCount++ === killIndex && phone.killApp();
    await phone.log.updateLog();
    isKilled = statementCount > killIndex;
    phone.onStatement = () => {};
    phone.launchApp();

    const recordsAtLaunch = await getFiveMinuteRecords();
    expect(await listRecordPowersW()).toHaveLength(2);
    expect([undefined, await getFiveMinuteRecords()]).toContainEqual(
      recordsAtLaunch,
    );
  }
});

it('saves a ride while the derived tables fail, and derives its rows later', async () => {
  silenceWarnings();
  const listener = jest.fn();
  phone.log.subscribe(listener);
  phone.failStatements(/bestEfforts|segments|attempts/);
  await phone.addRide(buildPowerRide(0, 250));
  await phone.log.updateLog();
  expect(listener.mock.lastCall).toMatchObject([{ hasFailure: true }]);

  phone.failStatements(null);
  expect(await listRecordPowersW()).toEqual([250]);
  expect(listener.mock.lastCall).toMatchObject([{ hasFailure: false }]);
});

it('skips a ride whose fixes are unreadable', async () => {
  silenceWarnings();
  await phone.addRide(buildHillRide(0));
  await phone.connection.executeScript("UPDATE fixBatches SET data = x'00'");
  await phone.addRide(buildHillRide(1));
  expect(await phone.listUpdatedSegments('climb')).toMatchObject([
    { attempts: [{ rank: 1 }] },
  ]);
});

it('derives the log of rides stored under migration 1', async () => {
  await phone.addRide(buildHillRide(0));
  await phone.addRide(buildHillRide(1, { climbS: 200 }));
  const connection = await openNodeConnection();
  await migrateDatabase(connection, MIGRATIONS.slice(0, 1));
  for (const table of ['rides', 'rideReports', 'fixBatches']) {
    const columns = (
      await connection.executeQuery('SELECT name FROM pragma_table_info(?)', [
        table,
      ])
    ).flat();
    for (const row of await phone.connection.executeQuery(
      `SELECT ${columns} FROM ${table}`,
      [],
    ))
      await connection.executeQuery(
        `INSERT INTO ${table} VALUES (${columns.map(() => '?')})`,
        row,
      );
  }

  const { log } = createNodeServices({
    openConnection: async () => connection,
  }).services;
  expect(await log.getPersonalBests()).toBeNull();
  await log.updateLog();
  expect(await getFiveMinuteRecords(log)).toHaveLength(2);
  expect(await log.listSegments({ kind: 'climb', ...ALL })).toMatchObject([
    { attemptCount: 2 },
  ]);
  expect(await log.listRides({ searchText: 'morning', ...ALL })).toHaveLength(
    2,
  );
});
