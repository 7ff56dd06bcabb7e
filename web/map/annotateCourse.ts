import {
  containsPoint,
  intersectsBox,
  measureGap,
  type Box,
  type Point,
} from '@/lib/drawing/geometry';
import { positionLabel } from '@/lib/drawing/labels';
import { computeMapAnnotations } from '@/lib/drawing/mapAnnotations';
import type { MapLayout } from '@/lib/drawing/mapLayout';

const MAX_LABEL_LENGTH = 20;
const SYMBOL_RADIUS = 10;

export interface MapStop {
  name: string;
  distanceM: number;
  isSelected?: boolean;
}

function truncateLabel(name: string): string {
  const characters = [...name];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters
        .slice(0, MAX_LABEL_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : name;
}

/** The route's annotations with rest stops added. A stop has no `labelBox` if there is no room for one. */
export function annotateCourse(layout: MapLayout, restStops: MapStop[]) {
  const { endpoints, distanceMarkers, arrows } = computeMapAnnotations(
    layout,
    layout.fullRange,
  );
  const anchors = restStops
    .map((stop) => ({ ...stop, ...layout.locateDistance(stop.distanceM) }))
    .sort((a, b) => Number(b.isSelected ?? 0) - Number(a.isSelected ?? 0));
  const symbolBoxes = [...endpoints, ...anchors].map(({ x, y }) => ({
    x: x - SYMBOL_RADIUS / 2,
    y: y - SYMBOL_RADIUS / 2,
    width: SYMBOL_RADIUS,
    height: SYMBOL_RADIUS,
  }));
  const labelBoxes: Box[] = endpoints.map(({ labelBox }) => labelBox);

  const stops = anchors.map((anchor) => {
    const label = truncateLabel(anchor.name);
    const occupied = [...labelBoxes, ...symbolBoxes];
    const box = positionLabel(
      label,
      anchor,
      layout.viewport,
      occupied,
      layout.routeSamples,
    );
    const isLabelled =
      label !== '' &&
      (anchor.isSelected ||
        !occupied.some((other) => intersectsBox(box, other)));
    if (isLabelled) labelBoxes.push(box);
    return { ...anchor, label, labelBox: isLabelled ? box : undefined };
  });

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
