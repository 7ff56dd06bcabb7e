import { range } from 'd3-array';

import {
  createFix,
  createLocation,
  startTestRide,
  HOUR_S,
  toEpochMs,
} from '@/__tests__/helpers/testPhone';

let phone;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone = await startTestRide();
  await phone.deliverEach(range(20));
});

describe('commands', () => {
  it('finishes a ride with the live distance, and stops the updates', async () => {
    const { id, stats } = phone.recorder.getActiveRide();
    expect(await phone.recorder.finishRide()).toBe(id);

    const { ride } = await phone.rides.getRideWithReport(id);
    expect(ride).toMatchObject({
      startedAt: toEpochMs(0),
      endedAt: toEpochMs(19),
      fixCount: 20,
      trimEndIdx: 19,
    });
    expect(ride.summary.distanceM / stats.distanceM).toBeCloseTo(1, 2);
    expect(phone.recorder.getActiveRide()).toBeNull();
    expect(phone.location.isUpdating).toBe(false);
  });

  it('treats concurrent repeats of a command as one', async () => {
    const { startRide, pauseRide, resumeRide, finishRide } = phone.recorder;
    const commands = [startRide, pauseRide, resumeRide, finishRide];
    const { id } = phone.recorder.getActiveRide();
    const results = await Promise.all(
      commands.flatMap((command) => [command(), command()]),
    );
    expect(results.slice(-2)).toEqual([id, id]);
    expect(await phone.rides.countRides()).toBe(1);
  });

  it('carries nothing of a discarded ride into the next', async () => {
    await phone.recorder.discardRide();
    expect(phone.location.isUpdating).toBe(false);
    await expect(phone.recorder.finishRide()).rejects.toThrow('active ride');
    await phone.recorder.startRide();
    expect(await phone.finishAndLoadFixes()).toEqual([]);
  });

  it('leaves no ride when updates cannot start', async () => {
    await phone.recorder.discardRide();
    phone.location.access.permission = 'denied';
    await expect(phone.recorder.startRide()).rejects.toThrow('denied');
    phone.launchApp();
    expect(await phone.recorder.restoreRide()).toBeNull();
  });
});

describe('listeners', () => {
  it('are notified after the commit, until they unsubscribe', async () => {
    const calls = [];
    phone.onStatement = (sql) => calls.push(sql.split(' ')[0]);
    const unsubscribe = phone.recorder.subscribe((ride) =>
      calls.push(ride.fixCount),
    );
    await phone.deliverEach([20]);
    expect(calls).toEqual(['BEGIN', 'insert', 'COMMIT', 21]);
    unsubscribe();
    await phone.deliverEach([21]);
    expect(calls).not.toContain(22);
  });

  it('cannot fail a command by throwing', async () => {
    phone.recorder.subscribe(() => {
      throw new Error('listener failure');
    });
    expect(await phone.finishAndLoadFixes()).toHaveLength(20);
  });
});

describe('a new process', () => {
  it('restores the same ride and figures', async () => {
    await phone.recorder.pauseRide();
    const expected = phone.recorder.getActiveRide();
    phone.launchApp(60);
    expect(await phone.recorder.restoreRide()).toEqual(expected);
  });

  it('stops updates that arrive with no active ride', async () => {
    await phone.recorder.discardRide();
    phone.launchApp();
    phone.location.isUpdating = true;
    await phone.deliverEach([30]);
    expect(phone.location.isUpdating).toBe(false);
  });

  it('restores the ride when updates cannot restart', async () => {
    phone.launchApp(60);
    phone.location.access.permission = 'denied';
    expect(await phone.recorder.restoreRide()).toMatchObject({ fixCount: 20 });
  });
});

it('restarts updates in the foreground only when deliveries have stopped', async () => {
  const startUpdates = jest.spyOn(phone.location, 'startUpdates');
  await phone.recorder.restoreRide();
  expect(startUpdates).not.toHaveBeenCalled();
  phone.setElapsed(60);
  await phone.recorder.restoreRide();
  expect(startUpdates).toHaveBeenCalledTimes(1);
});

describe('a stale ride', () => {
  const STALE_S = 20 + 6 * HOUR_S;

  it('is one with no fix for more than 6 hours', async () => {
    phone.launchApp(STALE_S - 1);
    expect((await phone.recorder.restoreRide()).isStale).toBe(false);
    phone.setElapsed(STALE_S);
    expect((await phone.recorder.restoreRide()).isStale).toBe(true);
  });

  it('takes no fix that arrives before the rider has answered', async () => {
    phone.launchApp();
    await phone.deliverBatch(STALE_S, [createLocation(STALE_S)]);
    expect(await phone.recorder.restoreRide()).toMatchObject({
      isStale: true,
      fixCount: 20,
    });
    expect(phone.location.isUpdating).toBe(false);
  });

  it.each(['recording', 'paused'])(
    'resumes from %s with the gap as a pause',
    async (status) => {
      if (status === 'paused') await phone.recorder.pauseRide();
      phone.launchApp(STALE_S);
      await phone.recorder.resumeRide();
      phone.launchApp(STALE_S);
      expect(await phone.recorder.restoreRide()).toMatchObject({
        isStale: false,
        status: 'recording',
        resumedAt: toEpochMs(STALE_S),
      });
      await phone.deliverEach([STALE_S]);
      expect((await phone.finishAndLoadFixes()).slice(20)).toEqual([
        { ...createFix(STALE_S), isAfterPause: true },
      ]);
    },
  );
});
