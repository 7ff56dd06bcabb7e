import type { Auth } from 'firebase/auth';

import { awaitWithTimeout } from '@/lib/async/timeout';
import { SyncError } from '@/lib/backup/SyncError';

const BASE_TIMEOUT_MS = 30_000;
/** 16 kbit/s, so that a long ride gets through a very slow network. */
const MIN_BYTES_PER_MS = 2;
const REFUSAL_CODES: unknown[] = [
  'permission-denied',
  'invalid-argument',
  'failed-precondition',
];

/** The server answered, and did not apply the request. */
export class RefusalError extends Error {}

export interface RequestScope {
  auth: Auth;
  uid: string;
  signal: AbortSignal;
}

/** Runs `request` as user `uid`, with a timeout that grows with `byteCount`. Rejects with a RefusalError or a SyncError. */
export async function sendRequest<Result>(
  { auth, uid, signal }: RequestScope,
  request: () => Promise<Result>,
  byteCount = 0,
): Promise<Result> {
  function assertCanSync() {
    if (signal.aborted) throw new SyncError('stopped');
    if (auth.currentUser?.uid !== uid) throw new SyncError('unauthenticated');
  }

  try {
    const response = auth.authStateReady().then(assertCanSync).then(request);
    return await awaitWithTimeout(response, {
      timeoutMs: BASE_TIMEOUT_MS + byteCount / MIN_BYTES_PER_MS,
      createError: () => new Error('Request timed out or aborted'),
      signal,
    });
  } catch (cause) {
    // Auth signs the user out when it cannot refresh the token for a request.
    assertCanSync();
    throw REFUSAL_CODES.includes((cause as { code?: string }).code)
      ? new RefusalError('The server refused a backup request', { cause })
      : new SyncError('unreachable', { cause });
  }
}
