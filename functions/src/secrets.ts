import {
  createHash,
  randomBytes,
  randomInt,
  timingSafeEqual,
} from 'node:crypto';

import {
  TEAM_CODE_ALPHABET,
  TEAM_CODE_LENGTH,
} from '@/lib/contracts/spectatorCalls';

/** 128 random bits. Hex, because chat apps cut or restyle links at `-` and `_`. */
export function generateToken(): string {
  return randomBytes(16).toString('hex');
}

export function generateTeamCode(): string {
  return Array.from(
    { length: TEAM_CODE_LENGTH },
    () => TEAM_CODE_ALPHABET[randomInt(TEAM_CODE_ALPHABET.length)],
  ).join('');
}

export function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

export function isSameSecret(
  candidate: string | null | undefined,
  secret: string,
): boolean {
  return timingSafeEqual(hashText(candidate ?? ''), hashText(secret));
}
