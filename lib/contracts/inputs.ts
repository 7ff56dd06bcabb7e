import { z } from 'zod';

import { removeLoneSurrogates } from '@/lib/contracts/typedText';

export const MAX_NAME_LENGTH = 120;

/** A letter, digit, punctuation mark or symbol, other than the Hangul fillers and the blank Braille cell. */
const VISIBLE_CHARACTER =
  /(?![\u115f\u1160\u2800\u3164\uffa0])[\p{L}\p{N}\p{P}\p{S}]/u;

const createNameSchema = (noun: string) =>
  z
    .string()
    .overwrite((name) => removeLoneSurrogates(name).replace(/\s+/g, ' ').trim())
    .regex(VISIBLE_CHARACTER, `Give the ${noun} a name.`)
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

export const rideNameSchema = createNameSchema('ride');
export const climbNameSchema = createNameSchema('climb');

export const riderWeightKgSchema = z.number().min(15).max(300);

export const bikeWeightKgSchema = z.number().min(2).max(150);
