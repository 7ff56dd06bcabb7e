import { expect, test } from './fixtures';
import {
  expectMetricBetween,
  getButton,
  getCard,
  getRideItems,
  readMetric,
  recordRoute,
  startRide,
  stopRide,
} from './rider';

test('acceptance 1: a 5 km ride on a locked phone gets a report and a log entry', async ({
  phone,
  simulator,
}) => {
  await simulator.setPermission('always');
  await simulator.selectRoute('flat-5km');
  await simulator.setPlaybackRate(1);
  await startRide(phone);
  await simulator.lockScreen();
  await expect(phone.getByLabel('Hold to stop')).toHaveCount(0);
  await simulator.setPlaybackRate(200);
  await simulator.waitForRouteEnd();
  await simulator.unlockScreen();
  const liveDistanceKm = await readMetric(phone, 'Distance');
  await stopRide(phone);

  const summary = getCard(phone, 'Summary');
  await expectMetricBetween(summary, 'Distance', 4.9, 5.1);
  await expectMetricBetween(
    summary,
    'Distance',
    liveDistanceKm * 0.995,
    liveDistanceKm * 1.005,
  );
  await expect(getCard(phone, 'Splits').getByRole('row').nth(5)).toBeVisible();
  await expect(
    phone.getByRole('slider', { name: 'Speed chart' }),
  ).toBeVisible();
  await getButton(phone, 'Back').click();
  await expect(getRideItems(phone)).toHaveCount(1);
});

test('acceptance 2: power and W/kg appear once a weight is entered', async ({
  phone,
  simulator,
}) => {
  await recordRoute(phone, simulator, 'flat-5km');
  const power = getCard(phone, 'Power');
  await expect(power).toContainText('Enter your weight to see power and W/kg');
  await expect(power.getByRole('group')).toHaveCount(0);

  await power.getByLabel('Your weight (kg)').fill('70');
  await getButton(power, 'Save weight').click();

  await expectMetricBetween(power, 'Average power', 100, 220);
  const expectedWattsPerKg = (await readMetric(power, 'Average power')) / 70;
  await expectMetricBetween(
    power,
    'Power to weight',
    expectedWattsPerKg - 0.02,
    expectedWattsPerKg + 0.02,
  );
  await expect(power).not.toContainText('Enter your weight');
  await expect(
    getCard(phone, 'Best efforts').getByRole('row', {
      name: /^5 min PB \d+ W/,
    }),
  ).toBeVisible();
});

test('acceptance 4: 1 km at 6 % in 300 s is one climb with a VAM of 720 m/h', async ({
  phone,
  simulator,
}) => {
  await recordRoute(phone, simulator, 'climb-1km');
  const climbs = getCard(phone, 'Climbs');
  await expect(climbs.getByRole('listitem')).toHaveCount(1);
  await expectMetricBetween(climbs, 'Length', 0.9, 1.1);
  await expectMetricBetween(climbs, 'Grade', 5.6, 6.4);
  await expectMetricBetween(climbs, 'VAM', 684, 756);
});

test('acceptance 5: trim changes the moving figures, and untrim restores them from the same fixes', async ({
  phone,
  simulator,
}) => {
  await recordRoute(phone, simulator, 'idle-finish');
  const summary = getCard(phone, 'Summary');
  const fixCountText = phone.getByText(/^All [\d,]+ recorded points are kept/);
  const originalSummary = await summary.textContent();
  const movingTimeS = await readMetric(summary, 'Moving time');
  const elapsedTimeS = await readMetric(summary, 'Elapsed time');
  const avgSpeedKmh = await readMetric(summary, 'Average speed');

  await getButton(phone, 'Trim').click();
  const originalFixCountText = await fixCountText.textContent();
  const startBox = await phone
    .getByRole('slider', { name: 'Start of ride' })
    .boundingBox();
  const endHandle = phone.getByRole('slider', { name: 'End of ride' });
  const endBox = await endHandle.boundingBox();
  const suggestedTimeS = await readMetric(
    getCard(phone, 'Kept part'),
    'Elapsed time',
  );
  const dragDistancePx =
    (endBox.x - startBox.x) * (1 - (elapsedTimeS - 600) / suggestedTimeS);
  await endHandle.hover();
  await phone.page().mouse.down();
  await phone
    .page()
    .mouse.move(
      endBox.x + endBox.width / 2 - dragDistancePx,
      endBox.y + endBox.height / 2,
      { steps: 40 },
    );
  await phone.page().mouse.up();
  await expectMetricBetween(
    getCard(phone, 'Kept part'),
    'Elapsed time',
    elapsedTimeS - 700,
    elapsedTimeS - 520,
  );
  const previewDistanceKm = await readMetric(
    getCard(phone, 'Kept part'),
    'Distance',
  );
  await getButton(phone, 'Save').click();

  await expect(summary).toContainText('Trimmed');
  await expectMetricBetween(
    summary,
    'Distance',
    previewDistanceKm - 0.011,
    previewDistanceKm + 0.011,
  );
  expect(await readMetric(summary, 'Moving time')).toBeLessThan(
    movingTimeS - 60,
  );
  expect(await readMetric(summary, 'Average speed')).toBeGreaterThan(
    avgSpeedKmh,
  );

  await getButton(phone, 'Trim').click();
  await expect(fixCountText).toHaveText(originalFixCountText);
  await getButton(phone, 'Untrim').click();
  await expect(summary).toHaveText(originalSummary);
  await getButton(phone, 'Trim').click();
  await expect(fixCountText).toHaveText(originalFixCountText);
});
