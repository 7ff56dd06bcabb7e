import type { LiveStats } from '@/types/report';
import type { ActiveRide } from '@/types/ride';

export const SIGNAL_TIMEOUT_MS = 15_000;

export type RecordingState =
  'recording' | 'autoPaused' | 'paused' | 'noSignal' | 'notSaving';

function getRecordingState(ride: ActiveRide, nowMs: number): RecordingState {
  if (ride.status === 'paused') return 'paused';
  if (ride.hasWriteFailure) return 'notSaving';
  const silenceMs =
    nowMs -
    Math.max(ride.statsUpdatedAt ?? ride.lastFixAt ?? 0, ride.resumedAt);
  if (silenceMs > SIGNAL_TIMEOUT_MS) return 'noSignal';
  return ride.stats.isAutoPaused ? 'autoPaused' : 'recording';
}

/** What Live Ride shows at `nowMs`. Elapsed time is a stopwatch that needs no signal; an old speed or grade is withheld. */
export function getLiveDisplay(
  ride: ActiveRide,
  nowMs: number,
): { state: RecordingState; stats: LiveStats } {
  const state = getRecordingState(ride, nowMs);
  const runningMs =
    state === 'paused'
      ? 0
      : Math.max(nowMs, ride.lastFixAt ?? 0, ride.resumedAt) - ride.resumedAt;
  const stats = {
    ...ride.stats,
    elapsedTimeS: Math.floor((ride.elapsedAtPauseMs + runningMs) / 1000),
  };
  const isCurrent =
    (state === 'recording' || state === 'autoPaused') &&
    (ride.statsUpdatedAt ?? 0) > ride.resumedAt;
  return {
    state,
    stats: isCurrent ? stats : { ...stats, speedMps: null, gradePct: null },
  };
}
