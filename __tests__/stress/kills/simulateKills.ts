import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';

import { network, throwNetworkError } from '@/__tests__/stress/network';

export const KILLS_PER_CASE = 10;
/** How likely a kill is at these points, against 1 at any other statement. */
const WRITE_WEIGHT = 5;
const REQUEST_WEIGHT = 10;
const WRITE_STATEMENT = /^\s*(insert|update|delete)/i;

export async function assertDatabaseIntegrity({ connection, queryValue }) {
  assert.equal(await queryValue('PRAGMA integrity_check'), 'ok');
  assert.deepEqual(
    await connection.executeQuery('PRAGMA foreign_key_check', []),
    [],
  );
}

async function runWorkload({ phone, steps, verifyState }, shouldKill) {
  const requests = [];
  const responses = [];
  let isArmed = false;
  let isKilled = false;

  function passKillPoint(label, weight) {
    if (!isArmed || isKilled || !shouldKill(label, weight)) return;
    isKilled = true;
    phone.killApp();
  }
  phone.onStatement = (sql) =>
    passKillPoint(
      'kills before a statement',
      WRITE_STATEMENT.test(sql) ? WRITE_WEIGHT : 1,
    );
  network.interceptRequest = async (request, sendRequest) => {
    requests.push(request);
    passKillPoint('kills before a request', REQUEST_WEIGHT);
    if (isKilled || (isArmed && phone.isOffline)) throwNetworkError();
    responses.push(sendRequest());
    const response = await responses.at(-1);
    passKillPoint('kills before a reply', REQUEST_WEIGHT);
    return isKilled ? throwNetworkError() : response;
  };

  async function verifyInNewProcess(completedStepCount) {
    phone.killApp();
    await Promise.allSettled(responses);
    await setImmediate();
    isArmed = isKilled = false;
    phone.launchApp();
    await assertDatabaseIntegrity(phone);
    await verifyState(phone, completedStepCount, requests);
  }

  let stepIndex = 0;
  while (stepIndex < steps.length) {
    isArmed = true;
    try {
      await (phone.restartApp ?? phone.launchApp)();
      while (!isKilled && stepIndex < steps.length) {
        await steps[stepIndex](phone);
        if (!isKilled) stepIndex++;
      }
    } catch (error) {
      if (!isKilled) throw error;
    }
    await verifyInNewProcess(stepIndex);
  }
}

/**
 * Runs workloads until KILLS_PER_CASE kills have interrupted them, with a weight of at most `maxKillInterval` between two.
 *
 * A workload is `{ phone, steps, verifyState }`. The launch after a kill repeats the interrupted step.
 * `verifyState(phone, completedStepCount, requests)` runs after each kill and after the last step.
 */
export async function simulateKills(random, createWorkload, maxKillInterval) {
  const labels = [];
  let remainingWeight = random.pickInteger(1, maxKillInterval);

  function shouldKill(label, weight) {
    remainingWeight -= weight;
    if (labels.length === KILLS_PER_CASE || remainingWeight > 0) return false;
    remainingWeight = random.pickInteger(1, maxKillInterval);
    labels.push(label);
    return true;
  }
  while (labels.length < KILLS_PER_CASE)
    await runWorkload(await createWorkload(random), shouldKill);
  return labels;
}
