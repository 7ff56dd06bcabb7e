import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  doc,
  serverTimestamp,
  setDoc,
  setLogLevel,
  Timestamp,
} from 'firebase/firestore';

import { createPosition } from '@/__tests__/helpers/emulatorRider';

/** Registers the hooks of a rules suite, which runs in a project of its own. */
export function setUpRulesSuite() {
  let environment;
  beforeAll(async () => {
    // The SDK logs each refusal, which is what most of these tests expect.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
  });
  afterAll(() => environment.cleanup());

  return {
    connectAs: (uid, claims?) =>
      (uid
        ? environment.authenticatedContext(uid, claims)
        : environment.unauthenticatedContext()
      ).firestore(),
    seedDocuments: (documents) =>
      environment.withSecurityRulesDisabled(async (context) => {
        const db = context.firestore();
        await Promise.all(
          Object.entries(documents).map(([path, data]) =>
            setDoc(doc(db, path), data),
          ),
        );
      }),
  };
}

/** Resolves to false only for a refusal by the rules. */
export const isAllowed = (request) =>
  request.then(
    () => true,
    (error) =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );

/** The stored documents of a live ride, and a valid feed update by its rider. */
export function createLiveDocuments(
  entryId,
  uid,
  expiresAt = Date.now() + 3_600_000,
) {
  return {
    entry: { uid, ride: { id: 'ride', expiresAt } },
    feed: {
      isOpen: true,
      entryId,
      liveState: 'live',
      position: createPosition(5, 0),
      positionCount: 6,
    },
    feedUpdate: {
      rideId: 'ride',
      position: createPosition(6),
      positionCount: 7,
      sentAt: Date.now(),
      updatedAt: serverTimestamp(),
    },
    chunk: {
      rideId: 'ride',
      chunkIndex: 0,
      positions: [JSON.stringify(createPosition(0))],
      expiresAt: Timestamp.fromMillis(expiresAt),
    },
  };
}
