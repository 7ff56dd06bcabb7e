import type { Fix } from '@/types/track';

// Adding 0 turns -0 into 0, which SQLite and JSON would not preserve.
const roundValue = (value: number, scale: number) =>
  Math.round(value * scale) / scale + 0;

const roundNullable = (value: number | null, scale: number) =>
  value === null ? null : roundValue(value, scale);

/** Rounds to the stored precision: 1 ms, 1e-7 degrees, 0.1 m, 0.01 m/s and whole sensor values. */
export function roundFix(fix: Fix): Fix {
  return {
    t: roundValue(fix.t, 1),
    lat: roundValue(fix.lat, 1e7),
    lon: roundValue(fix.lon, 1e7),
    altM: roundNullable(fix.altM, 10),
    speedMps: roundNullable(fix.speedMps, 100),
    accuracyM: roundNullable(fix.accuracyM, 10),
    hr: roundNullable(fix.hr, 1),
    cadence: roundNullable(fix.cadence, 1),
    powerW: roundNullable(fix.powerW, 1),
    isAfterPause: fix.isAfterPause,
  };
}
