import { expectRefusal } from '@/__tests__/helpers/emulatorEvent';
import {
  createLiveEvent,
  createStraightCourse,
  interceptRiderRequests,
  joinEvent,
  startLiveRide,
  toElapsedS,
} from '@/__tests__/helpers/livePhone';
import { isAtFinish } from '@/lib/contracts/feed';
import {
  deleteEvent,
  getRoster,
  releaseBib,
  updateEvent,
} from '@/lib/contracts/organiserCalls';

const network = interceptRiderRequests();

it('finds an event by a code as it is typed, and explains a refused claim', async () => {
  const { event } = await createLiveEvent();
  const phone = await joinEvent(event);
  expect(await phone.events.lookUpEvent(` ${event.code.toLowerCase()} `)).toBe(
    event.code,
  );
  await expectRefusal(phone.events.lookUpEvent('000000'), 'event_not_found');
  await expectRefusal(joinEvent(event, { bib: phone.bib }), 'bib_taken');
  await expectRefusal(joinEvent(event, { bib: 501 }), 'bib_out_of_range');
  network.condition = 'offline';
  await expectRefusal(phone.events.lookUpEvent('000000'), 'unreachable');
});

it('adopts the entry that the user already has', async () => {
  const { event } = await createLiveEvent();
  const { backend, bib, entryId } = await joinEvent(event);
  const phone = await joinEvent(event, { backend, bib: 499 });
  expect(await phone.getStatus()).toMatchObject({ id: entryId, bib });
});

it('counts viewers, and withholds a count that is old', async () => {
  const { event } = await createLiveEvent();
  const phone = await startLiveRide(event);
  await phone.openSharedLink();
  await phone.playRide(21, 60);
  expect((await phone.getStatus()).viewerCount).toBe(1);
  network.condition = 'offline';
  await phone.playRide(61, 160);
  expect((await phone.getStatus()).viewerCount).toBeNull();
});

it('follows a course that the organiser changes during the ride', async () => {
  const { event, call } = await createLiveEvent();
  const phone = await startLiveRide(event);
  await call(updateEvent, { ...event, course: createStraightCourse(10, 400) });
  await phone.playRide(21, 60);
  await phone.playRide(61, 80);

  const { position } = (await phone.openSharedLink()).feed;
  expect(position.courseDistanceM).toBeCloseTo(
    (toElapsedS(position) - 10) * 8,
    -1,
  );
  expect((await phone.events.getEvent(event.code)).courseVersion).toBe(
    event.courseVersion + 1,
  );
});

it('finishes a rider who is past the end of a course that the organiser shortens', async () => {
  const { event, call } = await createLiveEvent();
  const phone = await startLiveRide(event, 280);
  await call(updateEvent, { ...event, course: createStraightCourse(0, 250) });
  await phone.playRide(281, 320);
  await phone.playRide(321, 340);

  const access = await phone.openSharedLink();
  expect(access.feed.liveState).toBe('finished');
  expect(isAtFinish(access.feed.position, access.event)).toBe(true);
  expect(access.feed.position.lat).toBeNull();
});

it('keeps the length of the course that a rider finished', async () => {
  const { event, call } = await createLiveEvent();
  const phone = await startLiveRide(event, 420);
  await call(updateEvent, { ...event, course: createStraightCourse(0, 800) });

  const access = await phone.openSharedLink();
  expect(access.feed.position.courseLengthM).toBe(event.lengthM);
  expect(isAtFinish(access.feed.position, access.event)).toBe(true);
});

it.each([
  [
    'a released bib',
    async (_phone, { call }) =>
      call(releaseBib, (await call(getRoster)).claims[0]),
    { state: 'released' },
  ],
  [
    'a deleted event',
    (_phone, { call }) => call(deleteEvent),
    { state: 'eventDeleted' },
  ],
  [
    'a lost user',
    (phone) => phone.backend.getClients().auth.signOut(),
    { state: 'accessLost' },
  ],
  [
    'a start on another phone',
    async (phone, { event }) => {
      const otherPhone = await joinEvent(event, phone);
      await otherPhone.startEventRide();
      await otherPhone.flushUploads();
    },
    { state: 'active', rides: [{ state: 'superseded' }] },
  ],
])(
  'reports %s, stops uploading and goes on recording',
  async (_name, changeServer, expectedStatus) => {
    const testEvent = await createLiveEvent();
    const phone = await startLiveRide(testEvent.event);
    await changeServer(phone, testEvent);
    await phone.playRide(21, 40);
    expect(await phone.getStatus()).toMatchObject(expectedStatus);

    network.requests = [];
    await phone.playRide(41, 99);
    expect(network.requests).toEqual([]);
    expect(await phone.countQueued()).toBe(0);
    expect(await phone.finishAndLoadFixes()).toHaveLength(100);
  },
);

it('continues another phone’s progress without repeating its rest stops', async () => {
  const { event } = await createLiveEvent();
  const firstPhone = await startLiveRide(event, 115);
  const phone = await joinEvent(event, firstPhone);
  phone.setElapsed(120);
  await phone.startEventRide();
  await phone.flushUploads();
  await phone.playRide(120, 145);

  const { positions } = await phone.openSharedLink();
  expect(positions).toHaveLength(15);
  expect(phone.notifier.messages).toHaveLength(1);
});

it('only records a ride that starts after the event is over', async () => {
  const testEvent = await createLiveEvent();
  const phone = await joinEvent(testEvent.event);
  await testEvent.call(updateEvent, { ...testEvent.event, date: '2020-01-01' });
  await phone.startEventRide();
  await phone.playRide(0, 30);
  expect((await phone.getStatus()).rides[0].state).toBe('eventOver');
  expect((await phone.openSharedLink()).positions).toEqual([]);
});
