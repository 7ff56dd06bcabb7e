import { range, sort } from 'd3-array';

import { getMetresPerDegree, wrapLongitude } from '@/lib/analysis/geometry';
import { clamp, divideOrZero } from '@/lib/analysis/numeric';
import type { CoursePoint } from '@/types/course';

/** Bounds the quadratic worst case of Douglas-Peucker, which identical laps approach. */
const MAX_SPAN_POINT_COUNT = 512;

/** The point between two indexes that is furthest from their chord, in three dimensions. */
function findFurthestPoint(
  points: readonly CoursePoint[],
  startIndex: number,
  endIndex: number,
) {
  const start = points[startIndex];
  const scale = getMetresPerDegree(start.lat);
  const getVectorM = ({ lat, lon, altM }: CoursePoint) => [
    wrapLongitude(lon - start.lon) * scale.lon,
    (lat - start.lat) * scale.lat,
    altM === null || start.altM === null ? 0 : altM - start.altM,
  ];
  const [dx, dy, dz] = getVectorM(points[endIndex]);
  let furthest = { index: (startIndex + endIndex) >> 1, errorM: 0 };
  for (let index = startIndex + 1; index < endIndex; index++) {
    const [x, y, z] = getVectorM(points[index]);
    const fraction = clamp(
      divideOrZero(x * dx + y * dy + z * dz, dx * dx + dy * dy + dz * dz),
      0,
      1,
    );
    const errorM = Math.hypot(
      x - fraction * dx,
      y - fraction * dy,
      z - fraction * dz,
    );
    if (errorM > furthest.errorM) furthest = { index, errorM };
  }
  return furthest;
}

/** Keeps both ends and the points that matter most to the line and its profile, by Douglas-Peucker. */
export function simplifyCoursePoints(
  points: readonly CoursePoint[],
  maxPointCount: number,
): CoursePoint[] {
  if (points.length <= maxPointCount) return [...points];
  const errorsM = new Float64Array(points.length).fill(Infinity);
  const spans = [[0, points.length - 1]];
  for (const [startIndex, endIndex] of spans) {
    if (endIndex - startIndex < 2) continue;
    const furthest = findFurthestPoint(points, startIndex, endIndex);
    const index =
      endIndex - startIndex > MAX_SPAN_POINT_COUNT
        ? (startIndex + endIndex) >> 1
        : furthest.index;
    errorsM[index] = Math.min(
      index === furthest.index ? furthest.errorM : Number.MAX_VALUE,
      errorsM[startIndex],
      errorsM[endIndex],
    );
    spans.push([startIndex, index], [index, endIndex]);
  }
  const keptIndexes = new Set(
    sort(range(points.length), (index) => -errorsM[index]).slice(
      0,
      maxPointCount,
    ),
  );
  return points.filter((_, index) => keptIndexes.has(index));
}
