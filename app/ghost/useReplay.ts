import { useEffect, useState } from 'react';

const REPLAY_DURATION_MS = 20_000;
const FRAME_INTERVAL_MS = 40;

/** A position from 0 to 1 that advances while playing. */
export function useReplay() {
  const [{ fraction, isPlaying }, setReplay] = useState({
    fraction: 0,
    isPlaying: false,
  });

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => {
      setReplay((replay) => {
        const nextFraction = Math.min(
          1,
          replay.fraction + FRAME_INTERVAL_MS / REPLAY_DURATION_MS,
        );
        return {
          fraction: nextFraction,
          isPlaying: replay.isPlaying && nextFraction < 1,
        };
      });
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);

  return {
    fraction,
    isPlaying,
    seekToFraction: (nextFraction: number) =>
      setReplay({ fraction: nextFraction, isPlaying: false }),
    togglePlayback: () =>
      setReplay({
        fraction: fraction < 1 ? fraction : 0,
        isPlaying: !isPlaying,
      }),
  };
}
