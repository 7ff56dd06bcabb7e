import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

/** Oldest first. */
export async function loadRides({ rides }) {
  const summaries = await rides.listRides({ limit: 1000 });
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
  for (const { id, startedAt } of await phone.rides.listRides({ limit: 1000 }))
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
