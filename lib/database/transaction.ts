import type { SqlConnection } from '@/types/services';

/** Unlike Drizzle's transaction, rethrows the original error when SQLite has already rolled back (SQLITE_FULL). */
export async function runInTransaction<T>(
  connection: SqlConnection,
  operation: () => Promise<T>,
): Promise<T> {
  try {
    await connection.executeScript('BEGIN');
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    await connection.executeScript('ROLLBACK').catch(() => {});
    throw error;
  }
}
