import firebaseConfig from '@/firebase.json';

/** With the `demo-` prefix, the Firebase CLI needs no login and contacts no real project. */
export const PROJECT_ID = 'demo-wheelwake';
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo-key' };

const { auth, firestore, functions } = firebaseConfig.emulators;

export const EMULATOR_HOST = firestore.host;
export const EMULATOR_PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
};

type EmulatorName = keyof typeof EMULATOR_PORTS;

export const EMULATOR_NAMES = Object.keys(EMULATOR_PORTS) as EmulatorName[];

export function getEmulatorOrigin(name: EmulatorName): string {
  return `http://${EMULATOR_HOST}:${EMULATOR_PORTS[name]}`;
}

export const EMULATOR_ORIGINS = EMULATOR_NAMES.map(getEmulatorOrigin);

/** Points the Admin SDK at the emulators, and keeps it from looking for Google Cloud credentials. */
export const EMULATOR_ENV = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};

/** The web pages are served on the port after the app's. */
export const getSitePort = (appPort: number) => appPort + 1;

export const getSiteUrl = (appPort: number) =>
  `http://localhost:${getSitePort(appPort)}`;

export const DEFAULT_APP_PORT = 8081;
