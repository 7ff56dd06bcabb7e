import { getMetresPerDegree, wrapLongitude } from '@/lib/analysis/geometry';
import type { Polyline } from '@/lib/analysis/matching/polyline';
import { visitNearbyRuns } from '@/lib/analysis/matching/segmentTree';
import { clamp, divideOrZero } from '@/lib/analysis/numeric';
import type { LatLon } from '@/types/track';

/** Two approaches are separate passes if the line moves this much further away between them. */
export const MIN_PROMINENCE_M = 8;

/** How the offset from a position changes along the whole of a segment. */
const FALLING = -1;
const RISING = 1;
const NOT_MONOTONIC = 0;

/** A closest approach of a line to a position. */
export interface Pass {
  /** Along the line. */
  distanceM: number;
  /** From the position to the line. */
  offsetM: number;
}

const getLength = (x: number, y: number) => Math.sqrt(x * x + y * y);

/** The point nearest to `position` on the segment that starts at `row`, and the offset of that start. */
export function projectPosition(
  { lat, lon, distanceM }: Polyline,
  row: number,
  position: LatLon,
  scale: LatLon,
): Pass & { startOffsetM: number } {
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
    distanceM:
      distanceM[row] + fraction * (distanceM[row + 1] - distanceM[row]),
    offsetM: getLength(x + fraction * dx, y + fraction * dy),
    startOffsetM: getLength(x, y),
  };
}

/**
 * The segments between the two rows that can hold a pass, or the peak between two. It leaves out breaks, and the
 * inner segments of each run along which the offset only falls or only rises: nearly all, on a dense line.
 */
function findTurningRows(
  { lat, lon, distanceM }: Polyline,
  startRow: number,
  endRow: number,
  { lat: originLat, lon: originLon }: LatLon,
  scale: LatLon,
): number[] {
  const aspectRatio = scale.lon / scale.lat;
  const rows: number[] = [];
  let startX = wrapLongitude(lon[startRow] - originLon) * aspectRatio;
  let startY = lat[startRow] - originLat;
  let startSquare = startX * startX + startY * startY;
  let startM = distanceM[startRow];
  // No peak matters before the first pass or after the last, so the outer ends are left out too.
  let runTrend = FALLING;
  /** The index in `rows` of the run's last segment. */
  let runEndIndex = 0;
  for (let row = startRow + 1; row <= endRow; row++) {
    const x = wrapLongitude(lon[row] - originLon) * aspectRatio;
    const y = lat[row] - originLat;
    const square = x * x + y * y;
    const dotProduct = x * startX + y * startY;
    const endM = distanceM[row];
    let trend = NOT_MONOTONIC;
    if (endM > startM) {
      if (dotProduct > square) trend = FALLING;
      else if (dotProduct > startSquare) trend = RISING;
      if (trend === runTrend && trend !== NOT_MONOTONIC)
        rows[runEndIndex] = row - 1;
      else runEndIndex = rows.push(row - 1);
    }
    runTrend = trend;
    startX = x;
    startY = y;
    startSquare = square;
    startM = endM;
  }
  if (runTrend === RISING && rows.length > runEndIndex) rows.pop();
  return rows;
}

/** Each pass of `line` within `radiusM` of `position`, in order along the line. */
export function findPasses(
  line: Polyline,
  position: LatLon,
  radiusM: number,
): Pass[] {
  const scale = getMetresPerDegree(position.lat);
  const ranges: { startRow: number; endRow: number }[] = [];
  let lastRange: (typeof ranges)[number] | undefined;
  visitNearbyRuns(line, position, scale, radiusM, (startRow, endRow) => {
    if (lastRange?.endRow === startRow) lastRange.endRow = endRow;
    else ranges.push((lastRange = { startRow, endRow }));
  });

  const passes: Pass[] = [];
  ranges.forEach(({ startRow, endRow }) => {
    const rows = findTurningRows(line, startRow, endRow, position, scale);
    let passOffsetM = 0;
    /** The largest offset since the newest pass. */
    let peakOffsetM = Infinity;
    for (let index = 0; index < rows.length; index++) {
      const { distanceM, offsetM, startOffsetM } = projectPosition(
        line,
        rows[index],
        position,
        scale,
      );
      if (offsetM > radiusM) {
        peakOffsetM = Infinity;
        continue;
      }
      if (startOffsetM > peakOffsetM) peakOffsetM = startOffsetM;
      if (peakOffsetM < Math.max(passOffsetM, offsetM) + MIN_PROMINENCE_M) {
        if (offsetM >= passOffsetM) continue;
        passes.pop();
      }
      passes.push({ distanceM, offsetM });
      passOffsetM = peakOffsetM = offsetM;
    }
  });
  return passes;
}

/** Stops at the first segment in range, so a large `radiusM` costs no more than a small one. */
export function hasPass(
  line: Polyline,
  position: LatLon,
  radiusM: number,
): boolean {
  const scale = getMetresPerDegree(position.lat);
  return visitNearbyRuns(line, position, scale, radiusM, (startRow, endRow) => {
    for (let row = startRow; row < endRow; row++) {
      if (
        line.distanceM[row + 1] > line.distanceM[row] &&
        projectPosition(line, row, position, scale).offsetM <= radiusM
      )
        return true;
    }
    return false;
  });
}
