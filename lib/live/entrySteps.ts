import { eq } from 'drizzle-orm';

import { hasReason } from '@/lib/contracts/failures';
import {
  getViewerCount,
  leaveEvent,
  revokeShareKey,
  setShareMode,
} from '@/lib/contracts/riderCalls';
import {
  closeEntry,
  saveEvent,
  saveServerEntry,
  updateEntry,
  type StoredEntry,
} from '@/lib/database/eventQueries';
import { eventEntries } from '@/lib/database/schema';
import { isPermissionDenied } from '@/lib/firebase/requests';
import { createRideEndOutcome } from '@/lib/live/rideSteps';
import type {
  SaveOutcome,
  StepContext,
  UploadStep,
} from '@/lib/live/uploadStep';
import type { EntryLoss, ModeChange } from '@/types/live';

const createEntryDeletionOutcome =
  (entryId: string): SaveOutcome =>
  (tx) =>
    tx.delete(eventEntries).where(eq(eventEntries.id, entryId));

export const createLeaveStep = (entryId: string): UploadStep => ({
  kind: 'command',
  async sendRequest({ client }) {
    await client.callFunction(leaveEvent, { entryId });
    return createEntryDeletionOutcome(entryId);
  },
});

export const createRevokeStep = (
  entryId: string,
  requestId: string,
): UploadStep => ({
  kind: 'command',
  async sendRequest({ client }) {
    const entry = await client.callFunction(revokeShareKey, {
      entryId,
      requestId,
    });
    return async (tx) => {
      await saveServerEntry(tx, entry);
      await updateEntry(tx, entryId, { pendingRevokeId: null });
    };
  },
});

export const createModeStep = (
  entryId: string,
  change: ModeChange,
): UploadStep => ({
  kind: 'command',
  async sendRequest({ client, createId }) {
    const isLatestChange = eq(eventEntries.pendingModeChange, change);
    try {
      const entry = await client.callFunction(setShareMode, {
        entryId,
        ...change,
      });
      return async (tx) => {
        await saveServerEntry(tx, entry);
        await updateEntry(
          tx,
          entryId,
          { pendingModeChange: null },
          isLatestChange,
        );
      };
    } catch (error) {
      if (!hasReason(error, 'team_not_found', 'team_required')) throw error;
      // Keeping the old mode could leave the ride public against the rider's choice.
      const pendingModeChange: ModeChange = {
        ...change,
        requestId: createId(),
        shareMode: 'invite',
        team: null,
      };
      return (tx) =>
        updateEntry(
          tx,
          entryId,
          { pendingModeChange, isTeamRefused: true, polledAt: null },
          isLatestChange,
        );
    }
  },
});

export const createPollStep = (stored: StoredEntry): UploadStep => ({
  kind: 'poll',
  async sendRequest({ client, clock }) {
    const { id: entryId, eventCode, polledAt } = stored;
    const { viewerCount, eventRevision } = await client.callFunction(
      getViewerCount,
      { entryId },
    );
    const event =
      eventRevision !== stored.event.revision &&
      (await client.fetchEvent(eventCode));
    const entry = polledAt === null && (await client.fetchOwnEntry(eventCode));
    return async (tx) => {
      if (event) await saveEvent(tx, event);
      if (entry) await saveServerEntry(tx, entry);
      await updateEntry(tx, entryId, { viewerCount, polledAt: clock.now() });
    };
  },
});

/** Finds what changed on the server to make it refuse a request. Rethrows `error` if it is no refusal, or if nothing did. */
export async function recoverFromRefusal(
  { client, clock }: StepContext,
  stored: StoredEntry,
  error: unknown,
): Promise<SaveOutcome> {
  if (
    !isPermissionDenied(error) &&
    !hasReason(
      error,
      'entry_not_found',
      'event_not_found',
      'ride_superseded',
      'unauthenticated',
    )
  )
    throw error;

  const createLossOutcome = (loss: EntryLoss): SaveOutcome =>
    stored.state === 'leaving' && loss !== 'accessLost'
      ? createEntryDeletionOutcome(stored.id)
      : (tx) => closeEntry(tx, stored.id, loss);

  if ((await client.getUser())?.uid !== stored.entry.uid)
    return createLossOutcome('accessLost');
  const entry = await client.fetchOwnEntry(stored.eventCode);
  if (!entry)
    return createLossOutcome(
      (await client.fetchEvent(stored.eventCode)) ? 'released' : 'eventDeleted',
    );
  if (
    entry.feedId !== stored.entry.feedId ||
    entry.ride?.id !== stored.entry.ride?.id
  )
    return (tx) => saveServerEntry(tx, entry);
  const openRide = stored.rides.find(({ state }) => state === 'sharing');
  if (openRide && entry.ride && clock.now() >= entry.ride.expiresAt)
    return createRideEndOutcome(openRide.rideId, 'eventOver');
  throw error;
}
