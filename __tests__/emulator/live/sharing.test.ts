import { range } from 'd3-array';

import { expectRefusal } from '@/__tests__/helpers/emulatorEvent';
import {
  createLiveEvent,
  interceptRiderRequests,
  joinEvent,
  startLiveRide,
  waitUntil,
} from '@/__tests__/helpers/livePhone';

const network = interceptRiderRequests();
let event;

beforeAll(async () => {
  ({ event } = await createLiveEvent());
});

it.each([
  ['revokeShareKey', [], { isRevokePending: true }],
  [
    'setShareMode',
    ['public'],
    { isModePending: true, shareMode: 'public', confirmedShareMode: 'invite' },
  ],
  ['leaveEvent', [], { state: 'leaving' }],
])(
  'keeps an offline %s pending through a kill, and sends it before any position',
  async (action, parameters, expectedStatus) => {
    const phone = await startLiveRide(event);
    network.condition = 'offline';
    await phone.playRide(21, 60);
    await phone.events[action](phone.entryId, ...parameters);
    await phone.flushUploads();
    phone.launchApp(60);
    expect(await phone.getStatus()).toMatchObject(expectedStatus);

    Object.assign(network, { condition: 'online', requests: [] });
    await phone.flushUploads();
    const positionWrites =
      action === 'leaveEvent' ? [] : ['feed', 'history', 'feed'];
    expect(network.getWrites()).toEqual([action, ...positionWrites]);
    expect((await phone.getStatus()) ?? {}).not.toMatchObject(expectedStatus);
  },
);

it('sends a revoke past a hung position, and offers the new link', async () => {
  const phone = await startLiveRide(event, 25);
  network.condition = 'hung';
  await phone.deliverEach(range(26, 36));
  await waitUntil(() => network.hungRequests.length === 1);
  network.condition = 'online';
  await phone.events.revokeShareKey(phone.entryId);
  await phone.flushUploads();

  await expectRefusal(phone.openSharedLink(), 'link_invalid');
  expect((await phone.getStatus()).isSharedLinkEnded).toBe(true);
  await phone.shareLink();
  expect((await phone.getStatus()).isSharedLinkEnded).toBe(false);
  expect((await phone.openSharedLink()).feed.position.index).toBe(3);
});

it('resends to the new feed a write that another phone’s revoke refused', async () => {
  const phone = await startLiveRide(event, 25);
  const otherPhone = await joinEvent(event, phone);
  await otherPhone.events.revokeShareKey(phone.entryId);
  await otherPhone.flushUploads();
  await phone.playRide(26, 35);
  await otherPhone.shareLink();
  expect((await otherPhone.openSharedLink()).feed).toMatchObject({
    positionCount: 4,
    position: { index: 3 },
  });
});

it('offers a new link only after a change of mode that ends the shared one', async () => {
  const phone = await joinEvent(event);
  async function changeMode(shareMode) {
    await phone.events.setShareMode(phone.entryId, shareMode);
    await phone.flushUploads();
    return (await phone.getStatus()).isSharedLinkEnded;
  }
  expect(await changeMode('public')).toBe(false);
  await phone.shareLink();
  expect(phone.link.invite).toBeNull();
  expect(await changeMode('invite')).toBe(true);
  await expectRefusal(phone.openSharedLink(), 'invite_required');
});

it('stays in invite mode when an abandoned change to public arrives late', async () => {
  const phone = await joinEvent(event);
  network.condition = 'hung';
  await phone.events.setShareMode(phone.entryId, 'public');
  await waitUntil(() => network.hungRequests.length === 1);
  await expect(phone.shareLink()).rejects.toThrow('no confirmed link');
  network.condition = 'online';
  phone.setElapsed(60);
  await phone.events.setShareMode(phone.entryId, 'invite');
  await phone.flushUploads();
  await network.releaseRequests();

  phone.link.invite = null;
  await expectRefusal(phone.openSharedLink(), 'invite_required');
});

it('falls back from public to invite mode if the chosen team is gone', async () => {
  const phone = await joinEvent(event);
  await phone.events.setShareMode(phone.entryId, 'public');
  await phone.flushUploads();
  await phone.events.setShareMode(phone.entryId, 'team', 'Removed team');
  await phone.flushUploads();
  expect(await phone.getStatus()).toMatchObject({
    confirmedShareMode: 'invite',
    isModePending: false,
    isTeamRefused: true,
  });
});

it.each([
  ['discarded', (phone) => phone.recorder.discardRide()],
  [
    'deleted',
    async (phone) => phone.rides.deleteRide(await phone.recorder.finishRide()),
  ],
])(
  'erases the live track of a ride that was %s offline',
  async (_name, removeRide) => {
    const phone = await startLiveRide(event);
    network.condition = 'offline';
    await phone.playRide(21, 50);
    await removeRide(phone);
    await phone.flushUploads();
    phone.launchApp(60);
    expect((await phone.getStatus()).isErasePending).toBe(true);

    Object.assign(network, { condition: 'online', requests: [] });
    await phone.flushUploads();
    expect(network.getWrites()).toEqual(['eraseRideTrack']);
    expect(await phone.openSharedLink()).toMatchObject({
      positions: [],
      feed: { position: null, liveState: 'not_started' },
    });
    expect(await phone.countQueued()).toBe(0);
  },
);
