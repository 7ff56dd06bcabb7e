import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import { BEST_EFFORT_DURATIONS_S } from '@/lib/analysis/bestEfforts';
import type { Transaction } from '@/lib/database/database';
import { bestEfforts, rides } from '@/lib/database/schema';
import { selectFreshness } from '@/lib/log/taskQueue';
import type { PersonalBest, PersonalBestHistory } from '@/types/log';

const MAX_HISTORY_LENGTH = 100;

const selectPbEfforts = (tx: Transaction, condition: SQL) =>
  tx
    .select({
      rideId: rides.id,
      rideName: rides.name,
      startedAt: rides.startedAt,
      utcOffsetMinutes: rides.utcOffsetMinutes,
      durationS: bestEfforts.durationS,
      avgPowerW: sql<number>`${bestEfforts.avgPowerW}`,
      wattsPerKg: sql<
        number | null
      >`${bestEfforts.avgPowerW} / ${rides.riderWeightKg}`,
      powerSource: sql<
        PersonalBest['powerSource']
      >`${rides.summary} ->> 'powerSource'`,
    })
    .from(bestEfforts)
    .innerJoin(rides, eq(rides.id, bestEfforts.rideId))
    .where(and(eq(bestEfforts.isPb, true), condition));

/** One entry for each duration. Null while the flags are being recomputed. */
export async function selectPersonalBests(
  tx: Transaction,
): Promise<PersonalBestHistory[] | null> {
  if (!(await selectFreshness(tx)).arePbFlagsCurrent) return null;
  const histories: PersonalBestHistory[] = [];
  for (const durationS of BEST_EFFORT_DURATIONS_S) {
    const records = await selectPbEfforts(
      tx,
      eq(bestEfforts.durationS, durationS),
    )
      .orderBy(desc(bestEfforts.startedAt), desc(bestEfforts.rideId))
      .limit(MAX_HISTORY_LENGTH);
    histories.push({ durationS, records: records.reverse() });
  }
  return histories;
}

export async function selectRidePersonalBests(
  tx: Transaction,
  rideId: string,
): Promise<PersonalBest[]> {
  if (!(await selectFreshness(tx)).arePbFlagsCurrent) return [];
  return selectPbEfforts(tx, eq(bestEfforts.rideId, rideId)).orderBy(
    bestEfforts.durationS,
  );
}
