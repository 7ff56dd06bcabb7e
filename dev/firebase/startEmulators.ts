import { exec, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import which from 'which';

import {
  EMULATOR_ENV,
  EMULATOR_NAMES,
  EMULATOR_PORTS,
  getEmulatorOrigin,
  PROJECT_ID,
} from '@/dev/firebase/emulatorSettings';
import { isPortInUse } from '@/dev/scripts/isPortInUse';

const EMULATOR_LOG_PATH = 'emulators.log';
/** Includes the CLI's download of the Firestore emulator on its first run. */
const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 300;
const PROBE_URL = `${getEmulatorOrigin('functions')}/${PROJECT_ID}/us-central1/authorizeSpectator`;

const runCommand = promisify(exec);

/** The functions load last, so all emulators are ready when one of them answers a preflight. */
async function areEmulatorsReady(): Promise<boolean> {
  return fetch(PROBE_URL, {
    method: 'OPTIONS',
    signal: AbortSignal.timeout(60_000),
  }).then(
    (response) => response.status === 204,
    () => false,
  );
}

/** Returns one message for each reason why the emulators can be neither reused nor started. */
export async function findEmulatorProblems(): Promise<string[]> {
  if (await areEmulatorsReady()) return [];
  const problems: string[] = [];
  // macOS has a `java` on PATH even when no runtime is installed.
  await runCommand('java -version').catch(() =>
    problems.push('Java is missing: install Java 17 or later.'),
  );
  if (!which.sync('firebase', { nothrow: true })) {
    problems.push(
      'The Firebase CLI is missing: run "npm install --global firebase-tools@14".',
    );
  }
  for (const [name, port] of Object.entries(EMULATOR_PORTS)) {
    if (await isPortInUse(port)) {
      problems.push(
        `Port ${port}, which the ${name} emulator needs, is in use: stop the program that listens on it.`,
      );
    }
  }
  return problems;
}

/**
 * The CLI shuts the emulators down when its script ends, and `node -` ends when stdin closes.
 * No Java process is therefore left behind, even if this process is killed.
 */
function spawnEmulators() {
  const names = EMULATOR_NAMES.join(',');
  const logFile = openSync(EMULATOR_LOG_PATH, 'w');
  const cli = spawn(
    `firebase emulators:exec --only ${names} --project ${PROJECT_ID} "node -"`,
    {
      shell: true,
      // A second Ctrl-C would make the CLI exit without stopping Java.
      detached: true,
      stdio: ['pipe', logFile, logFile],
      // In seconds. The default of 10 is too short on a busy machine.
      env: { ...process.env, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
    },
  );
  closeSync(logFile);
  return cli;
}

async function waitUntilReady(cli: ChildProcess): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (true) {
    const log = readFileSync(EMULATOR_LOG_PATH, 'utf8');
    if (await areEmulatorsReady()) return;
    // The CLI runs its script even if the functions failed to load.
    const hasFailed = cli.exitCode !== null || log.includes('Running script');
    if (hasFailed || Date.now() > deadline) {
      cli.stdin!.end();
      throw new Error(`The Firebase emulators did not start:\n${log}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/**
 * Builds the functions, then starts the emulators unless they are running already.
 * Resolves to a function that stops only what this call started.
 */
export async function startEmulators(): Promise<() => Promise<void>> {
  Object.assign(process.env, EMULATOR_ENV);
  await runCommand('npm run build --workspace functions');
  if (await areEmulatorsReady()) return async () => {};

  const problems = await findEmulatorProblems();
  if (problems.length > 0) throw new Error(problems.join('\n'));

  const cli = spawnEmulators();
  const exit = once(cli, 'exit');
  await waitUntilReady(cli);
  return async () => {
    cli.stdin!.end();
    await exit;
  };
}
