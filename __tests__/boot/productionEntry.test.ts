import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { runInThisContext } from 'node:vm';

import { range } from 'd3-array';

import { disableKeepAlive } from '@/__tests__/helpers/disableKeepAlive';
import { openLink } from '@/__tests__/helpers/emulatorViewer';
import { createLiveEvent, toElapsedS } from '@/__tests__/helpers/livePhone';
import {
  createFix,
  createLocation,
  START_TIME,
  toEpochMs,
} from '@/__tests__/helpers/testPhone';
import {
  EMULATOR_ORIGINS,
  FIREBASE_OPTIONS,
  getEmulatorOrigin,
  PROJECT_ID,
} from '@/dev/firebase/emulatorSettings';
import { openNodeConnection } from '@/dev/node/openNodeConnection';
import { parseShareLink } from '@/lib/contracts/shareLink';
import { createDatabase } from '@/lib/database/database';
import { selectFixesFrom } from '@/lib/database/storedFixes';

// The system stores these names, so the test does not import them.
const LOCATION_TASK_NAME = 'wheelwake-ride-location';
const UPLOAD_TASK_NAME = 'wheelwake-live-upload';

/** The state that outlives an app process. */
const mockPhone = {
  directory: '',
  storage: new Map(),
  registeredTaskNames: new Set(),
  isOnline: true,
};
const mockOpenDatabase = (name) =>
  openNodeConnection(path.join(mockPhone.directory, name));

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(name) {
    const connection = await mockOpenDatabase(name);
    return {
      execAsync: connection.executeScript,
      prepareAsync: async (sql) => ({
        async executeForRawResultAsync(parameters) {
          const rows = await connection.executeQuery(sql, parameters);
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => {},
      }),
    };
  },
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockPhone.storage.get(key) ?? null,
  setItem: async (key, value) => mockPhone.storage.set(key, value),
  removeItem: async (key) => mockPhone.storage.delete(key),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  startLocationUpdatesAsync: async (name) =>
    mockPhone.registeredTaskNames.add(name),
  hasStartedLocationUpdatesAsync: async (name) =>
    mockPhone.registeredTaskNames.has(name),
  stopLocationUpdatesAsync: async (name) =>
    mockPhone.registeredTaskNames.delete(name),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: async (name) => mockPhone.registeredTaskNames.add(name),
  unregisterTaskAsync: async (name) =>
    mockPhone.registeredTaskNames.delete(name),
}));
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-health-connect', () => ({}));
jest.mock('@kingstinct/react-native-healthkit', () => ({}));

const EMULATOR_URLS = {
  'https://identitytoolkit.googleapis.com': `${getEmulatorOrigin('auth')}/identitytoolkit.googleapis.com`,
  'https://firestore.googleapis.com': getEmulatorOrigin('firestore'),
  [`https://us-central1-${PROJECT_ID}.cloudfunctions.net`]: `${getEmulatorOrigin('functions')}/${PROJECT_ID}/us-central1`,
};
// jest-expo replaces `fetch` in the test's own context.
const nodeFetch = disableKeepAlive(runInThisContext('fetch'));

/** Sends the app's production URLs to the emulators, and refuses any other host. */
async function fetchFromEmulators(url, init) {
  const { origin } = new URL(url);
  if (EMULATOR_ORIGINS.includes(origin)) return nodeFetch(url, init);
  if (!mockPhone.isOnline || !EMULATOR_URLS[origin])
    throw new TypeError(`Network request failed: ${origin}`);
  return nodeFetch(url.replace(origin, EMULATOR_URLS[origin]), init);
}

