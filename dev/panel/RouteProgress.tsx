import { useWorld } from '@/dev/panel/useWorld';
import type { Simulator } from '@/dev/simulator/startSimulator';
import { formatStopwatch } from '@/lib/text/time';

const PHASE_LABELS = {
  waiting: 'At the start. Press Start.',
  riding: 'Riding',
  finished: 'Route finished. Stop the ride.',
};

export function RouteProgress({ simulator }: { simulator: Simulator }) {
  useWorld(simulator.world);
  const { phase, positionMs, durationMs } = simulator.playback.getStatus();
  return (
    <>
      <progress
        aria-label="Route progress"
        value={positionMs}
        max={durationMs}
      />
      <div className="progress-caption">
        <output aria-label="Playback status">{PHASE_LABELS[phase]}</output>
        <span>
          {formatStopwatch(positionMs / 1000)} /{' '}
          {formatStopwatch(durationMs / 1000)}
        </span>
      </div>
    </>
  );
}
