import { useSyncExternalStore } from 'react';

import type { World, WorldState } from '@/dev/simulator/World';

/** Renders on every clock tick. Controls use useWorldField, since a render can reset an open menu. */
export function useWorld(world: World): WorldState {
  return useSyncExternalStore(world.subscribe, () => world.state);
}

/** The `value` and `onChange` props of a control that edits one field of the world. */
export function useWorldField<Key extends keyof WorldState>(
  world: World,
  key: Key,
) {
  return {
    value: useSyncExternalStore(world.subscribe, () => world.state[key]),
    onChange: (value: WorldState[Key]) => world.update({ [key]: value }),
  };
}
