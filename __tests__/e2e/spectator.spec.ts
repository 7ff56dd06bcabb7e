import { buildCoursePoints, parsePath } from '@/__tests__/helpers/pathBuilder';
import { seedEvent } from '@/dev/firebase/sampleEvent';
import { encodeCourse } from '@/lib/contracts/courseCodec';
import { getRoster, replaceTeamCode } from '@/lib/contracts/organiserCalls';
import { authorizeSpectator } from '@/lib/contracts/spectatorCalls';
import { intersectsBox } from '@/lib/drawing/geometry';
import { callFunction } from '@/lib/firebase/callFunction';

import { expect, test as base } from './fixtures';
import { expectAccessiblePage, SMALL_PHONE } from './pageChecks';
import { createScriptedRider } from './scriptedRider';

const TEAM = 'Valley Wheelers';

const test = base.extend({
  rider: async ({ event, siteUrl }, provide) =>
    provide(
      await createScriptedRider(event, siteUrl, {
        displayName: 'Red Jersey',
        team: TEAM,
      }),
    ),
});

const getRegion = (page, name) =>
  page.getByRole('region', { name, exact: true });
const getDot = (page) => page.getByRole('img', { name: 'Rider', exact: true });
const expectState = (page, text) =>
  expect(page.getByRole('status')).toContainText(text);
const measureTrack = (page) =>
  page
    .locator('.leaflet-track-pane path')
    .evaluateAll((paths) =>
      paths.reduce((total, path) => total + path.getTotalLength(), 0),
    );

test('shows each state of a ride, from before the start to the finish', async ({
  supporter,
  rider,
  event,
}) => {
  await supporter.goto(rider.getLink());
  await expectState(supporter, 'Rider has not started');
  await expect(getDot(supporter)).toBeHidden();

  await rider.startRide();
  await rider.sendPositions({ courseDistanceM: 7000, ageS: 500 });
  await expectState(supporter, 'Last update 8 min ago');
  await expect(getRegion(supporter, 'Progress')).not.toContainText('km/h');

  await rider.sendPositions(
    { courseDistanceM: 7480, speedMps: 0, ageS: 370 },
    { courseDistanceM: 7480, speedMps: 0, ageS: 5 },
  );
  await expectState(supporter, 'Stopped for 6 min');
  await expect(getRegion(supporter, 'Rest stop')).toContainText(
    'At the stop now',
  );

  await rider.sendPositions({ courseDistanceM: 7520 });
  await expectState(supporter, 'Riding');
  await expect(getRegion(supporter, 'Rest stop')).toContainText('Passed at');

  await rider.sendPositions({ courseDistanceM: 7600, isOffCourse: true });
  await expectState(supporter, 'Off course');

  await rider.sendPositions({
    courseDistanceM: 7600,
    isPaused: true,
    lat: null,
    lon: null,
  });
  await expectState(supporter, 'Paused');
  await expect(getDot(supporter)).toBeHidden();

  await rider.finishRide();
  await expect(getRegion(supporter, 'Progress')).toContainText(
    'The ride ended at 7.6 km',
  );

  await rider.startRide();
  await rider.sendPositions({ courseDistanceM: event.lengthM });
  await rider.finishRide();
  await expect(getRegion(supporter, 'Progress')).toContainText('Finished100%');
  await expect(getRegion(supporter, 'Finish')).toContainText('Arrived at');
});

test('puts progress and the arrival on the first screen, with a viewer clock 3 hours fast', async ({
  supporter,
  rider,
}) => {
  await rider.startRide();
  const positionTime = Date.now();
  await rider.sendPositions({ courseDistanceM: 2700, t: positionTime });
  await supporter.setViewportSize(SMALL_PHONE);
  await supporter.clock.setSystemTime(Date.now() + 3 * 3_600_000);
  await supporter.goto(rider.getLink());

  await expectState(supporter, 'Riding');
  const stop = getRegion(supporter, 'Rest stop');
  await expect(stop).toBeInViewport({ ratio: 1 });
  await expect(stop).toContainText('allowing for hills');
  const estimate = stop.locator('p', { hasText: 'at current pace' });
  await expect(estimate).toContainText(/in (9|10) min/);
  // 4800 m at 8 m/s.
  const arrivalTime = Date.parse(
    await estimate.locator('time').getAttribute('datetime'),
  );
  expect(Math.abs(arrivalTime - positionTime - 600_000)).toBeLessThan(15_000);
  await expectAccessiblePage(supporter);
});

