import {
  DEFAULT_SIGN_IN_ENVIRONMENT,
  type SignInEnvironment,
} from '@/dev/fakes/createFakeSignInProviders';
import type { BluetoothEnvironment } from '@/dev/fakes/FakeBluetoothService';
import {
  DEFAULT_HEALTH_ENVIRONMENT,
  type HealthEnvironment,
} from '@/dev/fakes/FakeHealthStore';
import type { SharedLink } from '@/dev/fakes/FakeShareService';
import type { BuiltInRouteId } from '@/dev/routes/builtInRoutes';
import type { GpsQuality } from '@/dev/simulator/gpsQuality';
import { createEmitter } from '@/lib/async/emitter';
import type { LocationAccess } from '@/types/location';

interface RideProgress {
  rideId: string;
  eventEntryId: string | null;
  /** The time of offsetMs 0. */
  startedAt: number;
  stepIndex: number;
}

/** Everything outside the app. It is JSON-safe, and survives when the app is killed. */
export interface WorldState
  extends
    LocationAccess,
    BluetoothEnvironment,
    SignInEnvironment,
    HealthEnvironment {
  /** Simulated time, in epoch milliseconds. */
  nowMs: number;
  routeId: BuiltInRouteId;
  /** Scales the speed on a built-in route, so that there is a ghost to beat. */
  speedFactor: number;
  /** A loaded file, which is played in place of routeId. */
  fileName: string | null;
  /** Null while the rider waits at the start. */
  progress: RideProgress | null;
  /** An event ride that was stopped short of the finish. The entry's next ride starts there. */
  interruptedProgress: RideProgress | null;
  playbackRate: number;
  isFrozen: boolean;
  promptResult: Exclude<LocationAccess['permission'], 'undetermined'>;
  gpsQuality: GpsQuality;
  isUpdating: boolean;
  /** The app has asked for the system settings. */
  isSettingsOpen: boolean;
  isLocked: boolean;
  isOnline: boolean;
  isStorageFull: boolean;
  frameWidth: 320 | 390 | 430;
  /** Shown in the share sheet. */
  sharedLink: SharedLink | null;
  notifications: { message: string; sentAt: number }[];
}

const DEFAULT_STATE: Omit<WorldState, 'nowMs'> = {
  ...DEFAULT_SIGN_IN_ENVIRONMENT,
  ...DEFAULT_HEALTH_ENVIRONMENT,
  routeId: 'hilly-loop',
  speedFactor: 1,
  fileName: null,
  progress: null,
  interruptedProgress: null,
  playbackRate: 50,
  isFrozen: false,
  permission: 'always',
  promptResult: 'always',
  isPrecise: true,
  isServiceEnabled: true,
  gpsQuality: 'good',
  bluetoothState: 'ready',
  isHeartRateInRange: true,
  isCadenceInRange: true,
  isUpdating: false,
  isSettingsOpen: false,
  isLocked: false,
  isOnline: true,
  isStorageFull: false,
  frameWidth: 390,
  sharedLink: null,
  notifications: [],
};

export class World {
  state: WorldState;
  private readonly emitter = createEmitter();

  constructor(initialState: Partial<WorldState>) {
    this.state = { ...DEFAULT_STATE, nowMs: Date.now(), ...initialState };
  }

  update(changes: Partial<WorldState>): void {
    this.state = { ...this.state, ...changes };
    this.emitter.emit();
  }

  subscribe = this.emitter.subscribe;
}
