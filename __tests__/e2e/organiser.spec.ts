import { createAccount } from '@/dev/firebase/accounts';
import { getEmulatorOrigin, PROJECT_ID } from '@/dev/firebase/emulatorSettings';
import { createEventInput } from '@/dev/firebase/sampleEvent';
import {
  createEvent,
  getOwnEvent,
  updateEvent,
} from '@/lib/contracts/organiserCalls';
import { callFunction } from '@/lib/firebase/callFunction';

import { expect, test } from './fixtures';
import { expectAccessiblePage, SMALL_PHONE } from './pageChecks';
import { createScriptedRider } from './scriptedRider';

const getField = (page, label) => page.getByLabel(label, { exact: true });
const clickButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();
const expectFieldError = (page, label, message) =>
  expect(getField(page, label)).toHaveAccessibleDescription(message);
const expectStatus = (page, text) =>
  expect(page.getByRole('status')).toContainText(text);

async function submitLogin(page, { email, password }) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await clickButton(page, 'Sign in');
}

async function openRoute(page, login, route = '') {
  await page.goto(`/organiser#${route}`);
  await submitLogin(page, login);
}

/** 20,000 points: 100 km due north, and back on the same road. */
function createOutAndBackFile() {
  const points = Array.from({ length: 20_000 }, (_, index) => {
    const step = Math.min(index, 20_000 - index);
    return `<rtept lat="${(45 + step * 0.00009).toFixed(6)}" lon="6"><ele>${Math.round(500 + 200 * Math.sin(step / 400))}</ele></rtept>`;
  });
  return {
    name: 'course.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(
      `<gpx><rte><name>There and Back</name>${points.join('')}</rte></gpx>`,
    ),
  };
}

