import * as z from 'zod/mini';

import { idSchema } from '@/lib/contracts/callable';
import { encodedCourseSchema } from '@/lib/contracts/courseCodec';
import { createLineSchema, normalizeCode } from '@/lib/contracts/typedText';
import { normalizeDigits } from '@/lib/text/parseDecimal';

const MAX_BIB = 99_999;

export const eventCodeSchema = z
  .string()
  .check(
    z.overwrite(normalizeCode),
    z.regex(/^[A-Z\d]{6}$/, 'An event code has 6 letters or digits.'),
  );

const BIB_MESSAGE = `Enter a whole number from 1 to ${MAX_BIB}.`;

function parseBib(value: string | number): number {
  if (typeof value === 'number') return value;
  const text = normalizeDigits(value).trim();
  return Number(/^#?\s*(\d+)$/.exec(text)?.[1]);
}

/** Accepts a number, or text such as ` #0214`. */
export const bibSchema = z.pipe(
  z.pipe(z.union([z.string(), z.number()], BIB_MESSAGE), z.transform(parseBib)),
  z.int(BIB_MESSAGE).check(z.gte(1, BIB_MESSAGE), z.lte(MAX_BIB, BIB_MESSAGE)),
);

export const teamNameSchema = createLineSchema(60).check(
  z.minLength(1, 'Give the team a name.'),
);

/** The document `events/{code}`. */
export const eventSchema = z.object({
  id: idSchema,
  code: z.string(),
  name: z.string(),
  /** `YYYY-MM-DD` in `timeZone`. */
  date: z.string(),
  timeZone: z.string(),
  /** The first instant at which an event ride can no longer start. */
  startDeadline: z.number(),
  minBib: z.int(),
  maxBib: z.int(),
  teams: z.array(z.string()),
  course: encodedCourseSchema,
  lengthM: z.number(),
  /** In order of distance. */
  restStops: z.array(z.object({ name: z.string(), distanceM: z.number() })),
  /** Increments when `course` changes. */
  courseVersion: z.int(),
  /** Increments when any field changes. */
  revision: z.int(),
});
export type CyclingEvent = z.output<typeof eventSchema>;
