import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { EXPO_CLI_PATH, OFFLINE_EXPO_ENV } from '@/dev/scripts/expoCli';

const port = process.argv[2];
const outputDirectory = path.resolve('dev/dist', port);

execFileSync(
  process.execPath,
  [
    EXPO_CLI_PATH,
    'export',
    '--platform',
    'web',
    '--output-dir',
    outputDirectory,
  ],
  { cwd: 'dev', stdio: 'inherit', env: OFFLINE_EXPO_ENV },
);
createServer(sirv(outputDirectory)).listen(Number(port), 'localhost');
