import { randomUUID } from 'node:crypto';

import { requireUser } from '@/functions/src/callers';
import { defineCallable } from '@/functions/src/defineCallable';
import { refs, type EntryDocument } from '@/functions/src/store/documents';
import { appendRecentIds, updateOwnEntry } from '@/functions/src/store/entries';
import { readEventSummary } from '@/functions/src/store/events';
import {
  LIVE_DATA_TTL_MS,
  readOpenFeed,
  rotateFeed,
} from '@/functions/src/store/feeds';
import {
  deleteChunks,
  readChunks,
  toPositions,
} from '@/functions/src/store/history';
import { CONTINUE_WINDOW_MS } from '@/lib/contracts/entry';
import { CallError } from '@/lib/contracts/failures';
import {
  type LivePosition,
  type OpenFeed,
  toServerTime,
} from '@/lib/contracts/feed';
import * as calls from '@/lib/contracts/riderCalls';

/** The feed leads the history after an outage, and trails it between two writes. */
function getLastPosition(
  feed: OpenFeed,
  history: LivePosition[],
): LivePosition | null {
  const lastStored = history.at(-1);
  return lastStored && lastStored.index > (feed.position?.index ?? -1)
    ? lastStored
    : feed.position;
}

/** The feed that a ride starting at `startedAt` continues, or null for an empty track. */
function getContinuedFeed(
  feed: OpenFeed,
  history: LivePosition[],
  startedAt: number,
): OpenFeed | null {
  const position = getLastPosition(feed, history);
  return position &&
    startedAt - toServerTime(feed, position.t) <= CONTINUE_WINDOW_MS
    ? { ...feed, position, positionCount: position.index + 1 }
    : null;
}

/** The latest start wins, so that a rider can replace a phone with a flat battery. */
function isSuperseded(entry: EntryDocument, rideId: string, startedAt: number) {
  return (
    entry.retiredRideIds.includes(rideId) ||
    (entry.liveState === 'live' && startedAt < (entry.ride?.startedAt ?? 0))
  );
}

export const startEventRide = defineCallable(
  calls.startEventRide,
  requireUser,
  ({ entryId, rideId, startedAgoMs, isRepeat }, uid) =>
    updateOwnEntry(entryId, uid, async (transaction, entry) => {
      if (entry.ride?.id === rideId) return entry;

      const now = Date.now();
      const startedAt = now - Math.min(startedAgoMs, LIVE_DATA_TTL_MS);
      if (isSuperseded(entry, rideId, startedAt))
        throw new CallError('ride_superseded');
      const event = await readEventSummary(transaction, entry.eventCode);
      if (startedAt >= event.startDeadline) throw new CallError('event_over');

      const lastFeed = await readOpenFeed(transaction, entry.feedId);
      const chunks = await readChunks(transaction, entryId);
      const feed =
        lastFeed && !isRepeat
          ? getContinuedFeed(lastFeed, toPositions(chunks), startedAt)
          : null;
      if (!feed) deleteChunks(transaction, chunks);

      const ride = {
        id: rideId,
        startedAt,
        firstIndex: feed?.positionCount ?? 0,
        resumeDistanceM: feed?.position?.courseDistanceM ?? null,
        expiresAt: now + LIVE_DATA_TTL_MS,
      };
      const retiredRideIds = entry.ride
        ? appendRecentIds(entry.retiredRideIds, entry.ride.id)
        : entry.retiredRideIds;
      return rotateFeed(
        transaction,
        { ...entry, liveState: 'live', ride, retiredRideIds },
        feed,
      );
    }),
);

export const finishEventRide = defineCallable(
  calls.finishEventRide,
  requireUser,
  ({ entryId, rideId }, uid) =>
    updateOwnEntry(entryId, uid, async (transaction, entry) => {
      if (entry.ride?.id !== rideId) return entry;
      const change = { liveState: 'finished' } as const;
      if (await readOpenFeed(transaction, entry.feedId))
        transaction.update(refs.feed(entry.feedId), change);
      transaction.update(refs.entry(entryId), change);
      return { ...entry, ...change };
    }),
);

/** What spectators see once `rideId` is erased from a track, which may span several rides. */
function getStateWithoutRide(
  { ride, liveState }: EntryDocument,
  rideId: string,
  feed: OpenFeed | null,
  keptPositions: LivePosition[],
): Pick<EntryDocument, 'ride' | 'liveState'> & Pick<OpenFeed, 'position'> {
  let position = keptPositions.at(-1) ?? null;
  if (ride?.id === rideId) {
    // Earlier rides stay visible until they expire, under an id that no phone holds.
    ride = { ...ride, id: randomUUID() };
    liveState = 'finished';
  } else if (ride && feed?.position && feed.position.index >= ride.firstIndex) {
    position = feed.position;
  }
  return position || liveState === 'live'
    ? { ride, liveState, position }
    : { ride: null, liveState: 'not_started', position };
}

export const eraseRideTrack = defineCallable(
  calls.eraseRideTrack,
  requireUser,
  ({ entryId, rideId }, uid) =>
    updateOwnEntry(entryId, uid, async (transaction, entry) => {
      const feed = await readOpenFeed(transaction, entry.feedId);
      const chunks = await readChunks(transaction, entryId);
      const erased = chunks.filter((chunk) => chunk.data().rideId === rideId);
      const kept = chunks.filter((chunk) => !erased.includes(chunk));
      deleteChunks(transaction, erased);

      const { position, ...state } = getStateWithoutRide(
        entry,
        rideId,
        feed,
        toPositions(kept),
      );
      const retiredRideIds = appendRecentIds(entry.retiredRideIds, rideId);
      return rotateFeed(
        transaction,
        { ...entry, ...state, retiredRideIds },
        state.ride && { ...feed, position },
      );
    }),
);
