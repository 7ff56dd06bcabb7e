import '@/lib/store/rideEndpoints';
import '@/lib/store/settingsEndpoints';
import '@/lib/store/transferEndpoints';

import { createFileFixes } from '@/__tests__/helpers/rideFiles';
import { createTestPhone } from '@/__tests__/helpers/testPhone';
import { api } from '@/lib/store/api';
import { createAppStore } from '@/lib/store/createAppStore';
import { selectExportProgress } from '@/lib/store/transferSlice';

jest.mock('expo-localization', () => ({}));

test.each([
  ['deleteRide', (rideId) => rideId],
  ['renameRide', (rideId) => ({ rideId, name: 'Renamed' })],
  [
    'trimRide',
    (rideId) => ({ rideId, range: { trimStartIdx: 5, trimEndIdx: 40 } }),
  ],
  ['setRideExcluded', (rideId) => ({ rideId, isExcluded: true })],
  ['updateProfile', () => ({ riderWeightKg: 70 })],
  ['applySetupToPastRides', () => ({ bikeType: 'gravel' })],
])('%s discards a finished export', async (endpointName, createArgument) => {
  const phone = await createTestPhone();
  const rideId = await phone.rides.insertRide({
    name: null,
    utcOffsetMinutes: 0,
    fixes: createFileFixes(60),
  });
  const store = createAppStore(phone);
  const runMutation = (name, argument?) =>
    store.dispatch(api.endpoints[name].initiate(argument)).unwrap();

  await runMutation('exportRides');
  expect(selectExportProgress(store.getState()).status).toBe('completed');

  await runMutation(endpointName, createArgument(rideId));
  expect(selectExportProgress(store.getState())).toBeUndefined();
});
