import { MIN_READING_SPACING_M } from '@/lib/analysis/altitudeReadings';
import { computeCourseElevation } from '@/lib/analysis/course/courseElevation';
import { getDistanceM } from '@/lib/analysis/geometry';
import { findPasses } from '@/lib/analysis/matching/passes';
import { getPositionAt, getValueAt } from '@/lib/analysis/matching/polyline';
import { accumulateRows, getTotal } from '@/lib/analysis/numeric';
import type { Course, CoursePoint } from '@/types/course';
import type { LatLon } from '@/types/track';

/** A position further than this from the course is off course. */
export const COURSE_RADIUS_M = 100;

/** Removes each point that repeats the position before it, as a recorded ride does at a stop. */
export function removeRepeatedPoints(
  points: readonly CoursePoint[],
): CoursePoint[] {
  const distinct = points.slice(0, 1);
  for (const point of points) {
    if (
      getDistanceM(distinct[distinct.length - 1], point) >=
      MIN_READING_SPACING_M
    )
      distinct.push(point);
  }
  return distinct;
}

export function createCourse(points: readonly CoursePoint[]): Course {
  const rows = removeRepeatedPoints(points);
  if (rows.length < 2)
    throw new RangeError(`distinct point count (${rows.length}) must be >= 2`);
  const distanceM = accumulateRows(rows.length, (row) =>
    getDistanceM(rows[row - 1], rows[row]),
  );
  return {
    lat: new Float64Array(rows.map(({ lat }) => lat)),
    lon: new Float64Array(rows.map(({ lon }) => lon)),
    distanceM,
    lengthM: getTotal(distanceM),
    ...computeCourseElevation(rows, distanceM),
  };
}

/** `distanceM` is clamped to the course. */
export function getCoursePointAt(
  course: Course,
  distanceM: number,
): CoursePoint {
  return {
    ...getPositionAt(course, distanceM),
    altM: course.altM && getValueAt(course.distanceM, course.altM, distanceM),
  };
}

/** The distance of each pass of the course within `radiusM` of `position`, ascending. */
export function findNearestCourseDistances(
  course: Course,
  position: LatLon,
  radiusM = COURSE_RADIUS_M,
): number[] {
  return findPasses(course, position, radiusM).map(
    ({ distanceM }) => distanceM,
  );
}
