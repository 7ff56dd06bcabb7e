import { zipSync } from 'fflate';

import {
  createTestPhone,
  listStoredRides,
} from '@/__tests__/helpers/testPhone';

export const createFile = (name, bytes) => ({
  name,
  byteCount: bytes.length,
  readRange: async (offset, length) => bytes.slice(offset, offset + length),
  release() {},
});

export const createArchive = (entries, options = {}) =>
  createFile('export.zip', zipSync(entries, options));

export const listSkippedFiles = ({ skippedGroups }) =>
  skippedGroups.flatMap(({ reason, files }) =>
    files.map(({ name }) => [name, reason]),
  );

export async function createTransferPhone() {
  const phone = await createTestPhone();
  const listRides = () => listStoredRides(phone);
  return Object.assign(phone, {
    listRides,
    listNames: async () => (await listRides()).map(({ name }) => name),
    importFiles: (...files) => phone.transfer.importFiles(files),
    readMediaFile: async (key) =>
      createFile(key, await phone.mediaStore.get(key)),
  });
}
