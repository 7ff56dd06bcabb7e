import { desc, eq, sql } from 'drizzle-orm';

import { ANALYSIS_VERSION } from '@/lib/analysis/rideReport';
import { MIN_TRIM_SPAN } from '@/lib/analysis/trimPreview';
import { rideNameSchema } from '@/lib/contracts/inputs';
import type { Database, Transaction } from '@/lib/database/database';
import {
  insertFinishedRide,
  reanalyzeRide,
} from '@/lib/database/finishedRides';
import { selectFixes } from '@/lib/database/fixBatches';
import { findTimeRange } from '@/lib/database/rideDefaults';
import {
  deletedRides,
  rideReports,
  rides,
  type RideRow,
} from '@/lib/database/schema';
import { roundFix } from '@/lib/formats/roundFix';
import type { TrimRange } from '@/types/report';
import type { Ride, RideWithReport } from '@/types/ride';
import type { Adapters } from '@/types/services';
import type { Fix, RideFile } from '@/types/track';

export type RideCursor = Pick<Ride, 'startedAt' | 'id'>;

/** Finished rides. Outdated figures are recomputed before they are returned. */
export interface RideRepository {
  /** Newest first. `before` is the last ride of the previous page. */
  listRides(page: { limit: number; before?: RideCursor }): Promise<Ride[]>;
  countRides(): Promise<number>;
  getRideWithReport(id: string): Promise<RideWithReport | null>;
  /** Every stored fix, trimmed or not. */
  loadFixes(id: string): Promise<Fix[]>;
  renameRide(id: string, name: string): Promise<void>;
  /** The full range untrims. */
  trimRide(id: string, range: TrimRange): Promise<void>;
  deleteRide(id: string): Promise<void>;
  /** Resolves with the new ride's id. */
  insertRide(file: RideFile): Promise<string>;
}

const isCurrent = (row: RideRow) => row.analysisVersion === ANALYSIS_VERSION;

const toRide = ({ analysisVersion, ...ride }: RideRow): Ride => ride;

const selectRide = (tx: Transaction, id: string) =>
  tx.select().from(rides).where(eq(rides.id, id)).get();

async function selectCurrentRide(tx: Transaction, id: string) {
  const row = await selectRide(tx, id);
  return row && !isCurrent(row) ? reanalyzeRide(tx, row) : row;
}

async function requireRide(tx: Transaction, id: string): Promise<RideRow> {
  const row = await selectRide(tx, id);
  if (!row) throw new Error(`No ride has id ${id}`);
  return row;
}

function assertTrimRange({ trimStartIdx, trimEndIdx, fixCount }: RideRow) {
  if (trimStartIdx === 0 && trimEndIdx === fixCount - 1) return;
  const isFixIndex = (index: number) =>
    Number.isInteger(index) && index >= 0 && index < fixCount;
  if (!isFixIndex(trimStartIdx) || !isFixIndex(trimEndIdx)) {
    throw new RangeError(
      `trimStartIdx (${trimStartIdx}) and trimEndIdx (${trimEndIdx}) must be integers in [0, ${fixCount - 1}]`,
    );
  }
  if (trimEndIdx - trimStartIdx < MIN_TRIM_SPAN) {
    throw new RangeError(
      `trimEndIdx (${trimEndIdx}) - trimStartIdx (${trimStartIdx}) must be >= ${MIN_TRIM_SPAN}`,
    );
  }
}

export function createRideRepository(
  { runTransaction }: Database,
  { clock, createId }: Pick<Adapters, 'clock' | 'createId'>,
): RideRepository {
  const listRides: RideRepository['listRides'] = async ({ limit, before }) => {
    const rows = await runTransaction((tx) =>
      tx
        .select()
        .from(rides)
        .where(
          before &&
            sql`(${rides.startedAt}, ${rides.id}) < (${before.startedAt}, ${before.id})`,
        )
        .orderBy(desc(rides.startedAt), desc(rides.id))
        .limit(limit),
    );
    const outdatedRows = rows.filter((row) => !isCurrent(row));
    if (outdatedRows.length === 0) return rows.map(toRide);

    // One transaction a ride: a kill keeps the progress, and the recorder can write in between.
    for (const { id } of outdatedRows) {
      await runTransaction((tx) => selectCurrentRide(tx, id));
    }
    return listRides({ limit, before });
  };

  return {
    listRides,

    countRides: () => runTransaction(async (tx) => tx.$count(rides)),

    getRideWithReport: (id) =>
      runTransaction(async (tx) => {
        const row = await selectCurrentRide(tx, id);
        if (!row) return null;
        const [{ report }] = await tx
          .select()
          .from(rideReports)
          .where(eq(rideReports.rideId, id));
        return { ride: toRide(row), report };
      }),

    loadFixes: (id) => runTransaction((tx) => selectFixes(tx, id)),

    renameRide: (id, name) =>
      runTransaction(async (tx) => {
        await requireRide(tx, id);
        await tx
          .update(rides)
          .set({ name: rideNameSchema.parse(name) })
          .where(eq(rides.id, id));
      }),

    trimRide: (id, { trimStartIdx, trimEndIdx }) =>
      runTransaction(async (tx) => {
        const row = {
          ...(await requireRide(tx, id)),
          trimStartIdx,
          trimEndIdx,
        };
        assertTrimRange(row);
        await reanalyzeRide(tx, row);
      }),

    deleteRide: (id) =>
      runTransaction(async (tx) => {
        if (!(await selectRide(tx, id))) return;
        await tx.delete(rides).where(eq(rides.id, id));
        await tx.insert(deletedRides).values({ id, deletedAt: clock.now() });
      }),

    async insertRide(file) {
      if (file.fixes.length === 0) {
        throw new RangeError('fixes.length (0) must be >= 1');
      }
      const fixes = file.fixes.map(roundFix);
      const { startedAt } = findTimeRange(fixes);
      const ride = {
        id: createId(),
        name: rideNameSchema.safeParse(file.name).data,
        startedAt,
        utcOffsetMinutes:
          file.utcOffsetMinutes ?? clock.getUtcOffsetMinutes(startedAt),
      };
      await runTransaction((tx) => insertFinishedRide(tx, ride, fixes));
      return ride.id;
    },
  };
}
