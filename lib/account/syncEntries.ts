import { eq } from 'drizzle-orm';

import type { AccountContext } from '@/lib/account/accountContext';
import { transferEntries } from '@/lib/contracts/account';
import { updateAccountState } from '@/lib/database/accountQueries';
import {
  insertEntry,
  saveEvent,
  selectEntries,
  updateEntry,
} from '@/lib/database/eventQueries';
import { eventEntries } from '@/lib/database/schema';
import { limitRequestTime } from '@/lib/firebase/requests';

async function transferGuestEntries(
  { client, uploader, runTransaction, loadState }: AccountContext,
  keptEntryId?: string,
) {
  const {
    identity,
    guestProof,
    conflicts: earlierConflicts,
  } = await loadState();
  if (!identity || !guestProof) return;
  const { conflicts } = await client.callFunction(transferEntries, {
    guestProof,
    keptEntryId,
  });
  await runTransaction(async (tx) => {
    for (const { accountEntry, guestEntry } of earlierConflicts) {
      if (accountEntry.id === keptEntryId)
        await tx.delete(eventEntries).where(eq(eventEntries.id, guestEntry.id));
    }
    for (const { id, entry } of await selectEntries(tx)) {
      const hasConflict = conflicts.some(
        ({ guestEntry }) => guestEntry.id === id,
      );
      if (entry.uid === guestProof.uid && !hasConflict)
        await updateEntry(tx, id, { entry: { ...entry, uid: identity.uid } });
    }
    await updateAccountState(tx, {
      conflicts,
      guestProof: conflicts.length > 0 ? guestProof : null,
    });
  });
  void uploader.flushUploadQueue();
}

async function restoreEntries({
  client,
  clock,
  runTransaction,
  loadState,
  saveState,
}: AccountContext) {
  const { conflicts } = await loadState();
  for (const entry of await limitRequestTime(client.fetchOwnEntries())) {
    if (conflicts.some(({ eventCode }) => eventCode === entry.eventCode))
      continue;
    const event = await limitRequestTime(client.fetchEvent(entry.eventCode));
    await runTransaction(async (tx) => {
      const stored = (await selectEntries(tx)).find(
        ({ id }) => id === entry.id,
      );
      if (!event || stored?.state === 'leaving') return;
      await saveEvent(tx, event);
      await insertEntry(tx, entry, clock.now());
    });
  }
  await saveState({ isEntrySyncPending: conflicts.length > 0 });
}

/** Gives the account the guest's entries, and the phone the account's. Safe to repeat. */
export async function syncEntries(
  context: AccountContext,
  keptEntryId?: string,
): Promise<void> {
  await transferGuestEntries(context, keptEntryId);
  await restoreEntries(context);
}

/** Does nothing unless a transfer is due that needs no choice by the rider. */
export async function retryTransfer(context: AccountContext): Promise<void> {
  if ((await context.loadState()).conflicts.length === 0)
    await transferGuestEntries(context);
}
