import { roundFix } from '@/lib/formats/roundFix';
import type { RawLocation } from '@/types/location';
import type { Fix } from '@/types/track';

export const MAX_ACCURACY_M = 30;

// Far beyond any real value. They keep a corrupt one from making the ride impossible to encode.
const MAX_TIMESTAMP = Date.UTC(10_000, 0);
const MAX_ALTITUDE_M = 100_000;
const MAX_SPEED_MPS = 10_000;

const isInRange = (value: number | null, min: number, max: number) =>
  value !== null && value >= min && value <= max;

function readAltitudeM({ altitude, altitudeAccuracy }: RawLocation['coords']) {
  // Unknown is a negative vertical accuracy on iOS, and 0 for both values on Android.
  const isUnknown = altitudeAccuracy ? altitudeAccuracy < 0 : altitude === 0;
  return !isUnknown && isInRange(altitude, -MAX_ALTITUDE_M, MAX_ALTITUDE_M)
    ? altitude
    : null;
}

/** Converts a location to a rounded fix, or to null if it is invalid or less accurate than MAX_ACCURACY_M. */
export function toFix({ timestamp, coords }: RawLocation): Fix | null {
  const { latitude, longitude, speed, accuracy } = coords;
  // iOS marks an unknown accuracy or speed with a negative value.
  const isUsable =
    isInRange(accuracy, 0, MAX_ACCURACY_M) &&
    isInRange(latitude, -90, 90) &&
    isInRange(longitude, -180, 180) &&
    isInRange(timestamp, 0, MAX_TIMESTAMP);
  if (!isUsable) return null;

  return roundFix({
    t: timestamp,
    lat: latitude,
    lon: longitude,
    altM: readAltitudeM(coords),
    // Speed 0 is kept: only the neighbouring positions tell a stop from Android's marker.
    speedMps: isInRange(speed, 0, MAX_SPEED_MPS) ? speed : null,
    accuracyM: accuracy,
    hr: null,
    cadence: null,
    powerW: null,
    isAfterPause: false,
  });
}
