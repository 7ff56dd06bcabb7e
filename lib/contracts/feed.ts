import * as z from 'zod/mini';

import { COURSE_RADIUS_M } from '@/lib/analysis/course/course';
import { countSchema } from '@/lib/contracts/callable';

export const POSITION_INTERVAL_MS = 10_000;

export const liveStateSchema = z.enum(['not_started', 'live', 'finished']);

export const livePositionSchema = z.object({
  /** Consecutive within a ride, from `entry.ride.firstIndex`. */
  index: countSchema,
  /** Epoch milliseconds on the rider's clock; see `toServerTime`. */
  t: z.number(),
  /** Both null before the rider reaches the course, while paused and beyond 2 km from it. */
  lat: z.nullable(z.number().check(z.gte(-90), z.lte(90))),
  lon: z.nullable(z.number().check(z.gte(-180), z.lte(180))),
  speedMps: z.nullable(z.number()),
  courseDistanceM: z.number(),
  /** The course's length at the time, which the organiser can change. Older stored positions lack it. */
  courseLengthM: z.optional(z.number()),
  isOffCourse: z.boolean(),
  isPaused: z.boolean(),
  pace: z.object({
    recentSpeedMps: z.nullable(z.number()),
    terrainEffort: z.nullable(z.number()),
  }),
});
export type LivePosition = z.output<typeof livePositionSchema>;

/** A ride that ends with `position` has finished the course as it then was. */
export function isAtFinish(
  position: LivePosition,
  event: { lengthM: number },
): boolean {
  const { courseDistanceM, courseLengthM = event.lengthM } = position;
  return courseLengthM - courseDistanceM <= COURSE_RADIUS_M;
}

/** Epoch milliseconds, from a number or from the Timestamp of any Firestore SDK. */
const serverTimeSchema = z.pipe(
  z.transform((value: number | { toMillis?: () => number }) =>
    typeof value === 'number' ? value : value?.toMillis?.(),
  ),
  z.number(),
);

export const openFeedSchema = z.object({
  isOpen: z.literal(true),
  liveState: liveStateSchema,
  position: z.nullable(livePositionSchema),
  /** History is complete below this index. An erased or abandoned ride leaves a gap. */
  positionCount: countSchema,
  /** The instant of the last write, on the rider's clock and on the server's. */
  sentAt: z.number(),
  updatedAt: serverTimeSchema,
});
export type OpenFeed = z.output<typeof openFeedSchema>;

/** The document `feeds/{feedId}`. */
export const feedSchema = z.union([
  openFeedSchema,
  z.object({ isOpen: z.literal(false) }),
]);
export type Feed = z.output<typeof feedSchema>;

/** Converts a time on the rider's clock, which may be wrong, to the server's. */
export function toServerTime(
  feed: Pick<OpenFeed, 'sentAt' | 'updatedAt'>,
  riderTime: number,
): number {
  return riderTime + feed.updatedAt - feed.sentAt;
}
