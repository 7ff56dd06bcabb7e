import { getLatLon } from '@/lib/analysis/geometry';
import { simplifyRoute } from '@/lib/analysis/route';
import type { Route } from '@/types/report';
import type { LatLon } from '@/types/track';

export const MAX_THUMBNAIL_POINTS = 48;

export function createThumbnail(route: Route): LatLon[][] {
  return simplifyRoute(route, MAX_THUMBNAIL_POINTS, (point) => point).map(
    (line) => line.map(getLatLon),
  );
}
