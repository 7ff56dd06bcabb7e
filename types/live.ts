import type { CourseTrackerState } from '@/lib/analysis/course/courseTracker';
import type { ShareMode } from '@/lib/contracts/entry';
import type { CyclingEvent } from '@/lib/contracts/event';
import type { LivePosition } from '@/lib/contracts/feed';

export type EventDetails = Omit<CyclingEvent, 'course'>;

/** Why the server no longer has, or no longer shows this phone, an entry. */
export type EntryLoss = 'released' | 'eventDeleted' | 'accessLost';

export type EntryState = 'active' | 'leaving' | EntryLoss;

/** Only a `starting` or `sharing` ride has anything to upload. */
export type EventRideState =
  'starting' | 'sharing' | 'uploaded' | 'superseded' | 'eventOver';

export type EndReason = 'completed' | 'stopped';

export interface SamplerCheckpoint {
  /** The first fix of the ride that has not been sampled. */
  nextFixIdx: number;
  /** The phone's clock minus the fixes' clock. */
  clockOffsetMs: number;
  /** The course tracker after `fixCount` fixes. `key` identifies its course and start. */
  snapshot?: { key: string; fixCount: number; state: CourseTrackerState };
}

export interface ModeChange {
  requestId: string;
  /** The unconfirmed changes that this one replaces. They may still be in transit. */
  cancelledRequestIds: string[];
  shareMode: ShareMode;
  team: string | null;
}

export interface EventRideStatus {
  rideId: string;
  state: EventRideState;
  /** The ride follows a finish. */
  isRepeat: boolean;
  endReason: EndReason | null;
  lastPosition: LivePosition | null;
  /** Positions newer than the one that supporters have. */
  unsentCount: number;
}

/** An entry as the screens show it. `shareMode` and `team` include a pending change. */
export interface EntryStatus {
  id: string;
  state: EntryState;
  bib: number;
  displayName: string | null;
  team: string | null;
  shareMode: ShareMode;
  /** The mode that the server enforces. */
  confirmedShareMode: ShareMode;
  isModePending: boolean;
  isRevokePending: boolean;
  /** The live track of a discarded or deleted ride may still be on the server. */
  isErasePending: boolean;
  /** The server refused team mode, and invite mode replaced it. */
  isTeamRefused: boolean;
  /** The link that the rider last shared no longer works. */
  isSharedLinkEnded: boolean;
  /** Null unless it is recent. */
  viewerCount: number | null;
  /** Oldest first. */
  rides: EventRideStatus[];
}

export interface JoinedEvent {
  event: EventDetails;
  entry: EntryStatus;
}
