import { createFileFixes, formatGpx } from '../helpers/rideFiles';
import { expect, test } from './fixtures';
import {
  getButton,
  getCard,
  getRideItems,
  openTab,
  startRide,
  stopRide,
} from './rider';

const LOOP_RADIUS_M = 500;

/** Loads one lap of a circle into the simulator. A `direction` of -1 rides it the other way round. */
async function loadLap(simulator, speedMps: number, direction = 1) {
  const fixes = createFileFixes(
    Math.ceil((2 * Math.PI * LOOP_RADIUS_M) / speedMps),
    (index) => {
      const angle = (direction * index * speedMps) / LOOP_RADIUS_M;
      return {
        lat: 45 + (LOOP_RADIUS_M * Math.cos(angle)) / 111_132,
        lon: 6 + (LOOP_RADIUS_M * Math.sin(angle)) / 78_847,
        altM: 200,
        speedMps,
      };
    },
  );
  await simulator.loadFile({
    name: `lap-${speedMps}.gpx`,
    buffer: Buffer.from(formatGpx({ segments: [fixes] })),
  });
}

async function finishLap(phone, simulator) {
  await simulator.setPlaybackRate(200);
  await simulator.waitForRouteEnd();
  await stopRide(phone);
}

test.beforeEach(async ({ phone, simulator }) => {
  await loadLap(simulator, 8);
  await startRide(phone);
  await finishLap(phone, simulator);
});

test('acceptance 6: the gap to a ghost updates live, and the report charts it', async ({
  phone,
  simulator,
}) => {
  await loadLap(simulator, 9);
  await getButton(phone, 'Back').click();
  await openTab(phone, 'Ride');
  await getButton(phone, 'Race a ghost: Off').click();
  await expect(phone.getByText('Start near you')).toBeVisible();
  await getRideItems(phone).click();
  await expect(getButton(phone, /^Race a ghost: .* ride/)).toBeVisible();
  await simulator.setPlaybackRate(20);
  await startRide(phone);

  await expect(getCard(phone, 'Ghost')).toContainText(/−\d+ s ahead/);
  const readLeadS = async () =>
    Number((await getCard(phone, 'Ghost').textContent()).match(/−(\d+) s/)[1]);
  const firstLeadS = await readLeadS();
  await expect.poll(readLeadS).toBeGreaterThan(firstLeadS);
  await finishLap(phone, simulator);

  // 3,142 m takes 393 s at 8 m/s and 349 s at 9 m/s.
  await expect(getCard(phone, 'Ghost race')).toContainText(/−4[2-5] s ahead/);
  await expect(phone.getByRole('slider', { name: 'Gap chart' })).toBeVisible();

  await getButton(phone, 'Replay the race').click();
  const scrubber = phone.getByRole('slider', { name: 'Race time' });
  await scrubber.click();
  await expect(getCard(phone, 'Replay')).toContainText(
    /−2[3-6] s ahead at 1\.\d\d km/,
  );
  await getButton(phone, 'Play').click();
  await expect
    .poll(async () => Number(await scrubber.getAttribute('aria-valuenow')))
    .toBeGreaterThan(53);
  await expect(getCard(phone, 'Where you gained')).toBeVisible();
});

test('says that the routes differ for the same loop in the other direction', async ({
  phone,
  simulator,
}) => {
  await loadLap(simulator, 9, -1);
  await getButton(phone, 'Race as ghost').click();
  await expect(getButton(phone, /^Race a ghost: .* ride/)).toBeVisible();
  await simulator.setPlaybackRate(20);
  await startRide(phone);
  await simulator.waitForProgress(0.1);
  await expect(getCard(phone, 'Ghost')).toContainText('Routes differ');
  await finishLap(phone, simulator);
  await expect(phone.getByText('Routes differ')).toBeVisible();

  await getButton(phone, 'Compare with another ride').click();
  await getRideItems(phone).click();
  await expect(getCard(phone, 'Result')).toBeVisible();
  await expect(
    phone.getByText('Routes differ').filter({ visible: true }),
  ).toBeVisible();
});
