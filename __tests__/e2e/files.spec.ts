import { gzipSync, zipSync } from 'fflate';
import { readFile } from 'node:fs/promises';

import {
  createDayFixes,
  createRideEntries,
  encodeText,
  formatGpx,
  RIDE_ENCODERS,
} from '@/__tests__/helpers/rideFiles';

import { expect, test } from './fixtures';
import {
  chooseFiles,
  getButton,
  getCard,
  getHeading,
  getRideItems,
  openTab,
  readMetric,
} from './rider';

async function openFilesScreen(phone, label) {
  await openTab(phone, 'Settings');
  await getButton(phone, label).click();
}

async function downloadFile(phone, buttonName) {
  const [download] = await Promise.all([
    phone.page().waitForEvent('download'),
    getButton(phone, buttonName).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

const readCounts = (phone) =>
  Promise.all(
    ['Imported', 'Already there', 'Skipped'].map((label) =>
      readMetric(phone, label),
    ),
  );

test('imports several files from the empty Log and explains the skipped ones', async ({
  phone,
}) => {
  await openTab(phone, 'Log');
  await getButton(phone, 'Import rides').click();
  await chooseFiles(phone, {
    'a.fit.gz': gzipSync(RIDE_ENCODERS.fit(createDayFixes(0))),
    'archive.zip': zipSync(createRideEntries(3)),
    'run.gpx': encodeText(
      formatGpx({ sport: 'running', segments: [createDayFixes(9)] }),
    ),
  });

  await expect(phone.getByText('3 rides imported')).toBeVisible();
  expect(await readCounts(phone)).toEqual([3, 1, 1]);
  await expect(getCard(phone, 'Other sports')).toContainText(
    /run\.gpx.*running, not cycling/,
  );
  await getButton(phone, 'Open the log').click();
  await expect(getRideItems(phone)).toHaveCount(3);
});

test('continues an import behind other screens, and keeps its rides on cancellation', async ({
  phone,
  simulator,
}) => {
  const entries = createRideEntries(1000);
  await openFilesScreen(phone, 'Import rides');
  await chooseFiles(phone, { 'history.zip': zipSync(entries) });
  await expect(
    phone.getByRole('progressbar', { name: 'Importing' }),
  ).toBeVisible();
  await getButton(phone, 'Back').click();
  await getButton(phone, /^Import rides: [1-9]\d? %$/).click();
  await getButton(phone, 'Cancel').click();
  await expect(phone.getByText('Import cancelled')).toBeVisible();
  const [importedCount] = await readCounts(phone);

  await simulator.killApp();
  await openFilesScreen(phone, 'Import rides');
  await chooseFiles(phone, {
    'history.zip': zipSync(
      Object.fromEntries(Object.entries(entries).slice(0, importedCount + 2)),
    ),
  });
  await expect(phone.getByText('2 rides imported')).toBeVisible();
  expect(await readCounts(phone)).toEqual([2, importedCount, 0]);
});

test('stops an import when storage is full', async ({ phone, simulator }) => {
  await openFilesScreen(phone, 'Import rides');
  await simulator.setStorageFull(true);
  await chooseFiles(phone, createRideEntries(2));
  await expect(phone.getByRole('alert')).toContainText('out of storage');
  expect(await readCounts(phone)).toEqual([0, 0, 0]);
});

test('exports one ride as GPX after a refusal', async ({
  phone,
  simulator,
}) => {
  await openFilesScreen(phone, 'Import rides');
  await chooseFiles(phone, {
    'ride.gpx': encodeText(
      formatGpx({
        name: 'Up &amp; &lt;down&gt;',
        segments: [createDayFixes(0)],
      }),
    ),
  });
  await getButton(phone, 'Open the ride').click();
  await getButton(phone, 'Export as GPX').click();
  await simulator.getControl('Media store').selectOption('refusal');
  await getButton(phone, 'Export ride').click();
  await expect(phone.getByRole('alert')).toContainText('couldn’t be saved');

  await simulator.getControl('Media store').selectOption('none');
  const { name, bytes } = await downloadFile(phone, 'Export ride');
  expect(name).toBe('2026-06-14-Up-down.gpx');
  expect(bytes.toString()).toContain('<name>Up &amp; &lt;down&gt;</name>');
});

test('exports every ride after a timeout, and imports them on an erased phone', async ({
  phone,
  simulator,
}) => {
  await openFilesScreen(phone, 'Import rides');
  await chooseFiles(phone, createRideEntries(3));
  await expect(phone.getByText('3 rides imported')).toBeVisible();
  await getButton(phone, 'Back').click();
  await getButton(phone, 'Export all rides').click();
  await simulator.getControl('Media store').selectOption('timeout');
  await getButton(phone, 'Start export').click();
  await expect(phone.getByRole('alert')).toContainText('took too long', {
    timeout: 30_000,
  });

  await simulator.getControl('Media store').selectOption('none');
  await getButton(phone, 'Start export').click();
  const { name, bytes } = await downloadFile(phone, /^Save ZIP file: 3 rides/);

  await simulator.eraseAppData();
  await openFilesScreen(phone, 'Export all rides');
  await expect(getHeading(phone, 'No rides to export')).toBeVisible();
  await getButton(phone, 'Back').click();
  await getButton(phone, 'Import rides').click();
  await chooseFiles(phone, { [name]: bytes });
  await expect(phone.getByText('3 rides imported')).toBeVisible();
});
