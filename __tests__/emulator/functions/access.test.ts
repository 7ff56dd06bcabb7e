import {
  createTestEvent,
  expectDenied,
  expectRefusal,
  TEAMS,
} from '@/__tests__/helpers/emulatorEvent';
import { createPosition, createRider } from '@/__tests__/helpers/emulatorRider';
import {
  listenToFeed,
  openLink,
  signedOutClients,
} from '@/__tests__/helpers/emulatorViewer';
import { replaceTeamCode } from '@/lib/contracts/organiserCalls';
import { getViewerCount, revokeShareKey } from '@/lib/contracts/riderCalls';
import {
  getMissedPositions,
  sendHeartbeat,
} from '@/lib/contracts/spectatorCalls';
import { callFunction } from '@/lib/firebase/callFunction';

const callSignedOut = (callable, input) =>
  callFunction(signedOutClients.functions, callable, input);

let fixture;
beforeAll(async () => {
  fixture = await createTestEvent();
});

describe('a client that keeps its link, feedId and listener', () => {
  const revoke = (rider) => rider.updateEntry(revokeShareKey);
  const setMode = (shareMode) => (rider) => rider.setShareMode(shareMode);
  const changeTeam = (rider) => rider.setShareMode('team', { team: TEAMS[1] });
  async function replaceCode(rider, teamCode) {
    await fixture.call(replaceTeamCode, { team: TEAMS[0], teamCode });
    await rider.reloadEntry();
  }

  test.each([
    ['invite', 'a revoke', revoke, 'link_invalid'],
    ['public', 'a revoke', revoke, 'link_invalid'],
    ['team', 'a revoke', revoke, 'link_invalid'],
    ['public', 'a change to invite', setMode('invite'), 'invite_required'],
    ['public', 'a change to team', setMode('team'), 'team_code_required'],
    ['invite', 'a change to team', setMode('team'), 'team_code_required'],
    ['team', 'a change to invite', setMode('invite'), 'invite_required'],
    ['team', 'a change of team', changeTeam, 'team_code_wrong'],
    ['team', 'a replaced team code', replaceCode, 'team_code_wrong'],
  ])(
    'in %s mode gets no position after %s',
    async (shareMode, _, change, reason) => {
      const rider = await fixture.createLiveRider(shareMode);
      const oldEntry = rider.entry;
      const link = rider.getLink();
      const teamCode =
        shareMode === 'team' ? await fixture.getTeamCode() : null;
      const { feedId, teamToken } = await openLink(link, { teamCode });
      const listener = listenToFeed(feedId);
      try {
        await rider.sendPositions(1);
        await listener.waitUntil((feed) => feed.position?.index === 0);

        await change(rider, teamCode);
        await expectDenied(rider.writeFeed(createPosition(1), oldEntry));
        await rider.sendPositions(2);

        await listener.waitUntil((feed) => !feed.isOpen);
        await expectRefusal(openLink(link, { teamCode, teamToken }), reason);
        await expectRefusal(
          callSignedOut(getMissedPositions, { feedId, fromIndex: 0 }),
          'link_invalid',
        );
        await expectRefusal(
          callSignedOut(sendHeartbeat, {
            feedId,
            viewerId: 'a',
            isWatching: true,
          }),
          'link_invalid',
        );
        expect(listener.snapshots.at(-1)).toEqual({
          isOpen: false,
          expiresAt: expect.anything(),
        });
        expect(
          listener.snapshots.filter((feed) => feed.position?.index > 0),
        ).toEqual([]);
      } finally {
        await listener.close();
      }
    },
  );
});

test('invite mode needs the current key and keyVersion', async () => {
  const rider = await fixture.createLiveRider();
  const positions = await rider.sendPositions(2);
  const oldInvite = rider.getLink().invite;
  await rider.updateEntry(revokeShareKey);
  const link = rider.getLink();

  expect(link.invite.keyVersion).toBe(2);
  expect(await openLink(link)).toMatchObject({
    positions,
    feed: { liveState: 'live', position: positions[1], positionCount: 2 },
  });
  for (const invite of [
    null,
    { ...oldInvite, keyVersion: 2 },
    { ...link.invite, keyVersion: 1 },
  ])
    await expectRefusal(openLink({ ...link, invite }), 'invite_required');
});

