import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DOMParser } from '@xmldom/xmldom';

import {
  BLANK_SETTINGS,
  listMissingSettings,
  RELEASE_SETTINGS,
  runBuildTool,
} from '@/__tests__/helpers/releaseBuild';

const introspectConfig = async (settings, profile = 'production') =>
  JSON.parse(
    await runBuildTool(['expo', 'config', '--type', 'introspect', '--json'], {
      ...settings,
      EAS_BUILD_PROFILE: profile,
    }),
  );

/** The files of each library that autolinking adds to the native projects, and of React Native. */
async function listLibraryFiles() {
  const runAutolinking = async (command, platform) =>
    JSON.parse(
      await runBuildTool(
        ['expo-modules-autolinking', command, '--platform', platform, '--json'],
        {},
      ),
    );
  const directories = await Promise.all(
    ['android', 'ios'].map(async (platform) => {
      const expoModules = await runAutolinking('search', platform);
      const { reactNativePath, dependencies } = await runAutolinking(
        'react-native-config',
        platform,
      );
      return [
        reactNativePath,
        ...Object.values(expoModules).map((library) => library.path),
        ...Object.values(dependencies).map((library) => library.root),
      ];
    }),
  );
  return [...new Set(directories.flat())].flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((file) =>
      path.join(directory, file),
    ),
  );
}

let config, infoPlist, entitlements, manifest, application, libraryFiles;

const readLibraryElements = (filePattern, tagName) =>
  libraryFiles
    .filter((file) => filePattern.test(file))
    .flatMap((file) =>
      Array.from(
        new DOMParser()
          .parseFromString(readFileSync(file, 'utf8'))
          .getElementsByTagName(tagName),
      ),
    );

const getName = (element) => element.$['android:name'];
const isRemoved = (element) => element.$['tools:node'] === 'remove';
const findElement = (elements, name) =>
  elements.find((element) => getName(element) === name);

beforeAll(async () => {
  [config, libraryFiles] = await Promise.all([
    introspectConfig(RELEASE_SETTINGS),
    listLibraryFiles(),
  ]);
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
  ({ manifest } = config._internal.modResults.android.manifest);
  [application] = manifest.application;
});

describe('iOS', () => {
  it('has the background modes for recording, sensors and the upload task', () => {
    expect(infoPlist.UIBackgroundModes.toSorted()).toEqual([
      'bluetooth-central',
      'location',
      'processing',
    ]);
    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  it('has its own usage text for each linked API, and no other', () => {
    const ownText = expect.stringMatching(/^Wheelwake /);
    expect(
      Object.fromEntries(
        Object.entries(infoPlist).filter(([key]) =>
          key.endsWith('UsageDescription'),
        ),
      ),
    ).toEqual({
      NSBluetoothAlwaysUsageDescription: ownText,
      NSHealthShareUsageDescription: ownText,
      NSHealthUpdateUsageDescription: ownText,
      NSLocationAlwaysAndWhenInUseUsageDescription: ownText,
      NSLocationAlwaysUsageDescription: ownText,
      NSLocationWhenInUseUsageDescription: ownText,
      NSMotionUsageDescription: ownText,
      // A build phase removes this default text from release builds.
      NSLocalNetworkUsageDescription:
        expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('has only the HealthKit and Sign in with Apple entitlements', () => {
    expect(entitlements).toEqual({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.healthkit': true,
    });
  });

  it('registers the scheme of the sign-in response', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(
      'wheelwake',
    );
  });

  it("declares the API categories and reasons of the libraries' privacy manifests", () => {
    // The Google Maps SDK is not linked on iOS.
    const expectedValues = readLibraryElements(
      /^(?!.*GoogleMaps).*\.xcprivacy$/,
      'string',
    )
      .map(({ textContent }) => textContent)
      .filter((value) => !value.startsWith('NSPrivacyCollectedDataType'));
    const { NSPrivacyAccessedAPITypes } = config.ios.privacyManifests;
    expect(
      new Set(NSPrivacyAccessedAPITypes.flatMap(Object.values).flat()),
    ).toEqual(new Set(expectedValues));
  });
});

describe('Android', () => {
  it("has exactly the permissions in use once the libraries' manifests are merged", () => {
    const permissions = new Set([
      ...manifest['uses-permission'].map(getName),
      ...readLibraryElements(
        /src\/main\/AndroidManifest\w*\.xml$/,
        'uses-permission',
      ).map((element) => element.getAttribute('android:name')),
    ]);
    for (const element of manifest['uses-permission'].filter(isRemoved))
      permissions.delete(getName(element));

    expect([...permissions].sort()).toEqual(
      [
        'ACCESS_BACKGROUND_LOCATION',
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'ACCESS_NETWORK_STATE',
        'BLUETOOTH',
        'BLUETOOTH_ADMIN',
        'BLUETOOTH_CONNECT',
        'BLUETOOTH_SCAN',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'VIBRATE',
        'health.WRITE_DISTANCE',
        'health.WRITE_EXERCISE',
        'health.WRITE_EXERCISE_ROUTE',
        'health.WRITE_HEART_RATE',
      ].map((name) => `android.permission.${name}`),
    );
  });

  it('removes the second declaration of each location permission', () => {
    expect(manifest['uses-permission-sdk-23'].map(isRemoved)).toEqual([
      true,
      true,
    ]);
  });

  it('verifies an app link for the sign-in path alone', () => {
    const webFilters = findElement(application.activity, '.MainActivity')[
      'intent-filter'
    ].filter(({ data }) =>
      data?.some(({ $ }) => $['android:scheme'] === 'https'),
    );
    expect(webFilters).toMatchObject([
      {
        $: { 'android:autoVerify': 'true' },
        data: [
          { $: { 'android:host': 'example.com', 'android:path': '/sign-in' } },
        ],
      },
    ]);
  });

  it("sends both of Health Connect's privacy intents to PrivacyPolicyActivity", () => {
    const rationaleActivities = application.activity.filter((activity) =>
      JSON.stringify(activity).includes('ACTION_SHOW_PERMISSIONS_RATIONALE'),
    );
    expect(rationaleActivities.map(getName)).toEqual([
      '.PrivacyPolicyActivity',
    ]);
    expect(application['activity-alias']).toMatchObject([
      { $: { 'android:targetActivity': '.PrivacyPolicyActivity' } },
    ]);
  });

  it('sets the map key and minSdkVersion, and turns Auto Backup off', () => {
    expect(
      findElement(application['meta-data'], 'com.google.android.geo.API_KEY').$[
        'android:value'
      ],
    ).toBe('maps-key');
    expect(config._internal.modResults.android.gradleProperties).toContainEqual(
      {
        type: 'property',
        key: 'android.minSdkVersion',
        value: '26',
      },
    );
    expect(application.$['android:allowBackup']).toBe('false');
  });
});

describe('with no settings', () => {
  it('fails a production build and names every setting', async () => {
    expect(await listMissingSettings(introspectConfig(BLANK_SETTINGS))).toEqual(
      [
        'APPLICATION_ID',
        'EXPO_PUBLIC_FIREBASE_API_KEY',
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        'EXPO_PUBLIC_SITE_URL',
        'EXPO_PUBLIC_APPLE_SERVICES_ID',
        'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
        'GOOGLE_MAPS_ANDROID_API_KEY',
        'EAS_PROJECT_ID',
      ],
    );
  });

  it('configures a development build', async () => {
    expect(await introspectConfig(BLANK_SETTINGS, 'development')).toMatchObject(
      {
        ios: { bundleIdentifier: 'app.wheelwake' },
        extra: { hasGoogleMapsKey: false },
      },
    );
  });
});
