import type { Transaction } from 'firebase-admin/firestore';

import { getClientAddress } from '@/functions/src/callers';
import { defineCallable } from '@/functions/src/defineCallable';
import {
  readEntryBy,
  readSpectatorAccess,
} from '@/functions/src/spectatorAccess';
import { db } from '@/functions/src/store/documents';
import { readEventSummary } from '@/functions/src/store/events';
import { readChunks, toPositions } from '@/functions/src/store/history';
import { recordViewer, removeViewer } from '@/functions/src/store/viewers';
import * as calls from '@/lib/contracts/spectatorCalls';

/** Reads at one instant and takes no lock: a call that races a revoke sees nothing later. */
function readSnapshot<Result>(
  read: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(read, { readOnly: true });
}

export const authorizeSpectator = defineCallable(
  calls.authorizeSpectator,
  getClientAddress,
  async (input, address) => {
    const access = await readSnapshot((transaction) =>
      readSpectatorAccess(transaction, input, address),
    );
    await recordViewer(access.feedId, input.viewerId);
    return { ...access, serverNow: Date.now() };
  },
);

export const getMissedPositions = defineCallable(
  calls.getMissedPositions,
  getClientAddress,
  ({ feedId, fromIndex }) =>
    readSnapshot(async (transaction) => {
      const entry = await readEntryBy(transaction, 'feedId', feedId);
      const chunks = await readChunks(transaction, entry.id, fromIndex);
      return {
        positions: toPositions(chunks).filter(
          ({ index }) => index >= fromIndex,
        ),
      };
    }),
);

export const sendHeartbeat = defineCallable(
  calls.sendHeartbeat,
  getClientAddress,
  async ({ feedId, viewerId, isWatching }) => {
    const event = await readSnapshot(async (transaction) => {
      const entry = await readEntryBy(transaction, 'feedId', feedId);
      return readEventSummary(transaction, entry.eventCode);
    });
    await (isWatching ? recordViewer : removeViewer)(feedId, viewerId);
    return { eventRevision: event.revision, serverNow: Date.now() };
  },
);
