import { createDatabase } from '@/lib/database/database';
import {
  createProfileRepository,
  type ProfileRepository,
} from '@/lib/database/profileRepository';
import {
  createRideRepository,
  type RideRepository,
} from '@/lib/database/rideRepository';
import { createRecorder, type Recorder } from '@/lib/recording/recorder';
import type { Adapters } from '@/types/services';

export type Services = Adapters & {
  recorder: Recorder;
  rides: RideRepository;
  profile: ProfileRepository;
};

/** Does no I/O, so an entry point can call it at module scope. */
export function createServices(adapters: Adapters): Services {
  const database = createDatabase(adapters.openConnection);
  return {
    ...adapters,
    recorder: createRecorder(database, adapters),
    rides: createRideRepository(database, adapters),
    profile: createProfileRepository(database, adapters),
  };
}
