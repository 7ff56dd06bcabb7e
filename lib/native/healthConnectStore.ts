import { Linking } from 'react-native';
import {
  deleteRecordsByUuids,
  ExerciseSegmentType,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type {
  HealthAccess,
  HealthStore,
  Workout,
  WorkoutInterval,
} from '@/types/health';

const PERMISSIONS = [
  { accessType: 'write', recordType: 'ExerciseSession' },
  { accessType: 'write', recordType: 'ExerciseRoute' },
  { accessType: 'write', recordType: 'Distance' },
  { accessType: 'write', recordType: 'HeartRate' },
] as const;
const DOWNLOAD_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
/** The library rejects a location without an altitude, so a missing one is 0 with this accuracy. */
const UNKNOWN_ALTITUDE_ACCURACY_M = 10_000;

const toInstant = (epochMs: number) => new Date(epochMs).toISOString();
const toLength = (value: number) => ({ value, unit: 'meters' as const });
const toTimeRange = ({ startedAt, endedAt }: WorkoutInterval) => ({
  startTime: toInstant(startedAt),
  endTime: toInstant(endedAt),
});

/** A record replaces the one that has its `clientRecordId` and a lower version. */
const createMetadata = ({ rideId, version }: Workout, recordName: string) => ({
  clientRecordId: `${rideId}/${recordName}`,
  clientRecordVersion: version,
  recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
});

async function getAccess(): Promise<HealthAccess> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) return 'unsupported';
  if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'notInstalled';
  await initialize();
  const writableTypes = (await getGrantedPermissions())
    .filter(({ accessType }) => accessType === 'write')
    .map(({ recordType }) => recordType);
  return PERMISSIONS.every(({ recordType }) =>
    writableTypes.includes(recordType),
  )
    ? 'granted'
    : 'denied';
}

function createSession(workout: Workout) {
  const segments = workout.segments.map((segment) => ({
    ...toTimeRange(segment),
    segmentType: ExerciseSegmentType[segment.isPause ? 'PAUSE' : 'BIKING'],
    repetitions: 0,
    length: toLength(segment.distanceM),
  }));
  const route = workout.route.map(({ t, lat, lon, altM, accuracyM }) => ({
    time: toInstant(t),
    latitude: lat,
    longitude: lon,
    altitude: toLength(altM ?? 0),
    horizontalAccuracy: toLength(accuracyM),
    verticalAccuracy: toLength(
      altM === null ? UNKNOWN_ALTITUDE_ACCURACY_M : accuracyM,
    ),
  }));
  return {
    recordType: 'ExerciseSession' as const,
    ...toTimeRange(workout),
    exerciseType: ExerciseType.BIKING,
    title: workout.name,
    segments,
    // The library's types declare `segments`, but its Kotlin reads both segments and laps from `samples`.
    samples: segments,
    exerciseRoute: { route },
    metadata: createMetadata(workout, 'session'),
  };
}

async function replaceHeartRate(workout: Workout) {
  const metadata = createMetadata(workout, 'heartRate');
  const samples = workout.heartRates.map(({ t, bpm }) => ({
    time: toInstant(t),
    beatsPerMinute: bpm,
  }));
  if (samples.length > 0) {
    await insertRecords([
      { recordType: 'HeartRate', ...toTimeRange(workout), samples, metadata },
    ]);
    return;
  }
  await deleteRecordsByUuids('HeartRate', [], [metadata.clientRecordId]).catch(
    (error: { code?: string }) => {
      // Health Connect may report an id that it does not have as an IPC failure.
      if (error.code !== 'UNDERLYING_ERROR') throw error;
    },
  );
}

export const healthConnectStore: HealthStore = {
  name: 'Health Connect',
  getAccess,

  async requestAccess() {
    if ((await getAccess()) === 'denied')
      await requestPermission([...PERMISSIONS]);
    return getAccess();
  },

  async openSettings() {
    if ((await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE)
      openHealthConnectSettings();
    else await Linking.openURL(DOWNLOAD_URL);
  },

  async saveWorkout(workout) {
    await initialize();
    // The library takes one record type in a call. The session is last, so that its readers find it complete.
    await replaceHeartRate(workout);
    await insertRecords(
      workout.distances.map((interval, index) => ({
        recordType: 'Distance',
        ...toTimeRange(interval),
        distance: toLength(interval.distanceM),
        metadata: createMetadata(workout, `distance/${index}`),
      })),
    );
    await insertRecords([createSession(workout)]);
  },
};
