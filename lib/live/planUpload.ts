import { eq } from 'drizzle-orm';

import type { Transaction } from '@/lib/database/database';
import {
  getPositionCount,
  isRideOpen,
  type StoredEntry,
} from '@/lib/database/eventQueries';
import { queuedPositions, type EventRideRow } from '@/lib/database/schema';
import type { RidingEntry } from '@/lib/firebase/positionWrites';
import {
  createLeaveStep,
  createModeStep,
  createPollStep,
  createRevokeStep,
} from '@/lib/live/entrySteps';
import {
  createEraseStep,
  createFeedStep,
  createFinishStep,
  createHistoryStep,
  createStartStep,
} from '@/lib/live/rideSteps';
import type { UploadStep } from '@/lib/live/uploadStep';

export const POLL_INTERVAL_MS = 30_000;
/** About 40 kB, which a weak signal can carry before the request times out. */
const POSITIONS_PER_REQUEST = 120;

/** What takes access away from viewers. It precedes every position. */
function planPrivacyStep({
  id,
  state,
  pendingRevokeId,
  pendingModeChange,
  rides,
}: StoredEntry): UploadStep | null {
  if (state === 'leaving') return createLeaveStep(id);
  if (pendingRevokeId) return createRevokeStep(id, pendingRevokeId);
  const deletedRide = rides.find(({ isDeleted }) => isDeleted);
  if (deletedRide) return createEraseStep(deletedRide);
  // Last, because a change of mode can also give access.
  return pendingModeChange && createModeStep(id, pendingModeChange);
}

async function planPositionStep(
  tx: Transaction,
  entry: RidingEntry,
  ride: EventRideRow,
): Promise<UploadStep | null> {
  if (!ride.lastPosition) return null;
  const rows = await tx
    .select()
    .from(queuedPositions)
    .where(eq(queuedPositions.rideId, ride.rideId))
    .orderBy(queuedPositions.positionIndex)
    .limit(POSITIONS_PER_REQUEST);
  const positionCount = getPositionCount(ride);
  const historyCount = rows.at(0)?.positionIndex ?? positionCount;
  const receipt =
    ride.feedReceipt?.feedId === entry.feedId ? ride.feedReceipt : null;

  // A single new position goes to the history first, so that viewers get one feed update for it.
  const hasBacklog = positionCount - (receipt?.positionCount ?? 0) > 1;
  if (rows.length > 0 && !hasBacklog)
    return createHistoryStep(
      entry,
      rows.map(({ position }) => position),
    );
  return receipt?.historyCount === positionCount
    ? null
    : createFeedStep(entry, ride.lastPosition, historyCount);
}

export const hasUploadWork = (stored: StoredEntry) =>
  stored.rides.some(isRideOpen) || planPrivacyStep(stored) !== null;

/** The next request for an entry. It depends on stored state alone, so any process can continue an upload. */
export async function planUploadStep(
  tx: Transaction,
  stored: StoredEntry,
  now: number,
): Promise<UploadStep | null> {
  const privacyStep = planPrivacyStep(stored);
  if (privacyStep || stored.state !== 'active') return privacyStep;

  const { entry, polledAt } = stored;
  const ride = stored.rides.find(isRideOpen);
  // The start of a repeat erases the finished track.
  if (ride && (!ride.isRepeat || ride.lastPosition)) {
    if (ride.state === 'starting' || !entry.ride) return createStartStep(ride);
    const positionStep = await planPositionStep(
      tx,
      { ...entry, ride: entry.ride },
      ride,
    );
    if (positionStep) return positionStep;
    if (ride.endReason) return createFinishStep(ride);
  }
  const isPollDue =
    polledAt === null || (ride && Math.abs(now - polledAt) >= POLL_INTERVAL_MS);
  return isPollDue ? createPollStep(stored) : null;
}
