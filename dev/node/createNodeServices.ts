import { randomUUID } from 'node:crypto';

import { createFakeSignInProviders } from '@/dev/fakes/createFakeSignInProviders';
import { createNodeFileAdapters } from '@/dev/fakes/createNodeFileAdapters';
import { FakeBluetoothService } from '@/dev/fakes/FakeBluetoothService';
import { FakeHealthStore } from '@/dev/fakes/FakeHealthStore';
import { FakeLocationService } from '@/dev/fakes/FakeLocationService';
import { FakeNetworkService } from '@/dev/fakes/FakeNetworkService';
import { FakeShareService } from '@/dev/fakes/FakeShareService';
import { InMemoryNotifier } from '@/dev/fakes/InMemoryNotifier';
import { SimulatedClock } from '@/dev/fakes/SimulatedClock';
import { createDevServices } from '@/dev/history/createDevServices';
import { openNodeConnection } from '@/dev/node/openNodeConnection';
import type { Adapters } from '@/types/services';

interface NodeServicesOptions extends Partial<
  Pick<Adapters, 'openConnection' | 'backend'>
> {
  /** In memory by default. */
  databasePath?: string;
}

/** The app's services over real SQLite, for tests, benchmarks and the command line. */
export function createNodeServices({
  databasePath,
  openConnection = () => openNodeConnection(databasePath),
  backend = null,
}: NodeServicesOptions = {}) {
  const fakes = {
    ...createNodeFileAdapters(),
    clock: new SimulatedClock(Date.now()),
    location: new FakeLocationService(),
    bluetooth: new FakeBluetoothService(),
    signInProviders: createFakeSignInProviders(),
    healthStore: new FakeHealthStore(),
    notifier: new InMemoryNotifier(),
    share: new FakeShareService(),
    network: new FakeNetworkService(),
  };
  const services = createDevServices({
    ...fakes,
    backend,
    openConnection,
    createId: randomUUID,
    RouteMap: () => null,
  });
  fakes.location.setTaskHandler(services.recorder.handleLocations);
  return { services, ...fakes };
}
