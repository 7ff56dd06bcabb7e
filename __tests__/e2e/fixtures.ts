/* eslint-disable no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern. */
import {
  test as base,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';

import { createOrganiser, type Organiser } from '@/dev/firebase/accounts';
import { getSiteUrl } from '@/dev/firebase/emulatorSettings';
import { seedEvent } from '@/dev/firebase/sampleEvent';
import type { CyclingEvent } from '@/lib/contracts/event';

import { BrowserErrors } from './browserErrors';
import { SimulatorPanel } from './simulatorPanel';

export const test = base.extend<{
  browserErrors: BrowserErrors;
  phone: Locator;
  simulator: SimulatorPanel;
  siteUrl: string;
  organiser: Organiser;
  event: CyclingEvent;
  supporter: Page;
}>({
  /** Runs for every test, and covers each context that the test opens. */
  browserErrors: [
    async ({ browser }, provide) => {
      const errors = new BrowserErrors();
      const watchContext = (context) => errors.watchContext(context);
      browser.on('context', watchContext);
      await provide(errors);
      browser.off('context', watchContext);
      expect(
        errors.getUnexpectedErrors(),
        'console errors and uncaught exceptions',
      ).toEqual([]);
    },
    { auto: true },
  ],
  page: async ({ page }, provide) => {
    await page.goto('/');
    await provide(page);
  },
  phone: ({ page }, provide) =>
    provide(page.getByRole('region', { name: 'Phone', exact: true })),
  simulator: ({ page }, provide) => provide(new SimulatorPanel(page)),
  siteUrl: ({ baseURL }, provide) =>
    provide(getSiteUrl(Number(new URL(baseURL).port))),
  organiser: async ({}, provide) => provide(await createOrganiser()),
  event: async ({ organiser, timezoneId }, provide) =>
    provide(await seedEvent(organiser, { timeZone: timezoneId })),
  /** A blank, phone-sized page in a context of its own. Relative URLs lead to the web pages. */
  supporter: async ({ browser, siteUrl }, provide) => {
    const context = await browser.newContext({
      baseURL: siteUrl,
      viewport: { width: 390, height: 844 },
    });
    await provide(await context.newPage());
    await context.close();
  },
});

export { expect };
