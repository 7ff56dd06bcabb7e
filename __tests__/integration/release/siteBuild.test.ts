import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  BLANK_SETTINGS,
  FINGERPRINTS,
  listMissingSettings,
  RELEASE_SETTINGS,
  runBuildTool,
} from '@/__tests__/helpers/releaseBuild';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'wheelwake-site-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

const buildSite = (settings) =>
  runBuildTool(
    [
      'vite',
      'build',
      '--config',
      'web/vite.config.mts',
      '--outDir',
      outputDirectory,
    ],
    settings,
  );

const readOutput = (file) =>
  readFileSync(path.join(outputDirectory, file), 'utf8');

it('fails with no settings and names every one', async () => {
  expect(await listMissingSettings(buildSite(BLANK_SETTINGS))).toEqual([
    'APPLICATION_ID',
    'EXPO_PUBLIC_FIREBASE_API_KEY',
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
    'ANDROID_CERT_FINGERPRINTS',
    'SITE_OPERATOR_NAME',
    'SITE_OPERATOR_EMAIL',
  ]);
});

it("writes assetlinks.json, and a privacy page with the operator's address", async () => {
  await buildSite(RELEASE_SETTINGS);
  expect(JSON.parse(readOutput('.well-known/assetlinks.json'))).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.example.wheelwake',
        sha256_cert_fingerprints: FINGERPRINTS,
      },
    },
  ]);
  const [scriptPath] = readOutput('privacy.html').match(
    /assets\/privacy-[\w-]+\.js/,
  );
  expect(readOutput(scriptPath)).toContain('privacy@example.com');
});
