import { wrapLongitude } from '@/lib/analysis/geometry';
import type { Polyline } from '@/lib/analysis/matching/polyline';
import { memoizeByIdentity } from '@/lib/analysis/memoize';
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

/** Visits, in order, the first row of each segment that may lie within the radii (in degrees) of `centre`. */
export function visitSegments(
  line: Polyline,
  centre: LatLon,
  latRadius: number,
  lonRadius: number,
  visitRow: (row: number) => void,
): void {
  const { leafCount, north, south, east, west } = getTree(line);
  const { distanceM } = line;
  const { lat } = centre;
  const lon = wrapLongitude(centre.lon - line.lon[0]);

  for (const stack = [1]; stack.length > 0;) {
    const node = stack.pop()!;
    if (
      lat - latRadius > north[node] ||
      -lat - latRadius > south[node] ||
      lon - lonRadius > east[node] ||
      -lon - lonRadius > west[node]
    )
      continue;
    if (node < leafCount) {
      stack.push(2 * node + 1, 2 * node);
      continue;
    }
    const startRow = (node - leafCount) * SEGMENTS_PER_LEAF;
    const endRow = Math.min(startRow + SEGMENTS_PER_LEAF, distanceM.length - 1);
    for (let row = startRow; row < endRow; row++)
      if (distanceM[row + 1] > distanceM[row]) visitRow(row);
  }
}
