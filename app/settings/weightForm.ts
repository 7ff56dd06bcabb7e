import {
  bikeWeightKgSchema,
  riderWeightKgSchema,
} from '@/lib/contracts/inputs';
import { QUANTITIES } from '@/lib/text/quantities';
import { createWeightInputSchema } from '@/lib/text/weightInput';
import type { Units } from '@/types/profile';

export const WEIGHT_FIELDS = {
  riderWeightKg: {
    title: 'Your weight',
    icon: 'scale-bathroom',
    weightKgSchema: riderWeightKgSchema,
  },
  bikeWeightKg: {
    title: 'Bike weight',
    icon: 'weight',
    weightKgSchema: bikeWeightKgSchema,
  },
} as const;

export type WeightKey = keyof typeof WEIGHT_FIELDS;

export function getWeightFormProps(key: WeightKey, units: Units) {
  const { title, weightKgSchema } = WEIGHT_FIELDS[key];
  return {
    field: {
      label: `${title} (${QUANTITIES.weight[units].unit})`,
      inputMode: 'decimal',
    } as const,
    schema: createWeightInputSchema(weightKgSchema, units),
  };
}
