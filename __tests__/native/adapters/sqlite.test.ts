import { openDatabaseAsync } from 'expo-sqlite';

import { openExpoConnection } from '@/lib/database/openExpoConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const statement = {
  executeForRawResultAsync: jest.fn(),
  finalizeAsync: jest.fn(),
};

async function executeQuery() {
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  return (await openExpoConnection()).executeQuery('SELECT ?', [1]);
}

afterEach(() => jest.resetAllMocks());

it('returns no rows for an empty result, and finalizes the statement', async () => {
  statement.executeForRawResultAsync.mockResolvedValue({
    getAllAsync: async () => [],
  });
  statement.finalizeAsync.mockResolvedValue();
  expect(await executeQuery()).toEqual([]);
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it("rejects with the step's error when finalizeAsync also fails", async () => {
  const error = new Error('Error code 13: database or disk is full');
  statement.executeForRawResultAsync.mockRejectedValue(error);
  statement.finalizeAsync.mockRejectedValue(
    new Error('Access to closed resource'),
  );
  await expect(executeQuery()).rejects.toBe(error);
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
