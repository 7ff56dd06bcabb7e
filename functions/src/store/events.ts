import type { Transaction } from 'firebase-admin/firestore';

import { generateTeamCode, generateToken } from '@/functions/src/secrets';
import {
  db,
  type EventSecrets,
  readDocument,
  type Reader,
  refs,
  type TeamSecret,
} from '@/functions/src/store/documents';
import { eraseEntry } from '@/functions/src/store/entries';
import { CallError } from '@/lib/contracts/failures';
import {
  type EventSummary,
  eventSummarySchema,
} from '@/lib/contracts/organiserCalls';

const ERASE_BATCH_SIZE = 100;

/** Reads an event without its course, which is most of its size. */
export async function readEventSummary(
  reader: Reader,
  code: string,
): Promise<EventSummary> {
  const fieldMask = Object.keys(eventSummarySchema.shape);
  const event = await readDocument(reader, refs.event(code), fieldMask);
  if (!event) throw new CallError('event_not_found');
  return event;
}

/** Also the ownership check: another organiser's event counts as missing. */
export async function readOwnSecrets(
  reader: Reader,
  code: string,
  uid: string,
): Promise<EventSecrets> {
  const secrets = await readDocument(reader, refs.eventSecrets.doc(code));
  if (secrets?.organiserUid !== uid) throw new CallError('event_not_found');
  return secrets;
}

export function createTeamSecret(team: string): TeamSecret {
  return { team, teamCode: generateTeamCode(), teamToken: generateToken() };
}

export async function listEventCodes(organiserUid: string): Promise<string[]> {
  const query = refs.eventSecrets.where('organiserUid', '==', organiserUid);
  return (await query.select().get()).docs.map(({ id }) => id);
}

/** Deletes an event that has no entries. Otherwise returns the ids of some. */
async function deleteEventIfEmpty(transaction: Transaction, code: string) {
  // Locks out `claimBib`, which reads the event.
  await transaction.get(refs.event(code));
  const claims = await transaction.get(
    refs.bibClaims(code).limit(ERASE_BATCH_SIZE),
  );
  if (claims.empty)
    transaction
      .delete(refs.event(code))
      .set(refs.eventSecrets.doc(code), { organiserUid: null, teams: [] });
  return claims.docs.map((claim) => claim.data().entryId);
}

/** The event goes after its entries, so that it stays listed for a retry after an interruption. */
export async function eraseEvent(code: string): Promise<void> {
  let entryIds: string[];
  do {
    entryIds = await db.runTransaction((transaction) =>
      deleteEventIfEmpty(transaction, code),
    );
    await Promise.all(entryIds.map(eraseEntry));
  } while (entryIds.length > 0);
}
