import { getRoadPoint, type Road } from '@/dev/routes/generateRoad';
import { offsetPosition } from '@/dev/routes/offsetPosition';
import { createCorrelatedNoise, createRandom } from '@/dev/routes/random';
import type { MotionSample } from '@/dev/routes/simulateMotion';
import type { RawLocation } from '@/types/location';

/** What a phone under an open sky reports for `motion`: the true values plus slowly drifting errors. */
export function measureLocations(
  road: Road,
  motion: MotionSample[],
  { seed, startTimestamp }: { seed: number; startTimestamp: number },
): RawLocation[] {
  const random = createRandom(seed);
  const sampleEastM = createCorrelatedNoise(random, 1.8, 25);
  const sampleNorthM = createCorrelatedNoise(random, 1.8, 25);
  const sampleAltitudeDriftM = createCorrelatedNoise(random, 0.8, 200);
  const sampleAltitudeJitterM = createCorrelatedNoise(random, 0.12, 3);
  const sampleSpeedMps = createCorrelatedNoise(random, 0.08, 2);
  const sampleAccuracyM = createCorrelatedNoise(random, 1.5, 20);

  return motion.map(({ distanceM, speedMps }, index) => {
    const point = getRoadPoint(road, distanceM);
    const { lat, lon } = offsetPosition(point, sampleEastM(), sampleNorthM());
    const accuracy = 4 + Math.abs(sampleAccuracyM());
    return {
      timestamp: startTimestamp + index * 1000,
      coords: {
        latitude: lat,
        longitude: lon,
        altitude: point.altM + sampleAltitudeDriftM() + sampleAltitudeJitterM(),
        altitudeAccuracy: accuracy,
        speed: Math.abs(speedMps + sampleSpeedMps()),
        accuracy,
      },
    };
  });
}
