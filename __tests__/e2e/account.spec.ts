import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import {
  hasAuthUser,
  searchDatabase,
} from '@/__tests__/helpers/emulatorSearch';
import { adminApp } from '@/dev/firebase/accounts';
import { EMULATOR_ORIGINS } from '@/dev/firebase/emulatorSettings';

import { getDialog, joinEvent, readShareLink } from './eventRider';
import { test as base, expect } from './fixtures';
import { expectAccessiblePage } from './pageChecks';
import {
  getButton,
  getRideItems,
  openTab,
  recordRoute,
  startRide,
  stopRide,
} from './rider';
import { SimulatorPanel } from './simulatorPanel';

const test = base.extend({
  secondPhone: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    await page.goto('/');
    await provide(page.getByRole('region', { name: 'Phone', exact: true }));
    await context.close();
  },
});

async function signIn(phone, accountName = `${randomUUID()}`) {
  await new SimulatorPanel(phone.page())
    .getControl('Test account')
    .fill(accountName);
  await openTab(phone, 'Settings');
  await getButton(phone, 'Sign in with Google').click();
  const email = `${accountName}@example.com`;
  await expect(phone.getByText(email)).toBeVisible();
  const { uid } = await getAuth(adminApp).getUserByEmail(email);
  return { accountName, uid };
}

async function addRides(phone, simulator, rideCount) {
  for (let index = 0; index < rideCount; index++) {
    await openTab(phone, 'Ride');
    await recordRoute(phone, simulator, 'climb-1km');
    await getButton(phone, 'Back').click();
  }
}

async function confirmDeletion(phone, label = 'Delete account and all rides') {
  await openTab(phone, 'Settings');
  await getButton(phone, label).click();
  await expect(getButton(phone, 'Delete for good')).toBeDisabled();
  await phone.getByRole('textbox', { name: 'Type DELETE' }).fill(' delete ');
  await getButton(phone, 'Delete for good').click();
}

async function expectEmptyLog(phone) {
  await openTab(phone, 'Log');
  await expect(phone.getByText('No rides yet')).toBeVisible();
}

const listIds = (paths, collectionName) =>
  paths
    .map((path) => path.split('/'))
    .filter((parts) => parts.at(-2) === collectionName)
    .map((parts) => parts.at(-1));

test('acceptance 7: a training ride of a signed-in rider has no live positions', async ({
  page,
  phone,
  simulator,
  event,
}) => {
  const { uid } = await signIn(phone);
  await expect(phone.getByText('Backup is up to date')).toBeVisible();
  await joinEvent(phone, event.code);
  await getButton(phone, 'Back').click();
  const [entryId] = listIds(await searchDatabase(uid), 'entries');
  const pathsBeforeRide = await searchDatabase(uid, entryId);

  await openTab(phone, 'Ride');
  await simulator.selectRoute('flat-5km');
  await simulator.setPlaybackRate(200);
  const requestUrls = [];
  page.on('request', (request) => {
    if (EMULATOR_ORIGINS.includes(new URL(request.url()).origin))
      requestUrls.push(request.url());
  });
  await startRide(phone);
  await simulator.waitForRouteEnd();
  expect(requestUrls).toEqual([]);
  expect(await searchDatabase(uid, entryId)).toEqual(pathsBeforeRide);

  await stopRide(phone);
  await getButton(phone, 'Back').click();
  await openTab(phone, 'Settings');
  await expect(phone.getByText('1 ride is backed up.')).toBeVisible();
  const [rideId] = listIds(await searchDatabase(uid), 'rides');
  for (const path of await searchDatabase(rideId))
    expect(path).toContain(`profiles/${uid}`);
  expect(await searchDatabase(`${entryId}/livePositions`)).toEqual([]);
});

test('acceptance 11: deleting the account empties the log and the server', async ({
  phone,
  simulator,
  event,
  supporter,
  browserErrors,
}) => {
  browserErrors.allowRefusal({ name: 'authorizeSpectator' });
  await joinEvent(phone, event.code);
  await supporter.goto(await readShareLink(phone));
  await getButton(phone, 'Back').click();
  await addRides(phone, simulator, 3);
  const { uid } = await signIn(phone);
  await expect(phone.getByText('3 rides are backed up.')).toBeVisible();
  // The guest's entry moves to the account independently of the backup.
  await expect
    .poll(async () => listIds(await searchDatabase(uid), 'entries'), {
      timeout: 60_000,
    })
    .toHaveLength(1);
  const paths = await searchDatabase(uid);
  const ids = [...listIds(paths, 'rides'), ...listIds(paths, 'entries')];
  expect(ids).toHaveLength(4);

  await simulator.setNetwork(false);
  await confirmDeletion(phone);
  await expect(phone.getByRole('alert')).toContainText(
    'Nothing was deleted. Can’t reach',
  );
  await simulator.setNetwork(true);
  expect(await searchDatabase(uid)).toEqual(paths);

  await getButton(phone, 'Delete for good').click();
  await getButton(getDialog(phone, 'Account deleted'), 'Close').click();
  await expect(getButton(phone, 'Sign in with Apple')).toBeVisible();
  await expectEmptyLog(phone);
  expect(await searchDatabase(uid, ...ids)).toEqual([]);
  expect(await hasAuthUser(uid)).toBe(false);
  await expect(supporter.getByText('Link no longer valid')).toBeVisible();
});

