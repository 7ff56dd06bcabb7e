import * as fc from 'fast-check';

import { CallError } from '@/lib/contracts/failures';
import { HEARTBEAT_INTERVAL_MS } from '@/lib/contracts/spectatorCalls';
import { RECONNECT_INTERVAL_MS } from '@/web/spectator/FeedFollower';
import {
  MAX_RECHECK_DELAY_MS,
  MAX_RETRY_DELAY_MS,
  SpectatorSession,
} from '@/web/spectator/SpectatorSession';

import {
  buildTrack,
  createFeed,
  createPosition,
  createPositions,
  EVENT,
  SERVER_START_TIME,
} from './spectatorData';

const LINK = { shareId: 'share', invite: null };
const CLOCK_OFFSET_MS = 3_600_000;

const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);
const getServerNow = () => Date.now() + CLOCK_OFFSET_MS;
const createAccess = (overrides = {}) => ({
  event: EVENT,
  rider: { bib: 214 },
  feedId: 'feed',
  feed: createFeed(createPosition(0)),
  positions: createPositions(1),
  serverNow: getServerNow(),
  ...overrides,
});

/** Leaves the next call of `mock` pending, and returns the function that resolves it. */
function deferNextCall(mock) {
  let resolveCall;
  mock.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  return resolveCall;
}

async function openSession() {
  const server = { historyCount: 1, sendFeed: null, failListener: null };
  const viewer = { viewerId: 'viewer', isVisible: jest.fn(() => true) };
  const gateway = {
    authorizeSpectator: jest.fn(async () => createAccess()),
    getMissedPositions: jest.fn(async ({ fromIndex }) => ({
      positions: createPositions(server.historyCount).slice(fromIndex),
    })),
    sendHeartbeat: jest.fn(async () => ({
      eventRevision: 1,
      serverNow: getServerNow(),
    })),
    reconnectFeed: jest.fn(),
    subscribeToFeed(_feedId, onFeed, onError) {
      Object.assign(server, { sendFeed: onFeed, failListener: onError });
      return () => (server.sendFeed = null);
    },
  };
  const session = new SpectatorSession(gateway, viewer);
  session.openLink(LINK);
  await advanceTime();
  function sendPosition(index, positionCount = index + 1) {
    server.historyCount = positionCount;
    server.sendFeed(createFeed(createPosition(index), { positionCount }));
  }
  return {
    session,
    gateway,
    server,
    viewer,
    sendPosition,
    getRide: () => session.getState().ride,
  };
}

beforeEach(() =>
  jest.useFakeTimers({ now: SERVER_START_TIME - CLOCK_OFFSET_MS }),
);
afterEach(() => jest.useRealTimers());

test('appends consecutive positions with no further call', async () => {
  const { gateway, sendPosition, getRide } = await openSession();
  [1, 1, 2].forEach((index) => sendPosition(index));
  expect(getRide().track).toEqual(buildTrack(createPositions(3)));
  expect(gateway.getMissedPositions).not.toHaveBeenCalled();
});

test('shows the newest position at once, and backfills when history has committed', async () => {
  const { gateway, sendPosition, getRide } = await openSession();
  sendPosition(12, 1);
  expect(getRide().feed.position.index).toBe(12);
  expect(getRide().track.openLine).toHaveLength(1);

  sendPosition(12, 13);
  await advanceTime();
  expect(gateway.getMissedPositions.mock.calls).toEqual([
    [{ feedId: 'feed', fromIndex: 1 }],
  ]);
  expect(getRide().track.openLine).toHaveLength(13);
});

