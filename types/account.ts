import type { EntryConflict } from '@/lib/contracts/account';

/** As Firebase Auth names them. */
export type ProviderId = 'apple.com' | 'google.com';

export interface ProviderTokens {
  idToken: string;
  /** Apple only. Firebase checks its SHA-256 hash against the token. */
  rawNonce?: string;
  /** Apple only. Valid once, for 5 minutes. */
  authorizationCode?: string;
}

/** Both calls reject with an ExplainedError where the cause is known. */
export interface SignInProvider {
  /** Shows the provider's sign-in page. */
  requestTokens(): Promise<ProviderTokens>;
  /** Defined if the provider requires it when an account is deleted. */
  revokeTokens?(tokens: ProviderTokens, firebaseIdToken: string): Promise<void>;
}

/** Holds the providers that the build has settings for. */
export type SignInProviders = Partial<Record<ProviderId, SignInProvider>>;

export interface Identity {
  uid: string;
  providerId: ProviderId;
  /** The provider and its id for the rider. Unlike `uid`, it is the same after a deletion and a new sign-in. */
  subject: string;
  email: string | null;
}

/** Why the phone was signed out without the rider asking. */
export type SessionEndCause = 'accountDeleted' | 'unauthenticated';

export interface AccountStatus {
  /** Null for a guest. */
  identity: Identity | null;
  /** Set until the rider says whether to keep the rides. */
  sessionEndCause: SessionEndCause | null;
  conflicts: EntryConflict[];
  /** The phone is erased, but the server has not yet confirmed its part. */
  isDeletionPending: boolean;
  /** The request of a pending deletion is still open. */
  isDeletionRunning: boolean;
}
