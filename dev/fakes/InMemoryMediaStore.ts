import type { MediaStore } from '@/types/files';

export class InMemoryMediaStore implements MediaStore {
  readonly files = new Map<string, Uint8Array>();
  /** With `timeout`, calls never settle. */
  failureMode: 'none' | 'timeout' | 'refusal' = 'none';

  async put(key: string, bytes: Uint8Array): Promise<void> {
    await this.simulateFailure();
    this.files.set(key, bytes);
  }

  async get(key: string): Promise<Uint8Array | null> {
    await this.simulateFailure();
    return this.files.get(key) ?? null;
  }

  async remove(key: string): Promise<void> {
    await this.simulateFailure();
    this.files.delete(key);
  }

  private async simulateFailure(): Promise<void> {
    if (this.failureMode === 'timeout') await new Promise(() => {});
    if (this.failureMode === 'refusal')
      throw new Error('failureMode is "refusal"');
  }
}
