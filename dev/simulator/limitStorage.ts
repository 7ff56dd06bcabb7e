import type { SqlConnection } from '@/types/services';

const WRITE_STATEMENT =
  /(^|;)\s*(insert|replace|update|delete|create|alter|drop)\b/i;

/** While isStorageFull() is true, writes fail with SQLITE_FULL's message. Reads and rollbacks work. */
export function limitStorage(
  connection: SqlConnection,
  isStorageFull: () => boolean,
): SqlConnection {
  function assertWritable(sql: string): void {
    if (isStorageFull() && WRITE_STATEMENT.test(sql)) {
      throw new Error('Error code 13: database or disk is full');
    }
  }
  return {
    async executeScript(sql) {
      assertWritable(sql);
      return connection.executeScript(sql);
    },
    async executeQuery(sql, parameters) {
      assertWritable(sql);
      return connection.executeQuery(sql, parameters);
    },
  };
}
