import {
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailable,
  queryWorkoutSamples,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
  type LocationForSaving,
  type QuantitySampleForSaving,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type {
  HealthAccess,
  HealthStore,
  Workout,
  WorkoutLocation,
} from '@/types/health';

const WORKOUT = 'HKWorkoutTypeIdentifier';
const ROUTE = 'HKWorkoutRouteTypeIdentifier';
const DISTANCE = 'HKQuantityTypeIdentifierDistanceCycling';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const WRITTEN_TYPES = [WORKOUT, ROUTE, DISTANCE, HEART_RATE] as const;

/**
 * The library copies a workout's metadata to each of its samples. Under one HKSyncIdentifier they
 * would replace each other, so they carry this key, and are deleted by it.
 */
const RIDE_ID_KEY = 'HKExternalUUID';
/** Core Location's value for a measurement that is missing. */
const UNKNOWN = -1;
const ERROR_AUTHORIZATION_NOT_DETERMINED = 5;
const ERROR_NO_DATA = 11;

/** An HKError reaches JavaScript only as its description. */
const ignoreErrorCode = (code: number) => (error: unknown) => {
  if (!String(error).includes(`com.apple.healthkit Code=${code} `)) throw error;
};

async function getAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return 'unsupported';
  const isGranted = WRITTEN_TYPES.every(
    (type) =>
      authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized,
  );
  return isGranted ? 'granted' : 'denied';
}

/** HealthKit lets an app find and delete only its own objects when it has no read permission. */
async function deleteWorkout(rideId: string) {
  const filter = { metadata: { withMetadataKey: RIDE_ID_KEY, value: rideId } };
  // The library gives a route no metadata, so it is found through its workout.
  const workouts = await queryWorkoutSamples({ filter, limit: 0 }).catch(
    ignoreErrorCode(ERROR_AUTHORIZATION_NOT_DETERMINED),
  );
  const ignoreNoData = ignoreErrorCode(ERROR_NO_DATA);
  for (const workout of workouts ?? [])
    await deleteObjects(ROUTE, { workout }).catch(ignoreNoData);
  for (const type of [DISTANCE, HEART_RATE, WORKOUT] as const)
    await deleteObjects(type, filter).catch(ignoreNoData);
}

const createSamples = ({ distances, heartRates }: Workout) => [
  ...distances
    .filter(({ distanceM }) => distanceM > 0)
    .map<QuantitySampleForSaving>(({ startedAt, endedAt, distanceM }) => ({
      quantityType: DISTANCE,
      quantity: distanceM,
      unit: 'm',
      startDate: new Date(startedAt),
      endDate: new Date(endedAt),
    })),
  ...heartRates.map<QuantitySampleForSaving>(({ t, bpm }) => ({
    quantityType: HEART_RATE,
    quantity: bpm,
    unit: 'count/min',
    startDate: new Date(t),
    endDate: new Date(t),
  })),
];

const toLocation = (location: WorkoutLocation): LocationForSaving => ({
  date: new Date(location.t),
  latitude: location.lat,
  longitude: location.lon,
  altitude: location.altM ?? 0,
  speed: location.speedMps,
  course: UNKNOWN,
  horizontalAccuracy: location.accuracyM,
  verticalAccuracy: location.altM === null ? UNKNOWN : location.accuracyM,
});

export const healthKitStore: HealthStore = {
  name: 'Apple Health',
  getAccess,

  async requestAccess() {
    // The result says that the prompt ended, not what the rider chose.
    if ((await getAccess()) === 'denied')
      await requestAuthorization({ toShare: WRITTEN_TYPES });
    return getAccess();
  },

  openSettings: () => Linking.openURL('x-apple-health://'),

  async saveWorkout(workout) {
    await deleteWorkout(workout.rideId);
    const savedWorkout = await saveWorkoutSample(
      WorkoutActivityType.cycling,
      createSamples(workout),
      new Date(workout.startedAt),
      new Date(workout.endedAt),
      // Without a total, the library takes the last distance sample for it.
      { distance: workout.distanceM },
      { [RIDE_ID_KEY]: workout.rideId, HKIndoorWorkout: false },
    );
    await savedWorkout.saveWorkoutRoute(workout.route.map(toLocation));
  },
};
