import { range, sort, sum } from 'd3-array';

import type { CleanTrack } from '@/lib/analysis/cleanTrack';
import { getDistanceM, wrapLongitude } from '@/lib/analysis/geometry';
import { roundTo } from '@/lib/analysis/numeric';
import type { Route } from '@/types/report';
import type { LatLon } from '@/types/track';

export const MAX_ROUTE_POINTS = 1000;
const MIN_MEAN_POINTS_PER_LINE = 5;

/** Twice the triangle's area in square degrees. Nearby triangles rank as they do in square metres. */
function getTriangleArea(a: LatLon, b: LatLon, c: LatLon): number {
  return Math.abs(
    wrapLongitude(b.lon - a.lon) * (c.lat - a.lat) -
      wrapLongitude(c.lon - a.lon) * (b.lat - a.lat),
  );
}

/** Largest-Triangle-Three-Buckets: keeps both ends, and the sharpest corner of each bucket between them. */
function simplifyLine<Point>(
  line: Point[],
  bucketCount: number,
  getPosition: (point: Point) => LatLon,
): Point[] {
  const lastIndex = line.length - 1;
  if (lastIndex - 1 <= bucketCount) return line;
  const getBucketStart = (bucket: number) =>
    Math.min(
      lastIndex,
      1 + Math.floor((bucket * (lastIndex - 1)) / bucketCount),
    );
  const points = [line[0]];
  for (let bucket = 0; bucket < bucketCount; bucket++) {
    const endIndex = getBucketStart(bucket + 1);
    const from = getPosition(points[bucket]);
    const to = getPosition(line[endIndex]);
    let cornerIndex = 0;
    let maxArea = -1;
    for (let index = getBucketStart(bucket); index < endIndex; index++) {
      const area = getTriangleArea(from, getPosition(line[index]), to);
      if (area <= maxArea) continue;
      maxArea = area;
      cornerIndex = index;
    }
    points.push(line[cornerIndex]);
  }
  return [...points, line[lastIndex]];
}

/** Closes the narrowest breaks, such as those of a unit that pauses at every traffic light. */
function limitLineCount<Point>(
  route: Point[][],
  maxLineCount: number,
  getPosition: (point: Point) => LatLon,
): Point[][] {
  if (route.length <= maxLineCount) return route;
  const getBreakWidthM = (index: number) =>
    getDistanceM(
      getPosition(route[index - 1].at(-1)!),
      getPosition(route[index][0]),
    );
  const widestBreaks = sort(
    range(1, route.length),
    (index) => -getBreakWidthM(index),
  ).slice(0, maxLineCount - 1);
  const starts = [0, ...sort(widestBreaks)];
  return starts.map((start, index) =>
    route.slice(start, starts[index + 1]).flat(),
  );
}

/** Reduces `route` to at most `maxPointCount` points, in linear time. */
export function simplifyRoute<Point>(
  route: Point[][],
  maxPointCount: number,
  getPosition: (point: Point) => LatLon,
): Point[][] {
  const lines = limitLineCount(
    route,
    Math.floor(maxPointCount / MIN_MEAN_POINTS_PER_LINE),
    getPosition,
  );
  const bucketsPerPoint =
    (maxPointCount - 2 * lines.length) / sum(lines, (line) => line.length);
  return lines.map((line) =>
    simplifyLine(line, Math.floor(bucketsPerPoint * line.length), getPosition),
  );
}

/** For each segment, its first row and the rows that add distance. */
function findLineRows(
  segment: Uint32Array,
  distanceM: Float64Array,
): number[][] {
  const lines: number[][] = [];
  for (let row = 0; row < distanceM.length; row++) {
    if (segment[row] === lines.length) lines.push([]);
    else if (distanceM[row] === distanceM[row - 1]) continue;
    lines[segment[row]].push(row);
  }
  return lines;
}

/** The ridden lines, without the drift at stops. A ride that never moved is a single point. */
export function createRoute({
  fixes,
  segment,
  distanceM,
  grade,
}: Pick<CleanTrack, 'segment' | 'distanceM' | 'grade'> & {
  fixes: readonly LatLon[];
}): Route {
  const lines = findLineRows(segment, distanceM);
  const riddenLines = lines.filter((line) => line.length > 1);
  const keptLines =
    riddenLines.length > 0
      ? simplifyRoute(riddenLines, MAX_ROUTE_POINTS, (row) => fixes[row])
      : lines.slice(-1);
  // Reports are stored as JSON, where further digits only take space.
  return keptLines.map((rows) =>
    rows.map((row) => ({
      lat: roundTo(fixes[row].lat, 6),
      lon: roundTo(fixes[row].lon, 6),
      distanceM: roundTo(distanceM[row], 1),
      gradePct: roundTo(100 * grade[row], 1),
    })),
  );
}
