import { expect, test } from './fixtures';
import { getButton } from './rider';

test('shows the fix quality before the ride', async ({ phone, simulator }) => {
  await simulator.setGpsQuality('none');
  await simulator.killApp();
  await expect(phone).toContainText('Looking for GPS');
  for (const [quality, expectedText] of [
    ['good', 'GPS is good'],
    ['fair', 'GPS is fair'],
    ['poor', 'GPS is too weak'],
  ] as const) {
    await simulator.setGpsQuality(quality);
    await expect(phone).toContainText(expectedText);
  }
});

test('explains background location before the first prompt, then starts', async ({
  phone,
  simulator,
}) => {
  await simulator.setPermission('undetermined', 'always');
  await getButton(phone, 'Start ride').click();
  await getButton(
    phone.getByRole('dialog', { name: 'Record from your pocket' }),
    'Continue',
  ).click();
  await expect(getButton(phone, 'Hold to stop')).toBeVisible();
});

test('shows the blocking explainer when the first prompt is refused', async ({
  phone,
  simulator,
}) => {
  await simulator.setPermission('undetermined', 'denied');
  await getButton(phone, 'Start ride').click();
  await getButton(phone, 'Continue').click();
  await expect(
    phone.getByRole('dialog', { name: 'Wheelwake needs your location' }),
  ).toBeVisible();
});

for (const [title, configureAccess] of [
  [
    'Wheelwake needs your location',
    (simulator) => simulator.setPermission('denied'),
  ],
  [
    'Precise location is off',
    (simulator) => simulator.setPreciseLocation(false),
  ],
  [
    'Location is switched off',
    (simulator) => simulator.setLocationServices(false),
  ],
] as const) {
  test(`blocks the start and links to settings: ${title}`, async ({
    phone,
    simulator,
  }) => {
    await configureAccess(simulator);
    await expect(phone.getByRole('alert')).toContainText(title);
    await getButton(phone, 'Start ride').click();
    const dialog = phone.getByRole('dialog', { name: title });
    await expect(dialog.getByRole('button')).toHaveText([
      'Open Settings',
      'Not now',
    ]);
    await getButton(dialog, 'Open Settings').click();
    await expect(getButton(phone, 'Start ride')).toBeVisible();
  });
}

test('warns that a ride with "when in use" permission stops when locked', async ({
  phone,
  simulator,
}) => {
  await simulator.setPermission('undetermined', 'whenInUse');
  await getButton(phone, 'Start ride').click();
  await getButton(phone, 'Continue').click();
  await getButton(
    phone.getByRole('dialog', {
      name: 'Your ride will stop when the phone locks',
    }),
    'Start anyway',
  ).click();
  await expect(phone).toContainText('Keep the screen on');
});
