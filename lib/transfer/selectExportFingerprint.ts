import { sql } from 'drizzle-orm';

import { rideEditsSchema } from '@/lib/contracts/backup';
import type { Transaction } from '@/lib/database/database';
import { rides, segments } from '@/lib/database/schema';

const EDITABLE_COLUMNS = sql.raw(Object.keys(rideEditsSchema.shape).join());

/** Differs whenever an export would, whichever code changed the rides. Stored fixes never change. */
export async function selectExportFingerprint(
  tx: Transaction,
): Promise<string> {
  const [fingerprint] = await tx.get<[string]>(sql`SELECT
    (SELECT json_group_array(json_array(id, ${EDITABLE_COLUMNS})) FROM ${rides}) ||
    (SELECT json_group_array(json_array(id, name)) FROM ${segments} WHERE name IS NOT NULL)`);
  return fingerprint;
}
