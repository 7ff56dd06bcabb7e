import { doc, getDoc, setDoc } from 'firebase/firestore/lite';
import { getFirestore } from 'firebase-admin/firestore';

import {
  createTestEvent,
  expectDenied,
  expectRefusal,
} from '@/__tests__/helpers/emulatorEvent';
import { createGuest } from '@/__tests__/helpers/emulatorRider';
import {
  hasAuthUser,
  searchDatabase,
} from '@/__tests__/helpers/emulatorSearch';
import { signedOutClients } from '@/__tests__/helpers/emulatorViewer';
import { adminApp, createOrganiser } from '@/dev/firebase/accounts';
import { seedEvent } from '@/dev/firebase/sampleEvent';
import {
  createAccountProof,
  deleteAccount,
  transferEntries,
} from '@/lib/contracts/account';
import { createProfile } from '@/lib/contracts/backup';
import { claimBib } from '@/lib/contracts/riderCalls';
import { callFunction } from '@/lib/firebase/callFunction';

const callAs = ({ functions }, callable, input = {}) =>
  callFunction(functions, callable, input);

test('refuses a deletion or a transfer without the token of that user', async () => {
  const [guest, account] = [await createGuest(), await createOrganiser()];
  const { uid } = await callAs(guest, createAccountProof);
  const wrongProof = { ...(await callAs(account, createAccountProof)), uid };

  await expectRefusal(
    callAs(signedOutClients, createAccountProof),
    'unauthenticated',
  );
  await expectRefusal(
    callAs(account, deleteAccount, wrongProof),
    'unauthenticated',
  );
  await expectRefusal(
    callAs(account, transferEntries, { guestProof: wrongProof }),
    'unauthenticated',
  );
  expect(await hasAuthUser(uid)).toBe(true);
});

test('deletes no user who has never had a proof', async () => {
  const { uid } = (await createGuest()).auth.currentUser;
  await callAs(signedOutClients, deleteAccount, { uid, token: 'any' });
  expect(await hasAuthUser(uid)).toBe(true);
});

test('transfers only from a guest to an account', async () => {
  const [guest, account] = [await createGuest(), await createOrganiser()];
  const transferOwnEntries = async (caller) =>
    callAs(caller, transferEntries, {
      guestProof: await callAs(caller, createAccountProof),
    });
  await expectRefusal(transferOwnEntries(guest), 'unauthenticated');
  await expectRefusal(transferOwnEntries(account), 'invalid_input');
});

test('denies a client its own token document', async () => {
  const guest = await createGuest();
  const { uid } = await callAs(guest, createAccountProof);
  const ref = doc(guest.firestore, 'accountTokens', uid);
  await expectDenied(getDoc(ref));
  await expectDenied(setDoc(ref, { token: 'chosen' }));
});

test('erases the events of an organiser, whose valid ID token then creates nothing', async () => {
  const { event: otherEvent } = await createTestEvent();
  const { organiser, createLiveRider } = await createTestEvent();
  const rider = await createLiveRider();
  const proof = await callAs(organiser, createAccountProof);
  async function expectNoCreation() {
    await expectRefusal(
      callAs(organiser, claimBib, { eventCode: otherEvent.code, bib: 1 }),
      'account_deleted',
    );
    await expectRefusal(seedEvent(organiser), 'account_deleted');
    await callAs(organiser, createProfile);
    expect(await searchDatabase(`profiles/${proof.uid}`)).toEqual([]);
  }

  // The state that an interrupted deletion leaves.
  await getFirestore(adminApp)
    .doc(`accountTokens/${proof.uid}`)
    .update({ isDeleting: true });
  await expectNoCreation();

  await Promise.all(
    [1, 2].map(() => callAs(signedOutClients, deleteAccount, proof)),
  );
  await expectNoCreation();
  await expectRefusal(callAs(organiser, createAccountProof), 'account_deleted');
  await callAs(signedOutClients, deleteAccount, proof);
  expect(await searchDatabase(proof.uid, rider.entry.id)).toEqual([]);
});
