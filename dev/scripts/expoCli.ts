import { execFileSync } from 'node:child_process';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Turns off the version checks, telemetry and debugger download, which all need the network. */
export const OFFLINE_EXPO_ENV = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function exportWebApp(outputDirectory: string): void {
  execFileSync(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export',
      '--platform',
      'web',
      // Minifying adds CPU time to a cold build, and no test depends on it.
      '--no-minify',
      '--output-dir',
      outputDirectory,
    ],
    { cwd: 'dev', env: OFFLINE_EXPO_ENV },
  );
}
