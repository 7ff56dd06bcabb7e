import {
  generateBuiltInRoute,
  type BuiltInRouteId,
} from '@/dev/routes/builtInRoutes';
import { convertCourseToRoad } from '@/dev/routes/convertCourseToRoad';
import { measureLocations } from '@/dev/routes/measureLocations';
import {
  simulateRide,
  simulateSteadyMotion,
} from '@/dev/routes/simulateMotion';
import {
  convertFixesToEvents,
  createSchedule,
  type Schedule,
} from '@/dev/simulator/schedule';
import { parseTrace } from '@/dev/trace/parseTrace';
import { readRideFile } from '@/lib/formats/readRideFile';
import type { Course } from '@/types/course';
import type { RawLocation } from '@/types/location';

/** The fixes after the finish line let the app confirm and upload the finish. */
const FINISH_WAIT_S = 30;

function createLocationSchedule(locations: RawLocation[]): Schedule {
  return createSchedule(
    locations.map((location) => ({ type: 'location', ...location })),
  );
}

export function createRouteSchedule(
  routeId: BuiltInRouteId,
  speedFactor = 1,
): Schedule {
  return createLocationSchedule(
    generateBuiltInRoute(routeId, 0).map(({ timestamp, coords }) => ({
      timestamp: Math.round(timestamp / speedFactor),
      coords: { ...coords, speed: coords.speed && coords.speed * speedFactor },
    })),
  );
}

export function createCourseSchedule(course: Course): Schedule {
  const road = convertCourseToRoad(course);
  const motion = [
    ...simulateRide(road, { seed: 1, powerW: 180 }),
    ...simulateSteadyMotion(road.lengthM, 0, FINISH_WAIT_S),
  ];
  return createLocationSchedule(
    measureLocations(road, motion, { seed: 1, startTimestamp: 0 }),
  );
}

export function readFileSchedule(
  fileName: string,
  bytes: Uint8Array,
): Schedule {
  return createSchedule(
    /\.jsonl$/i.test(fileName)
      ? parseTrace(new TextDecoder().decode(bytes))
      : convertFixesToEvents(readRideFile(bytes).fixes),
  );
}
