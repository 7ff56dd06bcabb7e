import { InMemoryMediaStore } from '@/dev/fakes/InMemoryMediaStore';
import { getBaseName } from '@/lib/transfer/fileNames';
import type { FileAdapters, PickedFile } from '@/types/files';

const mediaStore = new InMemoryMediaStore();

const createPickedFile = (name: string, blob: Blob): PickedFile => ({
  name,
  byteCount: blob.size,
  readRange: async (offset, length) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  release() {},
});

function pickFiles(): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    hidden: true,
  });
  // A detached input can be garbage collected while its chooser is open.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(
        Array.from(input.files ?? [], (file) =>
          createPickedFile(file.name, file),
        ),
      );
    };
    input.click();
  });
}

async function downloadFile(key: string, mimeType: string): Promise<void> {
  const bytes = mediaStore.files.get(key);
  if (!bytes) throw new Error(`No media file has key ${key}`);
  const href = URL.createObjectURL(
    new Blob([bytes.slice()], { type: mimeType }),
  );
  Object.assign(document.createElement('a'), {
    href,
    download: getBaseName(key),
  }).click();
  URL.revokeObjectURL(href);
}

/** The browser's file chooser stands in for the document picker, and a download for the share sheet. */
export const browserFileAdapters = {
  mediaStore,
  filePicker: { pickFiles },
  fileSharer: { shareFile: downloadFile },
} satisfies FileAdapters;
