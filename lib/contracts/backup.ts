import * as z from 'zod/mini';

import {
  type Callable,
  countSchema,
  emptySchema,
  idSchema,
} from '@/lib/contracts/callable';
import {
  bikeWeightKgSchema,
  MAX_NAME_LENGTH,
  riderWeightKgSchema,
} from '@/lib/contracts/inputs';
import { BIKE_TYPES } from '@/types/profile';

export const getProfilePath = (uid: string) => `profiles/${uid}`;

export const getRecordsPath = (uid: string, kind: 'ride' | 'climb') =>
  `${getProfilePath(uid)}/${kind}s`;

export const getFixBatchesPath = (uid: string, rideId: string) =>
  `${getRecordsPath(uid, 'ride')}/${rideId}/fixBatches`;

/** Creates the caller's profile document, unless it exists or the Auth user has been deleted. */
export const createProfile = {
  name: 'createProfile',
  input: emptySchema,
  output: emptySchema,
} satisfies Callable;

const createRangeSchema = (limit: number) =>
  z.number().check(z.gte(-limit), z.lte(limit));

const nameSchema = z
  .string()
  .check(z.minLength(1), z.maxLength(MAX_NAME_LENGTH));
const timeSchema = createRangeSchema(8.64e15);
const latLonSchema = z.object({
  lat: createRangeSchema(90),
  lon: createRangeSchema(180),
});

const setupSchema = z.object({
  riderWeightKg: z.nullable(riderWeightKgSchema),
  bikeWeightKg: bikeWeightKgSchema,
  bikeType: z.enum(BIKE_TYPES),
});

export const settingsSchema = z.extend(setupSchema, {
  units: z.nullable(z.enum(['metric', 'imperial'])),
});

export const profileDocumentSchema = z.object({
  profileId: idSchema,
  createdAt: timeSchema,
  revision: countSchema,
  recentCommitIds: z.array(z.string()),
  syncedAt: z.object({ seconds: z.int(), nanoseconds: z.int() }),
  /** Null until the first commit. Parsed separately, so that unreadable settings hold up no ride. */
  settings: z.unknown(),
});

/** The fields of a ride that can change after it is stored. */
export const rideEditsSchema = z.extend(setupSchema, {
  name: nameSchema,
  trimStartIdx: z.int(),
  trimEndIdx: z.int(),
  isExcluded: z.boolean(),
  ghostRideId: z.nullable(idSchema),
});

/** It holds no figures: each phone computes them from the fixes. */
export const rideDocumentSchema = z.extend(rideEditsSchema, {
  startedAt: timeSchema,
  endedAt: timeSchema,
  utcOffsetMinutes: createRangeSchema(24 * 60),
  fixCount: countSchema,
  eventEntryId: z.nullable(idSchema),
});

export const climbViewSchema = z.object({
  route: z.array(
    z.array(
      z.extend(latLonSchema, { distanceM: z.number(), gradePct: z.number() }),
    ),
  ),
  elevationSeries: z.nullable(
    z.object({
      distancesM: z.array(z.number()),
      values: z.array(z.nullable(z.number())),
    }),
  ),
});

export const climbDocumentSchema = z.object({
  name: nameSchema,
  geometry: z.object({
    start: latLonSchema,
    end: latLonSchema,
    lengthM: z.number().check(z.positive()),
    gainM: z.number(),
  }),
  // JSON, because a document cannot hold an array of arrays. Parsing throws if it is malformed.
  view: z.pipe(
    z.pipe(
      z.string(),
      z.transform((json): unknown => JSON.parse(json)),
    ),
    climbViewSchema,
  ),
});

export type ProfileDocument = z.output<typeof profileDocumentSchema>;
export type RideEdits = z.output<typeof rideEditsSchema>;
export type RideDocument = z.output<typeof rideDocumentSchema>;
export type ClimbDocument = z.output<typeof climbDocumentSchema>;
