import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/types/services';

const DATABASE_NAME = 'wheelwake.db';

export async function openExpoConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeQuery(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(
            parameters,
          );
        return await result.getAllAsync();
      } finally {
        // sqlite3_finalize fails only after a failed step, whose error is the more specific.
        await statement.finalizeAsync().catch(() => {});
      }
    },
  };
}
