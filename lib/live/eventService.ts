import { eq, notInArray } from 'drizzle-orm';
import type * as z from 'zod/mini';

import type { EventEntry, ShareMode } from '@/lib/contracts/entry';
import { eventCodeSchema } from '@/lib/contracts/event';
import { CallError, hasReason, parseInput } from '@/lib/contracts/failures';
import {
  claimBib,
  MAX_CANCELLED_REQUEST_COUNT,
} from '@/lib/contracts/riderCalls';
import { buildShareLink } from '@/lib/contracts/shareLink';
import type { Database, Transaction } from '@/lib/database/database';
import {
  closeEntry,
  insertEntry,
  saveEvent,
  selectCourse,
  selectEntries,
  updateEntry,
  type CourseKey,
  type StoredEntry,
} from '@/lib/database/eventQueries';
import { eventEntries, events } from '@/lib/database/schema';
import { limitRequestTime } from '@/lib/firebase/requests';
import { getEntryStatus } from '@/lib/live/entryStatus';
import { createEventClient } from '@/lib/live/eventClient';
import type { Uploader } from '@/lib/live/uploader';
import { ExplainedError } from '@/lib/text/failures';
import type { JoinedEvent } from '@/types/live';
import type { Adapters } from '@/types/services';

export type EventService = ReturnType<typeof createEventService>;

const toSharedLink = ({ shareId, shareMode }: EventEntry) => ({
  shareId,
  shareMode,
});

async function requireEntry(tx: Transaction, entryId: string) {
  const entry = (await selectEntries(tx)).find(({ id }) => id === entryId);
  if (!entry) throw new CallError('entry_not_found');
  return entry;
}

/** The rider's actions. Only `lookUpEvent` and `claimBib` need a signal: a change resolves once it is stored. */
export function createEventService(
  { runTransaction }: Database,
  uploader: Uploader,
  adapters: Adapters,
) {
  const { backend, clock, createId, share } = adapters;
  const client = createEventClient(adapters);

  async function changeEntry(
    entryId: string,
    change: (tx: Transaction, entry: StoredEntry) => Promise<unknown>,
    options = { isUrgent: true },
  ) {
    await runTransaction(async (tx) =>
      change(tx, await requireEntry(tx, entryId)),
    );
    void uploader.flushUploadQueue(options);
  }

  return {
    /** Stores the event for `getEvent`, and resolves with its normalised code. */
    async lookUpEvent(typedCode: string) {
      const code = parseInput(eventCodeSchema, typedCode);
      const event = await limitRequestTime(client.fetchEvent(code));
      if (!event) throw new CallError('event_not_found');
      await runTransaction(async (tx) => {
        const joinedCodes = tx
          .select({ code: eventEntries.eventCode })
          .from(eventEntries);
        await tx.delete(events).where(notInArray(events.code, joinedCodes));
        await saveEvent(tx, event);
      });
      return code;
    },

    getEvent: (code: string) =>
      runTransaction(async (tx) => {
        const row = await tx
          .select({ details: events.details })
          .from(events)
          .where(eq(events.code, code))
          .get();
        return row?.details ?? null;
      }),

    getCourse: (key: CourseKey) =>
      runTransaction((tx) => selectCourse(tx, key)),

    /** Latest date first. */
    listJoinedEvents: async (): Promise<JoinedEvent[]> =>
      (await runTransaction(selectEntries))
        .map((stored) => ({
          event: stored.event,
          entry: getEntryStatus(stored, clock.now()),
        }))
        .sort((a, b) => b.event.date.localeCompare(a.event.date)),

    /** Resolves with the entry's id. The event must have been looked up. */
    async claimBib(input: z.input<typeof claimBib.input>) {
      const claim = parseInput(claimBib.input, input);
      const { eventCode } = claim;
      await client.ensureUser();
      const entry = await client
        .callFunction(claimBib, claim)
        .catch(async (error) => {
          // An earlier claim succeeded, but its reply was lost or went to another phone.
          const ownEntry =
            hasReason(error, 'already_entered') &&
            (await limitRequestTime(client.fetchOwnEntry(eventCode)));
          if (!ownEntry) throw error;
          return ownEntry;
        });
      await runTransaction((tx) => insertEntry(tx, entry, clock.now()));
      return entry.id;
    },

    /** Checks the server for changes to the entry and its event. */
    refreshEntry: (entryId: string) =>
      changeEntry(
        entryId,
        (tx) => updateEntry(tx, entryId, { polledAt: null }),
        { isUrgent: false },
      ),

    /** Replaces a pending change, so that a mode that the rider has left is never applied. */
    setShareMode: (
      entryId: string,
      shareMode: ShareMode,
      team: string | null = null,
    ) =>
      changeEntry(entryId, (tx, { pendingModeChange: replaced }) => {
        const cancelledRequestIds = replaced
          ? [...replaced.cancelledRequestIds, replaced.requestId].slice(
              -MAX_CANCELLED_REQUEST_COUNT,
            )
          : [];
        return updateEntry(tx, entryId, {
          pendingModeChange: {
            requestId: createId(),
            cancelledRequestIds,
            shareMode,
            team,
          },
          isTeamRefused: false,
        });
      }),

    /** A pending revoke keeps its id: under another, a late copy of it would end the new link too. */
    revokeShareKey: (entryId: string) =>
      changeEntry(entryId, (tx, { entry, pendingRevokeId }) =>
        updateEntry(tx, entryId, {
          pendingRevokeId: pendingRevokeId ?? createId(),
          sharedLink: toSharedLink(entry),
        }),
      ),

    /** An entry that the server has lost is only removed from the phone. */
    leaveEvent: (entryId: string) =>
      changeEntry(entryId, (tx, { state }) =>
        state === 'active' || state === 'leaving'
          ? closeEntry(tx, entryId, 'leaving')
          : tx.delete(eventEntries).where(eq(eventEntries.id, entryId)),
      ),

    async shareLink(entryId: string) {
      const { entry, event, pendingRevokeId, pendingModeChange } =
        await runTransaction((tx) => requireEntry(tx, entryId));
      if (!backend || pendingRevokeId || pendingModeChange) {
        throw new ExplainedError(
          `Entry ${entryId} has no confirmed link`,
          'Your link is ready once your change has been sent.',
        );
      }
      await share.shareLink({
        message: `Follow me live in ${event.name} (bib ${entry.bib}):`,
        url: buildShareLink(backend.siteUrl, entry),
      });
      await runTransaction((tx) =>
        updateEntry(tx, entryId, { sharedLink: toSharedLink(entry) }),
      );
    },
  };
}
