import { extent } from 'd3-array';
import { line } from 'd3-shape';

import { wrapLongitude } from '@/lib/analysis/geometry';
import type { Box, Point } from '@/lib/drawing/geometry';
import type { LatLon } from '@/types/track';

const METRES_PER_DEGREE = 111_195;
/** Limits the zoom, so that GPS drift around one spot does not fill the map. */
const MIN_SPAN_M = 150;

export interface Bounds {
  center: LatLon;
  latSpan: number;
  lonSpan: number;
}

export interface Projection {
  metresPerPoint: number;
  project(position: LatLon): Point;
  /** SVG path data, with one subpath for each line. */
  createPath(lines: LatLon[][]): string;
}

const getMetresPerLonDegree = (lat: number) =>
  METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

/** Longitudes are measured from the first position, so the bounds can cross the antimeridian. */
export function computeBounds(lines: LatLon[][]): Bounds {
  const positions = lines.flat();
  const originLon = positions[0]?.lon ?? 0;
  const [south = 0, north = 0] = extent(positions, ({ lat }) => lat);
  const [west = 0, east = 0] = extent(positions, ({ lon }) =>
    wrapLongitude(lon - originLon),
  );
  const lat = (south + north) / 2;
  return {
    center: { lat, lon: wrapLongitude(originLon + (west + east) / 2) },
    latSpan: Math.max(north - south, MIN_SPAN_M / METRES_PER_DEGREE),
    lonSpan: Math.max(east - west, MIN_SPAN_M / getMetresPerLonDegree(lat)),
  };
}

/** An equirectangular projection, north up, that centres `lines` in `box`. */
export function fitProjection(lines: LatLon[][], box: Box): Projection {
  const { center, latSpan, lonSpan } = computeBounds(lines);
  const metresPerLonDegree = getMetresPerLonDegree(center.lat);
  const metresPerPoint = Math.max(
    (lonSpan * metresPerLonDegree) / box.width,
    (latSpan * METRES_PER_DEGREE) / box.height,
  );
  const getX = ({ lon }: LatLon) =>
    box.x +
    box.width / 2 +
    (wrapLongitude(lon - center.lon) * metresPerLonDegree) / metresPerPoint;
  const getY = ({ lat }: LatLon) =>
    box.y +
    box.height / 2 -
    ((lat - center.lat) * METRES_PER_DEGREE) / metresPerPoint;
  const createLine = line(getX, getY).digits(1);

  return {
    metresPerPoint,
    project: (position) => ({ x: getX(position), y: getY(position) }),
    createPath: (pathLines) =>
      pathLines.map((points) => createLine(points)).join(''),
  };
}
