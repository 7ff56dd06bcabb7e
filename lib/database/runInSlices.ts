import { sql } from 'drizzle-orm';

import type { Coroutine } from '@/lib/analysis/coroutine';
import type { Database, Transaction } from '@/lib/database/database';

const TIME_SLICE_MS = 20;

/** SQLite answers from another thread, so a query lets the screen run. A timer would not fire in the background. */
const yieldThread = async (tx: Transaction) => tx.run(sql`SELECT 1`);

/** Runs `coroutine` without freezing the screen. Outside a transaction, other transactions get their turn too. */
export async function runInSlices<Result>(
  scope: Transaction | Database,
  coroutine: Coroutine<Result>,
): Promise<Result> {
  for (let resumedAt = performance.now(); ;) {
    const step = coroutine.next();
    if (performance.now() - resumedAt >= TIME_SLICE_MS) {
      await ('runTransaction' in scope
        ? scope.runTransaction(yieldThread)
        : yieldThread(scope));
      resumedAt = performance.now();
    }
    if (step.done) return step.value;
  }
}
