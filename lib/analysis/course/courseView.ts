import { computeGrades } from '@/lib/analysis/elevation';
import { createRoute } from '@/lib/analysis/route';
import { createSeries } from '@/lib/analysis/series';
import type { Course, CourseView } from '@/types/course';

export function createCourseView({
  lat,
  lon,
  altM,
  distanceM,
}: Course): CourseView {
  return {
    route: createRoute({
      fixes: Array.from(lat, (_, row) => ({ lat: lat[row], lon: lon[row] })),
      segment: new Uint32Array(lat.length),
      distanceM,
      grade: altM
        ? computeGrades(distanceM, altM)
        : new Float64Array(lat.length),
    }),
    elevationSeries: altM && createSeries(distanceM, altM),
  };
}
