import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { Semaphore } from 'async-mutex';
import { range } from 'd3-array';
import { jwtDecode } from 'jwt-decode';

import { TEAMS } from '@/__tests__/helpers/emulatorEvent';
import { openLink } from '@/__tests__/helpers/emulatorViewer';
import { createLiveEvent, joinEvent } from '@/__tests__/helpers/livePhone';
import { assertCompleteTrack } from '@/__tests__/stress/event/assertCompleteTrack';
import { createViewer } from '@/__tests__/stress/event/viewer';
import { network, throwNetworkError } from '@/__tests__/stress/network';
import { createSeededRandom } from '@/__tests__/stress/random';
import { getCoordinates } from '@/web/spectator/track';

const RIDER_COUNT = 200;
const VIEWER_COUNT = 500;
const DURATION_S = 180;
const ROUND_S = 10;
const MAX_CONCURRENT_REQUESTS = 32;
/** More than a heartbeat interval and the page's longest retry delay. */
const SETTLE_TIMEOUT_MS = 90_000;
const CONDITIONS = [
  'online',
  'online',
  'online',
  'offline',
  'replyLost',
  'delayed',
];

function interceptRequests(ridersByUid) {
  const semaphore = new Semaphore(MAX_CONCURRENT_REQUESTS);
  network.interceptRequest = async ({ headers }, sendRequest) => {
    const token = headers.get('authorization');
    const rider = token && ridersByUid.get(jwtDecode(token).sub);
    const condition = rider?.condition ?? 'online';
    const queueRequest = () => semaphore.runExclusive(sendRequest);
    if (condition === 'online') return queueRequest();
    if (condition === 'replyLost') await queueRequest();
    if (condition === 'delayed') rider.delayedRequests.push(queueRequest);
    throwNetworkError();
  };
}

/** Repeats `check` until it passes, and rethrows its failure after SETTLE_TIMEOUT_MS. */
async function retryCheck(check) {
  const deadline = Date.now() + SETTLE_TIMEOUT_MS;
  while (true) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(500);
    }
  }
}

async function rideRound(rider, fromS, labels) {
  const { phone, random, viewers, revokeTimesS } = rider;
  const { events, entryId } = phone;
  if (random.pickBoolean(0.3)) {
    const wasOnline = rider.condition === 'online';
    rider.condition = random.pickItem(CONDITIONS);
    if (wasOnline && rider.condition !== 'online') labels.push('rider outages');
  }
  if (random.pickBoolean(0.03)) {
    await events.revokeShareKey(entryId);
    revokeTimesS[phone.link.shareId] ??= fromS;
    labels.push('revokes');
  }
  if (fromS === 0) await phone.startEventRide();
  await phone.playRide(fromS, fromS + ROUND_S - 1);
  if (rider.condition === 'online') await rider.delayedRequests.pop()?.();
  // It rejects while a revoke is pending, and the old link then stays in use.
  await phone.shareLink().catch(() => {});

  for (const viewer of viewers) {
    const isOnline = random.pickBoolean(0.9);
    if (!isOnline) labels.push('viewer rounds offline');
    await viewer.setOnline(isOnline);
    const isOpening =
      random.pickBoolean(viewer.link ? 0.05 : 0.5) ||
      (!viewer.link && fromS >= DURATION_S / 2);
    if (isOpening) openCurrentLink(rider, viewer);
  }
}

function assertNothingAfterRevoke({ revokeTimesS }, { link, latestReceivedS }) {
  const revokedAtS = revokeTimesS[link?.shareId] ?? Infinity;
  assert(
    latestReceivedS < revokedAtS,
    `latestReceivedS (${latestReceivedS}) must be < revokedAtS (${revokedAtS})`,
  );
}

function openCurrentLink(rider, viewer) {
  assertNothingAfterRevoke(rider, viewer);
  viewer.openLink(rider.phone.link);
}

async function finishRide(rider) {
  const { phone, delayedRequests } = rider;
  await phone.recorder.finishRide();
  await phone.flushUploads();
  rider.condition = 'online';
  await retryCheck(async () => {
    await phone.flushUploads();
    assert.equal(
      await phone.queryValue('SELECT state FROM eventRides'),
      'uploaded',
    );
  });
  await phone.shareLink();
  for (const sendRequest of delayedRequests) await sendRequest();
}

async function verifyViewer(rider, viewer, positions) {
  if (viewer.link.shareId in rider.revokeTimesS) {
    await retryCheck(() =>
      assert.deepEqual(viewer.getState(), { status: 'link_invalid' }),
    );
    await viewer.requestKnownFeeds();
    assertNothingAfterRevoke(rider, viewer);
    return 'viewers with a revoked link and no later position';
  }
  await retryCheck(() => {
    const { status, ride } = viewer.getState();
    assert.equal(status, 'watching');
    assert.equal(ride.feed.liveState, 'finished');
    assert.deepEqual(
      [...ride.track.closedLines, ride.track.openLine],
      [positions.map(getCoordinates)],
    );
  });
  return 'viewers with the complete track';
}

export async function runCase(random, scale) {
  const ridersByUid = new Map();
  interceptRequests(ridersByUid);
  const { event, getTeamCode } = await createLiveEvent();
  const teamCode = await getTeamCode();
  const riders = range(Math.ceil(RIDER_COUNT * scale)).map(() => ({
    random: createSeededRandom(random.pickSeed()),
    condition: 'online',
    delayedRequests: [],
    viewers: [],
    /** By share id: when the rider pressed Revoke, which may be long before the server heard of it. */
    revokeTimesS: {},
  }));
  const viewers = range(Math.ceil(VIEWER_COUNT * scale)).map(() =>
    createViewer(teamCode),
  );
  for (const viewer of viewers)
    (random.pickBoolean(0.1)
      ? riders[0]
      : random.pickItem(riders)
    ).viewers.push(viewer);
  const runForRiders = (operation) => Promise.all(riders.map(operation));
  const labels = [];

  await runForRiders(async (rider) => {
    const phone = (rider.phone = await joinEvent(event));
    ridersByUid.set(phone.backend.getClients().auth.currentUser.uid, rider);
    const shareMode = rider.random.pickItem(['invite', 'team', 'public']);
    await phone.events.setShareMode(phone.entryId, shareMode, TEAMS[0]);
    await phone.flushUploads();
    await phone.shareLink();
  });
  for (const fromS of range(0, DURATION_S, ROUND_S))
    await runForRiders((rider) => rideRound(rider, fromS, labels));
  await runForRiders(finishRide);
  for (const viewer of viewers) await viewer.setOnline(true);

  await runForRiders(async (rider) => {
    const access = await openLink(rider.phone.link, { teamCode });
    assertCompleteTrack(access, 0, DURATION_S - 1);
    labels.push('riders with a complete track');
    for (const viewer of rider.viewers)
      labels.push(await verifyViewer(rider, viewer, access.positions));
  });
  return labels;
}
