import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { BRAND } from '@/constants/themes';
import { LOCATION_TASK_NAME } from '@/lib/native/locationTask';
import type { LocationAccess, LocationService } from '@/types/location';

const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  // Fixes must continue at a standstill, or a stop cannot be told from a lost signal.
  distanceInterval: 0,
  // Android would otherwise ask for network positioning, and reject if the rider keeps GPS only.
  mayShowUserSettingsDialog: false,
};

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...FIX_OPTIONS,
  activityType: Location.ActivityType.Fitness,
  // The documented default is false, but the iOS implementation defaults to true.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Ride in progress',
    notificationBody: 'Tap to open Wheelwake.',
    notificationColor: BRAND.accent,
    killServiceOnDestroy: false,
  },
};

async function getPermissionLevel({
  granted,
  status,
}: Location.LocationPermissionResponse): Promise<LocationAccess['permission']> {
  if (!granted) {
    return status === Location.PermissionStatus.DENIED
      ? 'denied'
      : 'undetermined';
  }
  const background = await Location.getBackgroundPermissionsAsync();
  return background.granted ? 'always' : 'whenInUse';
}

async function getAccess(): Promise<LocationAccess> {
  const foreground = await Location.getForegroundPermissionsAsync();
  const isApproximate =
    foreground.ios?.accuracy === 'reduced' ||
    foreground.android?.accuracy === 'coarse';
  return {
    permission: await getPermissionLevel(foreground),
    isPrecise: !(foreground.granted && isApproximate),
    isServiceEnabled: await Location.hasServicesEnabledAsync(),
  };
}

export const locationService: LocationService = {
  getAccess,

  async requestAccess() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (granted) await Location.requestBackgroundPermissionsAsync();
    return getAccess();
  },

  async openSettings() {
    // Android's page for the app does not have the switch for the whole phone.
    if (
      Platform.OS === 'android' &&
      !(await Location.hasServicesEnabledAsync())
    ) {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await Linking.openSettings();
    }
  },

  async watchLocation(listener) {
    const subscription = await Location.watchPositionAsync(
      FIX_OPTIONS,
      listener,
    );
    return () => subscription.remove();
  },

  // Registering a registered task restarts its updates. Stopping it first would end the
  // recording if Android then refused to start the foreground service.
  startUpdates: () =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, TASK_OPTIONS),

  async stopUpdates() {
    // Stopping a task that is not registered rejects.
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },
};
