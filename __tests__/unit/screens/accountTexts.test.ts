import * as fc from 'fast-check';

import {
  describeBackup,
  describeOtherAccountRides,
  describePartialExport,
  describeSignOut,
} from '@/app/account/accountTexts';

const REMAINING_COUNTS = [
  'waitingRideCount',
  'refusedRideCount',
  'otherChangeCount',
  'pendingDownloadCount',
  'unreadableCount',
];

const mapCounts = (value) =>
  Object.fromEntries(REMAINING_COUNTS.map((name) => [name, value]));

const createStatus = (overrides) => ({
  ...mapCounts(0),
  state: 'idle',
  backedUpRideCount: 3,
  restoreProgress: null,
  ...overrides,
});

test('reports success exactly when the backup is idle with nothing remaining', () => {
  const statusArbitrary = fc.record({
    ...mapCounts(fc.constantFrom(0, 0, 0, 1)),
    state: fc.constantFrom(
      'idle',
      'idle',
      'syncing',
      'stopped',
      'unreachable',
      'refused',
      'failed',
      'accountDeleted',
    ),
  });
  fc.assert(
    fc.property(statusArbitrary, (status) => {
      const isComplete =
        status.state === 'idle' &&
        REMAINING_COUNTS.every((name) => status[name] === 0);
      expect(describeBackup(createStatus(status)).tone === 'success').toBe(
        isComplete,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('counts waiting and refused rides as not backed up', () => {
  const status = createStatus({ waitingRideCount: 1, refusedRideCount: 1 });
  expect(describeBackup(status).message).toMatch(/^2 rides are not backed up/);
  expect(describeSignOut(status).message).toMatch(/^2 rides are not backed up/);
});

test('warns of a partial export only during a restore', () => {
  expect(describePartialExport(createStatus({}))).toBeNull();
  expect(
    describePartialExport(createStatus({ pendingDownloadCount: 2 })).message,
  ).toMatch(/^2 rides are still to be restored/);
});

test('shows no warning between a sign-in and bindAccount', () => {
  const status = createStatus({
    state: 'stopped',
    uid: null,
    otherAccountRideCount: 3,
  });
  expect(describeBackup(status).tone).toBe('accent');
  expect(describeOtherAccountRides(status)).toBeUndefined();
});

test("says that a sign-out does not remove another account's rides", () => {
  const status = createStatus({ otherAccountRideCount: 2 });
  expect(describeSignOut(status).message).toMatch(
    /2 rides from another account will stay/,
  );
});
