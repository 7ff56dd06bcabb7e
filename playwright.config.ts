import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const { CI, CHROMIUM_PATH, E2E_BASE_URL, E2E_PORT = '8090' } = process.env;
const baseURL = E2E_BASE_URL ?? `http://localhost:${E2E_PORT}`;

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
  outputDir: `test-results/${E2E_PORT}`,
  fullyParallel: true,
  forbidOnly: Boolean(CI),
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
    launchOptions: { executablePath: CHROMIUM_PATH ?? findChromium() },
  },
  webServer: E2E_BASE_URL
    ? undefined
    : {
        command: `npx tsx dev/scripts/serveBuild.ts ${E2E_PORT}`,
        url: baseURL,
        timeout: 600_000,
      },
});
