import { spawn } from 'node:child_process';

import { EXPO_CLI_PATH, OFFLINE_EXPO_ENV } from '@/dev/scripts/expoCli';

const port = process.env.PORT ?? '8081';
const hasDisplay =
  process.platform !== 'linux' ||
  Boolean(process.env.DISPLAY || process.env.WAYLAND_DISPLAY);

console.log(`Wheelwake: http://localhost:${port} (Ctrl-C stops it)`);

const devServer = spawn(
  process.execPath,
  [EXPO_CLI_PATH, 'start', '--web', '--localhost', '--port', port],
  {
    cwd: 'dev',
    stdio: 'inherit',
    env: { ...(!hasDisplay && { BROWSER: 'none' }), ...OFFLINE_EXPO_ENV },
  },
);

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
  process.on(signal, () => devServer.kill(signal));
}
devServer.on('exit', (exitCode) => process.exit(exitCode ?? 1));
