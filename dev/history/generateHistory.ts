import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { generateRoad, type RoadPlan } from '@/dev/routes/generateRoad';
import { measureLocations } from '@/dev/routes/measureLocations';
import { createRandom } from '@/dev/routes/random';
import {
  FLAT_ROAD,
  HILLY_LOOP,
  MOUNTAIN_LOOP,
  SINGLE_CLIMB,
} from '@/dev/routes/roadPlans';
import { simulateRide } from '@/dev/routes/simulateMotion';
import { memoizeByIdentity } from '@/lib/analysis/memoize';
import { toFix } from '@/lib/recording/toFix';
import type { RideFile } from '@/types/track';

export interface HistoryPlan {
  rideCount: number;
  dayCount: number;
  /** The rest are longer rides. */
  commuteShare: number;
}

export const HISTORY_PLANS = {
  season: { rideCount: 90, dayCount: 240, commuteShare: 0.35 },
  lifetime: { rideCount: 5000, dayCount: 4400, commuteShare: 0.93 },
} satisfies Record<string, HistoryPlan>;

/** Sparse, as a head unit records, so that thousands of rides are quick to store. */
const FIX_INTERVAL_S = 5;
const UTC_OFFSET_MINUTES = 60;
/** Each cycle ends with two weeks off the bike. */
const CYCLE_DAY_COUNT = 70;
const RIDING_DAY_COUNT = 56;

const COMMUTE: RoadPlan = {
  ...HILLY_LOOP,
  seed: 31,
  isLoop: false,
  sections: [
    { lengthM: 1800, gradePct: 0 },
    { lengthM: 1200, gradePct: 5.5 },
    { lengthM: 1400, gradePct: -3 },
    { lengthM: 1600, gradePct: 0 },
  ],
};

const getRoad = memoizeByIdentity(generateRoad);

/** `draw` is uniform in [0, 1). */
function selectLongRide(
  draw: number,
  seed: number,
): [name: string | null, RoadPlan] {
  if (draw < 0.3) return ['Tour des Crêtes', HILLY_LOOP];
  if (draw < 0.55) return [null, HILLY_LOOP];
  if (draw < 0.7) return ['Café run', FLAT_ROAD];
  if (draw < 0.85) return ['Hill test', SINGLE_CLIMB];
  if (draw < 0.93) return ['Three cols', MOUNTAIN_LOOP];
  return ['Exploring', { ...HILLY_LOOP, seed }];
}

/** The rides of a rider who slowly gets fitter, oldest first, ending the day before `endTimestamp`. */
export function* generateHistory(
  { rideCount, dayCount, commuteShare }: HistoryPlan,
  endTimestamp: number,
): Generator<RideFile> {
  const random = createRandom(rideCount);
  const yesterday = Math.floor(endTimestamp / millisecondsInDay) - 1;
  for (let index = 0; index < rideCount; index++) {
    const seed = 1000 + index;
    const progress = (index + random()) / rideCount;
    const ridingDaysAgo = Math.floor(
      ((1 - progress) * dayCount * RIDING_DAY_COUNT) / CYCLE_DAY_COUNT,
    );
    const day =
      yesterday -
      Math.floor(ridingDaysAgo / RIDING_DAY_COUNT) * CYCLE_DAY_COUNT -
      (ridingDaysAgo % RIDING_DAY_COUNT);
    const [name, roadPlan] =
      random() < commuteShare
        ? ['Commute', COMMUTE]
        : selectLongRide(random(), seed);
    const road = getRoad(roadPlan);
    const powerW = 140 + 55 * Math.sqrt(progress) + 30 * random();
    const startTimestamp =
      day * millisecondsInDay +
      Math.round((6 + 11 * random()) * millisecondsInHour);
    yield {
      name,
      utcOffsetMinutes: UTC_OFFSET_MINUTES,
      fixes: measureLocations(road, simulateRide(road, { seed, powerW }), {
        seed,
        startTimestamp,
      })
        .filter((_, second) => second % FIX_INTERVAL_S === 0)
        .flatMap((location) => toFix(location) ?? []),
    };
  }
}
