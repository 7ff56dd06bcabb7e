import { loadEnv, type Plugin } from 'vite';

import { parseSettings, siteSettingsSchema } from '../config/settings';

/** Checks the site's settings, and emits the file with which Android verifies the app link. */
export const releasePlugin: Plugin = {
  name: 'wheelwake-release',
  // A build that writes no files, such as the benchmark's, cannot be deployed.
  apply: ({ build }, { command }) =>
    command === 'build' && build?.write !== false,
  buildStart() {
    const { mode, envDir } = this.environment.config;
    const settings = parseSettings(
      siteSettingsSchema,
      loadEnv(mode, envDir, ''),
    );
    const statement = {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: settings.APPLICATION_ID,
        sha256_cert_fingerprints: settings.ANDROID_CERT_FINGERPRINTS,
      },
    };
    this.emitFile({
      type: 'asset',
      fileName: '.well-known/assetlinks.json',
      source: JSON.stringify([statement]),
    });
  },
};
