import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { createTestPhone } from '@/__tests__/helpers/testPhone';
import { createLocalPlan } from '@/__tests__/stress/kills/localPlans';
import {
  assertDatabaseIntegrity,
  KILLS_PER_CASE,
} from '@/__tests__/stress/kills/simulateKills';

const CHILD_TIMEOUT_MS = 60_000;
const MAX_KILL_INDEXES = { recording: 60, import: 80, migration: 15 };

// A bundle starts several times faster than the same modules through tsx.
const childSource = buildSync({
  entryPoints: [join(__dirname, 'sigkillChild.ts')],
  bundle: true,
  platform: 'node',
  external: ['@photostructure/sqlite'],
  write: false,
}).outputFiles[0].text;

const getDatabasePath = (directory) => join(directory, 'wheelwake.db');

async function runInTemporaryDirectory(operation) {
  const directory = mkdtempSync(join(tmpdir(), 'wheelwake-stress-'));
  try {
    await operation(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

async function runOnPhone(directory, operation) {
  const databasePath = getDatabasePath(directory);
  const phone = await createTestPhone({ databasePath });
  await operation(phone);
  phone.killApp();
  phone.connection.close();
}

/** Returns the number of steps that the child completed. */
function runChild(options) {
  const { error, status, signal, stdout, stderr } = spawnSync(
    process.execPath,
    ['-', JSON.stringify(options)],
    { input: childSource, timeout: CHILD_TIMEOUT_MS },
  );
  assert.ifError(error);
  assert(status === 0 || signal === 'SIGKILL', `The child failed: ${stderr}`);
  return stdout.length;
}

/** Reads a copy, so that the next child must recover the write-ahead log itself. */
const verifyCopy = (directory, plan, completedStepCount) =>
  runInTemporaryDirectory((copyDirectory) => {
    cpSync(directory, copyDirectory, { recursive: true });
    return runOnPhone(copyDirectory, async (phone) => {
      await assertDatabaseIntegrity(phone);
      await plan.verifyState(phone, completedStepCount);
    });
  });

export async function runCase(random) {
  const labels = [];

  async function runPlan(directory) {
    const seed = random.pickSeed();
    const plan = createLocalPlan(seed);
    if (plan.preparePhone) await runOnPhone(directory, plan.preparePhone);
    let stepIndex = 0;
    while (stepIndex < plan.steps.length) {
      stepIndex += runChild({
        seed,
        stepIndex,
        databasePath: getDatabasePath(directory),
        killIndex:
          labels.length < KILLS_PER_CASE
            ? random.pickInteger(0, MAX_KILL_INDEXES[plan.name])
            : null,
        delayMs: random.pickSize(2000) / 1000,
      });
      if (stepIndex < plan.steps.length) labels.push(`kills in ${plan.name}`);
      await verifyCopy(directory, plan, stepIndex);
    }
  }
  while (labels.length < KILLS_PER_CASE) await runInTemporaryDirectory(runPlan);
  return labels;
}
