import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { listStoredRides } from '@/__tests__/helpers/testPhone';

/** Oldest first. */
export async function loadRides({ log, rides }) {
  const summaries = await listStoredRides({ log, rides });
  return Promise.all(
    summaries.reverse().map(async (ride) => ({
      ...ride,
      fixes: await rides.loadFixes(ride.id),
    })),
  );
}

export const loadTracks = async (phone) =>
  (await loadRides(phone)).map(({ fixes }) => fixes);

/** Does nothing if the phone has no ride with `track`. */
export async function deleteRideWithTrack(phone, track) {
  for (const { id, startedAt } of await listStoredRides(phone))
    if (startedAt === track[0].t) await phone.rides.deleteRide(id);
}

/** The phone has each of `required` once, each of `optional` at most once, and no other ride. */
export async function assertTracks(phone, { required = [], optional = [] }) {
  const tracks = await loadTracks(phone);
  const isStored = (track) =>
    tracks.some((stored) => isDeepStrictEqual(stored, track));
  const expected = [...new Set([...required, ...optional.filter(isStored)])];
  const describeTracks = (items) =>
    items.map((fixes) => `${fixes.length} fixes from ${fixes[0]?.t}`).sort();
  assert.deepEqual(describeTracks(tracks), describeTracks(expected));
  assert(required.every(isStored), 'A stored fix differs from its original');
}
