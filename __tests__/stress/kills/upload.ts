import assert from 'node:assert/strict';

import { openLink } from '@/__tests__/helpers/emulatorViewer';
import {
  createLiveEvent,
  joinEvent,
  toElapsedS,
} from '@/__tests__/helpers/livePhone';
import { assertCompleteTrack } from '@/__tests__/stress/event/assertCompleteTrack';
import { RecordingPlan } from '@/__tests__/stress/kills/RecordingPlan';
import { simulateKills } from '@/__tests__/stress/kills/simulateKills';

/** Each fix of the test phone has a latitude of its own, just above 45°. */
const findLatitudes = ({ body }) =>
  (body.match(/\b45\.\d+/g) ?? []).map(Number);

/** An event ride between two training rides on the same course, which overlap its queue. */
async function createWorkload(random) {
  const { event } = await createLiveEvent();
  const phone = await joinEvent(event);
  const revokedLink = phone.link;
  const plan = new RecordingPlan();
  const addFlush = (isOffline) =>
    plan.addStep(() => Object.assign(phone, { isOffline }).flushUploads());

  for (const eventEntryId of [null, phone.entryId, null]) {
    plan.startRide({ eventEntryId });
    const endS = plan.elapsedS + (eventEntryId ? 150 : 30);
    while (plan.elapsedS < endS) {
      plan.deliverLocations(random.pickInteger(1, 25));
      addFlush(random.pickBoolean(0.3));
    }
    plan.finishRide();
    if (eventEntryId)
      plan.addStep(({ events }) => events.revokeShareKey(eventEntryId));
  }
  addFlush(false);
  addFlush(false);
  const eventFixes = plan.tracks[1];
  const trainingLatitudes = [plan.tracks[0], plan.tracks[2]]
    .flat()
    .map(({ lat }) => lat);

  async function verifyState(_, completedStepCount, requests) {
    await plan.verifyState(phone, completedStepCount);
    const sentLatitudes = requests.flatMap(findLatitudes);
    assert(
      !sentLatitudes.some((lat) => trainingLatitudes.includes(lat)),
      'A request has a position of a training ride',
    );
    if (completedStepCount < plan.steps.length) return;

    assert(sentLatitudes.includes(eventFixes[0].lat));
    assert.equal(await phone.countQueued(), 0);
    await assert.rejects(openLink(revokedLink), { reason: 'link_invalid' });
    await phone.shareLink();
    assertCompleteTrack(
      await phone.openSharedLink(),
      toElapsedS(eventFixes[0]),
      toElapsedS(eventFixes.at(-1)),
    );
  }
  return { phone, steps: plan.steps, verifyState };
}

export const runCase = (random) => simulateKills(random, createWorkload, 400);
