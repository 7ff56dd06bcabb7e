import { sql } from 'drizzle-orm';

import { isNewClimb } from '@/lib/analysis/log/segmentDefinitions';
import { PROFILE_RECORD_ID, selectOwnerUid } from '@/lib/backup/records';
import type { Transaction } from '@/lib/database/database';
import { attempts, backupRecords, segments } from '@/lib/database/schema';

/** `offsetM` is the distance along a ride from the start of the climb `id` to that of the preferred one. */
type ClimbPair = [
  id: string,
  lengthM: number,
  preferredLengthM: number,
  offsetM: number,
];

/** Whether the catalogue would have only one of the two, whichever came first. */
const isDuplicate = ([, lengthM, preferredLengthM, offsetM]: ClimbPair) =>
  !isNewClimb({ startDistanceM: 0, lengthM }, [
    { startDistanceM: offsetM, endDistanceM: offsetM + preferredLengthM },
  ]) &&
  !isNewClimb({ startDistanceM: offsetM, lengthM: preferredLengthM }, [
    { startDistanceM: 0, endDistanceM: lengthM },
  ]);

/**
 * The named climbs, or those of `rideId`, that give way to the same climb of another account. The
 * account that signed in last, which owns the profile, is preferred. Noise can put the ends of the
 * two far apart, so they are compared along the rides that pass both.
 */
export async function selectDuplicateClimbIds(
  tx: Transaction,
  rideId?: string,
): Promise<string[]> {
  const pairs = await tx.values<ClimbPair>(sql`
    WITH namedClimbs AS MATERIALIZED (
      SELECT id, geometry ->> 'lengthM' AS lengthM,
        dense_rank() OVER (ORDER BY ownerUid IS NOT ${selectOwnerUid(PROFILE_RECORD_ID)}, ownerUid) AS ownerRank
      FROM ${segments} CROSS JOIN ${backupRecords} USING (id)
      WHERE sourceRideId IS NULL AND ownerUid IS NOT NULL)
    SELECT climb.id, climb.lengthM, preferred.lengthM, other.startDistanceM - attempt.startDistanceM,
      -- SQLite takes the other columns from the row of this minimum.
      min(abs(other.startDistanceM - attempt.startDistanceM))
    FROM namedClimbs AS climb
      CROSS JOIN ${attempts} AS attempt ON attempt.segmentId = climb.id
      CROSS JOIN ${attempts} AS other ON other.rideId = attempt.rideId
      CROSS JOIN namedClimbs AS preferred ON preferred.id = other.segmentId
    WHERE climb.ownerRank > 1 AND preferred.ownerRank < climb.ownerRank
      AND ${rideId ? sql`attempt.rideId = ${rideId}` : sql`true`}
    GROUP BY climb.id, preferred.id`);
  return pairs.filter(isDuplicate).map(([id]) => id);
}
