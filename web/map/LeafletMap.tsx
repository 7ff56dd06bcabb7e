import 'leaflet/dist/leaflet.css';

import * as L from 'leaflet';
import {
  createContext,
  memo,
  use,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { createPortal } from 'react-dom';

import type { LatLon } from '@/types/track';

export interface MapHandle {
  map: L.Map;
  /** Keeps the longitude continuous across the antimeridian. */
  toLatLng: (position: LatLon) => L.LatLng;
}

export const MapContext = createContext<MapHandle | null>(null);

/** The map draws panes from the lowest z-index up. Leaflet's marker pane is at 600. */
const PANE_Z_INDEXES = { casing: 410, course: 420, track: 430 };
export const MAX_ZOOM = 19;

export function createMap(container: HTMLElement): L.Map {
  const map = L.map(container, {
    attributionControl: false,
    zoomControl: false,
    // The wheel scrolls the page.
    scrollWheelZoom: false,
    // Leaflet throws if a map is removed during a zoom animation, as a revoke can cause.
    zoomAnimation: false,
    zoomSnap: 0,
    maxZoom: MAX_ZOOM,
    bounceAtZoomLimits: false,
    trackResize: false,
  });
  for (const [name, zIndex] of Object.entries(PANE_Z_INDEXES))
    map.createPane(name).style.zIndex = String(zIndex);
  const tileUrl = import.meta.env.MAP_TILE_URL;
  // Tile services identify a site by its origin, which holds no part of a link.
  if (tileUrl)
    L.tileLayer(tileUrl, { referrerPolicy: 'origin', maxZoom: MAX_ZOOM }).addTo(
      map,
    );
  return map;
}

interface LineProps {
  lines: LatLon[][];
  pane: keyof typeof PANE_Z_INDEXES;
  weight: number;
  /** By default, the pane's CSS colour. */
  color?: string;
}

export const MapLines = memo(function MapLines({
  lines,
  pane,
  weight,
  color = 'currentColor',
}: LineProps) {
  const { map, toLatLng } = use(MapContext)!;
  useEffect(() => {
    const polyline = L.polyline(
      lines.map((line) => line.map(toLatLng)),
      { pane, weight, color, interactive: false, smoothFactor: 0.5 },
    ).addTo(map);
    return () => void polyline.remove();
  }, [map, toLatLng, lines, pane, weight, color]);
  return null;
});

interface MarkerProps {
  position: LatLon;
  /** A marker with a higher level covers one with a lower level. */
  level?: number;
  children: ReactNode;
}

/** React renders the content, so names never pass through Leaflet's innerHTML. */
export function MapMarker({ position, level = 0, children }: MarkerProps) {
  const { map, toLatLng } = use(MapContext)!;
  const [element] = useState(() => document.createElement('div'));
  const { lat, lon } = position;
  useEffect(() => {
    const marker = L.marker(toLatLng({ lat, lon }), {
      icon: L.divIcon({ html: element, className: 'marker', iconSize: [0, 0] }),
      interactive: false,
      keyboard: false,
      zIndexOffset: level * 1000,
    }).addTo(map);
    return () => void marker.remove();
  }, [map, toLatLng, element, lat, lon, level]);
  return createPortal(children, element);
}
