import { findPasses } from '@/lib/analysis/matching/passes';
import {
  createPolyline,
  getBearingRad,
  getPositionAt,
  type Polyline,
} from '@/lib/analysis/matching/polyline';
import { memoizeByIdentity } from '@/lib/analysis/memoize';
import { getTotal } from '@/lib/analysis/numeric';
import type { Route } from '@/types/report';

export const GHOST_RADIUS_M = 50;
export const MIN_OVERLAP_PCT = 80;

const SAMPLE_COUNT = 250;
/** Half the chord that gives a direction: well above position noise. */
const DIRECTION_RADIUS_M = 20;
/** Directions agree within 60 degrees. */
const MIN_DIRECTION_COSINE = 0.5;

const getDirectionRad = (line: Polyline, distanceM: number) =>
  getBearingRad(
    line,
    distanceM - DIRECTION_RADIUS_M,
    distanceM + DIRECTION_RADIUS_M,
  );

function isSharedAt(
  line: Polyline,
  distanceM: number,
  other: Polyline,
): boolean {
  return findPasses(other, getPositionAt(line, distanceM), GHOST_RADIUS_M).some(
    (pass) =>
      Math.cos(
        getDirectionRad(line, distanceM) -
          getDirectionRad(other, pass.distanceM),
      ) >= MIN_DIRECTION_COSINE,
  );
}

/** The share of `line` that `other` also covers. It returns as soon as the share is known to be below `minPct`. */
function measureSharedPct(line: Polyline, other: Polyline, minPct = 0): number {
  const intervalM = getTotal(line.distanceM) / SAMPLE_COUNT;
  if (intervalM === 0) return 0;
  let sharedCount = SAMPLE_COUNT;
  const getSharedPct = () => (100 * sharedCount) / SAMPLE_COUNT;
  for (let index = 0; index < SAMPLE_COUNT && getSharedPct() >= minPct; index++)
    if (!isSharedAt(line, (index + 0.5) * intervalM, other)) sharedCount--;
  return getSharedPct();
}

/** The smaller share, in percent of distance, of either line that is near the other and in its direction. */
export function measureLineOverlap(a: Polyline, b: Polyline): number {
  return Math.min(measureSharedPct(a, b), measureSharedPct(b, a));
}

const getRouteLine = memoizeByIdentity((route: Route) => {
  const points = route.flat();
  return createPolyline(
    points,
    points.map(({ distanceM }) => distanceM),
  );
});

/** `measureLineOverlap` for stored routes. Each route is indexed once, while it stays reachable. */
export function measureOverlap(routeA: Route, routeB: Route): number {
  return measureLineOverlap(getRouteLine(routeA), getRouteLine(routeB));
}

/** Equals `measureOverlap(routeA, routeB) >= MIN_OVERLAP_PCT`, but rejects different routes early. */
export function areRoutesMatching(routeA: Route, routeB: Route): boolean {
  const [a, b] = [getRouteLine(routeA), getRouteLine(routeB)];
  return (
    measureSharedPct(a, b, MIN_OVERLAP_PCT) >= MIN_OVERLAP_PCT &&
    measureSharedPct(b, a, MIN_OVERLAP_PCT) >= MIN_OVERLAP_PCT
  );
}
