import { generateRoad } from '@/dev/routes/generateRoad';
import { measureLocations } from '@/dev/routes/measureLocations';
import { HILLY_LOOP } from '@/dev/routes/roadPlans';
import { simulateRide, type MotionSample } from '@/dev/routes/simulateMotion';
import type { RawLocation } from '@/types/location';

/** Returns durationS locations at 1 Hz: laps of a hilly loop, with one stop in each lap. */
export function generateLocations(options: {
  seed: number;
  durationS: number;
  startTimestamp: number;
}): RawLocation[] {
  const { seed, durationS } = options;
  const road = generateRoad({ ...HILLY_LOOP, seed });
  const stops = [{ distanceM: 7500, durationS: 40 }];
  const motion: MotionSample[] = [];
  while (motion.length < durationS) {
    motion.push(
      ...simulateRide(road, { seed: seed + motion.length, powerW: 180, stops }),
    );
  }
  return measureLocations(road, motion.slice(0, durationS), options);
}
