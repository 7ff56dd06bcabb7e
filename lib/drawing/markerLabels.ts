import { intersectsBox } from '@/lib/drawing/geometry';
import type { Box, Point } from '@/lib/drawing/geometry';
import { positionLabel } from '@/lib/drawing/labels';
import type { MapLayout } from '@/lib/drawing/mapLayout';

const MAX_LABEL_LENGTH = 20;
const SYMBOL_SIZE = 10;

/** The part of a symbol that no label may cover. */
export const getSymbolBox = ({ x, y }: Point): Box => ({
  x: x - SYMBOL_SIZE / 2,
  y: y - SYMBOL_SIZE / 2,
  width: SYMBOL_SIZE,
  height: SYMBOL_SIZE,
});

function truncateLabel(name: string): string {
  const characters = [...name];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters
        .slice(0, MAX_LABEL_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : name;
}

/** Earlier markers have priority. Unless `isSelected`, a marker has no `labelBox` if every candidate box is occupied. */
export function positionMarkerLabels<
  Marker extends Point & { label?: string; isSelected?: boolean },
>(
  layout: MapLayout,
  endpoints: (Point & { labelBox: Box })[],
  markers: Marker[],
  reservedBoxes: Box[] = [],
) {
  const occupied = [
    ...reservedBoxes,
    ...endpoints.map(({ labelBox }) => labelBox),
    ...[...endpoints, ...markers].map(getSymbolBox),
  ];
  return markers.map((marker) => {
    const label = truncateLabel(marker.label ?? '');
    const box = positionLabel(
      label,
      marker,
      layout.viewport,
      occupied,
      layout.routeSamples,
    );
    const isLabelled =
      label !== '' &&
      (marker.isSelected ||
        !occupied.some((other) => intersectsBox(box, other)));
    if (isLabelled) occupied.push(box);
    return { ...marker, label, labelBox: isLabelled ? box : undefined };
  });
}