test('stays a guest after each failed sign-in, and signed in after a restart', async ({
  phone,
  simulator,
  browserErrors,
}) => {
  browserErrors.allowError(/status of 400 .*signInWithIdp/);
  await simulator.getControl('Test account').fill(randomUUID());
  await openTab(phone, 'Settings');
  const button = getButton(phone, 'Sign in with Apple');
  for (const [outcome, isOnline, message] of [
    ['cancelled', true, 'was cancelled'],
    ['accepted', false, 'Can’t reach'],
    ['refused', true, 'was refused'],
  ]) {
    await simulator.getControl('Sign-in').selectOption(outcome);
    await simulator.setNetwork(isOnline);
    await button.click();
    await expect(phone.getByRole('alert')).toContainText(message);
  }

  await simulator.getControl('Sign-in').selectOption('slow');
  await button.click();
  await expect(button).toHaveAttribute('aria-busy', 'true');
  await expect(phone.getByText('Backup is up to date')).toBeVisible();
  await simulator.killApp();
  await openTab(phone, 'Settings');
  await expect(phone.getByText('Signed in with Apple')).toBeVisible();
  await expect(phone.getByText('Backup is up to date')).toBeVisible();
});

test('restores on a second phone, which later learns of the deletion', async ({
  phone,
  simulator,
  secondPhone,
}) => {
  await addRides(phone, simulator, 2);
  const { accountName, uid } = await signIn(phone);
  await expect(phone.getByText('2 rides are backed up.')).toBeVisible();

  await signIn(secondPhone, accountName);
  await expect(secondPhone.getByText('2 rides are backed up.')).toBeVisible();
  async function readLog(device) {
    await openTab(device, 'Log');
    await expect(getRideItems(device)).toHaveCount(2);
    return getRideItems(device).allInnerTexts();
  }
  const expectedLog = await readLog(phone);
  expect(await readLog(secondPhone)).toEqual(expectedLog);

  await confirmDeletion(phone);
  await expect(getDialog(phone, 'Account deleted')).toBeVisible();
  await openTab(secondPhone, 'Settings');
  await getButton(secondPhone, 'Sync now').click();
  const dialog = getDialog(secondPhone, 'Your account was deleted');
  await getButton(dialog, 'Remove from this phone').click();
  const confirmation = getDialog(secondPhone, 'Remove these rides?');
  await getButton(confirmation, 'Keep rides on this phone').click();
  await expect(getButton(secondPhone, 'Sign in with Google')).toBeVisible();
  expect(await readLog(secondPhone)).toEqual(expectedLog);
  expect(await searchDatabase(uid)).toEqual([]);
});

test('counts unsaved rides before a sign-out, and lets a guest delete all rides offline', async ({
  phone,
  simulator,
}) => {
  await signIn(phone);
  await simulator.setNetwork(false);
  await addRides(phone, simulator, 1);
  await openTab(phone, 'Settings');
  await expect(phone.getByText('Can’t reach your backup')).toBeVisible();
  await getButton(phone, 'Sign out').click();
  await expect(getDialog(phone, 'Sign out?')).toContainText(
    '1 ride is not backed up',
  );
  await getButton(phone, 'Keep rides on this phone').click();
  await openTab(phone, 'Log');
  await expect(getRideItems(phone)).toHaveCount(1);

  await confirmDeletion(phone, 'Delete all rides');
  await getButton(getDialog(phone, 'All rides deleted'), 'Close').click();
  await expectEmptyLog(phone);
});

test('asks which bib to keep when the guest and the account share an event', async ({
  phone,
  secondPhone,
  event,
}) => {
  const { accountName } = await signIn(phone);
  await joinEvent(phone, event.code, 11);
  await joinEvent(secondPhone, event.code, 22);
  await getButton(secondPhone, 'Back').click();
  await signIn(secondPhone, accountName);

  await getButton(secondPhone, 'Decide later').click();
  await getButton(secondPhone, 'Choose a bib').click();
  await getButton(secondPhone, 'Keep bib 11').click();
  await openTab(secondPhone, 'Events');
  await expect(getButton(secondPhone, /bib 11/i)).toBeVisible();
});

test('the redirect page offers the app link and drops the token from its address', async ({
  supporter,
}) => {
  await supporter.goto('/sign-in#state=s&id_token=t');
  await expect(
    supporter.getByRole('link', { name: 'Open Wheelwake' }),
  ).toHaveAttribute(
    'href',
    /^intent:.*\/sign-in#state=s&id_token=t#Intent;scheme=https;end$/,
  );
  await expect(supporter).toHaveURL(/\/sign-in$/);
  await expectAccessiblePage(supporter);
});
