import { pairs } from 'd3-array';

import { removeRepeatedPoints } from '@/lib/analysis/course/course';
import { getDistanceM } from '@/lib/analysis/geometry';
import { classifySport } from '@/lib/formats/classifySport';
import { readGeoJson } from '@/lib/formats/readGeoJson';
import { isJsonObject, readTrackFile } from '@/lib/formats/readTrackFile';
import { RideFileError } from '@/lib/formats/RideFileError';
import { createByteCollector, mapResult } from '@/lib/formats/streamParser';
import { type FileTrack, hasPosition } from '@/lib/formats/trackFile';
import type { CourseFile, CoursePoint } from '@/types/course';

const MAX_JOIN_DISTANCE_M = 500;
/** Values outside this range are markers for "unknown", such as -9999. */
const MIN_ALTITUDE_M = -450;
const MAX_ALTITUDE_M = 9000;

const createGeoJsonParser = () =>
  mapResult(createByteCollector(), (bytes) =>
    readGeoJson(new TextDecoder().decode(bytes)),
  );

function toCoursePoints({ points }: FileTrack): CoursePoint[] {
  // Planners without elevation data write 0 throughout.
  const hasElevation = points.some(({ altM }) => altM);
  return removeRepeatedPoints(
    points.filter(hasPosition).map(({ lat, lon, altM }) => ({
      lat: lat!,
      lon: lon!,
      altM:
        hasElevation &&
        altM !== null &&
        altM >= MIN_ALTITUDE_M &&
        altM <= MAX_ALTITUDE_M
          ? altM
          : null,
    })),
  );
}

function preferItems<Item>(
  items: Item[],
  isPreferred: (item: Item) => boolean,
): Item[] {
  return items.some(isPreferred) ? items.filter(isPreferred) : items;
}

const isJoined = (from: CoursePoint[], to: CoursePoint[]) =>
  getDistanceM(from[from.length - 1], to[0]) <= MAX_JOIN_DISTANCE_M;

const isLoop = (line: CoursePoint[]) =>
  isJoined(line, line) && line.some((point) => !isJoined([point], line));

/** Loops from one start also join end to end, but are usually an event's short and long routes. */
function assertSingleCourse(lines: CoursePoint[][]): void {
  if (lines.filter(isLoop).length < 2 && pairs(lines, isJoined).every(Boolean))
    return;
  throw new RideFileError(
    'severalCourses',
    `The file holds ${lines.length} separate routes. Export the course alone, as one line.`,
  );
}

/**
 * Reads the line and elevation of a GPX, TCX, FIT or GeoJSON file, plain or gzipped. The result
 * has at least 2 distinct points. Throws `RideFileError` for a file that holds no single course.
 */
export function readCourseFile(
  fileName: string,
  bytes: Uint8Array,
): CourseFile {
  const file = readTrackFile(bytes, (headText) => {
    if (isJsonObject(headText)) return createGeoJsonParser();
    throw new RideFileError(
      'unsupportedFormat',
      `"${fileName}" is not a course file: expected FIT, or GPX, TCX or GeoJSON in UTF-8.`,
    );
  });
  if (file.isTruncatedXml) {
    throw new RideFileError(
      'malformedXml',
      'The file is incomplete, so part of the course may be missing. Export it again.',
    );
  }
  const usableTracks = file.tracks
    .map((track) => ({ ...track, points: toCoursePoints(track) }))
    .filter(({ points }) => points.length > 1);
  if (usableTracks.length === 0) {
    throw new RideFileError(
      'noPositions',
      'The file has no course. It needs a track, route or line of at least two GPS positions.',
    );
  }

  // A route beside a track is the same course again, reduced to its turns.
  const tracks = preferItems(
    preferItems(usableTracks, ({ isPlanned }) => !isPlanned),
    ({ sport }) => classifySport(sport) === 'cycling',
  );
  const lines = tracks.map(({ points }) => points);
  assertSingleCourse(lines);
  return { name: tracks[0].name, points: removeRepeatedPoints(lines.flat()) };
}
