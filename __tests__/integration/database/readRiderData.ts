import { createHash } from 'node:crypto';

import { ALL } from '@/__tests__/helpers/testLog';
import { listStoredRides } from '@/__tests__/helpers/testPhone';

export const hashText = (text) =>
  createHash('sha256').update(text).digest('hex').slice(0, 16);

const FIX_KEYS = [
  't',
  'lat',
  'lon',
  'altM',
  'speedMps',
  'accuracyM',
  'hr',
  'cadence',
  'powerW',
  'isAfterPause',
];

/** What a rider has stored, as the services give it. Figures are left out, since a new analysis may change them. */
export async function readRiderData(phone) {
  await phone.recorder.restoreRide();
  await phone.recorder.finishRide();
  await phone.log.updateLog();

  const rides = [];
  for (const { summary, thumbnail, ...ride } of await listStoredRides(phone)) {
    const fixes = await phone.rides.loadFixes(ride.id);
    rides.push({
      ...ride,
      hasDistance: summary.distanceM > 0,
      fixHash: hashText(JSON.stringify(fixes, FIX_KEYS)),
    });
  }
  const climbs = await phone.log.listSegments({ kind: 'climb', ...ALL });
  const events = await phone.events.listJoinedEvents();
  return {
    rides,
    climbs: climbs.map(({ name, geometry, attemptCount }) => ({
      name,
      geometry,
      attemptCount,
    })),
    events: events.map(({ event, entry }) => ({
      code: event.code,
      name: event.name,
      entryId: entry.id,
      bib: entry.bib,
    })),
    profile: await phone.profile.getProfile('metric'),
    identity: (await phone.account.getStatus()).identity,
    backup: await phone.backup.getStatus(),
  };
}
