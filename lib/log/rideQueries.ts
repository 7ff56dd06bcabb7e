import { range } from 'd3-array';
import {
  daysInWeek,
  millisecondsInDay,
  millisecondsInMinute,
} from 'date-fns/constants';
import {
  and,
  between,
  count,
  eq,
  inArray,
  sql,
  type AnyColumn,
} from 'drizzle-orm';

import { getLocalDay } from '@/lib/analysis/log/calendar';
import { filterNames } from '@/lib/analysis/log/nameSearch';
import type { Transaction } from '@/lib/database/database';
import { selectRidePage, type RidePage } from '@/lib/database/finishedRides';
import { bestEfforts, rides } from '@/lib/database/schema';
import { selectValues } from '@/lib/log/jsonList';
import { selectFreshness } from '@/lib/log/taskQueue';
import type {
  DayRange,
  LocalStart,
  LogOverview,
  LogRide,
  RideFilter,
  VolumeKey,
  WeekTotals,
} from '@/types/log';

/** `getLocalDay` in SQL. */
export const getLocalDaySql = (table: Record<keyof LocalStart, AnyColumn>) =>
  sql<number>`((${table.startedAt} + ${table.utcOffsetMinutes} * ${millisecondsInMinute}) * 1.0 / ${millisecondsInDay})`;

/** The bounds on `startedAt`, a day wider than any UTC offset, let SQLite use its index. */
const isInDayRange = ({ startDay, endDay }: DayRange) =>
  and(
    between(
      rides.startedAt,
      (startDay - 1) * millisecondsInDay,
      (endDay + 1) * millisecondsInDay,
    ),
    sql`${getLocalDaySql(rides)} >= ${startDay} AND ${getLocalDaySql(rides)} < ${endDay}`,
  );

export async function selectOverview(
  tx: Transaction,
  now: LocalStart,
): Promise<LogOverview> {
  const today = Math.floor(getLocalDay(now));
  // Across time zones, the first or last ride by local time is within two days of the one by UTC.
  const marginMs = 2 * millisecondsInDay;
  async function selectExtremeDay(aggregate: 'min' | 'max') {
    const extremeStart = sql`(SELECT ${sql.raw(aggregate)}(startedAt) FROM rides)`;
    const [{ day }] = await tx
      .select({
        day: sql<
          number | null
        >`${sql.raw(aggregate)}(${getLocalDaySql(rides)})`,
      })
      .from(rides)
      .where(
        between(
          rides.startedAt,
          sql`${extremeStart} - ${marginMs}`,
          sql`${extremeStart} + ${marginMs}`,
        ),
      );
    return Math[aggregate](today, Math.floor(day ?? today));
  }
  return {
    rideCount: await tx.$count(rides),
    today,
    days: {
      startDay: await selectExtremeDay('min'),
      endDay: (await selectExtremeDay('max')) + 1,
    },
  };
}

/** One entry for each 7 days from `startDay`, empty or not. Summed on demand, so it cannot be outdated. */
export async function selectWeeks(
  tx: Transaction,
  days: DayRange,
): Promise<WeekTotals[]> {
  const sumSummaries = (key: VolumeKey) =>
    sql<number>`total(${rides.summary} ->> ${key})`;
  const rows = await tx
    .select({
      weekIndex:
        sql<number>`CAST((${getLocalDaySql(rides)} - ${days.startDay}) / ${daysInWeek} AS INTEGER)`.as(
          'weekIndex',
        ),
      totals: {
        rideCount: count(),
        distanceM: sumSummaries('distanceM'),
        movingTimeS: sumSummaries('movingTimeS'),
        elevGainM: sumSummaries('elevGainM'),
      },
    })
    .from(rides)
    .where(isInDayRange(days))
    .groupBy(sql`weekIndex`);
  return range(days.startDay, days.endDay, daysInWeek).map(
    (startDay, weekIndex) => ({
      startDay,
      rideCount: 0,
      distanceM: 0,
      movingTimeS: 0,
      elevGainM: 0,
      ...rows.find((row) => row.weekIndex === weekIndex)?.totals,
    }),
  );
}

/** SQLite folds the case of ASCII only, so the distinct names are compared here. */
async function createNameCondition(tx: Transaction, searchText: string) {
  const rows = await tx.selectDistinct({ name: rides.name }).from(rides);
  const names = filterNames(
    rows.map(({ name }) => name),
    searchText,
  );
  return inArray(rides.name, selectValues(names));
}

export async function selectLogRides(
  tx: Transaction,
  { searchText, days, ...page }: RideFilter & RidePage,
): Promise<LogRide[]> {
  const rows = await selectRidePage(
    tx,
    page,
    and(
      searchText ? await createNameCondition(tx, searchText) : undefined,
      days && isInDayRange(days),
    ),
  );
  const { arePbFlagsCurrent } = await selectFreshness(tx);
  const efforts = arePbFlagsCurrent
    ? await tx
        .select({
          rideId: bestEfforts.rideId,
          durationS: bestEfforts.durationS,
        })
        .from(bestEfforts)
        .where(
          and(
            inArray(bestEfforts.rideId, selectValues(rows.map(({ id }) => id))),
            eq(bestEfforts.isPb, true),
          ),
        )
        .orderBy(bestEfforts.rideId, bestEfforts.durationS)
    : [];
  return rows.map((ride) => ({
    ...ride,
    pbDurationsS: efforts
      .filter(({ rideId }) => rideId === ride.id)
      .map(({ durationS }) => durationS),
  }));
}
