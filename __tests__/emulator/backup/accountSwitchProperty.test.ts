import { randomUUID } from 'node:crypto';

import { range } from 'd3-array';
import * as fc from 'fast-check';

import {
  createBackupPhone,
  createRideFixes,
  getProfileRef,
  interceptBackupRequests,
  SYNCED,
} from '@/__tests__/helpers/backupPhone';
import { HOUR_S } from '@/__tests__/helpers/testPhone';

interceptBackupRequests();

const ACCOUNT_COUNT = 3;
/** The day of the newest ride, which two accounts hold at the start. */
const SHARED_DAY = 2;

/** One stored copy of a ride. Copies of one ride have the same `startedAt`. */
interface RideCopy {
  id: string;
  startedAt: number;
  /** Null for a guest's. */
  ownerUid: string | null;
  /** 'optional': it may have been merged into a copy that another phone then deleted. */
  state: 'required' | 'optional' | 'deleted';
  isOnPhone: boolean;
}

async function listServerRides(uid) {
  const { docs } = await getProfileRef(uid).collection('rides').get();
  return docs
    .filter((document) => !document.get('deletedAt'))
    .map((document) => ({
      id: document.id,
      startedAt: document.get('startedAt'),
    }));
}

const listStartTimes = (rides) => rides.map(({ startedAt }) => startedAt);

/** `rides` have each ride once, each of `requiredCopies`, and none outside `allowedCopies`. */
function expectRides(rides, requiredCopies, allowedCopies) {
  const startTimes = listStartTimes(rides);
  expect(startTimes).toEqual([...new Set(startTimes)]);
  expect(startTimes).toEqual(
    expect.arrayContaining(listStartTimes(requiredCopies)),
  );
  expect(listStartTimes(allowedCopies)).toEqual(
    expect.arrayContaining(startTimes),
  );
}

class RideModel {
  /** The signed-in account. */
  uid: string | null = null;
  private readonly copies: RideCopy[] = [];

  /** Without the deleted copies. */
  findCopies = (fields: Partial<RideCopy>) =>
    this.copies.filter(
      (copy) =>
        copy.state !== 'deleted' &&
        Object.entries(fields).every(([key, value]) => copy[key] === value),
    );

  updateCopies(fields: Partial<RideCopy>, changes: Partial<RideCopy>) {
    for (const copy of this.findCopies(fields)) Object.assign(copy, changes);
  }

  addNewCopies(rides, ownerUid) {
    for (const { id, startedAt } of rides) {
      if (this.copies.some((copy) => copy.id === id)) continue;
      const state = 'required';
      this.copies.push({ id, startedAt, ownerUid, state, isOnPhone: false });
    }
  }
}

async function signOut({ phone, model }, shouldKeepRides) {
  const ownerUid = model.uid;
  if (ownerUid === null) return;
  await phone.backup.unbindAccount({ shouldKeepRides });
  model.uid = null;
  if (shouldKeepRides) return;
  const serverRides = await listServerRides(ownerUid);
  for (const copy of model.findCopies({ ownerUid })) {
    copy.isOnPhone = false;
    if (!serverRides.some(({ id }) => id === copy.id)) copy.state = 'deleted';
  }
}

