import * as L from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import * as z from 'zod/mini';

import type { Size } from '@/lib/drawing/geometry';
import type { LatLon } from '@/types/track';
import type { MapHandle } from '@/web/map/LeafletMap';

const EQUATOR_METRES_PER_POINT_AT_ZOOM_0 = 156_543;
const ZOOM_TOLERANCE = 0.05;

export const mapViewSchema = z.object({
  /** Zoom levels above the one that shows the whole course. */
  zoomOffset: z.number().check(z.gte(0), z.lte(20)),
  /** Null follows the map's focus. */
  center: z.nullable(z.object({ lat: z.number(), lon: z.number() })),
});

export type MapView = z.infer<typeof mapViewSchema>;

export const WHOLE_COURSE_VIEW: MapView = { zoomOffset: 0, center: null };

export const normalizeMapView = (view: MapView) =>
  view.zoomOffset < ZOOM_TOLERANCE ? WHOLE_COURSE_VIEW : view;

/** The Web Mercator zoom that has the given scale at latitude `lat`. */
export const computeZoom = (metresPerPoint: number, lat: number) =>
  Math.log2(
    (EQUATOR_METRES_PER_POINT_AT_ZOOM_0 * Math.cos((lat * Math.PI) / 180)) /
      metresPerPoint,
  );

export function toLatLon(latLng: L.LatLng): LatLon {
  const { lat, lng } = latLng.wrap();
  return { lat, lon: lng };
}

interface Options {
  size: Size;
  wholeCourseZoom: number;
  zoomOffset: number;
  center: LatLon;
  /** Called when a gesture or a key has moved the map. */
  onViewChange: (view: MapView) => void;
}

/** Makes Leaflet's view a controlled value. */
export function useMapView(
  { map, toLatLng }: MapHandle,
  { size, wholeCourseZoom, zoomOffset, center, onViewChange }: Options,
): void {
  const { lat, lon } = center;
  const moveSource = useRef<'props' | 'gesture' | null>(null);
  // Each gesture ends by applying the options again, even if it did not change them.
  const [gestureCount, setGestureCount] = useState(0);

  useLayoutEffect(() => {
    // A position that arrives during a drag must not pull the map away.
    if (moveSource.current === 'gesture') return;
    moveSource.current = 'props';
    L.Util.setOptions(map, { minZoom: wholeCourseZoom });
    map.invalidateSize({ pan: false });
    map.setView(toLatLng({ lat, lon }), wholeCourseZoom + zoomOffset, {
      animate: false,
    });
    // With the whole course in view, a swipe over the map scrolls the page.
    if (zoomOffset > 0) map.dragging.enable();
    else map.dragging.disable();
    moveSource.current = null;
  }, [
    map,
    toLatLng,
    size,
    wholeCourseZoom,
    zoomOffset,
    lat,
    lon,
    gestureCount,
  ]);

  const endGesture = useEffectEvent(() => {
    if (moveSource.current !== 'gesture') return;
    moveSource.current = null;
    const view = normalizeMapView({
      zoomOffset: map.getZoom() - wholeCourseZoom,
      center: toLatLon(map.getCenter()),
    });
    onViewChange(view);
    setGestureCount(gestureCount + 1);
  });

  useEffect(() => {
    const handlers = {
      movestart: () => void (moveSource.current ??= 'gesture'),
      moveend: () => endGesture(),
    };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map]);
}
