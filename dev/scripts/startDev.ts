import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { setLogLevel } from 'firebase/firestore/lite';

import {
  DEFAULT_APP_PORT,
  EMULATOR_NAMES,
  getEmulatorOrigin,
  getSitePort,
  getSiteUrl,
} from '@/dev/firebase/emulatorSettings';
import {
  findEmulatorProblems,
  startEmulators,
} from '@/dev/firebase/startEmulators';
import { DEV_EVENT_CODE, ORGANISER_LOGIN } from '@/dev/firebase/testLogin';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENV } from '@/dev/scripts/expoCli';
import { isPortInUse } from '@/dev/scripts/isPortInUse';
import { openBrowser } from '@/dev/scripts/openBrowser';
import { seedDevData } from '@/dev/scripts/seedDevData';
import { serveSiteSource } from '@/dev/scripts/serveSite';
import {
  SIMULATED_RIDER,
  startSimulatedRider,
} from '@/dev/simulator/startSimulatedRider';

const appPort = Number(process.env.PORT || DEFAULT_APP_PORT);
const appUrl = `http://localhost:${appPort}`;
const siteUrl = getSiteUrl(appPort);

const shutdown = new AbortController();
/** Each one resolves to the function that stops a child process. */
const startups: Promise<() => Promise<void>>[] = [];

async function stopAll(exitCode: number): Promise<void> {
  if (shutdown.signal.aborted) return;
  shutdown.abort();
  if (startups.length > 0) console.log('\nStopping…');
  await Promise.allSettled(
    startups.map((startup) => startup.then((stopProcess) => stopProcess())),
  );
  process.exit(exitCode);
}

async function startAppServer(hasEmulators: boolean) {
  const appServer = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--web', '--localhost', '--port', `${appPort}`],
    {
      cwd: 'dev',
      stdio: 'inherit',
      env: {
        ...(!hasEmulators && { EXPO_PUBLIC_NO_EMULATORS: '1' }),
        ...OFFLINE_EXPO_ENV,
      },
    },
  );
  const exit = once(appServer, 'exit');
  // In a terminal, Expo reads Ctrl-C as a key press and exits, so no signal arrives here.
  appServer.on('exit', (exitCode) => stopAll(exitCode ?? 1));
  return async () => {
    appServer.kill();
    await exit;
  };
}

function printBlock(lines: string[]): void {
  console.log(`\n${lines.map((line) => `  ${line}`.trimEnd()).join('\n')}\n`);
}

async function startBackend(): Promise<void> {
  const emulatorStartup = startEmulators();
  startups.push(emulatorStartup);
  await Promise.all([emulatorStartup, serveSiteSource(getSitePort(appPort))]);
  shutdown.signal.throwIfAborted();
  // The upload queue reports a failed write, and the SDK would add the whole request.
  setLogLevel('error');
  const teamCodes = await seedDevData();
  const shareLink = await startSimulatedRider(
    DEV_EVENT_CODE,
    siteUrl,
    shutdown.signal,
  );

  printBlock([
    'Wheelwake is ready. Ctrl-C stops it.',
    '',
    `App              ${appUrl}`,
    `Watch a rider    ${shareLink}`,
    `                 (simulated at ${SIMULATED_RIDER.playbackRate}× speed)`,
    `Organiser form   ${siteUrl}/organiser`,
    `Test login       ${ORGANISER_LOGIN.email} / ${ORGANISER_LOGIN.password}`,
    `Event code       ${DEV_EVENT_CODE} (enter it on the Events tab, and claim bib 214)`,
    ...teamCodes.map(
      ({ team, teamCode }) => `Team code        ${teamCode} (${team})`,
    ),
    ...EMULATOR_NAMES.map(
      (name) => `Emulator         ${getEmulatorOrigin(name)} (${name})`,
    ),
  ]);
}

async function startDev(): Promise<void> {
  for (const port of [appPort, getSitePort(appPort)]) {
    if (await isPortInUse(port)) {
      throw new Error(
        `Port ${port} is in use: stop the program that listens on it, or set PORT to the first of two free ports.`,
      );
    }
  }

  const problems = await findEmulatorProblems();
  startups.push(startAppServer(problems.length === 0));
  void openBrowser(appUrl);
  if (problems.length > 0) {
    return printBlock([
      `Wheelwake is at ${appUrl} in guest mode. Ctrl-C stops it.`,
      'Events are unavailable, because the Firebase emulators cannot start:',
      ...problems.map((problem) => `- ${problem}`),
    ]);
  }
  printBlock([`The app is at ${appUrl}. Starting the Firebase emulators…`]);
  await startBackend();
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
  process.on(signal, () => stopAll(0));
}
startDev().catch((error: Error) => {
  if (!shutdown.signal.aborted) console.error(error.message);
  return stopAll(1);
});
