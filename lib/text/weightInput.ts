import { z } from 'zod';

import { parseDecimal } from '@/lib/text/parseDecimal';
import { QUANTITIES } from '@/lib/text/quantities';
import type { Units } from '@/types/profile';

const UNIT_SUFFIXES: [Units, RegExp][] = [
  ['metric', /(kgs?|kilos?|kilograms?)\.?\s*$/i],
  ['imperial', /(lbs?|pounds?)\.?\s*$/i],
];

/** A typed unit wins over `defaultUnits`, so "160 lb" is never read as 160 kg. */
function parseWeightKg(text: string, defaultUnits: Units): number | null {
  const [units, suffix] = UNIT_SUFFIXES.find(([, pattern]) =>
    pattern.test(text),
  ) ?? [defaultUnits, ''];
  const value = parseDecimal(text.replace(suffix, ''));
  return value === null ? null : value / QUANTITIES.weight[units].factor;
}

/** Turns typed text into kilograms within the bounds of `weightKgSchema`, with messages in the rider's units. */
export function createWeightInputSchema(
  weightKgSchema: z.ZodNumber,
  units: Units,
) {
  const { factor, unit } = QUANTITIES.weight[units];
  const min = Math.ceil((weightKgSchema.minValue ?? 0) * factor);
  const max = Math.floor((weightKgSchema.maxValue ?? Infinity) * factor);
  return z
    .string()
    .transform((text) => parseWeightKg(text, units))
    .pipe(
      z
        .number(`Enter the weight as a number, in ${unit}.`)
        .refine(
          (weightKg) => weightKgSchema.safeParse(weightKg).success,
          `Enter a weight between ${min} and ${max} ${unit}.`,
        ),
    );
}
