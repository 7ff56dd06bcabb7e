import { pairs, sum } from 'd3-array';
import * as z from 'zod/mini';

import {
  createCourse,
  removeRepeatedPoints,
} from '@/lib/analysis/course/course';
import { getDistanceM, isValidPosition } from '@/lib/analysis/geometry';
import { idSchema } from '@/lib/contracts/callable';
import {
  decodeCourse,
  type EncodedCourse,
  encodedCourseSchema,
} from '@/lib/contracts/courseCodec';
import {
  bibSchema,
  eventCodeSchema,
  teamNameSchema,
} from '@/lib/contracts/event';
import { createLineSchema } from '@/lib/contracts/typedText';

export const MAX_COURSE_POINT_COUNT = 50_000;
/** Leaves room for the other fields in a document of 1 MiB. */
export const MAX_COURSE_BYTES = 800_000;
const MAX_TEAM_COUNT = 200;
export const MAX_REST_STOP_COUNT = 50;
const MIN_COURSE_LENGTH_M = 200;
const MAX_COURSE_LENGTH_KM = 5000;
const MAX_ALTITUDE_M = 10_000;

export function getCourseLengthM(course: EncodedCourse): number {
  return createCourse(decodeCourse(course)).lengthM;
}

function findCourseProblem(course: EncodedCourse): string | null {
  const text = course.lat + course.lon + course.altM;
  const points = text.length > MAX_COURSE_BYTES ? null : decodeCourse(course);
  if (!points || points.length > MAX_COURSE_POINT_COUNT)
    return `A course can have at most ${MAX_COURSE_POINT_COUNT.toLocaleString('en')} points.`;

  const isWellFormed =
    /^[\da-z,-]*$/.test(text) &&
    points.every(
      ({ lat, lon, altM }) =>
        isValidPosition({ lat, lon }) && Math.abs(altM ?? 0) <= MAX_ALTITUDE_M,
    );
  if (!isWellFormed) return 'The course has a point that isn’t on the map.';

  const lengthM = sum(pairs(removeRepeatedPoints(points), getDistanceM));
  if (lengthM < MIN_COURSE_LENGTH_M || lengthM > MAX_COURSE_LENGTH_KM * 1000)
    return `A course must be between ${MIN_COURSE_LENGTH_M} m and ${MAX_COURSE_LENGTH_KM} km long.`;
  return null;
}

export const courseInputSchema = z
  .object(encodedCourseSchema.shape, 'Add the course from a file.')
  .check(({ value, issues }) => {
    const message = findCourseProblem(value);
    if (message) issues.push({ code: 'custom', message, input: value });
  });

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const restStopInputSchema = z.object({
  name: createLineSchema(60).check(z.minLength(1, 'Give the stop a name.')),
  distanceM: z
    .number('Enter the distance from the start.')
    .check(z.positive('A stop must come after the start.')),
});

const eventFieldsSchema = z.object({
  /** Generated once for each new form, so that a repeated `createEvent` is recognised. */
  id: idSchema,
  code: eventCodeSchema,
  name: createLineSchema(120).check(z.minLength(1, 'Give the event a name.')),
  date: z.iso.date('Choose the event’s date.'),
  timeZone: z.string().check(z.refine(isTimeZone, 'Choose a time zone.')),
  minBib: bibSchema,
  maxBib: bibSchema,
  teams: z
    .array(teamNameSchema)
    .check(z.maxLength(MAX_TEAM_COUNT, `Add at most ${MAX_TEAM_COUNT} teams.`)),
  course: courseInputSchema,
  restStops: z
    .array(restStopInputSchema)
    .check(
      z.maxLength(
        MAX_REST_STOP_COUNT,
        `Add at most ${MAX_REST_STOP_COUNT} rest stops.`,
      ),
    ),
});

export const eventInputSchema = eventFieldsSchema.check(({ value, issues }) => {
  const addIssue = (path: PropertyKey[], message: string) =>
    issues.push({ code: 'custom', path, message, input: value });

  if (value.maxBib < value.minBib)
    addIssue(['maxBib'], 'The last bib can’t be lower than the first.');

  const teams = value.teams.map((team) => team.toLowerCase());
  teams.forEach((team, index) => {
    if (teams.indexOf(team) < index)
      addIssue(['teams', index], 'Two teams have this name.');
  });

  const lengthM = getCourseLengthM(value.course);
  value.restStops.forEach(({ distanceM }, index) => {
    if (distanceM >= lengthM)
      addIssue(
        ['restStops', index, 'distanceM'],
        'A stop must come before the finish.',
      );
  });
});
export type EventInput = z.output<typeof eventInputSchema>;
