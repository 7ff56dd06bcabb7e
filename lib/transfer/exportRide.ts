import { trimFixes } from '@/lib/analysis/trimRange';
import type { Database, Transaction } from '@/lib/database/database';
import { requireRide } from '@/lib/database/finishedRides';
import { selectFixes } from '@/lib/database/fixBatches';
import { createTimeSlicer } from '@/lib/database/runInSlices';
import type { RideRow } from '@/lib/database/schema';
import { concatBytes } from '@/lib/formats/bytes';
import { writeGpx } from '@/lib/formats/writeGpx';
import { getRideFileStem } from '@/lib/transfer/fileNames';
import type { PortableRide } from '@/types/files';

export interface RideExportRequest {
  rideId: string;
  /** Leaves out the fixes outside the trim range, which other apps would show. */
  isTrimApplied: boolean;
}

export async function loadPortableRide(
  tx: Transaction,
  row: RideRow,
  isTrimApplied = false,
): Promise<PortableRide> {
  const {
    name,
    utcOffsetMinutes,
    isExcluded,
    riderWeightKg,
    bikeWeightKg,
    bikeType,
    trimStartIdx,
    trimEndIdx,
  } = row;
  const fixes = await selectFixes(tx, row.id);
  if (fixes.length !== row.fixCount) {
    throw new Error(
      `fixes.length (${fixes.length}) must equal fixCount (${row.fixCount})`,
    );
  }
  return {
    name,
    utcOffsetMinutes,
    isExcluded,
    setup: { riderWeightKg, bikeWeightKg, bikeType },
    ...(isTrimApplied
      ? { fixes: trimFixes(fixes, row) }
      : { fixes, trimRange: { trimStartIdx, trimEndIdx } }),
  };
}

export async function createRideFile(
  database: Database,
  { rideId, isTrimApplied }: RideExportRequest,
) {
  const { fileName, ride } = await database.runTransaction(async (tx) => {
    const row = await requireRide(tx, rideId);
    return {
      fileName: `${getRideFileStem(row)}.gpx`,
      ride: await loadPortableRide(tx, row, isTrimApplied),
    };
  });
  const yieldIfDue = createTimeSlicer(database);
  const chunks: Uint8Array[] = [];
  for (const chunk of writeGpx(ride)) {
    chunks.push(chunk);
    await yieldIfDue();
  }
  return { fileName, bytes: concatBytes(chunks) };
}
