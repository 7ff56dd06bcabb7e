/** Who is signed in, and what is left of an interrupted sign-in, sign-out or deletion. */
export const CREATE_ACCOUNT = `
  CREATE TABLE accountState (
    identity TEXT,
    pendingProviderId TEXT,
    pendingSignOut TEXT,
    guestProof TEXT,
    conflicts TEXT NOT NULL DEFAULT '[]',
    isEntrySyncPending INTEGER NOT NULL DEFAULT 0,
    sessionEndCause TEXT,
    deletionProofs TEXT NOT NULL DEFAULT '[]',
    isLocalErasePending INTEGER NOT NULL DEFAULT 0
  );
  INSERT INTO accountState DEFAULT VALUES;`;
