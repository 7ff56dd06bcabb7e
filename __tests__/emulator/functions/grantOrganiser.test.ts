import { exec } from 'node:child_process';
import { promisify } from 'node:util';

import { signInWithEmailAndPassword } from 'firebase/auth';

import { expectRefusal } from '@/__tests__/helpers/emulatorEvent';
import { createAccount } from '@/dev/firebase/accounts';
import { createEmulatorBackend } from '@/dev/firebase/createEmulatorBackend';
import { EMULATOR_ENV, PROJECT_ID } from '@/dev/firebase/emulatorSettings';
import { listOwnEvents } from '@/lib/contracts/organiserCalls';
import { callFunction } from '@/lib/firebase/callFunction';

test('the script grants and revokes the organiser claim', async () => {
  const { email, password } = await createAccount();
  const { auth, functions } = createEmulatorBackend().getClients();
  async function listEventsAfterScript(flags) {
    await promisify(exec)(
      `npm run grant-organiser -w functions -- --project ${PROJECT_ID} --email ${email} ${flags}`,
      { env: { ...process.env, ...EMULATOR_ENV } },
    );
    await signInWithEmailAndPassword(auth, email, password);
    return callFunction(functions, listOwnEvents, {});
  }

  expect(await listEventsAfterScript('')).toEqual({ events: [] });
  await expectRefusal(listEventsAfterScript('--revoke'), 'not_organiser');
});