/** Evaluates index.ts in a new module registry, and renders nothing. */
function launchProcess() {
  jest.resetModules();
  const { AppState, Share } = jest.requireActual('react-native');
  jest.requireActual('react-native-gesture-handler/jestSetup');
  AppState.currentState = 'background';
  const registerRoot = jest.fn();
  jest.doMock('expo', () => ({
    ...jest.requireActual('expo'),
    registerRootComponent: registerRoot,
  }));
  jest.requireActual('@/index');
  // Loading Expo has installed its native `fetch` again.
  globalThis.fetch = fetchFromEmulators;

  const tasks = Object.fromEntries(
    jest.requireMock('expo-task-manager').defineTask.mock.calls,
  );
  function runTask(name, data = null) {
    expect(mockPhone.registeredTaskNames).toContain(name);
    return tasks[name]({ data, error: null });
  }
  const [[Root]] = registerRoot.mock.calls;
  return {
    /** What the screens would be given. */
    services: Root().props.children.props.services,
    share: jest
      .spyOn(Share, 'share')
      .mockResolvedValue({ action: 'sharedAction' }),
    runTask,
    async deliverFixes(fromS, toS) {
      for (const elapsedS of range(fromS, toS + 1)) {
        jest.setSystemTime(toEpochMs(elapsedS));
        await runTask(LOCATION_TASK_NAME, {
          locations: [createLocation(elapsedS)],
        });
      }
    },
  };
}

let link;
let rideId;

/** Reads the database file through a connection of its own. */
const readStoredFixes = () =>
  createDatabase(() => mockOpenDatabase('wheelwake.db')).runTransaction((tx) =>
    selectFixesFrom(tx, rideId, 0),
  );

async function waitForPositions(positionCount) {
  while (true) {
    const access = await openLink(link);
    if (access.feed.positionCount >= positionCount) return access;
    await sleep(50);
  }
}

// The first launch compiles the whole app.
jest.setTimeout(300_000);

beforeEach(async () => {
  globalThis.fetch = fetchFromEmulators;
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = FIREBASE_OPTIONS.apiKey;
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = PROJECT_ID;
  process.env.EXPO_PUBLIC_SITE_URL = 'https://example.com';
  mockPhone.directory = mkdtempSync(path.join(tmpdir(), 'wheelwake-phone-'));
  mockPhone.storage.clear();
  mockPhone.registeredTaskNames.clear();
  const { event } = await createLiveEvent();

  // The fake timers never advance, as on a locked Android phone.
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  const { services, share } = launchProcess();
  await services.events.lookUpEvent(event.code);
  const eventEntryId = await services.events.claimBib({
    eventCode: event.code,
    bib: 1,
  });
  await services.events.shareLink(eventEntryId);
  link = parseShareLink(share.mock.calls[0][0].message.match(/#.*$/)[0]);
  await services.recorder.startRide({ eventEntryId });
  await services.uploader.flushUploadQueue();
  rideId = services.recorder.getActiveRide().id;
});

afterEach(() => {
  jest.useRealTimers();
  rmSync(mockPhone.directory, { recursive: true });
});

it('stores and uploads the fixes of a process that the location task launched', async () => {
  const { deliverFixes } = launchProcess();
  await deliverFixes(0, 20);
  await waitForPositions(3);
  await deliverFixes(21, 40);
  const { feed, positions } = await waitForPositions(5);

  expect(await readStoredFixes()).toMatchObject(range(41).map(createFix));
  expect(positions.map(toElapsedS)).toEqual([0, 10, 20, 30, 40]);
  expect(feed.liveState).toBe('live');
  expect(feed.position.lat).toBeCloseTo(createFix(40).lat, 5);
});

it('completes an offline ride in a process that the upload task launched', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  mockPhone.isOnline = false;
  const { deliverFixes, services } = launchProcess();
  await deliverFixes(0, 30);
  await services.recorder.finishRide();
  await services.uploader.flushUploadQueue();
  expect((await openLink(link)).positions).toEqual([]);
  warn.mockRestore();

  mockPhone.isOnline = true;
  await launchProcess().runTask(UPLOAD_TASK_NAME);

  const { feed, positions } = await openLink(link);
  expect(positions.map(toElapsedS)).toEqual([0, 10, 20, 30]);
  expect(feed.liveState).toBe('finished');
  expect([...mockPhone.registeredTaskNames]).toEqual([]);
});
