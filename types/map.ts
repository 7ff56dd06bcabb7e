import type { Route } from '@/types/report';
import type { LatLon } from '@/types/track';
import type { Units } from '@/types/profile';

export interface DistanceRange {
  startDistanceM: number;
  endDistanceM: number;
}

export interface MapMarker extends LatLon {
  id: string;
  color: string;
  label?: string;
}

export interface RouteMapProps {
  route: Route;
  units: Units;
  height: number;
  accessibilityLabel: string;
  /** The route outside this range is dimmed, and start and finish move to its ends. */
  highlightRange?: DistanceRange;
  markers?: MapMarker[];
}
