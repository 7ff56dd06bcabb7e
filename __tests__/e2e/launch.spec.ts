import { expect, test as base } from './fixtures';
import { getButton } from './rider';

/** Starts on a blank page of the app's origin, before the first launch. */
const test = base.extend({
  page: async ({ context }, provide) => {
    const page = await context.newPage();
    await page.route('/blank', (route) =>
      route.fulfill({ contentType: 'text/html', body: '' }),
    );
    await page.goto('/blank');
    await provide(page);
  },
});

const createPoolFiles = (page, fileCount) =>
  page.evaluateHandle(async (length) => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
    return Promise.all(
      Array.from({ length }, (_, index) =>
        pool.getFileHandle(`file${index}`, { create: true }),
      ),
    );
  }, fileCount);

test('starts after a kill that left one file in the database pool', async ({
  page,
  phone,
}) => {
  await createPoolFiles(page, 1);
  await page.goto('/');
  await expect(getButton(phone, 'Start ride')).toBeVisible();
});

test('starts once the worker of a killed app has released the database pool', async ({
  context,
  page,
}) => {
  const files = await createPoolFiles(page, 6);
  await files.evaluate(([file]) => {
    const source = `onmessage = async ({ data }) => {
      self.accessHandle = await data.createSyncAccessHandle();
      postMessage(null);
    };`;
    window.lockHolder = new Worker(URL.createObjectURL(new Blob([source])));
    window.lockHolder.postMessage(file);
    return new Promise((resolve) => (window.lockHolder.onmessage = resolve));
  });

  const appPage = await context.newPage();
  await Promise.all([
    appPage.waitForEvent('worker'),
    appPage.goto('/', { waitUntil: 'networkidle' }),
  ]);
  await expect(appPage.getByRole('main')).toHaveCount(0);
  await page.close();
  await expect(
    getButton(appPage.getByRole('main'), 'Start ride'),
  ).toBeVisible();
});
