import { Timestamp } from 'firebase-admin/firestore';

import { hashText } from '@/functions/src/secrets';
import { db, isExpired, refs } from '@/functions/src/store/documents';
import { CallError } from '@/lib/contracts/failures';

const WINDOW_MS = 60_000;

interface RateLimit {
  key: string;
  maxFailureCount: number;
}

/**
 * Counts a failed attempt against each limit. Throws when one is exhausted,
 * for a correct attempt too: otherwise the reply would still confirm a guess.
 */
export function recordAttempt(
  limits: RateLimit[],
  isCorrect: boolean,
): Promise<void> {
  const counterRefs = limits.map(({ key }) =>
    refs.rateLimits.doc(hashText(key).toString('hex')),
  );
  return db.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...counterRefs);
    snapshots.forEach((snapshot, index) => {
      const stored = snapshot.data();
      const { failureCount, expiresAt } =
        stored && !isExpired(stored)
          ? stored
          : {
              failureCount: 0,
              expiresAt: Timestamp.fromMillis(Date.now() + WINDOW_MS),
            };
      if (failureCount >= limits[index].maxFailureCount)
        throw new CallError('rate_limited');
      if (!isCorrect)
        transaction.set(snapshot.ref, {
          failureCount: failureCount + 1,
          expiresAt,
        });
    });
  });
}
