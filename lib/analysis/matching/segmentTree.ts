import { wrapLongitude } from '@/lib/analysis/geometry';
import type { Polyline } from '@/lib/analysis/matching/polyline';
import { memoizeByIdentity } from '@/lib/analysis/memoize';
import { clamp } from '@/lib/analysis/numeric';
import type { LatLon } from '@/types/track';

const SEGMENTS_PER_LEAF = 8;

/** The range of `values` under each node. A leaf includes the first row of the next, where its last segment ends. */
function computeBounds(values: Float64Array, leafCount: number) {
  const minima = new Float64Array(2 * leafCount).fill(Infinity);
  const maxima = new Float64Array(2 * leafCount).fill(-Infinity);
  for (let start = 0; start < values.length; start += SEGMENTS_PER_LEAF) {
    const end = Math.min(start + SEGMENTS_PER_LEAF, values.length - 1);
    let min = Infinity;
    let max = -Infinity;
    for (let row = start; row <= end; row++) {
      const value = values[row];
      if (value < min) min = value;
      if (value > max) max = value;
    }
    minima[leafCount + start / SEGMENTS_PER_LEAF] = min;
    maxima[leafCount + start / SEGMENTS_PER_LEAF] = max;
  }
  for (let node = leafCount - 1; node > 0; node--) {
    minima[node] = Math.min(minima[2 * node], minima[2 * node + 1]);
    maxima[node] = Math.max(maxima[2 * node], maxima[2 * node + 1]);
  }
  return [minima, maxima];
}

/**
 * Bounding boxes of runs of consecutive segments, as a binary heap with its root at index 1. Unlike
 * an R-tree it needs no sorting, and yields segments in order. Longitudes are relative to row 0.
 */
const getTree = memoizeByIdentity(({ lat, lon }: Polyline) => {
  let leafCount = 1;
  while (leafCount * SEGMENTS_PER_LEAF < lat.length) leafCount *= 2;
  const [south, north] = computeBounds(lat, leafCount);
  const [west, east] = computeBounds(
    lon.map((value) => wrapLongitude(value - lon[0])),
    leafCount,
  );
  return { leafCount, south, north, west, east };
});

/**
 * Visits, in order along the line, short runs of rows that hold every segment within `radiusM` of `position`.
 * `scale` is the metres per degree there. It stops, and returns true, once `visitRun` returns true.
 */
export function visitNearbyRuns(
  line: Polyline,
  position: LatLon,
  scale: LatLon,
  radiusM: number,
  visitRun: (startRow: number, endRow: number) => boolean | void,
): boolean {
  const { leafCount, south, north, west, east } = getTree(line);
  const lastRow = line.lat.length - 1;
  const { lat } = position;
  const lon = wrapLongitude(position.lon - line.lon[0]);
  const minLat = lat - radiusM / scale.lat;
  const maxLat = lat + radiusM / scale.lat;
  const minLon = lon - radiusM / scale.lon;
  const maxLon = lon + radiusM / scale.lon;

  for (let node = 1; ;) {
    // Comparisons with the square around the radius are cheap, and only a leaf needs the true distance.
    if (
      north[node] >= minLat &&
      south[node] <= maxLat &&
      east[node] >= minLon &&
      west[node] <= maxLon
    ) {
      if (node < leafCount) {
        node *= 2;
        continue;
      }
      const x = (clamp(lon, west[node], east[node]) - lon) * scale.lon;
      const y = (clamp(lat, south[node], north[node]) - lat) * scale.lat;
      const startRow = (node - leafCount) * SEGMENTS_PER_LEAF;
      if (
        x * x + y * y <= radiusM * radiusM &&
        visitRun(startRow, Math.min(startRow + SEGMENTS_PER_LEAF, lastRow))
      )
        return true;
    }
    // Depth first: up past every right child, then across to the sibling.
    while (node & 1) node >>= 1;
    if (node === 0) return false;
    node++;
  }
}
