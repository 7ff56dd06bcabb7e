import * as HealthKit from '@kingstinct/react-native-healthkit';
import { sum } from 'd3-array';

import { buildWorkout } from '@/__tests__/helpers/testWorkout';
import { healthKitStore } from '@/lib/native/healthKitStore';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  authorizationStatusFor: jest.fn(),
  deleteObjects: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  requestAuthorization: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));

const library = jest.requireMock('@kingstinct/react-native-healthkit');
const { notDetermined, sharingAuthorized, sharingDenied } =
  HealthKit.AuthorizationStatus;
const WRITTEN_TYPES = [
  'HKWorkoutTypeIdentifier',
  'HKWorkoutRouteTypeIdentifier',
  'HKQuantityTypeIdentifierDistanceCycling',
  'HKQuantityTypeIdentifierHeartRate',
];
const [WORKOUT, ROUTE, DISTANCE, HEART_RATE] = WRITTEN_TYPES;
const saveWorkoutRoute = jest.fn();
const createError = (code, description) =>
  new Error(`Error Domain=com.apple.healthkit Code=${code} "${description}"`);

beforeEach(() => {
  jest.resetAllMocks();
  library.isHealthDataAvailable.mockReturnValue(true);
  library.authorizationStatusFor.mockReturnValue(sharingAuthorized);
  library.requestAuthorization.mockResolvedValue(true);
  library.queryWorkoutSamples.mockResolvedValue([]);
  library.deleteObjects.mockResolvedValue(0);
  library.saveWorkoutSample.mockResolvedValue({ saveWorkoutRoute });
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

test('writes the workout with its samples, total and route', async () => {
  const workout = buildWorkout({ altM: null });
  await healthKitStore.saveWorkout(workout);
  const [type, samples, ...details] = library.saveWorkoutSample.mock.calls[0];
  const getQuantities = (expectedType) =>
    samples
      .filter(({ quantityType }) => quantityType === expectedType)
      .map(({ quantity }) => quantity);
  expect(type).toBe(HealthKit.WorkoutActivityType.cycling);
  expect(sum(getQuantities(DISTANCE))).toBeCloseTo(workout.distanceM);
  expect(getQuantities(HEART_RATE)).toHaveLength(workout.heartRates.length);
  expect(details).toEqual([
    new Date(workout.startedAt),
    new Date(workout.endedAt),
    { distance: workout.distanceM },
    { HKExternalUUID: 'ride-1', HKIndoorWorkout: false },
  ]);
  const [route] = saveWorkoutRoute.mock.calls[0];
  expect(route).toHaveLength(workout.route.length);
  expect(route[0]).toMatchObject({
    latitude: workout.route[0].lat,
    verticalAccuracy: -1,
  });
});

test('deletes the earlier route and samples before their workout', async () => {
  const workout = { uuid: 'earlier' };
  const filter = {
    metadata: { withMetadataKey: 'HKExternalUUID', value: 'ride-1' },
  };
  library.queryWorkoutSamples.mockResolvedValue([workout]);
  await healthKitStore.saveWorkout(buildWorkout());
  expect(library.deleteObjects.mock.calls).toEqual([
    [ROUTE, { workout }],
    [DISTANCE, filter],
    [HEART_RATE, filter],
    [WORKOUT, filter],
  ]);
});

test('saves when an empty lookup or deletion is reported as an error', async () => {
  library.queryWorkoutSamples.mockRejectedValue(
    createError(5, 'Authorization not determined'),
  );
  library.deleteObjects.mockRejectedValue(
    createError(11, 'No data available for the specified predicate.'),
  );
  await healthKitStore.saveWorkout(buildWorkout());
  expect(saveWorkoutRoute).toHaveBeenCalledTimes(1);
});

test.each(['queryWorkoutSamples', 'deleteObjects'])(
  'writes no duplicate when %s fails on a locked phone',
  async (method) => {
    library[method].mockRejectedValue(
      createError(6, 'Protected health data is inaccessible'),
    );
    await expect(healthKitStore.saveWorkout(buildWorkout())).rejects.toThrow(
      'Code=6',
    );
    expect(library.saveWorkoutSample).not.toHaveBeenCalled();
  },
);

test('rejects when only the route fails', async () => {
  saveWorkoutRoute.mockRejectedValue(createError(4, 'Not authorized'));
  await expect(healthKitStore.saveWorkout(buildWorkout())).rejects.toThrow(
    'Code=4',
  );
});
