import { range } from 'd3-array';

import {
  createFix,
  createLocation,
  HOUR_S,
  startTestRide,
} from '@/__tests__/helpers/testPhone';
import { ROWS_PER_PAGE } from '@/lib/database/storedFixes';

const FIX_COUNT = 3 * ROWS_PER_PAGE;
const PAGE_QUERY = /"activeFixes"."idx" >=/;

describe('a ride of several pages, after a kill', () => {
  let phone;
  let expectedRide;

  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    phone = await startTestRide();
    await phone.deliverBatch(
      FIX_COUNT - 1,
      range(FIX_COUNT).map((elapsedS) => createLocation(elapsedS)),
    );
    expectedRide = phone.recorder.getActiveRide();
    phone.launchApp(FIX_COUNT);
  });

  /** Restores the ride, and starts `operation` while its first page is read. */
  async function restoreDuring(operation) {
    const steps = [];
    let result;
    phone.onStatement = (sql) => {
      if (/^insert into "activeFixes"/.test(sql)) steps.push('insert');
      if (!PAGE_QUERY.test(sql)) return;
      steps.push('page');
      result ??= operation();
    };
    const ride = await phone.recorder.restoreRide();
    return { ride, steps, result: await result };
  }

  it('publishes only complete figures', async () => {
    const listener = jest.fn();
    phone.recorder.subscribe(listener);
    expect(await phone.recorder.restoreRide()).toEqual(expectedRide);
    expect(listener.mock.calls).toEqual([[expectedRide]]);
  });

  it('stores the first delivery before it reads any page', async () => {
    phone.onStatement = (sql) => PAGE_QUERY.test(sql) && phone.killApp();
    await phone.deliverEach([FIX_COUNT]);
    expect(await phone.queryValue('SELECT count(*) FROM activeFixes')).toBe(
      FIX_COUNT + 1,
    );
  });

  it('stores a delivery between two pages, and counts it once', async () => {
    const { ride, steps } = await restoreDuring(() =>
      phone.deliverEach([FIX_COUNT]),
    );
    expect(steps).toEqual(['page', 'insert', 'page', 'page', 'page']);
    expect(ride.fixCount).toBe(FIX_COUNT + 1);
    expect(ride.stats.distanceM).toBeCloseTo(
      expectedRide.stats.distanceM + 8,
      1,
    );
  });

  it('pauses between two pages, and stores no later fix', async () => {
    const { ride } = await restoreDuring(() =>
      Promise.all([
        phone.recorder.pauseRide(),
        phone.deliverEach([FIX_COUNT + 1]),
      ]),
    );
    expect(ride).toMatchObject({
      status: 'paused',
      fixCount: FIX_COUNT,
      stats: expectedRide.stats,
    });
  });

  it('finishes whole between two pages', async () => {
    const { ride, result } = await restoreDuring(phone.recorder.finishRide);
    expect(ride).toBeNull();
    expect(await phone.rides.loadFixes(result)).toEqual(
      range(FIX_COUNT).map(createFix),
    );
  });

  it('rejects a repeat of a fix that it has not read yet', async () => {
    // With the clock set back too, only the stored row shows that this is no clock reset.
    await phone.deliverEach([FIX_COUNT - 100]);
    expect(phone.recorder.getActiveRide().fixCount).toBe(FIX_COUNT);
  });

  it('judges late fixes by the last one that was not future-dated', async () => {
    await phone.deliverBatch(FIX_COUNT, [createLocation(FIX_COUNT + HOUR_S)]);
    phone.launchApp();
    await phone.deliverBatch(FIX_COUNT + 60, [
      createLocation(FIX_COUNT - 1.5),
      createLocation(FIX_COUNT + 1),
    ]);
    expect((await phone.finishAndLoadFixes()).slice(FIX_COUNT + 1)).toEqual([
      createFix(FIX_COUNT + 1),
    ]);
  });

  it('keeps recording while pages cannot be read', async () => {
    phone.failStatements(PAGE_QUERY);
    await phone.deliverEach(range(FIX_COUNT, FIX_COUNT + 3));
    expect(phone.recorder.getActiveRide()).toBeNull();
    phone.failStatements(null);
    expect(await phone.recorder.restoreRide()).toMatchObject({
      fixCount: FIX_COUNT + 3,
      stats: { elapsedTimeS: FIX_COUNT + 2 },
    });
  });
});
