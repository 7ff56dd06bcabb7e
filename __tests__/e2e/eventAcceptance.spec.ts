import type { Page } from '@playwright/test';
import { pairs } from 'd3-array';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { adminApp } from '@/dev/firebase/accounts';
import { seedEvent } from '@/dev/firebase/sampleEvent';
import { encodeCourse } from '@/lib/contracts/courseCodec';
import { POSITION_INTERVAL_MS } from '@/lib/contracts/feed';
import { getFeedPath } from '@/lib/contracts/paths';
import { parseShareLink } from '@/lib/contracts/shareLink';
import {
  authorizeSpectator,
  getMissedPositions,
  sendHeartbeat,
} from '@/lib/contracts/spectatorCalls';

import { openLink } from '../helpers/emulatorViewer';
import {
  getSharingBanner,
  joinEvent,
  readShareLink,
  revokeKey,
  selectShareMode,
  startEventRide,
} from './eventRider';
import { expect, test } from './fixtures';
import { getButton, readMetric } from './rider';

const getStatus = (supporter: Page) => supporter.getByRole('status');
const getDot = (supporter: Page) =>
  supporter.getByRole('img', { name: /^Rider/ });
const readPercent = (supporter: Page) =>
  supporter
    .getByRole('progressbar', { name: 'Course done' })
    .evaluate((progress: HTMLProgressElement) => progress.value);
const readServerState = (link: string) =>
  openLink(parseShareLink(new URL(link).hash));

/** The distance in pixels from the end of the ridden track, which must be one line, to the dot. */
async function measureTrackGapPx(supporter: Page) {
  const end = await supporter
    .locator('.leaflet-track-pane path')
    .evaluate((path: SVGPathElement) => {
      const { x, y } = path
        .getPointAtLength(path.getTotalLength())
        .matrixTransform(path.getScreenCTM());
      return { x, y };
    });
  const { x, y, width, height } = await getDot(supporter).boundingBox();
  return Math.hypot(x + width / 2 - end.x, y + height / 2 - end.y);
}

/** The server's clock cannot run at 10×, so the feed's last write is dated back instead. */
async function setPositionAge(link: string, ageS: number) {
  const { feedId, feed } = await readServerState(link);
  const updatedAt = Date.now() - ageS * 1000 + feed.sentAt - feed.position.t;
  await getFirestore(adminApp)
    .doc(getFeedPath(feedId))
    .update({ updatedAt: Timestamp.fromMillis(updatedAt) });
}

test('acceptance 8: a public link shows a moving dot, progress and ETA', async ({
  phone,
  event,
  supporter,
}) => {
  await joinEvent(phone, event.code, 214);
  await selectShareMode(phone, 'Public');
  await supporter.goto(await readShareLink(phone));
  await expect(supporter.getByRole('heading', { level: 1 })).toHaveText(
    'Bib 214',
  );
  await expect(getStatus(supporter)).toHaveText('Rider has not started');

  await startEventRide(phone);
  await expect(getStatus(supporter)).toHaveText('Riding');
  const firstBox = await getDot(supporter).boundingBox();
  const firstPercent = await readPercent(supporter);
  await expect
    .poll(() => readPercent(supporter), { timeout: 40_000 })
    .toBeGreaterThan(firstPercent + 1);
  expect(await getDot(supporter).boundingBox()).not.toEqual(firstBox);

  // The simulated rider takes about an hour.
  const finishTimes = supporter
    .getByRole('region', { name: 'Finish' })
    .locator('time');
  await expect(finishTimes).toHaveCount(2, { timeout: 40_000 });
  for (const finishTime of await finishTimes.all()) {
    const arrivalAt = Date.parse(await finishTime.getAttribute('datetime'));
    const etaMinutes = (arrivalAt - Date.now()) / 60_000;
    expect(etaMinutes).toBeGreaterThan(40);
    expect(etaMinutes).toBeLessThan(90);
  }
  await expect(getSharingBanner(phone)).toHaveAccessibleName(
    /Public · 1 watching/,
  );
});

