import { and, eq, lte } from 'drizzle-orm';

import type { EventEntry } from '@/lib/contracts/entry';
import { hasReason } from '@/lib/contracts/failures';
import type { LivePosition } from '@/lib/contracts/feed';
import {
  eraseRideTrack,
  finishEventRide,
  startEventRide,
} from '@/lib/contracts/riderCalls';
import type { Transaction } from '@/lib/database/database';
import {
  closeEventRides,
  saveServerEntry,
  updateEntry,
  updateEventRide,
} from '@/lib/database/eventQueries';
import {
  eventRides,
  queuedPositions,
  type EventRideRow,
} from '@/lib/database/schema';
import type { RidingEntry } from '@/lib/firebase/positionWrites';
import { enqueuePositions } from '@/lib/live/enqueuePositions';
import type {
  SaveOutcome,
  StepContext,
  UploadStep,
} from '@/lib/live/uploadStep';
import type { EventRideState } from '@/types/live';

export const createRideEndOutcome =
  (rideId: string, state: EventRideState): SaveOutcome =>
  (tx) =>
    closeEventRides(tx, eq(eventRides.rideId, rideId), state);

/** Samples the ride again from another starting distance. Valid only before its first upload. */
async function rebuildQueue(
  tx: Transaction,
  rideId: string,
  resumeDistanceM: number | null,
  { clock, sampleRide }: StepContext,
) {
  await tx.delete(queuedPositions).where(eq(queuedPositions.rideId, rideId));
  await updateEventRide(tx, rideId, {
    resumeDistanceM,
    checkpoint: null,
    lastPosition: null,
    endReason: null,
  });
  await enqueuePositions(tx, { now: clock.now(), sampleRide });
}

export const createStartStep = (ride: EventRideRow): UploadStep => ({
  kind: 'command',
  async sendRequest(context) {
    const { client, clock } = context;
    const { entryId, rideId, isRepeat } = ride;
    const startedAgoMs = Math.max(0, clock.now() - ride.startedAt);
    let entry: EventEntry;
    try {
      entry = await client.callFunction(startEventRide, {
        entryId,
        rideId,
        startedAgoMs,
        isRepeat,
      });
    } catch (error) {
      if (hasReason(error, 'event_over'))
        return createRideEndOutcome(rideId, 'eventOver');
      if (hasReason(error, 'ride_superseded'))
        return createRideEndOutcome(rideId, 'superseded');
      throw error;
    }
    return async (tx) => {
      await updateEventRide(tx, rideId, { state: 'sharing' });
      await saveServerEntry(tx, entry);
      await updateEntry(tx, entryId, { polledAt: null });
      const resumeDistanceM = entry.ride?.resumeDistanceM ?? null;
      if (resumeDistanceM !== ride.resumeDistanceM)
        await rebuildQueue(tx, rideId, resumeDistanceM, context);
    };
  },
});

export const createFeedStep = (
  entry: RidingEntry,
  position: LivePosition,
  historyCount: number,
): UploadStep => ({
  kind: 'positions',
  async sendRequest({ client }) {
    await client.writeFeed(entry, position, historyCount);
    const feedReceipt = {
      feedId: entry.feedId,
      positionCount: position.index + 1,
      historyCount,
    };
    return (tx) => updateEventRide(tx, entry.ride.id, { feedReceipt });
  },
});

/** `positions` are the oldest in the queue, in order. */
export const createHistoryStep = (
  entry: RidingEntry,
  positions: LivePosition[],
): UploadStep => ({
  kind: 'positions',
  async sendRequest({ client }) {
    await client.writeHistory(entry, positions);
    const isUploaded = and(
      eq(queuedPositions.rideId, entry.ride.id),
      lte(queuedPositions.positionIndex, positions[positions.length - 1].index),
    );
    return (tx) => tx.delete(queuedPositions).where(isUploaded);
  },
});

export const createFinishStep = ({
  entryId,
  rideId,
}: EventRideRow): UploadStep => ({
  kind: 'command',
  async sendRequest({ client }) {
    const entry = await client.callFunction(finishEventRide, {
      entryId,
      rideId,
    });
    return async (tx) => {
      await closeEventRides(tx, eq(eventRides.rideId, rideId), 'uploaded');
      await saveServerEntry(tx, entry);
    };
  },
});

export const createEraseStep = ({
  entryId,
  rideId,
}: EventRideRow): UploadStep => ({
  kind: 'command',
  async sendRequest({ client }) {
    const entry = await client.callFunction(eraseRideTrack, {
      entryId,
      rideId,
    });
    return async (tx) => {
      await tx.delete(eventRides).where(eq(eventRides.rideId, rideId));
      await saveServerEntry(tx, entry);
    };
  },
});
