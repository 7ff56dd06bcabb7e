import assert from 'node:assert/strict';

import { range } from 'd3-array';

import { createAccountPhone } from '@/__tests__/helpers/accountPhone';
import {
  createBackupPhone,
  createRideFixes,
  SYNCED,
} from '@/__tests__/helpers/backupPhone';
import { simulateKills } from '@/__tests__/stress/kills/simulateKills';
import {
  assertTracks,
  deleteRideWithTrack,
} from '@/__tests__/stress/kills/storedRides';
import { getProfilePath } from '@/lib/contracts/backup';
import { FIXES_PER_BATCH } from '@/lib/database/fixBatches';

const listWrittenPaths = (requests) =>
  requests
    .filter(({ url }) => url.includes(':commit'))
    .flatMap(({ body }) => JSON.parse(body).writes)
    .map(
      (write) => (write.update?.name ?? write.delete).split('/documents/')[1],
    );

async function assertSynced({ backup }) {
  const status = await backup.getStatus();
  assert.deepEqual(status, { ...status, ...SYNCED });
}

/** A guest signs in, backs up, deletes a ride, signs out without the rides, and restores them. */
async function createWorkload(random) {
  const phone = await createAccountPhone();
  const tracks = range(random.pickInteger(3, 9)).map((day) =>
    createRideFixes(day, random.pickBoolean(0.05) ? FIXES_PER_BATCH + 1 : 40),
  );
  for (const fixes of tracks)
    await phone.rides.insertRide({ name: null, utcOffsetMinutes: 0, fixes });
  const [deletedTrack, ...keptTracks] = tracks;

  async function signInAndSync() {
    await phone.signIn();
    await assertSynced(phone);
  }
  /** Each step, with the rides that the phone has if that step is interrupted. */
  const stages = [
    [signInAndSync, { required: tracks }],
    [
      () => deleteRideWithTrack(phone, deletedTrack),
      { required: keptTracks, optional: tracks },
    ],
    [signInAndSync, { required: keptTracks }],
    [
      () => phone.account.signOut({ shouldKeepRides: false }),
      { optional: keptTracks },
    ],
    [signInAndSync, { optional: keptTracks }],
  ];

  async function verifyState(_, completedStepCount, requests) {
    await assertTracks(
      phone,
      stages[completedStepCount]?.[1] ?? { required: keptTracks },
    );
    const { uid, backedUpRideCount } = await phone.backup.getStatus();
    if (!uid) return;
    assert.deepEqual(
      listWrittenPaths(requests).filter(
        (path) => !path.startsWith(getProfilePath(uid)),
      ),
      [],
    );
    // Before the first commit, a second phone would create the profile itself.
    if (backedUpRideCount === 0) return;

    const secondPhone = await createBackupPhone(uid);
    await assertSynced(secondPhone);
    await assertTracks(
      secondPhone,
      completedStepCount < 3 ? { optional: tracks } : { required: keptTracks },
    );
    assert(
      (await secondPhone.rides.countRides()) >= backedUpRideCount,
      `The server must have backedUpRideCount (${backedUpRideCount}) rides`,
    );
  }
  return { phone, steps: stages.map(([step]) => step), verifyState };
}

export const runCase = (random) => simulateKills(random, createWorkload, 350);