test('explains a wrong password, sends a reset link and waits for the role', async ({
  supporter: page,
  browserErrors,
}) => {
  browserErrors.allowError(/status of 400 .*signInWithPassword/);
  const login = await createAccount();
  await openRoute(page, { ...login, password: 'incorrect' });
  await expect(page.getByRole('alert')).toContainText('don’t match');

  await clickButton(page, 'Forgot your password?');
  await expect(page.getByRole('alert')).toContainText(
    'a link to set a new password',
  );
  const response = await fetch(
    `${getEmulatorOrigin('auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({
      email: login.email,
      requestType: 'PASSWORD_RESET',
    }),
  );
  await expectAccessiblePage(page);

  await submitLogin(page, login);
  await expectStatus(page, 'This account can’t organise events');
  await createAccount({ ...login, isOrganiser: true });
  await clickButton(page, 'Check again');
  await expectStatus(page, 'No events yet');
  await clickButton(page, 'Sign out');
  await expectStatus(page, 'Organiser sign-in');
});

test('creates an event from a 200 km course, with stops by distance and by click', async ({
  supporter: page,
  organiser,
  event,
  browserErrors,
}) => {
  browserErrors.allowRefusal(createEvent);
  const { code } = createEventInput();
  await openRoute(page, organiser.login);
  await page.getByRole('link', { name: 'New event' }).click();
  await clickButton(page, 'Create event');
  await expectFieldError(page, 'Name', 'Give the event a name.');
  await expectFieldError(page, 'Date', 'Choose the event’s date.');
  await expectFieldError(page, 'Course file', 'Add the course from a file.');
  await expect(getField(page, 'Name')).toBeFocused();

  const file = createOutAndBackFile();
  await getField(page, 'Course file').setInputFiles(file);
  const courseCard = page.getByRole('region', { name: 'Course' });
  await expect(getField(page, 'Name')).toHaveValue('There and Back');
  await getField(page, 'Replace the course file').setInputFiles({
    ...file,
    buffer: Buffer.from('not a course'),
  });
  await expect(courseCard.getByRole('alert')).toContainText('GPX');
  await expect(courseCard).toContainText(/200\.\d\skm/);

  await page.getByRole('group', { name: 'Course map' }).click();
  await page.getByRole('button', { name: /^At 1(49|50)/ }).click();
  await clickButton(page, 'Add a stop');
  const secondStop = page.getByRole('group', { name: 'Stop 2' });
  await getField(secondStop, 'Stop name').fill('Bakery');
  await getField(secondStop, 'Distance (km)').fill('250');
  await getField(page, 'Event code').fill(event.code);
  await getField(page, 'Date').fill('2031-06-01');
  await getField(page, 'Teams (optional)').fill('Reds\n\n reds\n');
  await clickButton(page, 'Create event');
  await expectFieldError(
    secondStop,
    'Distance (km)',
    'A stop must come before the finish.',
  );
  await expectFieldError(
    page,
    'Teams (optional)',
    'reds: Two teams have this name.',
  );

  await getField(secondStop, 'Distance (km)').fill(' 72,5 km');
  await getField(page, 'Teams (optional)').fill('Reds\n\n Blues\n');
  await clickButton(page, 'Create event');
  await expectFieldError(page, 'Event code', /used already/);
  await getField(page, 'Event code').fill(`${code.toLowerCase()} `);
  await clickButton(page, 'Create event');
  await expectStatus(page, `Riders join with the code ${code}`);

  expect(
    await callFunction(organiser.functions, getOwnEvent, { code }),
  ).toMatchObject({
    name: 'There and Back',
    date: '2031-06-01',
    timeZone: 'Europe/Paris',
    teams: ['Reds', 'Blues'],
    restStops: [
      { name: 'Bakery', distanceM: 72_500 },
      { name: 'Stop 1', distanceM: expect.closeTo(150_000, -3.3) },
    ],
  });
});

test('keeps edits through Back, a reload, a failed save and a sign-out in another tab', async ({
  supporter: page,
  organiser,
  event,
  browserErrors,
}) => {
  browserErrors.allowError(/ERR_INTERNET_DISCONNECTED/);
  await openRoute(page, organiser.login);
  await page.getByRole('link', { name: event.name }).click();
  await expectStatus(page, 'Saved.');
  await getField(page, 'Name').fill('Four Hills');
  await clickButton(page, 'mi');
  await clickButton(page.getByRole('group', { name: 'Stop 1' }), 'Remove stop');
  await expect(getField(page, 'Distance (mi)').first()).toHaveValue('7.39');

  await page.goBack();
  await clickButton(page, 'Keep editing');
  const unloadPrompt = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await unloadPrompt).dismiss();

  const otherTab = await page.context().newPage();
  await otherTab.goto('/organiser');
  await clickButton(otherTab, 'Sign out');
  await expectStatus(page, 'get back to your unsaved changes');
  await otherTab.close();
  await submitLogin(page, organiser.login);
  await expect(getField(page, 'Name')).toBeVisible();

  await page.context().setOffline(true);
  await clickButton(page, 'Save changes');
  await expectStatus(page, 'Not saved. Can’t reach Wheelwake');
  await page.context().setOffline(false);
  await clickButton(page, 'Save changes');
  await expectStatus(page, 'Saved.');
  const savedEvent = await callFunction(organiser.functions, getOwnEvent, {
    code: event.code,
  });
  expect(savedEvent).toEqual({
    ...event,
    name: 'Four Hills',
    restStops: event.restStops.slice(1),
    revision: event.revision + 1,
  });

  await clickButton(page, 'Back to your events');
  await page.getByRole('link', { name: 'Four Hills' }).click();
  await expect(getField(page, 'Name')).toHaveValue('Four Hills');
  await getField(page, 'Name').fill('Five Hills');
  await clickButton(page, 'Back to your events');
  await clickButton(page, 'Discard');
  await expect(page.getByRole('link', { name: 'Four Hills' })).toBeVisible();
});

test('replaces a team code, releases a bib and deletes the event', async ({
  supporter: page,
  organiser,
  event,
  siteUrl,
  browserErrors,
}) => {
  browserErrors.allowRefusal(updateEvent);
  const [team, otherTeam] = event.teams;
  await createScriptedRider(event, siteUrl, { team });
  await page.setViewportSize(SMALL_PHONE);
  await openRoute(page, organiser.login, event.code);

  const teamCode = page
    .getByRole('listitem')
    .filter({ hasText: team })
    .getByRole('code');
  const oldTeamCode = await teamCode.textContent();
  await expectAccessiblePage(page);
  await clickButton(page, `Replace the code of ${team}`);
  await clickButton(page, 'Replace code');
  await expect(teamCode).not.toHaveText(oldTeamCode);

  await getField(page, 'Teams (optional)').fill(otherTeam);
  await clickButton(page, 'Save changes');
  await expectFieldError(page, 'Teams (optional)', /Bib 214 rides for/);

  await clickButton(page, 'Release bib 214');
  await clickButton(page, 'Release bib');
  await expect(page.getByText('No rider has claimed a bib yet.')).toBeVisible();

  await clickButton(page, 'Delete event');
  await clickButton(page, 'Delete for good');
  await expectStatus(page, 'No events yet');
});
