import { expect, type Locator } from '@playwright/test';

import { RIDE_ENCODERS } from '@/__tests__/helpers/rideFiles';

export const getButton = (scope: Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const getHeading = (scope: Locator, name: string | RegExp) =>
  scope.getByRole('heading', { name, exact: true });

export const getCard = (phone: Locator, name: string) =>
  phone.getByRole('region', { name, exact: true });

export const getRideItems = (phone: Locator) =>
  phone.getByRole('button', { name: /, \d+\.\d\d (km|mi), / });

export const openTab = (phone: Locator, name: string) =>
  phone.getByRole('tab', { name, exact: true }).click();

/** The number that a metric shows; a stopwatch reading is returned in seconds. */
export async function readMetric(
  scope: Locator,
  label: string,
): Promise<number> {
  const text = await scope
    .getByRole('group', { name: new RegExp(`^${label}: `) })
    .getAttribute('aria-label');
  const [value] = text
    .slice(label.length + 2)
    .replace('−', '-')
    .split(' ');
  return value.split(':').reduce((total, part) => total * 60 + Number(part), 0);
}

export async function expectMetricBetween(
  scope: Locator,
  label: string,
  min: number,
  max: number,
) {
  await expect(async () => {
    const value = await readMetric(scope, label);
    expect(value, label).toBeGreaterThanOrEqual(min);
    expect(value, label).toBeLessThanOrEqual(max);
  }).toPass({ timeout: 15_000 });
}

export async function startRide(phone: Locator) {
  await getButton(phone, 'Start ride').click();
  await expect(getButton(phone, 'Hold to stop')).toBeVisible();
}

export const holdStopButton = (phone: Locator) =>
  getButton(phone, 'Hold to stop').click({ delay: 1600 });

export async function stopRide(phone: Locator) {
  await holdStopButton(phone);
  await expect(getCard(phone, 'Summary')).toBeVisible();
}

/** Rides a built-in route from the Ride tab, and ends on its report. */
export async function recordRoute(phone: Locator, simulator, routeId: string) {
  await simulator.selectRoute(routeId);
  await simulator.setPlaybackRate(200);
  await startRide(phone);
  await simulator.waitForRouteEnd();
  await stopRide(phone);
}

export async function chooseFiles(phone, files) {
  const chooser = phone.page().waitForEvent('filechooser');
  await getButton(phone, 'Choose files').click();
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, bytes]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}

/** Drags a finger from the centre of `target`. Playwright's own touch API can only tap. */
export async function dragByTouch(target, deltaX: number, deltaY: number) {
  await target.hover();
  const box = await target.boundingBox();
  const session = await target.page().context().newCDPSession(target.page());
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step++) {
    const x = box.x + box.width / 2 + (deltaX * step) / stepCount;
    const y = box.y + box.height / 2 + (deltaY * step) / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  return box;
}

export async function importRide(phone: Locator, fixes) {
  await openTab(phone, 'Log');
  await getButton(phone, 'Import rides').click();
  await chooseFiles(phone, { 'ride.fit': RIDE_ENCODERS.fit(fixes) });
  await expectMetricBetween(phone, 'Imported', 1, 1);
  await getButton(phone, 'Back').click();
}
