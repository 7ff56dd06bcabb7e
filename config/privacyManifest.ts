import type { ExpoConfig } from 'expo/config';

/** The union of the libraries' own manifests, which App Store Connect can miss in static pods. */
const API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

/** What an event entry or a backup sends to Firebase. */
const COLLECTED_DATA_TYPES = [
  'PreciseLocation',
  // Rides and cadence.
  'Fitness',
  // Heart rate and weight.
  'Health',
  // An entry's display name.
  'Name',
  'EmailAddress',
  'UserID',
  // The names of rides and climbs.
  'OtherUserContent',
];

export const PRIVACY_MANIFEST: NonNullable<
  ExpoConfig['ios']
>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(
    ([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    }),
  ),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [
      'NSPrivacyCollectedDataTypePurposeAppFunctionality',
    ],
  })),
};
