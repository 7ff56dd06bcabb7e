import type { Route, Series } from '@/types/report';
import type { LatLon } from '@/types/track';

export interface CoursePoint extends LatLon {
  altM: number | null;
}

/** The line of a GPX, TCX, FIT or GeoJSON file, without its times. */
export interface CourseFile {
  name: string | null;
  points: CoursePoint[];
}

/** Columns with one row for each distinct point. Not JSON-safe: store the points and call `createCourse`. */
export interface Course {
  lat: Float64Array;
  lon: Float64Array;
  /** Smoothed. Null when the course has no elevation. */
  altM: Float64Array | null;
  /** Starts at 0 and increases. */
  distanceM: Float64Array;
  lengthM: number;
  elevGainM: number;
}

/** A bounded number of points, for the map and the profile chart. JSON-safe. */
export interface CourseView {
  route: Route;
  elevationSeries: Series | null;
}

/** What the ETAs need to know about a rider. Each value is null until the rider has moved for long enough. */
export interface Pace {
  /** Average speed over the last 10 minutes of moving time. */
  recentSpeedMps: number | null;
  /** The rider's effort on the course so far, relative to a reference rider at 1. Positive, and below 100. */
  terrainEffort: number | null;
}

/** Seconds of moving time. */
export interface Etas {
  /** At `recentSpeedMps`. */
  etaS: number | null;
  /** Over the profile at `terrainEffort`. Null also when the course has no elevation. */
  terrainEtaS: number | null;
}

/** Where a rider is on the course, as of the newest fix that passed the filter. */
export interface CourseProgress extends LatLon {
  /** Epoch milliseconds, UTC. */
  t: number;
  /** 0 while the rider is stationary. */
  speedMps: number;
  /** While the rider is off course, it keeps its last value, unless they turn out to be on the way to the start. */
  courseDistanceM: number;
  courseLengthM: number;
  /** More than 100 m from the course. */
  isOffCourse: boolean;
  /** More than 2 km from the course. */
  isFarFromCourse: boolean;
  /** The rider has been on the course. It stays true, unless those positions prove wrong. */
  hasReachedCourse: boolean;
  /** The rider is following the course, and has done so for longer than a way to or from the event would. */
  isRidingCourse: boolean;
  /** The rider has left the finish line behind, so this position may be on the way home. */
  isPastFinish: boolean;
  /** The rider has crossed the finish line, possibly on the way to the start. A stop now is a finish. */
  isFinishPending: boolean;
  /** The rider has reached the finish. It stays true. */
  isComplete: boolean;
  pace: Pace;
}
