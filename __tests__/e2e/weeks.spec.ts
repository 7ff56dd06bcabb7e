import { differenceInDays } from 'date-fns';

import {
  createDayFixes,
  FILE_START_T,
  RIDE_ENCODERS,
} from '@/__tests__/helpers/rideFiles';

import { expect, test } from './fixtures';
import {
  chooseFiles,
  dragByTouch,
  expectMetricBetween,
  getButton,
  getCard,
  getRideItems,
  importRide,
  openTab,
} from './rider';

async function importSecondRide(phone, day) {
  await openTab(phone, 'Settings');
  await getButton(phone, /^Import rides/).click();
  await chooseFiles(phone, {
    'new.fit': RIDE_ENCODERS.fit(createDayFixes(day)),
  });
  await expectMetricBetween(phone, 'Imported', 1, 1);
  await getButton(phone, 'Back').click();
  await openTab(phone, 'Log');
}

async function showEarlierWeeks(phone) {
  const chart = getCard(phone, 'Weeks').getByRole('slider');
  const latestLabel = await chart.getAttribute('aria-label');
  await getButton(phone, 'Earlier weeks').click();
  await expect(chart).not.toHaveAccessibleName(latestLabel);
  return { chart, latestLabel };
}

test.beforeEach(({ phone }) => importRide(phone, createDayFixes(-400)));

test('log: each of three immediate presses turns one page of weeks', async ({
  phone,
}) => {
  const chart = getCard(phone, 'Weeks').getByRole('slider');
  const latestLabel = await chart.getAttribute('aria-label');
  const expectedBox = await chart.boundingBox();
  await getButton(phone, 'Earlier weeks').evaluate(async (button) => {
    // React renders in a microtask, and no frame or timer runs between the presses.
    for (let count = 0; count < 3; count++) await button.click();
  });
  await expect(chart).not.toHaveAccessibleName(latestLabel);
  for (let count = 0; count < 3; count++) {
    await expect.poll(() => chart.boundingBox()).toEqual(expectedBox);
    const label = await chart.getAttribute('aria-label');
    await getButton(phone, 'Later weeks').click();
    await expect(chart).not.toHaveAccessibleName(label);
  }
  await expect(chart).toHaveAccessibleName(latestLabel);
});

test('log: the weeks keep their page when a report opens during a scroll', async ({
  phone,
}) => {
  const { chart, latestLabel } = await showEarlierWeeks(phone);
  await getRideItems(phone).evaluate((row) =>
    addEventListener('scroll', () => setTimeout(() => row.click()), {
      capture: true,
      once: true,
    }),
  );
  await getButton(phone, 'Later weeks').click();
  await expect(
    phone.getByRole('slider', { name: 'Speed chart' }),
  ).toBeVisible();
  // A browser's list reports the end of a scroll 100 ms after it.
  await phone.page().waitForTimeout(300);
  await getButton(phone, 'Back').click();
  await expect(chart).toHaveAccessibleName(latestLabel);
});

test('log: the weeks keep their page when the width changes during a scroll', async ({
  phone,
}) => {
  const { chart, latestLabel } = await showEarlierWeeks(phone);
  await phone.evaluate(({ style }) =>
    addEventListener('scroll', () => (style.width = '330px'), {
      capture: true,
      once: true,
    }),
  );
  await getButton(phone, 'Later weeks').click();
  await phone.page().waitForTimeout(300);
  await expect(chart).toHaveAccessibleName(latestLabel);
  await expect(chart).toBeInViewport({ ratio: 0.9 });
});

test('log: deleting the oldest ride ends the selection of its week', async ({
  phone,
}) => {
  await importSecondRide(phone, 0);
  await expect(getRideItems(phone)).toHaveCount(2);

  const earlierButton = getButton(phone, 'Earlier weeks');
  await expect(async () => {
    await earlierButton.dispatchEvent('click');
    expect(await earlierButton.isDisabled()).toBe(true);
  }).toPass({ intervals: [100] });
  await getCard(phone, 'Weeks').getByRole('slider').press('ArrowLeft');
  await expect(getButton(phone, 'Show all rides')).toBeVisible();

  await getButton(phone, 'Search rides').click();
  await getRideItems(phone).filter({ hasText: '2025' }).click();
  await getButton(phone, 'Delete').click();
  await getButton(phone, 'Delete ride').click();
  await expect(getRideItems(phone)).toHaveCount(1);
  await getButton(phone, 'Back').click();
  await expect(getCard(phone, 'Weeks').getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    /^This week/,
  );
  await expect(getButton(phone, 'Show all rides')).toHaveCount(0);
  await expect(getRideItems(phone)).toHaveCount(1);
});

test('log: the selected week stays in view when a new week moves it to another page', async ({
  phone,
}) => {
  const chart = getCard(phone, 'Weeks').getByRole('slider');
  const latestLabel = await chart.getAttribute('aria-label');
  await chart.click({ position: { x: 1, y: 50 } });
  await expect(getButton(phone, 'Show all rides')).toBeVisible();
  const selectedText = await chart.getAttribute('aria-valuetext');

  await importSecondRide(
    phone,
    differenceInDays(Date.now(), FILE_START_T) + 14,
  );
  await expect(chart).not.toHaveAccessibleName(latestLabel);
  await expect(chart).toHaveAttribute('aria-valuetext', selectedText);
  await expect(chart).toBeInViewport({ ratio: 0.9 });
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('log: a swipe on the bars shows earlier weeks, and only a tap selects one', async ({
    phone,
  }) => {
    const chart = getCard(phone, 'Weeks').getByRole('slider');
    await expect(getButton(phone, 'Later weeks')).toBeDisabled();
    await dragByTouch(chart, 220, 0);
    await expect(getButton(phone, 'Later weeks')).toBeEnabled();
    await expect(getButton(phone, 'Show all rides')).toHaveCount(0);
    await chart.tap();
    await expect(getButton(phone, 'Show all rides')).toBeVisible();
  });
});
