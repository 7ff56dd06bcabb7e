import '@/lib/store/rideEndpoints';
import '@/lib/store/settingsEndpoints';
import '@/lib/store/transferEndpoints';

import { createRideEntries } from '@/__tests__/helpers/rideFiles';
import {
  createArchive,
  createTransferPhone,
} from '@/__tests__/helpers/testTransfer';
import { api } from '@/lib/store/api';
import { createAppStore } from '@/lib/store/createAppStore';
import { selectExportProgress } from '@/lib/store/transferSlice';

jest.mock('expo-localization', () => ({}));

const listRidesWithoutIds = async (phone) =>
  (await phone.listRides()).map(({ id, ...ride }) => ride);

describe.each([
  ['deleteRide', (rideId) => rideId],
  ['renameRide', (rideId) => ({ rideId, name: 'Renamed' })],
  [
    'trimRide',
    (rideId) => ({ rideId, range: { trimStartIdx: 5, trimEndIdx: 40 } }),
  ],
  ['setRideExcluded', (rideId) => ({ rideId, isExcluded: true })],
  ['updateProfile', () => ({ riderWeightKg: 70 })],
  ['applySetupToPastRides', () => ({ bikeType: 'gravel' })],
])('%s', (endpointName, createArgument) => {
  let phone, store, editNewestRide;
  const runEndpoint = (name, argument?) =>
    store.dispatch(api.endpoints[name].initiate(argument)).unwrap();

  beforeEach(async () => {
    phone = await createTransferPhone();
    await phone.importFiles(createArchive(createRideEntries(3)));
    store = createAppStore(phone);
    const [{ id }] = await phone.listRides();
    editNewestRide = () => runEndpoint(endpointName, createArgument(id));
  });

  test('discards a finished export', async () => {
    await runEndpoint('exportRides');
    const [{ key }] = selectExportProgress(store.getState()).archives;
    expect(await runEndpoint('validateArchive', key)).toBe(true);

    await editNewestRide();
    await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
    expect(await runEndpoint('validateArchive', key)).toBe(false);
    expect(phone.mediaStore.files.size).toBe(0);
  });

  test('keeps a finished export from being shared', async () => {
    const { archives } = await phone.transfer.exportRides();
    await editNewestRide();
    await expect(phone.transfer.shareArchive(archives[0].key)).rejects.toThrow(
      'outdated',
    );
    expect(phone.fileSharer.sharedFiles).toEqual([]);
  });

  test('restarts a running export', async () => {
    const { mediaStore } = phone;
    jest.spyOn(mediaStore, 'put').mockImplementationOnce(async (key, bytes) => {
      await editNewestRide();
      return mediaStore.put(key, bytes);
    });
    const { archives } = await phone.transfer.exportRides({
      maxArchiveBytes: 1,
    });
    expect([...mediaStore.files.keys()]).toEqual(
      archives.map(({ key }) => key),
    );

    const target = await createTransferPhone();
    for (const { key } of archives)
      await target.importFiles(await phone.readMediaFile(key));
    expect(await listRidesWithoutIds(target)).toEqual(
      await listRidesWithoutIds(phone),
    );
  });
});
