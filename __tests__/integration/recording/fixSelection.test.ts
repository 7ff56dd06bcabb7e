import { range } from 'd3-array';
import * as fc from 'fast-check';

import {
  createFix,
  createLocation,
  startTestRide,
  HOUR_S,
  toEpochMs,
} from '@/__tests__/helpers/testPhone';

let phone;

beforeEach(async () => {
  phone = await startTestRide();
});

const createLocations = (elapsedTimesS) =>
  elapsedTimesS.map((elapsedS) => createLocation(elapsedS));

/** Each argument lists the elapsed times of one stretch between pauses. */
async function expectSegments(...segments) {
  expect(await phone.finishAndLoadFixes()).toEqual(
    segments.flatMap((elapsedTimesS, segmentIndex) =>
      elapsedTimesS.map((elapsedS, index) => ({
        ...createFix(elapsedS),
        isAfterPause: segmentIndex > 0 && index === 0,
      })),
    ),
  );
}

describe('order of delivery', () => {
  it('drops a cached fix from before the start, however often it is delivered', async () => {
    for (const elapsedS of range(20)) {
      await phone.deliverBatch(elapsedS, [createLocation(-HOUR_S)]);
    }
    await phone.deliverEach(range(20, 30));
    await expectSegments(range(20, 30));
  });

  it('stores a repeated batch once, also in a new process', async () => {
    const batch = createLocations(range(40));
    await phone.deliverBatch(39, batch);
    await phone.deliverBatch(39, batch);
    phone.launchApp();
    await phone.deliverBatch(40, batch);
    await expectSegments(range(40));
  });

  it('sorts the fixes of one delivery', async () => {
    await phone.deliverBatch(3, createLocations([0, 2, 1, 3]));
    await expectSegments(range(4));
  });

  it('drops a fix that arrives after a newer one', async () => {
    await phone.deliverEach([0, 30]);
    await phone.deliverBatch(30, createLocations([10, 29]));
    await phone.deliverEach([31]);
    await expectSegments([0, 30, 31]);
  });

  it('stores a batch that was deferred for an hour', async () => {
    await phone.deliverBatch(HOUR_S, createLocations(range(600)));
    await expectSegments(range(600));
  });
});

describe('pauses', () => {
  it('assigns late fixes by the time at which they were taken', async () => {
    phone.setElapsed(10);
    await phone.recorder.pauseRide();
    await phone.deliverBatch(15, createLocations(range(5)));
    phone.setElapsed(20);
    await phone.recorder.resumeRide();
    await phone.deliverBatch(30, createLocations(range(5, 30)));
    await expectSegments(range(11), range(20, 30));
  });

  it('does not mark the first fix of a ride as following a pause', async () => {
    await phone.recorder.pauseRide();
    await phone.recorder.resumeRide();
    await phone.deliverEach(range(3));
    await expectSegments(range(3));
  });
});

describe.each([-24 * HOUR_S, -HOUR_S, -8, 0, 8, HOUR_S, 24 * HOUR_S])(
  'a clock error of %d s',
  (errorS) => {
    const shiftLocation = (elapsedS) => ({
      ...createLocation(elapsedS),
      timestamp: toEpochMs(elapsedS + errorS),
    });
    const getLats = (fixes) => fixes.map((fix) => fix.lat);

    async function recordWithPause(startS) {
      await phone.deliverEach(range(startS, 40), errorS);
      await phone.recorder.pauseRide();
      await phone.deliverEach(range(40, 60), errorS);
      await phone.recorder.resumeRide();
      phone.launchApp();
      await phone.deliverEach(range(60, 62), errorS);
    }

    it.each([0, 15])('in fix %d drops no other fix', async (wrongIndex) => {
      const otherTimesS = range(30).filter(
        (elapsedS) => elapsedS !== wrongIndex,
      );
      await phone.deliverEach(otherTimesS.slice(0, wrongIndex));
      await phone.deliverBatch(wrongIndex, [shiftLocation(wrongIndex)]);
      phone.launchApp();
      await phone.deliverEach(otherTimesS.slice(wrongIndex));
      expect(await phone.finishAndLoadFixes()).toEqual(
        expect.arrayContaining(otherTimesS.map(createFix)),
      );
    });

    it('in the phone from the start loses no fix and keeps the pause', async () => {
      await phone.recorder.discardRide();
      phone.setElapsed(errorS);
      await phone.recorder.startRide();
      await recordWithPause(0);
      await expectSegments(range(40), range(60, 62));
    });

    it('in the phone from mid-ride loses no fix and keeps the pause', async () => {
      await phone.deliverEach(range(20));
      await recordWithPause(20);
      await expectSegments(range(40), range(60, 62));
    });

    it.each([
      ['the fixes', 0],
      ['the fixes and the phone', errorS],
    ])('in %s from mid-ride loses no fix', async (_, phoneErrorS) => {
      await phone.deliverEach(range(20));
      for (const elapsedS of range(20, 40)) {
        await phone.deliverBatch(elapsedS + phoneErrorS, [
          shiftLocation(elapsedS),
        ]);
      }
      expect(getLats(await phone.finishAndLoadFixes())).toEqual(
        getLats(range(40).map(createFix)),
      );
    });
  },
);

it('stores each fix once for any clock offset, batch sizes, latencies and repeats', () => {
  const deliveryArbitrary = fc.record({
    fixCount: fc.integer({ min: 1, max: 8 }),
    latencyS: fc.nat(30),
    isRepeated: fc.boolean(),
  });
  return fc.assert(
    fc.asyncProperty(
      fc.integer({ min: -48, max: 48 }),
      fc.array(deliveryArbitrary),
      async (offsetHours, deliveries) => {
        const clockOffsetS = offsetHours * HOUR_S;
        phone = await startTestRide(clockOffsetS);
        const expectedTimesS = [];
        let elapsedS = 30;
        for (const { fixCount, latencyS, isRepeated } of deliveries) {
          const elapsedTimesS = range(fixCount).map(() => ++elapsedS);
          const batch = createLocations(elapsedTimesS);
          elapsedS += latencyS;
          await phone.deliverBatch(elapsedS + clockOffsetS, batch);
          if (isRepeated) await phone.location.deliverLocations(batch);
          expectedTimesS.push(...elapsedTimesS);
        }
        const steadyTimesS = range(10).map(() => ++elapsedS);
        await phone.deliverEach(steadyTimesS, clockOffsetS);
        await expectSegments([...expectedTimesS, ...steadyTimesS]);
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});
