import { eq } from 'drizzle-orm';

import {
  createTrimPreviewInSteps,
  type TrimPreview,
} from '@/lib/analysis/trimPreview';
import { rideNameSchema } from '@/lib/contracts/inputs';
import type { Database } from '@/lib/database/database';
import {
  loadCurrentReport,
  reanalyzeRide,
  requireRide,
  selectRide,
} from '@/lib/database/finishedRides';
import { selectFixes } from '@/lib/database/fixBatches';
import { runInSlices } from '@/lib/database/runInSlices';
import { deletedRides, rides, type RideRow } from '@/lib/database/schema';
import type { TrimRange } from '@/types/report';
import type { Ride, RideWithReport } from '@/types/ride';
import type { Adapters } from '@/types/services';
import type { Fix } from '@/types/track';

/** Finished rides. Outdated figures are recomputed before they are returned. */
export interface RideRepository {
  countRides(): Promise<number>;
  getRideWithReport(id: string): Promise<RideWithReport | null>;
  /** Every stored fix, trimmed or not. */
  loadFixes(id: string): Promise<Fix[]>;
  getTrimPreview(id: string): Promise<TrimPreview>;
  renameRide(id: string, name: string): Promise<void>;
  /** The full range untrims. */
  trimRide(id: string, range: TrimRange): Promise<void>;
  /** An excluded ride is left out of bests, rankings and trends. */
  setRideExcluded(id: string, isExcluded: boolean): Promise<void>;
  deleteRide(id: string): Promise<void>;
}

const toRide = ({ analysisVersion, ...ride }: RideRow): Ride => ride;

export function createRideRepository(
  database: Database,
  { clock }: Pick<Adapters, 'clock'>,
): RideRepository {
  const { runTransaction } = database;
  const loadFixes = (id: string) => runTransaction((tx) => selectFixes(tx, id));
  const updateRide = (id: string, changes: Partial<RideRow>) =>
    runTransaction(async (tx) => {
      await requireRide(tx, id);
      await tx.update(rides).set(changes).where(eq(rides.id, id));
    });

  return {
    getRideWithReport: (id) =>
      runTransaction(async (tx) => {
        const storedRow = await selectRide(tx, id);
        if (!storedRow) return null;
        const { row, report } = await loadCurrentReport(tx, storedRow);
        return { ride: toRide(row), report };
      }),

    countRides: () => runTransaction(async (tx) => tx.$count(rides)),

    loadFixes,

    getTrimPreview: async (id) =>
      runInSlices(database, createTrimPreviewInSteps(await loadFixes(id))),

    renameRide: async (id, name) =>
      updateRide(id, { name: rideNameSchema.parse(name) }),

    setRideExcluded: (id, isExcluded) => updateRide(id, { isExcluded }),

    trimRide: (id, { trimStartIdx, trimEndIdx }) =>
      runTransaction(async (tx) => {
        const row = {
          ...(await requireRide(tx, id)),
          trimStartIdx,
          trimEndIdx,
        };
        await reanalyzeRide(tx, row);
      }),

    deleteRide: (id) =>
      runTransaction(async (tx) => {
        if (!(await selectRide(tx, id))) return;
        await tx.delete(rides).where(eq(rides.id, id));
        await tx.insert(deletedRides).values({ id, deletedAt: clock.now() });
      }),
  };
}
