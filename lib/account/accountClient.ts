import {
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  signInWithCredential,
  signOut,
  type User,
} from 'firebase/auth';

import { SignInError } from '@/lib/account/SignInError';
import {
  type AccountProof,
  createAccountProof,
  deleteAccount,
} from '@/lib/contracts/account';
import { CallError, hasReason } from '@/lib/contracts/failures';
import { callFunction } from '@/lib/firebase/callFunction';
import { createEventClient } from '@/lib/live/eventClient';
import type { ProviderId, ProviderTokens } from '@/types/account';
import type { Adapters } from '@/types/services';

/** The server's own limit, and time for its reply. */
const DELETION_TIMEOUT_MS = (deleteAccount.serverTimeoutS + 30) * 1000;

export type AccountClient = ReturnType<typeof createAccountClient>;

function throwAuthFailure(cause: { code?: string }): never {
  if (cause.code === 'auth/network-request-failed')
    throw new CallError('unreachable', { cause });
  const isMismatch = cause.code === 'auth/user-mismatch';
  throw new SignInError(isMismatch ? 'wrongAccount' : 'refused', { cause });
}

const createCredential = (
  providerId: ProviderId,
  { idToken, rawNonce }: ProviderTokens,
) => new OAuthProvider(providerId).credential({ idToken, rawNonce });

/** Adds the requests to Firebase Auth to those for events. None is queued or retried here. */
export function createAccountClient(adapters: Adapters) {
  const client = createEventClient(adapters);
  const getAuth = () => client.getClients().auth;

  return {
    ...client,

    signIn: (providerId: ProviderId, tokens: ProviderTokens) =>
      signInWithCredential(
        getAuth(),
        createCredential(providerId, tokens),
      ).catch(throwAuthFailure),

    reauthenticate: (
      user: User,
      providerId: ProviderId,
      tokens: ProviderTokens,
    ) =>
      reauthenticateWithCredential(
        user,
        createCredential(providerId, tokens),
      ).catch(throwAuthFailure),

    signOut: () => signOut(getAuth()),

    subscribeToUser: (listener: () => void) =>
      onAuthStateChanged(getAuth(), listener),

    deleteAccount: (proof: AccountProof) =>
      callFunction(
        client.getClients().functions,
        deleteAccount,
        proof,
        DELETION_TIMEOUT_MS,
      ),

    /** Resolves with null if the current user has been deleted. */
    createProof: () =>
      client.callFunction(createAccountProof, {}).catch((error) => {
        if (hasReason(error, 'account_deleted')) return null;
        throw error;
      }),
  };
}
