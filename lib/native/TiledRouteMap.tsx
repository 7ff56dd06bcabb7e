import { memo, useMemo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import Svg from 'react-native-svg';

import { PositionDot } from '@/components/charts/PositionDot';
import { GradeLegend, LEGEND_SIZE } from '@/components/map/GradeLegend';
import { MapFrame } from '@/components/map/MapFrame';
import {
  DirectionArrow,
  DistanceMarker,
  EndpointSymbol,
  MapLabel,
} from '@/components/map/MapSymbols';
import {
  CASING_WIDTH,
  ROUTE_WIDTH,
  useRouteColors,
} from '@/components/map/routeStyle';
import { RADIUS, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';
import type { Box } from '@/lib/drawing/geometry';
import { GRADE_COLORS } from '@/lib/drawing/grade';
import {
  computeMapAnnotations,
  locateMarkers,
} from '@/lib/drawing/mapAnnotations';
import type { Anchor, MapLayout } from '@/lib/drawing/mapLayout';
import { computeBounds } from '@/lib/drawing/projection';
import { sliceLine } from '@/lib/drawing/route';
import type { DistanceRange, RouteMapProps } from '@/types/map';
import type { LatLon } from '@/types/track';

const REGION_SCALE = 1.35;
const SYMBOL_RADIUS = 18;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lon }: LatLon) => ({
  latitude: lat,
  longitude: lon,
});

/** The route over Apple or Google tiles. It takes no gestures, so the screen scrolls over it. */
export function TiledRouteMap({
  highlightRange,
  markers = [],
  ...frameProps
}: RouteMapProps) {
  const { colors, isDark } = useTheme();
  const { casing, dimmed } = useRouteColors();
  const { route } = frameProps;
  const appearance = isDark ? 'dark' : 'light';
  const region = useMemo(() => {
    const { center, latSpan, lonSpan } = computeBounds(route);
    return {
      ...toCoordinate(center),
      latitudeDelta: latSpan * REGION_SCALE,
      longitudeDelta: lonSpan * REGION_SCALE,
    };
  }, [route]);

  return (
    <MapFrame {...frameProps}>
      {(layout) => (
        <>
          <MapView
            // Google Maps reads the appearance once, and Apple Maps moves a changed line to the top.
            key={`${appearance} ${!highlightRange} ${layout.fullRange.endDistanceM}`}
            style={StyleSheet.absoluteFill}
            region={region}
            userInterfaceStyle={appearance}
            scrollEnabled={false}
            zoomEnabled={false}
            rotateEnabled={false}
            pitchEnabled={false}
            toolbarEnabled={false}
            moveOnMarkerPress={false}
          >
            {route.map((points, index) => (
              <MapLine
                key={index}
                points={points}
                color={highlightRange ? dimmed : casing}
                width={CASING_WIDTH}
                zIndex={0}
              />
            ))}
            <RouteOverlays
              layout={layout}
              {...(highlightRange ?? layout.fullRange)}
            />
            {locateMarkers(layout, markers, highlightRange).map((marker) => (
              <SymbolMarker key={marker.id} {...marker} zIndex={1}>
                <PositionDot {...marker} />
                <MapLabel {...marker} />
              </SymbolMarker>
            ))}
          </MapView>
          {layout.hasGrades && (
            <View style={[styles.legend, { backgroundColor: colors.card }]}>
              <Svg {...LEGEND_SIZE}>
                <GradeLegend x={0} y={0} />
              </Svg>
            </View>
          )}
        </>
      )}
    </MapFrame>
  );
}

const RouteOverlays = memo(function RouteOverlays({
  layout,
  ...range
}: DistanceRange & { layout: MapLayout }) {
  const { arrows, distanceMarkers, endpoints } = computeMapAnnotations(
    layout,
    range,
  );
  return (
    <>
      {layout.gradeRuns.map(({ bandIndex, points }, index) => (
        <MapLine
          key={index}
          points={sliceLine(points, range)}
          color={GRADE_COLORS[bandIndex]}
          width={ROUTE_WIDTH}
          zIndex={1 + bandIndex}
        />
      ))}
      {arrows.map((arrow, index) => (
        <SymbolMarker key={index} {...arrow}>
          <DirectionArrow {...arrow} />
        </SymbolMarker>
      ))}
      {distanceMarkers.map((marker) => (
        <SymbolMarker key={marker.label} {...marker}>
          <DistanceMarker {...marker} />
        </SymbolMarker>
      ))}
      {endpoints.map((endpoint) => (
        <SymbolMarker key={endpoint.label} {...endpoint}>
          <EndpointSymbol {...endpoint} />
          <MapLabel {...endpoint} />
        </SymbolMarker>
      ))}
    </>
  );
});

interface MapLineProps {
  points: LatLon[];
  color: string;
  width: number;
  zIndex: number;
}

const MapLine = memo(function MapLine({
  points,
  color,
  width,
  zIndex,
}: MapLineProps) {
  if (points.length < 2) return null;
  return (
    <Polyline
      coordinates={points.map(toCoordinate)}
      strokeColor={color}
      strokeWidth={width}
      zIndex={zIndex}
      lineCap="round"
      lineJoin="round"
    />
  );
});

interface SymbolMarkerProps extends Anchor {
  labelBox?: Box;
  zIndex?: number;
  children: ReactNode;
}

/** Shows an SVG symbol drawn at `x`, `y`. The view is symmetric because Apple Maps ignores `anchor`. */
function SymbolMarker({
  x,
  y,
  lat,
  lon,
  labelBox: box,
  zIndex,
  children,
}: SymbolMarkerProps) {
  const getExtent = (center: number, start = center, length = 0) =>
    2 *
    Math.ceil(Math.max(SYMBOL_RADIUS, center - start, start + length - center));
  const width = getExtent(x, box?.x, box?.width);
  const height = getExtent(y, box?.y, box?.height);
  return (
    <Marker
      coordinate={toCoordinate({ lat, lon })}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
    >
      <View collapsable={false} style={{ width, height }}>
        <Svg
          width={width}
          height={height}
          viewBox={`${x - width / 2} ${y - height / 2} ${width} ${height}`}
        >
          {children}
        </Svg>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  // At the top, clear of the map provider's logo and legal link.
  legend: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.icon,
  },
});
