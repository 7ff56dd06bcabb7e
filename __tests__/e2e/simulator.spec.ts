import { gzipSync } from 'node:zlib';

import { createFileFixes, RIDE_ENCODERS } from '../helpers/rideFiles';
import { expect, test } from './fixtures';
import { getButton, getCard, readMetric, startRide, stopRide } from './rider';

test('plays a loaded file with its pause, through a lock and a kill', async ({
  phone,
  simulator,
}) => {
  // Two stretches of 250 s at 8 m/s, with an hour and 792 m between them.
  const fixes = createFileFixes(600)
    .map((fix, index) => ({
      ...fix,
      t: fix.t + (index > 250 ? 3_600_000 : 0),
      isAfterPause: index === 349,
    }))
    .filter((_fix, index) => index <= 250 || index >= 349);
  await simulator.loadFile({
    name: 'ferry.gpx.gz',
    buffer: gzipSync(RIDE_ENCODERS.gpx(fixes)),
  });
  await simulator.setPlaybackRate(10);
  await startRide(phone);
  await expect(simulator.getControl('Route')).toBeDisabled();

  await simulator.lockScreen();
  await simulator.waitForProgress(0.002);
  await simulator.killApp();
  await expect(
    phone.getByText('Wheelwake is using your location'),
  ).toBeVisible();
  await expect(getButton(phone, 'Hold to stop')).toHaveCount(0);
  await simulator.setPlaybackRate(200);
  await simulator.waitForRouteEnd();
  await getButton(phone, 'Unlock').click();
  await stopRide(phone);

  const summary = getCard(phone, 'Summary');
  expect(await readMetric(summary, 'Distance')).toBe(4);
  expect(await readMetric(summary, 'Moving time')).toBe(500);
  expect(await simulator.getProgress()).toBe(0);
});

test('names the cause of a bad file and keeps the selected route', async ({
  simulator,
}) => {
  const alert = simulator.panel.getByRole('alert');
  await simulator.selectRoute('flat-5km');
  await simulator.loadFile({
    name: 'cut.jsonl',
    buffer: Buffer.from('{"type":'),
  });
  await expect(alert).toHaveText(
    'Could not load cut.jsonl: line 1: invalid JSON',
  );
  await simulator.loadFile({
    name: 'empty.gpx',
    buffer: Buffer.from('<gpx></gpx>'),
  });
  await expect(alert).toHaveText(/empty\.gpx: .*no GPS positions/);
  await expect(simulator.getControl('Route')).toHaveValue('flat-5km');
});

test('erases an active ride and keeps the panel values', async ({
  phone,
  simulator,
}) => {
  await simulator.selectRoute('climb-1km');
  await startRide(phone);
  await simulator.waitForProgress(0.05);
  await simulator.eraseAppData();
  await expect(getButton(phone, 'Start ride')).toBeVisible();
  await expect(simulator.status).toContainText('At the start');
  await expect(simulator.getControl('Route')).toHaveValue('climb-1km');
});

test('a second tab waits for the first to close, then continues its ride', async ({
  context,
  page,
  phone,
}) => {
  await startRide(phone);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByRole('alert')).toContainText(
    'open in another tab',
  );
  await page.close();
  await expect(
    getButton(secondPage.getByRole('main'), 'Hold to stop'),
  ).toBeVisible();
});

test('sizes the frame as selected, and fills a narrow window with the panel below', async ({
  page,
  phone,
  simulator,
}) => {
  await simulator.setFrameWidth(320);
  await expect(phone).toHaveCSS('width', '320px');
  await page.setViewportSize({ width: 375, height: 700 });
  const phoneBox = await phone.boundingBox();
  const panelBox = await simulator.panel.boundingBox();
  expect(phoneBox).toMatchObject({ x: 0, width: 375, height: 700 });
  expect(panelBox.y).toBeGreaterThanOrEqual(phoneBox.y + 700);
});
