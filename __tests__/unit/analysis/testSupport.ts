import { ROAD_SETUP } from '@/__tests__/helpers/trackBuilder';
import { createLiveAnalyzer } from '@/lib/analysis/liveAnalyzer';
import { computeRideReport } from '@/lib/analysis/rideReport';

export const computeReport = (fixes, setup = {}) =>
  computeRideReport(fixes, { ...ROAD_SETUP, ...setup });

export function expectNear(actual, expected, tolerance) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}

/** The live figures after each fix. */
export function replayLive(fixes) {
  const analyzer = createLiveAnalyzer();
  return fixes.map((fix) => {
    analyzer.addFix(fix);
    return analyzer.getStats();
  });
}
