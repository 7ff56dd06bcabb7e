import { pairs, range } from 'd3-array';

import { ROAD_STEP_M, type Road } from '@/dev/routes/generateRoad';
import { getCoursePointAt } from '@/lib/analysis/course/course';
import { wrapLongitude } from '@/lib/analysis/geometry';
import type { Course } from '@/types/course';

const FULL_TURN_RAD = 2 * Math.PI;

/** A course without elevation becomes a level road. */
export function convertCourseToRoad(course: Course): Road {
  const stepCount = Math.ceil(course.lengthM / ROAD_STEP_M);
  const points = range(stepCount + 1).map((index) => {
    const distanceM = (course.lengthM * index) / stepCount;
    const { lat, lon, altM } = getCoursePointAt(course, distanceM);
    return { lat, lon, altM: altM ?? 0 };
  });

  let headingRad = 0;
  const steps = pairs(points, (from, to) => {
    const bearingRad = Math.atan2(
      wrapLongitude(to.lon - from.lon) * Math.cos((from.lat * Math.PI) / 180),
      to.lat - from.lat,
    );
    // Unwrapped, because the difference between two headings is read as a bend.
    const turnCount = Math.round((headingRad - bearingRad) / FULL_TURN_RAD);
    headingRad = bearingRad + turnCount * FULL_TURN_RAD;
    return {
      headingRad,
      gradePct: (100 * (to.altM - from.altM)) / ROAD_STEP_M,
    };
  });
  return { lengthM: stepCount * ROAD_STEP_M, points, steps };
}
