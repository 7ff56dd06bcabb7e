import type { Database } from '@/lib/database/database';

/** The same database, with `onCommit` called after each transaction that is run through it. */
export const observeTransactions = (
  database: Database,
  onCommit: () => void,
): Database => ({
  async runTransaction(operation) {
    const result = await database.runTransaction(operation);
    onCommit();
    return result;
  },
});
