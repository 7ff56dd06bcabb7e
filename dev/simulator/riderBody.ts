import { bisector } from 'd3-array';

import type { Schedule } from '@/dev/simulator/schedule';
import { clamp, divideOrZero } from '@/lib/analysis/numeric';

export interface BodyState {
  heartRateBpm: number;
  cadenceRpm: number;
}

export const RESTING_STATE: BodyState = { heartRateBpm: 72, cadenceRpm: 0 };

/** The heart follows the effort of this many steps. */
const EFFORT_STEP_COUNT = 30;
const COASTING_SPEED_MPS = 13;

const offsetBisector = bisector(
  (step: Schedule['steps'][number]) => step.offsetMs,
);

/** A heart rate and cadence that suit the speed and the rate of climb at `positionMs`. */
export function simulateBodyState(
  { steps }: Schedule,
  positionMs: number,
): BodyState {
  const endIndex = offsetBisector.right(steps, positionMs);
  const recentEvents = steps
    .slice(Math.max(0, endIndex - EFFORT_STEP_COUNT), endIndex)
    .flatMap(({ event }) => (event.type === 'location' ? event : []));
  const [first] = recentEvents;
  const last = recentEvents.at(-1);
  if (!last) return RESTING_STATE;

  const speedMps = last.coords.speed ?? 7;
  const riseM = (last.coords.altitude ?? 0) - (first.coords.altitude ?? 0);
  const climbRateMps = clamp(
    divideOrZero(riseM, (last.timestamp - first.timestamp) / 1000),
    -0.2,
    0.3,
  );
  const isStopped = speedMps < 2;
  return {
    heartRateBpm: Math.round((isStopped ? 110 : 136) + 120 * climbRateMps),
    cadenceRpm:
      isStopped || speedMps > COASTING_SPEED_MPS ? 0 : 88 - 50 * climbRateMps,
  };
}
