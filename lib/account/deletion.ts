import {
  type AccountContext,
  logFailure,
  SIGNED_OUT_STATE,
} from '@/lib/account/accountContext';
import { CallError } from '@/lib/contracts/failures';
import { pairedSensors } from '@/lib/database/schema';
import { describeFailure, ExplainedError } from '@/lib/text/failures';

/** Erases nothing. Resolves with null if the server has no such user. */
async function prepareDeletion({
  backend,
  client,
  signInProviders,
  loadState,
}: AccountContext) {
  const { identity } = await loadState();
  const user = backend && (await client.getUser());
  if (!identity) return user?.isAnonymous ? client.createProof() : null;
  if (user?.uid !== identity.uid) throw new CallError('unauthenticated');

  const proof = await client.createProof();
  const provider = signInProviders[identity.providerId];
  if (proof && provider?.revokeTokens) {
    const tokens = await provider.requestTokens();
    await client.reauthenticate(user, identity.providerId, tokens);
    await provider.revokeTokens(tokens, await user.getIdToken());
  }
  return proof;
}

async function eraseLocalData(context: AccountContext) {
  const { backend, backup, client, sensors, transfer } = context;
  await backup.eraseLocalData();
  transfer.removeExportedFiles();
  const pairings = await context.runTransaction((tx) =>
    tx.select().from(pairedSensors),
  );
  for (const { kind } of pairings) await sensors.forgetSensor(kind);
  if (backend) await client.signOut();
  await context.saveState({
    ...SIGNED_OUT_STATE,
    guestProof: null,
    isLocalErasePending: false,
  });
  await context.vacuumDatabase().catch(logFailure);
}

export async function deleteAllData(context: AccountContext): Promise<void> {
  const proof = await prepareDeletion(context).catch((cause) => {
    throw new ExplainedError(
      'prepareDeletion failed',
      `Nothing was deleted. ${describeFailure(cause)}`,
      { cause },
    );
  });
  const { deletionProofs, guestProof } = await context.loadState();
  await context.saveState({
    deletionProofs: [...deletionProofs, proof, guestProof].filter(
      (item) => item !== null,
    ),
    isLocalErasePending: true,
  });
  context.backup.stopSync();
  // Without a reply the phone is still erased now: a later erasure would take rides recorded since.
  await context.serverEraser.eraseServerData().catch(logFailure);
  await eraseLocalData(context);
}

export async function resumeDeletion(context: AccountContext): Promise<void> {
  if ((await context.loadState()).isLocalErasePending)
    await eraseLocalData(context);
  await context.serverEraser.eraseServerData();
}
