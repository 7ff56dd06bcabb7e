import { readFileSync } from 'node:fs';

import * as HealthKit from '@kingstinct/react-native-healthkit';
import { requireNativeModule } from 'expo';

import { buildWorkout } from '@/__tests__/helpers/testWorkout';
import { healthKitStore } from '@/lib/native/healthKitStore';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  authorizationStatusFor: jest.fn(),
  deleteObjects: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  requestAuthorization: jest.fn(),
}));
jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const library = jest.requireMock('@kingstinct/react-native-healthkit');
const { notDetermined, sharingAuthorized, sharingDenied } =
  HealthKit.AuthorizationStatus;
const WRITTEN_TYPES = [
  'HKWorkoutRouteTypeIdentifier',
  'HKQuantityTypeIdentifierDistanceCycling',
  'HKQuantityTypeIdentifierHeartRate',
  'HKWorkoutTypeIdentifier',
];
const moduleCountAtImport = requireNativeModule.mock.calls.length;
const writeWorkout = jest.fn();
const readSwiftFile = (name) =>
  readFileSync(`modules/workout-writer/ios/${name}.swift`, 'utf8');
const createError = (code, description) =>
  new Error(`Error Domain=com.apple.healthkit Code=${code} "${description}"`);

beforeEach(() => {
  jest.resetAllMocks();
  library.isHealthDataAvailable.mockReturnValue(true);
  library.authorizationStatusFor.mockReturnValue(sharingAuthorized);
  library.requestAuthorization.mockResolvedValue(true);
  library.deleteObjects.mockResolvedValue(0);
  requireNativeModule.mockReturnValue({ writeWorkout });
});

test('requests write permissions only', async () => {
  library.authorizationStatusFor.mockReturnValueOnce(notDetermined);
  expect(await healthKitStore.requestAccess()).toBe('granted');
  expect(library.requestAuthorization.mock.calls).toEqual([
    [{ toShare: WRITTEN_TYPES }],
  ]);
});

test.each(WRITTEN_TYPES)(
  'is denied without %s, although the prompt resolves with true',
  async (deniedType) => {
    library.authorizationStatusFor.mockImplementation((type) =>
      type === deniedType ? sharingDenied : sharingAuthorized,
    );
    expect(await healthKitStore.requestAccess()).toBe('denied');
  },
);

test('does not prompt on a device without HealthKit', async () => {
  library.isHealthDataAvailable.mockReturnValue(false);
  expect(await healthKitStore.requestAccess()).toBe('unsupported');
  expect(library.requestAuthorization).not.toHaveBeenCalled();
});

test('requires no native module at import, which would throw on Android', () => {
  expect(moduleCountAtImport).toBe(0);
});

test('deletes every earlier object of the ride, then writes the workout with its pause', async () => {
  const filter = {
    metadata: { withMetadataKey: 'HKExternalUUID', value: 'ride-1' },
  };
  await healthKitStore.saveWorkout(buildWorkout());
  expect(library.deleteObjects.mock.calls).toEqual(
    WRITTEN_TYPES.map((type) => [type, filter]),
  );
  const [{ segments }] = writeWorkout.mock.lastCall;
  expect(segments.map(({ isPause }) => isPause)).toEqual([false, true, false]);
  expect(readSwiftFile('WorkoutWriterModule')).toContain(
    `Name("${requireNativeModule.mock.lastCall[0]}")`,
  );
});

// Expo leaves a field at its default if the argument lacks its key.
test('passes a value of the declared type for every field of the Swift records', async () => {
  const source = readSwiftFile('WorkoutRecord');
  const createMatcher = (type) => {
    const primitive = { Double: Number, String, Bool: Boolean }[type];
    if (primitive) return expect.any(primitive);
    if (type.startsWith('['))
      return expect.arrayContaining([createMatcher(type.slice(1, -1))]);
    const fields = source
      .match(`struct ${type}:[^}]+`)[0]
      .match(/(?<=@Field var )\w+: [\w[\]]+/g)
      .map((field) => field.split(': '));
    return expect.objectContaining(
      Object.fromEntries(
        fields.map(([name, fieldType]) => [name, createMatcher(fieldType)]),
      ),
    );
  };
  await healthKitStore.saveWorkout(buildWorkout());
  expect(writeWorkout).toHaveBeenCalledWith(createMatcher('WorkoutRecord'));
});

test('saves when an empty deletion is reported as an error', async () => {
  library.deleteObjects.mockRejectedValue(
    createError(11, 'No data available for the specified predicate.'),
  );
  await healthKitStore.saveWorkout(buildWorkout());
  expect(writeWorkout).toHaveBeenCalledTimes(1);
});

test('writes no duplicate when the deletion fails on a locked phone', async () => {
  library.deleteObjects.mockRejectedValue(
    createError(6, 'Protected health data is inaccessible'),
  );
  await expect(healthKitStore.saveWorkout(buildWorkout())).rejects.toThrow(
    'Code=6',
  );
  expect(writeWorkout).not.toHaveBeenCalled();
});

test('rejects when the write fails', async () => {
  writeWorkout.mockRejectedValue(createError(4, 'Not authorized'));
  await expect(healthKitStore.saveWorkout(buildWorkout())).rejects.toThrow(
    'Code=4',
  );
});
