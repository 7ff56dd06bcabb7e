import { FirebaseError, type FirebaseApp } from 'firebase/app';
import {
  browserLocalPersistence,
  initializeAuth,
  onIdTokenChanged,
  type Auth,
} from 'firebase/auth';
import { useEffect, useState } from 'react';

import { CallError } from '@/lib/contracts/failures';
import { ORGANISER_CLAIM } from '@/lib/contracts/organiserCalls';
import { ExplainedError } from '@/lib/text/failures';

const WRONG_LOGIN_MESSAGE = 'That email and password don’t match.';
const AUTH_MESSAGES: Partial<Record<string, string>> = {
  'auth/invalid-credential': WRONG_LOGIN_MESSAGE,
  'auth/user-not-found': WRONG_LOGIN_MESSAGE,
  'auth/wrong-password': WRONG_LOGIN_MESSAGE,
  'auth/user-disabled': 'This account has been switched off.',
  'auth/too-many-requests':
    'Too many attempts. Wait a few minutes, or reset your password.',
  'auth/network-request-failed': new CallError('unreachable').userMessage,
};

export interface Account {
  uid: string;
  email: string;
  isOrganiser: boolean;
}

/** Unlike `getAuth`, this loads no pop-up helper, which the Content-Security-Policy would block. */
export const createOrganiserAuth = (app: FirebaseApp) =>
  initializeAuth(app, { persistence: browserLocalPersistence });

export function throwAuthFailure(cause: unknown): never {
  const message = cause instanceof FirebaseError && AUTH_MESSAGES[cause.code];
  throw message ? new ExplainedError(cause.code, message, { cause }) : cause;
}

/** Undefined while the stored user loads, and null when signed out. */
export function useAccount(auth: Auth): Account | null | undefined {
  const [account, setAccount] = useState<Account | null>();
  useEffect(
    () =>
      onIdTokenChanged(auth, async (user) => {
        if (!user) return setAccount(null);
        // Offline, the role is unknown. The server checks it on every call in any case.
        const isOrganiser = await user.getIdTokenResult().then(
          ({ claims }) => claims[ORGANISER_CLAIM] === true,
          () => true,
        );
        if (auth.currentUser === user)
          setAccount({ uid: user.uid, email: user.email ?? '', isOrganiser });
      }),
    [auth],
  );
  return account;
}
