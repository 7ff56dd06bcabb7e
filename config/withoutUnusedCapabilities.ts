import {
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
} from 'expo/config-plugins';

/** Removes what other plugins always add. */
const withoutUnusedCapabilities: ConfigPlugin = (config) => {
  // From expo-notifications. The app's notifications are all local.
  config = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

  // From expo-task-manager. The upload task uses `processing`.
  config = withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter(
      (mode) => mode !== 'fetch',
    );
    return mod;
  });

  // react-native-ble-plx and its RxAndroidBle repeat the location permissions, up to API level 30.
  // Google Play refuses a bundle that declares one permission with two maxSdkVersion values.
  return withAndroidManifest(config, (mod) => {
    for (const { $ } of mod.modResults.manifest['uses-permission-sdk-23'] ?? [])
      $['tools:node'] = 'remove';
    return mod;
  });
};

export default withoutUnusedCapabilities;
