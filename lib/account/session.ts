import { isNotNull, notInArray } from 'drizzle-orm';
import type { User } from 'firebase/auth';

import {
  type AccountContext,
  logFailure,
  SIGNED_OUT_STATE,
} from '@/lib/account/accountContext';
import { resumeDeletion } from '@/lib/account/deletion';
import { SignInError } from '@/lib/account/SignInError';
import { syncEntries } from '@/lib/account/syncEntries';
import { selectEntries } from '@/lib/database/eventQueries';
import { activeRides, events } from '@/lib/database/schema';
import { limitRequestTime } from '@/lib/firebase/requests';
import { hasUploadWork } from '@/lib/live/planUpload';
import type { Identity, ProviderId } from '@/types/account';

async function assertNoEventRide({ runTransaction }: AccountContext) {
  const eventRideCount = await runTransaction(async (tx) =>
    tx.$count(activeRides, isNotNull(activeRides.eventEntryId)),
  );
  if (eventRideCount > 0) throw new SignInError('eventRideActive');
}

/** A sign-out would drop a queued revoke, and leave a link working that the rider has ended. */
async function flushEventChanges(context: AccountContext) {
  const { loadState, runTransaction, uploader } = context;
  if ((await loadState()).guestProof) await syncEntries(context);
  if ((await loadState()).conflicts.length > 0)
    throw new SignInError('conflictUnresolved');
  const hasWork = async () =>
    (await runTransaction(selectEntries)).some(hasUploadWork);
  if (await hasWork()) await limitRequestTime(uploader.flushUploadQueue());
  if (await hasWork()) throw new SignInError('eventChangesUnsent');
}

/** Removes every event from the phone, except those that one of `uids` has entered. */
function removeOtherEvents(
  { runTransaction }: AccountContext,
  uids: (string | undefined)[],
) {
  return runTransaction(async (tx) => {
    const keptEventCodes = (await selectEntries(tx))
      .filter(({ entry }) => uids.includes(entry.uid))
      .map(({ eventCode }) => eventCode);
    await tx.delete(events).where(notInArray(events.code, keptEventCodes));
  });
}

function createIdentity(
  { uid, email, providerData }: User,
  providerId: ProviderId,
): Identity {
  const profile = providerData.find((item) => item.providerId === providerId);
  return {
    uid,
    providerId,
    email,
    subject: `${providerId}/${profile?.uid ?? uid}`,
  };
}

/** Stores the outcome of a sign-in, which only Firebase Auth knows if the app was killed during it. */
export async function completeSignIn(context: AccountContext): Promise<void> {
  const { client, loadState, saveState } = context;
  const {
    pendingProviderId: providerId,
    guestProof,
    sessionEndCause,
  } = await loadState();
  if (!providerId) return;
  const user = await client.getUser();
  const isSignedIn = user && !user.isAnonymous;
  // The sign-in takes the place of the ended session's sign-out.
  if (isSignedIn && sessionEndCause)
    await removeOtherEvents(context, [user.uid, guestProof?.uid]);
  const outcome = isSignedIn
    ? {
        identity: createIdentity(user, providerId),
        isEntrySyncPending: true,
        sessionEndCause: null,
      }
    : { guestProof: user ? null : guestProof };
  await saveState({ ...outcome, pendingProviderId: null });
}

/** Starts the backup, which is stopped in a new process, and brings in any entries that are due. */
export async function resumeSession(context: AccountContext): Promise<void> {
  const { backup, loadState } = context;
  const { identity, isEntrySyncPending } = await loadState();
  if (!identity) return;
  if (backup.getState() === 'stopped')
    await backup.bindAccount(identity.uid, identity.subject);
  if (isEntrySyncPending) await syncEntries(context).catch(logFailure);
}

export async function signIn(
  context: AccountContext,
  providerId: ProviderId,
): Promise<void> {
  const { client, signInProviders, loadState, saveState } = context;
  const provider = signInProviders[providerId];
  if (!provider) throw new Error(`signInProviders has no "${providerId}"`);
  // Or the rider could sign in to the account that is about to be erased.
  if (context.serverEraser.isRunning())
    throw new SignInError('deletionRunning');
  await resumeDeletion(context);
  await completeSignOut(context);
  if ((await loadState()).identity) return;

  await assertNoEventRide(context);
  const tokens = await provider.requestTokens();
  // The sign-in ends the guest's session for good, so the proof is stored first.
  const guestProof =
    (await client.getUser())?.isAnonymous && (await client.createProof());
  await assertNoEventRide(context);
  await saveState({
    pendingProviderId: providerId,
    ...(guestProof && { guestProof }),
  });
  try {
    await client.signIn(providerId, tokens);
  } finally {
    await completeSignIn(context);
  }
  await resumeSession(context);
}

export async function completeSignOut(context: AccountContext): Promise<void> {
  const { backup, client, transfer } = context;
  const { pendingSignOut } = await context.loadState();
  if (!pendingSignOut) return;
  await backup.unbindAccount(pendingSignOut);
  if (!pendingSignOut.shouldKeepRides) transfer.removeExportedFiles();
  // After a session has ended, the rider can claim a bib as a new guest before answering.
  const user = await client.getUser();
  const guestUid = user?.isAnonymous ? user.uid : undefined;
  await removeOtherEvents(context, [guestUid]);
  if (!guestUid) await client.signOut();
  await context.saveState(SIGNED_OUT_STATE);
  if (!pendingSignOut.shouldKeepRides)
    await context.vacuumDatabase().catch(logFailure);
}

export async function signOut(
  context: AccountContext,
  options: { shouldKeepRides: boolean },
): Promise<void> {
  if ((await context.loadState()).identity) {
    await assertNoEventRide(context);
    await flushEventChanges(context);
  }
  await context.saveState({ pendingSignOut: options });
  await completeSignOut(context);
}

/** Signs out if the account or its session is gone. The rides stay until the rider decides. */
export async function checkSession({
  backup,
  client,
  loadState,
  saveState,
}: AccountContext): Promise<void> {
  const { identity } = await loadState();
  if (!identity) return;
  const isDeleted = backup.getState() === 'accountDeleted';
  if (!isDeleted && (await client.getUser())?.uid === identity.uid) return;
  backup.stopSync();
  await client.signOut();
  await saveState({
    ...SIGNED_OUT_STATE,
    sessionEndCause: isDeleted ? 'accountDeleted' : 'unauthenticated',
  });
}
