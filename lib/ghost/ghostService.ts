import { Mutex } from 'async-mutex';
import { eq } from 'drizzle-orm';

import { visitInSteps } from '@/lib/analysis/coroutine';
import { compareRidesInSteps } from '@/lib/analysis/ghost/compareRides';
import { createCompetitorInSteps } from '@/lib/analysis/ghost/competitor';
import {
  createTrackRacer,
  type GhostRacer,
} from '@/lib/analysis/ghost/ghostRacer';
import { ANALYSIS_VERSION } from '@/lib/analysis/rideReport';
import type { Database, Transaction } from '@/lib/database/database';
import { selectRide, selectTrimmedFixes } from '@/lib/database/finishedRides';
import { runInSlices } from '@/lib/database/runInSlices';
import { ghostComparisons } from '@/lib/database/schema';
import { loadFixesFrom } from '@/lib/database/storedFixes';
import {
  selectCandidates,
  type CandidateCursor,
  type CandidateFilter,
  type GhostCandidate,
} from '@/lib/ghost/candidates';
import type { GhostComparison, GhostGap } from '@/types/ghost';

export interface RidePair {
  rideId: string;
  ghostRideId: string;
}

/** A result is null when one of the rides has been deleted. */
export interface GhostService {
  listCandidates(
    filter: CandidateFilter,
    limit: number,
    after?: CandidateCursor,
  ): Promise<GhostCandidate[]>;
  /** The gap of the active ride as of its newest stored fix. It reads only the fixes stored since the last call. */
  getLiveGap(pair: RidePair): Promise<GhostGap | null>;
  getComparison(pair: RidePair): Promise<GhostComparison | null>;
}

/** The stored comparison if it is current, and otherwise the inputs for a new one. */
async function loadComparison(
  tx: Transaction,
  { rideId, ghostRideId }: RidePair,
) {
  const ride = await selectRide(tx, rideId);
  const ghost = await selectRide(tx, ghostRideId);
  if (!ride || !ghost) return null;

  const inputKey = [
    ANALYSIS_VERSION,
    ...[ride, ghost].flatMap(({ id, trimStartIdx, trimEndIdx }) => [
      id,
      trimStartIdx,
      trimEndIdx,
    ]),
  ].join();
  const cached = await tx
    .select()
    .from(ghostComparisons)
    .where(eq(ghostComparisons.rideId, rideId))
    .get();
  if (cached?.inputKey === inputKey) return { comparison: cached.comparison };
  return {
    inputKey,
    fixes: await selectTrimmedFixes(tx, ride),
    ghostFixes: await selectTrimmedFixes(tx, ghost),
  };
}

/** Matching a whole ride takes seconds, so it runs in slices and outside any transaction. */
export function createGhostService(database: Database): GhostService {
  const { runTransaction } = database;
  const raceMutex = new Mutex();
  let race: { rideId: string; racer: GhostRacer; fixCount: number } | undefined;

  async function updateRace({ rideId, ghostRideId }: RidePair) {
    if (race?.rideId !== rideId) {
      const ghostFixes = await runTransaction(async (tx) => {
        const ghost = await selectRide(tx, ghostRideId);
        return ghost && selectTrimmedFixes(tx, ghost);
      });
      if (!ghostFixes) return null;
      const competitor = await runInSlices(
        database,
        createCompetitorInSteps(ghostFixes),
      );
      race = { rideId, racer: createTrackRacer(competitor), fixCount: 0 };
    }
    const currentRace = race;
    const fixes = await loadFixesFrom(database, rideId, currentRace.fixCount);
    await runInSlices(
      database,
      visitInSteps(fixes, (fix) => {
        currentRace.racer.addFix(fix);
        currentRace.fixCount++;
      }),
    );
    return currentRace.racer.getGap();
  }

  return {
    listCandidates: (filter, limit, after) =>
      runTransaction((tx) => selectCandidates(tx, filter, limit, after)),

    getLiveGap: (pair) => raceMutex.runExclusive(() => updateRace(pair)),

    async getComparison(pair) {
      const stored = await runTransaction((tx) => loadComparison(tx, pair));
      if (!stored) return null;
      if (stored.comparison) return stored.comparison;
      const { inputKey, fixes, ghostFixes } = stored;
      const comparison = await runInSlices(
        database,
        compareRidesInSteps(fixes, ghostFixes),
      );
      const row = { ...pair, inputKey, comparison };
      // On a full disk the comparison is still shown, and is computed again next time.
      await runTransaction((tx) =>
        tx
          .insert(ghostComparisons)
          .values(row)
          .onConflictDoUpdate({ target: ghostComparisons.rideId, set: row }),
      ).catch(() => {});
      return comparison;
    },
  };
}
