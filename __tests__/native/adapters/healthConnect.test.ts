import { Linking, NativeModules } from 'react-native';
import { SdkAvailabilityStatus } from 'react-native-health-connect';

import { buildWorkout } from '@/__tests__/helpers/testWorkout';
import { healthConnectStore } from '@/lib/native/healthConnectStore';

// The library's JavaScript runs, with its checks. Only its Kotlin module is mocked.
jest.mock('react-native-health-connect', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.HealthConnect = {
    deleteRecordsByUuids: jest.fn(),
    getGrantedPermissions: jest.fn(),
    getSdkStatus: jest.fn(),
    initialize: jest.fn(),
    insertRecords: jest.fn(),
    openHealthConnectSettings: jest.fn(),
    requestPermission: jest.fn(),
  };
  const select = jest
    .spyOn(reactNative.Platform, 'select')
    .mockImplementation(({ android }) => android);
  const library = jest.requireActual('react-native-health-connect');
  select.mockRestore();
  return library;
});

const nativeModule = NativeModules.HealthConnect;
const PERMISSIONS = [
  'ExerciseSession',
  'ExerciseRoute',
  'Distance',
  'HeartRate',
].map((recordType) => ({ accessType: 'write', recordType }));
const createError = (code) => Object.assign(new Error(code), { code });

async function saveAndGetRecords(workout) {
  nativeModule.insertRecords.mockClear();
  await healthConnectStore.saveWorkout(workout);
  return nativeModule.insertRecords.mock.calls.flat(2);
}

beforeEach(() => {
  jest.resetAllMocks();
  nativeModule.getSdkStatus.mockResolvedValue(
    SdkAvailabilityStatus.SDK_AVAILABLE,
  );
  nativeModule.getGrantedPermissions.mockResolvedValue(PERMISSIONS);
});

test('requests write permissions only, and only if one is missing', async () => {
  nativeModule.getGrantedPermissions.mockResolvedValueOnce([]);
  expect(await healthConnectStore.requestAccess()).toBe('granted');
  await healthConnectStore.requestAccess();
  expect(nativeModule.requestPermission.mock.calls).toEqual([[PERMISSIONS]]);
});

test.each(PERMISSIONS)('is denied without $recordType', async (missing) => {
  nativeModule.getGrantedPermissions.mockResolvedValue(
    PERMISSIONS.filter((permission) => permission !== missing),
  );
  expect(await healthConnectStore.requestAccess()).toBe('denied');
});

test.each([
  ['SDK_UNAVAILABLE', 'unsupported'],
  ['SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED', 'notInstalled'],
])(
  'maps %s to %s without creating a client',
  async (status, expectedAccess) => {
    nativeModule.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus[status]);
    expect(await healthConnectStore.requestAccess()).toBe(expectedAccess);
    expect(nativeModule.initialize).not.toHaveBeenCalled();
  },
);

test('opens the settings if installed, and the download page otherwise', async () => {
  await healthConnectStore.openSettings();
  nativeModule.getSdkStatus.mockResolvedValue(
    SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
  );
  await healthConnectStore.openSettings();
  expect(nativeModule.openHealthConnectSettings).toHaveBeenCalledTimes(1);
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([
    [expect.stringContaining('apps.healthdata')],
  ]);
});

test('writes pauses and lengths under the keys that the Kotlin module requires', async () => {
  const session = (
    await saveAndGetRecords(buildWorkout({ altM: null, accuracyM: null }))
  ).at(-1);
  const length = { value: expect.any(Number), unit: 'meters' };
  expect(session).toMatchObject({
    recordType: 'ExerciseSession',
    exerciseType: 8,
    title: 'Morning ride',
    samples: [7, 39, 7].map((segmentType) => ({ segmentType, length })),
  });
  const lastLocation = session.exerciseRoute.route.at(-1);
  expect(lastLocation).toMatchObject({
    altitude: length,
    horizontalAccuracy: length,
    verticalAccuracy: length,
  });
  expect(Date.parse(lastLocation.time)).toBeLessThan(
    Date.parse(session.endTime),
  );
});

test('overwrites every record of a longer workout', async () => {
  const [longMetadata, shortMetadata] = [
    await saveAndGetRecords(buildWorkout({}, 3000)),
    await saveAndGetRecords(buildWorkout()),
  ].map((records) => records.map(({ metadata }) => metadata));
  expect(shortMetadata).toEqual(longMetadata);
  expect(
    new Set(shortMetadata.map(({ clientRecordId }) => clientRecordId)).size,
  ).toBe(102);
  expect(shortMetadata[0].clientRecordVersion).toBe(7);
});

test('deletes the heart rate of a workout that has none, whether or not it exists', async () => {
  nativeModule.deleteRecordsByUuids.mockRejectedValue(
    createError('UNDERLYING_ERROR'),
  );
  expect(await saveAndGetRecords(buildWorkout({ hr: null }))).toHaveLength(101);
  expect(nativeModule.deleteRecordsByUuids).toHaveBeenCalledWith(
    'HeartRate',
    [],
    ['ride-1/heartRate'],
  );
});

test.each([
  ['initialize', 'SERVICE_UNAVAILABLE'],
  ['deleteRecordsByUuids', 'IO_EXCEPTION'],
  ['insertRecords', 'PERMISSION_ERROR'],
  ['insertRecords', 'UNDERLYING_ERROR'],
])('rejects when %s fails with %s', async (method, code) => {
  nativeModule.deleteRecordsByUuids.mockResolvedValue(true);
  nativeModule[method].mockRejectedValue(createError(code));
  await expect(
    healthConnectStore.saveWorkout(buildWorkout({ hr: null })),
  ).rejects.toMatchObject({ code });
});
