import { AuthRequest, type AuthRequestConfig } from 'expo-auth-session';
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { jwtDecode } from 'jwt-decode';
import { Platform } from 'react-native';

import { IOS_RETURN_URL } from '@/constants/signIn';
import { SignInError } from '@/lib/account/SignInError';
import type { ProviderTokens } from '@/types/account';

/** Apple's and Google's `error` when the rider declines. */
const CANCELLATION_CODES = ['user_cancelled_authorize', 'access_denied'];

/** Runs an OpenID Connect request in the system browser, and checks the response's `state` and nonce. */
export async function requestAuthorization(
  authorizationEndpoint: string,
  config: AuthRequestConfig,
): Promise<ProviderTokens> {
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  const request = new AuthRequest({
    ...config,
    state: randomUUID(),
    // The ID token comes with the redirect, so there is no code exchange to protect.
    usePKCE: false,
    extraParams: { nonce, response_mode: 'fragment' },
  });

  // `promptAsync` would wait for the https redirect on iOS too, which needs iOS 17.4.
  const session = await openAuthSessionAsync(
    await request.makeAuthUrlAsync({ authorizationEndpoint }),
    Platform.OS === 'ios' ? IOS_RETURN_URL : config.redirectUri,
  );
  if (session.type !== 'success') throw new SignInError('cancelled');

  const response = request.parseReturnUrl(session.url);
  if (response.type !== 'success') {
    const cause = response.type === 'error' ? response.error : null;
    const isCancelled = cause && CANCELLATION_CODES.includes(cause.code);
    throw new SignInError(isCancelled ? 'cancelled' : 'refused', { cause });
  }
  // Firebase verifies the signature, issuer, audience and expiry.
  const { id_token: idToken, code: authorizationCode } = response.params;
  if (!idToken || jwtDecode<{ nonce?: string }>(idToken).nonce !== nonce)
    throw new SignInError('refused');
  return { idToken, rawNonce, authorizationCode };
}