test('restores the stop, units and zoom after a reload, and sends the key in no URL or header', async ({
  supporter,
  rider,
}) => {
  const requestTexts = [];
  supporter.on('request', (request) =>
    requestTexts.push(
      request.url().split('#')[0] + JSON.stringify(request.headers()),
    ),
  );
  await rider.startRide();
  await rider.sendPositions({ courseDistanceM: 1609 });
  await supporter.goto(rider.getLink());
  await supporter.getByLabel('Your stop').selectOption({ index: 2 });
  await supporter.getByRole('button', { name: 'mi', exact: true }).click();
  await supporter.getByRole('button', { name: 'Zoom in' }).click();
  const map = supporter.getByRole('group', { name: 'Course map' });
  await map.dragTo(map, { targetPosition: { x: 60, y: 60 }, steps: 5 });
  const followButton = supporter.getByRole('button', {
    name: 'Follow the rider',
  });
  await expect(followButton).toBeVisible();

  await supporter.reload();
  await expect(supporter.getByLabel('Your stop')).toHaveValue('2');
  await expect(getRegion(supporter, 'Progress')).toContainText('17.9 mph');
  await followButton.click();
  const [dotBox, mapBox] = [
    await getDot(supporter).boundingBox(),
    await map.boundingBox(),
  ];
  expect(dotBox.x + dotBox.width / 2).toBeCloseTo(
    mapBox.x + mapBox.width / 2,
    -1,
  );
  expect(requestTexts.join()).not.toContain(rider.getEntry().shareKey);
});

test('leaves nothing of the rider after a revoke, and opens a new link in the same tab', async ({
  supporter,
  rider,
  browserErrors,
}) => {
  browserErrors.allowRefusal(authorizeSpectator);
  const { shareId } = rider.getEntry();
  await rider.startRide();
  await rider.sendPositions({ courseDistanceM: 1000 });
  await supporter.goto(rider.getLink());
  await expect(getDot(supporter)).toBeVisible();

  await rider.revokeShareKey();
  await expectState(supporter, 'Link no longer valid');
  await expect(supporter.locator('#root')).toHaveText(
    'WheelwakeLink no longer validAsk the rider for a new link.Privacy',
  );
  expect(
    await supporter.evaluate(() => JSON.stringify(localStorage)),
  ).not.toContain(shareId);

  await supporter.goto(rider.getLink());
  await expect(getDot(supporter)).toBeVisible();
  await supporter.goto('/watch#');
  await expectState(supporter, 'This link is incomplete');
});

test('asks for the team code once, and again when it is replaced', async ({
  supporter,
  rider,
  event,
  organiser,
  browserErrors,
}) => {
  browserErrors.allowRefusal(authorizeSpectator);
  const { code } = event;
  const { teamCodes } = await callFunction(organiser.functions, getRoster, {
    code,
  });
  const { teamCode } = teamCodes.find(({ team }) => team === TEAM);
  const submitCode = async (text) => {
    await supporter.getByLabel('Team code').fill(text);
    await supporter.getByRole('button', { name: 'Watch' }).click();
  };
  await rider.setShareMode('team');
  await supporter.goto(rider.getLink());

  await submitCode('abc');
  await expect(supporter.getByRole('alert')).toContainText(
    '8 letters or digits',
  );
  await submitCode('00000000');
  await expect(supporter.getByRole('alert')).toContainText('isn’t the code');
  await expectAccessiblePage(supporter);
  await submitCode(` ${teamCode.toLowerCase()} `);
  await expectState(supporter, 'Rider has not started');
  await supporter.reload();
  await expectState(supporter, 'Rider has not started');

  await callFunction(organiser.functions, replaceTeamCode, {
    code,
    team: TEAM,
    teamCode,
  });
  await expectState(supporter, 'Enter the team code');
});

test('admits a refused page by itself when the rider loosens the mode', async ({
  supporter,
  rider,
  browserErrors,
}) => {
  browserErrors.allowRefusal(authorizeSpectator);
  await rider.setShareMode('public');
  await supporter.goto(rider.getLink());
  await expectState(supporter, 'Rider has not started');

  for (const [shareMode, refusal] of [
    ['invite', 'Link no longer valid'],
    ['team', 'Enter the team code'],
  ]) {
    await rider.setShareMode(shareMode);
    await expectState(supporter, refusal);
    await rider.setShareMode('public');
    await expectState(supporter, 'Rider has not started');
  }
});

