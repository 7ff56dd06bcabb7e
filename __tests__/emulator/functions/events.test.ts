import {
  createTestEvent,
  expectRefusal,
  TEAMS,
} from '@/__tests__/helpers/emulatorEvent';
import { createRider } from '@/__tests__/helpers/emulatorRider';
import { openLink, signedOutClients } from '@/__tests__/helpers/emulatorViewer';
import { encodeCourse } from '@/lib/contracts/courseCodec';
import { MAX_COURSE_POINT_COUNT } from '@/lib/contracts/eventInput';
import * as calls from '@/lib/contracts/organiserCalls';
import { getViewerCount } from '@/lib/contracts/riderCalls';
import { sendHeartbeat } from '@/lib/contracts/spectatorCalls';
import { callFunction } from '@/lib/firebase/callFunction';

test('a repeated createEvent succeeds, and a code is never reused', async () => {
  const { event, call } = await createTestEvent();
  const other = await createTestEvent();
  expect(await call(calls.createEvent, event)).toMatchObject({ revision: 1 });
  await expectRefusal(
    call(calls.createEvent, { ...event, id: 'new' }),
    'event_code_taken',
  );
  await expectRefusal(other.call(calls.createEvent, event), 'event_code_taken');
  expect((await call(calls.listOwnEvents)).events).toMatchObject([
    { code: event.code },
  ]);

  await call(calls.deleteEvent);
  await expectRefusal(call(calls.createEvent, event), 'event_code_taken');
  await expectRefusal(call(calls.updateEvent, event), 'event_not_found');
  expect((await call(calls.listOwnEvents)).events).toEqual([]);
});

test('only a changed course increments courseVersion, and each edit reaches phones and pages', async () => {
  const { event, call } = await createTestEvent();
  const rider = await createRider(event.code);
  const edit = {
    ...event,
    name: 'Renamed',
    restStops: event.restStops.toReversed(),
  };
  expect(await call(calls.updateEvent, edit)).toMatchObject({
    revision: 2,
    courseVersion: 1,
    restStops: event.restStops,
  });

  const course = encodeCourse(
    Array.from({ length: MAX_COURSE_POINT_COUNT }, (_, index) => ({
      lat: 50 - index * 1e-4,
      lon: 6 - index * 1e-4,
      altM: 500 + 300 * Math.sin(index / 300),
    })),
  );
  await call(calls.updateEvent, { ...edit, course });
  await call(calls.updateEvent, { ...edit, course });

  const expected = { revision: 3, courseVersion: 2, course };
  expect(await call(calls.getOwnEvent)).toMatchObject(expected);
  expect((await openLink(rider.getLink())).event).toMatchObject(expected);
  expect(await rider.call(getViewerCount)).toMatchObject({ eventRevision: 3 });
  const heartbeat = {
    feedId: rider.entry.feedId,
    viewerId: 'a',
    isWatching: true,
  };
  expect(
    await callFunction(signedOutClients.functions, sendHeartbeat, heartbeat),
  ).toMatchObject({ eventRevision: 3 });
});

test('an edit keeps claimed bibs, their teams and the team codes', async () => {
  const { event, call, getTeamCode } = await createTestEvent();
  const rider = await createRider(event.code, { bib: 214, team: TEAMS[1] });
  await rider.setShareMode('team', { team: TEAMS[0] });
  const teamCode = await getTeamCode();

  await expectRefusal(
    call(calls.updateEvent, { ...event, maxBib: 213 }),
    'bib_in_use',
  );
  await expectRefusal(
    call(calls.updateEvent, { ...event, minBib: 215 }),
    'bib_in_use',
  );
  await expectRefusal(
    call(calls.updateEvent, { ...event, teams: [TEAMS[1]] }),
    'team_in_use',
  );
  await call(calls.updateEvent, {
    ...event,
    maxBib: 214,
    teams: ['__proto__/a.b', TEAMS[0]],
  });
  expect(await call(calls.getRoster)).toMatchObject({
    teamCodes: [{ team: '__proto__/a.b' }, { team: TEAMS[0], teamCode }],
    claims: [{ bib: 214, team: TEAMS[0] }],
  });
});

test('replaceTeamCode acts once, and only on that team’s feeds in team mode', async () => {
  const { call, getTeamCode, createLiveRider } = await createTestEvent();
  const teamRider = await createLiveRider('team');
  const otherRiders = [
    await createLiveRider('public'),
    await createLiveRider('team', TEAMS[1]),
  ];
  const positions = await teamRider.sendPositions(2);

  const input = { team: TEAMS[0], teamCode: await getTeamCode() };
  const roster = await call(calls.replaceTeamCode, input);
  expect(await call(calls.replaceTeamCode, input)).toEqual(roster);

  const { teamCode } = roster.teamCodes[0];
  expect(teamCode).not.toBe(input.teamCode);
  expect(await openLink(teamRider.getLink(), { teamCode })).toMatchObject({
    positions,
    feed: { position: positions[1] },
  });
  for (const rider of otherRiders) {
    const { feedId } = rider.entry;
    await rider.reloadEntry();
    expect(rider.entry.feedId).toBe(feedId);
  }
});
