import { useState, useSyncExternalStore, type ChangeEvent } from 'react';

import { Section, Select, Switch } from '@/dev/panel/controls';
import { useWorldField } from '@/dev/panel/useWorld';
import {
  BUILT_IN_ROUTES,
  type BuiltInRouteId,
} from '@/dev/routes/builtInRoutes';
import { MAX_EVENT_PLAYBACK_RATE } from '@/dev/simulator/Playback';
import type { Simulator } from '@/dev/simulator/startSimulator';

const PLAYBACK_RATES = [1, 2, 5, 10, 20, 50, 100, 200];
const ROUTE_OPTIONS = Object.entries(BUILT_IN_ROUTES).map(
  ([routeId, { label }]) => [routeId as BuiltInRouteId, label] as const,
);

export function RouteSection({ simulator }: { simulator: Simulator }) {
  const { world, playback } = simulator;
  const routeId = useWorldField(world, 'routeId').value;
  const speedFactor = useWorldField(world, 'speedFactor').value;
  const fileName = useWorldField(world, 'fileName').value;
  const playbackRate = useWorldField(world, 'playbackRate');
  const isEventRide = useSyncExternalStore(world.subscribe, () =>
    Boolean(world.state.progress?.eventEntryId),
  );
  const customRouteName = isEventRide ? 'Event course' : fileName;
  const maxRate = isEventRide ? MAX_EVENT_PLAYBACK_RATE : Infinity;
  const [fileError, setFileError] = useState<string | null>(null);
  const [isLoading, setIsLoading] = useState(false);
  const phase = useSyncExternalStore(
    world.subscribe,
    () => playback.getStatus().phase,
  );
  const isRouteFixed = isLoading || phase !== 'waiting';

  async function loadFile({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (!file) return;
    setFileError(null);
    setIsLoading(true);
    try {
      await simulator.loadFile(file);
    } catch (error) {
      setFileError(`Could not load ${file.name}: ${(error as Error).message}`);
    }
    // An unchanged value would fire no change event when the same file is chosen again.
    target.value = '';
    setIsLoading(false);
  }

  return (
    <Section
      title="Ride"
      hint="Press Start on the phone to ride this route."
      aria-busy={isLoading}
    >
      <Select<BuiltInRouteId | null>
        label="Route"
        value={customRouteName ? null : routeId}
        options={
          customRouteName
            ? [...ROUTE_OPTIONS, [null, customRouteName]]
            : ROUTE_OPTIONS
        }
        isDisabled={isRouteFixed}
        onChange={(selectedId) => {
          setFileError(null);
          if (selectedId) simulator.selectRoute(selectedId, speedFactor);
        }}
      />
      {!customRouteName && (
        <Select<number>
          label="Pace"
          value={speedFactor}
          options={[
            [0.95, '5 % slower'],
            [1, 'Normal'],
            [1.05, '5 % faster'],
          ]}
          isDisabled={isRouteFixed}
          onChange={(factor) => simulator.selectRoute(routeId, factor)}
        />
      )}
      <Select
        label="Playback speed"
        options={PLAYBACK_RATES.filter((rate) => rate <= maxRate).map(
          (rate) => [rate, `${rate}×`],
        )}
        value={Math.min(playbackRate.value, maxRate)}
        onChange={playbackRate.onChange}
      />
      <Switch label="Freeze time" {...useWorldField(world, 'isFrozen')} />
      <label className="button">
        Load a GPX, TCX, FIT or trace file
        <input
          type="file"
          accept=".gpx,.tcx,.fit,.gz,.jsonl"
          disabled={isRouteFixed}
          onChange={loadFile}
        />
      </label>
      {fileError && <p role="alert">{fileError}</p>}
    </Section>
  );
}
