import { createFix, createTestPhone } from '@/__tests__/helpers/testPhone';
import { openNodeConnection } from '@/dev/node/openNodeConnection';
import { createDatabase } from '@/lib/database/database';
import { runInSlices } from '@/lib/database/runInSlices';

afterEach(() => jest.restoreAllMocks());

test('runInSlices lets a queued transaction run after each full slice', async () => {
  const database = createDatabase(openNodeConnection);
  const events = [];
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  function* runSteps() {
    for (const durationMs of [1, 50, 1]) {
      nowMs += durationMs;
      events.push('step');
      yield;
    }
    return 'result';
  }

  void database.runTransaction(async () => events.push('transaction'));
  expect(await runInSlices(database, runSteps())).toBe('result');
  expect(events).toEqual(['step', 'step', 'transaction', 'step']);
});

test('the ghost picker reads start positions from the index', async () => {
  const phone = await createTestPhone();
  const executeQuery = jest.spyOn(phone.connection, 'executeQuery');
  phone.launchApp();
  await phone.ghosts.listCandidates({ origin: createFix(0) }, 30);

  const [sql, parameters] = executeQuery.mock.lastCall;
  const program = await phone.connection.executeQuery(
    `EXPLAIN ${sql}`,
    parameters,
  );
  expect(program.join()).toContain('distanceM');
  expect(program.join()).not.toContain('$[0][0]');
});
