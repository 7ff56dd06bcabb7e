/** Returns a uniform value in [0, 1). */
export type Random = () => number;

/** Mulberry32: the same seed gives the same sequence in every JavaScript engine. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Smooth noise that starts at 0: white noise through two low-pass filters. */
export function createCorrelatedNoise(
  random: Random,
  standardDeviation: number,
  correlationSampleCount: number,
): () => number {
  const gain = 1 / correlationSampleCount;
  // Uniform noise has variance 1/12, and the two filters scale variance by about gain/4.
  const amplitude = standardDeviation * Math.sqrt(48 / gain);
  let intermediate = 0;
  let output = 0;
  return () => {
    intermediate += gain * ((random() - 0.5) * amplitude - intermediate);
    output += gain * (intermediate - output);
    return output;
  };
}
