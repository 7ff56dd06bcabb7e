import {
  generateRoad,
  type Road,
  type RoadPlan,
} from '@/dev/routes/generateRoad';
import { measureLocations } from '@/dev/routes/measureLocations';
import {
  FLAT_ROAD,
  HILLY_LOOP,
  MOUNTAIN_LOOP,
  ROLLING_ROAD,
  SINGLE_CLIMB,
} from '@/dev/routes/roadPlans';
import {
  simulatePacedRide,
  simulateRide,
  simulateSteadyMotion,
  type MotionSample,
} from '@/dev/routes/simulateMotion';
import type { RawLocation } from '@/types/location';

interface BuiltInRoute {
  label: string;
  roadPlan: RoadPlan;
  simulateMotion(road: Road): MotionSample[];
}

/** 1,000 m in 300 s on the climb, and 8 m/s from 140 m either side of it. */
function getSingleClimbSpeedMps(distanceM: number): number {
  const distanceToClimbM = Math.max(1000 - distanceM, distanceM - 2000, 0);
  return Math.min(1000 / 300 + distanceToClimbM / 30, 8);
}

/** 300 s off the bike: a wait, a walk of 70 m, a wait, the walk back, a wait. */
function simulateIdlePeriod(distanceM: number): MotionSample[] {
  return [
    ...simulateSteadyMotion(distanceM, 0, 60),
    ...simulateSteadyMotion(distanceM, -1.4, 50),
    ...simulateSteadyMotion(distanceM - 70, 0, 60),
    ...simulateSteadyMotion(distanceM - 70, 1.4, 50),
    ...simulateSteadyMotion(distanceM, 0, 80),
  ];
}

export const BUILT_IN_ROUTES = {
  'hilly-loop': {
    label: 'Hilly loop, 25 km',
    roadPlan: HILLY_LOOP,
    simulateMotion: (road) =>
      simulateRide(road, {
        seed: 1,
        powerW: 180,
        stops: [
          { distanceM: 1400, durationS: 25 },
          { distanceM: 11_900, durationS: 90 },
          { distanceM: 23_600, durationS: 30 },
        ],
      }),
  },
  'flat-5km': {
    label: 'Flat road, 5 km',
    roadPlan: FLAT_ROAD,
    simulateMotion: (road) => simulateRide(road, { seed: 2, powerW: 150 }),
  },
  'climb-1km': {
    label: 'One climb, 1 km at 6 %',
    roadPlan: SINGLE_CLIMB,
    simulateMotion: (road) => simulatePacedRide(road, getSingleClimbSpeedMps),
  },
  'idle-finish': {
    label: 'Short ride, then 10 idle minutes',
    roadPlan: ROLLING_ROAD,
    simulateMotion: (road) => [
      ...simulateRide(road, { seed: 3, powerW: 160 }),
      ...simulateIdlePeriod(road.lengthM),
      ...simulateIdlePeriod(road.lengthM),
    ],
  },
  'mountain-day': {
    label: 'Mountain day, 120 km',
    roadPlan: MOUNTAIN_LOOP,
    simulateMotion: (road) =>
      simulateRide(road, {
        seed: 4,
        powerW: 160,
        stops: [
          { distanceM: 26_050, durationS: 300 },
          { distanceM: 47_000, durationS: 1500 },
          { distanceM: 70_050, durationS: 420 },
        ],
      }),
  },
} satisfies Record<string, BuiltInRoute>;

export type BuiltInRouteId = keyof typeof BUILT_IN_ROUTES;

export function generateBuiltInRoute(
  routeId: BuiltInRouteId,
  startTimestamp: number,
): RawLocation[] {
  const { roadPlan, simulateMotion } = BUILT_IN_ROUTES[routeId];
  const road = generateRoad(roadPlan);
  return measureLocations(road, simulateMotion(road), {
    seed: roadPlan.seed,
    startTimestamp,
  });
}
