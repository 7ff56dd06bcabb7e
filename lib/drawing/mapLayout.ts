import { range, tickStep } from 'd3-array';

import type { Point, Size } from '@/lib/drawing/geometry';
import { GRADE_COLORS, splitByGrade } from '@/lib/drawing/grade';
import { fitProjection } from '@/lib/drawing/projection';
import { getRoutePointAt, getRouteRange, sliceLine } from '@/lib/drawing/route';
import { QUANTITIES } from '@/lib/text/quantities';
import type { DistanceRange } from '@/types/map';
import type { Units } from '@/types/profile';
import type { Route } from '@/types/report';
import type { LatLon } from '@/types/track';

export const MAP_PADDING = 24;
/** The strip under the route that holds the scale and the legend. */
export const MAP_FOOTER_HEIGHT = 30;
const SCALE_BAR_TARGET_WIDTH = 48;
const ROUTE_SAMPLE_COUNT = 160;
const GRADE_WINDOW = 3;

/** A position with its screen coordinates. */
export type Anchor = Point & LatLon;
export type MapLayout = NonNullable<ReturnType<typeof computeMapLayout>>;

/** A round length: metres or feet below one kilometre or mile. */
export function computeScaleBar(metresPerPoint: number, units: Units) {
  const targetM = metresPerPoint * SCALE_BAR_TARGET_WIDTH;
  const roundLength = (factor: number) => tickStep(0, targetM * factor, 1);
  const isLong = roundLength(QUANTITIES.distance[units].factor) >= 1;
  const { factor, unit } = QUANTITIES[isLong ? 'distance' : 'elevation'][units];
  const length = roundLength(factor);
  return {
    width: length / factor / metresPerPoint,
    label: `${length} ${unit}`,
  };
}

/** All that depends only on the route and the map's size. Null if there is no line to draw. */
export function computeMapLayout(route: Route, units: Units, size: Size) {
  const fullRange = getRouteRange(route);
  if (!fullRange) return null;

  const viewport = { ...size, height: size.height - MAP_FOOTER_HEIGHT };
  const projection = fitProjection(route, {
    x: MAP_PADDING,
    y: MAP_PADDING,
    width: Math.max(1, viewport.width - 2 * MAP_PADDING),
    height: Math.max(1, viewport.height - 2 * MAP_PADDING),
  });
  const locateDistance = (
    distanceM: number,
  ): Anchor & { distanceM: number } => {
    const { lat, lon } = getRoutePointAt(route, distanceM)!;
    return { lat, lon, distanceM, ...projection.project({ lat, lon }) };
  };
  const { startDistanceM, endDistanceM } = fullRange;
  const sampleStepM = (endDistanceM - startDistanceM) / ROUTE_SAMPLE_COUNT;

  return {
    units,
    size,
    viewport,
    fullRange,
    projection,
    locateDistance,
    routePath: projection.createPath(route),
    /** False for a ride with no altitude, where a grade legend would mislead. */
    hasGrades: route.some((line) =>
      line.some(({ gradePct }) => gradePct !== 0),
    ),
    gradeRuns: splitByGrade(
      route,
      GRADE_WINDOW * projection.metresPerPoint,
    ).map((run) => ({
      ...run,
      path: projection.createPath([run.points]),
    })),
    /** Evenly spaced points of the route, which labels avoid. */
    routeSamples: range(ROUTE_SAMPLE_COUNT).map((index) =>
      locateDistance(startDistanceM + index * sampleStepM),
    ),
    scaleBar: computeScaleBar(projection.metresPerPoint, units),
  };
}

/**
 * One path for each colour, steepest last, so that a road ridden both ways shows its climb.
 * Only the runs that `visibleRange` cuts are projected again.
 */
export function createGradePaths(
  layout: MapLayout,
  visibleRange: DistanceRange,
) {
  const bands = GRADE_COLORS.map((color) => ({ color, path: '' }));
  for (const run of layout.gradeRuns) {
    const points = sliceLine(run.points, visibleRange);
    bands[run.bandIndex].path +=
      points === run.points ? run.path : layout.projection.createPath([points]);
  }
  return bands.filter(({ path }) => path !== '');
}
