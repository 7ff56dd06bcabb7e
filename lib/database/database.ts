import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { migrateDatabase } from '@/lib/database/migrations';
import { runInTransaction } from '@/lib/database/transaction';
import type { SqlConnection } from '@/types/services';

export type Transaction = SqliteRemoteDatabase;

export interface Database {
  /** Queues `operation`, which must not call `runTransaction` itself. */
  runTransaction<T>(operation: (tx: Transaction) => Promise<T>): Promise<T>;
}

// synchronous = FULL: a committed fix must also survive an empty battery.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;`;

async function initializeConnection(
  connection: SqlConnection,
): Promise<Transaction> {
  await connection.executeScript(CONNECTION_PRAGMAS);
  await migrateDatabase(connection);
  return drizzle(async (sql, parameters, method) => {
    const rows = await connection.executeQuery(sql, parameters);
    return { rows: method === 'get' ? rows[0] : rows };
  });
}

/**
 * One connection behind a queue, because a query that runs during another caller's transaction would join it.
 * It opens and migrates on first use. A step that fails is retried on the next use.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>) {
  const mutex = new Mutex();
  let connection: SqlConnection | undefined;
  let orm: Transaction | undefined;

  return {
    runTransaction: <T>(operation: (tx: Transaction) => Promise<T>) =>
      mutex.runExclusive(async () => {
        connection ??= await openConnection();
        const tx = (orm ??= await initializeConnection(connection));
        try {
          return await runInTransaction(connection, () => operation(tx));
        } catch (error) {
          // Drizzle's message lists the parameters, which would put coordinates in logs.
          throw error instanceof DrizzleQueryError ? error.cause : error;
        }
      }),

    /** Rewrites the file and empties its write-ahead log, which both keep the bytes of deleted rows. */
    vacuumDatabase: () =>
      mutex.runExclusive(() =>
        connection?.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);'),
      ),
  };
}
