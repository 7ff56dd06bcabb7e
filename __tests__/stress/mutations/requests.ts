import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';

import { httpsCallable } from 'firebase/functions';

import { TEAMS } from '@/__tests__/helpers/emulatorEvent';
import { createGuest } from '@/__tests__/helpers/emulatorRider';
import { createLiveEvent } from '@/__tests__/helpers/livePhone';
import { assertMessageLength } from '@/__tests__/stress/mutations/files';
import { mutateJson } from '@/__tests__/stress/mutations/mutateJson';
import { createEventInput } from '@/dev/firebase/sampleEvent';
import * as handlers from '@/functions/src';
import * as accountCalls from '@/lib/contracts/account';
import * as backupCalls from '@/lib/contracts/backup';
import * as organiserCalls from '@/lib/contracts/organiserCalls';
import * as riderCalls from '@/lib/contracts/riderCalls';
import * as spectatorCalls from '@/lib/contracts/spectatorCalls';
import { callFunction } from '@/lib/firebase/callFunction';

const calls = {
  ...accountCalls,
  ...backupCalls,
  ...organiserCalls,
  ...riderCalls,
  ...spectatorCalls,
};

const listFields = (name) => Object.keys(calls[name].input.shape);

/** Every function, once more for each field of its input. */
const WEIGHTED_NAMES = Object.keys(handlers).flatMap((name) =>
  Array(1 + listFields(name).length).fill(name),
);

/** An organiser who rides their own event, so that one user may call every function. */
async function createFixture() {
  const { event, organiser, call, getTeamCode } = await createLiveEvent();
  const claim = {
    eventCode: event.code,
    bib: 7,
    team: TEAMS[0],
    displayName: 'Rider',
  };
  const { id: entryId } = await call(calls.claimBib, claim);
  const start = { entryId, rideId: randomUUID(), startedAgoMs: 0 };
  const { shareId, shareKey, keyVersion, feedId } = await call(
    calls.startEventRide,
    start,
  );
  const guest = await createGuest();
  const validFields = {
    ...event,
    ...claim,
    ...start,
    ...(await call(calls.createAccountProof)),
    ...(await call(calls.getRoster)).claims[0],
    teamCode: await getTeamCode(),
    guestProof: await callFunction(
      guest.functions,
      calls.createAccountProof,
      {},
    ),
    link: { shareId, invite: { key: shareKey, keyVersion } },
    feedId,
    viewerId: randomUUID(),
    requestId: randomUUID(),
    cancelledRequestIds: [randomUUID()],
    shareMode: 'team',
    fromIndex: 0,
    isWatching: true,
    isRepeat: false,
  };
  return { functions: organiser.functions, call, validFields };
}

function createValidInput(name, validFields) {
  const input = Object.fromEntries(
    listFields(name).map((field) => [field, validFields[field] ?? null]),
  );
  if (name === 'createEvent') input.code = createEventInput().code;
  if (name === 'startEventRide') input.rideId = randomUUID();
  return calls[name].input.parse(input);
}

/** Reused until a call succeeds, and so may have changed it. */
let fixture;

export async function runCase(random) {
  const { functions, call, validFields } = (fixture ??= await createFixture());
  const name = random.pickItem(WEIGHTED_NAMES);
  const input = mutateJson(random, createValidInput(name, validFields));
  if (name === 'claimBib') {
    await call(calls.leaveEvent, validFields);
    fixture = undefined;
  }
  // Not `callFunction`, which would refuse the input before sending it.
  const { data, error } = await httpsCallable(
    functions,
    name,
  )(input).catch((error) => ({ error }));

  if (!error) {
    fixture = undefined;
    calls[name].output.parse(data);
    await call(calls.listOwnEvents);
    return ['accepted'];
  }
  const { reason = 'server_error', userMessage } = error.details ?? {};
  assert.notEqual(
    reason,
    'server_error',
    `${name}(${inspect(input, { maxStringLength: 80, maxArrayLength: 3 })}) failed with ${error}`,
  );
  assertMessageLength(userMessage);
  return [`refused: ${reason}`];
}
