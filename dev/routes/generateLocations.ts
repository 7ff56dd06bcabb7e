import { generateRoad, type RoadPlan } from '@/dev/routes/generateRoad';
import { measureLocations } from '@/dev/routes/measureLocations';
import { HILLY_LOOP } from '@/dev/routes/roadPlans';
import { simulateRide, type MotionSample } from '@/dev/routes/simulateMotion';
import type { RawLocation } from '@/types/location';

/** Returns durationS locations at 1 Hz: laps of a loop, with one stop in each lap. */
export function generateLocations(options: {
  seed: number;
  durationS: number;
  startTimestamp: number;
  /** By default, the hilly loop. */
  loopPlan?: RoadPlan;
}): RawLocation[] {
  const { seed, durationS, loopPlan = HILLY_LOOP } = options;
  const road = generateRoad({ ...loopPlan, seed });
  const stops = [{ distanceM: 7500, durationS: 40 }];
  const motion: MotionSample[] = [];
  while (motion.length < durationS) {
    motion.push(
      ...simulateRide(road, { seed: seed + motion.length, powerW: 180, stops }),
    );
  }
  return measureLocations(road, motion.slice(0, durationS), options);
}