const ACTIONS = {
  importFile: ({ phone, day }) => phone.importRide(day),

  /** A sync merges only equal readings, so a file differs only where no copy that the phone lacks can meet it. */
  async importOtherFormat({ phone, model, day }) {
    const fixes = createRideFixes(day);
    if (model.uid !== null) {
      phone.condition = 'online';
      await phone.syncBackup();
      await phone.importRide(
        day,
        fixes.map((fix) => ({ ...fix, hr: 140 })),
      );
      await phone.syncBackup();
      return;
    }
    const copies = model.findCopies({
      startedAt: fixes[0].t,
      state: 'required',
      isOnPhone: true,
    });
    if (copies.length === 0) return;
    await phone.importOtherFormat(day);
    expect(listStartTimes(await phone.listRides())).toContain(fixes[0].t);
  },

  async recordRide({ phone, stepIndex }) {
    const startS = (stepIndex * HOUR_S) / 4;
    phone.setElapsed(startS);
    await phone.recorder.startRide();
    await phone.deliverEach(range(startS, startS + 12));
    await phone.recorder.finishRide();
  },

  async deleteRide({ phone, model, rideIndex }) {
    const rides = await phone.listRides();
    if (rides.length === 0) return;
    const { id, startedAt } = rides[rideIndex % rides.length];
    await phone.rides.deleteRide(id);
    // No copy is found if another phone has deleted it.
    const { ownerUid = model.uid } = model.findCopies({ id })[0] ?? {};
    model.updateCopies(
      { ownerUid, startedAt, isOnPhone: true },
      { state: 'deleted' },
    );
  },

  async deleteAndImport(context) {
    await ACTIONS.deleteRide(context);
    await ACTIONS.importFile(context);
  },

  async deleteAndImportOtherFormat(context) {
    await ACTIONS.deleteRide(context);
    await ACTIONS.importOtherFormat(context);
  },

  async signIn({ phone, model, account: { uid } }) {
    await phone.signIn(uid);
    model.uid = uid;
    model.updateCopies({ ownerUid: null }, { ownerUid: uid });
  },

  signOutAndKeep: (context) => signOut(context, true),
  signOutAndErase: (context) => signOut(context, false),
  syncBackup: ({ phone }) => phone.syncBackup(),

  async importOnOtherPhone({ model, account: { uid, otherPhone }, day }) {
    await otherPhone.syncBackup();
    await otherPhone.importRide(day);
    await otherPhone.syncBackup();
    model.addNewCopies(await otherPhone.listRides(), uid);
  },

  async deleteOnOtherPhone({ model, account: { uid, otherPhone }, rideIndex }) {
    await otherPhone.syncBackup();
    const rides = await otherPhone.listRides();
    if (rides.length === 0) return;
    const { id, startedAt } = rides[rideIndex % rides.length];
    await otherPhone.rides.deleteRide(id);
    await otherPhone.syncBackup();
    if (model.findCopies({ id, isOnPhone: true }).length > 0)
      model.updateCopies({ ownerUid: uid, startedAt }, { state: 'optional' });
    model.updateCopies({ id }, { state: 'deleted' });
  },
};

const ACTION_WEIGHTS: Record<keyof typeof ACTIONS, number> = {
  importFile: 2,
  importOtherFormat: 1,
  recordRide: 1,
  deleteRide: 2,
  deleteAndImport: 4,
  deleteAndImportOtherFormat: 4,
  signIn: 6,
  signOutAndKeep: 5,
  signOutAndErase: 1,
  syncBackup: 1,
  importOnOtherPhone: 2,
  deleteOnOtherPhone: 1,
};

// Most steps use one file and two accounts, so that their copies collide.
const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...Object.entries(ACTION_WEIGHTS).flatMap(([action, weight]) =>
      Array(weight).fill(action),
    ),
  ),
  accountIndex: fc.constantFrom(0, 0, 1, 1, 2),
  day: fc.constantFrom(SHARED_DAY, SHARED_DAY, SHARED_DAY, SHARED_DAY - 1),
  rideIndex: fc.constantFrom(0, 0, 0, 1, 2),
  condition: fc.constantFrom('online', 'online', 'offline', 'replyLost'),
});

async function expectLog({ phone, model }) {
  const rides = await phone.listRides();
  model.addNewCopies(rides, model.uid);
  for (const { id } of rides) model.updateCopies({ id }, { isOnPhone: true });
  const ownCopies = model.findCopies({
    ownerUid: model.uid,
    state: 'required',
    isOnPhone: true,
  });
  expectRides(rides, ownCopies, rides);
}

async function checkSteps(steps) {
  const context = { phone: await createBackupPhone(), model: new RideModel() };
  const { phone, model } = context;
  const accounts = await Promise.all(
    range(ACCOUNT_COUNT).map(async () => {
      const uid = randomUUID();
      return { uid, otherPhone: await createBackupPhone(uid) };
    }),
  );
  for (const account of accounts.slice(0, 2)) {
    await ACTIONS.importOnOtherPhone({ model, account, day: SHARED_DAY });
    await ACTIONS.signIn({ ...context, account });
    await expectLog(context);
  }

  for (const [stepIndex, step] of steps.entries()) {
    const account = accounts[step.accountIndex];
    phone.condition = step.condition;
    await ACTIONS[step.action]({ ...context, ...step, stepIndex, account });
    await expectLog(context);
  }

  phone.condition = 'online';
  for (const account of accounts) {
    const ownerUid = account.uid;
    await ACTIONS.signIn({ ...context, account });
    const serverRides = await listServerRides(ownerUid);
    expectRides(
      serverRides,
      model.findCopies({ ownerUid, state: 'required' }),
      model.findCopies({ ownerUid }),
    );
    await expectLog(context);
    expect(await phone.backup.getStatus()).toMatchObject({
      ...SYNCED,
      backedUpRideCount: serverRides.length,
    });
    for (const { id } of serverRides)
      expect(model.findCopies({ id, ownerUid, isOnPhone: true })).toHaveLength(
        1,
      );
  }
}

it('doubles no ride, loses none and uploads none to another account as accounts share a phone', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 15, maxLength: 25 }),
      checkSteps,
    ),
    { seed: 1, numRuns: 12, endOnFailure: true, unbiased: true },
  ));
