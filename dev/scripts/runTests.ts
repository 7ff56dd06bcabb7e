import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { JSONReport } from '@playwright/test/reporter';
import { sum } from 'd3-array';

import { startEmulators } from '@/dev/firebase/startEmulators';

interface TestCounts {
  passedCount: number;
  failedCount: number;
}

interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
  numRuntimeErrorTestSuites: number;
}

const reportDirectory = mkdtempSync(path.join(tmpdir(), 'wheelwake-tests-'));
const reportPath = path.join(reportDirectory, 'report.json');

/** A runner that exits with an error or writes no report counts as at least one failure. */
function runTestRunner<Report>(
  nodeArguments: string[],
  countTests: (report: Report) => TestCounts,
): TestCounts {
  rmSync(reportPath, { force: true });
  const { status } = spawnSync(process.execPath, nodeArguments, {
    stdio: 'inherit',
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
  });
  if (!existsSync(reportPath)) return { passedCount: 0, failedCount: 1 };
  const { passedCount, failedCount } = countTests(
    JSON.parse(readFileSync(reportPath, 'utf8')),
  );
  return {
    passedCount,
    failedCount: Math.max(failedCount, status === 0 ? 0 : 1),
  };
}

const runJest = (...jestArguments: string[]) =>
  runTestRunner<JestReport>(
    [
      require.resolve('jest/bin/jest'),
      '--json',
      `--outputFile=${reportPath}`,
      ...jestArguments,
    ],
    (report) => ({
      passedCount: report.numPassedTests,
      failedCount: report.numFailedTests + report.numRuntimeErrorTestSuites,
    }),
  );

async function runTests(): Promise<void> {
  // Both runners reuse these emulators.
  const stopEmulators = await startEmulators();
  const unitCounts = runJest('--selectProjects', 'node', 'native');
  // Beside other suites, a plain write can time out on one of the Firestore emulator's transaction locks.
  const emulatorCounts = runJest(
    '--runInBand',
    '--ignoreProjects',
    'node',
    'native',
  );
  const playwrightCounts = runTestRunner<JSONReport>(
    [require.resolve('@playwright/test/cli'), 'test', '--reporter=list,json'],
    ({ stats, errors }) => ({
      passedCount: stats.expected + stats.flaky,
      failedCount: stats.unexpected + errors.length,
    }),
  );
  await stopEmulators();

  const allCounts = [unitCounts, emulatorCounts, playwrightCounts];
  const passedCount = sum(allCounts, (counts) => counts.passedCount);
  const failedCount = sum(allCounts, (counts) => counts.failedCount);
  console.log(`${passedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
}

runTests()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  })
  .finally(() => rmSync(reportDirectory, { recursive: true }));
