import { expect, test } from './fixtures';
import { expectAccessiblePage, SMALL_PHONE } from './pageChecks';
import { getButton, openTab } from './rider';

test('opens the privacy page from Settings', async ({ page, phone }) => {
  await openTab(phone, 'Settings');
  await expect(phone.getByText(/^Wheelwake \d+\.\d+\.\d+$/)).toBeVisible();
  const [privacyPage] = await Promise.all([
    page.context().waitForEvent('page'),
    getButton(phone, 'Privacy policy').click(),
  ]);
  await expect(
    privacyPage.getByRole('heading', { name: 'Privacy' }),
  ).toBeVisible();
});

test('opens an accessible privacy page from the footer', async ({
  supporter,
}) => {
  await supporter.setViewportSize(SMALL_PHONE);
  await supporter.goto('/watch');
  await supporter.getByRole('link', { name: 'Privacy' }).click();
  await expect(
    supporter.getByRole('region', { name: 'If you follow a rider' }),
  ).toBeVisible();
  await expectAccessiblePage(supporter);
});
