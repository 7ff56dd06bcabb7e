import { eq, gte } from 'drizzle-orm';

import type { Database, Transaction } from '@/lib/database/database';
import { selectFixes } from '@/lib/database/fixBatches';
import {
  activeFixes,
  activeRides,
  type ActiveFixRow,
} from '@/lib/database/schema';
import type { Fix } from '@/types/track';

/** Only the fixes of an active ride have `clockOffsetMs`. */
export type StoredFix = Fix & Partial<Pick<ActiveFixRow, 'clockOffsetMs'>>;

/** Converting a query's rows blocks the screen, for about 15 ms at this count. */
export const ROWS_PER_PAGE = 500;

export const selectActiveFixPage = (
  tx: Transaction,
  startIdx: number,
): Promise<ActiveFixRow[]> =>
  tx
    .select()
    .from(activeFixes)
    .where(gte(activeFixes.idx, startIdx))
    .orderBy(activeFixes.idx)
    .limit(ROWS_PER_PAGE);

async function joinPages<Row>(
  startIdx: number,
  selectPage: (startIdx: number) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (;;) {
    const page = await selectPage(startIdx + rows.length);
    page.forEach((row) => rows.push(row));
    if (page.length !== ROWS_PER_PAGE) return rows;
  }
}

export const selectActiveFixes = (tx: Transaction) =>
  joinPages(0, (startIdx) => selectActiveFixPage(tx, startIdx));

/** A finished ride's page holds all its remaining fixes. */
async function selectFixPage(
  tx: Transaction,
  rideId: string,
  startIdx: number,
): Promise<StoredFix[]> {
  return (await tx.$count(activeRides, eq(activeRides.id, rideId))) > 0
    ? selectActiveFixPage(tx, startIdx)
    : (await selectFixes(tx, rideId)).slice(startIdx);
}

/** The fixes of a ride from `startIdx` on, whether it is still active or has finished meanwhile. */
export const selectFixesFrom = (
  tx: Transaction,
  rideId: string,
  startIdx: number,
) => joinPages(startIdx, (idx) => selectFixPage(tx, rideId, idx));

/** `selectFixesFrom` with a transaction for each page, so that new fixes do not wait to be stored. */
export const loadFixesFrom = (
  database: Database,
  rideId: string,
  startIdx: number,
) =>
  joinPages(startIdx, (idx) =>
    database.runTransaction((tx) => selectFixPage(tx, rideId, idx)),
  );
