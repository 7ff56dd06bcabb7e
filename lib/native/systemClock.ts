import type { Clock } from '@/types/services';

export const systemClock: Clock = {
  now: () => Date.now(),
  // getTimezoneOffset counts minutes west of UTC. Unary minus would give -0 for UTC.
  getUtcOffsetMinutes: (epochMs) => 0 - new Date(epochMs).getTimezoneOffset(),
};
