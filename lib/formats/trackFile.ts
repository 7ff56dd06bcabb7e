import { isValidPosition } from '@/lib/analysis/geometry';
import type { Fix } from '@/types/track';

/** A point as the file has it: unrounded, and possibly without a time or a position. */
export interface FilePoint extends Omit<Fix, 't' | 'lat' | 'lon'> {
  t: number | null;
  lat: number | null;
  lon: number | null;
}

/** A GPX track or route, a TCX activity or course, or a FIT session. */
export interface FileTrack {
  name: string | null;
  /** The file's own label, such as "Biking" or "trail_running". */
  sport: string | null;
  /** A route or course. Its times, if any, were not recorded. */
  isPlanned: boolean;
  points: FilePoint[];
  /** The `rideSettings` element of a GPX file that Wheelwake wrote. */
  settingsAttributes?: Record<string, string | null>;
}

/** What every format is read into, before it is interpreted as a ride or a course. */
export interface TrackFile {
  tracks: FileTrack[];
  utcOffsetMinutes: number | null;
  isTruncatedXml?: boolean;
}

const MIN_PAUSE_MS = 10_000;
/** Up to this, `roundFix` makes a coordinate 0. */
const MAX_ZERO_DEG = 5e-8;

export const createFilePoint = (): FilePoint => ({
  t: null,
  lat: null,
  lon: null,
  altM: null,
  speedMps: null,
  accuracyM: null,
  hr: null,
  cadence: null,
  powerW: null,
  isAfterPause: false,
});

/** Devices without a satellite fix write 0, 0 or a value out of range. */
export const hasPosition = (point: FilePoint) =>
  isValidPosition(point) &&
  (Math.abs(point.lat) > MAX_ZERO_DEG || Math.abs(point.lon) > MAX_ZERO_DEG);

/**
 * Appends the first point of a segment. Files also start a segment at each lap, so the break is a
 * pause only if it lasts longer than `MIN_PAUSE_MS` and than twice the sampling interval before it.
 */
export function appendSegmentStart(points: FilePoint[], point: FilePoint) {
  const lastT = points.at(-1)?.t ?? null;
  if (lastT !== null && point.t !== null) {
    const intervalMs = lastT - (points.at(-2)?.t ?? lastT);
    const samplingMs = points.at(-1)?.isAfterPause ? 0 : intervalMs;
    point.isAfterPause ||=
      point.t - lastT > Math.max(MIN_PAUSE_MS, 2 * samplingMs);
  }
  points.push(point);
}
