import { browserFileAdapters } from '@/dev/fakes/browserFiles';
import { FakeLocationService } from '@/dev/fakes/FakeLocationService';
import { FakeNetworkService } from '@/dev/fakes/FakeNetworkService';
import { FakeShareService } from '@/dev/fakes/FakeShareService';
import { InMemoryNotifier } from '@/dev/fakes/InMemoryNotifier';
import { SimulatedClock } from '@/dev/fakes/SimulatedClock';
import { limitStorage } from '@/dev/simulator/limitStorage';
import type { World } from '@/dev/simulator/World';
import { createServices } from '@/lib/services';
import type { Adapters } from '@/types/services';

/** Creates the app's services over stand-ins that follow `world`. */
export function createDevice(
  world: World,
  adapters: Pick<
    Adapters,
    'openConnection' | 'createId' | 'RouteMap' | 'backend'
  >,
) {
  const clock = new SimulatedClock(world.state.nowMs);
  const location: FakeLocationService = new FakeLocationService({
    onChange: () =>
      world.update({ ...location.access, isUpdating: location.isUpdating }),
    onOpenSettings: () => world.update({ isSettingsOpen: true }),
  });
  const network = new FakeNetworkService();

  function applyWorldState(): void {
    const { state } = world;
    const { permission, isPrecise, isServiceEnabled } = state;
    clock.setTime(state.nowMs);
    location.access = { permission, isPrecise, isServiceEnabled };
    location.promptResult = state.promptResult;
    location.isUpdating = state.isUpdating;
    location.isLocked = state.isLocked;
    network.setConnected(state.isOnline);
  }
  applyWorldState();
  world.subscribe(applyWorldState);

  const services = createServices({
    ...adapters,
    ...browserFileAdapters,
    clock,
    location,
    network,
    share: new FakeShareService((sharedLink) => world.update({ sharedLink })),
    notifier: new InMemoryNotifier((message) => {
      const { notifications, nowMs } = world.state;
      world.update({
        notifications: [...notifications, { message, sentAt: nowMs }],
      });
    }),
    openConnection: async () =>
      limitStorage(
        await adapters.openConnection(),
        () => world.state.isStorageFull,
      ),
  });
  location.setTaskHandler(services.recorder.handleLocations);
  return { services, location };
}
