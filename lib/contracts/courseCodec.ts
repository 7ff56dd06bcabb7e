import * as z from 'zod/mini';

import type { CoursePoint } from '@/types/course';

/** Each column is comma-separated base-36 deltas. An empty item is a missing value. */
export const encodedCourseSchema = z.object({
  lat: z.string(),
  lon: z.string(),
  altM: z.string(),
});
export type EncodedCourse = z.output<typeof encodedCourseSchema>;

const RADIX = 36;
const UNITS_PER_VALUE = { lat: 1e6, lon: 1e6, altM: 10 };

export function encodeCourse(points: readonly CoursePoint[]): EncodedCourse {
  function encodeColumn(key: keyof EncodedCourse): string {
    let units = 0;
    const items = points.map(({ [key]: value }) => {
      if (value === null) return '';
      const delta = Math.round(value * UNITS_PER_VALUE[key]) - units;
      units += delta;
      return delta.toString(RADIX);
    });
    return items.join(',');
  }

  return {
    lat: encodeColumn('lat'),
    lon: encodeColumn('lon'),
    altM: encodeColumn('altM'),
  };
}

/** Returns the input of `createCourse`. A malformed or missing coordinate is NaN. */
export function decodeCourse(course: EncodedCourse): CoursePoint[] {
  function decodeColumn(key: keyof EncodedCourse): (number | null)[] {
    let units = 0;
    return course[key].split(',').map((item) => {
      if (item === '') return null;
      units += parseInt(item, RADIX);
      return units / UNITS_PER_VALUE[key];
    });
  }

  const lon = decodeColumn('lon');
  const altM = decodeColumn('altM');
  return decodeColumn('lat').map((lat, index) => ({
    lat: lat ?? NaN,
    lon: lon[index] ?? NaN,
    altM: altM[index] ?? null,
  }));
}
