import { sql } from 'drizzle-orm';

import { BEST_EFFORT_DURATIONS_S } from '@/lib/analysis/bestEfforts';
import type { Transaction } from '@/lib/database/database';
import { loadCurrentReport } from '@/lib/database/finishedRides';
import { bestEfforts, logState, type RideRow } from '@/lib/database/schema';

/** Whatever queued the task has already deleted the ride's previous rows. */
export async function deriveBestEfforts(
  tx: Transaction,
  row: RideRow,
): Promise<void> {
  const { report } = await loadCurrentReport(tx, row);
  const { id: rideId, startedAt, utcOffsetMinutes } = row;
  if (row.isExcluded || report.bestEfforts.length === 0) return;
  await tx.insert(bestEfforts).values(
    report.bestEfforts.map((effort) => ({
      ...effort,
      rideId,
      startedAt,
      utcOffsetMinutes,
      isPb: false,
    })),
  );
}

/** Recomputes `isPb` from the earliest changed effort on, which for a new ride is its own rows alone. */
export async function updatePbFlags(tx: Transaction): Promise<void> {
  const [{ pbFlagsOutdatedFrom }] = await tx.select().from(logState);
  if (pbFlagsOutdatedFrom === null) return;
  for (const durationS of BEST_EFFORT_DURATIONS_S) {
    await tx.run(sql`
      WITH previousBest AS (
        SELECT avgPowerW FROM bestEfforts
        WHERE durationS = ${durationS} AND isPb = 1 AND startedAt < ${pbFlagsOutdatedFrom}
        ORDER BY startedAt DESC, rideId DESC LIMIT 1
      ), flags AS (
        SELECT rideId, ifnull(avgPowerW, 0) > max(
          ifnull((SELECT avgPowerW FROM previousBest), 0),
          ifnull(max(avgPowerW) OVER earlierEfforts, 0)
        ) AS isPb
        FROM bestEfforts WHERE durationS = ${durationS} AND startedAt >= ${pbFlagsOutdatedFrom}
        WINDOW earlierEfforts AS (ORDER BY startedAt, rideId ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING)
      )
      UPDATE bestEfforts SET isPb = NOT isPb
      WHERE (rideId, durationS, isPb) IN (SELECT rideId, ${durationS}, NOT isPb FROM flags)`);
  }
  await tx.update(logState).set({ pbFlagsOutdatedFrom: null });
}
