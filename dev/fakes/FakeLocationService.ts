import type {
  LocationAccess,
  LocationHandler,
  LocationService,
  RawLocation,
} from '@/types/location';

const APPROXIMATE_ACCURACY_M = 2000;
const APPROXIMATE_GRID_DEG = 0.02;

interface FakeLocationCallbacks {
  /** The app changed `access` or `isUpdating`. */
  onChange?(): void;
  onOpenSettings?(): void;
}

const snapToGrid = (degrees: number) =>
  Math.round(degrees / APPROXIMATE_GRID_DEG) * APPROXIMATE_GRID_DEG;

const reduceAccuracy = ({ timestamp, coords }: RawLocation): RawLocation => ({
  timestamp,
  coords: {
    latitude: snapToGrid(coords.latitude),
    longitude: snapToGrid(coords.longitude),
    accuracy: APPROXIMATE_ACCURACY_M,
    altitude: 0,
    altitudeAccuracy: -1,
    speed: -1,
  },
});

/** Applies a phone's permission and delivery rules to the locations that it is given. */
export class FakeLocationService implements LocationService {
  access: LocationAccess = {
    permission: 'always',
    isPrecise: true,
    isServiceEnabled: true,
  };
  /** The permission level that the system prompt grants. */
  promptResult: LocationAccess['permission'] = 'always';
  isUpdating = false;
  isLocked = false;

  private taskHandler: LocationHandler | null = null;
  private readonly watchers = new Set<(location: RawLocation) => void>();

  constructor(private readonly callbacks: FakeLocationCallbacks = {}) {}

  async getAccess(): Promise<LocationAccess> {
    return { ...this.access };
  }

  /** A phone prompts once. After that, only the system settings change the permission. */
  async requestAccess(): Promise<LocationAccess> {
    if (this.access.permission === 'undetermined') {
      this.access = { ...this.access, permission: this.promptResult };
      this.callbacks.onChange?.();
    }
    return this.getAccess();
  }

  async openSettings(): Promise<void> {
    this.callbacks.onOpenSettings?.();
  }

  async watchLocation(
    listener: (location: RawLocation) => void,
  ): Promise<() => void> {
    this.assertAvailable();
    this.watchers.add(listener);
    return () => void this.watchers.delete(listener);
  }

  async startUpdates(): Promise<void> {
    this.assertAvailable();
    this.isUpdating = true;
    this.callbacks.onChange?.();
  }

  async stopUpdates(): Promise<void> {
    this.isUpdating = false;
    this.callbacks.onChange?.();
  }

  /** The counterpart of `TaskManager.defineTask`. */
  setTaskHandler(handler: LocationHandler | null): void {
    this.taskHandler = handler;
  }

  /** Resolves when the background task has handled `locations`. */
  async deliverLocations(locations: RawLocation[]): Promise<void> {
    if (locations.length === 0 || !this.isAvailable()) return;
    if (this.isLocked && this.access.permission !== 'always') return;

    const delivered = this.access.isPrecise
      ? locations
      : locations.map(reduceAccuracy);
    if (!this.isLocked) {
      const newest = delivered[delivered.length - 1];
      this.watchers.forEach((watcher) => watcher(newest));
    }
    if (this.isUpdating) await this.taskHandler?.(delivered);
  }

  private isAvailable(): boolean {
    const { permission, isServiceEnabled } = this.access;
    return (
      isServiceEnabled &&
      (permission === 'always' || permission === 'whenInUse')
    );
  }

  private assertAvailable(): void {
    if (this.isAvailable()) return;
    const { permission, isServiceEnabled } = this.access;
    throw new Error(
      `Location is unavailable: permission is ${permission}, isServiceEnabled is ${isServiceEnabled}`,
    );
  }
}
