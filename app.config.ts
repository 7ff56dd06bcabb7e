// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { BRAND, THEMES } from './constants/themes';

const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const applicationId = process.env.APPLICATION_ID || 'app.wheelwake';

const BACKGROUND_LOCATION_TEXT =
  'Wheelwake keeps recording your ride while the phone is locked. It uses your location in the background only from Start to Stop.';

const config: ExpoConfig = {
  name: 'Wheelwake',
  slug: 'wheelwake',
  scheme: 'wheelwake',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    // Auto Backup would copy a guest's rides to Google Drive.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND.accent,
    },
    // expo-task-manager schedules persisted jobs but does not declare their permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // Expo's project template declares these, and the app uses none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Wheelwake uses your location to record the route, distance and speed of your ride.',
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_TEXT,
        locationAlwaysPermission: BACKGROUND_LOCATION_TEXT,
        // expo-location links Core Motion, so the text must exist although it is never shown.
        motionUsagePermission: 'Wheelwake does not use your motion activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/images/notification-icon.png',
      },
    ],
    'expo-background-task',
    [
      'react-native-ble-plx',
      {
        modes: ['central'],
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Wheelwake connects to your heart-rate and cadence sensors to record them with your ride.',
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: BRAND.accent },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: THEMES.light.screen,
        dark: { backgroundColor: THEMES.dark.screen },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ],
  extra: {
    hasGoogleMapsKey: Boolean(googleMapsKey),
    eas: { projectId: process.env.EAS_PROJECT_ID || undefined },
  },
};

export default config;
