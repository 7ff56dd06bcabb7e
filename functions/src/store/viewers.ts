import { Timestamp } from 'firebase-admin/firestore';

import { refs } from '@/functions/src/store/documents';
import { HEARTBEAT_INTERVAL_MS } from '@/lib/contracts/spectatorCalls';

/** Tolerates one lost heartbeat. */
const VIEWER_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

/** Each viewer has a document, so no write rate grows with the audience. */
export async function recordViewer(feedId: string, viewerId: string) {
  const expiresAt = Timestamp.fromMillis(Date.now() + VIEWER_TIMEOUT_MS);
  await refs.viewers(feedId).doc(viewerId).set({ expiresAt });
}

export async function removeViewer(feedId: string, viewerId: string) {
  await refs.viewers(feedId).doc(viewerId).delete();
}

export async function countViewers(feedId: string): Promise<number> {
  const query = refs.viewers(feedId).where('expiresAt', '>', Timestamp.now());
  return (await query.count().get()).data().count;
}
