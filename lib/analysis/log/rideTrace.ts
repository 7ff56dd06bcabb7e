import {
  createCleanTrackInSteps,
  type CleanTrack,
} from '@/lib/analysis/cleanTrack';
import { detectClimbs } from '@/lib/analysis/climbs';
import type { Coroutine } from '@/lib/analysis/coroutine';
import {
  createPolyline,
  type Polyline,
} from '@/lib/analysis/matching/polyline';
import type { RideClimb } from '@/types/report';
import type { Fix } from '@/types/track';

/** A ride in the forms that segment matching needs. */
export interface RideTrace {
  rideId: string;
  track: CleanTrack;
  line: Polyline;
  climbs: RideClimb[];
}

/** `fixes` is the trimmed range. */
export function* createRideTraceInSteps(
  rideId: string,
  fixes: readonly Fix[],
): Coroutine<RideTrace> {
  const track = yield* createCleanTrackInSteps(fixes);
  yield;
  return {
    rideId,
    track,
    line: createPolyline(track.fixes, track.distanceM),
    climbs: detectClimbs(track),
  };
}
