import type { Transaction } from 'firebase-admin/firestore';

import {
  getClientAddress,
  requireAccount,
  requireUser,
} from '@/functions/src/callers';
import { defineCallable } from '@/functions/src/defineCallable';
import { generateToken, isSameSecret } from '@/functions/src/secrets';
import {
  eraseAccount,
  findUser,
  requireActiveAccount,
} from '@/functions/src/store/accounts';
import { db, readDocument, refs } from '@/functions/src/store/documents';
import {
  deleteEntry,
  listEntryIds,
  readOwnEntry,
} from '@/functions/src/store/entries';
import { readEventSummary } from '@/functions/src/store/events';
import * as calls from '@/lib/contracts/account';
import { CallError } from '@/lib/contracts/failures';

/** Returns false if the user has been erased, and throws if the token is wrong. */
async function checkProof({ uid, token }: calls.AccountProof) {
  const stored = await readDocument(db, refs.accountToken(uid));
  if (stored && !isSameSecret(token, stored.token))
    throw new CallError('unauthenticated');
  return stored !== undefined;
}

export const createAccountProof = defineCallable(
  calls.createAccountProof,
  requireUser,
  (_, uid) =>
    db.runTransaction(async (transaction) => {
      const ref = refs.accountToken(uid);
      // Also during a deletion, so that another phone can complete it.
      const stored = await readDocument(transaction, ref);
      if (stored) return { uid, token: stored.token };

      await requireActiveAccount(transaction, uid);
      const token = generateToken();
      transaction.create(ref, { token, isDeleting: false });
      return { uid, token };
    }),
);

interface Transfer {
  guestUid: string;
  uid: string;
  keptEntryId?: string | null;
}

/** The entry keeps its id, links and feed, so viewers notice nothing. */
async function transferEntry(
  transaction: Transaction,
  entryId: string,
  { guestUid, uid, keptEntryId }: Transfer,
): Promise<calls.EntryConflict | null> {
  await requireActiveAccount(transaction, uid);
  const guestEntry = await readDocument(transaction, refs.entry(entryId));
  if (guestEntry?.uid !== guestUid) return null;

  const { eventCode } = guestEntry;
  const rider = await readDocument(transaction, refs.rider(eventCode, uid));
  if (rider) {
    const accountEntry = await readOwnEntry(transaction, rider.entryId, uid);
    if (keptEntryId === accountEntry.id) {
      await deleteEntry(transaction, guestEntry);
      return null;
    }
    if (keptEntryId !== guestEntry.id) {
      const { name } = await readEventSummary(transaction, eventCode);
      return { eventCode, eventName: name, guestEntry, accountEntry };
    }
    await deleteEntry(transaction, accountEntry);
  }
  transaction
    .update(refs.entry(entryId), { uid })
    .delete(refs.rider(eventCode, guestUid))
    .set(refs.rider(eventCode, uid), { entryId });
  return null;
}

export const transferEntries = defineCallable(
  calls.transferEntries,
  requireAccount,
  async ({ guestProof, keptEntryId }, uid) => {
    const conflicts: calls.EntryConflict[] = [];
    if (!(await checkProof(guestProof))) return { conflicts };
    const guestUid = guestProof.uid;
    if ((await findUser(guestUid))?.providerData.length)
      throw new CallError('invalid_input');

    for (const entryId of await listEntryIds(guestUid)) {
      const conflict = await db.runTransaction((transaction) =>
        transferEntry(transaction, entryId, { guestUid, uid, keptEntryId }),
      );
      if (conflict) conflicts.push(conflict);
    }
    if (conflicts.length === 0) await eraseAccount(guestProof);
    return { conflicts };
  },
);

/** Needs no ID token, because a retry can come after the Auth user is gone. */
export const deleteAccount = defineCallable(
  calls.deleteAccount,
  getClientAddress,
  async (proof) => {
    if (await checkProof(proof)) await eraseAccount(proof);
    return {};
  },
);
