import { SignInError } from '@/lib/account/SignInError';
import type { SignInProviders } from '@/types/account';

export interface SignInEnvironment {
  /** Any text. The same text and provider always give the same account. */
  testAccountName: string;
  signInOutcome: 'accepted' | 'slow' | 'cancelled' | 'refused';
}

export const DEFAULT_SIGN_IN_ENVIRONMENT: SignInEnvironment = {
  testAccountName: 'test-1',
  signInOutcome: 'accepted',
};

const SLOW_DELAY_MS = 5000;

/** Stands in for Apple's and Google's pages. The Auth emulator takes plain JSON claims as an ID token. */
export function createFakeSignInProviders(
  getEnvironment = () => DEFAULT_SIGN_IN_ENVIRONMENT,
): Required<SignInProviders> {
  async function requestTokens({ hasEmail }: { hasEmail: boolean }) {
    const { testAccountName, signInOutcome } = getEnvironment();
    if (signInOutcome === 'cancelled') throw new SignInError('cancelled');
    if (signInOutcome === 'refused') return { idToken: 'malformed' };
    if (signInOutcome === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    const sub = encodeURIComponent(testAccountName.trim().toLowerCase());
    const emailClaims = { email: `${sub}@example.com`, email_verified: true };
    return { idToken: JSON.stringify({ sub, ...(hasEmail && emailClaims) }) };
  }

  return {
    'apple.com': {
      requestTokens: () => requestTokens({ hasEmail: false }),
      // The Auth emulator does not implement revocation.
      revokeTokens: async () => {},
    },
    'google.com': { requestTokens: () => requestTokens({ hasEmail: true }) },
  };
}
