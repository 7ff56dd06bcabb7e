import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { getSitePort } from '@/dev/firebase/emulatorSettings';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENV } from '@/dev/scripts/expoCli';
import { serveSiteBuild } from '@/dev/scripts/serveSite';

const port = Number(process.argv[2]);
const outputDirectory = path.resolve('dev/dist', String(port));

function serveAppBuild(appDirectory: string): void {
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
      appDirectory,
    ],
    { cwd: 'dev', stdio: 'inherit', env: OFFLINE_EXPO_ENV },
  );
  createServer(sirv(appDirectory)).listen(port, 'localhost');
}

// Playwright waits for the app's port, so the app is served last.
void serveSiteBuild(getSitePort(port), path.join(outputDirectory, 'site')).then(
  () => serveAppBuild(path.join(outputDirectory, 'app')),
);
