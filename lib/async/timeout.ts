interface TimeoutOptions {
  timeoutMs: number;
  createError(): Error;
  /** An abort during the wait counts as the timeout. */
  signal?: AbortSignal;
}

/** Settles as `promise` does, or rejects after `timeoutMs`. The work behind `promise` is not cancelled. */
export async function awaitWithTimeout<Result>(
  promise: Promise<Result>,
  { timeoutMs, createError, signal }: TimeoutOptions,
): Promise<Result> {
  let rejectTimeout = () => {};
  const timeout = new Promise<never>((_, reject) => {
    rejectTimeout = () => reject(createError());
  });
  const timer = setTimeout(rejectTimeout, timeoutMs);
  signal?.addEventListener('abort', rejectTimeout);
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', rejectTimeout);
  }
}
