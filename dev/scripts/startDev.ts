import { spawn } from 'node:child_process';

import { EXPO_CLI_PATH, OFFLINE_EXPO_ENV } from '@/dev/scripts/expoCli';

const { PORT = '8081', DISPLAY, WAYLAND_DISPLAY } = process.env;
const hasDisplay =
  process.platform !== 'linux' || Boolean(DISPLAY || WAYLAND_DISPLAY);

console.log(`Wheelwake: http://localhost:${PORT} (Ctrl-C stops it)`);

const devServer = spawn(
  process.execPath,
  [EXPO_CLI_PATH, 'start', 'dev', '--web', '--localhost', '--port', PORT],
  {
    stdio: 'inherit',
    env: { ...(!hasDisplay && { BROWSER: 'none' }), ...OFFLINE_EXPO_ENV },
  },
);

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
  process.on(signal, () => devServer.kill(signal));
}
devServer.on('exit', (exitCode) => process.exit(exitCode ?? 1));
