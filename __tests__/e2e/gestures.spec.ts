import { expect, test } from './fixtures';
import { dragByTouch, getButton, recordRoute } from './rider';

test.use({ hasTouch: true });

const expectPercent = (slider, percent: number) =>
  expect(slider).toHaveAttribute('aria-valuenow', String(percent));

test.beforeEach(({ phone, simulator }) =>
  recordRoute(phone, simulator, 'climb-1km'),
);

test('a vertical drag on a chart scrolls, and a horizontal one moves the cursor', async ({
  phone,
}) => {
  const chart = phone.getByRole('slider', { name: 'Speed chart' });
  const { y } = await dragByTouch(chart, 0, -60);
  await expect
    .poll(async () => (await chart.boundingBox()).y)
    .toBeLessThan(y - 20);
  await expectPercent(chart, 0);

  await dragByTouch(chart, 180, 5);
  await expectPercent(chart, 100);
  await chart.press('ArrowLeft');
  await chart.press('ArrowLeft');
  await expectPercent(chart, 95);
});

test('adjacent trim handles keep separate 44-point targets', async ({
  phone,
}) => {
  await getButton(phone, 'Trim').click();
  const start = phone.getByRole('slider', { name: 'Start of ride' });
  const end = phone.getByRole('slider', { name: 'End of ride' });
  await dragByTouch(start, 150, 0);
  await dragByTouch(end, -250, 0);
  await expect
    .poll(
      async () => (await end.boundingBox()).x - (await start.boundingBox()).x,
    )
    .toBeCloseTo(44, 0);

  await dragByTouch(start, -170, 0);
  await expectPercent(start, 0);
});
