import { blur, mean, sum } from 'd3-array';

import { offsetPosition } from '@/dev/routes/offsetPosition';
import {
  createCorrelatedNoise,
  createRandom,
  type Random,
} from '@/dev/routes/random';
import type { LatLon } from '@/types/track';

export const ROAD_STEP_M = 5;
const SWITCHBACK_RADIUS_M = 16;
const JUNCTION_RADIUS_M = 60;
const MEAN_JUNCTION_SPACING_M = 700;
const SWITCHBACK_ANGLE_RAD = 1.3;

export interface RoadSection {
  /** A multiple of ROAD_STEP_M. */
  lengthM: number;
  gradePct: number;
  hasSwitchbacks?: boolean;
}

export interface RoadPoint extends LatLon {
  altM: number;
}

export interface RoadPlan {
  seed: number;
  start: RoadPoint;
  sections: RoadSection[];
  /** Standard deviation of the grade around each section's gradePct. */
  gradeNoisePct: number;
  /** Distance over which one section's grade blends into the next, on each side. */
  gradeBlendM: number;
  /** The road ends at the position and altitude of its start. */
  isLoop: boolean;
}

/** The true shape of a road, with no times and no measurement noise. */
export interface Road {
  lengthM: number;
  /** One point for each ROAD_STEP_M, both ends included. */
  points: RoadPoint[];
  /** steps[i] leads from points[i] to points[i + 1]. */
  steps: RoadStep[];
}

interface RoadStep {
  headingRad: number;
  gradePct: number;
}

/** The road's general direction at each fraction of its length. The harmonics keep a loop from being a circle. */
function createBaseHeading(totalTurnRad: number, random: Random) {
  const startHeadingRad = random() * 2 * Math.PI;
  const harmonics = [2, 3, 5, 8].map((order) => ({ order, phase: random() }));
  return (fraction: number) =>
    startHeadingRad +
    totalTurnRad * fraction +
    sum(
      harmonics,
      ({ order, phase }) =>
        Math.sin(totalTurnRad * order * fraction + 2 * Math.PI * phase) /
        Math.sqrt(order),
    );
}

function generateSteps(plan: RoadPlan, random: Random): RoadStep[] {
  const stepSections = plan.sections.flatMap((section) =>
    Array<RoadSection>(section.lengthM / ROAD_STEP_M).fill(section),
  );
  const sampleBendRad = createCorrelatedNoise(random, 0.4, 30);
  const sampleGradePct = createCorrelatedNoise(random, plan.gradeNoisePct, 20);
  const getBaseHeadingRad = createBaseHeading(
    plan.isLoop ? 2 * Math.PI : Math.PI / 2,
    random,
  );
  const gradesPct = blur(
    stepSections.map((section) => section.gradePct),
    plan.gradeBlendM / ROAD_STEP_M,
  );
  let deviationRad = 0;
  let targetDeviationRad = 0;
  let nextTurnM = MEAN_JUNCTION_SPACING_M;

  return stepSections.map(({ hasSwitchbacks }, index) => {
    if (index * ROAD_STEP_M >= nextTurnM) {
      const side = targetDeviationRad > 0 ? -1 : 1;
      targetDeviationRad =
        side * (hasSwitchbacks ? SWITCHBACK_ANGLE_RAD : 0.6 * random());
      nextTurnM +=
        (0.5 + random()) * MEAN_JUNCTION_SPACING_M * (hasSwitchbacks ? 0.6 : 1);
    }
    const maxTurnRad =
      ROAD_STEP_M / (hasSwitchbacks ? SWITCHBACK_RADIUS_M : JUNCTION_RADIUS_M);
    deviationRad += Math.max(
      -maxTurnRad,
      Math.min(maxTurnRad, targetDeviationRad - deviationRad),
    );
    // Bends fade out as the deviation grows, so that the legs of a switchback do not cross.
    const bendRad = sampleBendRad() * Math.cos(deviationRad);
    const baseHeadingRad = getBaseHeadingRad(index / stepSections.length);
    return {
      headingRad: baseHeadingRad + deviationRad + bendRad,
      gradePct: gradesPct[index] + sampleGradePct(),
    };
  });
}

/** Turns and tilts every step slightly until the steps sum to zero. Step lengths do not change. */
function closeLoop(steps: RoadStep[]): void {
  for (let iteration = 0; iteration < 30; iteration++) {
    const east = mean(steps, (step) => Math.sin(step.headingRad)) ?? 0;
    const north = mean(steps, (step) => Math.cos(step.headingRad)) ?? 0;
    const gradePct = mean(steps, (step) => step.gradePct) ?? 0;
    for (const step of steps) {
      step.headingRad +=
        north * Math.sin(step.headingRad) - east * Math.cos(step.headingRad);
      step.gradePct -= gradePct;
    }
  }
}

export function generateRoad(plan: RoadPlan): Road {
  const steps = generateSteps(plan, createRandom(plan.seed));
  if (plan.isLoop) closeLoop(steps);
  const points = [plan.start];
  steps.forEach(({ headingRad, gradePct }, index) =>
    points.push({
      ...offsetPosition(
        points[index],
        ROAD_STEP_M * Math.sin(headingRad),
        ROAD_STEP_M * Math.cos(headingRad),
      ),
      altM: points[index].altM + (ROAD_STEP_M * gradePct) / 100,
    }),
  );
  return { lengthM: steps.length * ROAD_STEP_M, points, steps };
}

export function getStepIndex(road: Road, distanceM: number): number {
  return Math.min(Math.floor(distanceM / ROAD_STEP_M), road.steps.length - 1);
}

export function getRoadPoint(road: Road, distanceM: number): RoadPoint {
  const index = getStepIndex(road, distanceM);
  const fraction = distanceM / ROAD_STEP_M - index;
  const from = road.points[index];
  const to = road.points[index + 1];
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
    altM: from.altM + (to.altM - from.altM) * fraction,
  };
}
