import type { Playback } from '@/dev/simulator/Playback';

const TICK_INTERVAL_MS = 100;
/** Bounds a batch: if the app cannot keep up, simulated time slows down. */
const MAX_TICK_MS = 1000;

/** Advances `playback` with real time for as long as `shouldContinue` returns true. */
export async function runPlayback(
  playback: Playback,
  shouldContinue: () => boolean,
): Promise<void> {
  let previousTickAt = Math.round(performance.now());
  while (shouldContinue()) {
    const tickAt = Math.round(performance.now());
    await playback.advanceTime(Math.min(tickAt - previousTickAt, MAX_TICK_MS));
    previousTickAt = tickAt;
    await new Promise((resolve) => setTimeout(resolve, TICK_INTERVAL_MS));
  }
}
