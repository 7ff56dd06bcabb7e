import { range } from 'd3-array';

import {
  createFix,
  createTestPhone,
  toEpochMs,
} from '@/__tests__/helpers/testPhone';
import { MAX_ATTEMPT_COUNT } from '@/lib/health/healthQueries';

const TRIM_RANGE = { trimStartIdx: 10, trimEndIdx: 30 };
let phone;

const getWorkouts = () => phone.healthStore.environment.state.healthWorkouts;
const setEnvironment = (changes) =>
  phone.healthStore.environment.update(changes);
const getStatus = (rideId) => phone.health.getWorkoutStatus(rideId);
const importRide = (fixCount = 41) =>
  phone.rides.insertRide({
    name: null,
    utcOffsetMinutes: 0,
    fixes: range(fixCount).map(createFix),
  });

async function recordRide() {
  await phone.recorder.startRide();
  await phone.deliverEach(range(41));
  return phone.recorder.finishRide();
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone = await createTestPhone();
});
afterEach(() => jest.restoreAllMocks());

describe('on request', () => {
  test('keeps one workout, and replaces it after a trim although the clock went back', async () => {
    const rideId = await recordRide();
    await Promise.all([
      phone.health.saveRide(rideId),
      phone.health.saveRide(rideId),
    ]);
    await phone.rides.trimRide(rideId, TRIM_RANGE);
    await phone.health.flushSaveQueue();
    expect(await getStatus(rideId)).toBe('outdated');

    phone.setElapsed(-3600);
    await phone.health.saveRide(rideId);
    expect(await getStatus(rideId)).toBe('saved');
    expect(getWorkouts()).toMatchObject([
      { rideId, startedAt: toEpochMs(10), locationCount: 21 },
    ]);
  });

  test('reports a failure, also after a restart', async () => {
    const rideId = await importRide();
    setEnvironment({ isHealthStoreFailing: true });
    await expect(phone.health.saveRide(rideId)).rejects.toThrow(
      'write failure',
    );
    phone.launchApp();
    expect(await getStatus(rideId)).toBe('failed');
  });

  test('explains a ride without distance', async () => {
    const rideId = await importRide(1);
    await expect(phone.health.saveRide(rideId)).rejects.toMatchObject({
      userMessage: expect.stringContaining('no distance'),
    });
    expect(await getStatus(rideId)).toBe('unsaved');
  });

  test.each(['denied', 'notInstalled', 'unsupported'])(
    'leaves automatic saving disabled when access is %s',
    async (healthAccess) => {
      setEnvironment({ healthAccess });
      await phone.health.setAutoSave(true);
      expect(await phone.health.getSettings()).toEqual({
        isAutoSaveEnabled: false,
        accessProblem: healthAccess,
      });
    },
  );
});

describe('automatic saving', () => {
  beforeEach(() => phone.health.setAutoSave(true));

  test('saves a ride after a kill that follows the finish', async () => {
    const rideId = await recordRide();
    phone.launchApp();
    setEnvironment({ healthAccess: 'granted' });
    await phone.health.flushSaveQueue();
    expect(getWorkouts()).toMatchObject([{ rideId, locationCount: 41 }]);
    expect(await getStatus(rideId)).toBe('saved');
  });

  test('saves again after a trim during the write', async () => {
    const rideId = await recordRide();
    jest
      .spyOn(phone.healthStore, 'saveWorkout')
      .mockImplementationOnce(() => phone.rides.trimRide(rideId, TRIM_RANGE));
    await phone.health.flushSaveQueue();
    await phone.health.flushSaveQueue();
    expect(getWorkouts()).toMatchObject([{ locationCount: 21 }]);
  });

  test('never saves an imported ride, even after a discarded ride or a trim', async () => {
    await phone.recorder.startRide();
    await phone.recorder.discardRide();
    const rideId = await importRide();
    await phone.health.flushSaveQueue();
    expect(getWorkouts()).toEqual([]);

    await phone.health.saveRide(rideId);
    await phone.rides.trimRide(rideId, TRIM_RANGE);
    await phone.health.flushSaveQueue();
    expect(await getStatus(rideId)).toBe('outdated');
  });

  test('never saves a ride that was recorded while it was disabled', async () => {
    await phone.health.setAutoSave(false);
    const rideId = await recordRide();
    await phone.health.setAutoSave(true);
    await phone.rides.trimRide(rideId, TRIM_RANGE);
    await phone.health.flushSaveQueue();
    expect(getWorkouts()).toEqual([]);
  });

  test('does not save a queued ride that was deleted', async () => {
    await phone.rides.deleteRide(await recordRide());
    await phone.health.flushSaveQueue();
    expect(getWorkouts()).toEqual([]);
  });

  test.each([
    [MAX_ATTEMPT_COUNT - 1, 'saved'],
    [MAX_ATTEMPT_COUNT, 'failed'],
  ])('after %i failures ends as %s', async (failureCount, expectedStatus) => {
    const rideId = await recordRide();
    for (const attemptIndex of range(failureCount + 1)) {
      setEnvironment({ isHealthStoreFailing: attemptIndex < failureCount });
      await phone.health.flushSaveQueue();
    }
    expect(await getStatus(rideId)).toBe(expectedStatus);
  });

  test('stays enabled when the access check fails', async () => {
    jest
      .spyOn(phone.healthStore, 'getAccess')
      .mockRejectedValue(new Error('Binding died'));
    await phone.health.flushSaveQueue();
    expect(await phone.health.getSettings()).toEqual({
      isAutoSaveEnabled: true,
      accessProblem: null,
    });
  });

  test('is disabled by a revoked permission, whose message is kept until dismissed', async () => {
    setEnvironment({ healthAccess: 'denied' });
    const rideId = await recordRide();
    await phone.health.flushSaveQueue();
    phone.launchApp();
    expect(await getStatus(rideId)).toBe('unsaved');
    expect(await phone.health.getSettings()).toEqual({
      isAutoSaveEnabled: false,
      accessProblem: 'denied',
    });
    await phone.health.dismissAccessProblem();
    expect((await phone.health.getSettings()).accessProblem).toBeNull();
  });
});
