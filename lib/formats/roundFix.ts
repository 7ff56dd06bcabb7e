import { roundTo } from '@/lib/analysis/numeric';
import type { Fix } from '@/types/track';

/** Rounds to the stored precision: 1 ms, 1e-7 degrees, 0.1 m, 0.01 m/s and whole sensor values. */
export function roundFixInPlace(fix: Fix): Fix {
  fix.t = roundTo(fix.t, 0);
  fix.lat = roundTo(fix.lat, 7);
  fix.lon = roundTo(fix.lon, 7);
  if (fix.altM !== null) fix.altM = roundTo(fix.altM, 1);
  if (fix.speedMps !== null) fix.speedMps = roundTo(fix.speedMps, 2);
  if (fix.accuracyM !== null) fix.accuracyM = roundTo(fix.accuracyM, 1);
  if (fix.hr !== null) fix.hr = roundTo(fix.hr, 0);
  if (fix.cadence !== null) fix.cadence = roundTo(fix.cadence, 0);
  if (fix.powerW !== null) fix.powerW = roundTo(fix.powerW, 0);
  return fix;
}

export const roundFix = (fix: Fix) => roundFixInPlace({ ...fix });
