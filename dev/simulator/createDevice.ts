import { FakeLocationService } from '@/dev/fakes/FakeLocationService';
import { SimulatedClock } from '@/dev/fakes/SimulatedClock';
import { limitStorage } from '@/dev/simulator/limitStorage';
import type { World } from '@/dev/simulator/World';
import { createServices } from '@/lib/services';
import type { Adapters } from '@/types/services';

/** Creates the app's services over a clock, a location service and storage that follow `world`. */
export function createDevice(
  world: World,
  adapters: Omit<Adapters, 'clock' | 'location'>,
) {
  const clock = new SimulatedClock(world.state.nowMs);
  const location: FakeLocationService = new FakeLocationService({
    onChange: () =>
      world.update({ ...location.access, isUpdating: location.isUpdating }),
    onOpenSettings: () => world.update({ isSettingsOpen: true }),
  });

  function applyWorldState(): void {
    const { state } = world;
    const { permission, isPrecise, isServiceEnabled } = state;
    clock.setTime(state.nowMs);
    location.access = { permission, isPrecise, isServiceEnabled };
    location.promptResult = state.promptResult;
    location.isUpdating = state.isUpdating;
    location.isLocked = state.isLocked;
  }
  applyWorldState();
  world.subscribe(applyWorldState);

  const services = createServices({
    ...adapters,
    clock,
    location,
    openConnection: async () =>
      limitStorage(
        await adapters.openConnection(),
        () => world.state.isStorageFull,
      ),
  });
  location.setTaskHandler(services.recorder.handleLocations);
  return { services, location };
}
