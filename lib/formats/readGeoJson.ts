// The classic build probes eval, which the web pages' CSP forbids.
import * as z from 'zod/mini';

import { isValidPosition } from '@/lib/analysis/geometry';
import { RideFileError } from '@/lib/formats/RideFileError';
import {
  createFilePoint,
  type FileTrack,
  type TrackFile,
} from '@/lib/formats/trackFile';

const MAX_NESTING_DEPTH = 8;

const objectSchema = z.object({
  type: z.string(),
  properties: z.catch(z.nullish(z.object({ name: z.string() })), null),
  features: z.optional(z.array(z.unknown())),
  geometries: z.optional(z.array(z.unknown())),
  geometry: z.optional(z.unknown()),
  coordinates: z.optional(z.unknown()),
});

const linesSchema = z.array(
  z.array(
    z.tuple([z.number(), z.number(), z.nullish(z.number())], z.unknown()),
  ),
);

function readLines(coordinates: unknown, name: string | null): FileTrack[] {
  return linesSchema.parse(coordinates).map((line) => ({
    name,
    sport: null,
    isPlanned: true,
    points: line.map(([lon, lat, altM = null]) => {
      if (!isValidPosition({ lat, lon })) {
        throw new RideFileError(
          'malformedGeoJson',
          `The position [${lon}, ${lat}] is out of range. GeoJSON needs longitude, then latitude, in degrees (WGS 84).`,
        );
      }
      return { ...createFilePoint(), lat, lon, altM };
    }),
  }));
}

function findTracks(
  value: unknown,
  parentName: string | null,
  depth: number,
): FileTrack[] {
  if (!value || depth > MAX_NESTING_DEPTH) return [];
  const { type, properties, features, geometries, geometry, coordinates } =
    objectSchema.parse(value);
  const name = properties?.name.trim() || parentName;
  if (type === 'LineString') return readLines([coordinates], name);
  if (type === 'MultiLineString') return readLines(coordinates, name);
  return (features ?? geometries ?? [geometry]).flatMap((child) =>
    findTracks(child, name, depth + 1),
  );
}

/** One track for each line. Points and polygons, such as rest stops and car parks, are left out. */
export function readGeoJson(text: string): TrackFile {
  try {
    return {
      tracks: findTracks(JSON.parse(text), null, 0),
      utcOffsetMinutes: null,
    };
  } catch (error) {
    if (error instanceof SyntaxError)
      throw new RideFileError(
        'malformedGeoJson',
        `The file is not valid JSON: ${error.message.replace(/\s+/g, ' ')}`,
      );
    if (error instanceof z.core.$ZodError) {
      throw new RideFileError(
        'malformedGeoJson',
        'The file is not valid GeoJSON. Each object needs a "type", and each position a longitude and a latitude as numbers.',
      );
    }
    throw error;
  }
}
