import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { requireAccount } from '@/functions/src/callers';
import { defineCallable } from '@/functions/src/defineCallable';
import { isAccountActive } from '@/functions/src/store/accounts';
import { db, readDocument } from '@/functions/src/store/documents';
import * as contract from '@/lib/contracts/backup';

export const createProfile = defineCallable(
  contract.createProfile,
  requireAccount,
  (_, uid) =>
    db.runTransaction(async (transaction) => {
      const profileRef = db.doc(contract.getProfilePath(uid));
      if (await readDocument(transaction, profileRef)) return {};
      if (!(await isAccountActive(transaction, uid))) return {};

      const profile: contract.ProfileDocument = {
        profileId: randomUUID(),
        createdAt: Date.now(),
        revision: 0,
        recentCommitIds: [],
        syncedAt: Timestamp.fromMillis(0),
        settings: null,
      };
      transaction.create(profileRef, { ...profile, authUserId: uid });
      return {};
    }),
);
