import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { getSitePort } from '@/dev/firebase/emulatorSettings';
import { exportWebApp } from '@/dev/scripts/expoCli';
import { serveSiteBuild } from '@/dev/scripts/serveSite';

const port = Number(process.argv[2]);
const outputDirectory = path.resolve('dev/dist', String(port));

function serveAppBuild(appDirectory: string): void {
  exportWebApp(appDirectory);
  createServer(sirv(appDirectory)).listen(port, 'localhost');
}

// Playwright waits for the app's port, so the app is served last.
void serveSiteBuild(getSitePort(port), path.join(outputDirectory, 'site')).then(
  () => serveAppBuild(path.join(outputDirectory, 'app')),
);
