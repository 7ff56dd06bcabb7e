import { createOrganiser } from '@/dev/firebase/accounts';
import { createEventInput } from '@/dev/firebase/sampleEvent';
import { DEV_EVENT_CODE, ORGANISER_LOGIN } from '@/dev/firebase/testLogin';
import { SIMULATED_RIDER } from '@/dev/simulator/startSimulatedRider';
import type { CallError } from '@/lib/contracts/failures';
import {
  createEvent,
  getRoster,
  releaseBib,
  type Roster,
} from '@/lib/contracts/organiserCalls';
import { callFunction } from '@/lib/firebase/callFunction';

/** Creates the test login and its event. Emulators that are reused may hold both already. */
export async function seedDevData(): Promise<Roster['teamCodes']> {
  const code = DEV_EVENT_CODE;
  const { functions } = await createOrganiser(ORGANISER_LOGIN);
  await callFunction(functions, createEvent, createEventInput({ code })).catch(
    (error: CallError) => {
      if (error.reason !== 'event_code_taken') throw error;
    },
  );

  const { teamCodes, claims } = await callFunction(functions, getRoster, {
    code,
  });
  const staleClaim = claims.find(({ bib }) => bib === SIMULATED_RIDER.bib);
  if (staleClaim)
    await callFunction(functions, releaseBib, { code, ...staleClaim });
  return teamCodes;
}
