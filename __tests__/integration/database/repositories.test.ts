import { range } from 'd3-array';

import {
  createFix,
  createTestPhone,
  HOUR_S,
  listStoredRides,
  toEpochMs,
} from '@/__tests__/helpers/testPhone';
import { computeRideReport } from '@/lib/analysis/rideReport';
import { FIXES_PER_BATCH } from '@/lib/database/fixBatches';
import { DEFAULT_SETUP } from '@/lib/database/profileRepository';

const FIXES = range(100).map(createFix);

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

const insertRide = (file) =>
  phone.rides.insertRide({
    name: null,
    utcOffsetMinutes: 0,
    fixes: FIXES,
    ...file,
  });
const getRide = async (id) => (await phone.rides.getRideWithReport(id)).ride;
const computeSummary = (setup) =>
  computeRideReport(FIXES, { ...DEFAULT_SETUP, ...setup }).summary;

describe('rides', () => {
  it('loads identical fixes from several batches', async () => {
    const fixes = range(FIXES_PER_BATCH + 1).map(createFix);
    expect(await phone.rides.loadFixes(await insertRide({ fixes }))).toEqual(
      fixes,
    );
  });

  it.each([
    [{ utcOffsetMinutes: 0 }, 'Morning ride'],
    [{ utcOffsetMinutes: 330 }, 'Afternoon ride'],
    [{ utcOffsetMinutes: 600 }, 'Evening ride'],
    [{ utcOffsetMinutes: -420 }, 'Night ride'],
    [{ name: ' ' }, 'Morning ride'],
    [{ name: " Col d'Èze\n🚴" }, "Col d'Èze 🚴"],
  ])('names a ride with %j', async (file, expectedName) => {
    expect((await getRide(await insertRide(file))).name).toBe(expectedName);
  });

  it('dates a ride without a wrong clock at either end', async () => {
    const fixes = [{ ...FIXES[0], t: 0 }, ...FIXES, { ...FIXES[99], t: 4e12 }];
    expect(await getRide(await insertRide({ fixes }))).toMatchObject({
      startedAt: toEpochMs(0),
      endedAt: toEpochMs(99),
    });
  });

  it('pages newest first through equal start times, reading only the rides table', async () => {
    for (const hour of [1, 0, 1, 2, 1]) {
      await insertRide({ fixes: [createFix(hour * HOUR_S)] });
    }
    phone.failStatements(/fixBatches|rideReports/);
    const rides = [];
    for (let pageIndex = 0; pageIndex < 4; pageIndex++) {
      rides.push(
        ...(await phone.log.listRides({ limit: 2, before: rides.at(-1) })),
      );
    }
    expect(rides.map((ride) => ride.startedAt)).toEqual(
      [2, 1, 1, 1, 0].map((hour) => toEpochMs(hour * HOUR_S)),
    );
    expect(new Set(rides.map((ride) => ride.id)).size).toBe(5);
  });

  it('recomputes a report once when its analysisVersion is old', async () => {
    const id = await insertRide();
    await phone.connection.executeScript(
      "UPDATE rides SET analysisVersion = 0, summary = '{}'",
    );
    expect((await getRide(id)).summary).toEqual(computeSummary());
    phone.failStatements(/fixBatches/);
    expect((await getRide(id)).summary).toEqual(computeSummary());
  });

  it('renames a ride, and rejects an empty name or an unknown id', async () => {
    const id = await insertRide();
    await phone.rides.renameRide(id, " '; DROP TABLE rides ");
    await expect(phone.rides.renameRide(id, ' ')).rejects.toThrow();
    await expect(phone.rides.renameRide('unknown', 'Name')).rejects.toThrow(
      'No ride',
    );
    expect((await getRide(id)).name).toBe("'; DROP TABLE rides");
  });

  it('previews a trim over every fix of a trimmed ride', async () => {
    const id = await insertRide();
    await phone.rides.trimRide(id, { trimStartIdx: 20, trimEndIdx: 30 });
    const { getTotals } = await phone.rides.getTrimPreview(id);
    expect(computeSummary()).toMatchObject(
      getTotals({ trimStartIdx: 0, trimEndIdx: 99 }),
    );
  });

  it('trims and untrims without changing a fix', async () => {
    const id = await insertRide();
    const original = await phone.rides.getRideWithReport(id);
    const trimRange = { trimStartIdx: 20, trimEndIdx: 30 };
    await phone.rides.trimRide(id, trimRange);
    const { summary } = computeRideReport(FIXES.slice(20, 31), DEFAULT_SETUP);
    expect(await phone.rides.getRideWithReport(id)).toMatchObject({
      ride: { ...trimRange, summary, fixCount: 100 },
      report: { summary },
    });
    expect(await phone.rides.loadFixes(id)).toEqual(FIXES);
    await phone.rides.trimRide(id, { trimStartIdx: 0, trimEndIdx: 99 });
    expect(await phone.rides.getRideWithReport(id)).toEqual(original);
  });

  it.each([
    [9, 18],
    [50, 20],
    [-1, 50],
    [0, 100],
    [0.5, 50],
    [NaN, 50],
  ])('rejects the trim range %p to %p', async (trimStartIdx, trimEndIdx) => {
    await expect(
      phone.rides.trimRide(await insertRide(), { trimStartIdx, trimEndIdx }),
    ).rejects.toThrow(`trimStartIdx (${trimStartIdx})`);
  });

  it('leaves only id and deletedAt of a deleted ride', async () => {
    const id = await insertRide();
    await Promise.all([phone.rides.deleteRide(id), phone.rides.deleteRide(id)]);
    expect(await phone.rides.getRideWithReport(id)).toBeNull();
    for (const table of ['rides', 'rideReports', 'fixBatches']) {
      expect(await phone.queryValue(`SELECT count(*) FROM ${table}`)).toBe(0);
    }
    expect(await phone.queryValue('SELECT id FROM deletedRides')).toBe(id);
  });
});

