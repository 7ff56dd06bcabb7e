import { range } from 'd3-array';

import { getMetresPerDegree } from '@/lib/analysis/geometry';
import { CLIMB_MATCH_RADIUS_M } from '@/lib/analysis/log/climbAttempts';
import { getPositionAt, type Polyline } from '@/lib/analysis/matching/polyline';
import { getTotal } from '@/lib/analysis/numeric';
import { getRoutePointAt } from '@/lib/drawing/route';
import type { SegmentDefinition, SegmentKind } from '@/types/log';

// A coarse grid finds the few segments that a ride can match, and the reverse, without reading their lines.

const CELLS_PER_DEGREE = 250;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
const STEP_M = 100;
const MARGIN_M = CLIMB_MATCH_RADIUS_M + STEP_M;
/** Bounds the number of columns near a pole. */
const MAX_MARGIN_DEGREES = 0.1;
const ROUTE_SAMPLE_COUNT = 20;

/** A ride that matches a segment passes the cells of at least this many of the segment's samples. */
export const MIN_SAMPLE_COUNTS: Record<SegmentKind, number> = {
  climb: 2,
  route: 13,
};

const getRow = (lat: number) => Math.floor((lat + 90) * CELLS_PER_DEGREE);
const getColumn = (lon: number) => Math.floor((lon + 360) * CELLS_PER_DEGREE);
const getCell = (row: number, column: number) =>
  row * COLUMN_COUNT + (column % COLUMN_COUNT);

/** Includes every cell within the match radius of `line`. */
export function computeLineCells(line: Polyline): number[] {
  const cells = new Set<number>();
  for (const distanceM of range(0, getTotal(line.distanceM), STEP_M)) {
    const { lat, lon } = getPositionAt(line, distanceM);
    const scale = getMetresPerDegree(lat);
    const latMargin = MARGIN_M / scale.lat;
    const lonMargin = Math.min(MARGIN_M / scale.lon, MAX_MARGIN_DEGREES);
    const lastRow = getRow(lat + latMargin);
    const lastColumn = getColumn(lon + lonMargin);
    for (let row = getRow(lat - latMargin); row <= lastRow; row++)
      for (
        let column = getColumn(lon - lonMargin);
        column <= lastColumn;
        column++
      )
        cells.add(getCell(row, column));
  }
  return [...cells];
}

/** The cell of each end of a climb, or of equally spaced points of a route. */
export function computeSampleCells({
  kind,
  geometry,
  view,
}: SegmentDefinition): number[] {
  const samples =
    kind === 'climb'
      ? [geometry.start, geometry.end]
      : range(0.5, ROUTE_SAMPLE_COUNT).flatMap(
          (index) =>
            getRoutePointAt(
              view.route,
              (geometry.lengthM * index) / ROUTE_SAMPLE_COUNT,
            ) ?? [],
        );
  return samples.map(({ lat, lon }) => getCell(getRow(lat), getColumn(lon)));
}
