import { getMetresPerDegree, wrapLongitude } from '@/lib/analysis/geometry';
import { clamp, divideOrZero } from '@/lib/analysis/numeric';
import type { LatLon } from '@/types/track';

/** `distanceM` never decreases. Two rows with the same distance are a break in the line. */
export interface Polyline {
  lat: Float64Array;
  lon: Float64Array;
  distanceM: Float64Array;
}

/** Leaves out the inner positions of each stop, so that a query near one costs no more than elsewhere. */
export function createPolyline(
  positions: readonly LatLon[],
  distancesM: ArrayLike<number>,
): Polyline {
  const rows: number[] = [];
  for (let row = 0; row < positions.length; row++) {
    if (row === 0 || distancesM[row - 1] !== distancesM[row + 1])
      rows.push(row);
  }
  return {
    lat: new Float64Array(rows.map((row) => positions[row].lat)),
    lon: new Float64Array(rows.map((row) => positions[row].lon)),
    distanceM: new Float64Array(rows.map((row) => distancesM[row])),
  };
}

function locateDistance(distancesM: Float64Array, distanceM: number) {
  // A ghost race does this four times for each fix, and d3's bisectLeft makes a call for each comparison.
  let endRow = distancesM.length - 1;
  for (let lowRow = 0; lowRow < endRow;) {
    const middleRow = (lowRow + endRow) >> 1;
    if (distancesM[middleRow] < distanceM) lowRow = middleRow + 1;
    else endRow = middleRow;
  }
  const startRow = Math.max(0, endRow - 1);
  const fraction = divideOrZero(
    distanceM - distancesM[startRow],
    distancesM[endRow] - distancesM[startRow],
  );
  return { startRow, endRow, fraction: clamp(fraction, 0, 1) };
}

/** The value of `column` where the non-empty `distancesM` first reaches `distanceM`. */
export function getValueAt(
  distancesM: Float64Array,
  column: Float64Array,
  distanceM: number,
): number {
  const { startRow, endRow, fraction } = locateDistance(
    distancesM,
    Math.min(distanceM, distancesM[distancesM.length - 1]),
  );
  return column[startRow] + fraction * (column[endRow] - column[startRow]);
}

/** `distanceM` is clamped to the non-empty `line`. */
export function getPositionAt(line: Polyline, distanceM: number): LatLon {
  const { lat, lon } = line;
  const { startRow, endRow, fraction } = locateDistance(
    line.distanceM,
    distanceM,
  );
  return {
    lat: lat[startRow] + fraction * (lat[endRow] - lat[startRow]),
    lon: wrapLongitude(
      lon[startRow] + fraction * wrapLongitude(lon[endRow] - lon[startRow]),
    ),
  };
}

/** The direction of the chord between two distances, clockwise from north. */
export function getBearingRad(
  line: Polyline,
  startM: number,
  endM: number,
): number {
  const from = getPositionAt(line, startM);
  const to = getPositionAt(line, endM);
  const scale = getMetresPerDegree(from.lat);
  return Math.atan2(
    wrapLongitude(to.lon - from.lon) * scale.lon,
    (to.lat - from.lat) * scale.lat,
  );
}
