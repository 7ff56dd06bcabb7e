import type { LiveStats } from '@/types/report';
import type { ActiveRide } from '@/types/ride';

export const SIGNAL_TIMEOUT_MS = 15_000;

export type LiveState = 'recording' | 'autoPaused' | 'paused' | 'noSignal';

/** What Live Ride shows at `nowMs`: the elapsed clock runs between fixes, and an old speed or grade is withheld. */
export function getLiveDisplay(
  ride: ActiveRide,
  nowMs: number,
): { state: LiveState; stats: LiveStats } {
  const withheldStats = { speedMps: null, gradePct: null };
  if (ride.status === 'paused')
    return { state: 'paused', stats: { ...ride.stats, ...withheldStats } };

  const isAwaitingFirstFix =
    ride.lastFixAt === null || ride.lastFixAt < ride.resumedAt;
  const fixAgeMs = Math.max(
    0,
    nowMs - Math.max(ride.lastFixAt ?? 0, ride.resumedAt),
  );
  const elapsedTimeS =
    ride.stats.elapsedTimeS +
    (isAwaitingFirstFix ? 0 : Math.floor(fixAgeMs / 1000));
  if (fixAgeMs > SIGNAL_TIMEOUT_MS)
    return {
      state: 'noSignal',
      stats: { ...ride.stats, ...withheldStats, elapsedTimeS },
    };
  if (isAwaitingFirstFix)
    return { state: 'recording', stats: { ...ride.stats, ...withheldStats } };
  return {
    state: ride.stats.isAutoPaused ? 'autoPaused' : 'recording',
    stats: { ...ride.stats, elapsedTimeS },
  };
}
