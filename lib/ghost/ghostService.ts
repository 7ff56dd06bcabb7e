import { eq } from 'drizzle-orm';

import { compareRides } from '@/lib/analysis/ghost/compareRides';
import {
  createGhostRacer,
  type GhostRacer,
} from '@/lib/analysis/ghost/ghostRacer';
import { ANALYSIS_VERSION } from '@/lib/analysis/rideReport';
import type { Database, Transaction } from '@/lib/database/database';
import { selectRide, selectTrimmedFixes } from '@/lib/database/finishedRides';
import { ghostComparisons } from '@/lib/database/schema';
import { selectFixesFrom } from '@/lib/database/storedFixes';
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
  if (cached?.inputKey === inputKey) return { row: cached, isCached: true };

  const comparison = compareRides(
    await selectTrimmedFixes(tx, ride),
    await selectTrimmedFixes(tx, ghost),
  );
  return {
    row: { rideId, ghostRideId, inputKey, comparison },
    isCached: false,
  };
}

export function createGhostService({ runTransaction }: Database): GhostService {
  let race: { rideId: string; racer: GhostRacer; fixCount: number } | undefined;

  return {
    listCandidates: (filter, limit, after) =>
      runTransaction((tx) => selectCandidates(tx, filter, limit, after)),

    getLiveGap: ({ rideId, ghostRideId }) =>
      runTransaction(async (tx) => {
        if (race?.rideId !== rideId) {
          const ghost = await selectRide(tx, ghostRideId);
          if (!ghost) return null;
          race = {
            rideId,
            racer: createGhostRacer(await selectTrimmedFixes(tx, ghost)),
            fixCount: 0,
          };
        }
        const fixes = await selectFixesFrom(tx, rideId, race.fixCount);
        for (const fix of fixes) race.racer.addFix(fix);
        race.fixCount += fixes.length;
        return race.racer.getGap();
      }),

    async getComparison(pair) {
      const result = await runTransaction((tx) => loadComparison(tx, pair));
      if (!result) return null;
      const { row, isCached } = result;
      if (!isCached) {
        // On a full disk the comparison is still shown, and is computed again next time.
        await runTransaction((tx) =>
          tx
            .insert(ghostComparisons)
            .values(row)
            .onConflictDoUpdate({ target: ghostComparisons.rideId, set: row }),
        ).catch(() => {});
      }
      return row.comparison;
    },
  };
}