test('ends with the whole track after any skipped snapshots, late history and failed backfills', async () => {
  const step = fc.record({
    indexStep: fc.nat(5),
    historyLag: fc.nat(5),
    isFailing: fc.boolean(),
    isAwaited: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step), async (steps) => {
      const { session, gateway, sendPosition, getRide } = await openSession();
      let index = 0;
      let positionCount = 1;
      for (const { indexStep, historyLag, isFailing, isAwaited } of steps) {
        index += indexStep;
        positionCount = Math.max(positionCount, index + 1 - historyLag);
        if (isFailing)
          gateway.getMissedPositions.mockRejectedValueOnce(
            new CallError('unreachable'),
          );
        sendPosition(index, positionCount);
        if (isAwaited) await advanceTime();
      }
      sendPosition(index);
      await advanceTime(steps.length * RECONNECT_INTERVAL_MS);
      expect(getRide().track).toEqual(buildTrack(createPositions(index + 1)));
      session.openLink(null);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('drops the rider as soon as the feed closes, even with the server unreachable', async () => {
  const { session, gateway, server, sendPosition } = await openSession();
  const resolveBackfill = deferNextCall(gateway.getMissedPositions);
  sendPosition(5);
  gateway.authorizeSpectator
    .mockRejectedValueOnce(new CallError('unreachable'))
    .mockRejectedValue(new CallError('link_invalid'));

  server.sendFeed({ isOpen: false });
  expect(session.getState()).toEqual({ status: 'loading' });
  resolveBackfill({ positions: createPositions(6) });
  await advanceTime();
  expect(session.getState()).toEqual({ status: 'unreachable' });
  await advanceTime(MAX_RETRY_DELAY_MS);
  expect(session.getState()).toEqual({ status: 'link_invalid' });
  expect([server.sendFeed, jest.getTimerCount()]).toEqual([null, 0]);
});

test('ignores the reply for a link that has been replaced', async () => {
  const { session, gateway } = await openSession();
  const resolveAccess = deferNextCall(gateway.authorizeSpectator);
  session.openLink(LINK);
  session.openLink({ ...LINK, shareId: 'other' });
  await advanceTime();
  resolveAccess(createAccess({ rider: { bib: 1 } }));
  await advanceTime();
  expect(session.getState()).toMatchObject({
    shareId: 'other',
    ride: { rider: { bib: 214 } },
  });
});

test('keeps the prompt after a wrong team code, and never retries that code', async () => {
  const { session, gateway } = await openSession();
  gateway.authorizeSpectator
    .mockRejectedValueOnce(new CallError('team_code_required'))
    .mockRejectedValueOnce(new CallError('team_code_wrong'))
    .mockImplementation(async ({ teamCode }) => {
      if (!teamCode) throw new CallError('team_code_required');
      return createAccess();
    });
  session.openLink(LINK);
  await advanceTime();
  await expect(session.submitTeamCode('00000000')).rejects.toMatchObject({
    reason: 'team_code_wrong',
  });
  await advanceTime(MAX_RETRY_DELAY_MS);
  expect(session.getState().status).toBe('team_code_required');
  await session.submitTeamCode('11111111');
  expect(session.getState().status).toBe('watching');
});

describe('a refused page', () => {
  async function openRefusedSession(reason) {
    const context = await openSession();
    const { authorizeSpectator } = context.gateway;
    authorizeSpectator.mockRejectedValue(new CallError(reason));
    context.server.sendFeed({ isOpen: false });
    await advanceTime();
    authorizeSpectator.mockClear();
    return { ...context, authorizeSpectator };
  }

  test.each([
    ['invite_required', 'link_invalid'],
    ['team_code_required', 'team_code_required'],
    ['track_expired', 'track_expired'],
  ])(
    'recovers from %s, and keeps its message through an outage',
    async (reason, status) => {
      const { session, authorizeSpectator } = await openRefusedSession(reason);
      const statuses = new Set([session.getState().status]);
      session.subscribe(() => statuses.add(session.getState().status));
      authorizeSpectator.mockRejectedValueOnce(new CallError('unreachable'));
      await advanceTime(100 * MAX_RECHECK_DELAY_MS);
      expect(authorizeSpectator).toHaveBeenCalledTimes(102);

      authorizeSpectator.mockResolvedValue(createAccess());
      await advanceTime(MAX_RECHECK_DELAY_MS);
      expect([...statuses]).toEqual([status, 'watching']);
    },
  );

  test('stops checking once its link is revoked', async () => {
    const { session, authorizeSpectator } =
      await openRefusedSession('team_code_required');
    authorizeSpectator.mockRejectedValue(new CallError('link_invalid'));
    await advanceTime(10 * MAX_RECHECK_DELAY_MS);
    session.checkConnection();
    expect(session.getState()).toEqual({ status: 'link_invalid' });
    expect(authorizeSpectator).toHaveBeenCalledTimes(1);
  });

  test('makes no call while hidden, and one as soon as it is shown', async () => {
    const { session, viewer, authorizeSpectator } =
      await openRefusedSession('invite_required');
    viewer.isVisible.mockReturnValue(false);
    session.checkConnection();
    await advanceTime(10 * MAX_RECHECK_DELAY_MS);
    expect(authorizeSpectator).not.toHaveBeenCalled();
    viewer.isVisible.mockReturnValue(true);
    session.checkConnection();
    expect(authorizeSpectator).toHaveBeenCalledTimes(1);
  });

  test('lets a slow team code finish, then checks again without it', async () => {
    const { session, authorizeSpectator } =
      await openRefusedSession('team_code_required');
    const resolveSubmission = deferNextCall(authorizeSpectator);
    const submission = session.submitTeamCode('00000000');
    session.checkConnection();
    await advanceTime(MAX_RECHECK_DELAY_MS);
    resolveSubmission(Promise.reject(new CallError('team_code_wrong')));
    await expect(submission).rejects.toMatchObject({
      reason: 'team_code_wrong',
    });

    await advanceTime(MAX_RECHECK_DELAY_MS);
    expect(
      authorizeSpectator.mock.calls.map(([{ teamCode }]) => teamCode),
    ).toEqual(['00000000', undefined, undefined]);
  });
});

test('reloads a changed event, and replaces a failed listener, with the rider on screen', async () => {
  const { session, gateway, server, getRide } = await openSession();
  const statuses = new Set();
  session.subscribe(() => statuses.add(session.getState().status));
  gateway.sendHeartbeat.mockResolvedValue({
    eventRevision: 2,
    serverNow: getServerNow(),
  });
  gateway.authorizeSpectator.mockResolvedValue(
    createAccess({ event: { ...EVENT, revision: 2 } }),
  );
  await advanceTime(HEARTBEAT_INTERVAL_MS + MAX_RETRY_DELAY_MS);
  expect(getRide().event.revision).toBe(2);

  server.failListener();
  await advanceTime(MAX_RETRY_DELAY_MS);
  expect(gateway.authorizeSpectator).toHaveBeenCalledTimes(3);
  expect([...statuses]).toEqual(['watching']);
});

test('reconnects after lost signal with no browser event', async () => {
  const { gateway, getRide } = await openSession();
  gateway.sendHeartbeat.mockRejectedValueOnce(new CallError('unreachable'));
  await advanceTime(HEARTBEAT_INTERVAL_MS);
  expect(getRide().isConnected).toBe(false);
  await advanceTime(RECONNECT_INTERVAL_MS);
  expect(getRide().isConnected).toBe(true);
  expect(gateway.reconnectFeed).toHaveBeenCalledTimes(1);
});

test('reconnects a live feed that is silent while heartbeats succeed', async () => {
  const { gateway } = await openSession();
  await advanceTime(2 * HEARTBEAT_INTERVAL_MS);
  expect(gateway.reconnectFeed).toHaveBeenCalledTimes(1);
});

test('stops heartbeats while hidden, and ignores a reply from before the sleep', async () => {
  const { session, gateway, viewer, getRide } = await openSession();
  const resolveHeartbeat = deferNextCall(gateway.sendHeartbeat);
  await advanceTime(HEARTBEAT_INTERVAL_MS);
  const lateReply = { eventRevision: 1, serverNow: getServerNow() };
  viewer.isVisible.mockReturnValue(false);
  session.checkConnection();
  await advanceTime(600_000);
  viewer.isVisible.mockReturnValue(true);
  session.checkConnection();
  await advanceTime();
  resolveHeartbeat(lateReply);
  await advanceTime();

  expect(
    gateway.sendHeartbeat.mock.calls.map(([{ isWatching }]) => isWatching),
  ).toEqual([true, false, true]);
  expect(gateway.reconnectFeed).toHaveBeenCalled();
  expect(getRide().clockOffsetMs).toBe(CLOCK_OFFSET_MS);
});
