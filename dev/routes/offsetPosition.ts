import { getDistanceM, wrapLongitude } from '@/lib/analysis/geometry';
import type { LatLon } from '@/types/track';

const PROBE_DEGREES = 1e-5;

export function offsetPosition(
  origin: LatLon,
  eastM: number,
  northM: number,
): LatLon {
  const { lat, lon } = origin;
  const probeNorthM = getDistanceM(origin, { lat: lat + PROBE_DEGREES, lon });
  const probeEastM = getDistanceM(origin, { lat, lon: lon + PROBE_DEGREES });
  return {
    lat: lat + (PROBE_DEGREES * northM) / probeNorthM,
    lon: wrapLongitude(lon + (PROBE_DEGREES * eastM) / probeEastM),
  };
}
