import { MIN_TOUCH_SIZE, SPACING } from '@/constants/design';
import { containsPoint, measureGap, type Point } from '@/lib/drawing/geometry';
import { computeMapAnnotations } from '@/lib/drawing/mapAnnotations';
import type { MapLayout } from '@/lib/drawing/mapLayout';
import { positionMarkerLabels } from '@/lib/drawing/markerLabels';

const SYMBOL_RADIUS = 10;
/** The top right corner that `.map-buttons` covers while the whole course is in view and cannot be dragged. */
const BUTTON_CORNER_SIZE = SPACING.sm + MIN_TOUCH_SIZE + SPACING.xs;

export interface MapStop {
  name: string;
  distanceM: number;
  isSelected?: boolean;
}

/** The route's annotations with rest stops added. A stop has no `labelBox` if there is no room for one. */
export function annotateCourse(layout: MapLayout, restStops: MapStop[]) {
  const buttonBox = {
    x: layout.viewport.width - BUTTON_CORNER_SIZE,
    y: 0,
    width: BUTTON_CORNER_SIZE,
    height: BUTTON_CORNER_SIZE,
  };
  const { endpoints, distanceMarkers, arrows } = computeMapAnnotations(
    layout,
    layout.fullRange,
    [buttonBox],
  );
  const anchors = restStops
    .map((stop) => ({
      ...stop,
      label: stop.name,
      ...layout.locateDistance(stop.distanceM),
    }))
    .sort((a, b) => Number(b.isSelected ?? 0) - Number(a.isSelected ?? 0));
  const stops = positionMarkerLabels(layout, endpoints, anchors, [buttonBox]);
  const labelBoxes = [...endpoints, ...stops].flatMap(
    ({ labelBox }) => labelBox ?? [],
  );

  const isUncovered = (point: Point) =>
    stops.every((stop) => measureGap(stop, point) >= 2 * SYMBOL_RADIUS) &&
    !labelBoxes.some((box) => containsPoint(box, point, SYMBOL_RADIUS));
  return {
    endpoints,
    stops,
    distanceMarkers: distanceMarkers.filter(isUncovered),
    arrows: arrows.filter(isUncovered),
  };
}
