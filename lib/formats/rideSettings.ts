import { z } from 'zod';

import { MIN_TRIM_SPAN } from '@/lib/analysis/trimRange';
import {
  bikeWeightKgSchema,
  riderWeightKgSchema,
} from '@/lib/contracts/inputs';
import { MAX_UTC_OFFSET_MINUTES } from '@/lib/formats/limits';
import type { FileTrack } from '@/lib/formats/trackFile';
import type { PortableRide } from '@/types/files';
import { BIKE_TYPES } from '@/types/profile';

const numberSchema = z.string().min(1).transform(Number);

const utcOffsetSchema = z.object({
  utcOffsetMinutes: numberSchema.pipe(
    z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  ),
});

const setupSchema = z.object({
  riderWeightKg: numberSchema
    .pipe(riderWeightKgSchema)
    .nullable()
    .default(null),
  bikeWeightKg: numberSchema.pipe(bikeWeightKgSchema),
  bikeType: z.enum(BIKE_TYPES),
});

const trimRangeSchema = z
  .object({
    trimStartIdx: numberSchema.pipe(z.int().min(0)),
    trimEndIdx: numberSchema.pipe(z.int()),
  })
  .refine((range) => range.trimEndIdx - range.trimStartIdx >= MIN_TRIM_SPAN);

/** Reads the `rideSettings` element of `writeGpx`. A setting with an invalid value is left out. */
export function parseRideSettings(
  attributes: NonNullable<FileTrack['settingsAttributes']>,
  fixCount: number,
): Partial<PortableRide> {
  const trimRange = trimRangeSchema.safeParse(attributes).data;
  // An editor that adds or removes points invalidates the indexes.
  const isTrimValid =
    trimRange &&
    Number(attributes.fixCount) === fixCount &&
    trimRange.trimEndIdx < fixCount;
  return {
    ...utcOffsetSchema.safeParse(attributes).data,
    setup: setupSchema.safeParse(attributes).data,
    trimRange: isTrimValid ? trimRange : undefined,
    isExcluded: attributes.isExcluded === 'true',
  };
}
