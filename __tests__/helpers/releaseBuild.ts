import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { OFFLINE_EXPO_ENV } from '@/dev/scripts/expoCli';

export const FINGERPRINTS = ['AB', '0F'].map((byte) =>
  Array(32).fill(byte).join(':'),
);

export const RELEASE_SETTINGS = {
  APPLICATION_ID: 'com.example.wheelwake',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'firebase-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-release',
  EXPO_PUBLIC_SITE_URL: 'https://example.com',
  EXPO_PUBLIC_APPLE_SERVICES_ID: 'com.example.signin',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'google-client',
  GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key',
  EAS_PROJECT_ID: 'eas-project',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINTS.join(),
  SITE_OPERATOR_NAME: 'Example Cycling',
  SITE_OPERATOR_EMAIL: 'privacy@example.com',
};

/** Empty values override those of a developer's .env file. */
export const BLANK_SETTINGS = Object.fromEntries(
  Object.keys(RELEASE_SETTINGS).map((name) => [name, '']),
);

export async function runBuildTool(args, settings) {
  const { stdout } = await promisify(execFile)('npx', ['--no', '--', ...args], {
    env: { ...OFFLINE_EXPO_ENV, NODE_ENV: 'production', ...settings },
  });
  return stdout;
}

/** The settings that a failed build names as missing. */
export const listMissingSettings = (build) =>
  build.then(
    () => [],
    ({ stderr }) => [...new Set(stderr.match(/\w+(?= is missing)/g))],
  );
