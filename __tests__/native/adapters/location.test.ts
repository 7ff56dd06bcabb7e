import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { locationService } from '@/lib/native/locationService';
import {
  defineLocationTask,
  LOCATION_TASK_NAME,
} from '@/lib/native/locationTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const createResponse = (status, details = {}) => ({
  status,
  granted: status === 'granted',
  ...details,
});

function mockPermissions(foregroundStatus, backgroundStatus, details = {}) {
  const foreground = createResponse(foregroundStatus, details);
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(
    createResponse(backgroundStatus),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

describe('getAccess', () => {
  it.each([
    [
      'undetermined',
      'undetermined',
      { ios: { accuracy: 'reduced' } },
      'undetermined',
      true,
    ],
    ['denied', 'denied', { android: { accuracy: 'none' } }, 'denied', true],
    [
      'granted',
      'undetermined',
      { ios: { accuracy: 'full' } },
      'whenInUse',
      true,
    ],
    [
      'granted',
      'denied',
      { android: { accuracy: 'coarse' } },
      'whenInUse',
      false,
    ],
    ['granted', 'granted', { ios: { accuracy: 'reduced' } }, 'always', false],
    ['granted', 'granted', { android: { accuracy: 'fine' } }, 'always', true],
  ])(
    'maps foreground %s, background %s, %j',
    async (foreground, background, details, permission, isPrecise) => {
      mockPermissions(foreground, background, details);
      expect(await locationService.getAccess()).toEqual({
        permission,
        isPrecise,
        isServiceEnabled: true,
      });
    },
  );

  it('reports that location is off for the whole phone', async () => {
    mockPermissions('granted', 'granted');
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    expect((await locationService.getAccess()).isServiceEnabled).toBe(false);
  });
});

describe('requestAccess', () => {
  it('returns the level that follows the background prompt', async () => {
    mockPermissions('granted', 'undetermined');
    Location.requestBackgroundPermissionsAsync.mockImplementation(async () =>
      mockPermissions('granted', 'granted'),
    );
    expect((await locationService.requestAccess()).permission).toBe('always');
  });

  it('shows no background prompt after a refusal', async () => {
    mockPermissions('denied', 'undetermined');
    expect((await locationService.requestAccess()).permission).toBe('denied');
    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('openSettings', () => {
  it.each([
    ['ios', false, []],
    ['android', true, []],
    ['android', false, [['android.settings.LOCATION_SOURCE_SETTINGS']]],
  ])(
    'on %s with isServiceEnabled %p sends the intents %j',
    async (os, isServiceEnabled, intents) => {
      jest.replaceProperty(Platform, 'OS', os);
      Location.hasServicesEnabledAsync.mockResolvedValue(isServiceEnabled);
      await locationService.openSettings();
      expect(Linking.sendIntent.mock.calls).toEqual(intents);
      expect(Linking.openSettings).toHaveBeenCalledTimes(1 - intents.length);
    },
  );
});

describe('watchLocation', () => {
  it('subscribes the listener until the returned function is called', async () => {
    const [listener, remove] = [jest.fn(), jest.fn()];
    Location.watchPositionAsync.mockResolvedValue({ remove });
    const unsubscribe = await locationService.watchLocation(listener);
    expect(Location.watchPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
      listener,
    );
    expect(remove).not.toHaveBeenCalled();
    unsubscribe();
    expect(remove).toHaveBeenCalledTimes(1);
  });

  it('rejects without the permission', async () => {
    const error = new Error('Not authorized to use location services');
    Location.watchPositionAsync.mockRejectedValueOnce(error);
    await expect(locationService.watchLocation(jest.fn())).rejects.toBe(error);
  });
});

describe('startUpdates and stopUpdates', () => {
  it('asks for updates that continue at a standstill and in the background', async () => {
    await locationService.startUpdates();
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      LOCATION_TASK_NAME,
      expect.objectContaining({
        accuracy: Location.Accuracy.BestForNavigation,
        activityType: Location.ActivityType.Fitness,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: expect.objectContaining({
          killServiceOnDestroy: false,
        }),
      }),
    );
  });

  it('leaves a running task registered when Android refuses a restart', async () => {
    const error = Object.assign(
      new Error("Couldn't start the foreground service."),
      { code: 'ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED' },
    );
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    Location.startLocationUpdatesAsync.mockRejectedValue(error);
    await expect(locationService.startUpdates()).rejects.toBe(error);
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it.each([
    [true, [[LOCATION_TASK_NAME]]],
    [false, []],
  ])('with isRegistered %p stops %j', async (isRegistered, expectedCalls) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isRegistered);
    await locationService.stopUpdates();
    expect(Location.stopLocationUpdatesAsync.mock.calls).toEqual(expectedCalls);
  });
});

describe('defineLocationTask', () => {
  function executeTask(handler, body) {
    defineLocationTask(handler);
    const [[taskName, executor]] = defineTask.mock.calls;
    expect(taskName).toBe(LOCATION_TASK_NAME);
    return executor(body);
  }

  it('passes the batch to the handler and settles with it', async () => {
    const locations = [{ timestamp: 1 }, { timestamp: 2 }];
    const handler = jest.fn().mockRejectedValue(new Error('SQLITE_FULL'));
    await expect(
      executeTask(handler, { data: { locations }, error: null }),
    ).rejects.toThrow('SQLITE_FULL');
    expect(handler).toHaveBeenCalledWith(locations);
  });

  it.each([
    { data: null, error: { code: 0, message: 'kCLErrorDomain error 0' } },
    { data: {}, error: { code: 1, message: 'kCLErrorDomain error 1' } },
    { data: { locations: [] }, error: null },
  ])('does not call the handler for %j', async (body) => {
    const handler = jest.fn();
    await executeTask(handler, body);
    expect(handler).not.toHaveBeenCalled();
  });
});
