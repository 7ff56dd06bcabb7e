import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import type { Backend, FirebaseClients } from '@/types/services';

interface BackendSettings {
  options: FirebaseOptions;
  siteUrl: string;
  /** Where Auth keeps the user between launches. */
  persistence: Persistence;
  /** Distinguishes several backends in one process. */
  appName?: string;
  /** Runs once, before the clients' first request. */
  configureClients?: (clients: FirebaseClients) => void;
}

export function createBackend(settings: BackendSettings): Backend {
  let clients: FirebaseClients | undefined;
  return {
    siteUrl: settings.siteUrl,
    getClients() {
      if (clients) return clients;
      // The lite client logs an error for each request made offline, and also rejects with it.
      setLogLevel('silent');
      const app = initializeApp(settings.options, settings.appName);
      clients = {
        auth: initializeAuth(app, { persistence: settings.persistence }),
        firestore: getFirestore(app),
        functions: getFunctions(app),
      };
      settings.configureClients?.(clients);
      return clients;
    },
  };
}
