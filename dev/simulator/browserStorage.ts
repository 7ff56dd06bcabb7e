import { erasePool } from '@/dev/simulator/databasePool';
import { World } from '@/dev/simulator/World';

const WORLD_KEY = 'simulator.world';
const ERASE_REQUEST_KEY = 'simulator.eraseRequest';
const FILE_CACHE_NAME = 'simulator';
const FILE_URL = '/simulator/route-file';
const LOCK_NOTICE_DELAY_MS = 500;

/** Resolves once this tab is the only one that runs the app. The lock is held until it closes. */
export function acquireTabLock(onBlocked: () => void): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(onBlocked, LOCK_NOTICE_DELAY_MS);
    void navigator.locks.request('simulator.tab', () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    });
  });
}

/** Saves every change until `signal` aborts, so that a killed app's pending work changes nothing. */
export function openPersistentWorld(signal: AbortSignal): World {
  const world = new World(JSON.parse(localStorage.getItem(WORLD_KEY) ?? '{}'));
  const unsubscribe = world.subscribe(() =>
    localStorage.setItem(WORLD_KEY, JSON.stringify(world.state)),
  );
  signal.addEventListener('abort', unsubscribe);
  return world;
}

export async function saveRouteFile(file: Blob): Promise<void> {
  const cache = await caches.open(FILE_CACHE_NAME);
  await cache.put(FILE_URL, new Response(file));
}

export async function readSavedRouteFile(): Promise<Uint8Array | undefined> {
  const response = await caches.match(FILE_URL);
  return response && new Uint8Array(await response.arrayBuffer());
}

/** The database files are locked while SQLite runs, so the next page load erases them. */
export function requestErase(): void {
  localStorage.setItem(ERASE_REQUEST_KEY, 'true');
}

export async function eraseAppDataIfRequested(): Promise<void> {
  if (!localStorage.getItem(ERASE_REQUEST_KEY)) return;
  await erasePool();
  for (const key of Object.keys(localStorage)) {
    if (key !== WORLD_KEY) localStorage.removeItem(key);
  }
}