describe('profile', () => {
  it('takes the default units once, even if it was updated first', async () => {
    await phone.profile.updateProfile({});
    const profile = await phone.profile.getProfile('imperial');
    expect(profile).toMatchObject({
      units: 'imperial',
      riderWeightKg: null,
      bikeWeightKg: 9,
      bikeType: 'road',
    });
    expect(await phone.profile.getProfile('metric')).toEqual(profile);
  });

  it.each([{ riderWeightKg: 0 }, { bikeWeightKg: NaN }])(
    'rejects %p',
    async (changes) => {
      await expect(phone.profile.updateProfile(changes)).rejects.toThrow();
      await expect(
        phone.profile.applySetupToPastRides(changes),
      ).rejects.toThrow();
    },
  );

  it('gives a ride the first weight entered, and later changes only to later rides', async () => {
    const earlierId = await insertRide();
    const laterSetup = { riderWeightKg: 80, bikeType: 'gravel' };
    await phone.profile.updateProfile({ riderWeightKg: 70 });
    await phone.profile.updateProfile(laterSetup);
    expect((await getRide(earlierId)).summary).toEqual(
      computeSummary({ riderWeightKg: 70 }),
    );
    expect((await getRide(await insertRide())).summary).toEqual(
      computeSummary(laterSetup),
    );
  });

  it('lists no outdated figure after a kill at any statement of a recomputation', async () => {
    await Promise.all([insertRide(), insertRide()]);
    for (let killIndex = 0, isComplete = false; !isComplete; killIndex++) {
      const riderWeightKg = 60 + killIndex;
      let statementCount = 0;
      phone.onStatement = () =>
        statementCount++ === killIndex && phone.killApp();
      isComplete = await phone.profile
        .applySetupToPastRides({ riderWeightKg })
        .then(() => listStoredRides(phone))
        .then(Boolean, (error) =>
          expect(error.message).toBe('Process was killed'),
        );
      phone.onStatement = () => {};
      phone.launchApp();

      const rides = await listStoredRides(phone);
      const setup = {
        riderWeightKg: isComplete ? riderWeightKg : rides[0].riderWeightKg,
      };
      const expectedRide = { ...setup, summary: computeSummary(setup) };
      expect(rides).toMatchObject([expectedRide, expectedRide]);
    }
  });
});
