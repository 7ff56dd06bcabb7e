import { sql } from 'drizzle-orm';

import type { Coroutine } from '@/lib/analysis/coroutine';
import type { Database, Transaction } from '@/lib/database/database';

const TIME_SLICE_MS = 20;

/** SQLite answers from another thread, so a query lets the screen run. A timer would not fire in the background. */
const yieldThread = async (tx: Transaction) => tx.run(sql`SELECT 1`);

/** Returns a function that yields the thread if the time slice has ended. Outside a transaction, other transactions get their turn too. */
export function createTimeSlicer(scope: Transaction | Database) {
  let resumedAt = performance.now();
  async function startNextSlice() {
    await ('runTransaction' in scope
      ? scope.runTransaction(yieldThread)
      : yieldThread(scope));
    resumedAt = performance.now();
  }
  return () =>
    performance.now() - resumedAt >= TIME_SLICE_MS
      ? startNextSlice()
      : undefined;
}

/** Runs `coroutine` without freezing the screen. */
export async function runInSlices<Result>(
  scope: Transaction | Database,
  coroutine: Coroutine<Result>,
): Promise<Result> {
  const yieldIfDue = createTimeSlicer(scope);
  for (;;) {
    const step = coroutine.next();
    const pause = yieldIfDue();
    if (pause) await pause;
    if (step.done) return step.value;
  }
}
