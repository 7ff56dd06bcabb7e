import { expect, test } from './fixtures';
import {
  getButton,
  getCard,
  getHeading,
  holdStopButton,
  openTab,
  readMetric,
  recordRoute,
  startRide,
} from './rider';

const REFUSAL_TITLE = 'Wheelwake needs access to Health Connect';

const getToggle = (phone) =>
  phone.getByRole('switch', { name: 'Save rides to Health Connect' });
const getSaveRow = (phone, status?: string) =>
  getButton(phone, `Save to health store${status ? `: ${status}` : ''}`);
const getWorkouts = (simulator) =>
  simulator.getControl('Saved workouts').getByRole('listitem');
const setAccess = (simulator, access: string) =>
  simulator.getControl('Health access').selectOption(access);

async function enableAutoSave(phone) {
  await openTab(phone, 'Settings');
  await getToggle(phone).click();
  await expect(getToggle(phone)).toBeChecked();
  await openTab(phone, 'Ride');
}

async function trimRideEnd(phone) {
  await getButton(phone, 'Trim').click();
  const handle = phone.getByRole('slider', { name: 'End of ride' });
  await handle.hover();
  const { x, y, height } = await handle.boundingBox();
  const { mouse } = phone.page();
  await mouse.down();
  await mouse.move(x - 120, y + height / 2, { steps: 8 });
  await mouse.up();
  await getButton(phone, 'Save').click();
}

/** Expects one workout with the report's distance, and returns that distance. */
async function expectSavedWorkout(phone, simulator) {
  await expect(getSaveRow(phone, 'Saved')).toBeVisible();
  let distanceKm: number;
  await expect(async () => {
    distanceKm = await readMetric(getCard(phone, 'Summary'), 'Distance');
    expect(await getWorkouts(simulator).allTextContents()).toEqual([
      expect.stringContaining(`${distanceKm.toFixed(2)} km`),
    ]);
  }).toPass({ timeout: 15_000 });
  return distanceKm;
}

test('health: saves on request after a failure, once, and replaces the workout after a trim', async ({
  phone,
  simulator,
}) => {
  await recordRoute(phone, simulator, 'flat-5km');
  await simulator.getControl('Health writes fail').check();
  await getSaveRow(phone).click();
  await expect(getHeading(phone, 'Not saved to Health Connect')).toBeVisible();
  await getButton(phone, 'Close').click();
  await simulator.getControl('Health writes fail').uncheck();
  await getSaveRow(phone, 'Not saved. Try again').click();
  await getSaveRow(phone, 'Saved').click();
  expect(await expectSavedWorkout(phone, simulator)).toBeCloseTo(5, 0);

  await trimRideEnd(phone);
  await getSaveRow(phone, 'Trimmed since saving').click();
  expect(await expectSavedWorkout(phone, simulator)).toBeLessThan(4.5);
});

test('health: saves automatically after Stop and after a trim', async ({
  phone,
  simulator,
}) => {
  await enableAutoSave(phone);
  await simulator.killApp();
  await recordRoute(phone, simulator, 'flat-5km');
  expect(await expectSavedWorkout(phone, simulator)).toBeCloseTo(5, 0);
  const untrimmedText = await getWorkouts(simulator).textContent();
  await trimRideEnd(phone);
  await expect(getWorkouts(simulator)).not.toHaveText(untrimmedText);
  expect(await expectSavedWorkout(phone, simulator)).toBeLessThan(4.5);
  await simulator.killApp();
  await expect(getWorkouts(simulator)).toHaveCount(1);
});

test('health: a refusal or a missing store leaves the toggle off with a message', async ({
  phone,
  simulator,
}) => {
  await openTab(phone, 'Settings');
  for (const [access, expectedTitle] of [
    ['denied', REFUSAL_TITLE],
    ['denied', REFUSAL_TITLE],
    ['notInstalled', 'Health Connect is missing or out of date'],
    ['unsupported', 'Health Connect isn’t available on this device'],
  ]) {
    await setAccess(simulator, access);
    await getToggle(phone).click();
    await expect(getHeading(phone, expectedTitle)).toBeVisible();
    await getButton(phone, 'Close').click();
    await expect(getToggle(phone)).not.toBeChecked();
  }
});

test('health: a permission revoked in mid-ride switches the toggle off, and the ride is kept', async ({
  phone,
  simulator,
}) => {
  await enableAutoSave(phone);
  await simulator.selectRoute('flat-5km');
  await startRide(phone);
  await setAccess(simulator, 'denied');
  await simulator.waitForProgress(0.3);
  await holdStopButton(phone);
  await expect(getHeading(phone, REFUSAL_TITLE)).toBeVisible();
  await getButton(phone, 'Close').click();
  await expect(getSaveRow(phone)).toBeVisible();
  await expect(getWorkouts(simulator)).toHaveCount(0);
  await getButton(phone, 'Back').click();
  await openTab(phone, 'Settings');
  await expect(getToggle(phone)).not.toBeChecked();
});
