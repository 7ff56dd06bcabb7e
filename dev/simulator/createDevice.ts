import { browserFileAdapters } from '@/dev/fakes/browserFiles';
import { createFakeSignInProviders } from '@/dev/fakes/createFakeSignInProviders';
import { FakeBluetoothService } from '@/dev/fakes/FakeBluetoothService';
import { FakeHealthStore } from '@/dev/fakes/FakeHealthStore';
import { FakeLocationService } from '@/dev/fakes/FakeLocationService';
import { FakeNetworkService } from '@/dev/fakes/FakeNetworkService';
import { FakeShareService } from '@/dev/fakes/FakeShareService';
import { InMemoryNotifier } from '@/dev/fakes/InMemoryNotifier';
import { SimulatedClock } from '@/dev/fakes/SimulatedClock';
import { createDevServices } from '@/dev/history/createDevServices';
import { limitStorage } from '@/dev/simulator/limitStorage';
import { RESTING_STATE } from '@/dev/simulator/riderBody';
import type { World } from '@/dev/simulator/World';
import type { Adapters } from '@/types/services';

const MAX_SENSOR_BACKLOG_MS = 10 * 60_000;

/** Creates the app's services over stand-ins that follow `world`. */
export function createDevice(
  world: World,
  adapters: Pick<
    Adapters,
    'openConnection' | 'createId' | 'RouteMap' | 'backend'
  >,
) {
  const clock = new SimulatedClock(world.state.nowMs);
  const onOpenSettings = () => world.update({ isSettingsOpen: true });
  const location: FakeLocationService = new FakeLocationService({
    onChange: () =>
      world.update({ ...location.access, isUpdating: location.isUpdating }),
    onOpenSettings,
  });
  const network = new FakeNetworkService();
  const bluetooth = new FakeBluetoothService(onOpenSettings);
  const rider = { getBodyState: (_epochMs: number) => RESTING_STATE };

  /** Sends the packets of each simulated second up to `nowMs`, with the clock at that second. */
  function playSensors(nowMs: number): void {
    const fromMs = Math.max(clock.now(), nowMs - MAX_SENSOR_BACKLOG_MS);
    for (
      let second = Math.floor(fromMs / 1000) + 1;
      bluetooth.isInUse && second * 1000 <= nowMs;
      second++
    ) {
      clock.setTime(second * 1000);
      const { heartRateBpm, cadenceRpm } = rider.getBodyState(second * 1000);
      bluetooth.sendPackets(heartRateBpm, cadenceRpm);
    }
  }

  function applyWorldState(): void {
    const { state } = world;
    const { permission, isPrecise, isServiceEnabled } = state;
    bluetooth.setEnvironment(state);
    playSensors(state.nowMs);
    clock.setTime(state.nowMs);
    location.access = { permission, isPrecise, isServiceEnabled };
    location.promptResult = state.promptResult;
    location.isUpdating = state.isUpdating;
    location.isLocked = state.isLocked;
    network.setConnected(state.isOnline);
  }
  applyWorldState();
  world.subscribe(applyWorldState);

  const services = createDevServices({
    ...adapters,
    ...browserFileAdapters,
    clock,
    location,
    network,
    bluetooth,
    healthStore: new FakeHealthStore(world, onOpenSettings),
    signInProviders: createFakeSignInProviders(() => world.state),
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
  return { services, location, rider };
}
