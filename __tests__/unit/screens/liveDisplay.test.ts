import { getLiveDisplay } from '@/lib/recording/liveDisplay';
import { getElapsedAtPauseMs } from '@/lib/recording/timeline';

const stats = {
  distanceM: 800,
  elapsedTimeS: 100,
  movingTimeS: 100,
  speedMps: 8,
  avgSpeedMps: 8,
  gradePct: 2,
  isAutoPaused: false,
};
const ride = {
  status: 'recording',
  resumedAt: 0,
  elapsedAtPauseMs: 0,
  lastFixAt: 100_000,
  statsUpdatedAt: 100_000,
  stats,
};

test('shows the figures of a fresh fix unchanged', () => {
  expect(getLiveDisplay(ride, 100_900)).toEqual({ state: 'recording', stats });
});

test('runs the elapsed clock and withholds speed and grade after the signal timeout', () => {
  expect(getLiveDisplay(ride, 130_000)).toEqual({
    state: 'noSignal',
    stats: { ...stats, elapsedTimeS: 130, speedMps: null, gradePct: null },
  });
});

test('holds the elapsed clock through a pause that began without a signal', () => {
  const pausedRide = { ...ride, elapsedAtPauseMs: 130_000 };
  expect(
    getLiveDisplay({ ...pausedRide, status: 'paused' }, 700_000).stats
      .elapsedTimeS,
  ).toBe(130);
  expect(
    getLiveDisplay({ ...pausedRide, resumedAt: 700_000 }, 701_000),
  ).toMatchObject({
    state: 'recording',
    stats: { elapsedTimeS: 131, speedMps: null },
  });
});

test('does not report a write failure as a lost signal', () => {
  expect(
    getLiveDisplay({ ...ride, hasWriteFailure: true }, 160_000).state,
  ).toBe('notSaving');
});

test('getElapsedAtPauseMs sums the segments that ended in a pause', () => {
  const pauses = [
    { pausedAt: 30, resumedAt: 100 },
    { pausedAt: 105, resumedAt: null },
  ];
  expect(getElapsedAtPauseMs({ startedAt: 10, pauses })).toBe(25);
});
