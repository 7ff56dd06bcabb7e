import { InMemoryMediaStore } from '@/dev/fakes/InMemoryMediaStore';
import type { FileSharer } from '@/types/files';

class FakeFileSharer implements FileSharer {
  readonly sharedFiles: { key: string; mimeType: string }[] = [];

  async shareFile(key: string, mimeType: string): Promise<void> {
    this.sharedFiles.push({ key, mimeType });
  }
}

/** The picker is always cancelled: callers in Node pass their files to `importFiles`. */
export const createNodeFileAdapters = () => ({
  filePicker: { pickFiles: async () => [] },
  mediaStore: new InMemoryMediaStore(),
  fileSharer: new FakeFileSharer(),
});
