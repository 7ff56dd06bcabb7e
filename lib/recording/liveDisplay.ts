import type { LiveStats } from '@/types/report';
import type { ActiveRide } from '@/types/ride';

export const SIGNAL_TIMEOUT_MS = 15_000;

export type LiveState = 'recording' | 'autoPaused' | 'paused' | 'noSignal';

/** What Live Ride shows at `nowMs`: the elapsed clock runs between fixes, and an old speed or grade is withheld. */
export function getLiveDisplay(
  ride: ActiveRide,
  nowMs: number,
): { state: LiveState; stats: LiveStats } {
  const { stats, statsUpdatedAt, resumedAt } = ride;
  const withheldStats = { ...stats, speedMps: null, gradePct: null };
  if (ride.status === 'paused')
    return { state: 'paused', stats: withheldStats };

  if (statsUpdatedAt === null || statsUpdatedAt <= resumedAt) {
    const hasTimedOut =
      nowMs - Math.max(ride.lastFixAt ?? 0, resumedAt) > SIGNAL_TIMEOUT_MS;
    return {
      state: hasTimedOut ? 'noSignal' : 'recording',
      stats: withheldStats,
    };
  }

  const statsAgeMs = Math.max(0, nowMs - statsUpdatedAt);
  const elapsedTimeS = stats.elapsedTimeS + Math.floor(statsAgeMs / 1000);
  if (statsAgeMs > SIGNAL_TIMEOUT_MS) {
    return { state: 'noSignal', stats: { ...withheldStats, elapsedTimeS } };
  }
  return {
    state: stats.isAutoPaused ? 'autoPaused' : 'recording',
    stats: { ...stats, elapsedTimeS },
  };
}
