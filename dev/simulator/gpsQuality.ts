import { offsetPosition } from '@/dev/routes/offsetPosition';
import type { RawLocation } from '@/types/location';

export type GpsQuality = 'good' | 'fair' | 'poor' | 'none';

const ACCURACY_M = { fair: 20, poor: 60 };

/** Returns what the receiver reports under `quality`. Errors depend only on the timestamp. */
export function applyGpsQuality(
  locations: RawLocation[],
  quality: GpsQuality,
): RawLocation[] {
  if (quality === 'good') return locations;
  if (quality === 'none') return [];
  const errorM = ACCURACY_M[quality] / 3;
  return locations.map(({ timestamp, coords }) => {
    const { lat, lon } = offsetPosition(
      { lat: coords.latitude, lon: coords.longitude },
      errorM * Math.sin(timestamp / 11_000),
      errorM * Math.sin(timestamp / 17_000),
    );
    const accuracy = Math.max(coords.accuracy ?? 0, ACCURACY_M[quality]);
    return {
      timestamp,
      coords: { ...coords, latitude: lat, longitude: lon, accuracy },
    };
  });
}
