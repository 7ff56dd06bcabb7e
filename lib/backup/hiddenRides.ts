import {
  eq,
  getTableColumns,
  inArray,
  sql,
  type SQL,
  type Table,
} from 'drizzle-orm';

import { selectBoundAccount, selectOwnerUid } from '@/lib/backup/records';
import type { Transaction } from '@/lib/database/database';
import { selectFixes } from '@/lib/database/fixBatches';
import {
  HIDDEN_TABLES,
  VISIBLE_TABLES,
  type RideTables,
} from '@/lib/database/rideTables';
import {
  backupAccounts,
  distinctRides,
  hiddenRides,
  rides,
} from '@/lib/database/schema';
import { selectValues } from '@/lib/log/jsonList';
import { isDuplicate, MAX_LOOKBACK_MS } from '@/lib/transfer/findOverlap';

// When two accounts hold one ride, the log has the copy of the account that signed in last. The
// other copy moves out of `rides`, so no query counts it, and keeps its backup record and unsent edits.

const listColumnNames = (table: Table) =>
  sql.raw(Object.keys(getTableColumns(table)).join());

/** Completes the move of the rides `ids`, whose rows `target.rides` must already have. */
async function moveChildRows(
  tx: Transaction,
  ids: string[],
  source: RideTables,
  target: RideTables,
) {
  for (const key of ['reports', 'fixBatches', 'workouts'] as const) {
    const columnNames = listColumnNames(source[key]);
    await tx.run(sql`
      INSERT INTO ${target[key]} (${columnNames})
      SELECT ${columnNames} FROM ${source[key]} WHERE rideId IN ${selectValues(ids)}`);
  }
  await tx
    .delete(source.rides)
    .where(inArray(source.rides.id, selectValues(ids)));
}

/** `visibleIdsById` maps each ride to hide, which need not exist, to the ride that replaces it. */
async function hideRides(
  tx: Transaction,
  visibleIdsById: Record<string, string>,
) {
  const links = sql`(SELECT key, value FROM json_each(${JSON.stringify(visibleIdsById)})) AS link`;
  // One ride can cover several of another account, which must not come to hide each other.
  await tx.run(sql`
    UPDATE ${hiddenRides} SET visibleRideId = link.value FROM ${links}
    WHERE visibleRideId = link.key
      AND ${selectOwnerUid(hiddenRides.id)} <> ${selectOwnerUid(sql`link.value`)}`);
  const columnNames = listColumnNames(rides);
  await tx.run(sql`
    INSERT INTO ${hiddenRides} (${columnNames}, visibleRideId)
    SELECT ${columnNames}, link.value FROM ${links} CROSS JOIN ${rides} ON id = link.key`);
  const ids = Object.keys(visibleIdsById);
  await moveChildRows(tx, ids, VISIBLE_TABLES, HIDDEN_TABLES);
}

const isOrphaned = sql`${hiddenRides.visibleRideId} NOT IN (SELECT id FROM ${rides})`;

/** Swaps each hidden ride that meets `condition` with its visible copy, if that still exists. */
async function showRides(tx: Transaction, condition: SQL) {
  const rows = await tx
    .select({
      id: hiddenRides.id,
      visibleRideId: hiddenRides.visibleRideId,
      isOrphaned,
    })
    .from(hiddenRides)
    .where(condition);
  if (rows.length === 0) return;

  const ids = rows.map(({ id }) => id);
  const columnNames = listColumnNames(rides);
  await tx.run(sql`
    INSERT INTO ${rides} (${columnNames})
    SELECT ${columnNames} FROM ${hiddenRides} WHERE id IN ${selectValues(ids)}`);
  await moveChildRows(tx, ids, HIDDEN_TABLES, VISIBLE_TABLES);
  await hideRides(
    tx,
    Object.fromEntries(rows.map((row) => [row.visibleRideId, row.id])),
  );
  // Another copy may have arrived after the visible one was deleted.
  await hideOtherCopies(
    tx,
    rows.filter((row) => row.isOrphaned).map(({ id }) => id),
  );
}

export const showHiddenRides = (tx: Transaction, ids: string[]) =>
  showRides(tx, inArray(hiddenRides.id, ids));

export const showOwnRides = (tx: Transaction, uid: string) =>
  showRides(tx, eq(selectOwnerUid(hiddenRides.id), uid));

/** For each visible copy that no longer exists, shows the hidden rides of one account. */
export const showOrphanedRides = (tx: Transaction) =>
  showRides(
    tx,
    sql`${isOrphaned} AND ${selectOwnerUid(hiddenRides.id)} = (
      SELECT min(${selectOwnerUid(sql`sibling.id`)}) FROM ${hiddenRides} AS sibling
      WHERE sibling.visibleRideId = ${hiddenRides.visibleRideId})`,
  );

type RidePair = [ownId: string, otherId: string];

/** The bound account's rides, or only `ownIds`, each with a ride of another account that overlaps it in time and is not known to differ. */
export async function selectSimultaneousRides(
  tx: Transaction,
  ownIds?: string[],
): Promise<RidePair[]> {
  if ((await tx.$count(backupAccounts)) < 2) return [];
  const ownUid = selectOwnerUid(sql`own.id`);
  const isOwnRide = ownIds
    ? sql`own.id IN ${selectValues(ownIds)}`
    : sql`${ownUid} = ${(await selectBoundAccount(tx))?.uid ?? null}`;
  return tx.values<RidePair>(sql`
    SELECT own.id, other.id FROM ${rides} AS own CROSS JOIN ${rides} AS other
    WHERE ${isOwnRide}
      AND other.startedAt BETWEEN own.startedAt - ${MAX_LOOKBACK_MS} AND own.endedAt
      AND other.endedAt >= own.startedAt
      AND ${selectOwnerUid(sql`other.id`)} <> ${ownUid}
      AND NOT EXISTS (SELECT 1 FROM ${distinctRides} WHERE ownId = own.id AND otherId = other.id)`);
}

/** Hides the other account's ride if an import would call either a duplicate of the other. Resolves with whether it did. */
export async function hideDuplicate(
  tx: Transaction,
  [ownId, otherId]: RidePair,
): Promise<boolean> {
  const ownFixes = await selectFixes(tx, ownId);
  const otherFixes = await selectFixes(tx, otherId);
  // Either ride may have been deleted or hidden since the pair was selected.
  if (ownFixes.length === 0 || otherFixes.length === 0) return false;
  if (isDuplicate(otherFixes, ownFixes) || isDuplicate(ownFixes, otherFixes)) {
    await hideRides(tx, { [otherId]: ownId });
    return true;
  }
  await tx.insert(distinctRides).values({ ownId, otherId });
  return false;
}

/** Hides the other accounts' copies of the rides `ownIds`. */
export async function hideOtherCopies(
  tx: Transaction,
  ownIds: string[],
): Promise<void> {
  for (const pair of await selectSimultaneousRides(tx, ownIds))
    await hideDuplicate(tx, pair);
}
