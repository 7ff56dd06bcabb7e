import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const port = process.env.E2E_PORT ?? '8090';
const baseURL = process.env.E2E_BASE_URL ?? `http://localhost:${port}`;

function findChromium(): string {
  for (const command of CHROMIUM_COMMANDS) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(
    `PATH has none of ${CHROMIUM_COMMANDS.join(', ')}: install Chromium or set CHROMIUM_PATH`,
  );
}

export default defineConfig({
  testDir: '__tests__/e2e',
  outputDir: `test-results/${port}`,
  globalSetup: './dev/testing/playwrightGlobalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A shared CI machine can stall. The report lists a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    locale: 'en-IE',
    timezoneId: 'Europe/Paris',
    viewport: { width: 1100, height: 960 },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // Without a GPU, Chromium emulates GPU rasterisation at a high CPU cost.
      args: ['--disable-gpu', '--disable-gpu-rasterization'],
    },
  },
  webServer: process.env.E2E_BASE_URL
    ? undefined
    : {
        command: `node --import tsx dev/scripts/serveBuild.ts ${port}`,
        url: baseURL,
        timeout: 600_000,
      },
});
