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
  browserErrors: async ({}, provide) => {
    const errors = new BrowserErrors();
    await provide(errors);
    expect(
      errors.getUnexpectedErrors(),
      'console errors and uncaught exceptions',
    ).toEqual([]);
  },
  page: async ({ page, browserErrors }, provide) => {
    browserErrors.watchContext(page.context());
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
  supporter: async ({ browser, browserErrors, siteUrl }, provide) => {
    const context = await browser.newContext({
      baseURL: siteUrl,
      viewport: { width: 390, height: 844 },
    });
    browserErrors.watchContext(context);
    await provide(await context.newPage());
    await context.close();
  },
});

export { expect };
