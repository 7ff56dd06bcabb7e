/// <reference lib="dom.asynciterable" />

// In a browser, expo-sqlite keeps its database and journal in a pool of OPFS files, which its worker
// locks. The native modules use ordinary files, so a phone needs none of this.

const POOL_DIRECTORY_NAME = 'expo-sqlite';
/** `DEFAULT_CAPACITY` of its AccessHandlePoolVFS. */
const POOL_FILE_COUNT = 6;
const LOCK_POLL_INTERVAL_MS = 20;

/** Only a worker can take the lock that it probes. */
const LOCK_PROBE_SOURCE = `onmessage = async ({ data: files }) => {
  while (files.length > 0) {
    try {
      (await files[0].createSyncAccessHandle()).close();
      files.shift();
    } catch (error) {
      if (error.name !== 'NoModificationAllowedError') return postMessage(error);
      await new Promise((resolve) => setTimeout(resolve, ${LOCK_POLL_INTERVAL_MS}));
    }
  }
  postMessage(null);
};`;

async function openPool() {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(POOL_DIRECTORY_NAME, {
    create: true,
  });
  const files: FileSystemHandle[] = [];
  for await (const file of directory.values()) files.push(file);
  return { root, directory, files };
}

/** A busy worker outlives its page, and expo-sqlite fails for good if it starts while a file is locked. */
export async function waitForPoolRelease(): Promise<void> {
  const { files } = await openPool();
  const sourceUrl = URL.createObjectURL(
    new Blob([LOCK_PROBE_SOURCE], { type: 'text/javascript' }),
  );
  const worker = new Worker(sourceUrl);
  try {
    await new Promise<void>((resolve, reject) => {
      worker.onmessage = ({ data: error }) =>
        error ? reject(error) : resolve();
      worker.onerror = reject;
      worker.postMessage(files);
    });
  } finally {
    worker.terminate();
    URL.revokeObjectURL(sourceUrl);
  }
}

/** expo-sqlite fills only an empty pool, one file at a time, so a reload can leave it without room for a journal. */
export async function completePool(): Promise<void> {
  const { directory, files } = await openPool();
  if (files.length === 0) return;
  for (let count = files.length; count < POOL_FILE_COUNT; count++)
    await directory.getFileHandle(crypto.randomUUID(), { create: true });
}

export async function erasePool(): Promise<void> {
  const { root } = await openPool();
  await root.removeEntry(POOL_DIRECTORY_NAME, { recursive: true });
}
