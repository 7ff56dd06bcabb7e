import { range } from 'd3-array';

import { isAltitudeStep } from '@/lib/analysis/altitudeReadings';
import { smoothAltitudes } from '@/lib/analysis/altitudeSmoothing';
import { accumulateGainM } from '@/lib/analysis/elevation';
import {
  createInterpolator,
  getTotal,
  splitRuns,
} from '@/lib/analysis/numeric';
import type { Course, CoursePoint } from '@/types/course';

/** A profile needs readings at this share of the points. */
const MIN_READING_SHARE = 0.5;
const MAX_SPIKE_READING_COUNT = 3;
/** A planner's points can be far apart. Without readings between them, real hills would count as noise. */
const MAX_READING_SPACING_M = 20;
const MAX_INSERTED_READING_COUNT = 50_000;

function findReadingRows(
  points: readonly CoursePoint[],
  distanceM: Float64Array,
): number[] {
  const rows = range(points.length).filter((row) => points[row].altM !== null);
  const lastingRuns = splitRuns(rows, (from, to) =>
    isAltitudeStep(
      points[to].altM! - points[from].altM!,
      distanceM[to] - distanceM[from],
    ),
  ).filter((run) => run.length > MAX_SPIKE_READING_COUNT);
  return lastingRuns.length > 0 ? lastingRuns.flat() : rows;
}

function subdivideIntervals(distancesM: number[]): Float64Array {
  const spacingM = Math.max(
    MAX_READING_SPACING_M,
    getTotal(distancesM) / MAX_INSERTED_READING_COUNT,
  );
  const result = distancesM.slice(0, 1);
  for (let index = 1; index < distancesM.length; index++) {
    const intervalM = distancesM[index] - distancesM[index - 1];
    const partCount = Math.ceil(intervalM / spacingM);
    for (let part = partCount - 1; part >= 0; part--)
      result.push(distancesM[index] - (intervalM * part) / partCount);
  }
  return new Float64Array(result);
}

/** Smooths the altitudes as a ride's are smoothed, and interpolates missing ones and spikes. */
export function computeCourseElevation(
  points: readonly CoursePoint[],
  distanceM: Float64Array,
): Pick<Course, 'altM' | 'elevGainM'> {
  const rows = findReadingRows(points, distanceM);
  if (rows.length < Math.max(2, MIN_READING_SHARE * points.length))
    return { altM: null, elevGainM: 0 };

  const readingDistancesM = rows.map((row) => distanceM[row]);
  const sampleDistancesM = subdivideIntervals(readingDistancesM);
  const { smoothedM, noiseM } = smoothAltitudes(
    sampleDistancesM,
    sampleDistancesM.map(
      createInterpolator(
        readingDistancesM,
        rows.map((row) => points[row].altM!),
      ),
    ),
  );
  return {
    altM: distanceM.map(createInterpolator(sampleDistancesM, smoothedM)),
    elevGainM: getTotal(accumulateGainM(smoothedM, noiseM)),
  };
}
