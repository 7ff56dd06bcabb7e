import { randomUUID } from 'node:crypto';

import { FakeLocationService } from '@/dev/fakes/FakeLocationService';
import { SimulatedClock } from '@/dev/fakes/SimulatedClock';
import { openNodeConnection } from '@/dev/node/openNodeConnection';
import { createServices } from '@/lib/services';
import type { Adapters } from '@/types/services';

interface NodeServicesOptions extends Partial<
  Pick<Adapters, 'openConnection'>
> {
  /** In memory by default. */
  databasePath?: string;
}

/** The app's services over real SQLite, for tests, benchmarks and the command line. */
export function createNodeServices({
  databasePath,
  openConnection = () => openNodeConnection(databasePath),
}: NodeServicesOptions = {}) {
  const clock = new SimulatedClock(Date.now());
  const location = new FakeLocationService();
  const services = createServices({
    clock,
    location,
    openConnection,
    createId: randomUUID,
    RouteMap: () => null,
  });
  location.setTaskHandler(services.recorder.handleLocations);
  return { services, clock, location };
}
