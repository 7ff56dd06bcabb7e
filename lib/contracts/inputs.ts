import { z } from 'zod';

export const MAX_NAME_LENGTH = 120;

export const rideNameSchema = z
  .string()
  .overwrite((name) => name.replace(/\s+/g, ' ').trim())
  .min(1, 'Give the ride a name.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

export const riderWeightKgSchema = z.number().min(15).max(300);

export const bikeWeightKgSchema = z.number().min(2).max(150);
