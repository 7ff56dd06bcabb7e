import { desc, sql } from 'drizzle-orm';

import { MAX_TREND_POINTS } from '@/lib/analysis/log/trend';
import type { Transaction } from '@/lib/database/database';
import { attempts, bestEfforts } from '@/lib/database/schema';
import { getLocalDaySql } from '@/lib/log/rideQueries';
import { selectFreshness } from '@/lib/log/taskQueue';
import type { TrendPeriod, TrendPoint, TrendSubject } from '@/types/log';

/**
 * Oldest first, without excluded rides. `recent` reads only the newest `MAX_TREND_POINTS` efforts;
 * `allTime` averages all of them into that many equal groups. Null while they are being recomputed.
 */
export async function selectTrend(
  tx: Transaction,
  subject: TrendSubject & { period: TrendPeriod },
): Promise<TrendPoint[] | null> {
  const freshness = await selectFreshness(tx);
  const { table, condition, isCurrent } =
    'segmentId' in subject
      ? {
          table: attempts,
          condition: sql`segmentId = ${subject.segmentId} AND isExcluded = 0`,
          isCurrent: freshness.areAttemptsCurrent,
        }
      : {
          table: bestEfforts,
          condition: sql`durationS = ${subject.durationS}`,
          isCurrent: freshness.arePbFlagsCurrent,
        };
  if (!isCurrent) return null;

  const efforts = sql`
    SELECT ${getLocalDaySql(table)} AS day, avgSpeedMps FROM ${table} WHERE ${condition}
    ORDER BY ${desc(table.startedAt)} LIMIT ${subject.period === 'recent' ? MAX_TREND_POINTS : -1}`;
  return tx
    .select({
      day: sql<number>`avg(day)`,
      firstDay: sql<number>`min(day)`,
      lastDay: sql<number>`max(day)`,
      avgSpeedMps: sql<number>`avg(avgSpeedMps)`,
      sampleCount: sql<number>`count(*)`,
    })
    .from(
      sql`(SELECT *, ntile(${MAX_TREND_POINTS}) OVER (ORDER BY day) AS bucket FROM (${efforts}))`,
    )
    .groupBy(sql`bucket`)
    .orderBy(sql`bucket`);
}
