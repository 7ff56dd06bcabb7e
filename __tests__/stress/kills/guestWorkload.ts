import assert from 'node:assert/strict';

import { createTestPhone } from '@/__tests__/helpers/testPhone';
import { createEmulatorBackend } from '@/dev/firebase/createEmulatorBackend';

/** Puts a plan on the phone of a guest with no event, which must send no request. */
export async function createGuestWorkload({
  preparePhone,
  steps,
  verifyState,
}) {
  const phone = await createTestPhone({ backend: createEmulatorBackend() });
  await preparePhone?.(phone);
  return {
    phone,
    steps,
    verifyState(_, completedStepCount, requests) {
      assert.deepEqual(requests, []);
      return verifyState(phone, completedStepCount);
    },
  };
}
