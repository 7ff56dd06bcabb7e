import type { Transaction } from 'firebase-admin/firestore';
import type * as z from 'zod/mini';

import { isSameSecret } from '@/functions/src/secrets';
import { refs } from '@/functions/src/store/documents';
import { readOpenFeed } from '@/functions/src/store/feeds';
import { readChunks, toPositions } from '@/functions/src/store/history';
import { recordAttempt } from '@/functions/src/store/rateLimits';
import type { EventEntry } from '@/lib/contracts/entry';
import { CallError } from '@/lib/contracts/failures';
import type {
  authorizeSpectator,
  SpectatorAccess,
} from '@/lib/contracts/spectatorCalls';

type AccessRequest = z.output<typeof authorizeSpectator.input>;

const MAX_WRONG_CODES_PER_VIEWER = 5;
const MAX_WRONG_CODES_PER_ADDRESS = 30;

export async function readEntryBy(
  transaction: Transaction,
  field: 'shareId' | 'feedId',
  value: string,
): Promise<EventEntry> {
  const query = refs.entries.where(field, '==', value).limit(1);
  const [snapshot] = (await transaction.get(query)).docs;
  if (!snapshot) throw new CallError('link_invalid');
  return snapshot.data();
}

function checkInvite(entry: EventEntry, { link }: AccessRequest): void {
  if (
    link.invite?.keyVersion !== entry.keyVersion ||
    !isSameSecret(link.invite.key, entry.shareKey)
  )
    throw new CallError('invite_required');
}

/** Returns the team's token. */
async function checkTeamAccess(
  transaction: Transaction,
  entry: EventEntry,
  { teamCode, teamToken, viewerId }: AccessRequest,
  address: string,
): Promise<string> {
  const secrets = await transaction.get(refs.eventSecrets.doc(entry.eventCode));
  const secret = secrets.data()?.teams.find(({ team }) => team === entry.team);
  if (!secret) throw new CallError('link_invalid');
  if (isSameSecret(teamToken, secret.teamToken)) return secret.teamToken;
  if (!teamCode) throw new CallError('team_code_required');

  // Scoped to one link and address, so that a guesser delays nobody elsewhere.
  const key = `${entry.shareId} ${address}`;
  const isCorrect = isSameSecret(teamCode, secret.teamCode);
  await recordAttempt(
    [
      { key, maxFailureCount: MAX_WRONG_CODES_PER_ADDRESS },
      {
        key: `${key} ${viewerId}`,
        maxFailureCount: MAX_WRONG_CODES_PER_VIEWER,
      },
    ],
    isCorrect,
  );
  if (!isCorrect) throw new CallError('team_code_wrong');
  return secret.teamToken;
}

/** Checks a viewer's access and reads all that the page opens with. */
export async function readSpectatorAccess(
  transaction: Transaction,
  request: AccessRequest,
  address: string,
): Promise<Omit<SpectatorAccess, 'serverNow'>> {
  const entry = await readEntryBy(transaction, 'shareId', request.link.shareId);
  if (entry.shareMode === 'invite') checkInvite(entry, request);
  const teamToken =
    entry.shareMode === 'team'
      ? await checkTeamAccess(transaction, entry, request, address)
      : null;

  const { id, eventCode, feedId, bib, displayName, team } = entry;
  const [eventSnapshot, feed, chunks] = await Promise.all([
    transaction.get(refs.event(eventCode)),
    readOpenFeed(transaction, feedId),
    readChunks(transaction, id),
  ]);
  const event = eventSnapshot.data();
  if (!event) throw new CallError('link_invalid');
  if (!feed) throw new CallError('track_expired');

  const rider = { bib, displayName, team };
  const positions = toPositions(chunks);
  return { event, rider, feedId, feed, positions, teamToken };
}
