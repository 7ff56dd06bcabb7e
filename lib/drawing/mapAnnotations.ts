import { pairs } from 'd3-array';

import { clamp } from '@/lib/analysis/numeric';
import { containsPoint, measureGap } from '@/lib/drawing/geometry';
import type { Box, Point } from '@/lib/drawing/geometry';
import { positionLabel } from '@/lib/drawing/labels';
import type { Anchor, MapLayout } from '@/lib/drawing/mapLayout';
import { getSymbolBox, positionMarkerLabels } from '@/lib/drawing/markerLabels';
import { computeDistanceTicks } from '@/lib/drawing/route';
import type { DistanceRange, MapMarker } from '@/types/map';

/** Ends closer than this, in points, share one symbol and one label. */
const LOOP_GAP = 8;
const SYMBOL_GAP = 24;
/** Passes closer than this are drawn as one line. */
const SAME_ROAD_GAP = 4;
const MARKER_SPACING = 90;
const MAX_MARKER_COUNT = 6;
const ARROW_HALF_LENGTH = 5;
/** The last point before a pause and the first one after it have the same distanceM. */
const PAUSE_EPSILON_M = 0.001;

export interface Endpoint extends Anchor {
  kind: 'start' | 'finish';
  label: string;
  labelBox: Box;
}

export interface MapAnnotations {
  endpoints: Endpoint[];
  distanceMarkers: (Anchor & { label: string })[];
  /** angleDeg is clockwise from east. */
  arrows: (Anchor & { angleDeg: number })[];
}

/** Labels avoid each other and the endpoints of `range`. An unlabelled marker, such as a cursor, displaces none. */
export function locateMarkers(
  layout: MapLayout,
  markers: MapMarker[],
  range = layout.fullRange,
): (MapMarker & Point & { labelBox?: Box })[] {
  const anchors = markers.map((marker) => ({
    ...marker,
    ...layout.projection.project(marker),
  }));
  const labelledAnchors = anchors.filter(({ label }) => label);
  if (labelledAnchors.length === 0) return anchors;
  const endpoints = computeEndpoints(layout, range);
  return [
    ...positionMarkerLabels(layout, endpoints, labelledAnchors),
    ...anchors.filter(({ label }) => !label),
  ];
}

function computeEndpoints(
  layout: MapLayout,
  range: DistanceRange,
  reservedBoxes: Box[] = [],
): Endpoint[] {
  const start = layout.locateDistance(range.startDistanceM + PAUSE_EPSILON_M);
  const finish = layout.locateDistance(range.endDistanceM);
  const occupied = [...reservedBoxes, ...[start, finish].map(getSymbolBox)];
  const createEndpoint = (
    kind: Endpoint['kind'],
    label: string,
    anchor: Anchor,
  ) => {
    const labelBox = positionLabel(
      label,
      anchor,
      layout.viewport,
      occupied,
      layout.routeSamples,
    );
    occupied.push(labelBox);
    return { ...anchor, kind, label, labelBox };
  };
  return measureGap(start, finish) < LOOP_GAP
    ? [createEndpoint('start', 'Start · Finish', start)]
    : [
        createEndpoint('start', 'Start', start),
        createEndpoint('finish', 'Finish', finish),
      ];
}

/** Start, finish, distance markers and direction arrows of `range`, none overlapping another. Labels also avoid `reservedBoxes`. */
export function computeMapAnnotations(
  layout: MapLayout,
  range: DistanceRange,
  reservedBoxes?: Box[],
): MapAnnotations {
  const { locateDistance } = layout;
  const { metresPerPoint } = layout.projection;
  const endpoints = computeEndpoints(layout, range, reservedBoxes);
  const occupied: Point[] = [...endpoints];
  const reservePoint = (point: Point & { distanceM: number }) => {
    // Only the first pass of a road is marked, or the numbers of both passes would alternate.
    const isRepeatPass = layout.routeSamples.some(
      (sample) =>
        sample.distanceM >= range.startDistanceM &&
        sample.distanceM < point.distanceM - SYMBOL_GAP * metresPerPoint &&
        measureGap(sample, point) < SAME_ROAD_GAP,
    );
    const isFree =
      !isRepeatPass &&
      occupied.every((other) => measureGap(point, other) >= SYMBOL_GAP) &&
      !endpoints.some(({ labelBox }) =>
        containsPoint(labelBox, point, SYMBOL_GAP / 2),
      );
    if (isFree) occupied.push(point);
    return isFree;
  };

  const { startDistanceM, endDistanceM } = range;
  const pathLength = (endDistanceM - startDistanceM) / metresPerPoint;
  const ticks = computeDistanceTicks(
    range,
    layout.units,
    clamp(pathLength / MARKER_SPACING, 3, MAX_MARKER_COUNT),
  );
  const distanceMarkers = ticks
    .map(({ distanceM, label }) => ({ ...locateDistance(distanceM), label }))
    .filter(reservePoint);

  const arrowHalfLengthM = ARROW_HALF_LENGTH * metresPerPoint;
  const arrows = pairs([
    startDistanceM,
    ...ticks.map(({ distanceM }) => distanceM),
    endDistanceM,
  ])
    .flatMap(([fromM, toM]) => {
      const distanceM = (fromM + toM) / 2;
      const tail = locateDistance(distanceM - arrowHalfLengthM);
      const head = locateDistance(distanceM + arrowHalfLengthM);
      // The chord is shorter than the arrow at a hairpin, and longer across a pause.
      const chordRatio = measureGap(tail, head) / (2 * ARROW_HALF_LENGTH);
      if (Math.abs(chordRatio - 1) > 0.3) return [];
      const angleDeg =
        (Math.atan2(head.y - tail.y, head.x - tail.x) * 180) / Math.PI;
      return [{ ...locateDistance(distanceM), angleDeg }];
    })
    .filter(reservePoint);

  return { endpoints, distanceMarkers, arrows };
}
