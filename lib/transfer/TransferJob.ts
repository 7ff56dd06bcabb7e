import type { Coroutine } from '@/lib/analysis/coroutine';
import { describeFailure } from '@/lib/text/failures';
import type { TransferProgress } from '@/types/files';

/** After this much work, the screen and the recorder get a turn. */
const TIME_SLICE_MS = 30;
const PROGRESS_INTERVAL_MS = 200;

export interface JobControls<Progress> {
  isCancelled?(): boolean;
  /** Runs at the start, at intervals and with the result. */
  onProgress?(progress: Progress): void;
}

export const INITIAL_PROGRESS: TransferProgress = {
  status: 'running',
  completedFraction: 0,
  failureMessage: null,
};

export class CancellationError extends Error {}

/** Time slicing, cancellation and progress for an import or an export. */
export class TransferJob<Progress extends TransferProgress> {
  private resumedAt = performance.now();
  private publishedAt = 0;

  constructor(
    public progress: Progress,
    private readonly controls: JobControls<Progress> = {},
  ) {}

  /** Resolves with the final progress. Never rejects. */
  async runTask(task: () => Promise<void>): Promise<Progress> {
    this.publishProgress();
    try {
      await task();
      this.updateProgress({ status: 'completed', completedFraction: 1 });
    } catch (error) {
      this.updateProgress(
        this.controls.isCancelled?.()
          ? { status: 'cancelled' }
          : { status: 'failed', failureMessage: describeFailure(error) },
      );
    }
    this.publishProgress();
    return this.progress;
  }

  updateProgress(changes: Partial<Progress> | Partial<TransferProgress>): void {
    this.progress = { ...this.progress, ...changes };
  }

  /** Yields to the event loop if the time slice has ended. Throws `CancellationError` if cancelled. */
  async yieldIfDue(): Promise<void> {
    if (performance.now() - this.resumedAt >= TIME_SLICE_MS) {
      if (performance.now() - this.publishedAt >= PROGRESS_INTERVAL_MS)
        this.publishProgress();
      await new Promise((resolve) => setTimeout(resolve));
      this.resumedAt = performance.now();
    }
    if (this.controls.isCancelled?.()) throw new CancellationError();
  }

  async runCoroutine<Result>(coroutine: Coroutine<Result>): Promise<Result> {
    for (;;) {
      const step = coroutine.next();
      await this.yieldIfDue();
      if (step.done) return step.value;
    }
  }

  private publishProgress(): void {
    this.controls.onProgress?.(this.progress);
    this.publishedAt = performance.now();
  }
}
