import * as z from 'zod/mini';

import { normalizeDigits } from '@/lib/text/parseDecimal';

/** Drops the case, width, spaces, dashes and invisible characters of a typed or pasted code. */
export function normalizeCode(text: string): string {
  return normalizeDigits(text)
    .replace(/[\s\u200b-\u2015\u2060-]/g, '')
    .toUpperCase();
}

/** Half of a surrogate pair is not valid UTF-8, so Firestore refuses it. */
export const removeLoneSurrogates = (text: string) =>
  text.replace(/[\ud800-\udfff]/gu, '');

/** One trimmed line of text, which may be empty. */
export function createLineSchema(maxLength: number) {
  return z.string().check(
    z.overwrite((text) =>
      removeLoneSurrogates(text)
        .normalize('NFC')
        .replace(/[\s\u0000-\u001f]+/g, ' ')
        .trim(),
    ),
    z.maxLength(maxLength, `Use at most ${maxLength} characters.`),
  );
}
