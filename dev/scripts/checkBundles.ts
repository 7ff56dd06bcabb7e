import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXPO_CLI_PATH, OFFLINE_EXPO_ENV } from '@/dev/scripts/expoCli';

const PLATFORMS = ['ios', 'android'];

/** `sources` are the paths in a source map, which start at the project root with a slash. */
export function assertNoDevModules(platform: string, sources: string[]): void {
  // Without this, a change in the path format would make the check pass for any bundle.
  if (!sources.includes('/index.ts')) {
    throw new Error(`${platform} source map does not list /index.ts`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(
      `${platform} bundle contains modules from dev/: ${devSources.join(', ')}`,
    );
  }
}

function checkBundles(outputDirectory: string): void {
  execFileSync(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      // The Hermes compiler has no Linux build for Arm.
      '--no-bytecode',
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'], env: OFFLINE_EXPO_ENV },
  );
  const readJson = (file: string) =>
    JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8'));
  const { fileMetadata } = readJson('metadata.json');
  for (const platform of PLATFORMS) {
    const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);
    assertNoDevModules(platform, sources);
    console.log(`${platform}: ${sources.length} modules, none from dev/`);
  }
}

if (require.main === module) {
  const outputDirectory = mkdtempSync(
    path.join(tmpdir(), 'wheelwake-bundles-'),
  );
  try {
    checkBundles(outputDirectory);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
