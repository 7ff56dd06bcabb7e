import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import {
  ANALYSIS_VERSION,
  computeRideReportInSteps,
} from '@/lib/analysis/rideReport';
import { createThumbnail } from '@/lib/analysis/thumbnail';
import { assertTrimRange, trimFixes } from '@/lib/analysis/trimRange';
import type { Transaction } from '@/lib/database/database';
import { insertFixBatches, selectFixes } from '@/lib/database/fixBatches';
import { selectSetup } from '@/lib/database/profileRepository';
import { findTimeRange, getDefaultRideName } from '@/lib/database/rideDefaults';
import { runInSlices } from '@/lib/database/runInSlices';
import { rideReports, rides, type RideRow } from '@/lib/database/schema';
import type { RiderSetup } from '@/types/profile';
import type { RideReport, TrimRange } from '@/types/report';
import type { Ride, RideOptions } from '@/types/ride';
import type { Fix } from '@/types/track';

interface NewRide extends RideOptions {
  id: string;
  /** Dates a ride that has no fixes. */
  startedAt: number;
  utcOffsetMinutes: number;
  /** Defaults to the rider's current setup. */
  setup?: RiderSetup;
  trimRange?: TrimRange;
  isExcluded?: boolean;
}

async function analyzeFixes(tx: Transaction, fixes: Fix[], setup: RiderSetup) {
  const report = await runInSlices(tx, computeRideReportInSteps(fixes, setup));
  const columns = {
    analysisVersion: ANALYSIS_VERSION,
    summary: report.summary,
    thumbnail: createThumbnail(report.route),
  };
  return { report, columns };
}

/** Stores a recorded or imported ride with its rounded `fixes` and its report. Its log rows are derived later. */
export async function insertFinishedRide(
  tx: Transaction,
  {
    id,
    name,
    eventEntryId,
    ghostRideId,
    startedAt,
    utcOffsetMinutes,
    ...edits
  }: NewRide,
  fixes: Fix[],
): Promise<void> {
  const setup = edits.setup ?? (await selectSetup(tx));
  const trimRange = edits.trimRange ?? {
    trimStartIdx: 0,
    trimEndIdx: fixes.length - 1,
  };
  assertTrimRange(trimRange, fixes.length);
  const { report, columns } = await analyzeFixes(
    tx,
    trimFixes(fixes, trimRange),
    setup,
  );
  const timeRange =
    fixes.length > 0 ? findTimeRange(fixes) : { startedAt, endedAt: startedAt };

  await tx.insert(rides).values({
    id,
    name: name ?? getDefaultRideName(timeRange.startedAt, utcOffsetMinutes),
    eventEntryId,
    ghostRideId,
    utcOffsetMinutes,
    fixCount: fixes.length,
    isExcluded: edits.isExcluded,
    ...trimRange,
    ...timeRange,
    ...setup,
    ...columns,
  });
  await tx.insert(rideReports).values({ rideId: id, report });
  await insertFixBatches(tx, id, fixes);
}

export type RideCursor = Pick<Ride, 'startedAt' | 'id'>;

export interface RidePage {
  limit: number;
  /** The last ride of the previous page. */
  before?: RideCursor;
}

/** A condition on `rides`: earlier or later than `ride`. The id orders equal start times. */
export const compareRideOrder = (operator: '<' | '>', ride: RideCursor) =>
  sql`(${rides.startedAt}, ${rides.id}) ${sql.raw(operator)} (${ride.startedAt}, ${ride.id})`;

/** Newest first. */
export const selectRidePage = (
  tx: Transaction,
  { limit, before }: RidePage,
  condition?: SQL,
): Promise<RideRow[]> =>
  tx
    .select()
    .from(rides)
    .where(and(before && compareRideOrder('<', before), condition))
    .orderBy(desc(rides.startedAt), desc(rides.id))
    .limit(limit);

export const selectRide = (tx: Transaction, id: string) =>
  tx.select().from(rides).where(eq(rides.id, id)).get();

export async function requireRide(
  tx: Transaction,
  id: string,
): Promise<RideRow> {
  const row = await selectRide(tx, id);
  if (!row) throw new Error(`No ride has id ${id}`);
  return row;
}

export async function selectTrimmedFixes(
  tx: Transaction,
  row: RideRow,
): Promise<Fix[]> {
  return trimFixes(await selectFixes(tx, row.id), row);
}

interface AnalyzedRide {
  row: RideRow;
  report: RideReport;
}

/** Stores the trim range of `row`, and the figures for that range and its setup. */
export async function reanalyzeRide(
  tx: Transaction,
  row: RideRow,
): Promise<AnalyzedRide> {
  const { id, trimStartIdx, trimEndIdx } = row;
  assertTrimRange(row, row.fixCount);
  const { report, columns } = await analyzeFixes(
    tx,
    await selectTrimmedFixes(tx, row),
    row,
  );

  await tx
    .update(rides)
    .set({ ...columns, trimStartIdx, trimEndIdx })
    .where(eq(rides.id, id));
  await tx
    .update(rideReports)
    .set({ report })
    .where(eq(rideReports.rideId, id));
  return { row: { ...row, ...columns }, report };
}

/** Recomputes the figures first if they are outdated. */
export async function loadCurrentReport(
  tx: Transaction,
  row: RideRow,
): Promise<AnalyzedRide> {
  if (row.analysisVersion !== ANALYSIS_VERSION) return reanalyzeRide(tx, row);
  const [{ report }] = await tx
    .select()
    .from(rideReports)
    .where(eq(rideReports.rideId, row.id));
  return { row, report };
}
