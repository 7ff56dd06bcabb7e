import { roundTo } from '@/lib/analysis/numeric';
import type { Fix } from '@/types/track';

const roundNullable = (value: number | null, decimalCount: number) =>
  value === null ? null : roundTo(value, decimalCount);

/** Rounds to the stored precision: 1 ms, 1e-7 degrees, 0.1 m, 0.01 m/s and whole sensor values. */
export function roundFix(fix: Fix): Fix {
  return {
    t: roundTo(fix.t, 0),
    lat: roundTo(fix.lat, 7),
    lon: roundTo(fix.lon, 7),
    altM: roundNullable(fix.altM, 1),
    speedMps: roundNullable(fix.speedMps, 2),
    accuracyM: roundNullable(fix.accuracyM, 1),
    hr: roundNullable(fix.hr, 0),
    cadence: roundNullable(fix.cadence, 0),
    powerW: roundNullable(fix.powerW, 0),
    isAfterPause: fix.isAfterPause,
  };
}
