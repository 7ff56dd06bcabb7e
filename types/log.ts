import type { CourseView } from '@/types/course';
import type { BestEffortDurationS, RideSummary } from '@/types/report';
import type { Ride } from '@/types/ride';
import type { LatLon } from '@/types/track';

export type LocalStart = Pick<Ride, 'startedAt' | 'utcOffsetMinutes'>;

/** Local calendar days, counted from 1970-01-01. `endDay` is exclusive. */
export interface DayRange {
  startDay: number;
  endDay: number;
}

export type VolumeKey = 'distanceM' | 'movingTimeS' | 'elevGainM';

export interface WeekTotals extends Record<VolumeKey, number> {
  startDay: number;
  rideCount: number;
}

export interface LogOverview {
  rideCount: number;
  today: number;
  /** The days of all rides, and `today`. */
  days: DayRange;
}

export interface RideFilter {
  searchText?: string;
  days?: DayRange;
}

/** What a list shows of a ride. No figure depends on the rider's setup, so none waits for a recomputation. */
export interface ListedRide
  extends LocalStart, Pick<Ride, 'id' | 'name' | 'thumbnail' | 'isExcluded'> {
  summary: Pick<RideSummary, VolumeKey | 'hasElevation'>;
}

export interface LogRide extends ListedRide {
  /** Empty while the PB flags are being recomputed. */
  pbDurationsS: BestEffortDurationS[];
}

export interface PersonalBest extends LocalStart {
  rideId: string;
  rideName: string;
  durationS: BestEffortDurationS;
  avgPowerW: number;
  wattsPerKg: number | null;
  powerSource: RideSummary['powerSource'];
}

export interface PersonalBestHistory {
  durationS: BestEffortDurationS;
  /** Bounded, oldest first. The last is the current best. */
  records: PersonalBest[];
}

/** A catalogue climb, or a group of rides whose routes match. */
export type SegmentKind = 'climb' | 'route';

export interface SegmentGeometry {
  start: LatLon;
  end: LatLon;
  lengthM: number;
  gainM: number;
}

export interface SegmentDefinition {
  id: string;
  kind: SegmentKind;
  geometry: SegmentGeometry;
  view: CourseView;
}

/** The part of the catalogue that cannot be derived from rides. JSON-safe. */
export interface NamedClimb extends Omit<SegmentDefinition, 'kind'> {
  name: string;
}

export interface SegmentSummary extends Omit<SegmentDefinition, 'view'> {
  /** A route has the name of its first ride. Null for a climb that the rider has not named. */
  name: string | null;
  thumbnail: LatLon[][];
  /** Both leave out excluded rides. */
  attemptCount: number;
  /** Null while the attempts are being recomputed. */
  bestDurationS: number | null;
}

export interface SegmentFilter {
  kind: SegmentKind;
  minAttemptCount?: number;
}

export type SegmentDetail = SegmentSummary & SegmentDefinition;

export interface Attempt extends LocalStart {
  rideId: string;
  startDistanceM: number;
  durationS: number;
  avgSpeedMps: number;
  isExcluded: boolean;
  /** Counts from 1, and equal times share it. Null if excluded, or while attempts are being recomputed. */
  rank: number | null;
}

export interface RideClimbAttempt extends Attempt {
  climb: SegmentSummary;
  /** Other rides have attempts on the climb, and this one beats them all. */
  isRecord: boolean;
}

/** How one ride compares with the others. */
export interface RideAchievements {
  /** Empty while the PB flags are being recomputed. */
  personalBests: PersonalBest[];
  climbAttempts: RideClimbAttempt[];
}

export type TrendSubject =
  { segmentId: string } | { durationS: BestEffortDurationS };

export type TrendPeriod = 'recent' | 'allTime';

/** The mean of `sampleCount` consecutive efforts, ridden from `firstDay` to `lastDay`. */
export interface TrendPoint {
  /** Local days since 1970-01-01, with the time of day as the fraction. */
  day: number;
  firstDay: number;
  lastDay: number;
  avgSpeedMps: number;
  sampleCount: number;
}

export interface LogProgress {
  completedTaskCount: number;
  pendingTaskCount: number;
  /** A ride was skipped, or the update stopped. */
  hasFailure: boolean;
}
