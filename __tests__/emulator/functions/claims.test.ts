import { getAuth } from 'firebase-admin/auth';

import {
  createTestEvent,
  expectDenied,
  expectRefusal,
} from '@/__tests__/helpers/emulatorEvent';
import {
  createGuest,
  createPosition,
  createRider,
} from '@/__tests__/helpers/emulatorRider';
import { openLink } from '@/__tests__/helpers/emulatorViewer';
import { claimBib as claimBibFunction } from '@/functions/src/calls/entries';
import { db, refs } from '@/functions/src/store/documents';
import {
  deleteEvent,
  getRoster,
  releaseBib,
} from '@/lib/contracts/organiserCalls';
import { claimBib, leaveEvent } from '@/lib/contracts/riderCalls';
import { callFunction } from '@/lib/firebase/callFunction';

let fixture;
beforeEach(async () => {
  fixture = await createTestEvent();
});
afterAll(() => db.terminate());

const sendClaim = ({ functions }, input) =>
  callFunction(functions, claimBib, {
    eventCode: fixture.event.code,
    ...input,
  });

/** Runs the function in this process: the emulator would start one process for each simultaneous call. */
const runClaim = (uid, bib) =>
  claimBibFunction.run({
    auth: { uid, token: {} },
    data: { eventCode: fixture.event.code, bib },
  });

const createUid = async () => (await getAuth().createUser({})).uid;

async function expectOneWinner(claims, reason) {
  const results = await Promise.allSettled(claims);
  const refusals = results.filter(({ status }) => status === 'rejected');
  expect(refusals.map((result) => result.reason.details.reason)).toEqual(
    Array(claims.length - 1).fill(reason),
  );
  const entries = await refs.entries
    .where('eventCode', '==', fixture.event.code)
    .get();
  expect(entries.size).toBe(1);
}

test('50 simultaneous claims of one bib give one winner', async () => {
  const uids = await Promise.all(Array.from({ length: 50 }, createUid));
  const claims = uids.map((uid) => runClaim(uid, 214));
  await expectOneWinner(claims, 'bib_taken');
});

test('simultaneous claims by one user give one entry', async () => {
  const uid = await createUid();
  const claims = [1, 2].map((bib) => runClaim(uid, bib));
  await expectOneWinner(claims, 'already_entered');
});

test('a new entry is in invite mode, and a repeated claim returns it', async () => {
  const guest = await createGuest();
  const entry = await sendClaim(guest, { bib: ' #0214', displayName: ' ' });
  expect(entry).toMatchObject({
    bib: 214,
    team: null,
    displayName: null,
    shareMode: 'invite',
    liveState: 'not_started',
  });
  expect(await sendClaim(guest, { bib: 214 })).toEqual(entry);
});

test('refuses an unknown event or team', async () => {
  const guest = await createGuest();
  await expectRefusal(
    sendClaim(guest, { bib: 1, eventCode: '000000' }),
    'event_not_found',
  );
  await expectRefusal(
    sendClaim(guest, { bib: 1, team: 'Green' }),
    'team_not_found',
  );
});

async function releaseFirstBib() {
  const [claim] = (await fixture.call(getRoster)).claims;
  if (claim) await fixture.call(releaseBib, claim);
  return claim;
}

test.each([
  ['leaveEvent', (rider) => rider.call(leaveEvent)],
  ['releaseBib', releaseFirstBib],
  ['deleteEvent', () => fixture.call(deleteEvent)],
])(
  '%s erases the entry and its positions, and can be repeated',
  async (_, erase) => {
    const rider = await fixture.createLiveRider('public');
    await rider.sendPositions(70);
    const { id, feedId, eventCode } = rider.entry;
    await erase(rider);
    await erase(rider);

    await expectDenied(rider.writeHistory([createPosition(70)], rider.entry));
    await expectDenied(rider.writeFeed(createPosition(70), rider.entry));
    await expectRefusal(openLink(rider.getLink()), 'link_invalid');
    expect((await refs.entry(id).get()).exists).toBe(false);
    expect((await refs.history(id).get()).size).toBe(0);
    expect(await refs.event(eventCode).listCollections()).toHaveLength(0);
    expect((await refs.feed(feedId).get()).data()).toEqual({
      isOpen: false,
      expiresAt: expect.anything(),
    });
  },
);

test('a repeated release spares the next rider with that bib', async () => {
  await createRider(fixture.event.code, { bib: 7 });
  const releasedClaim = await releaseFirstBib();
  await createRider(fixture.event.code, { bib: 7 });
  expect((await fixture.call(releaseBib, releasedClaim)).claims).toMatchObject([
    { bib: 7 },
  ]);
});
