import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withMainActivity,
} from 'expo/config-plugins';

const ACTIVITY_NAME = 'PrivacyPolicyActivity';
const RATIONALE_ACTION = 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE';
const USAGE_ALIAS_NAME = 'ViewPermissionUsageActivity';

const createActivitySource = (packageName: string, privacyUrl: string) => `\
package ${packageName}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${ACTIVITY_NAME} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    // Throws if no browser is installed, which must not end a recording.
    runCatching { startActivity(Intent(Intent.ACTION_VIEW, Uri.parse("${privacyUrl}"))) }
    finish()
  }
}
`;

const isRationaleFilter = ({
  action,
}: AndroidConfig.Manifest.ManifestIntentFilter) =>
  action?.[0].$['android:name'] === RATIONALE_ACTION;

/** Google Play requires Health Connect's "privacy policy" link to show the policy. The library's plugin points it at MainActivity. */
const withHealthPrivacyLink: ConfigPlugin<{ privacyUrl?: string }> = (
  config,
  { privacyUrl },
) => {
  if (!privacyUrl) return config;

  config = withMainActivity(config, async (mod) => {
    await writeFile(
      path.join(path.dirname(mod.modResults.path), `${ACTIVITY_NAME}.kt`),
      createActivitySource(mod.android!.package!, privacyUrl),
    );
    return mod;
  });

  return withAndroidManifest(config, (mod) => {
    const { getMainActivityOrThrow, getMainApplicationOrThrow } =
      AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(mod.modResults);
    const mainActivity = getMainActivityOrThrow(mod.modResults);
    const filters = mainActivity['intent-filter'] ?? [];
    const name = `.${ACTIVITY_NAME}`;

    // Up to Android 13.
    mainActivity['intent-filter'] = filters.filter(
      (filter) => !isRationaleFilter(filter),
    );
    application.activity = [
      ...application.activity!.filter(({ $ }) => $['android:name'] !== name),
      {
        $: {
          'android:name': name,
          'android:exported': 'true',
          'android:theme': '@android:style/Theme.NoDisplay',
        },
        'intent-filter': filters.filter(isRationaleFilter),
      },
    ];
    // From Android 14.
    for (const { $ } of application['activity-alias'] ?? [])
      if ($?.['android:name'] === USAGE_ALIAS_NAME)
        $['android:targetActivity'] = name;
    return mod;
  });
};

export default withHealthPrivacyLink;
