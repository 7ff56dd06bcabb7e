import {
  createAccountService,
  type AccountService,
} from '@/lib/account/accountService';
import { createBackupService } from '@/lib/backup/backupService';
import { createDatabase } from '@/lib/database/database';
import { observeTransactions } from '@/lib/database/observeTransactions';
import {
  createProfileRepository,
  type ProfileRepository,
} from '@/lib/database/profileRepository';
import {
  createRideRepository,
  type RideRepository,
} from '@/lib/database/rideRepository';
import {
  createGhostService,
  type GhostService,
} from '@/lib/ghost/ghostService';
import {
  createHealthService,
  type HealthService,
} from '@/lib/health/healthService';
import { createEventService, type EventService } from '@/lib/live/eventService';
import { createUploader, type Uploader } from '@/lib/live/uploader';
import { createTrainingLog, type TrainingLog } from '@/lib/log/trainingLog';
import { createRecorder, type Recorder } from '@/lib/recording/recorder';
import { notifyOnWriteFailure } from '@/lib/recording/writeFailureAlert';
import {
  createSensorService,
  type SensorService,
} from '@/lib/sensors/sensorService';
import {
  createTransferService,
  type TransferService,
} from '@/lib/transfer/transferService';
import type { BackupService } from '@/types/backup';
import type { Adapters } from '@/types/services';

export type Services = Adapters & {
  recorder: Recorder;
  rides: RideRepository;
  profile: ProfileRepository;
  log: TrainingLog;
  sensors: SensorService;
  transfer: TransferService;
  ghosts: GhostService;
  uploader: Uploader;
  events: EventService;
  health: HealthService;
  backup: BackupService;
  account: AccountService;
};

/** Does no I/O, so an entry point can call it at module scope. */
export function createServices(
  adapters: Adapters,
  { vacuumDatabase, ...unobservedDatabase } = createDatabase(
    adapters.openConnection,
  ),
): Services {
  const backup = createBackupService(unobservedDatabase, adapters);
  const database = observeTransactions(
    unobservedDatabase,
    backup.scheduleChangeCheck,
  );
  const sensors = createSensorService(database, adapters);
  const recorder = createRecorder(database, sensors, adapters);
  const uploader = createUploader(database, recorder, adapters);
  const transfer = createTransferService(database, adapters);
  notifyOnWriteFailure(recorder, adapters.notifier);
  return {
    ...adapters,
    recorder,
    sensors,
    ghosts: createGhostService(database),
    uploader,
    events: createEventService(database, uploader, adapters),
    rides: createRideRepository(database, adapters),
    profile: createProfileRepository(database, adapters),
    transfer,
    backup,
    health: createHealthService(database, adapters),
    account: createAccountService(
      database,
      { backup, uploader, sensors, transfer, vacuumDatabase },
      adapters,
    ),
    log: createTrainingLog(database, adapters),
  };
}
