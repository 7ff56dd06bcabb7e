import type { RiderSetup } from '@/types/profile';
import type {
  LiveStats,
  RideReport,
  RideSummary,
  TrimRange,
} from '@/types/report';
import type { LatLon } from '@/types/track';

/** What a ride is linked to. Each member is a column of the active ride, copied to the finished one. */
export interface RideLinks {
  /** Null for a training ride, which is never shared live. */
  eventEntryId: string | null;
  /** The ride that was raced. It may have been deleted since. */
  ghostRideId: string | null;
}

export interface RideOptions extends Partial<RideLinks> {
  /** Defaults to a name for the local time of day. */
  name?: string | null;
}

/** A finished ride. Times are epoch milliseconds, UTC. The figures cover the trimmed range. */
export interface Ride extends RiderSetup, TrimRange, RideLinks {
  id: string;
  name: string;
  startedAt: number;
  endedAt: number;
  /** Minutes east of UTC where the ride started. */
  utcOffsetMinutes: number;
  /** Every stored fix, trimmed or not. */
  fixCount: number;
  /** Left out of bests, rankings and trends. It still counts in weekly volume. */
  isExcluded: boolean;
  summary: RideSummary;
  /** A few dozen points of the route, for the list. */
  thumbnail: LatLon[][];
}

export interface RideWithReport {
  ride: Ride;
  report: RideReport;
}

export interface ActiveRide extends RideLinks {
  id: string;
  status: 'recording' | 'paused';
  startedAt: number;
  /** Clock time of the start or of the latest resume. */
  resumedAt: number;
  /** The recording time up to the latest pause. */
  elapsedAtPauseMs: number;
  fixCount: number;
  /** Clock time at which the newest stored fix arrived. */
  lastFixAt: number | null;
  stats: LiveStats;
  /** Clock time at which `stats` last advanced. It lags `lastFixAt` while a suspect fix awaits confirmation. */
  statsUpdatedAt: number | null;
  /** The last write failed. Stored fixes are intact; newer ones wait in memory and are retried. */
  hasWriteFailure: boolean;
  /** No fix for more than 6 hours: the rider chooses to finish, resume or discard. */
  isStale: boolean;
}

/** A manual pause of the active ride, on the phone's clock. */
export interface Pause {
  pausedAt: number;
  /** Null while the ride is paused. */
  resumedAt: number | null;
}
