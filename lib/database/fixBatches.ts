import { eq } from 'drizzle-orm';

import type { Coroutine } from '@/lib/analysis/coroutine';
import type { Transaction } from '@/lib/database/database';
import { decodeFixBatch, encodeFixBatch } from '@/lib/database/fixCodec';
import { runInSlices } from '@/lib/database/runInSlices';
import { fixBatches } from '@/lib/database/schema';
import type { Fix } from '@/types/track';

/** Even an incompressible batch of this size fits in a 1 MiB Firestore document. */
export const FIXES_PER_BATCH = 8192;

export async function insertFixBatches(
  tx: Transaction,
  rideId: string,
  fixes: Fix[],
): Promise<void> {
  for (let start = 0; start < fixes.length; start += FIXES_PER_BATCH) {
    await tx.insert(fixBatches).values({
      rideId,
      batchIndex: start / FIXES_PER_BATCH,
      data: encodeFixBatch(fixes.slice(start, start + FIXES_PER_BATCH)),
    });
  }
}

export async function selectFixBatches(
  tx: Transaction,
  rideId: string,
  table = fixBatches,
): Promise<Uint8Array[]> {
  const batches = await tx
    .select({ data: table.data })
    .from(table)
    .where(eq(table.rideId, rideId))
    .orderBy(table.batchIndex);
  return batches.map(({ data }) => data);
}

function* decodeFixBatches(batches: Uint8Array[]): Coroutine<Fix[]> {
  let fixes: Fix[] = [];
  for (const batch of batches) {
    fixes = fixes.concat(decodeFixBatch(batch));
    yield;
  }
  return fixes;
}

export async function selectFixes(
  tx: Transaction,
  rideId: string,
  table = fixBatches,
): Promise<Fix[]> {
  const batches = await selectFixBatches(tx, rideId, table);
  return runInSlices(tx, decodeFixBatches(batches));
}
