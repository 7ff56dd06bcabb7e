import { setLogLevel } from 'firebase/firestore/lite';

import { createRider } from '@/__tests__/helpers/emulatorRider';
import { createOrganiser } from '@/dev/firebase/accounts';
import { seedEvent } from '@/dev/firebase/sampleEvent';
import { getRoster } from '@/lib/contracts/organiserCalls';
import { callFunction } from '@/lib/firebase/callFunction';

// The SDK warns of each refused write, which these tests expect.
setLogLevel('error');

export const TEAMS = ['Red', 'Blue'];

export const expectRefusal = (call, reason) =>
  expect(call).rejects.toMatchObject({ reason });

export const expectDenied = (write) =>
  expect(write).rejects.toMatchObject({ code: 'permission-denied' });

/** A new event of a new organiser. Tests share one database, so each uses its own. */
export async function createTestEvent(overrides = {}) {
  const organiser = await createOrganiser();
  const event = await seedEvent(organiser, { teams: TEAMS, ...overrides });
  const call = (callable, input = {}) =>
    callFunction(organiser.functions, callable, { code: event.code, ...input });

  return {
    event,
    organiser,
    call,
    async getTeamCode(name = TEAMS[0]) {
      const { teamCodes } = await call(getRoster);
      return teamCodes.find(({ team }) => team === name).teamCode;
    },
    async createLiveRider(shareMode = 'invite', team = TEAMS[0]) {
      const rider = await createRider(event.code, { team });
      if (shareMode !== 'invite') await rider.setShareMode(shareMode);
      await rider.startRide();
      return rider;
    },
  };
}
