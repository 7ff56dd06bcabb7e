import type { DistanceRange } from '@/types/map';
import type { Series } from '@/types/report';
import type { LatLon } from '@/types/track';

/** The race as of the newest fix. A negative `gapS` means that the rider is ahead of the ghost. */
export type GhostGap =
  /** The rider has not yet been on the ghost's line. */
  | { status: 'waiting'; gapS: null }
  /** The rider is more than 50 m from the ghost's line, or rides it in the other direction. */
  | { status: 'routesDiffer'; gapS: null }
  | { status: 'racing'; gapS: number }
  /** The rider has reached the end of the ghost's line, and `gapS` is final. */
  | { status: 'finished'; gapS: number };

/** A part of the ride, by the ride's own distance. */
export interface GapStretch extends DistanceRange {
  /** Negative where the rider gained time on the ghost. */
  gapChangeS: number;
}

export interface TimelinePosition extends LatLon {
  /** Along that rider's own ride. */
  distanceM: number;
}

/** Both riders at equal steps of race time. Index `i` is `i * stepS` after the first shared point. */
export interface GhostTimeline {
  stepS: number;
  /** As long as `ghost`. Whoever finishes first stays at the last shared point. */
  rider: TimelinePosition[];
  ghost: TimelinePosition[];
}

/** Two finished rides compared. JSON-safe and of bounded size. */
export type GhostComparison =
  | { isRouteMatch: false; overlapPct: number }
  | {
      isRouteMatch: true;
      overlapPct: number;
      /** Seconds by the ride's distance. Null where the routes differ. */
      gapSeries: Series;
      /** The gap at the last shared point. */
      finalGapS: number;
      /** Up to three each, the largest first. */
      gainedStretches: GapStretch[];
      lostStretches: GapStretch[];
      timeline: GhostTimeline;
    };
