import { randomUUID } from 'node:crypto';

import {
  createDayFixes,
  encodeText,
  formatGpx,
} from '@/__tests__/helpers/rideFiles';
import { seedEvent } from '@/dev/firebase/sampleEvent';
import { clamp } from '@/lib/analysis/numeric';

import {
  findEvent,
  getDialog,
  getSharingBanner,
  startEventRide,
} from './eventRider';
import { test as base, expect } from './fixtures';
import {
  expectAccessiblePage,
  expectAccessibleScreen,
  SMALL_PHONE,
} from './pageChecks';
import {
  chooseFiles,
  getButton,
  getCard,
  getHeading,
  getRideItems,
  openTab,
  startRide,
  stopRide,
} from './rider';
import { createScriptedRider } from './scriptedRider';

const LONG_NAME = 'Donaudampfschifffahrtsgesellschaftsrundfahrt Заезд 富士山';

const test = base.extend({
  event: async ({ organiser, timezoneId }, provide) =>
    provide(
      await seedEvent(organiser, { name: LONG_NAME, timeZone: timezoneId }),
    ),
  phone: async ({ phone, simulator }, provide) => {
    await simulator.setFrameWidth(320);
    await provide(phone);
  },
});

// Axe would measure the contrast of text that is still fading in.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Also expects the focus to enter the dialog, and to return to `opener` on Escape. */
async function expectAccessibleDialog(phone, opener) {
  const dialog = phone.getByRole('dialog');
  await opener.click();
  await expectAccessibleScreen(dialog);
  await expect(dialog.and(phone.locator(':focus-within'))).toBeVisible();
  await phone.page().keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await expect(opener).toBeFocused();
}

/** One ride a day over the same climb. Ends on the import's result. */
async function importClimbRides(phone, rideCount: number) {
  const files = { [`${LONG_NAME}.gpx`]: encodeText('not a ride') };
  for (let day = 0; day < rideCount; day++) {
    const fixes = createDayFixes(day, 330).map((fix, index) => ({
      ...fix,
      altM: clamp((index - 60) * 0.5, 0, 100),
    }));
    files[`${day}.gpx`] = encodeText(
      formatGpx({ name: LONG_NAME, segments: [fixes] }),
    );
  }
  await chooseFiles(phone, files);
  await expect(phone.getByText(/rides? imported/)).toBeVisible();
}

test('accessibility: settings, sensors and the account', async ({
  phone,
  simulator,
}) => {
  await openTab(phone, 'Settings');
  await expectAccessibleScreen(getButton(phone, 'Sign in with Google'));
  for (const name of [/^Your weight/, /^Bike type/, 'Delete all rides'])
    await expectAccessibleDialog(phone, getButton(phone, name));

  await getButton(phone, 'Heart rate: Not paired').click();
  await expectAccessibleScreen(getButton(phone, /: Pair$/));
  await getButton(phone, /: Pair$/).click();
  await expectAccessibleScreen(getButton(phone, /^Forget/));
  await getButton(phone, 'Back').click();

  await simulator.getControl('Test account').fill(randomUUID());
  await getButton(phone, 'Sign in with Google').click();
  await expectAccessibleScreen(phone.getByText('Backup is up to date'));
  await expectAccessibleDialog(phone, getButton(phone, 'Sign out'));
});

test('accessibility: import, the log and export', async ({ phone }) => {
  await openTab(phone, 'Log');
  await expectAccessibleScreen(getHeading(phone, 'No rides yet'));
  await getButton(phone, 'Import rides').click();
  await expectAccessibleScreen(getButton(phone, 'Choose files'));
  await importClimbRides(phone, 3);
  await expectAccessibleScreen(getButton(phone, 'Open the log'));
  await getButton(phone, 'Open the log').click();
  await expectAccessibleScreen(getRideItems(phone).first());

  await getButton(phone, 'Search rides').click();
  await phone.getByLabel('Ride name').fill('заезд');
  await expectAccessibleScreen(getRideItems(phone).first());
  await getButton(phone, 'Back').click();
  await getButton(phone, 'Speed trends').click();
  await expectAccessibleScreen(phone.getByRole('slider').first());
  await getButton(phone, 'Back').click();

  await openTab(phone, 'Personal bests');
  await expectAccessibleScreen(getButton(phone, /^Open /).first());
  await openTab(phone, 'Climbs');
  await expectAccessibleScreen(getButton(phone, / climb, /));
  await getButton(phone, / climb, /).click();
  await expectAccessibleScreen(getButton(phone, /^1st, /).first());
  await getButton(phone, 'Back').click();

  await openTab(phone, 'Settings');
  await getButton(phone, 'Export all rides').click();
  await getButton(phone, 'Start export').click();
  await expectAccessibleScreen(getButton(phone, /^Save ZIP file/));
});

