import { METRIC_COLORS } from '@/constants/themes';
import { getRoutePointAt } from '@/lib/drawing/route';
import type { MapMarker } from '@/types/map';
import type { Route } from '@/types/report';

/** The marker of a chart's cursor, or none while `distanceM` is null. */
export function getCursorMarkers(
  route: Route,
  distanceM: number | null,
): MapMarker[] {
  const point = distanceM !== null && getRoutePointAt(route, distanceM);
  return point ? [{ ...point, id: 'cursor', color: METRIC_COLORS.time }] : [];
}
