import { str as computeCrc } from 'crc-32';

import { createRandom } from '@/dev/routes/random';

export function createSeededRandom(seedText) {
  const getFraction = createRandom(computeCrc(seedText));
  /** Both ends are included. */
  const pickInteger = (min, max) =>
    min + Math.floor(getFraction() * (max - min + 1));
  return {
    pickInteger,
    pickItem: (items) => items[pickInteger(0, items.length - 1)],
    pickBoolean: (probability = 0.5) => getFraction() < probability,
    /** From 1 to `max`, with each order of magnitude equally likely. */
    pickSize: (max) => Math.round(max ** getFraction()),
    pickSeed: () => String(getFraction()),
  };
}