test('isolates a right-to-left stop name from its distance', async ({
  supporter,
  organiser,
  siteUrl,
}) => {
  const name = 'محطة الاستراحة';
  const event = await seedEvent(organiser, {
    restStops: [{ name, distanceM: 8000 }],
  });
  await supporter.goto((await createScriptedRider(event, siteUrl)).getLink());
  await expect(supporter.getByRole('option')).toHaveText(
    `\u2068${name}\u2069 · 8.0 km`,
  );
});

test('on a small phone, breaks no word of a long name and puts no label under the zoom button', async ({
  supporter,
  organiser,
  siteUrl,
}) => {
  const event = await seedEvent(organiser, {
    course: encodeCourse(
      buildCoursePoints(parsePath('0,0 0,5000 4000,5000 4000,4300')),
    ),
    restStops: [{ name: 'Col de la Croix', distanceM: 8000 }],
  });
  const displayName = 'Venkatanarasimha';
  const rider = await createScriptedRider(event, siteUrl, { displayName });
  await supporter.setViewportSize(SMALL_PHONE);
  await supporter.goto(rider.getLink());
  const labels = supporter.locator('.map-label');
  await expect(labels).toHaveCount(3);

  const buttonBox = await supporter
    .getByRole('button', { name: 'Zoom in' })
    .boundingBox();
  for (const label of await labels.all())
    expect
      .soft(intersectsBox(await label.boundingBox(), buttonBox))
      .toBe(false);
  const lineCount = await supporter.getByText(displayName).evaluate((name) => {
    const range = document.createRange();
    range.selectNodeContents(name);
    return range.getClientRects().length;
  });
  expect(lineCount).toBe(1);
  await expectAccessiblePage(supporter);
});

test('keeps the ride on screen while offline, then backfills the track', async ({
  supporter,
  rider,
  browserErrors,
}) => {
  browserErrors.allowError(
    /ERR_INTERNET_DISCONNECTED|Could not reach Cloud Firestore/,
  );
  await rider.startRide();
  await rider.sendPositions({ courseDistanceM: 0 }, { courseDistanceM: 500 });
  await supporter.goto(rider.getLink());
  await expect(getDot(supporter)).toBeVisible();
  const initialLength = await measureTrack(supporter);

  await supporter.context().setOffline(true);
  await expect(supporter.getByRole('alert')).toContainText('You’re offline');
  await rider.sendPositions(
    ...[1000, 1500, 2000, 2500].map((courseDistanceM) => ({ courseDistanceM })),
  );
  await expect(getDot(supporter)).toBeVisible();

  await supporter.context().setOffline(false);
  await expect(getRegion(supporter, 'Progress')).toContainText('2.5 km of');
  await expect(supporter.getByRole('alert')).toBeHidden();
  await expect
    .poll(() => measureTrack(supporter))
    .toBeGreaterThan(3 * initialLength);
});

test('on a slow connection, shows text before the script and waits for a slow access check', async ({
  supporter,
  rider,
}) => {
  const holdRequests = async (urlPattern) => {
    let releaseRequests;
    const release = new Promise((resolve) => (releaseRequests = resolve));
    await supporter.route(urlPattern, (route) =>
      release.then(() => route.continue()),
    );
    return releaseRequests;
  };
  const releaseScripts = await holdRequests('**/assets/*.js');
  const releaseAccessCheck = await holdRequests('**/authorizeSpectator');
  await supporter.clock.install();
  await supporter.goto(rider.getLink(), { waitUntil: 'commit' });
  await expect
    .poll(() =>
      supporter
        .locator('#root')
        .evaluate((root) => getComputedStyle(root, '::before').content),
    )
    .toContain('Finding the rider');

  const accessRequest = supporter.waitForRequest('**/authorizeSpectator');
  releaseScripts();
  await accessRequest;
  await supporter.clock.runFor(90_000);
  await expect(supporter.getByLabel('Finding the rider')).toBeVisible();
  releaseAccessCheck();
  await expectState(supporter, 'Rider has not started');
});

test('shows markup in names as text', async ({
  supporter,
  organiser,
  siteUrl,
}) => {
  const name = '<img src=x>';
  const event = await seedEvent(organiser, {
    name,
    restStops: [{ name, distanceM: 5000 }],
  });
  const rider = await createScriptedRider(event, siteUrl, {
    displayName: name,
  });
  await supporter.goto(rider.getLink());
  await expect(supporter.getByRole('heading', { level: 1 })).toHaveText(name);
  await expect(
    supporter.getByRole('group', { name: 'Course map' }),
  ).toContainText(name);
  await expect(supporter.locator('img')).toHaveCount(0);
});