test('acceptance 9: revoking the key ends an open page within 15 s', async ({
  phone,
  event,
  supporter,
  browserErrors,
}) => {
  await joinEvent(phone, event.code);
  await expect(phone.getByRole('radio', { name: 'Invite only' })).toBeChecked();
  await supporter.goto(await readShareLink(phone));
  await startEventRide(phone);
  await expect(getStatus(supporter)).toHaveText('Riding');

  for (const call of [authorizeSpectator, getMissedPositions, sendHeartbeat]) {
    browserErrors.allowRefusal(call);
  }
  await getSharingBanner(phone).click();
  await revokeKey(phone);
  await expect(getStatus(supporter)).toContainText('Link no longer valid', {
    timeout: 15_000,
  });
  await expect(getDot(supporter)).toHaveCount(0);
  await supporter.reload();
  await expect(getStatus(supporter)).toContainText('Link no longer valid');

  await supporter.goto(await readShareLink(phone));
  await expect(getStatus(supporter)).toHaveText('Riding');
});

test('acceptance 10: the last update ages during 2 min offline, then the track backfills', async ({
  phone,
  simulator,
  event,
  supporter,
}) => {
  await joinEvent(phone, event.code);
  const link = await readShareLink(phone);
  await supporter.goto(link);
  await startEventRide(phone);
  await expect(getStatus(supporter)).toHaveText('Riding');

  await simulator.setNetwork(false);
  const offlineFromS = await readMetric(phone, 'Moving time');
  for (const minuteCount of [1, 2]) {
    await expect
      .poll(() => readMetric(phone, 'Moving time'), { timeout: 40_000 })
      .toBeGreaterThanOrEqual(offlineFromS + minuteCount * 60);
    // The page's own timer must add the last 2 s.
    await setPositionAge(link, minuteCount * 60 - 2);
    await expect(getStatus(supporter)).toHaveText(
      `Last update ${minuteCount} min ago`,
    );
  }
  await expect(getSharingBanner(phone)).toHaveAccessibleName(
    /Not getting through/,
  );
  const staleState = await readServerState(link);
  const stalePercent = await readPercent(supporter);

  // With time frozen, every position that arrives comes from the queue.
  await simulator.setTimeFrozen(true);
  await simulator.setNetwork(true);
  await expect(getStatus(supporter)).toHaveText('Riding');
  expect(await readPercent(supporter)).toBeGreaterThan(stalePercent + 2);
  await expect.poll(() => measureTrackGapPx(supporter)).toBeLessThan(2);

  const { positions } = await readServerState(link);
  expect(positions.length - staleState.positions.length).toBeGreaterThanOrEqual(
    12,
  );
  expect(positions[0].index).toBe(0);
  expect(new Set(pairs(positions, (a, b) => b.t - a.t))).toEqual(
    new Set([POSITION_INTERVAL_MS]),
  );
});

test("rides an organiser's course to the finish across a kill and a lock", async ({
  phone,
  simulator,
  organiser,
  supporter,
}) => {
  const event = await seedEvent(organiser, {
    course: encodeCourse([
      { lat: 52, lon: -8, altM: null },
      { lat: 52.005, lon: -8, altM: null },
      { lat: 52.005, lon: -8.007, altM: null },
    ]),
    restStops: [{ name: 'Corner Shop', distanceM: 550 }],
  });
  await joinEvent(phone, event.code);
  await supporter.goto(await readShareLink(phone));
  await startEventRide(phone);

  await expect(getStatus(supporter)).toHaveText('Riding');
  await simulator.killApp();
  await expect(getButton(phone, 'Hold to stop')).toBeVisible();
  await simulator.lockScreen();
  await expect(getStatus(supporter)).toHaveText('Finished', {
    timeout: 60_000,
  });
  expect(await readPercent(supporter)).toBe(100);
  await expect(
    simulator.panel
      .getByRole('group', { name: 'Notifications' })
      .getByRole('listitem'),
  ).toHaveText([/./, /Corner Shop/, /finish/i]);
});
