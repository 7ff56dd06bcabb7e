import type { Coroutine } from '@/lib/analysis/coroutine';
import {
  createPolyline,
  type Polyline,
} from '@/lib/analysis/matching/polyline';
import {
  createMotionColumnsInSteps,
  type MotionColumns,
} from '@/lib/analysis/motionColumns';
import type { Fix } from '@/types/track';

/** A finished ride in the forms that a race needs, which leave out its elevation. */
export interface Competitor {
  track: MotionColumns;
  line: Polyline;
}

export function* createCompetitorInSteps(
  fixes: readonly Fix[],
): Coroutine<Competitor> {
  const track = yield* createMotionColumnsInSteps(fixes);
  const line = createPolyline(track.fixes, track.distanceM);
  yield;
  return { track, line };
}
