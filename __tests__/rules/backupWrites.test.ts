import { randomUUID } from 'node:crypto';

import {
  Bytes,
  deleteField,
  doc,
  serverTimestamp,
  Timestamp,
  writeBatch,
} from 'firebase/firestore';

import { isAllowed, setUpRulesSuite } from '@/__tests__/helpers/emulatorRules';
import { ROAD_SETUP } from '@/__tests__/helpers/trackBuilder';
import { FIXES_PER_BATCH } from '@/lib/database/fixBatches';

const { connectAs, seedDocuments } = setUpRulesSuite();

const syncedAt = serverTimestamp();
const OLD_TIME = Timestamp.fromMillis(1000);
const PROFILE = {
  profileId: 'profile',
  revision: 4,
  recentCommitIds: [],
  syncedAt: OLD_TIME,
  settings: null,
};
const HEAD = { revision: 5, recentCommitIds: ['commit'], syncedAt };
const SETTINGS = { ...ROAD_SETUP, units: 'metric' };
const RIDE = {
  ...ROAD_SETUP,
  name: 'Morning ride',
  startedAt: 1000,
  endedAt: 2000,
  utcOffsetMinutes: 60,
  fixCount: FIXES_PER_BATCH + 1,
  trimStartIdx: 0,
  trimEndIdx: FIXES_PER_BATCH,
  isExcluded: false,
  ghostRideId: null,
  eventEntryId: null,
  syncedAt,
};
const BATCH = { data: Bytes.fromUint8Array(new Uint8Array([1])) };
const POINT = { lat: 45, lon: 6 };
const GEOMETRY = { start: POINT, end: POINT, lengthM: 900, gainM: 50 };
const CLIMB = { name: 'Hill', geometry: GEOMETRY, view: '{}', syncedAt };
const TOMBSTONE = { deletedAt: syncedAt };

// A commit maps paths below the profile to a merge, a `replacement`, or null for a delete.
const NEW_RIDE = {
  'rides/new': RIDE,
  'rides/new/fixBatches/0': BATCH,
  'rides/new/fixBatches/1': BATCH,
};
const DELETION = {
  'rides/stored': { replacement: TOMBSTONE },
  'rides/stored/fixBatches/0': null,
  'rides/stored/fixBatches/1': null,
};
const changeHead = (fields) => ({ '': { ...HEAD, ...fields } });
const changeSettings = (fields) =>
  changeHead({ settings: { ...SETTINGS, ...fields } });
const addRide = (fields) => ({
  ...NEW_RIDE,
  'rides/new': { ...RIDE, ...fields },
});
const editRide = (fields) => ({ 'rides/stored': { syncedAt, ...fields } });
const addClimb = (fields) => ({ 'climbs/new': { ...CLIMB, ...fields } });

async function seedAccount(profile = PROFILE) {
  const uid = randomUUID();
  const path = `profiles/${uid}`;
  await seedDocuments({
    ...(profile && { [path]: { ...profile, authUserId: uid } }),
    [`${path}/rides/stored`]: { ...RIDE, syncedAt: OLD_TIME },
    [`${path}/rides/stored/fixBatches/0`]: BATCH,
    [`${path}/rides/stored/fixBatches/1`]: BATCH,
    [`${path}/rides/deleted`]: { deletedAt: OLD_TIME },
    [`${path}/climbs/stored`]: { ...CLIMB, syncedAt: OLD_TIME },
  });
  return uid;
}

function sendCommit(uid, writes, db = connectAs(uid)) {
  const commit = writeBatch(db);
  for (const [path, fields] of Object.entries({ '': HEAD, ...writes })) {
    const ref = doc(db, `profiles/${uid}/${path}`);
    if (fields === null) commit.delete(ref);
    else if (fields?.replacement) commit.set(ref, fields.replacement);
    else if (fields) commit.set(ref, fields, { merge: true });
  }
  return isAllowed(commit.commit());
}

it.each([
  ['settings', changeSettings({})],
  ['a new ride', NEW_RIDE],
  ['an edit', editRide({ name: '語'.repeat(120), trimStartIdx: 20 })],
  ['a deletion', DELETION],
  ['the deletion of a ride that never arrived', { 'rides/new': TOMBSTONE }],
  ['a new climb', addClimb({})],
  ['a climb name', { 'climbs/stored': { name: 'Wall', syncedAt } }],
])(
  'accepts %s only from the owner of an existing account',
  async (_, writes) => {
    const uid = await seedAccount();
    for (const db of [
      connectAs('other'),
      connectAs('organiser', { organiser: true }),
      connectAs(uid, { firebase: { sign_in_provider: 'anonymous' } }),
      connectAs(null),
    ])
      expect(await sendCommit(uid, writes, db)).toBe(false);
    expect(await sendCommit(await seedAccount(null), writes)).toBe(false);
    expect(await sendCommit(uid, writes)).toBe(true);
  },
);

