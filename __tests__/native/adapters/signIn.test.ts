import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createSignInProviders } from '@/lib/native/signInProviders';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
  };
});

const REDIRECT_URI = 'https://site.example/sign-in';
const backend = {
  siteUrl: 'https://site.example/',
  getClients: () => ({ auth: { config: { apiKey: 'api-key' } } }),
};

const encodeIdToken = (claims) =>
  `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;

function getLastRequest() {
  const [url, returnUrl] = openAuthSessionAsync.mock.lastCall;
  const { origin, searchParams } = new URL(url);
  return { origin, returnUrl, ...Object.fromEntries(searchParams) };
}

function mockProviderResponse(overrides = {}) {
  openAuthSessionAsync.mockImplementation(async () => {
    const { state, nonce, returnUrl } = getLastRequest();
    const response = {
      state,
      id_token: encodeIdToken({ nonce }),
      code: 'code-1',
      ...overrides,
    };
    return {
      type: 'success',
      url: `${returnUrl}#${new URLSearchParams(response)}`,
    };
  });
}

let providers;
beforeEach(() => {
  process.env.EXPO_PUBLIC_APPLE_SERVICES_ID = 'apple-id';
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'google-id';
  providers = createSignInProviders(backend);
  mockProviderResponse();
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: true });
});
afterEach(() => jest.restoreAllMocks());

test('offers only the providers that have settings', () => {
  expect(createSignInProviders(null)).toEqual({});
  process.env.EXPO_PUBLIC_APPLE_SERVICES_ID = '';
  expect(Object.keys(createSignInProviders(backend))).toEqual(['google.com']);
});

test('asks Apple for a code and an ID token, with a hashed nonce and no scope', async () => {
  const { rawNonce, authorizationCode } =
    await providers['apple.com'].requestTokens();
  expect(authorizationCode).toBe('code-1');
  expect(getLastRequest()).toEqual({
    origin: 'https://appleid.apple.com',
    returnUrl: 'wheelwake://sign-in',
    client_id: 'apple-id',
    redirect_uri: REDIRECT_URI,
    response_type: 'code id_token',
    response_mode: 'fragment',
    state: expect.any(String),
    nonce: createHash('sha256').update(rawNonce).digest('hex'),
  });
});

test('asks Google for an ID token, and on Android accepts only the app link', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const tokens = await providers['google.com'].requestTokens();
  const request = getLastRequest();
  expect(tokens).toEqual({ idToken: encodeIdToken({ nonce: request.nonce }) });
  expect(request).toMatchObject({
    origin: 'https://accounts.google.com',
    returnUrl: REDIRECT_URI,
    client_id: 'google-id',
    response_type: 'id_token',
    scope: 'openid email',
  });
});

describe.each(['apple.com', 'google.com'])('%s', (providerId) => {
  const expectFailure = (reason) =>
    expect(providers[providerId].requestTokens()).rejects.toMatchObject({
      reason,
    });

  test.each([
    [{ state: 'other' }, 'refused'],
    [{ id_token: '' }, 'refused'],
    [{ error: 'invalid_request' }, 'refused'],
    [{ error: 'access_denied' }, 'cancelled'],
    [{ error: 'user_cancelled_authorize' }, 'cancelled'],
  ])('rejects a response with %j as %s', async (overrides, reason) => {
    mockProviderResponse(overrides);
    await expectFailure(reason);
  });

  test('rejects the ID token of an earlier request', async () => {
    const { idToken } = await providers[providerId].requestTokens();
    mockProviderResponse({ id_token: idToken });
    await expectFailure('refused');
  });

  test.each(['cancel', 'dismiss'])(
    'treats the browser result %s as cancelled',
    async (type) => {
      openAuthSessionAsync.mockResolvedValue({ type });
      await expectFailure('cancelled');
    },
  );
});

test('revokes the Apple authorization code, and reports a failure', async () => {
  const revokeTokens = () =>
    providers['apple.com'].revokeTokens(
      { authorizationCode: 'code-1' },
      'firebase-token',
    );
  await revokeTokens();
  const [url, { body }] = fetch.mock.lastCall;
  expect(url).toMatch(/\/v2\/accounts:revokeToken\?key=api-key$/);
  expect(JSON.parse(body)).toEqual({
    providerId: 'apple.com',
    tokenType: 'CODE',
    token: 'code-1',
    idToken: 'firebase-token',
    redirectUri: REDIRECT_URI,
  });

  fetch.mockResolvedValue({ ok: false, status: 400 });
  await expect(revokeTokens()).rejects.toMatchObject({
    reason: 'server_error',
  });
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  await expect(revokeTokens()).rejects.toMatchObject({ reason: 'unreachable' });
});
