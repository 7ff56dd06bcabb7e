import { Prompt, ResponseType } from 'expo-auth-session';

import { SIGN_IN_PATH } from '@/constants/signIn';
import { CallError } from '@/lib/contracts/failures';
import { limitRequestTime, throwUnreachable } from '@/lib/firebase/requests';
import { requestAuthorization } from '@/lib/native/requestAuthorization';
import type { SignInProvider, SignInProviders } from '@/types/account';
import type { Backend } from '@/types/services';

const APPLE_ENDPOINT = 'https://appleid.apple.com/auth/authorize';
const GOOGLE_ENDPOINT = 'https://accounts.google.com/o/oauth2/v2/auth';
const REVOKE_ENDPOINT =
  'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

const getRedirectUri = ({ siteUrl }: Backend) =>
  new URL(SIGN_IN_PATH, siteUrl).href;

function createAppleProvider(
  clientId: string,
  backend: Backend,
): SignInProvider {
  const redirectUri = getRedirectUri(backend);
  return {
    // With a scope, Apple would answer by POST, which a static page cannot read.
    requestTokens: () =>
      requestAuthorization(APPLE_ENDPOINT, {
        clientId,
        redirectUri,
        responseType: 'code id_token',
      }),

    // The SDK's `revokeAccessToken` calls this endpoint too, but cannot pass it an authorization code.
    async revokeTokens({ authorizationCode }, firebaseIdToken) {
      const { apiKey } = backend.getClients().auth.config;
      const { ok, status } = await limitRequestTime(
        fetch(`${REVOKE_ENDPOINT}?key=${apiKey}`, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({
            providerId: 'apple.com',
            tokenType: 'CODE',
            token: authorizationCode,
            idToken: firebaseIdToken,
            redirectUri,
          }),
        }).catch(throwUnreachable),
      );
      if (ok) return;
      const cause = new Error(`revokeToken returned HTTP status ${status}`);
      throw new CallError('server_error', { cause });
    },
  };
}

function createGoogleProvider(
  clientId: string,
  backend: Backend,
): SignInProvider {
  return {
    async requestTokens() {
      const { idToken } = await requestAuthorization(GOOGLE_ENDPOINT, {
        clientId,
        redirectUri: getRedirectUri(backend),
        responseType: ResponseType.IdToken,
        scopes: ['openid', 'email'],
        prompt: Prompt.SelectAccount,
      });
      return { idToken };
    },
  };
}

export function createSignInProviders(
  backend: Backend | null,
): SignInProviders {
  const appleId = process.env.EXPO_PUBLIC_APPLE_SERVICES_ID;
  const googleId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  if (!backend) return {};
  return {
    ...(appleId && { 'apple.com': createAppleProvider(appleId, backend) }),
    ...(googleId && { 'google.com': createGoogleProvider(googleId, backend) }),
  };
}
