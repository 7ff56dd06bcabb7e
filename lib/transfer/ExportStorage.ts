import { awaitWithTimeout } from '@/lib/async/timeout';
import { ExplainedError } from '@/lib/text/failures';
import type { MediaStore } from '@/types/files';

export const MEDIA_TIMEOUT_MS = 10_000;

/** The files of one export in the `MediaStore`. */
export class ExportStorage {
  private readonly keys: string[] = [];

  constructor(
    private readonly mediaStore: MediaStore,
    private readonly createId: () => string,
  ) {}

  /** Resolves with the file's key. Keys are unique, so a late removal cannot delete a newer file. */
  async putFile(fileName: string, bytes: Uint8Array): Promise<string> {
    const key = `${this.createId()}/${fileName}`;
    this.keys.push(key);
    const write = this.mediaStore.put(key, bytes).catch((cause) => {
      throw new ExplainedError(
        `MediaStore.put failed for ${bytes.length} bytes`,
        'The file couldn’t be saved. If your phone is out of storage, free some space, then try again.',
        { cause },
      );
    });
    await awaitWithTimeout(write, {
      timeoutMs: MEDIA_TIMEOUT_MS,
      createError: () =>
        new ExplainedError(
          `MediaStore.put exceeded ${MEDIA_TIMEOUT_MS} ms`,
          'Saving the file took too long. Please try again.',
        ),
    });
    return key;
  }

  hasFile(key: string): boolean {
    return this.keys.includes(key);
  }

  /** Does not wait, since a store that fails here must not hold up the next export. */
  removeFiles(): void {
    for (const key of this.keys.splice(0))
      this.mediaStore.remove(key).catch(() => {});
  }
}
