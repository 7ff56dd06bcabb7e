import { and, eq, gte, ne, sql, type SQL } from 'drizzle-orm';

import { ANALYSIS_VERSION } from '@/lib/analysis/rideReport';
import type { Transaction } from '@/lib/database/database';
import { bestEfforts, logState, logTasks, rides } from '@/lib/database/schema';

/** Tasks run in this order, and oldest ride first. The migration's triggers use the same numbers. */
export const STAGES = {
  bestEfforts: 0,
  segments: 1,
  /** A search for climbs that later rides defined. It runs last, so that one pass finds them all. */
  backfill: 2,
} as const;

export type LogTask = typeof logTasks.$inferSelect;

export const isPending = eq(logTasks.hasFailed, false);

export const selectNextTask = (tx: Transaction) =>
  tx
    .select({ task: logTasks, ride: rides })
    .from(logTasks)
    .innerJoin(rides, eq(rides.id, logTasks.rideId))
    .where(isPending)
    .orderBy(logTasks.stage, logTasks.startedAt, logTasks.rideId)
    .limit(1)
    .get();

/** A segments task also does the work of the ride's backfill task. */
export const isCoveredByTask = ({ rideId, stage }: LogTask) =>
  and(
    eq(logTasks.rideId, rideId),
    (stage === STAGES.bestEfforts ? eq : gte)(logTasks.stage, stage),
  );

export async function queueRides(
  tx: Transaction,
  stage: number,
  condition: SQL = sql`true`,
): Promise<void> {
  await tx.run(
    sql`INSERT OR IGNORE INTO ${logTasks} SELECT ${rides.id}, ${rides.startedAt}, ${stage}, 0 FROM ${rides} WHERE ${condition}`,
  );
}

/** Queues every ride if the derived rows are of another analysis version, or have never been derived. */
export async function queueRidesOnVersionChange(
  tx: Transaction,
): Promise<void> {
  const isOutdated = ne(logState.analysisVersion, ANALYSIS_VERSION);
  if ((await tx.$count(logState, isOutdated)) === 0) return;
  await tx.update(logState).set({ analysisVersion: ANALYSIS_VERSION });
  await tx.delete(bestEfforts);
  await queueRides(tx, STAGES.bestEfforts);
  await queueRides(tx, STAGES.segments);
}

/** Which derived values equal a recomputation. Queries withhold the others. */
export async function selectFreshness(tx: Transaction) {
  const hasPendingTask = (condition: SQL) =>
    sql`EXISTS ${tx.select().from(logTasks).where(and(isPending, condition))}`.mapWith(
      Boolean,
    );
  const [state] = await tx
    .select({
      analysisVersion: logState.analysisVersion,
      pbFlagsOutdatedFrom: logState.pbFlagsOutdatedFrom,
      hasEffortTask: hasPendingTask(eq(logTasks.stage, STAGES.bestEfforts)),
      hasSegmentTask: hasPendingTask(gte(logTasks.stage, STAGES.segments)),
    })
    .from(logState);
  const isVersionCurrent = state.analysisVersion === ANALYSIS_VERSION;
  return {
    arePbFlagsCurrent:
      isVersionCurrent &&
      !state.hasEffortTask &&
      state.pbFlagsOutdatedFrom === null,
    areAttemptsCurrent: isVersionCurrent && !state.hasSegmentTask,
  };
}
