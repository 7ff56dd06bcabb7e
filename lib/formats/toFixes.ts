import { roundFix } from '@/lib/formats/roundFix';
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

const MAX_CHANNEL_MAGNITUDE = 100_000;

const isFix = (point: FilePoint): point is Fix =>
  point.t !== null && hasPosition(point);

/** Some apps write each sensor's reading as a point of its own, with the time of the position. */
function fillChannels(target: FilePoint, source: FilePoint): void {
  for (const channel of CHANNELS) target[channel] ??= source[channel];
}

/** Writers mark an unknown value with -1, or with their largest float. */
function clearPlaceholders(fixes: Fix[]): void {
  for (const fix of fixes) {
    for (const channel of CHANNELS) {
      if (Math.abs(fix[channel] ?? 0) > MAX_CHANNEL_MAGNITUDE)
        fix[channel] = null;
    }
    if ((fix.speedMps ?? 0) < 0) fix.speedMps = null;
    if ((fix.cadence ?? 0) < 0) fix.cadence = null;
    if ((fix.powerW ?? 0) < 0) fix.powerW = null;
    if ((fix.hr ?? 0) <= 0) fix.hr = null;
  }
}

/** Some writers fill the channel of an absent sensor with zeros. */
export function clearZeroChannels(fixes: Fix[]): void {
  for (const channel of CHANNELS) {
    if (fixes.some((fix) => fix[channel])) continue;
    for (const fix of fixes) fix[channel] = null;
  }
}

/** Keeps the points that have a time and a position, and rounds them. Modifies `points`. */
export function toFixes(points: FilePoint[]): Fix[] {
  const located: Fix[] = [];
  let isAfterPause = false;
  let previous: FilePoint | undefined;
  for (const point of points) {
    isAfterPause ||= point.isAfterPause;
    if (previous?.t === point.t && !hasPosition(previous))
      fillChannels(point, previous);
    previous = point;

    const lastFix = located.at(-1);
    if (isFix(point)) {
      point.isAfterPause = isAfterPause && lastFix !== undefined;
      isAfterPause = false;
      located.push(point);
    } else if (lastFix?.t === point.t) {
      fillChannels(lastFix, point);
    }
  }

  const fixes = located.map(roundFix);
  clearPlaceholders(fixes);
  return fixes;
}