it.each([
  ['a repeated revision', changeHead({ revision: 4 })],
  ['a skipped revision', changeHead({ revision: 6 })],
  ["a phone's time as the head's", changeHead({ syncedAt: Timestamp.now() })],
  ['a role', changeHead({ organiser: true })],
  ['another authUserId', changeHead({ authUserId: 'other' })],
  ['another profileId', changeHead({ profileId: 'erased' })],
  ['commit ids that are not text', changeHead({ recentCommitIds: [1] })],
  ['deleting the profile', { '': null }],
  ['a role in the settings', changeSettings({ role: 'organiser' })],
  ['riderWeightKg > 300', changeSettings({ riderWeightKg: 301 })],
  ['unknown units', changeSettings({ units: 'nautical' })],
  ['a ride outside a commit', { ...NEW_RIDE, '': undefined }],
  ['an edit outside a commit', { ...editRide({}), '': undefined }],
  ['a deletion outside a commit', { ...DELETION, '': undefined }],
  ['a climb outside a commit', { ...addClimb({}), '': undefined }],
  [
    'a ride without its first batch',
    { ...NEW_RIDE, 'rides/new/fixBatches/0': undefined },
  ],
  [
    'a ride without its last batch',
    { ...NEW_RIDE, 'rides/new/fixBatches/1': undefined },
  ],
  ['a batch past fixCount', { ...NEW_RIDE, 'rides/new/fixBatches/2': BATCH }],
  ['a batch of text', { ...NEW_RIDE, 'rides/new/fixBatches/1': { data: 'a' } }],
  ['a batch without its ride', { 'rides/new/fixBatches/0': BATCH }],
  ['an unknown ride field', addRide({ isPublic: true })],
  ["a phone's time as a ride's", addRide({ syncedAt: OLD_TIME })],
  ['an empty name', addRide({ name: '' })],
  ['a long name', addRide({ name: 'a'.repeat(241) })],
  ['an unknown bike type', addRide({ bikeType: 'tandem' })],
  ['startedAt as text', addRide({ startedAt: 'today' })],
  ['a trim of 9 fixes', editRide({ trimEndIdx: 9 })],
  ['a trim past fixCount', editRide({ trimEndIdx: RIDE.fixCount })],
  ['a change of startedAt', editRide({ startedAt: 1500 })],
  ['removing a field', editRide({ name: deleteField() })],
  [
    'a change of fixes',
    { ...editRide({}), 'rides/stored/fixBatches/0': BATCH },
  ],
  [
    'deleting only a batch',
    { ...editRide({}), 'rides/stored/fixBatches/0': null },
  ],
  ['a deletion without a tombstone', { ...DELETION, 'rides/stored': null }],
  ['a tombstone with other fields', { ...DELETION, 'rides/stored': TOMBSTONE }],
  [
    'a deletion that keeps a batch',
    { ...DELETION, 'rides/stored/fixBatches/1': undefined },
  ],
  ['removing a tombstone', { 'rides/deleted': null }],
  ['a batch under a tombstone', { 'rides/deleted/fixBatches/0': BATCH }],
  [
    'a ride over a tombstone',
    {
      'rides/deleted': { replacement: RIDE },
      'rides/deleted/fixBatches/0': BATCH,
      'rides/deleted/fixBatches/1': BATCH,
    },
  ],
  ['an unknown climb field', addClimb({ owner: 'other' })],
  [
    'a climb with lat > 90',
    addClimb({ geometry: { ...GEOMETRY, end: { lat: 91, lon: 0 } } }),
  ],
  ["a change of a climb's view", { 'climbs/stored': { view: '[]', syncedAt } }],
])('refuses %s', async (_, writes) => {
  expect(await sendCommit(await seedAccount(), writes)).toBe(false);
});

it('refuses a commit whose time is not after the previous one', async () => {
  const futureTime = Timestamp.fromMillis(Date.now() + 3_600_000);
  const uid = await seedAccount({ ...PROFILE, syncedAt: futureTime });
  expect(await sendCommit(uid, {})).toBe(false);
});
