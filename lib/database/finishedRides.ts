import { eq } from 'drizzle-orm';

import { ANALYSIS_VERSION, computeRideReport } from '@/lib/analysis/rideReport';
import { createThumbnail } from '@/lib/analysis/thumbnail';
import type { Transaction } from '@/lib/database/database';
import { insertFixBatches, selectFixes } from '@/lib/database/fixBatches';
import { selectSetup } from '@/lib/database/profileRepository';
import { findTimeRange, getDefaultRideName } from '@/lib/database/rideDefaults';
import { rideReports, rides, type RideRow } from '@/lib/database/schema';
import type { RiderSetup } from '@/types/profile';
import type { Fix } from '@/types/track';

interface NewRide {
  id: string;
  /** Defaults to a name for the local time of day. */
  name?: string;
  /** Dates a ride that has no fixes. */
  startedAt: number;
  utcOffsetMinutes: number;
}

function analyzeFixes(fixes: Fix[], setup: RiderSetup) {
  const report = computeRideReport(fixes, setup);
  const columns = {
    analysisVersion: ANALYSIS_VERSION,
    summary: report.summary,
    thumbnail: createThumbnail(report.route),
  };
  return { report, columns };
}

/** Stores a recorded or imported ride with its rounded `fixes`, its report and the rider's current setup. */
export async function insertFinishedRide(
  tx: Transaction,
  { id, name, startedAt, utcOffsetMinutes }: NewRide,
  fixes: Fix[],
): Promise<void> {
  const setup = await selectSetup(tx);
  const { report, columns } = analyzeFixes(fixes, setup);
  const timeRange =
    fixes.length > 0 ? findTimeRange(fixes) : { startedAt, endedAt: startedAt };

  await tx.insert(rides).values({
    id,
    name: name ?? getDefaultRideName(timeRange.startedAt, utcOffsetMinutes),
    utcOffsetMinutes,
    fixCount: fixes.length,
    trimStartIdx: 0,
    trimEndIdx: fixes.length - 1,
    ...timeRange,
    ...setup,
    ...columns,
  });
  await tx.insert(rideReports).values({ rideId: id, report });
  await insertFixBatches(tx, id, fixes);
}

/** Stores the trim range of `ride`, and the figures for that range and its setup. */
export async function reanalyzeRide(
  tx: Transaction,
  ride: RideRow,
): Promise<RideRow> {
  const { id, trimStartIdx, trimEndIdx } = ride;
  const fixes = await selectFixes(tx, id);
  const { report, columns } = analyzeFixes(
    fixes.slice(trimStartIdx, trimEndIdx + 1),
    ride,
  );

  await tx
    .update(rides)
    .set({ ...columns, trimStartIdx, trimEndIdx })
    .where(eq(rides.id, id));
  await tx
    .update(rideReports)
    .set({ report })
    .where(eq(rideReports.rideId, id));
  return { ...ride, ...columns };
}
