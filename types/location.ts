/** A location as expo-location delivers it, with each platform's own markers for unknown values. */
export interface RawLocation {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    altitude: number | null;
    altitudeAccuracy: number | null;
    speed: number | null;
    accuracy: number | null;
  };
}

export interface LocationAccess {
  permission: 'undetermined' | 'denied' | 'whenInUse' | 'always';
  /** False when the rider granted approximate location only. */
  isPrecise: boolean;
  /** False when location is switched off for the whole phone. */
  isServiceEnabled: boolean;
}

export type LocationHandler = (locations: RawLocation[]) => Promise<void>;

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompts that are still possible, up to the "always" level. */
  requestAccess(): Promise<LocationAccess>;
  openSettings(): Promise<void>;
  /** Foreground watcher for the fix quality before a ride. Its locations are never recorded. */
  watchLocation(listener: (location: RawLocation) => void): Promise<() => void>;
  /** Starts, or restarts, delivery to the background task. */
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
}