test('a delayed request undoes no later one', async () => {
  const rider = await createRider(fixture.event.code);
  await rider.setShareMode('public', { requestId: 'first' });
  await rider.updateEntry(revokeShareKey, { requestId: 'second' });
  await rider.setShareMode('invite', { cancelledRequestIds: ['third'] });
  const expectedEntry = rider.entry;

  await rider.setShareMode('public', { requestId: 'third' });
  await rider.setShareMode('public', { requestId: 'first' });
  await rider.updateEntry(revokeShareKey, { requestId: 'second' });
  expect(rider.entry).toEqual(expectedEntry);
});

test('team mode needs a team of the event', async () => {
  const rider = await createRider(fixture.event.code);
  await expectRefusal(rider.setShareMode('team'), 'team_required');
  await expectRefusal(
    rider.setShareMode('team', { team: 'Green' }),
    'team_not_found',
  );
});

test('the feed holds no uid, key, shareId or event code', async () => {
  const rider = await fixture.createLiveRider();
  await rider.sendPositions(1);
  const listener = listenToFeed(rider.entry.feedId);
  await listener.waitUntil((feed) => feed.isOpen);
  await listener.close();

  for (const field of ['uid', 'shareKey', 'shareId', 'eventCode'])
    expect(JSON.stringify(listener.snapshots)).not.toContain(
      rider.entry[field],
    );
});

describe('wrong team codes', () => {
  const WRONG_CODE = '00000000';

  test('block the guesser after 5, and no other viewer', async () => {
    const link = (await fixture.createLiveRider('team')).getLink();
    const teamCode = await fixture.getTeamCode();
    const viewerId = 'guesser';
    for (let attempt = 0; attempt < 5; attempt++)
      await expectRefusal(
        openLink(link, { viewerId, teamCode: WRONG_CODE }),
        'team_code_wrong',
      );

    await expectRefusal(openLink(link, { viewerId, teamCode }), 'rate_limited');
    const typedCode =
      ` ${teamCode.slice(0, 4)}-${teamCode.slice(4)} `.toLowerCase();
    await expect(
      openLink(link, { teamCode: typedCode }),
    ).resolves.toHaveProperty('feedId');
  });

  test('block an address after 30, but not its admitted viewers or other links', async () => {
    const link = (await fixture.createLiveRider('team')).getLink();
    const otherLink = (await fixture.createLiveRider('team')).getLink();
    const teamCode = await fixture.getTeamCode();
    const { teamToken } = await openLink(link, { teamCode });
    for (let attempt = 0; attempt < 30; attempt++)
      await expectRefusal(
        openLink(link, { teamCode: WRONG_CODE }),
        'team_code_wrong',
      );

    await expectRefusal(
      openLink(link, { teamCode: WRONG_CODE }),
      'rate_limited',
    );
    await expect(openLink(link, { teamToken })).resolves.toHaveProperty(
      'feedId',
    );
    await expect(openLink(otherLink, { teamCode })).resolves.toHaveProperty(
      'feedId',
    );
  });
});

test('counts each watching viewer once, and none after a revoke', async () => {
  const rider = await fixture.createLiveRider('public');
  const readCount = async () => (await rider.call(getViewerCount)).viewerCount;
  const setWatching = (viewerId, isWatching) =>
    callSignedOut(sendHeartbeat, {
      feedId: rider.entry.feedId,
      viewerId,
      isWatching,
    });

  for (const viewerId of ['a', 'b', 'a'])
    await openLink(rider.getLink(), { viewerId });
  await setWatching('a', true);
  expect(await readCount()).toBe(2);
  await setWatching('b', false);
  expect(await readCount()).toBe(1);
  await rider.updateEntry(revokeShareKey);
  expect(await readCount()).toBe(0);
});
