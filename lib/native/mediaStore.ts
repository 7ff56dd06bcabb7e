import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { ExplainedError } from '@/lib/text/failures';
import type { FileSharer, MediaStore } from '@/types/files';

// The cache is left out of the phone's backups, and Android's share provider can read it.
const getMediaDirectory = () => new Directory(Paths.cache, 'media');
const getMediaFile = (key: string) => new File(getMediaDirectory(), key);

export const mediaStore: MediaStore = {
  async put(key, bytes) {
    const file = getMediaFile(key);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },

  async get(key) {
    const file = getMediaFile(key);
    return file.exists ? file.bytes() : null;
  },

  async remove(key) {
    const file = getMediaFile(key);
    if (file.exists) file.delete();
  },
};

export const fileSharer: FileSharer = {
  async shareFile(key, mimeType) {
    const file = getMediaFile(key);
    if (!file.exists) {
      throw new ExplainedError(
        'The media file was evicted from the cache',
        'Your phone removed this file to free space. Export again.',
      );
    }
    await shareAsync(file.uri, { mimeType });
  },
};

/** Deletes the exports of earlier processes, whose keys are lost. Never throws. */
export function clearMediaStore(): void {
  try {
    const directory = getMediaDirectory();
    if (directory.exists) directory.delete();
  } catch (error) {
    console.warn('Clearing the media directory:', error);
  }
}
