import { getLiveDisplay } from '@/lib/recording/liveDisplay';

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

test('does not add a pause to the elapsed clock before the first fix after it', () => {
  expect(
    getLiveDisplay({ ...ride, status: 'paused' }, 700_000).stats.elapsedTimeS,
  ).toBe(100);
  expect(
    getLiveDisplay({ ...ride, resumedAt: 700_000 }, 701_000),
  ).toMatchObject({
    state: 'recording',
    stats: { elapsedTimeS: 100, speedMps: null },
  });
});

test('does not step the elapsed clock back when a fix arrives that has yet to advance the figures', () => {
  expect(
    getLiveDisplay({ ...ride, lastFixAt: 160_000 }, 160_000).stats.elapsedTimeS,
  ).toBe(160);
});
