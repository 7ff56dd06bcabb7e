import {
  buildTrack,
  createLeg,
  insertPause,
  patchFixes,
} from '@/__tests__/helpers/trackBuilder';
import { replayLive } from '@/__tests__/unit/analysis/testSupport';
import { createLiveAnalyzer } from '@/lib/analysis/liveAnalyzer';

test('has no speed or grade before the first fix', () => {
  expect(createLiveAnalyzer().getStats()).toEqual({
    distanceM: 0,
    elapsedTimeS: 0,
    movingTimeS: 0,
    speedMps: null,
    avgSpeedMps: null,
    gradePct: null,
    isAutoPaused: false,
  });
});

test('auto-pauses after 5 s under 1 m/s and resumes with the first riding fix', () => {
  const stats = replayLive(
    buildTrack([createLeg(20, 8), createLeg(30, 0), createLeg(5, 8)]),
  );
  expect(stats[24]).toMatchObject({
    isAutoPaused: false,
    movingTimeS: 24,
    speedMps: 0,
  });
  expect(stats[25]).toMatchObject({ isAutoPaused: true, movingTimeS: 25 });
  expect(stats[50]).toMatchObject({
    isAutoPaused: true,
    movingTimeS: 25,
    elapsedTimeS: 50,
  });
  expect(stats[51]).toMatchObject({
    isAutoPaused: false,
    movingTimeS: 26,
    speedMps: 8,
  });
});

describe('grade', () => {
  const fixes = buildTrack([createLeg(50, 6, 6), createLeg(50, 6, -3)]);

  test('covers the last 100 m', () => {
    const stats = replayLive(fixes);
    expect(stats[16].gradePct).toBeNull();
    expect(stats[17].gradePct).toBeCloseTo(6);
    expect(stats[67].gradePct).toBeCloseTo(-3);
  });

  test.each([
    ['a pause', insertPause(fixes, 40, 95)],
    ['an altitude step', patchFixes(fixes, 95, 101, () => ({ altM: 0 }))],
    [
      '100 m without altitude',
      patchFixes(fixes, 80, 101, () => ({ altM: null })),
    ],
  ])('is unknown after %s', (_, faultyFixes) => {
    expect(replayLive(faultyFixes).at(-1).gradePct).toBeNull();
  });
});
