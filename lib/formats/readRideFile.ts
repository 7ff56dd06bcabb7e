import { classifySport, isElectricSport } from '@/lib/formats/classifySport';
import { assertRideDuration } from '@/lib/formats/limits';
import { createTrackFileParser } from '@/lib/formats/readTrackFile';
import { RideFileError } from '@/lib/formats/RideFileError';
import { parseRideSettings } from '@/lib/formats/rideSettings';
import {
  mapResult,
  parseBytes,
  type StreamParser,
} from '@/lib/formats/streamParser';
import { clearZeroChannels, toFixes } from '@/lib/formats/toFixes';
import {
  appendSegmentStart,
  type FileTrack,
  hasPosition,
  type FilePoint,
  type TrackFile,
} from '@/lib/formats/trackFile';
import type { PortableRide } from '@/types/files';

const MAX_SPORT_LENGTH = 40;

function assertNotOtherSport(sport: string | null): void {
  if (!sport || classifySport(sport) !== 'other') return;
  throw new RideFileError(
    'otherSport',
    `The file's sport is ${sport.slice(0, MAX_SPORT_LENGTH).toLowerCase().replaceAll('_', ' ')}, not cycling.`,
  );
}

/** A track of unknown sport counts as a ride, unless it is a leg beside one of a known sport. */
function selectRideTracks(
  tracks: FileTrack[],
  listedSport: string | null,
): FileTrack[] {
  const recorded = tracks.filter(
    (track) => !track.isPlanned && track.points.length > 0,
  );
  if (recorded.length === 0 && tracks.some((track) => track.isPlanned)) {
    throw new RideFileError(
      'plannedRoute',
      'The file is a planned route with no recorded times, not a ride.',
    );
  }

  const cycling = recorded.filter(
    ({ sport }) => classifySport(sport) === 'cycling',
  );
  if (cycling.length > 0) return cycling;

  if (classifySport(listedSport) !== 'cycling') {
    for (const { sport } of recorded) assertNotOtherSport(sport);
  }
  return recorded;
}

const getStartT = ({ points }: FileTrack) =>
  points.find(({ t }) => t !== null)?.t ?? 0;

function joinTracks(tracks: FileTrack[]): FilePoint[] {
  const joined: FilePoint[] = [];
  for (const { points } of tracks) {
    appendSegmentStart(joined, points[0]);
    for (let index = 1; index < points.length; index++)
      joined.push(points[index]);
  }
  return joined;
}

function extractRide(
  file: TrackFile,
  listedSport: string | null,
): PortableRide {
  const tracks = selectRideTracks(file.tracks, listedSport).sort(
    (a, b) => getStartT(a) - getStartT(b),
  );
  const points = joinTracks(tracks);
  if (!points.some(hasPosition)) {
    throw new RideFileError('noPositions', 'The file has no GPS positions.');
  }

  const fixes = toFixes(points);
  // Route planners that must write a time give every point the same one.
  if (fixes.length !== 1 && fixes.every(({ t }) => t === fixes[0].t)) {
    throw new RideFileError(
      'noTimestamps',
      'The file has no usable timestamps. A ride needs a date and time at each point, such as 2026-06-14T08:00:00Z.',
    );
  }
  assertRideDuration(fixes);

  const { name, sport, settingsAttributes } = tracks[0];
  if (!settingsAttributes) clearZeroChannels(fixes);
  return {
    name,
    utcOffsetMinutes: file.utcOffsetMinutes,
    fixes,
    // A motor's watts would be estimated as the rider's.
    ...([listedSport, sport].some(isElectricSport) && { isExcluded: true }),
    ...(settingsAttributes &&
      parseRideSettings(settingsAttributes, fixes.length)),
  };
}

/**
 * Reads the cycling part of a GPX, TCX or FIT file, plain or gzipped. Fixes keep the file's order
 * and are not cleaned. Throws `RideFileError` for a file that holds no ride.
 *
 * `listedSport` comes from an archive's activity list, where the rider may have corrected it.
 */
export function createRideParser(
  listedSport: string | null = null,
): StreamParser<PortableRide> {
  assertNotOtherSport(listedSport);
  const parser = createTrackFileParser(() => {
    throw new RideFileError(
      'unsupportedFormat',
      'This is not a ride file. Wheelwake reads FIT, and GPX or TCX saved as UTF-8.',
    );
  });
  return mapResult(parser, (file) => extractRide(file, listedSport));
}

export function readRideFile(bytes: Uint8Array): PortableRide {
  return parseBytes(bytes, createRideParser());
}
