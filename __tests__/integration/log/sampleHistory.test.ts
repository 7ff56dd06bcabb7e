import { createLogPhone } from '@/__tests__/helpers/testLog';
import { addSampleHistory } from '@/dev/history/addSampleHistory';

it('stores sample rides in batches, and reports progress after each', async () => {
  const phone = await createLogPhone();
  const onProgress = jest.fn();
  phone.onStatement = jest.fn();
  await addSampleHistory(
    phone,
    { rideCount: 52, dayCount: 70, commuteShare: 1 },
    onProgress,
  );

  const commits = phone.onStatement.mock.calls.filter(
    ([sql]) => sql === 'COMMIT',
  );
  expect(commits.length).toBeLessThan(6);
  expect(onProgress.mock.calls).toEqual([[50], [52]]);
  expect(await phone.rides.countRides()).toBe(52);
});
