import { expect, test } from './fixtures';
import {
  expectMetricBetween,
  getButton,
  getCard,
  getHeading,
  holdStopButton,
  openTab,
  readMetric,
  recordRoute,
  startRide,
  stopRide,
} from './rider';

async function readFixCountText(phone) {
  await getButton(phone, 'Trim').click();
  const text = await phone.getByText(/recorded points/).textContent();
  await getButton(phone, 'Back').click();
  return text;
}

test('returns to the ride with every fix after each kill', async ({
  phone,
  simulator,
}) => {
  await recordRoute(phone, simulator, 'flat-5km');
  const expectedFigures = await getCard(phone, 'Summary')
    .getByRole('group')
    .allTextContents();
  const expectedFixCountText = await readFixCountText(phone);
  await getButton(phone, 'Back').click();
  await openTab(phone, 'Ride');

  await simulator.setPlaybackRate(50);
  await startRide(phone);
  for (const fraction of [0.2, 0.6]) {
    await simulator.waitForProgress(fraction);
    const distanceKm = await readMetric(phone, 'Distance');
    await simulator.killApp();
    expect(await readMetric(phone, 'Distance')).toBeGreaterThanOrEqual(
      distanceKm,
    );
  }
  await simulator.waitForRouteEnd();
  await stopRide(phone);
  await expect(getCard(phone, 'Summary').getByRole('group')).toHaveText(
    expectedFigures,
  );
  expect(await readFixCountText(phone)).toBe(expectedFixCountText);
});

test('keeps recording after a screen fails to render', async ({
  page,
  phone,
  simulator,
  browserErrors,
}) => {
  browserErrors.allowError(/Injected render error/);
  await simulator.selectRoute('flat-5km');
  await startRide(phone);
  await simulator.waitForProgress(0.1);
  // Live Ride formats each speed with `toFixed(1)`.
  const restoreToFixed = await page.evaluateHandle(() => {
    const { toFixed } = Number.prototype;
    Object.assign(Number.prototype, {
      toFixed(digitCount) {
        if (digitCount === 1) throw new Error('Injected render error');
        return toFixed.call(this, digitCount);
      },
    });
    return () => void Object.assign(Number.prototype, { toFixed });
  });
  await expect(
    getHeading(phone, 'This screen couldn’t be shown'),
  ).toBeVisible();
  await restoreToFixed.evaluate((restore) => restore());

  await simulator.setPlaybackRate(200);
  await simulator.waitForRouteEnd();
  await getButton(phone, 'Back to my ride').click();
  await stopRide(phone);
  await expectMetricBetween(getCard(phone, 'Summary'), 'Distance', 4.95, 5.05);
});

test('tells the rider about a full disk, and loses nothing once space is free', async ({
  phone,
  simulator,
}) => {
  await simulator.selectRoute('flat-5km');
  await startRide(phone);
  await simulator.waitForProgress(0.1);
  await simulator.setStorageFull(true);
  await expect(phone.getByRole('alert')).toContainText(
    'Your ride isn’t being saved',
  );
  await simulator.setPlaybackRate(200);
  await simulator.waitForRouteEnd();
  await holdStopButton(phone);
  await expect(phone.getByRole('dialog')).toContainText(
    'Your phone is out of storage',
  );
  await getButton(phone, 'OK').click();
  await expect(simulator.panel).toContainText(
    'Free some storage on your phone',
  );

  await simulator.setStorageFull(false);
  await stopRide(phone);
  await expectMetricBetween(getCard(phone, 'Summary'), 'Distance', 4.95, 5.05);
});

test('adds no distance while paused, also across a kill', async ({
  phone,
  simulator,
}) => {
  await startRide(phone);
  await simulator.waitForProgress(0.02);
  await getButton(phone, 'Pause').click();
  await expect(getHeading(phone, 'Paused')).toBeVisible();
  const distanceKm = await readMetric(phone, 'Distance');
  await simulator.killApp();
  await expect(getHeading(phone, 'Paused')).toBeVisible();
  expect(await readMetric(phone, 'Distance')).toBe(distanceKm);
  await getButton(phone, 'Resume').click();
  await expectMetricBetween(phone, 'Distance', distanceKm + 0.1, Infinity);
});

test('shows auto-pause while the rider stands still', async ({
  phone,
  simulator,
}) => {
  await simulator.selectRoute('idle-finish');
  await simulator.setPlaybackRate(200);
  await startRide(phone);
  await simulator.waitForRouteEnd();
  await expect(getHeading(phone, 'Auto-paused')).toBeVisible();
});

test('withholds the speed while there is no signal', async ({
  phone,
  simulator,
}) => {
  await startRide(phone);
  await simulator.waitForProgress(0.02);
  await simulator.setGpsQuality('none');
  await expect(getHeading(phone, 'No GPS')).toBeVisible();
  await expect(
    phone.getByRole('group', { name: 'Speed: – km/h' }),
  ).toBeVisible();
});

test('keeps riding when the stop button is released early, and stops from the keyboard', async ({
  phone,
  simulator,
}) => {
  await startRide(phone);
  await simulator.waitForProgress(0.02);
  await simulator.setTimeFrozen(true);
  await getButton(phone, 'Hold to stop').click({ delay: 600 });
  await expect(getButton(phone, 'Pause')).toBeVisible();

  await expect(phone.getByTestId('stop-progress')).toHaveCSS('width', '0px');
  await getButton(phone, 'Hold to stop').press('Enter');
  await getButton(phone, 'Finish ride').click();
  await expect(getCard(phone, 'Summary')).toBeVisible();
});

test('offers to discard a ride with fewer than 11 fixes', async ({
  phone,
  simulator,
}) => {
  await simulator.setGpsQuality('none');
  await startRide(phone);
  await holdStopButton(phone);
  await getButton(phone, 'Discard ride').click();
  await openTab(phone, 'Log');
  await expect(getHeading(phone, 'No rides yet')).toBeVisible();
});

test('asks what to do with a ride that has had no fix for 6 hours', async ({
  phone,
  simulator,
}) => {
  await startRide(phone);
  await simulator.waitForProgress(0.04);
  await simulator.powerOff();
  const prompt = getCard(phone, 'Still riding?');
  await expect(prompt.getByRole('button')).toHaveText([
    'Finish ride',
    'Resume ride',
    'Discard ride',
  ]);
  const distanceKm = await readMetric(prompt, 'Distance');
  await getButton(prompt, 'Finish ride').click();
  await expectMetricBetween(
    getCard(phone, 'Summary'),
    'Distance',
    distanceKm - 0.02,
    distanceKm + 0.02,
  );
});

test('stops when the thumb slides during the hold', async ({
  page,
  phone,
  simulator,
}) => {
  await startRide(phone);
  await simulator.waitForProgress(0.02);
  const { x, y } = await getButton(phone, 'Hold to stop').boundingBox();
  await page.mouse.move(x + 40, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 80, y + 50, { steps: 4 });
  await expect(getCard(phone, 'Summary')).toBeVisible();
});
