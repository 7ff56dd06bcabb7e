import { roundFixInPlace } from '@/lib/formats/roundFix';
import { hasPosition, type FilePoint } from '@/lib/formats/trackFile';
import type { Fix } from '@/types/track';

const CHANNELS = [
  'altM',
  'speedMps',
  'accuracyM',
  'hr',
  'cadence',
  'powerW',
] as const;

const MAX_CHANNEL_VALUE = 100_000;

const isFix = (point: FilePoint): point is Fix =>
  point.t !== null && hasPosition(point);

/** Some apps write each sensor's reading as a point of its own, with the time of the position. */
function fillChannels(target: FilePoint, source: FilePoint): void {
  for (const channel of CHANNELS) target[channel] ??= source[channel];
}

/** Writers mark an unknown value with -1, or with their largest float. */
const keepKnownValue = (value: number | null, minValue: number) =>
  value !== null && value >= minValue && value <= MAX_CHANNEL_VALUE
    ? value
    : null;

function clearPlaceholders(fix: Fix): void {
  fix.altM = keepKnownValue(fix.altM, -MAX_CHANNEL_VALUE);
  fix.speedMps = keepKnownValue(fix.speedMps, 0);
  fix.accuracyM = keepKnownValue(fix.accuracyM, 0);
  fix.hr = keepKnownValue(fix.hr, 1);
  fix.cadence = keepKnownValue(fix.cadence, 0);
  fix.powerW = keepKnownValue(fix.powerW, 0);
}

/** Some writers fill the channel of an absent sensor with zeros. */
export function clearZeroChannels(fixes: Fix[]): void {
  for (const channel of CHANNELS) {
    const isAbsent = fixes.every((fix) => fix[channel] === null);
    if (isAbsent || fixes.some((fix) => fix[channel])) continue;
    for (const fix of fixes) fix[channel] = null;
  }
}

/** Keeps the points that have a time and a position, and rounds them. Modifies `points`. */
export function toFixes(points: FilePoint[]): Fix[] {
  const located: Fix[] = [];
  let isAfterPause = false;
  let previous: FilePoint | undefined;
  let lastFix: Fix | undefined;
  for (const point of points) {
    isAfterPause ||= point.isAfterPause;
    if (previous?.t === point.t && !hasPosition(previous))
      fillChannels(point, previous);
    previous = point;

    if (isFix(point)) {
      point.isAfterPause = isAfterPause && lastFix !== undefined;
      isAfterPause = false;
      located.push(point);
      lastFix = point;
    } else if (lastFix?.t === point.t) {
      fillChannels(lastFix, point);
    }
  }

  for (const fix of located) clearPlaceholders(roundFixInPlace(fix));
  return located;
}
