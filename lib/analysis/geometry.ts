import type { LatLon } from '@/types/track';

const RADIANS_PER_DEGREE = Math.PI / 180;
// WGS 84. A sphere is wrong by up to 0.56 %, depending on latitude and heading.
const EQUATOR_METRES_PER_DEGREE = 6378137 * RADIANS_PER_DEGREE;
const ECCENTRICITY_SQUARED = 0.00669437999014;

/** Wraps a longitude, or a difference of two, into [-180, 180]. */
export function wrapLongitude(degrees: number): number {
  if (degrees > 180) return degrees - 360;
  return degrees < -180 ? degrees + 360 : degrees;
}

/** Distance on the ellipsoid's tangent plane: within 0.01 % up to 50 km, at latitudes up to 75 degrees. */
export function getDistanceM(a: LatLon, b: LatLon): number {
  const cosLat = Math.cos(((a.lat + b.lat) / 2) * RADIANS_PER_DEGREE);
  const curvature = 1 / (1 - ECCENTRICITY_SQUARED * (1 - cosLat * cosLat));
  const east = wrapLongitude(b.lon - a.lon) * cosLat;
  const north = (b.lat - a.lat) * curvature * (1 - ECCENTRICITY_SQUARED);
  return (
    EQUATOR_METRES_PER_DEGREE *
    Math.sqrt(curvature * (east * east + north * north))
  );
}

/** The length of a degree of latitude and of longitude at `lat`. */
export function getMetresPerDegree(lat: number): LatLon {
  return {
    lat: getDistanceM({ lat: lat - 0.5, lon: 0 }, { lat: lat + 0.5, lon: 0 }),
    lon: getDistanceM({ lat, lon: 0 }, { lat, lon: 1 }),
  };
}

/** False also for a coordinate that is missing or NaN. */
export function isValidPosition(
  position: Record<keyof LatLon, number | null>,
): position is LatLon {
  const { lat, lon } = position;
  return (
    lat !== null && lon !== null && Math.abs(lat) <= 90 && Math.abs(lon) <= 180
  );
}

export function isSamePosition(a: LatLon, b: LatLon): boolean {
  return a.lat === b.lat && a.lon === b.lon;
}

/** The position alone, without the other fields of a fix or a route point. */
export function getLatLon({ lat, lon }: LatLon): LatLon {
  return { lat, lon };
}
