import {
  getDocumentAsync,
  type DocumentPickerAsset,
} from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker, PickedFile } from '@/types/files';

async function readFileRange(
  uri: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

const toPickedFile = ({
  uri,
  name,
  size,
}: DocumentPickerAsset): PickedFile => ({
  name,
  byteCount: size ?? new File(uri).size,

  // Android's handle does not retain a content URI's ParcelFileDescriptor, so any garbage
  // collection can close it. Each read therefore has its own handle, and one retry.
  readRange: (offset, length) =>
    readFileRange(uri, offset, length).catch(() =>
      readFileRange(uri, offset, length),
    ),

  release() {
    // iOS hands over a temporary copy. On Android the URI is the user's own file.
    if (Platform.OS !== 'ios') return;
    try {
      new File(uri).delete();
    } catch (error) {
      console.warn('Deleting the copy of a picked file:', error);
    }
  },
});

export const filePicker: FilePicker = {
  async pickFiles() {
    // No type filter: FIT and TCX have no registered MIME type, so one would disable them.
    const { assets } = await getDocumentAsync({
      multiple: true,
      copyToCacheDirectory: false,
    });
    return assets?.map(toPickedFile) ?? [];
  },
};
