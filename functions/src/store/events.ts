import { generateTeamCode, generateToken } from '@/functions/src/secrets';
import {
  type EventSecrets,
  readDocument,
  type Reader,
  refs,
  type TeamSecret,
} from '@/functions/src/store/documents';
import { CallError } from '@/lib/contracts/failures';
import {
  type EventSummary,
  eventSummarySchema,
} from '@/lib/contracts/organiserCalls';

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
