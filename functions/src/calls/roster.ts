import type { Transaction } from 'firebase-admin/firestore';

import { requireOrganiser } from '@/functions/src/callers';
import { defineCallable } from '@/functions/src/defineCallable';
import { db, refs } from '@/functions/src/store/documents';
import { eraseEntry } from '@/functions/src/store/entries';
import { createTeamSecret, readOwnSecrets } from '@/functions/src/store/events';
import { readOpenFeed, rotateFeed } from '@/functions/src/store/feeds';
import { CallError } from '@/lib/contracts/failures';
import * as calls from '@/lib/contracts/organiserCalls';

async function readRoster(code: string, uid: string): Promise<calls.Roster> {
  const { teams } = await readOwnSecrets(db, code, uid);
  const claims = await refs.bibClaims(code).orderBy('bib').get();
  return { teamCodes: teams, claims: claims.docs.map((claim) => claim.data()) };
}

async function rotateTeamFeeds(
  transaction: Transaction,
  code: string,
  team: string,
): Promise<void> {
  const query = refs.entries
    .where('eventCode', '==', code)
    .where('team', '==', team)
    .where('shareMode', '==', 'team');
  const { docs } = await transaction.get(query);
  const entries = docs.map((snapshot) => snapshot.data());
  const feeds = await Promise.all(
    entries.map(({ feedId }) => readOpenFeed(transaction, feedId)),
  );
  entries.forEach((entry, index) =>
    rotateFeed(transaction, entry, feeds[index]),
  );
}

export const getRoster = defineCallable(
  calls.getRoster,
  requireOrganiser,
  ({ code }, uid) => readRoster(code, uid),
);

export const replaceTeamCode = defineCallable(
  calls.replaceTeamCode,
  requireOrganiser,
  async ({ code, team, teamCode }, uid) => {
    await db.runTransaction(async (transaction) => {
      const { teams } = await readOwnSecrets(transaction, code, uid);
      const index = teams.findIndex((secret) => secret.team === team);
      if (index === -1) throw new CallError('team_not_found');
      if (teams[index].teamCode !== teamCode) return;

      await rotateTeamFeeds(transaction, code, team);
      transaction.update(refs.eventSecrets.doc(code), {
        teams: teams.with(index, createTeamSecret(team)),
      });
    });
    return readRoster(code, uid);
  },
);

export const releaseBib = defineCallable(
  calls.releaseBib,
  requireOrganiser,
  async ({ code, bib, claimedAt }, uid) => {
    await readOwnSecrets(db, code, uid);
    const claim = (await refs.bibClaim(code, bib).get()).data();
    if (claim?.claimedAt === claimedAt) await eraseEntry(claim.entryId);
    return readRoster(code, uid);
  },
);
