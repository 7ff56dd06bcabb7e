import type { Units } from '@/types/profile';

export const METRES_PER_MILE = 1609.344;

export const SPLIT_LENGTH_M: Record<Units, number> = {
  metric: 1000,
  imperial: METRES_PER_MILE,
};
