import { Mutex } from 'async-mutex';
import { eq } from 'drizzle-orm';

import { createEmitter } from '@/lib/async/emitter';
import type { Database } from '@/lib/database/database';
import { logTasks } from '@/lib/database/schema';
import { deriveBestEfforts, updatePbFlags } from '@/lib/log/deriveBestEfforts';
import { deriveSegments } from '@/lib/log/deriveSegments';
import {
  isCoveredByTask,
  isPending,
  queueRidesOnVersionChange,
  selectNextTask,
  STAGES,
  type LogTask,
} from '@/lib/log/taskQueue';
import type { LogProgress } from '@/types/log';

/** After this much work, the transaction commits, so that the screens and the recorder can use the database. */
const BATCH_DURATION_MS = 80;
/** A shorter update publishes no progress, so that the screen does not flicker. */
const PROGRESS_INTERVAL_MS = 400;

/** Works through the stored task queue. A kill loses one batch at most, which the next update repeats. */
export interface LogUpdater {
  /** Resolves once the derived rows are current, except for failures, which `subscribe` reports. Never rejects. */
  updateLog(): Promise<void>;
  /** `listener` runs during a long update, and with `pendingTaskCount` 0 at the end of every update. */
  subscribe(listener: (progress: LogProgress) => void): () => void;
}

const hasFailed = eq(logTasks.hasFailed, true);
const logFailure = (error: unknown) => console.warn('Log update:', error);

export function createLogUpdater({ runTransaction }: Database): LogUpdater {
  const mutex = new Mutex();
  const progress = createEmitter<LogProgress>();

  /** Resolves with the number of tasks that it ended, which is 0 only for an empty queue. */
  async function runBatch(): Promise<number> {
    let runningTask: LogTask | undefined;
    try {
      return await runTransaction(async (tx) => {
        const deadline = performance.now() + BATCH_DURATION_MS;
        let next = await selectNextTask(tx);
        let taskCount = 0;
        while (next && (taskCount === 0 || performance.now() < deadline)) {
          runningTask = next.task;
          const deriveRows =
            runningTask.stage === STAGES.bestEfforts
              ? deriveBestEfforts
              : deriveSegments;
          await deriveRows(tx, next.ride);
          await tx.delete(logTasks).where(isCoveredByTask(runningTask));
          runningTask = undefined;
          taskCount++;
          next = await selectNextTask(tx);
        }
        if (next?.task.stage !== STAGES.bestEfforts) await updatePbFlags(tx);
        return taskCount;
      });
    } catch (error) {
      if (!runningTask) throw error;
      // One unreadable ride must not hold up the others.
      const isFailedTask = isCoveredByTask(runningTask);
      await runTransaction(async (tx) =>
        tx.update(logTasks).set({ hasFailed: true }).where(isFailedTask),
      );
      logFailure(error);
      return 1;
    }
  }

  /** Resolves with whether a task failed. */
  async function drainQueue(): Promise<boolean> {
    await runTransaction(async (tx) => {
      await queueRidesOnVersionChange(tx);
      if (await tx.$count(logTasks, hasFailed))
        await tx.update(logTasks).set({ hasFailed: false }).where(hasFailed);
    });
    let completedTaskCount = 0;
    let publishedAt = performance.now();
    for (;;) {
      const taskCount = await runBatch();
      if (taskCount === 0)
        return runTransaction(
          async (tx) => (await tx.$count(logTasks, hasFailed)) > 0,
        );
      completedTaskCount += taskCount;
      if (performance.now() - publishedAt >= PROGRESS_INTERVAL_MS) {
        const pendingTaskCount = await runTransaction(async (tx) =>
          tx.$count(logTasks, isPending),
        );
        progress.emit({
          completedTaskCount,
          pendingTaskCount,
          hasFailure: false,
        });
        publishedAt = performance.now();
      }
      await new Promise((resolve) => setTimeout(resolve));
    }
  }

  return {
    updateLog: () =>
      mutex.runExclusive(async () => {
        const hasFailure = await drainQueue().catch((error) => {
          logFailure(error);
          return true;
        });
        progress.emit({
          completedTaskCount: 0,
          pendingTaskCount: 0,
          hasFailure,
        });
      }),

    subscribe: progress.subscribe,
  };
}
