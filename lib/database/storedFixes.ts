import { eq, gte } from 'drizzle-orm';

import type { Transaction } from '@/lib/database/database';
import { selectFixes } from '@/lib/database/fixBatches';
import {
  activeFixes,
  activeRides,
  type ActiveFixRow,
} from '@/lib/database/schema';
import type { Fix } from '@/types/track';

/** Only the fixes of an active ride have `clockOffsetMs`. */
export type StoredFix = Fix & Partial<Pick<ActiveFixRow, 'clockOffsetMs'>>;

/** The fixes of a ride from `startIdx` on, whether it is still active or has finished meanwhile. */
export async function selectFixesFrom(
  tx: Transaction,
  rideId: string,
  startIdx: number,
): Promise<StoredFix[]> {
  if ((await tx.$count(activeRides, eq(activeRides.id, rideId))) === 0)
    return (await selectFixes(tx, rideId)).slice(startIdx);
  return tx
    .select()
    .from(activeFixes)
    .where(gte(activeFixes.idx, startIdx))
    .orderBy(activeFixes.idx);
}
