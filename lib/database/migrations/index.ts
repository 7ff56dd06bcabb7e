import { CREATE_RIDES } from '@/lib/database/migrations/001-rides';
import { CREATE_EVENTS } from '@/lib/database/migrations/002-events';
import { CREATE_LOG } from '@/lib/database/migrations/003-log';
import { CREATE_GHOSTS } from '@/lib/database/migrations/004-ghosts';
import { CREATE_SENSORS } from '@/lib/database/migrations/005-sensors';
import { CREATE_BACKUP } from '@/lib/database/migrations/006-backup';
import { CREATE_ACCOUNT } from '@/lib/database/migrations/007-account';
import { CREATE_HEALTH } from '@/lib/database/migrations/008-health';
import { ADD_REPEAT_RIDES } from '@/lib/database/migrations/009-repeatRides';
import { CREATE_HIDDEN_RIDES } from '@/lib/database/migrations/010-hiddenRides';
import { runInTransaction } from '@/lib/database/transaction';
import type { SqlConnection } from '@/types/services';

/** Migration N is at index N - 1. Append only: a released migration never changes. */
export const MIGRATIONS: readonly string[] = [
  CREATE_RIDES,
  CREATE_EVENTS,
  CREATE_LOG,
  CREATE_GHOSTS,
  CREATE_SENSORS,
  CREATE_BACKUP,
  CREATE_ACCOUNT,
  CREATE_HEALTH,
  ADD_REPEAT_RIDES,
  CREATE_HIDDEN_RIDES,
];

/** Applies each pending migration, with its `user_version`, in a transaction of its own. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  const rows = await connection.executeQuery('PRAGMA user_version', []);
  const version = Number(rows[0][0]);
  if (version > migrations.length) {
    throw new Error(
      `Database user_version (${version}) must be <= ${migrations.length}: it was written by a newer version of the app`,
    );
  }
  for (let index = version; index < migrations.length; index++) {
    await runInTransaction(connection, async () => {
      await connection.executeScript(migrations[index]);
      await connection.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
