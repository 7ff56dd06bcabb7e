import { expect, test } from './fixtures';
import { getButton, openTab } from './rider';

test.use({ locale: 'en-US' });

test('takes the default units from the locale', async ({ phone }) => {
  await openTab(phone, 'Settings');
  await expect(getButton(phone, 'Units: Imperial')).toBeVisible();
  await expect(getButton(phone, 'Bike weight: 19.8 lb')).toBeVisible();
});

test('keeps the appearance and the bike type across a restart', async ({
  phone,
  simulator,
}) => {
  await openTab(phone, 'Settings');
  await getButton(phone, 'Appearance: Automatic').click();
  await phone.getByRole('radio', { name: 'Dark' }).click();
  await getButton(phone, 'Bike type: Road').click();
  await phone.getByRole('radio', { name: 'Gravel' }).click();
  await expect(getButton(phone, 'Bike type: Gravel')).toBeVisible();

  await simulator.killApp();
  await openTab(phone, 'Settings');
  await expect(
    getButton(phone, 'Bike type: Gravel').getByText('Bike type'),
  ).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('a dialog draws nothing outside its rounded corners', async ({
  phone,
}) => {
  await openTab(phone, 'Settings');
  await getButton(phone, /^Units/).click();
  const isCornerCovered = await phone.getByRole('dialog').evaluate((dialog) => {
    const { left, top } = dialog.getBoundingClientRect();
    return dialog.contains(document.elementFromPoint(left + 1, top + 1));
  });
  expect(isCornerCovered).toBe(false);
});
