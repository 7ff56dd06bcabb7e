import { createDatabase } from '@/lib/database/database';
import {
  createProfileRepository,
  type ProfileRepository,
} from '@/lib/database/profileRepository';
import {
  createRideRepository,
  type RideRepository,
} from '@/lib/database/rideRepository';
import { createEventService, type EventService } from '@/lib/live/eventService';
import { createUploader, type Uploader } from '@/lib/live/uploader';
import { createTrainingLog, type TrainingLog } from '@/lib/log/trainingLog';
import { createRecorder, type Recorder } from '@/lib/recording/recorder';
import type { Adapters } from '@/types/services';

export type Services = Adapters & {
  recorder: Recorder;
  rides: RideRepository;
  profile: ProfileRepository;
  log: TrainingLog;
  uploader: Uploader;
  events: EventService;
};

/** Does no I/O, so an entry point can call it at module scope. */
export function createServices(adapters: Adapters): Services {
  const database = createDatabase(adapters.openConnection);
  const recorder = createRecorder(database, adapters);
  const uploader = createUploader(database, recorder, adapters);
  return {
    ...adapters,
    recorder,
    uploader,
    events: createEventService(database, uploader, adapters),
    rides: createRideRepository(database, adapters),
    profile: createProfileRepository(database, adapters),
    log: createTrainingLog(database, adapters),
  };
}
