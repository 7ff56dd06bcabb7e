import { memo, useMemo } from 'react';

import type { Box } from '@/lib/drawing/geometry';
import { GRADE_COLORS } from '@/lib/drawing/grade';
import type { Anchor, MapLayout } from '@/lib/drawing/mapLayout';
import type { Route } from '@/types/report';
import { annotateCourse, type MapStop } from '@/web/map/annotateCourse';
import { MapLines, MapMarker } from '@/web/map/LeafletMap';

interface SymbolProps {
  kind: 'start' | 'finish' | 'stop';
  anchor: Anchor & { label: string; labelBox?: Box; isSelected?: boolean };
}

function LabelledSymbol({ kind, anchor }: SymbolProps) {
  const { x, y, label, labelBox: box, isSelected } = anchor;
  return (
    <MapMarker position={anchor} level={isSelected ? 2 : 1}>
      <span
        className="map-symbol"
        data-kind={kind}
        data-selected={isSelected}
      />
      {box && (
        <span
          className="map-label"
          data-selected={isSelected}
          style={{
            left: box.x + box.width / 2 - x,
            top: box.y + box.height / 2 - y,
          }}
        >
          {label}
        </span>
      )}
    </MapMarker>
  );
}

interface Props {
  route: Route;
  layout: MapLayout;
  restStops: MapStop[];
}

/** All of the map that does not move with the rider. */
export const CourseLayer = memo(function CourseLayer({
  route,
  layout,
  restStops,
}: Props) {
  // Steepest last, so that a road ridden both ways shows its climb.
  const bands = useMemo(
    () =>
      GRADE_COLORS.map((color, index) => ({
        color,
        lines: layout.gradeRuns
          .filter(({ bandIndex }) => bandIndex === index)
          .map(({ points }) => points),
      })),
    [layout],
  );
  const { endpoints, stops, distanceMarkers, arrows } = annotateCourse(
    layout,
    restStops,
  );
  return (
    <>
      <MapLines lines={route} pane="casing" weight={7} />
      {bands.map((band) => (
        <MapLines key={band.color} {...band} pane="course" weight={4} />
      ))}
      {arrows.map((arrow, index) => (
        <MapMarker key={index} position={arrow}>
          <svg className="map-arrow" viewBox="-9 -9 18 18" aria-hidden>
            <path
              d="M7 0L-5 6L-2.5 0L-5 -6Z"
              transform={`rotate(${arrow.angleDeg})`}
            />
          </svg>
        </MapMarker>
      ))}
      {distanceMarkers.map((marker) => (
        <MapMarker key={marker.label} position={marker}>
          <span className="map-distance" aria-hidden>
            {marker.label}
          </span>
        </MapMarker>
      ))}
      {endpoints.map((anchor) => (
        <LabelledSymbol key={anchor.kind} kind={anchor.kind} anchor={anchor} />
      ))}
      {stops.map((anchor, index) => (
        <LabelledSymbol key={index} kind="stop" anchor={anchor} />
      ))}
    </>
  );
});
