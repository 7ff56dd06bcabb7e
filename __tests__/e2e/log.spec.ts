import type { Locator } from '@playwright/test';

import { createDayFixes, formatGpx } from '@/__tests__/helpers/rideFiles';
import {
  buildTrack,
  createLeg,
  repeatLegs,
} from '@/__tests__/helpers/trackBuilder';
import { clamp } from '@/lib/analysis/numeric';
import { FIXES_PER_BATCH } from '@/lib/database/fixBatches';

import { expect, test } from './fixtures';
import {
  expectMetricBetween,
  getButton,
  getCard,
  getHeading,
  getRideItems,
  importRide,
  openTab,
  readMetric,
  startRide,
  stopRide,
} from './rider';

/** On the flat, for 70 kg on a 9 kg road bike. */
const SPEEDS_MPS = { 250: 10.19, 260: 10.34 };

async function recordSteadyRide(
  phone: Locator,
  simulator,
  powerW: keyof typeof SPEEDS_MPS,
) {
  const fixes = buildTrack([createLeg(330, SPEEDS_MPS[powerW])]);
  await openTab(phone, 'Ride');
  await simulator.loadFile({
    name: `${powerW}.gpx`,
    buffer: Buffer.from(formatGpx({ segments: [fixes] })),
  });
  await simulator.setPlaybackRate(200);
  await startRide(phone);
  await simulator.waitForRouteEnd();
  await stopRide(phone);
}

async function addSeason(phone: Locator, simulator) {
  await Promise.all([
    phone.page().waitForEvent('load', { timeout: 90_000 }),
    getButton(simulator.panel, 'A season').click(),
  ]);
  await openTab(phone, 'Log');
  await expect(phone.getByText('90 rides')).toBeVisible();
}

test('acceptance 3: 260 W for 5 minutes after a best of 250 W gets a PB badge', async ({
  phone,
  simulator,
}) => {
  const row = getCard(phone, 'Best efforts').getByRole('row', {
    name: /^5 min/,
  });
  const celebration = getCard(phone, 'New records');
  await recordSteadyRide(phone, simulator, 250);
  await phone.getByLabel('Your weight (kg)').fill('70');
  await getButton(phone, 'Save weight').click();
  await expect(row).toContainText('250 W');
  await getButton(phone, 'Back').click();

  await recordSteadyRide(phone, simulator, 260);
  await expect(row).toHaveAccessibleName(/^5 min PB 260 W/);
  await expect(celebration).toContainText('5 min: 260 W estimated');
  await expect(celebration).toHaveCSS('overflow', 'hidden');
  await getButton(phone, 'Back').click();

  await recordSteadyRide(phone, simulator, 250);
  await expect(phone.getByText('PB 1, 5 min')).toHaveCount(2);
  await expect(row).toHaveAccessibleName(/^5 min 250 W/);
  await expect(celebration).toHaveCount(0);
  await getButton(phone, 'Back').click();

  await openTab(phone, 'Personal bests');
  const best = getCard(phone, 'Best 5 min');
  await expectMetricBetween(best, 'Power', 260, 260);
  await getButton(best, /^Open /).click();
  await expect(row).toHaveAccessibleName(/^5 min PB 260 W/);
  await expect(celebration).toHaveCount(0);
  await getButton(phone, /^Bests and ranks/).click();
  await phone.page().getByRole('radio', { name: 'Left out' }).click();
  await expect(row).toHaveAccessibleName(/^5 min 260 W/);
  await getButton(phone, 'Back').click();
  await expectMetricBetween(best, 'Power', 250, 250);
});

test('log: a season has weeks, trends, a search and climbs that can be named', async ({
  phone,
  simulator,
}) => {
  test.slow();
  await addSeason(phone, simulator);

  await getButton(phone, 'Earlier weeks').click();
  await expect(getButton(phone, 'Later weeks')).toBeEnabled();
  const weeks = getCard(phone, 'Weeks');
  await weeks.getByRole('slider').click({ position: { x: 290, y: 60 } });
  await expect(getButton(phone, 'Show all rides')).toBeVisible();
  await expect(async () => {
    const labels = await getRideItems(phone).evaluateAll((items) =>
      items.map((item) => item.ariaLabel),
    );
    const totalKm = labels.reduce(
      (sum, label) => sum + Number(/([\d.]+) km/.exec(label)[1]),
      0,
    );
    expect(totalKm).toBeGreaterThan(0);
    expect(totalKm).toBeCloseTo(await readMetric(weeks, 'Distance'), 0);
  }).toPass({ timeout: 15_000 });
  await getButton(phone, 'Show all rides').click();

  await getButton(phone, 'Speed trends').click();
  await expect(getCard(phone, 'Commute')).toContainText('Trend +', {
    timeout: 180_000,
  });
  await getButton(phone, 'Back').click();

  await getButton(phone, 'Search rides').click();
  await phone.getByLabel('Ride name').fill('CAFE');
  await expect(
    getRideItems(phone).filter({ hasNotText: 'Café run' }),
  ).toHaveCount(0);
  await expect(getRideItems(phone).first()).toBeVisible();
  await phone.getByLabel('Ride name').fill('%');
  await expect(getHeading(phone, 'No ride has that name')).toBeVisible();
  await getButton(phone, 'Back').click();

  await openTab(phone, 'Climbs');
  await getButton(phone, / climb, /)
    .first()
    .click();
  await getButton(phone, 'Rename climb').click();
  await phone.page().getByLabel('Climb name').fill('Côte du Bureau');
  await phone.page().keyboard.press('Enter');
  await getButton(phone, /^1st, /)
    .first()
    .click();
  await expect(getButton(phone, /^Côte du Bureau, 1st of \d+$/)).toBeVisible();
});

