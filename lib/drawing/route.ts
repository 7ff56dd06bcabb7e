import { bisector, extent, range, tickStep } from 'd3-array';

import { wrapLongitude } from '@/lib/analysis/geometry';
import { QUANTITIES } from '@/lib/text/quantities';
import type { DistanceRange } from '@/types/map';
import type { Units } from '@/types/profile';
import type { Route, RoutePoint } from '@/types/report';

const distanceBisector = bisector((point: RoutePoint) => point.distanceM);

function getLinePointAt(line: RoutePoint[], distanceM: number): RoutePoint {
  const index = distanceBisector.left(line, distanceM, 0, line.length - 1);
  const next = line[index];
  if (index === 0 || next.distanceM <= distanceM) return next;

  const previous = line[index - 1];
  const fraction =
    (distanceM - previous.distanceM) / (next.distanceM - previous.distanceM);
  const lonDelta = wrapLongitude(next.lon - previous.lon);
  return {
    lat: previous.lat + (next.lat - previous.lat) * fraction,
    lon: wrapLongitude(previous.lon + lonDelta * fraction),
    gradePct: next.gradePct,
    distanceM,
  };
}

/** Interpolates along the route, never across a pause. Returns null only for an empty route. */
export function getRoutePointAt(
  route: Route,
  distanceM: number,
): RoutePoint | null {
  const lines = route.filter((line) => line.length > 0);
  const line =
    lines.find((points) => points[points.length - 1].distanceM >= distanceM) ??
    lines.at(-1);
  return line ? getLinePointAt(line, distanceM) : null;
}

/** Null if the route has no length, and so no line to draw. */
export function getRouteRange(route: Route): DistanceRange | null {
  const [startDistanceM = 0, endDistanceM = 0] = extent(
    route.flat(),
    ({ distanceM }) => distanceM,
  );
  return endDistanceM > startDistanceM
    ? { startDistanceM, endDistanceM }
    : null;
}

/** The part of a non-empty `line` in the range. Returns `line` itself if all of it is in range. */
export function sliceLine(
  line: RoutePoint[],
  { startDistanceM, endDistanceM }: DistanceRange,
): RoutePoint[] {
  const firstM = line[0].distanceM;
  const lastM = line[line.length - 1].distanceM;
  if (firstM >= startDistanceM && lastM <= endDistanceM) return line;
  if (lastM <= startDistanceM || firstM >= endDistanceM) return [];
  return [
    getLinePointAt(line, startDistanceM),
    ...line.slice(
      distanceBisector.right(line, startDistanceM, 1),
      distanceBisector.left(line, endDistanceM, 0, line.length - 1),
    ),
    getLinePointAt(line, endDistanceM),
  ];
}

/** About `targetCount` round distances, counted from the start of the range. */
export function computeDistanceTicks(
  { startDistanceM, endDistanceM }: DistanceRange,
  units: Units,
  targetCount: number,
): { distanceM: number; label: string }[] {
  const { factor } = QUANTITIES.distance[units];
  const length = (endDistanceM - startDistanceM) * factor;
  if (length <= 1) return [];
  const step = Math.max(1, tickStep(0, length, targetCount));
  return range(step, length, step).map((value) => ({
    distanceM: startDistanceM + value / factor,
    label: String(value),
  }));
}
