import type { Units } from '@/types/profile';
import type { LatLon } from '@/types/track';

/** Inclusive fix indexes. */
export interface TrimRange {
  trimStartIdx: number;
  trimEndIdx: number;
}

export interface RideTotals {
  distanceM: number;
  /** Clock time from the first fix to the last, without pauses. */
  elapsedTimeS: number;
  movingTimeS: number;
  elevGainM: number;
}

export interface RideSummary extends RideTotals {
  avgSpeedMps: number;
  maxSpeedMps: number;
  /** Null when power needs a rider weight and the ride has none. */
  avgPowerW: number | null;
  normalizedPowerW: number | null;
  wattsPerKg: number | null;
  powerSource: 'estimated' | 'measured';
  hasElevation: boolean;
}

export interface Split {
  /** Counts from 1. */
  n: number;
  distanceM: number;
  /** Moving time. */
  durationS: number;
  /** Leaves out distance covered while auto-paused, so it can be below `distanceM / durationS`. */
  avgSpeedMps: number;
  elevDeltaM: number;
  isPartial: boolean;
}

export interface RideClimb {
  startDistanceM: number;
  start: LatLon;
  end: LatLon;
  lengthM: number;
  gainM: number;
  avgGradePct: number;
  /** Clock time. */
  durationS: number;
  vamMh: number;
}

export type BestEffortDurationS = 60 | 300 | 1200 | 3600;

export interface BestEffort {
  durationS: BestEffortDurationS;
  /** Null when power needs a rider weight; the window is then the fastest one. */
  avgPowerW: number | null;
  avgSpeedMps: number;
}

/** A line of a bounded number of points over distance. A null value is a gap. */
export interface Series {
  distancesM: number[];
  values: (number | null)[];
}

export interface RoutePoint extends LatLon {
  distanceM: number;
  gradePct: number;
}

/** A bounded number of points, in one line for each stretch between pauses. */
export type Route = RoutePoint[][];

/** In beats or revolutions a minute. */
export interface SensorReport {
  avgValue: number;
  maxValue: number;
  series: Series;
}

/** Everything that the Report screen shows. JSON-safe, so it is stored with the ride. */
export interface RideReport {
  summary: RideSummary;
  splits: Record<Units, Split[]>;
  climbs: RideClimb[];
  bestEfforts: BestEffort[];
  route: Route;
  speedSeries: Series;
  /** Null when no fix has an altitude. */
  elevationSeries: Series | null;
  /** Null when no fix has a reading. */
  heartRate: SensorReport | null;
  cadence: SensorReport | null;
}

/** The figures of Live Ride, as of the newest fix. */
export interface LiveStats {
  distanceM: number;
  elapsedTimeS: number;
  movingTimeS: number;
  speedMps: number | null;
  avgSpeedMps: number | null;
  /** Null until 100 m with altitude have been ridden. */
  gradePct: number | null;
  isAutoPaused: boolean;
}
