import { getMetresPerDegree, wrapLongitude } from '@/lib/analysis/geometry';
import type { Polyline } from '@/lib/analysis/matching/polyline';
import { memoizeByIdentity } from '@/lib/analysis/memoize';
import { clamp, divideOrZero } from '@/lib/analysis/numeric';
import type { LatLon } from '@/types/track';

const SEGMENTS_PER_LEAF = 8;

/**
 * Bounding boxes of runs of consecutive segments, as a binary heap with its root at index 1. Unlike
 * an R-tree it needs no sorting, and yields segments in order. Longitudes are relative to row 0.
 */
const getTree = memoizeByIdentity(({ lat, lon }: Polyline) => {
  let leafCount = 1;
  while (leafCount * SEGMENTS_PER_LEAF < lat.length) leafCount *= 2;

  function computeMaxima(getValue: (row: number) => number) {
    const maxima = new Float64Array(2 * leafCount).fill(-Infinity);
    for (let row = 0; row < lat.length; row++) {
      const value = getValue(row);
      const leaf = leafCount + Math.floor(row / SEGMENTS_PER_LEAF);
      maxima[leaf] = Math.max(maxima[leaf], value);
      if (row > 0 && row % SEGMENTS_PER_LEAF === 0)
        maxima[leaf - 1] = Math.max(maxima[leaf - 1], value);
    }
    for (let node = leafCount - 1; node > 0; node--)
      maxima[node] = Math.max(maxima[2 * node], maxima[2 * node + 1]);
    return maxima;
  }

  return {
    leafCount,
    north: computeMaxima((row) => lat[row]),
    south: computeMaxima((row) => -lat[row]),
    east: computeMaxima((row) => wrapLongitude(lon[row] - lon[0])),
    west: computeMaxima((row) => wrapLongitude(lon[0] - lon[row])),
  };
});

/** The point of a segment that is nearest to a position. */
interface SegmentProjection {
  /** The segment's first row. */
  row: number;
  distanceM: number;
  offsetM: number;
  /** From the position to the segment's first point. */
  startOffsetM: number;
}

const getLength = (x: number, y: number) => Math.sqrt(x * x + y * y);

function projectPosition(
  { lat, lon, distanceM }: Polyline,
  row: number,
  position: LatLon,
  scale: LatLon,
): SegmentProjection {
  const x = wrapLongitude(lon[row] - position.lon) * scale.lon;
  const y = (lat[row] - position.lat) * scale.lat;
  const dx = wrapLongitude(lon[row + 1] - lon[row]) * scale.lon;
  const dy = (lat[row + 1] - lat[row]) * scale.lat;
  const fraction = clamp(
    divideOrZero(-x * dx - y * dy, dx * dx + dy * dy),
    0,
    1,
  );
  return {
    row,
    distanceM:
      distanceM[row] + fraction * (distanceM[row + 1] - distanceM[row]),
    offsetM: getLength(x + fraction * dx, y + fraction * dy),
    startOffsetM: getLength(x, y),
  };
}

/** Projects `position` on the first `maxCount` segments within `radiusM`, in order along the line. */
export function findProjections(
  line: Polyline,
  position: LatLon,
  radiusM: number,
  maxCount = Infinity,
): SegmentProjection[] {
  const { leafCount, north, south, east, west } = getTree(line);
  const { distanceM } = line;
  const { lat } = position;
  const lon = wrapLongitude(position.lon - line.lon[0]);
  const scale = getMetresPerDegree(lat);
  const isBoxInRange = (node: number) =>
    getLength(
      Math.max(0, lon - east[node], -lon - west[node]) * scale.lon,
      Math.max(0, lat - north[node], -lat - south[node]) * scale.lat,
    ) <= radiusM;

  const projections: SegmentProjection[] = [];
  for (const stack = [1]; stack.length > 0;) {
    const node = stack.pop()!;
    if (!isBoxInRange(node)) continue;
    if (node < leafCount) {
      stack.push(2 * node + 1, 2 * node);
      continue;
    }
    const startRow = (node - leafCount) * SEGMENTS_PER_LEAF;
    const endRow = Math.min(startRow + SEGMENTS_PER_LEAF, distanceM.length - 1);
    for (let row = startRow; row < endRow; row++) {
      if (distanceM[row + 1] === distanceM[row]) continue;
      const projection = projectPosition(line, row, position, scale);
      if (projection.offsetM <= radiusM) projections.push(projection);
      if (projections.length === maxCount) return projections;
    }
  }
  return projections;
}
