import {
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailable,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { requireNativeModule } from 'expo';
import { Linking } from 'react-native';

import type { HealthAccess, HealthStore, Workout } from '@/types/health';

/** In the order of deletion: a workout's parts, then the workout. */
const WRITTEN_TYPES = [
  'HKWorkoutRouteTypeIdentifier',
  'HKQuantityTypeIdentifierDistanceCycling',
  'HKQuantityTypeIdentifierHeartRate',
  'HKWorkoutTypeIdentifier',
] as const;
/** An HKError reaches JavaScript only as its description. */
const NO_DATA_ERROR_TEXT = 'com.apple.healthkit Code=11 ';

/** modules/workout-writer. The library's saveWorkoutSample takes no pauses, so Health would count them as riding. */
interface WorkoutWriter {
  writeWorkout(workout: Workout): Promise<void>;
}

async function getAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return 'unsupported';
  const isGranted = WRITTEN_TYPES.every(
    (type) =>
      authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized,
  );
  return isGranted ? 'granted' : 'denied';
}

/** A sync identifier would not remove the samples that a trim has cut off. HealthKit deletes only this app's objects. */
async function deleteWorkout(rideId: string) {
  const metadata = { withMetadataKey: 'HKExternalUUID', value: rideId };
  for (const type of WRITTEN_TYPES)
    await deleteObjects(type, { metadata }).catch((error) => {
      if (!String(error).includes(NO_DATA_ERROR_TEXT)) throw error;
    });
}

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
    // Android imports this file too, and has no such module.
    await requireNativeModule<WorkoutWriter>('WorkoutWriter').writeWorkout(
      workout,
    );
  },
};
