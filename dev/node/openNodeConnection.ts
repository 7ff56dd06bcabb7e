import { DatabaseSync } from '@photostructure/sqlite';

import type { SqlConnection, SqlValue } from '@/types/services';

export async function openNodeConnection(
  databasePath = ':memory:',
): Promise<SqlConnection & { close(): void }> {
  const database = new DatabaseSync(databasePath);
  return {
    executeScript: async (sql) => database.exec(sql),
    async executeQuery(sql, parameters) {
      const statement = database.prepare(sql);
      statement.setReturnArrays(true);
      return statement.all(...parameters) as SqlValue[][];
    },
    close: () => database.close(),
  };
}
