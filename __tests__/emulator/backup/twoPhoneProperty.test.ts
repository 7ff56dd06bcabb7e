import * as fc from 'fast-check';

import {
  createBackupPhone,
  createPhonePair,
  createRideFixes,
  getRideRef,
  interceptBackupRequests,
  SYNCED,
  syncInOrder,
} from '@/__tests__/helpers/backupPhone';

interceptBackupRequests();

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  action: fc.constantFrom(
    'add',
    'add',
    'rename',
    'rename',
    'trim',
    'exclude',
    'delete',
    'setWeight',
  ),
  rideIndex: fc.nat(20),
  value: fc.nat(14),
  clockYear: fc.integer({ min: 1990, max: 2090 }),
  /** The network during the sync after the action. Null: no sync. */
  condition: fc.constantFrom(
    'online',
    'online',
    'online',
    'offline',
    'replyLost',
    'commitDelayed',
    null,
  ),
  /** The network fails from this request of the sync on. */
  outageIndex: fc.oneof(fc.constant(null), fc.constant(null), fc.nat(8)),
  /** The process dies at this SQL statement of the sync. */
  killIndex: fc.oneof(fc.constant(null), fc.constant(null), fc.nat(90)),
  shouldReleaseCommits: fc.boolean(),
});

/** `model` holds each ride's day, and each phone's last edit of each field. */
async function applyAction(phone, model, step, stepIndex) {
  const { action, phoneIndex, rideIndex, value } = step;
  const ids = await phone.listRideIds();
  const id = ids[rideIndex % ids.length];
  function recordEdit(fields) {
    const { edits } = model.rides.get(id);
    edits[action] = { ...edits[action], [phoneIndex]: fields };
  }

  if (action === 'setWeight') {
    await phone.profile.updateProfile({ riderWeightKg: 60 + value });
    if (value % 2)
      await phone.profile.applySetupToPastRides({ riderWeightKg: 60 + value });
  } else if (action === 'add' || !id) {
    const day = stepIndex + 1;
    model.rides.set(await phone.addRide(day), { day, edits: {} });
  } else if (action === 'delete') {
    await phone.rides.deleteRide(id);
    model.deletedIds[phoneIndex].push(id);
  } else if (action === 'rename') {
    await phone.rides.renameRide(id, `Step ${stepIndex}`);
    recordEdit({ name: `Step ${stepIndex}` });
  } else if (action === 'trim') {
    const range = {
      trimStartIdx: stepIndex % 15,
      trimEndIdx: 38 - Math.floor(stepIndex / 15),
    };
    await phone.rides.trimRide(id, range);
    recordEdit(range);
  } else {
    const isExcluded = !(await phone.getRide(id)).isExcluded;
    await phone.rides.setRideExcluded(id, isExcluded);
    recordEdit({ isExcluded });
  }
}

async function syncWithFaults(
  phone,
  uid,
  { condition, outageIndex, killIndex },
) {
  let requestCount = 0;
  let statementCount = 0;
  phone.condition = condition;
  phone.onRequest = () => {
    if (requestCount++ === outageIndex) phone.condition = 'offline';
  };
  await phone.backup.bindAccount(uid);
  phone.onStatement = () => {
    if (statementCount++ === killIndex) phone.killApp();
  };
  await phone.backup.syncNow();
  Object.assign(phone, {
    onStatement() {},
    onRequest() {},
    condition: 'online',
  });
  if (killIndex !== null) phone.launchApp();
}

async function expectModelState(phone, model) {
  const deletedIds = model.deletedIds.flat();
  const rides = await phone.listRides();
  expect(rides.map(({ id }) => id).sort()).toEqual(
    [...model.rides.keys()].filter((id) => !deletedIds.includes(id)).sort(),
  );
  for (const ride of rides) {
    const { day, edits } = model.rides.get(ride.id);
    expect(await phone.rides.loadFixes(ride.id)).toEqual(createRideFixes(day));
    for (const lastEdits of Object.values(edits)) {
      expect(
        Object.values(lastEdits).map((fields) => ({ ...ride, ...fields })),
      ).toContainEqual(ride);
    }
  }
}

const readState = async (phone) => ({
  settings: await phone.getSettings(),
  rides: await Promise.all(
    (await phone.listRideIds()).map(phone.rides.getRideWithReport),
  ),
});

async function checkSteps(steps) {
  const { uid, rideId, first, second } = await createPhonePair();
  const phones = [first, second];
  const model = {
    rides: new Map([[rideId, { day: 0, edits: {} }]]),
    deletedIds: [[], []],
  };
  for (const [stepIndex, step] of steps.entries()) {
    const phone = phones[step.phoneIndex];
    phone.clock.setTime(Date.UTC(step.clockYear, 0));
    await applyAction(phone, model, step, stepIndex);
    if (step.shouldReleaseCommits) await phone.releaseCommits();
    if (step.condition) await syncWithFaults(phone, uid, step);
    for (const id of await phone.listRideIds())
      expect(model.deletedIds[step.phoneIndex]).not.toContain(id);
  }

  for (const phone of phones) {
    await phone.backup.bindAccount(uid);
    await phone.syncBackup();
    await phone.releaseCommits();
  }
  await syncInOrder(first, second, first);

  const restored = await createBackupPhone(uid);
  await expectModelState(restored, model);
  for (const phone of phones) {
    expect(await phone.backup.getStatus()).toMatchObject(SYNCED);
    expect(await readState(phone)).toEqual(await readState(restored));
  }
  for (const id of model.deletedIds.flat())
    expect(await getRideRef(uid, id).listCollections()).toEqual([]);
}

it('converges through edits, outages, kills and wrong clocks, and loses or revives no ride', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 20, maxLength: 30 }),
      checkSteps,
    ),
    { seed: 5, numRuns: 8, endOnFailure: true, unbiased: true },
  ));
