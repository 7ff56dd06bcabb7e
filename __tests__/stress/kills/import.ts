import assert from 'node:assert/strict';

import { range } from 'd3-array';
import { zipSync } from 'fflate';

import { createDayFixes, RIDE_ENCODERS } from '@/__tests__/helpers/rideFiles';
import { createArchive } from '@/__tests__/helpers/testTransfer';
import { createGuestWorkload } from '@/__tests__/stress/kills/guestWorkload';
import { simulateKills } from '@/__tests__/stress/kills/simulateKills';
import {
  assertTracks,
  deleteRideWithTrack,
} from '@/__tests__/stress/kills/storedRides';
import { FIXES_PER_BATCH } from '@/lib/database/fixBatches';

/** Imports an archive that has each ride twice, updates the log, and deletes a ride. */
export function planImport(random) {
  const tracks = range(4).map((day) =>
    createDayFixes(
      day,
      random.pickBoolean(0.03)
        ? FIXES_PER_BATCH + 1
        : random.pickInteger(20, 200),
    ),
  );
  const createEntries = () =>
    Object.fromEntries(
      tracks.map((fixes, day) => {
        const extension = random.pickItem(Object.keys(RIDE_ENCODERS));
        return [`${day}.${extension}`, RIDE_ENCODERS[extension](fixes)];
      }),
    );
  const archive = createArchive({
    ...createEntries(),
    'copies.zip': zipSync(createEntries()),
  });
  const [deletedTrack, ...keptTracks] = tracks;

  return {
    steps: [
      async ({ transfer }) =>
        assert.equal(
          (await transfer.importFiles([archive])).status,
          'completed',
        ),
      ({ log }) => log.updateLog(),
      (phone) => deleteRideWithTrack(phone, deletedTrack),
    ],
    verifyState: (phone, completedStepCount) =>
      assertTracks(
        phone,
        [
          { optional: tracks },
          { required: tracks },
          { required: keptTracks, optional: tracks },
          { required: keptTracks },
        ][completedStepCount],
      ),
  };
}

export const runCase = (random) =>
  simulateKills(random, () => createGuestWorkload(planImport(random)), 120);
