// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import {
  ANDROID_PERMISSIONS,
  BLOCKED_ANDROID_PERMISSIONS,
} from './config/androidPermissions';
import { PRIVACY_MANIFEST } from './config/privacyManifest';
import { appSettingsSchema, parseSettings } from './config/settings';
import { APP_SCHEME, SIGN_IN_PATH } from './constants/signIn';
import { PRIVACY_PATH } from './constants/site';
import { BRAND, THEMES } from './constants/themes';
import { version } from './package.json';

// Only the EAS builder sets this. A flag in eas.json would fail every build, because
// the EAS CLI evaluates this file once before it has fetched the project's variables.
const isRelease = process.env.EAS_BUILD_PROFILE === 'production';

const {
  APPLICATION_ID: applicationId = 'app.wheelwake',
  EAS_PROJECT_ID: easProjectId,
  EXPO_PUBLIC_SITE_URL: siteUrl,
  GOOGLE_MAPS_ANDROID_API_KEY: googleMapsKey,
} = parseSettings(
  isRelease ? appSettingsSchema : appSettingsSchema.partial(),
  process.env,
);

const BACKGROUND_LOCATION_TEXT =
  'Wheelwake keeps recording your ride while the phone is locked. It uses your location in the background only from Start to Stop.';

const config: ExpoConfig = {
  name: 'Wheelwake',
  slug: 'wheelwake',
  scheme: APP_SCHEME,
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
    privacyManifests: PRIVACY_MANIFEST,
    // EAS turns off each capability of the App ID that is not listed, and the Services ID depends on this one.
    entitlements: { 'com.apple.developer.applesignin': ['Default'] },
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
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    // Only the sign-in response opens the app. A spectator link stays in the browser.
    intentFilters: siteUrl
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: {
              scheme: 'https',
              host: new URL(siteUrl).host,
              path: SIGN_IN_PATH,
            },
          },
        ]
      : [],
  },
  plugins: [
    // These two edit what later plugins add: mods run in reverse order.
    './config/withoutUnusedCapabilities',
    [
      './config/withHealthPrivacyLink',
      { privacyUrl: siteUrl && new URL(PRIVACY_PATH, siteUrl).href },
    ],
    // Health Connect needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    'react-native-health-connect',
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthUpdateUsageDescription:
          'Wheelwake saves your rides to Health as cycling workouts, with route, distance and heart rate.',
        NSHealthShareUsageDescription:
          'Wheelwake only looks up the workouts that it saved itself, to replace one after you trim a ride.',
      },
    ],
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
    eas: { projectId: easProjectId },
  },
};

export default config;
