import { and, ne, not, sql, type SQL } from 'drizzle-orm';

import { getMetresPerDegree } from '@/lib/analysis/geometry';
import type { Transaction } from '@/lib/database/database';
import { selectRidePage, type RideCursor } from '@/lib/database/finishedRides';
import { rides } from '@/lib/database/schema';
import type { Ride } from '@/types/ride';
import type { LatLon } from '@/types/track';

const NEARBY_RADIUS_M = 500;

export interface CandidateFilter {
  /** Rides that start near this position come first. */
  origin: LatLon | null;
  excludedRideId?: string;
}

export interface GhostCandidate {
  ride: Ride;
  isNearby: boolean;
}

export interface CandidateCursor {
  isNearby: boolean;
  before?: RideCursor;
}

/** The JSON expressions must match those of the index ridesByStart. */
function createNearbyCondition(origin: LatLon | null): SQL {
  if (!origin) return sql`0`;
  const scale = getMetresPerDegree(origin.lat);
  const northM = sql`((${rides.thumbnail} ->> '$[0][0].lat') - ${origin.lat}) * ${scale.lat}`;
  const eastM = sql`((${rides.thumbnail} ->> '$[0][0].lon') - ${origin.lon}) * ${scale.lon}`;
  return sql`(${northM} * ${northM} + ${eastM} * ${eastM} <= ${NEARBY_RADIUS_M ** 2})`;
}

/** One page of the rides that can be raced: nearby starts, then the others, each newest first. */
export async function selectCandidates(
  tx: Transaction,
  filter: CandidateFilter,
  limit: number,
  { isNearby, before }: CandidateCursor = { isNearby: true },
): Promise<GhostCandidate[]> {
  const nearbyCondition = createNearbyCondition(filter.origin);
  const rows = await selectRidePage(
    tx,
    { limit, before },
    and(
      isNearby ? nearbyCondition : not(nearbyCondition),
      sql`${rides.summary} ->> 'distanceM' > 0`,
      ne(rides.id, filter.excludedRideId ?? ''),
    ),
  );
  const candidates = rows.map((ride) => ({ ride, isNearby }));
  if (!isNearby || rows.length === limit) return candidates;
  return [
    ...candidates,
    ...(await selectCandidates(tx, filter, limit - rows.length, {
      isNearby: false,
    })),
  ];
}
