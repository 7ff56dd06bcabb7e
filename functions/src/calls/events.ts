import type { Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import { requireOrganiser } from '@/functions/src/callers';
import { defineCallable } from '@/functions/src/defineCallable';
import { getStartDeadline } from '@/functions/src/startDeadline';
import { requireActiveAccount } from '@/functions/src/store/accounts';
import { db, type EventSecrets, refs } from '@/functions/src/store/documents';
import {
  createTeamSecret,
  eraseEvent,
  listEventCodes,
  readEventSummary,
  readOwnSecrets,
} from '@/functions/src/store/events';
import type { CyclingEvent } from '@/lib/contracts/event';
import { type EventInput, getCourseLengthM } from '@/lib/contracts/eventInput';
import { CallError } from '@/lib/contracts/failures';
import * as calls from '@/lib/contracts/organiserCalls';

/** Refuses an edit that would leave an entry with a bib or team that the event lacks. */
async function checkClaims(transaction: Transaction, input: EventInput) {
  const claims = await transaction.get(refs.bibClaims(input.code));
  for (const claim of claims.docs) {
    const { bib, team } = claim.data();
    if (bib < input.minBib || bib > input.maxBib)
      throw new CallError('bib_in_use', {
        userMessage: `Bib ${bib} is claimed. Keep it in the range, or release it first.`,
      });
    if (team !== null && !input.teams.includes(team))
      throw new CallError('team_in_use', {
        userMessage: `Bib ${bib} rides for “${team}”. Keep that team, or release its bibs first.`,
      });
  }
}

function writeEvent(
  transaction: Transaction,
  input: EventInput,
  secrets: EventSecrets,
  previous?: CyclingEvent,
): CyclingEvent {
  const event = {
    ...input,
    id: previous?.id ?? input.id,
    startDeadline: getStartDeadline(input),
    lengthM: getCourseLengthM(input.course),
    restStops: input.restStops.toSorted((a, b) => a.distanceM - b.distanceM),
    courseVersion: previous?.courseVersion ?? 0,
    revision: previous?.revision ?? 0,
  };
  if (isDeepStrictEqual(event, previous)) return event;
  event.revision++;
  if (!isDeepStrictEqual(event.course, previous?.course)) event.courseVersion++;

  const teams = input.teams.map(
    (name) =>
      secrets.teams.find(({ team }) => team === name) ?? createTeamSecret(name),
  );
  transaction
    .set(refs.event(input.code), event)
    .set(refs.eventSecrets.doc(input.code), { ...secrets, teams });
  return event;
}

async function editEvent(
  transaction: Transaction,
  input: EventInput,
  uid: string,
): Promise<CyclingEvent> {
  const secrets = await readOwnSecrets(transaction, input.code, uid);
  const previous = await transaction.get(refs.event(input.code));
  await checkClaims(transaction, input);
  return writeEvent(transaction, input, secrets, previous.data());
}

export const createEvent = defineCallable(
  calls.createEvent,
  requireOrganiser,
  (input, uid) =>
    db.runTransaction(async (transaction) => {
      await requireActiveAccount(transaction, uid);
      const secrets = await transaction.get(refs.eventSecrets.doc(input.code));
      if (!secrets.exists)
        return writeEvent(transaction, input, { organiserUid: uid, teams: [] });

      const isRetry =
        secrets.data()?.organiserUid === uid &&
        (await readEventSummary(transaction, input.code)).id === input.id;
      if (!isRetry) throw new CallError('event_code_taken');
      return editEvent(transaction, input, uid);
    }),
);

export const updateEvent = defineCallable(
  calls.updateEvent,
  requireOrganiser,
  (input, uid) =>
    db.runTransaction((transaction) => editEvent(transaction, input, uid)),
);

export const deleteEvent = defineCallable(
  calls.deleteEvent,
  requireOrganiser,
  async ({ code }, uid) => {
    const secrets = (await refs.eventSecrets.doc(code).get()).data();
    if (secrets?.organiserUid === null) return {};
    if (secrets?.organiserUid !== uid) throw new CallError('event_not_found');
    await eraseEvent(code);
    return {};
  },
);

export const listOwnEvents = defineCallable(
  calls.listOwnEvents,
  requireOrganiser,
  async (_, uid) => {
    const events = await Promise.all(
      (await listEventCodes(uid)).map((code) => readEventSummary(db, code)),
    );
    return { events: events.sort((a, b) => b.date.localeCompare(a.date)) };
  },
);

export const getOwnEvent = defineCallable(
  calls.getOwnEvent,
  requireOrganiser,
  async ({ code }, uid) => {
    await readOwnSecrets(db, code, uid);
    const event = (await refs.event(code).get()).data();
    if (!event) throw new CallError('event_not_found');
    return event;
  },
);
