import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  type DocumentData,
  getFirestore,
  onSnapshot,
} from 'firebase/firestore';

import { createEmulatorBackend } from '@/dev/firebase/createEmulatorBackend';
import {
  EMULATOR_HOST,
  EMULATOR_PORTS,
  FIREBASE_OPTIONS,
} from '@/dev/firebase/emulatorSettings';
import { getFeedPath } from '@/lib/contracts/paths';
import type { ShareLink } from '@/lib/contracts/shareLink';
import { authorizeSpectator } from '@/lib/contracts/spectatorCalls';
import { callFunction } from '@/lib/firebase/callFunction';

export const signedOutClients = createEmulatorBackend().getClients();

export function openLink(link: ShareLink, overrides = {}) {
  return callFunction(signedOutClients.functions, authorizeSpectator, {
    link,
    viewerId: randomUUID(),
    ...overrides,
  });
}

/** A signed-out client with its own connection, which keeps listening after the feed closes. */
export function listenToFeed(feedId: string) {
  const app = initializeApp(FIREBASE_OPTIONS, randomUUID());
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, EMULATOR_HOST, EMULATOR_PORTS.firestore);

  const snapshots: DocumentData[] = [];
  let notifyWaiter = () => {};
  const unsubscribe = onSnapshot(
    doc(firestore, getFeedPath(feedId)),
    (snapshot) => {
      snapshots.push(snapshot.data() ?? {});
      notifyWaiter();
    },
  );

  return {
    snapshots,
    async waitUntil(isExpected: (feed: DocumentData) => boolean) {
      while (!snapshots.some(isExpected))
        await new Promise<void>((resolve) => (notifyWaiter = resolve));
    },
    close() {
      unsubscribe();
      return deleteApp(app);
    },
  };
}
