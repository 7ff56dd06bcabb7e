import { awaitWithTimeout } from '@/lib/async/timeout';
import { CallError } from '@/lib/contracts/failures';

const REQUEST_TIMEOUT_MS = 30_000;

export const isPermissionDenied = (error: unknown) =>
  (error as { code?: string } | null)?.code === 'permission-denied';

export function throwUnreachable(cause: unknown): never {
  throw new CallError('unreachable', { cause });
}

/** For a request that the rider is watching, so timers run. The lite client has no timeout of its own. */
export function limitRequestTime<T>(request: Promise<T>): Promise<T> {
  return awaitWithTimeout(request, {
    timeoutMs: REQUEST_TIMEOUT_MS,
    createError: () => new CallError('unreachable'),
  });
}
