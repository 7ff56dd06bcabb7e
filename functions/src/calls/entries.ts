import { GrpcStatus, type Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import type * as z from 'zod/mini';

import { requireUser } from '@/functions/src/callers';
import { defineCallable } from '@/functions/src/defineCallable';
import { generateToken } from '@/functions/src/secrets';
import { requireActiveAccount } from '@/functions/src/store/accounts';
import { db, refs, type EntryDocument } from '@/functions/src/store/documents';
import {
  appendRecentIds,
  eraseEntry,
  readOwnEntry,
  updateOwnEntry,
} from '@/functions/src/store/entries';
import { readEventSummary } from '@/functions/src/store/events';
import {
  openFeed,
  readOpenFeed,
  rotateFeed,
} from '@/functions/src/store/feeds';
import { countViewers } from '@/functions/src/store/viewers';
import { CallError } from '@/lib/contracts/failures';
import type { EventSummary } from '@/lib/contracts/organiserCalls';
import * as calls from '@/lib/contracts/riderCalls';

function checkTeam(event: EventSummary, team: string | null): void {
  if (team !== null && !event.teams.includes(team))
    throw new CallError('team_not_found');
}

async function createEntry(
  transaction: Transaction,
  {
    eventCode,
    bib,
    team = null,
    displayName,
  }: z.output<typeof calls.claimBib.input>,
  uid: string,
): Promise<EntryDocument> {
  await requireActiveAccount(transaction, uid);
  const event = await readEventSummary(transaction, eventCode);
  const rider = (await transaction.get(refs.rider(eventCode, uid))).data();
  if (rider) {
    const existingEntry = await readOwnEntry(transaction, rider.entryId, uid);
    if (existingEntry.bib === bib) return existingEntry;
    throw new CallError('already_entered', {
      userMessage: `You already have bib ${existingEntry.bib} for this event.`,
    });
  }
  if (bib < event.minBib || bib > event.maxBib)
    throw new CallError('bib_out_of_range', {
      userMessage: `This event’s bibs run from ${event.minBib} to ${event.maxBib}.`,
    });
  checkTeam(event, team);

  const entryId = randomUUID();
  const entry: EntryDocument = {
    id: entryId,
    uid,
    eventCode,
    bib,
    team,
    displayName: displayName || null,
    shareMode: 'invite',
    shareId: generateToken(),
    shareKey: generateToken(),
    keyVersion: 1,
    feedId: generateToken(),
    liveState: 'not_started',
    ride: null,
    handledRequestIds: [],
    retiredRideIds: [],
  };
  const claim = { entryId, bib, team, claimedAt: Date.now() };
  transaction
    // Created unread: simultaneous claims would deadlock on their read locks.
    .create(refs.bibClaim(eventCode, bib), claim)
    .set(refs.rider(eventCode, uid), { entryId })
    .set(refs.entry(entryId), entry);
  openFeed(transaction, entry, null);
  return entry;
}

export const claimBib = defineCallable(
  calls.claimBib,
  requireUser,
  (input, uid) =>
    db
      .runTransaction((transaction) => createEntry(transaction, input, uid))
      .catch((error: { code?: GrpcStatus }) => {
        const isTaken = error.code === GrpcStatus.ALREADY_EXISTS;
        throw isTaken ? new CallError('bib_taken') : error;
      }),
);

/** Applies a change once for each `requestId`, and makes every page authorize again. */
function changeSharing(
  {
    entryId,
    requestId,
    cancelledRequestIds,
  }: Omit<z.output<typeof calls.setShareMode.input>, 'shareMode'>,
  uid: string,
  getChanges: (
    transaction: Transaction,
    entry: EntryDocument,
  ) => Promise<Partial<EntryDocument>>,
): Promise<EntryDocument> {
  return updateOwnEntry(entryId, uid, async (transaction, entry) => {
    if (entry.handledRequestIds.includes(requestId)) return entry;
    const feed = await readOpenFeed(transaction, entry.feedId);
    const changedEntry = {
      ...entry,
      ...(await getChanges(transaction, entry)),
      handledRequestIds: appendRecentIds(
        entry.handledRequestIds,
        ...(cancelledRequestIds ?? []),
        requestId,
      ),
    };
    return rotateFeed(transaction, changedEntry, feed);
  });
}

export const setShareMode = defineCallable(
  calls.setShareMode,
  requireUser,
  (input, uid) =>
    changeSharing(input, uid, async (transaction, entry) => {
      const { shareMode } = input;
      const team = input.team ?? entry.team;
      if (shareMode === 'team' && team === null)
        throw new CallError('team_required');
      if (team !== entry.team) {
        checkTeam(await readEventSummary(transaction, entry.eventCode), team);
        transaction.update(refs.bibClaim(entry.eventCode, entry.bib), { team });
      }
      return { shareMode, team };
    }),
);

export const revokeShareKey = defineCallable(
  calls.revokeShareKey,
  requireUser,
  (input, uid) =>
    changeSharing(input, uid, async (_, entry) => ({
      shareId: generateToken(),
      shareKey: generateToken(),
      keyVersion: entry.keyVersion + 1,
    })),
);

export const leaveEvent = defineCallable(
  calls.leaveEvent,
  requireUser,
  async ({ entryId }, uid) => {
    const entry = (await refs.entry(entryId).get()).data();
    if (entry?.uid === uid) await eraseEntry(entryId);
    else if (entry) throw new CallError('entry_not_found');
    return {};
  },
);

export const getViewerCount = defineCallable(
  calls.getViewerCount,
  requireUser,
  async ({ entryId }, uid) => {
    const entry = await readOwnEntry(db, entryId, uid);
    const [viewerCount, event] = await Promise.all([
      countViewers(entry.feedId),
      readEventSummary(db, entry.eventCode),
    ]);
    return { viewerCount, eventRevision: event.revision };
  },
);
