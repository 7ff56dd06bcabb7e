import { least } from 'd3-array';

import { selectAccountState } from '@/lib/database/accountQueries';
import type { Database, Transaction } from '@/lib/database/database';
import { selectEntries } from '@/lib/database/eventQueries';
import { recoverFromRefusal } from '@/lib/live/entrySteps';
import { planUploadStep } from '@/lib/live/planUpload';
import type { StepContext, UploadStep } from '@/lib/live/uploadStep';

/** Indexed by the number of consecutive timeouts, so that a very slow network still makes progress. */
const TIMEOUTS_MS = [30_000, 60_000, 120_000];
const STEP_ORDER: UploadStep['kind'][] = ['command', 'positions', 'poll'];

interface Run {
  request?: { kind: UploadStep['kind']; sentAt: number };
}

/** Sends the planned requests one at a time. A request times out when `runSteps` finds it too old: there is no timer. */
export function createStepRunner(
  { runTransaction }: Database,
  context: StepContext,
  {
    onProgress,
    onFailure,
  }: { onProgress(): Promise<void>; onFailure(error: unknown): void },
) {
  const { clock } = context;
  /** Skipped until the next call of `runSteps`. */
  const failedEntryIds = new Set<string>();
  const idleListeners: (() => void)[] = [];
  let currentRun: Run | null = null;
  let timeoutCount = 0;

  async function planNextStep(tx: Transaction) {
    const plans = [];
    const { guestProof } = await selectAccountState(tx);
    for (const entry of await selectEntries(tx)) {
      if (failedEntryIds.has(entry.id)) continue;
      // The server would refuse the account until the guest's entry has moved to it.
      if (entry.entry.uid === guestProof?.uid) continue;
      const step = await planUploadStep(tx, entry, clock.now());
      if (step) plans.push({ entry, step });
    }
    return least(plans, ({ step }) => STEP_ORDER.indexOf(step.kind));
  }

  function endRun(run: Run) {
    if (currentRun !== run) return;
    currentRun = null;
    for (const listener of idleListeners.splice(0)) listener();
  }

  async function executeRun(run: Run) {
    while (currentRun === run) {
      const plan = await runTransaction(async (tx) => {
        const nextPlan = await planNextStep(tx);
        // Inside the transaction, so that work stored after it starts a new run.
        if (!nextPlan) endRun(run);
        return nextPlan;
      });
      if (!plan) return;

      const { entry, step } = plan;
      run.request = { kind: step.kind, sentAt: clock.now() };
      const saveOutcome = await step
        .sendRequest(context)
        .catch((error) => recoverFromRefusal(context, entry, error))
        .catch(onFailure);
      // The reply to an abandoned request may be older than what is stored.
      if (currentRun !== run) return;
      run.request = undefined;

      if (saveOutcome) {
        timeoutCount = 0;
        await runTransaction(saveOutcome);
        await onProgress();
      } else {
        failedEntryIds.add(entry.id);
      }
    }
  }

  /** Resolves when each entry has nothing left to send or has had a failure. It never rejects. */
  return function runSteps({ isUrgent }: { isUrgent: boolean }): Promise<void> {
    failedEntryIds.clear();
    const request = currentRun?.request;
    const timeoutMs =
      TIMEOUTS_MS[Math.min(timeoutCount, TIMEOUTS_MS.length - 1)];
    const hasTimedOut =
      request && Math.abs(clock.now() - request.sentAt) >= timeoutMs;
    if (hasTimedOut) timeoutCount++;

    if (
      !currentRun ||
      hasTimedOut ||
      (isUrgent && request && request.kind !== 'command')
    ) {
      const run = (currentRun = {});
      void executeRun(run)
        .catch(onFailure)
        .finally(() => endRun(run));
    }
    return new Promise((resolve) => idleListeners.push(resolve));
  };
}
