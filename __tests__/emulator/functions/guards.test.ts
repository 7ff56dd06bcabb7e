import { httpsCallable } from 'firebase/functions';

import {
  createTestEvent,
  expectRefusal,
  TEAMS,
} from '@/__tests__/helpers/emulatorEvent';
import { createGuest } from '@/__tests__/helpers/emulatorRider';
import { signedOutClients } from '@/__tests__/helpers/emulatorViewer';
import { createOrganiser } from '@/dev/firebase/accounts';
import { DEFAULT_MAX_INPUT_BYTES } from '@/lib/contracts/callable';
import * as organiserCalls from '@/lib/contracts/organiserCalls';
import * as riderCalls from '@/lib/contracts/riderCalls';
import * as spectatorCalls from '@/lib/contracts/spectatorCalls';

const allCalls = { ...organiserCalls, ...riderCalls, ...spectatorCalls };

const listNames = (calls, ...excludedNames) =>
  Object.keys(calls).filter(
    (name) => calls[name].name === name && !excludedNames.includes(name),
  );

/** Bypasses `callFunction`, which would validate the input and filter the output itself. */
const callUnchecked = ({ functions }, name, input) =>
  httpsCallable(
    functions,
    name,
  )(input).then(
    ({ data }) => data,
    (error) => Promise.reject(error.details ?? error),
  );

let fixture, rider, guest, otherOrganiser, validInput;
beforeAll(async () => {
  fixture = await createTestEvent();
  rider = await fixture.createLiveRider('public');
  guest = await createGuest();
  otherOrganiser = await createOrganiser();
  const [claim] = (await fixture.call(organiserCalls.getRoster)).claims;
  validInput = {
    ...claim,
    code: fixture.event.code,
    teamCode: await fixture.getTeamCode(),
    entryId: rider.entry.id,
    rideId: rider.entry.ride.id,
    requestId: 'request',
    shareMode: 'public',
    startedAgoMs: 0,
  };
});

test.each(listNames(allCalls))(
  '%s refuses bad and oversized input',
  async (name) => {
    const { input, maxInputBytes = DEFAULT_MAX_INPUT_BYTES } = allCalls[name];
    const fields = Object.keys(input.shape);
    const fillFields = (value) =>
      Object.fromEntries(fields.map((field) => [field, value]));
    const badObjects =
      fields.length > 0 ? [{}, ...['a/b/c', -1, { a: 1 }].map(fillFields)] : [];
    const undecodable = { a: [{ '@type': 'unknown' }] };

    for (const badInput of [null, 'text', [], undecodable, ...badObjects])
      await expectRefusal(
        callUnchecked(otherOrganiser, name, badInput),
        'invalid_input',
      );
    await expectRefusal(
      callUnchecked(otherOrganiser, name, {
        padding: 'x'.repeat(maxInputBytes),
      }),
      'input_too_large',
    );
  },
);

test('text that contains the protocol’s "@type" key is valid input', async () => {
  const name = '{"@type": "Gran Fondo"}';
  const { event } = await createTestEvent({ name, teams: ['@type', name] });
  expect(event).toMatchObject({ name, teams: ['@type', name] });
});

test.each(listNames({ ...organiserCalls, ...riderCalls }))(
  '%s refuses a signed-out caller',
  (name) =>
    expectRefusal(
      callUnchecked(signedOutClients, name, validInput),
      'unauthenticated',
    ),
);

test.each(listNames(organiserCalls))('%s needs the organiser claim', (name) =>
  expectRefusal(
    callUnchecked(guest, name, { ...validInput, organiser: true }),
    'not_organiser',
  ),
);

test.each(listNames(organiserCalls, 'createEvent', 'listOwnEvents'))(
  '%s refuses another organiser’s event',
  (name) =>
    expectRefusal(
      callUnchecked(
        otherOrganiser,
        name,
        name === 'updateEvent' ? fixture.event : validInput,
      ),
      'event_not_found',
    ),
);

test.each(listNames(riderCalls, 'claimBib'))(
  '%s refuses another user’s entry, even for the event’s organiser',
  async (name) => {
    for (const caller of [guest, fixture.organiser])
      await expectRefusal(
        callUnchecked(caller, name, validInput),
        'entry_not_found',
      );
  },
);

test('the roster holds no uid, key, token or position', async () => {
  expect(
    await callUnchecked(fixture.organiser, 'getRoster', validInput),
  ).toEqual({
    teamCodes: TEAMS.map((team) => ({ team, teamCode: expect.any(String) })),
    claims: [
      { bib: rider.entry.bib, team: TEAMS[0], claimedAt: expect.any(Number) },
    ],
  });
});

test('a spectator receives no uid, key or event code', async () => {
  const access = await callUnchecked(signedOutClients, 'authorizeSpectator', {
    link: rider.getLink(),
    viewerId: 'a',
  });
  expect(access.feedId).toBe(rider.entry.feedId);
  for (const field of ['uid', 'shareKey', 'eventCode'])
    expect(JSON.stringify(access)).not.toContain(rider.entry[field]);
});
