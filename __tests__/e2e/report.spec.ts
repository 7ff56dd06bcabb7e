import { expect, test } from './fixtures';
import {
  expectMetricBetween,
  getButton,
  getCard,
  getHeading,
  getRideItems,
  openTab,
  readMetric,
  recordRoute,
} from './rider';

test.beforeEach(({ phone, simulator }) =>
  recordRoute(phone, simulator, 'climb-1km'),
);

async function setRiderWeight(phone, text: string) {
  await getButton(phone, /^Your weight/).click();
  await phone.getByRole('textbox').fill(text);
  await getButton(phone, 'Save').click();
}

async function openSettingsFromReport(phone) {
  await getButton(phone, 'Back').click();
  await openTab(phone, 'Settings');
}

async function openReport(phone) {
  await openTab(phone, 'Log');
  await getRideItems(phone).click();
}

test('a touch on one chart moves the cursor of both charts and the dot on the map', async ({
  phone,
}) => {
  const map = phone.getByLabel('Map of the route');
  const readCursorDistance = (title: string) =>
    getCard(phone, title)
      .getByText(/^at \d/)
      .textContent();
  const mapDrawings = new Set([await map.innerHTML()]);
  const distances = new Set();
  for (const x of [120, 240]) {
    await phone
      .getByRole('slider', { name: 'Speed chart' })
      .click({ position: { x, y: 60 } });
    await expect
      .poll(async () => distances.has(await readCursorDistance('Speed')))
      .toBe(false);
    distances.add(await readCursorDistance('Speed'));
    expect(await readCursorDistance('Elevation')).toBe(
      await readCursorDistance('Speed'),
    );
    mapDrawings.add(await map.innerHTML());
  }
  expect(mapDrawings.size).toBe(3);
});

test('renames a ride, keeping the name as text, and deletes it', async ({
  phone,
}) => {
  const name = '<b>Côte</b> 峠 "1"; --';
  await getButton(phone, 'Rename').click();
  await phone.getByLabel('Ride name').fill('  ');
  await getButton(phone, 'Save').click();
  await expect(phone.getByRole('alert')).toHaveText('Give the ride a name.');
  await phone.getByLabel('Ride name').fill(` ${name} `);
  await getButton(phone, 'Save').click();
  await expect(getHeading(phone, name)).toBeVisible();
  await getButton(phone, 'Back').click();
  await expect(getRideItems(phone)).toContainText(name);

  await getRideItems(phone).click();
  await getButton(phone, 'Delete').click();
  await getButton(phone, 'Delete ride').click();
  await expect(getHeading(phone, 'No rides yet')).toBeVisible();
});

test('a failed rename keeps the typed name', async ({ phone, simulator }) => {
  await simulator.setStorageFull(true);
  await getButton(phone, 'Rename').click();
  await phone.getByLabel('Ride name').fill('Hill test');
  await getButton(phone, 'Save').click();
  await expect(phone.getByRole('alert')).toContainText('out of storage');
  await simulator.setStorageFull(false);
  await getButton(phone, 'Save').click();
  await expect(getHeading(phone, 'Hill test')).toBeVisible();
});

test('splits follow the units, with the partial one marked', async ({
  phone,
}) => {
  const distanceMi =
    (await readMetric(getCard(phone, 'Summary'), 'Distance')) / 1.609344;
  await openSettingsFromReport(phone);
  await getButton(phone, 'Units: Metric').click();
  await phone.getByRole('radio', { name: 'Imperial' }).click();
  await openReport(phone);
  await expectMetricBetween(
    getCard(phone, 'Summary'),
    'Distance',
    distanceMi - 0.01,
    distanceMi + 0.01,
  );
  const rows = getCard(phone, 'Splits').getByRole('row');
  await expect(rows).toHaveCount(1 + Math.ceil(distanceMi));
  await expect(rows.last()).toContainText(/Partial, 0\.\d\d mi/);
});

test('a ride keeps its weight until a change is applied to past rides', async ({
  phone,
}) => {
  await openSettingsFromReport(phone);
  await setRiderWeight(phone, ' 72,5 kg');
  await expect(getButton(phone, 'Your weight: 72.5 kg')).toBeVisible();
  for (const [text, answer, expectedText] of [
    ['80', 'New rides only', 'For 72.5 kg'],
    ['90', 'Apply to past rides', 'For 90.0 kg'],
  ]) {
    await setRiderWeight(phone, text);
    await getButton(phone, answer).click();
    await openReport(phone);
    await expect(getCard(phone, 'Power')).toContainText(expectedText);
    await openSettingsFromReport(phone);
  }
});
