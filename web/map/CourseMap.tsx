import { mdiCrosshairsGps, mdiMinus, mdiPlus } from '@mdi/js';
import * as L from 'leaflet';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';

import { wrapLongitude } from '@/lib/analysis/geometry';
import type { Size } from '@/lib/drawing/geometry';
import {
  computeMapLayout,
  MAP_FOOTER_HEIGHT,
  MAP_PADDING,
} from '@/lib/drawing/mapLayout';
import { computeBounds } from '@/lib/drawing/projection';
import type { Units } from '@/types/profile';
import type { Route } from '@/types/report';
import type { LatLon } from '@/types/track';
import type { MapStop } from '@/web/map/annotateCourse';
import { CourseLayer } from '@/web/map/CourseLayer';
import { createMap, MapContext, MAX_ZOOM } from '@/web/map/LeafletMap';
import { MapFooter } from '@/web/map/MapFooter';
import {
  computeZoom,
  normalizeMapView,
  toLatLon,
  useMapView,
  type MapView,
} from '@/web/map/useMapView';
import { Button } from '@/web/shared/Button';
import { useElementSize } from '@/web/shared/useElementSize';

import '@/web/map/map.css';

interface Props {
  /** Must have a length above 0. */
  route: Route;
  restStops: MapStop[];
  units: Units;
  view: MapView;
  onViewChange: (view: MapView) => void;
  /** What a zoomed map follows until it is dragged. */
  focus?: LatLon | null;
  onClick?: (position: LatLon, metresPerPoint: number) => void;
  children?: ReactNode;
}

/** The layout of the whole course, magnified by `zoomOffset` levels from its fit in `size`. */
function computeZoomedLayout(
  route: Route,
  units: Units,
  size: Size,
  zoomOffset: number,
) {
  const magnify = (length: number) =>
    (length - 2 * MAP_PADDING) * 2 ** zoomOffset + 2 * MAP_PADDING;
  return computeMapLayout(route, units, {
    width: magnify(size.width),
    height: magnify(size.height) + MAP_FOOTER_HEIGHT,
  })!;
}

function MapContent({
  map,
  size,
  route,
  restStops,
  units,
  view,
  onViewChange,
  focus,
  onClick,
  children,
}: Props & { map: L.Map; size: Size }) {
  const { center } = useMemo(() => computeBounds(route), [route]);
  const handle = useMemo(
    () => ({
      map,
      toLatLng: ({ lat, lon }: LatLon) =>
        L.latLng(lat, center.lon + wrapLongitude(lon - center.lon)),
    }),
    [map, center],
  );
  const { zoomOffset } = view;
  const layout = useMemo(
    () => computeZoomedLayout(route, units, size, zoomOffset),
    [route, units, size, zoomOffset],
  );
  const { metresPerPoint } = layout.projection;
  const zoom = computeZoom(metresPerPoint, center.lat);
  const isZoomed = zoomOffset > 0;

  useMapView(handle, {
    size,
    wholeCourseZoom: zoom - zoomOffset,
    zoomOffset,
    center: view.center ?? (isZoomed && focus ? focus : center),
    onViewChange,
  });

  useEffect(() => {
    const handleClick = ({ latlng }: L.LeafletMouseEvent) =>
      onClick?.(toLatLon(latlng), metresPerPoint);
    map.on('click', handleClick);
    return () => void map.off('click', handleClick);
  }, [map, onClick, metresPerPoint]);

  const renderButton = (label: string, icon: string, to: Partial<MapView>) => (
    <Button
      {...{ label, icon }}
      variant="secondary"
      isLabelHidden
      onClick={() => onViewChange(normalizeMapView({ ...view, ...to }))}
    />
  );

  return (
    <MapContext value={handle}>
      <CourseLayer route={route} layout={layout} restStops={restStops} />
      {children}
      <div className="map-buttons">
        {renderButton('Zoom in', mdiPlus, {
          zoomOffset: zoomOffset + Math.min(1, MAX_ZOOM - zoom),
        })}
        {isZoomed &&
          renderButton('Zoom out', mdiMinus, { zoomOffset: zoomOffset - 1 })}
        {view.center &&
          focus &&
          renderButton('Follow the rider', mdiCrosshairsGps, { center: null })}
      </div>
      <MapFooter layout={layout} />
    </MapContext>
  );
}

export function CourseMap(props: Props) {
  const [map, setMap] = useState<L.Map | null>(null);
  const [size, observeElement] = useElementSize();
  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const newMap = createMap(container);
      const stopObserving = observeElement(container);
      setMap(newMap);
      return () => {
        stopObserving();
        newMap.remove();
      };
    },
    [observeElement],
  );
  return (
    <div className="map" data-clickable={Boolean(props.onClick)}>
      <div ref={attachMap} role="group" aria-label="Course map" />
      {map && size && <MapContent {...props} map={map} size={size} />}
    </div>
  );
}
