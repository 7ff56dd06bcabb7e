import { bisectCenter, sort } from 'd3-array';

import { getTrackTotals } from '@/lib/analysis/cleanTrack';
import { MIN_CLIMB_LENGTH_M } from '@/lib/analysis/climbs';
import { getLatLon } from '@/lib/analysis/geometry';
import type { RideTrace } from '@/lib/analysis/log/rideTrace';
import { createRoute } from '@/lib/analysis/route';
import { createSeries } from '@/lib/analysis/series';
import type { SegmentDefinition } from '@/types/log';
import type { DistanceRange } from '@/types/map';
import type { RideClimb } from '@/types/report';

const MIN_ROUTE_LENGTH_M = 500;
const MIN_NEW_CLIMB_SHARE = 0.25;

/**
 * Noise moves the ends of a detected climb, and can split it or join two. So it is new only if
 * the part outside every attempt on a known climb is long enough to be a climb itself.
 */
export function isNewClimb(
  { startDistanceM, lengthM }: RideClimb,
  attempts: readonly DistanceRange[],
): boolean {
  let newLengthM = lengthM;
  let coveredToM = startDistanceM;
  for (const attempt of sort(attempts, (range) => range.startDistanceM)) {
    const fromM = Math.max(attempt.startDistanceM, coveredToM);
    const toM = Math.min(attempt.endDistanceM, startDistanceM + lengthM);
    if (toM <= fromM) continue;
    newLengthM -= toM - fromM;
    coveredToM = toM;
  }
  return (
    newLengthM >= Math.max(MIN_CLIMB_LENGTH_M, MIN_NEW_CLIMB_SHARE * lengthM)
  );
}

/** The id names the ride and the two end fixes, so every phone derives the same one. */
export function defineClimb(
  { rideId, track }: RideTrace,
  { start, end, startDistanceM, lengthM, gainM }: RideClimb,
): SegmentDefinition {
  const startRow = bisectCenter(track.distanceM, startDistanceM);
  const endRow = bisectCenter(track.distanceM, startDistanceM + lengthM);
  const rows = [startRow, endRow + 1] as const;
  const distanceM = track.distanceM
    .subarray(...rows)
    .map((rideDistanceM) => rideDistanceM - startDistanceM);
  return {
    id: `${rideId}_${track.fixes[startRow].t}_${track.fixes[endRow].t}`,
    kind: 'climb',
    geometry: { start, end, lengthM, gainM },
    view: {
      route: createRoute({
        fixes: track.fixes.slice(...rows),
        segment: new Uint32Array(distanceM.length),
        grade: track.grade.subarray(...rows),
        distanceM,
      }),
      elevationSeries: createSeries(
        distanceM,
        track.altitudeM.subarray(...rows),
      ),
    },
  };
}

/** The whole ride as a segment. Null if it is too short to tell from other routes. */
export function defineRoute({
  rideId,
  track,
}: RideTrace): SegmentDefinition | null {
  const { distanceM, elevGainM } = getTrackTotals(track);
  if (distanceM < MIN_ROUTE_LENGTH_M) return null;
  return {
    id: rideId,
    kind: 'route',
    geometry: {
      start: getLatLon(track.fixes[0]),
      end: getLatLon(track.fixes[track.fixes.length - 1]),
      lengthM: distanceM,
      gainM: elevGainM,
    },
    view: { route: createRoute(track), elevationSeries: null },
  };
}
