import { once } from 'node:events';
import { writeSync } from 'node:fs';
import { Worker } from 'node:worker_threads';

import { createTestPhone } from '@/__tests__/helpers/testPhone';
import { createLocalPlan } from '@/__tests__/stress/kills/localPlans';

// On its own thread, so that the signal can arrive while the main thread is inside SQLite.
const KILL_THREAD_SOURCE = `
  const { trigger, delayMs } = require('node:worker_threads').workerData;
  require('node:worker_threads').parentPort.postMessage('ready');
  Atomics.wait(trigger, 0, 0);
  Atomics.wait(trigger, 0, 1, delayMs);
  process.kill(process.pid, 'SIGKILL');`;

/** Writes one byte to stdout for each completed step. */
async function runSteps({ seed, databasePath, stepIndex, killIndex, delayMs }) {
  const { steps } = createLocalPlan(seed);
  const trigger = new Int32Array(new SharedArrayBuffer(4));
  const workerData = { trigger, delayMs };
  await once(
    new Worker(KILL_THREAD_SOURCE, { eval: true, execArgv: [], workerData }),
    'message',
  );

  const phone = await createTestPhone({ databasePath });
  phone.location.isUpdating = true;
  let statementCount = 0;
  phone.onStatement = () => {
    if (statementCount++ !== killIndex) return;
    Atomics.store(trigger, 0, 1);
    Atomics.notify(trigger, 0);
  };
  for (const runStep of steps.slice(stepIndex)) {
    await runStep(phone);
    writeSync(process.stdout.fd, '.');
  }
  process.exit();
}

void runSteps(JSON.parse(process.argv[2]));
