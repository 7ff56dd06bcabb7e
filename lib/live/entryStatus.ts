import {
  getPositionCount,
  type StoredEntry,
} from '@/lib/database/eventQueries';
import { POLL_INTERVAL_MS } from '@/lib/live/planUpload';
import type { EntryStatus } from '@/types/live';

const MAX_VIEWER_COUNT_AGE_MS = 3 * POLL_INTERVAL_MS;

function isSharedLinkEnded({ entry, sharedLink }: StoredEntry): boolean {
  if (!sharedLink) return false;
  const lacksKey =
    entry.shareMode === 'invite' && sharedLink.shareMode !== 'invite';
  return lacksKey || sharedLink.shareId !== entry.shareId;
}

export function getEntryStatus(stored: StoredEntry, now: number): EntryStatus {
  const { entry, pendingModeChange, polledAt } = stored;
  const isCountRecent =
    polledAt !== null && now - polledAt <= MAX_VIEWER_COUNT_AGE_MS;
  return {
    id: entry.id,
    state: stored.state,
    bib: entry.bib,
    displayName: entry.displayName,
    team: pendingModeChange?.team ?? entry.team,
    shareMode: pendingModeChange?.shareMode ?? entry.shareMode,
    confirmedShareMode: entry.shareMode,
    isModePending: pendingModeChange !== null,
    isRevokePending: stored.pendingRevokeId !== null,
    isErasePending: stored.rides.some(({ isDeleted }) => isDeleted),
    isTeamRefused: stored.isTeamRefused,
    isSharedLinkEnded: isSharedLinkEnded(stored),
    viewerCount: isCountRecent ? stored.viewerCount : null,
    rides: stored.rides
      .filter(({ isDeleted }) => !isDeleted)
      .map((ride) => ({
        rideId: ride.rideId,
        state: ride.state,
        isRepeat: ride.isRepeat,
        endReason: ride.endReason,
        lastPosition: ride.lastPosition,
        unsentCount:
          getPositionCount(ride) - (ride.feedReceipt?.positionCount ?? 0),
      })),
  };
}
