import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { filePicker } from '@/lib/native/filePicker';
import {
  clearMediaStore,
  fileSharer,
  mediaStore,
} from '@/lib/native/mediaStore';

// expo-file-system runs over the in-memory native mock that it ships.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(0, 1, 2, 3, 4, 5);
const KEY = 'id/ride.gpx';

afterEach(() => jest.restoreAllMocks());

describe('mediaStore', () => {
  beforeEach(() => mediaStore.put(KEY, BYTES));

  test('overwrites, reads and removes a file', async () => {
    await mediaStore.put(KEY, Uint8Array.of(9));
    expect([...(await mediaStore.get(KEY))]).toEqual([9]);
    await mediaStore.remove(KEY);
    await mediaStore.remove(KEY);
    expect(await mediaStore.get(KEY)).toBeNull();
  });

  test('shares a stored file by its URI in the cache', async () => {
    await fileSharer.shareFile(KEY, 'application/gpx+xml');
    expect(shareAsync).toHaveBeenCalledWith(
      new File(Paths.cache, 'media', KEY).uri,
      { mimeType: 'application/gpx+xml' },
    );
  });

  test('rejects a write to a full disk', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('write failed: ENOSPC (No space left on device)');
    });
    await expect(mediaStore.put(KEY, BYTES)).rejects.toThrow('ENOSPC');
  });

  test('rejects sharing while another share sheet is open', async () => {
    const error = new Error('Another share request is being processed now.');
    shareAsync.mockRejectedValueOnce(error);
    await expect(fileSharer.shareFile(KEY, 'application/zip')).rejects.toBe(
      error,
    );
  });

  test('logs a failure to clear the directory, which must not stop the launch', () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(Directory.prototype, 'delete').mockImplementation(() => {
      throw new Error('Unable to delete file or directory');
    });
    clearMediaStore();
    expect(warn).toHaveBeenCalledTimes(1);
  });

  test('explains the sharing of a file that was cleared', async () => {
    clearMediaStore();
    await expect(
      fileSharer.shareFile(KEY, 'application/zip'),
    ).rejects.toMatchObject({
      userMessage: expect.stringContaining('Export again'),
    });
  });
});

describe('filePicker', () => {
  const sourceFile = new File(Paths.document, 'export.zip');

  async function pickFile() {
    sourceFile.create({ overwrite: true });
    sourceFile.write(BYTES);
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ name: 'export.zip', uri: sourceFile.uri }],
    });
    return (await filePicker.pickFiles())[0];
  }

  test('reads a range of the picked file without copying it', async () => {
    const file = await pickFile();
    expect(getDocumentAsync).toHaveBeenCalledWith({
      multiple: true,
      copyToCacheDirectory: false,
    });
    expect(file).toMatchObject({ name: 'export.zip', byteCount: 6 });
    expect([...(await file.readRange(2, 3))]).toEqual([2, 3, 4]);
  });

  test('closes a failed handle and retries with a new one', async () => {
    const file = await pickFile();
    const handle = {
      close: jest.fn(),
      readBytes() {
        throw new Error('Bad file descriptor');
      },
    };
    jest.spyOn(File.prototype, 'open').mockReturnValueOnce(handle);
    expect([...(await file.readRange(5, 1))]).toEqual([5]);
    expect(handle.close).toHaveBeenCalled();
  });

  test.each([
    ['ios', false],
    ['android', true],
  ])('after release on %s, exists is %s', async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    (await pickFile()).release();
    expect(sourceFile.exists).toBe(expected);
  });

  test('rejects a read of a file that the system has deleted, and still releases it', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const file = await pickFile();
    sourceFile.delete();
    await expect(file.readRange(0, 1)).rejects.toThrow();
    expect(file.release).not.toThrow();
  });

  test('rejects when the provider cannot deliver the document', async () => {
    const error = new Error('Failed to read the selected document.');
    getDocumentAsync.mockRejectedValueOnce(error);
    await expect(filePicker.pickFiles()).rejects.toBe(error);
  });

  test('returns no files when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await filePicker.pickFiles()).toEqual([]);
  });
});