test('log: a list scrolls to every ride, keeps its position under a report and shrinks for a search', async ({
  page,
  phone,
  simulator,
}) => {
  test.slow();
  await addSeason(phone, simulator);
  await getButton(phone, 'Search rides').click();
  await getRideItems(phone).first().hover();
  const labels = new Set<string>();
  await expect(async () => {
    for (const label of await getRideItems(phone).evaluateAll((items) =>
      // A badge appears when the log has been updated.
      items.map((item) => item.ariaLabel.split(', PB ')[0]),
    ))
      labels.add(label);
    await page.mouse.wheel(0, 400);
    expect(labels.size).toBe(90);
  }).toPass({ intervals: [100], timeout: 60_000 });
  await expect(phone.getByRole('progressbar')).toHaveCount(0);

  const row = phone.getByRole('button', { name: [...labels].at(-1) });
  await row.scrollIntoViewIfNeeded();
  await row.hover();
  const expectedBox = await row.boundingBox();
  await row.click();
  await expect(
    phone.getByRole('slider', { name: 'Speed chart' }),
  ).toBeVisible();
  await getButton(phone, 'Back').click();
  await expect.poll(() => row.boundingBox()).toEqual(expectedBox);

  await phone.getByLabel('Ride name').fill('café');
  await expect(getRideItems(phone).first()).toContainText('Café run');
  await expect(
    getRideItems(phone).filter({ hasNotText: 'Café run' }),
  ).toHaveCount(0);
});

test('log: a report lists six climbs until the rider asks for all', async ({
  phone,
}) => {
  const hill = [createLeg(200, 4, 6), createLeg(80, 10, -6)];
  await importRide(phone, buildTrack(repeatLegs(8, hill)));
  await getRideItems(phone).click();
  const climbs = getCard(phone, 'Climbs').getByRole('listitem');
  await expect(climbs).toHaveCount(6);
  await getButton(phone, 'Show all 8 climbs').click();
  await expect(climbs).toHaveCount(8);
});

test('log: a touch moves no chart of a report on a small phone', async ({
  phone,
  simulator,
}) => {
  await simulator.setFrameWidth(320);
  const fixes = buildTrack([createLeg(11_000, 12)]);
  await importRide(
    phone,
    fixes.map((fix) => ({ ...fix, hr: 155 })),
  );
  await getRideItems(phone).click();
  const card = getCard(phone, 'Heart rate');
  const { height } = await card.boundingBox();
  await card.getByRole('slider').click({ position: { x: 245, y: 60 } });
  await expect(card).toContainText(/155 bpm\s*at 1\d\d\.\d\d km/);
  expect(await card.boundingBox()).toMatchObject({ height });
});

test('log: finds a climb in the second of three fix batches', async ({
  phone,
}) => {
  const fixes = createDayFixes(0, 2 * FIXES_PER_BATCH + 1).map(
    (fix, index) => ({
      ...fix,
      altM: clamp((index - 1.5 * FIXES_PER_BATCH) * 0.5, 0, 100),
    }),
  );
  await importRide(phone, fixes);
  await openTab(phone, 'Climbs');
  await expect(getButton(phone, /^1\.6 km climb, .* 1 attempt$/)).toBeVisible();
});

test('log: measured bests ask for the weight that the other rides need', async ({
  phone,
}) => {
  await importRide(phone, createDayFixes(0, 90));
  await openTab(phone, 'Personal bests');
  await expectMetricBetween(getCard(phone, 'Best 1 min'), 'Power', 250, 250);
  await getButton(phone, 'Enter your weight').click();
  await expect(getButton(phone, 'Your weight: Not set')).toBeVisible();
});
