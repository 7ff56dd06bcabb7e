import { range } from 'd3-array';
import * as fc from 'fast-check';

import { expectRefusal } from '@/__tests__/helpers/emulatorEvent';
import {
  createLiveEvent,
  interceptRiderRequests,
  joinEvent,
  startLiveRide,
  toElapsedS,
} from '@/__tests__/helpers/livePhone';

const DURATION_S = 240;
const PHASE_COUNT = 8;
const PHASE_S = DURATION_S / PHASE_COUNT;

const network = interceptRiderRequests();

const phaseArbitrary = fc.record({
  condition: fc.constantFrom(
    'online',
    'online',
    'offline',
    'replyLost',
    'hung',
  ),
  isRevoked: fc.nat(3).map((value) => value === 0),
  /** The process dies at this statement on the event tables, counted from the start of the phase. */
  killIndex: fc.option(fc.nat(40), { freq: 2 }),
});

async function ridePhase(phone, fromS, { condition, killIndex }) {
  let statementCount = 0;
  let isKilled = false;
  phone.onStatement = (sql) => {
    if (
      !/eventRides|queuedPositions/.test(sql) ||
      statementCount++ !== killIndex
    )
      return;
    isKilled = true;
    phone.killApp();
  };
  const relaunchIfKilled = (elapsedS) => {
    if (isKilled) phone.launchApp(elapsedS);
    isKilled = false;
  };

  for (const elapsedS of range(fromS, fromS + PHASE_S)) {
    // The system delivers again what a killed process did not store.
    do {
      relaunchIfKilled(elapsedS);
      await phone.deliverEach([elapsedS]);
    } while (isKilled);
  }
  if (condition !== 'hung' && network.hungRequests.length === 0)
    await phone.flushUploads();
  phone.onStatement = () => {};
  relaunchIfKilled(fromS + PHASE_S - 1);
}

it('delivers the same track through outages, kills and revokes, and nothing new to a revoked link', async () => {
  const { event } = await createLiveEvent();
  const reference = await startLiveRide(event, DURATION_S - 1);
  await reference.recorder.finishRide();
  await reference.flushUploads();
  const expected = await reference.openSharedLink();
  expect(expected.positions.length).toBeGreaterThanOrEqual(DURATION_S / 10);

  const phasesArbitrary = fc.array(phaseArbitrary, {
    minLength: PHASE_COUNT,
    maxLength: PHASE_COUNT,
  });
  const property = fc.asyncProperty(phasesArbitrary, async (phases) => {
    network.condition = 'online';
    const phone = await joinEvent(event);
    network.condition = phases[0].condition;
    await phone.startEventRide();
    let revokedAtS = Infinity;

    for (const [index, phase] of phases.entries()) {
      network.condition = phase.condition;
      if (phase.isRevoked) {
        await phone.events.revokeShareKey(phone.entryId);
        revokedAtS = Math.min(revokedAtS, index * PHASE_S);
      }
      await ridePhase(phone, index * PHASE_S, phase);
      if (phase.condition === 'online') await network.releaseRequests();

      const view = await phone.openSharedLink().catch(() => null);
      const visiblePositions = [
        ...(view?.positions ?? []),
        view?.feed.position ?? [],
      ].flat();
      expect(
        visiblePositions.filter(
          (position) => toElapsedS(position) >= revokedAtS,
        ),
      ).toEqual([]);
    }

    network.condition = 'online';
    await phone.recorder.finishRide();
    phone.launchApp(DURATION_S);
    await phone.flushUploads();
    await network.releaseRequests();
    await phone.flushUploads();
    if (revokedAtS < Infinity)
      await expectRefusal(phone.openSharedLink(), 'link_invalid');

    await phone.shareLink();
    const { positions, feed } = await phone.openSharedLink();
    expect(positions).toEqual(expected.positions);
    expect(feed).toMatchObject({
      liveState: 'finished',
      position: positions.at(-1),
      positionCount: positions.length,
    });
    expect(await phone.countQueued()).toBe(0);
  });
  await fc.assert(property, {
    seed: 20_270_107,
    numRuns: 10,
    endOnFailure: true,
  });
}, 300_000);
