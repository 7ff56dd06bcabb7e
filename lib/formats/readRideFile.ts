import { classifySport } from '@/lib/formats/classifySport';
import { assertRideDuration } from '@/lib/formats/limits';
import { readTrackFile } from '@/lib/formats/readTrackFile';
import { RideFileError } from '@/lib/formats/RideFileError';
import { toFixes } from '@/lib/formats/toFixes';
import {
  appendSegmentStart,
  type FileTrack,
  hasPosition,
  type FilePoint,
} from '@/lib/formats/trackFile';
import type { RideFile } from '@/types/track';

/** A track of unknown sport counts as a ride, unless it is a leg beside one of a known sport. */
function selectRideTracks(tracks: FileTrack[]): FileTrack[] {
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

  const otherSport = recorded.find(
    ({ sport }) => classifySport(sport) === 'other',
  )?.sport;
  if (otherSport) {
    throw new RideFileError(
      'otherSport',
      `The file's sport is ${otherSport.toLowerCase().replaceAll('_', ' ')}, not cycling.`,
    );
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

/**
 * Reads the cycling part of a GPX, TCX or FIT file, plain or gzipped. Fixes keep the file's order
 * and are not cleaned. Throws `RideFileError` for a file that holds no ride.
 */
export function readRideFile(fileName: string, bytes: Uint8Array): RideFile {
  const file = readTrackFile(bytes, () => {
    throw new RideFileError(
      'unsupportedFormat',
      `"${fileName}" is not a ride file: expected FIT, or GPX or TCX in UTF-8.`,
    );
  });
  const tracks = selectRideTracks(file.tracks).sort(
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
      'The file has no usable timestamps. A ride needs an ISO 8601 time at each point.',
    );
  }
  assertRideDuration(fixes);
  return {
    name: tracks[0].name,
    utcOffsetMinutes: file.utcOffsetMinutes,
    fixes,
  };
}
