import {
  getStepIndex,
  ROAD_STEP_M,
  type Road,
} from '@/dev/routes/generateRoad';
import { createCorrelatedNoise, createRandom } from '@/dev/routes/random';

// Deliberately independent of the app's power model, which these rides are used to test.
const MASS_KG = 79;
const WEIGHT_N = MASS_KG * 9.81;
const ROLLING_RESISTANCE_N = WEIGHT_N * 0.005;
const DRAG_N_PER_MPS2 = 0.196;
const MAX_PEDAL_FORCE_N = 110;
const MAX_SPEED_MPS = 17;
const CORNERING_MPS2 = 3;
const BRAKING_MPS2 = 1.2;
const SUBSTEP_COUNT = 5;

/** The rider's true state. Samples are 1 s apart. */
export interface MotionSample {
  distanceM: number;
  speedMps: number;
}

export interface RidePlan {
  seed: number;
  /** Power on the flat. The rider pushes harder uphill and coasts down steep roads. */
  powerW: number;
  /** In ascending order of distanceM. */
  stops?: { distanceM: number; durationS: number }[];
}

/** The highest speed at each step from which the rider can still brake for every later bend. */
function computeSpeedLimits({ steps }: Road): number[] {
  const limitsMps = steps.map(() => MAX_SPEED_MPS);
  for (let index = steps.length - 2; index >= 0; index--) {
    const turnRad = steps[index + 1].headingRad - steps[index].headingRad;
    limitsMps[index] = Math.min(
      MAX_SPEED_MPS,
      Math.sqrt((CORNERING_MPS2 * ROAD_STEP_M) / Math.abs(turnRad)),
      Math.sqrt(limitsMps[index + 1] ** 2 + 2 * BRAKING_MPS2 * ROAD_STEP_M),
    );
  }
  return limitsMps;
}

function computeAccelerationMps2(
  flatPowerW: number,
  speedMps: number,
  gradePct: number,
): number {
  const effort = Math.max(0, 1 + gradePct * (gradePct > 0 ? 0.05 : 0.18));
  const pedalForceN = (flatPowerW * effort) / Math.max(speedMps, 1);
  const resistanceN =
    ROLLING_RESISTANCE_N +
    (WEIGHT_N * gradePct) / 100 +
    DRAG_N_PER_MPS2 * speedMps ** 2;
  return (Math.min(pedalForceN, MAX_PEDAL_FORCE_N) - resistanceN) / MASS_KG;
}

/** Constant velocity for durationS. A negative velocityMps leads back along the road; 0 is a stop. */
export function simulateSteadyMotion(
  startDistanceM: number,
  velocityMps: number,
  durationS: number,
): MotionSample[] {
  return Array.from({ length: durationS }, (_, index) => ({
    distanceM: startDistanceM + velocityMps * (index + 1),
    speedMps: Math.abs(velocityMps),
  }));
}

/** Rides the whole road from rest to rest, at the speed that power, grade and bends allow. */
export function simulateRide(road: Road, plan: RidePlan): MotionSample[] {
  const limitsMps = computeSpeedLimits(road);
  const sampleEffort = createCorrelatedNoise(createRandom(plan.seed), 0.14, 25);
  const finish = { distanceM: road.lengthM, durationS: 1 };
  const samples = [{ distanceM: 0, speedMps: 0 }];
  let distanceM = 0;

  for (const stop of [...(plan.stops ?? []), finish]) {
    let speedMps = 0;
    while (distanceM < stop.distanceM) {
      const powerW = plan.powerW * (1 + sampleEffort());
      for (let substep = 0; substep < SUBSTEP_COUNT; substep++) {
        const index = getStepIndex(road, distanceM);
        const { gradePct } = road.steps[index];
        const speedGainMps =
          computeAccelerationMps2(powerW, speedMps, gradePct) / SUBSTEP_COUNT;
        speedMps = Math.min(
          Math.max(speedMps + speedGainMps, 0.5),
          limitsMps[index],
          Math.sqrt(2 * BRAKING_MPS2 * (stop.distanceM - distanceM)),
        );
        distanceM = Math.min(
          distanceM + speedMps / SUBSTEP_COUNT,
          stop.distanceM,
        );
      }
      samples.push({ distanceM, speedMps });
    }
    samples.push(...simulateSteadyMotion(distanceM, 0, stop.durationS));
  }
  return samples;
}

/** Rides the whole road at a prescribed speed, for a route whose times must be exact. */
export function simulatePacedRide(
  road: Road,
  getSpeedMps: (distanceM: number) => number,
): MotionSample[] {
  const samples = [{ distanceM: 0, speedMps: getSpeedMps(0) }];
  let distanceM = 0;
  while (distanceM < road.lengthM) {
    distanceM = Math.min(distanceM + getSpeedMps(distanceM), road.lengthM);
    samples.push({ distanceM, speedMps: getSpeedMps(distanceM) });
  }
  return samples;
}
