import { range } from 'd3-array';
import * as fc from 'fast-check';

import {
  createFix,
  createLocation,
  createTestPhone,
  listStoredRides,
  startTestRide,
} from '@/__tests__/helpers/testPhone';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe('a kill at any SQL statement', () => {
  const killIndexArbitrary = fc.option(fc.nat(14), { freq: 3 });
  const stepArbitrary = fc.record({
    // A command, or the size of a delivery. The largest takes two transactions.
    action: fc.oneof(
      {
        weight: 10,
        arbitrary: fc.constantFrom('pauseRide', 'resumeRide', 1, 2, 5),
      },
      { weight: 1, arbitrary: fc.constant(260) },
    ),
    killIndex: killIndexArbitrary,
  });

  /** Kills the app before statement `killIndex` of `operation`, relaunches it and repeats `operation`. */
  async function runWithKill(phone, elapsedS, killIndex, operation) {
    let statementCount = 0;
    phone.onStatement = () => statementCount++ === killIndex && phone.killApp();
    phone.setElapsed(elapsedS);
    await operation().catch((error) =>
      expect(error.message).toBe('Process was killed'),
    );
    phone.onStatement = () => {};
    if (killIndex === null) return;

    const shownRide = phone.recorder.getActiveRide();
    phone.launchApp(elapsedS);
    if (shownRide) {
      const { id, fixCount, stats } = shownRide;
      expect(await phone.recorder.restoreRide()).toMatchObject({
        id,
        fixCount,
        stats,
      });
      phone.launchApp(elapsedS);
    }
    if (statementCount > killIndex) await operation();
  }

  it(
    'loses no stored fix, doubles none and restores the ride',
    () =>
      fc.assert(
        fc.asyncProperty(
          killIndexArbitrary,
          fc.array(stepArbitrary, { maxLength: 10 }),
          killIndexArbitrary,
          async (startKillIndex, steps, finishKillIndex) => {
            const phone = await createTestPhone();
            const expectedFixes = [];
            let elapsedS = 0;
            let isPaused = false;
            let isAfterPause = false;

            await runWithKill(phone, 0, startKillIndex, () =>
              phone.recorder.startRide(),
            );
            for (const { action, killIndex } of steps) {
              if (typeof action === 'string') {
                await runWithKill(phone, ++elapsedS, killIndex, () =>
                  phone.recorder[action](),
                );
                isPaused = action === 'pauseRide';
                isAfterPause ||= isPaused && expectedFixes.length > 0;
                continue;
              }
              const elapsedTimesS = range(action).map(() => ++elapsedS);
              const batch = elapsedTimesS.map((timeS) => createLocation(timeS));
              await runWithKill(phone, elapsedS, killIndex, () =>
                phone.location.deliverLocations(batch),
              );
              for (const timeS of isPaused ? [] : elapsedTimesS) {
                expectedFixes.push({ ...createFix(timeS), isAfterPause });
                isAfterPause = false;
              }
            }
            await runWithKill(phone, elapsedS, finishKillIndex, () =>
              phone.recorder.finishRide(),
            );

            const rides = await listStoredRides(phone);
            expect(rides).toHaveLength(1);
            expect(await phone.rides.loadFixes(rides[0].id)).toEqual(
              expectedFixes,
            );
            expect(await phone.recorder.restoreRide()).toBeNull();
          },
        ),
        { seed: 1, numRuns: 60 },
      ),
    60_000,
  );
});

describe('a failed write', () => {
  let phone;

  beforeEach(async () => {
    phone = await startTestRide();
    await phone.deliverEach(range(20));
  });

  // SQLite raises a limit below the current size to that size.
  const setMaxPageCount = (pageCount) =>
    phone.queryValue(`PRAGMA max_page_count = ${pageCount}`);

  it('on SQLITE_FULL is reported, keeps the stored fixes and is retried', async () => {
    await setMaxPageCount(1);
    await phone.deliverEach(range(20, 150));
    const { hasWriteFailure, fixCount } = phone.recorder.getActiveRide();
    expect(hasWriteFailure).toBe(true);
    expect(console.warn.mock.lastCall[1].message).toMatch('disk is full');
    expect(fixCount).toBeLessThan(150);
    expect(await phone.queryValue('SELECT count(*) FROM activeFixes')).toBe(
      fixCount,
    );

    await setMaxPageCount(10_000);
    await phone.deliverEach([150]);
    expect(phone.recorder.getActiveRide().hasWriteFailure).toBe(false);
    phone.launchApp(150);
    expect(await phone.finishAndLoadFixes()).toEqual(range(151).map(createFix));
  });

  it('does not keep the unwritten fixes out of the finished ride', async () => {
    await setMaxPageCount(1);
    await phone.deliverEach(range(20, 150));
    await setMaxPageCount(10_000);
    expect(phone.recorder.getActiveRide().hasWriteFailure).toBe(true);
    expect(await phone.finishAndLoadFixes()).toEqual(range(150).map(createFix));
  });

  it('of a pause still pauses the ride, and is retried', async () => {
    phone.failStatements(/^update/);
    await phone.recorder.pauseRide();
    expect(phone.recorder.getActiveRide()).toMatchObject({
      status: 'paused',
      hasWriteFailure: true,
    });
    phone.failStatements(null);
    await phone.deliverEach([20]);
    phone.launchApp(20);
    expect(await phone.recorder.restoreRide()).toMatchObject({
      status: 'paused',
      fixCount: 20,
    });
  });

  it('of a finish leaves the ride active and whole', async () => {
    phone.failStatements(/fixBatches/);
    await expect(phone.recorder.finishRide()).rejects.toThrow('disk I/O error');
    expect(await phone.rides.countRides()).toBe(0);
    await phone.deliverEach([20]);
    phone.failStatements(null);
    expect(await phone.finishAndLoadFixes()).toEqual(range(21).map(createFix));
  });

  it('keeps the deliveries that arrive while the database cannot be read', async () => {
    phone.launchApp();
    phone.failStatements(/./);
    await phone.deliverEach(range(20, 30));
    phone.failStatements(null);
    expect(await phone.finishAndLoadFixes()).toEqual(range(30).map(createFix));
  });
});
