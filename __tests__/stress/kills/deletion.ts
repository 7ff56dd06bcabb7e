import assert from 'node:assert/strict';

import { createAccountPhone } from '@/__tests__/helpers/accountPhone';
import { getRideRef } from '@/__tests__/helpers/backupPhone';
import {
  hasAuthUser,
  searchDatabase,
} from '@/__tests__/helpers/emulatorSearch';
import { createLiveEvent } from '@/__tests__/helpers/livePhone';
import { simulateKills } from '@/__tests__/stress/kills/simulateKills';
import { assertTracks, loadTracks } from '@/__tests__/stress/kills/storedRides';

/** A rider deletes an event ride that is shared and backed up, and then the account. */
async function createWorkload() {
  const { event } = await createLiveEvent();
  const phone = await createAccountPhone({ event });
  await phone.startEventRide();
  await phone.playRide(0, 30);
  const eventRideId = await phone.recorder.finishRide();
  const trainingRideId = await phone.recordRide();
  await phone.flushUploads();
  const uid = await phone.signIn();
  const [eventTrack, trainingTrack] = await loadTracks(phone);

  async function sendRideDeletion() {
    await phone.flushUploads();
    await phone.backup.syncNow();
  }

  /** The launch completes a deletion that had begun, so the rider repeats only one that had not. */
  async function deleteAccount() {
    if (!(await phone.account.getStatus()).identity) return;
    assert(await hasAuthUser(uid), 'The phone shows a deleted account');
    assert.equal(await phone.countRides(), 1);
    await phone.account.deleteAllData();
  }

  /** Indexed by the number of completed steps. */
  const checks = [
    () =>
      assertTracks(phone, {
        required: [trainingTrack],
        optional: [eventTrack],
      }),
    () => assertTracks(phone, { required: [trainingTrack] }),
    async () => {
      await assertTracks(phone, { optional: [trainingTrack] });
      assert.deepEqual(
        await getRideRef(uid, eventRideId).listCollections(),
        [],
      );
      assert.deepEqual(
        await searchDatabase(`livePositions/${eventRideId}`),
        [],
      );
    },
    async () => {
      await assertTracks(phone, {});
      assert.deepEqual(await phone.listBibs(), []);
      assert.deepEqual(
        await searchDatabase(uid, phone.entryId, eventRideId, trainingRideId),
        [],
      );
      assert.equal(await hasAuthUser(uid), false);
      assert.equal(phone.getUser(), null);
    },
  ];
  return {
    phone,
    steps: [
      ({ rides }) => rides.deleteRide(eventRideId),
      sendRideDeletion,
      deleteAccount,
    ],
    verifyState: (_, completedStepCount) => checks[completedStepCount](),
  };
}

export const runCase = (random) => simulateKills(random, createWorkload, 250);
