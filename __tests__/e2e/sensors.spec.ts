import { expect, test } from './fixtures';
import {
  expectMetricBetween,
  getButton,
  getCard,
  getHeading,
  openTab,
  startRide,
  stopRide,
} from './rider';

async function pairSensor(phone, title: string) {
  await getButton(phone, `${title}: Not paired`).click();
  await getButton(phone, /: Pair$/).click();
  await expect(
    phone.getByText('Connected', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await getButton(phone, 'Back').click();
}

test('sensors: pairs in Settings, remembers after a kill, and forgets', async ({
  phone,
  simulator,
}) => {
  await openTab(phone, 'Settings');
  await pairSensor(phone, 'Heart rate');
  await simulator.killApp();
  await getButton(phone, 'Heart rate: 72 bpm').click();
  await getButton(phone, 'Forget this sensor').click();
  await expect(getButton(phone, /: Pair$/)).toBeVisible();
  await getButton(phone, 'Back').click();
  await expect(getButton(phone, 'Heart rate: Not paired')).toBeVisible();
});

test('sensors: explains Bluetooth off, a refused permission and nothing found', async ({
  phone,
  simulator,
}) => {
  await simulator.getControl('Cadence sensor in range').uncheck();
  await getButton(phone, 'Cadence: Not paired').click();
  for (const [state, expectedTitle] of [
    ['poweredOff', 'Bluetooth is off'],
    ['unauthorized', 'Wheelwake needs Bluetooth'],
    ['ready', 'Nothing found'],
  ]) {
    await simulator.getControl('Bluetooth').selectOption(state);
    await expect(getHeading(phone, expectedTitle)).toBeVisible({
      timeout: 30_000,
    });
  }
  await simulator.getControl('Cadence sensor in range').check();
  await getButton(phone, 'Search again').click();
  await expect(getButton(phone, /: Pair$/)).toBeVisible();
});

test('sensors: a drop in mid-ride leaves a gap, and the strap reconnects while locked', async ({
  phone,
  simulator,
}) => {
  await pairSensor(phone, 'Heart rate');
  await pairSensor(phone, 'Cadence');
  await simulator.selectRoute('flat-5km');
  await simulator.setPlaybackRate(10);
  await startRide(phone);
  await expectMetricBetween(phone, 'Heart rate', 100, 180);
  await expectMetricBetween(phone, 'Cadence', 70, 100);

  await simulator.getControl('Heart-rate strap in range').uncheck();
  await expect(
    phone.getByRole('group', { name: 'Heart rate: – bpm' }),
  ).toBeVisible();
  await simulator.lockScreen();
  await simulator.waitForProgress((await simulator.getProgress()) + 0.03);
  await simulator.getControl('Heart-rate strap in range').check();
  await simulator.setPlaybackRate(200);
  await simulator.waitForRouteEnd();
  await simulator.unlockScreen();
  await stopRide(phone);

  const heartRate = getCard(phone, 'Heart rate');
  await expectMetricBetween(heartRate, 'Average', 125, 145);
  await expectMetricBetween(heartRate, 'Maximum', 136, 175);
  const linePath = await heartRate
    .locator('path[fill="none"][stroke-linejoin]')
    .getAttribute('d');
  expect(linePath.match(/M/g)).toHaveLength(2);
  await expectMetricBetween(getCard(phone, 'Cadence'), 'Average', 83, 93);
});
