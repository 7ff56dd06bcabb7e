import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { range } from 'd3-array';

const WORKER_COUNT = 3;
const MAX_FAILURE_COUNT = 10;
const STARTUP_TIMEOUT_S = 120;
const MAX_LOG_LENGTH = 1500;

/** A separate process, because a case that loops or exhausts the heap cannot report that itself. */
function startWorker({ path, maxCpuS, maxMemoryMb }) {
  const child = fork(join(__dirname, 'worker.ts'), [path], {
    execArgv: [...process.execArgv, `--max-old-space-size=${maxMemoryMb}`],
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  let log = '';
  child.stderr.on('data', (text) => {
    log = (log + text).slice(-MAX_LOG_LENGTH);
  });
  child.on('close', (code, signal) => {
    child.emit('message', { error: `The worker exited: ${signal ?? code}` });
  });

  async function receiveResult(timeoutS) {
    const [result] = await once(child, 'message', {
      signal: AbortSignal.timeout(timeoutS * 1000),
    }).catch(() => [{ error: `No result within timeoutS (${timeoutS})` }]);
    if (result.cpuS > maxCpuS)
      result.error ??= `cpuS (${result.cpuS}) must be <= ${maxCpuS}`;
    if (result.memoryMb > maxMemoryMb)
      result.error ??= `memoryMb (${result.memoryMb}) must be <= ${maxMemoryMb}`;
    if (result.error && log) result.error += `\nEnd of stderr:\n${log}`;
    log = '';
    return result;
  }
  const startup = receiveResult(STARTUP_TIMEOUT_S);

  return {
    async runCase(testCase, timeoutS) {
      const { error } = await startup;
      if (error) return { error };
      child.send(testCase);
      return receiveResult(timeoutS);
    },
    killProcess: () => child.kill('SIGKILL'),
  };
}

/** Resolves with a result for each case that ran. It starts none after MAX_FAILURE_COUNT failures. */
export async function runCases(scenario, testCases) {
  const queue = [...testCases];
  const results = [];
  let failureCount = 0;

  async function consumeQueue() {
    let worker;
    while (queue.length > 0 && failureCount < MAX_FAILURE_COUNT) {
      const testCase = queue.shift();
      worker ??= startWorker(scenario);
      const result = await worker.runCase(testCase, scenario.timeoutS);
      results.push({ ...testCase, ...result });
      if (!result.error) continue;
      failureCount++;
      worker.killProcess();
      worker = undefined;
    }
    worker?.killProcess();
  }
  await Promise.all(range(WORKER_COUNT).map(consumeQueue));
  return results;
}