test('accessibility: a ghost race, its report and the trim', async ({
  phone,
  simulator,
}) => {
  await simulator.selectRoute('climb-1km');
  await simulator.setPlaybackRate(200);
  await startRide(phone);
  await simulator.waitForRouteEnd();
  await stopRide(phone);
  await getButton(phone, 'Race as ghost').click();
  await expectAccessibleScreen(getButton(phone, /^Race a ghost: .* ride/));
  await getButton(phone, /^Race a ghost/).click();
  await expectAccessibleScreen(getRideItems(phone));
  await getButton(phone, 'Back').click();

  await startRide(phone);
  await simulator.waitForRouteEnd();
  await expectAccessibleScreen(getCard(phone, 'Ghost'));
  await stopRide(phone);
  await expectAccessibleScreen(getCard(phone, 'Ghost race'));
  for (const name of ['Rename', 'Delete'])
    await expectAccessibleDialog(phone, getButton(phone, name));

  await getButton(phone, 'Compare with another ride').click();
  await expectAccessibleScreen(getRideItems(phone));
  await getButton(phone, 'Back').click();
  await getButton(phone, 'Replay the race').click();
  await expectAccessibleScreen(getCard(phone, 'Replay'));
  await getButton(phone, 'Back').click();
  await getButton(phone, 'Trim').click();
  await expectAccessibleScreen(
    phone.getByRole('slider', { name: 'End of ride' }),
  );
});

test('accessibility: an event ride with two sensors', async ({
  phone,
  simulator,
  event,
}) => {
  for (const sensorName of ['Heart rate', 'Cadence']) {
    await getButton(phone, `${sensorName}: Not paired`).click();
    await getButton(phone, /: Pair$/).click();
    await getButton(phone, 'Back').click();
  }
  await openTab(phone, 'Events');
  await expectAccessibleScreen(getHeading(phone, 'No events yet'));
  await findEvent(phone, event.code);
  await getButton(phone, 'Claim bib').click();
  const dialog = getDialog(phone, 'Claim your bib');
  await expectAccessibleScreen(dialog);
  await dialog.getByRole('textbox', { name: 'Bib number' }).fill('214');
  await getButton(dialog, 'Claim bib').click();
  await expectAccessibleScreen(getButton(phone, 'Start event ride'));

  await startEventRide(phone);
  await expectAccessibleScreen(getButton(phone, /Next stop/));
  await expect(phone.getByRole('group', { name: /^Cadence/ })).toBeInViewport({
    ratio: 0.99,
  });
  await expectAccessibleDialog(phone, getSharingBanner(phone));
  await getButton(phone, 'Pause').click();
  await expectAccessibleScreen(getButton(phone, 'Resume'));
  await simulator.powerOff();
  await expectAccessibleScreen(getCard(phone, 'Still riding?'));
});

test('accessibility: the public pages', async ({
  supporter,
  event,
  siteUrl,
}) => {
  await supporter.setViewportSize(SMALL_PHONE);
  for (const path of ['/', '/privacy', '/sign-in', '/watch']) {
    await supporter.goto(path);
    await expect(supporter.getByRole('heading').first()).toBeVisible();
    await expectAccessiblePage(supporter);
  }

  const rider = await createScriptedRider(event, siteUrl, {
    displayName: 'Константин 富士山',
  });
  await rider.startRide();
  await rider.sendPositions({ courseDistanceM: 2700 });
  await supporter.goto(rider.getLink());
  await expect(
    supporter.getByRole('img', { name: 'Rider', exact: true }),
  ).toBeVisible();
  await expectAccessiblePage(supporter);
});

test('accessibility: the organiser’s pages', async ({
  supporter: page,
  organiser: { login },
  event,
}) => {
  const body = page.locator('body');
  await page.setViewportSize(SMALL_PHONE);
  await page.goto('/organiser');
  await page.getByLabel('Email').fill(login.email);
  await page.getByLabel('Password', { exact: true }).fill(login.password);
  await expectAccessiblePage(page);
  await getButton(body, 'Sign in').click();

  const eventLink = page.getByRole('link', { name: event.name });
  await expect(eventLink).toBeVisible();
  await expectAccessiblePage(page);
  await eventLink.click();
  await expect(page.getByRole('group', { name: 'Course map' })).toBeVisible();
  await expectAccessiblePage(page);
  await getButton(body, 'Delete event').click();
  await expect(getButton(body, 'Delete for good')).toBeVisible();
  await expectAccessiblePage(page);
});
