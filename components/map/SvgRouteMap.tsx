import { Fragment, memo } from 'react';

import { PositionDot } from '@/components/charts/PositionDot';
import { SvgLayer } from '@/components/charts/SvgLayer';
import { MapBackground } from '@/components/map/MapBackground';
import { MapFrame } from '@/components/map/MapFrame';
import {
  DirectionArrow,
  DistanceMarker,
  EndpointSymbol,
  MapLabel,
} from '@/components/map/MapSymbols';
import { RouteLine } from '@/components/map/RouteLine';
import {
  CASING_WIDTH,
  ROUTE_WIDTH,
  useRouteColors,
} from '@/components/map/routeStyle';
import {
  computeMapAnnotations,
  locateMarkers,
} from '@/lib/drawing/mapAnnotations';
import { createGradePaths } from '@/lib/drawing/mapLayout';
import type { MapLayout } from '@/lib/drawing/mapLayout';
import type { DistanceRange, RouteMapProps } from '@/types/map';

/** A map that needs no tiles. Each of its three layers redraws only when its own input changes. */
export function SvgRouteMap({
  highlightRange,
  markers = [],
  ...frameProps
}: RouteMapProps) {
  return (
    <MapFrame {...frameProps}>
      {(layout) => (
        <>
          <MapBackground layout={layout} />
          <RouteLayer
            layout={layout}
            {...(highlightRange ?? layout.fullRange)}
          />
          <SvgLayer {...layout.size}>
            {locateMarkers(layout, markers, highlightRange).map((marker) => (
              <Fragment key={marker.id}>
                <PositionDot {...marker} />
                <MapLabel {...marker} />
              </Fragment>
            ))}
          </SvgLayer>
        </>
      )}
    </MapFrame>
  );
}

const RouteLayer = memo(function RouteLayer({
  layout,
  ...range
}: DistanceRange & { layout: MapLayout }) {
  const { casing } = useRouteColors();
  const gradePaths = createGradePaths(layout, range);
  const { arrows, distanceMarkers, endpoints } = computeMapAnnotations(
    layout,
    range,
  );
  return (
    <SvgLayer {...layout.size}>
      {gradePaths.map(({ color, path }) => (
        <RouteLine
          key={color}
          path={path}
          color={casing}
          width={CASING_WIDTH}
        />
      ))}
      {gradePaths.map(({ color, path }) => (
        <RouteLine key={color} path={path} color={color} width={ROUTE_WIDTH} />
      ))}
      {arrows.map((arrow, index) => (
        <DirectionArrow key={index} {...arrow} />
      ))}
      {distanceMarkers.map((marker) => (
        <DistanceMarker key={marker.label} {...marker} />
      ))}
      {endpoints.map((endpoint) => (
        <Fragment key={endpoint.kind}>
          <EndpointSymbol {...endpoint} />
          <MapLabel {...endpoint} />
        </Fragment>
      ))}
    </SvgLayer>
  );
});
