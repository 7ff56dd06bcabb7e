import { getAuth } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';

import { eraseBackup } from '@/functions/src/store/backups';
import { readDocument, refs } from '@/functions/src/store/documents';
import { eraseEntry, listEntryIds } from '@/functions/src/store/entries';
import { eraseEvent, listEventCodes } from '@/functions/src/store/events';
import type { AccountProof } from '@/lib/contracts/account';
import { CallError } from '@/lib/contracts/failures';

export async function findUser(uid: string) {
  return (await getAuth().getUsers([{ uid }])).users.at(0);
}

/**
 * An ID token outlives its user by up to an hour. The read locks the document that a deletion
 * marks first, so a deletion that starts later finds whatever `transaction` creates.
 */
export async function isAccountActive(
  transaction: Transaction,
  uid: string,
): Promise<boolean> {
  const stored = await readDocument(transaction, refs.accountToken(uid));
  return !stored?.isDeleting && (await findUser(uid)) !== undefined;
}

export async function requireActiveAccount(
  transaction: Transaction,
  uid: string,
): Promise<void> {
  if (!(await isAccountActive(transaction, uid)))
    throw new CallError('account_deleted');
}

/** The token goes last, so that it authorises a retry after an interruption. */
export async function eraseAccount({
  uid,
  token,
}: AccountProof): Promise<void> {
  await refs
    .accountToken(uid)
    .set({ token, isDeleting: true }, { merge: true });
  await Promise.all((await listEntryIds(uid)).map(eraseEntry));
  for (const code of await listEventCodes(uid)) await eraseEvent(code);
  await eraseBackup(uid);
  await getAuth()
    .deleteUser(uid)
    .catch((error: { code?: string }) => {
      if (error.code !== 'auth/user-not-found') throw error;
    });
  await refs.accountToken(uid).delete();
}
