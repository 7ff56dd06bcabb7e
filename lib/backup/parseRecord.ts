import { isValidPosition } from '@/lib/analysis/geometry';
import { assertTrimRange } from '@/lib/analysis/trimRange';
import {
  climbDocumentSchema,
  rideDocumentSchema,
  type ClimbDocument,
  type RideDocument,
} from '@/lib/contracts/backup';
import { decodeFixBatch } from '@/lib/database/fixCodec';
import type { DocumentFields } from '@/types/backup';
import type { Fix } from '@/types/track';

export type RemoteRecord =
  | { type: 'ride'; ride: RideDocument; fixes?: Fix[] }
  | { type: 'climb'; climb: ClimbDocument }
  | { type: 'deletion' }
  | { type: 'unreadable' };

const isValidFix = (fix: Fix) => fix.t !== null && isValidPosition(fix);

function parseFixes(batches: Uint8Array[], fixCount: number): Fix[] {
  const fixes = batches.flatMap(decodeFixBatch);
  if (fixes.length !== fixCount || !fixes.every(isValidFix)) {
    throw new RangeError(
      `The batches (${fixes.length} fixes) must hold fixCount (${fixCount}) valid fixes`,
    );
  }
  return fixes;
}

/** Validates a downloaded document, and its `batches` if they were fetched. */
export function parseRecord(
  kind: 'ride' | 'climb',
  fields: DocumentFields | undefined,
  batches?: Uint8Array[],
): RemoteRecord {
  try {
    if (kind === 'climb')
      return { type: 'climb', climb: climbDocumentSchema.parse(fields) };
    if (fields?.deletedAt) return { type: 'deletion' };
    const ride = rideDocumentSchema.parse(fields);
    assertTrimRange(ride, ride.fixCount);
    const fixes = batches && parseFixes(batches, ride.fixCount);
    return { type: 'ride', ride, fixes };
  } catch (error) {
    console.warn(`Backup: unreadable ${kind} document:`, error);
    return { type: 'unreadable' };
  }
}
