import {
  connectAuthEmulator,
  inMemoryPersistence,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import {
  DEFAULT_APP_PORT,
  EMULATOR_HOST,
  EMULATOR_PORTS,
  FIREBASE_OPTIONS,
  getEmulatorOrigin,
  getSiteUrl,
} from '@/dev/firebase/emulatorSettings';
import { createBackend } from '@/lib/firebase/createBackend';
import type { Backend, FirebaseClients } from '@/types/services';

let backendCount = 0;

function connectEmulators({ auth, firestore, functions }: FirebaseClients) {
  connectAuthEmulator(auth, getEmulatorOrigin('auth'), {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, EMULATOR_HOST, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(functions, EMULATOR_HOST, EMULATOR_PORTS.functions);
}

/** The app's real backend on the emulators, in a browser or in Node. Each one has its own user. */
export function createEmulatorBackend({
  siteUrl = getSiteUrl(DEFAULT_APP_PORT),
  persistence = inMemoryPersistence,
}: { siteUrl?: string; persistence?: Persistence } = {}): Backend {
  return createBackend({
    options: FIREBASE_OPTIONS,
    appName: `emulator-${backendCount++}`,
    siteUrl,
    persistence,
    configureClients: connectEmulators,
  });
}
