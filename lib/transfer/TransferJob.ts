import type { Database } from '@/lib/database/database';
import { createTimeSlicer } from '@/lib/database/runInSlices';
import { describeFailure, ExplainedError } from '@/lib/text/failures';
import type { TransferProgress } from '@/types/files';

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

export class DatabaseError extends ExplainedError {
  constructor(cause: unknown) {
    super('runTransaction failed', describeFailure(cause), { cause });
  }
}

/** Time slicing, cancellation and progress for an import or an export. */
export class TransferJob<Progress extends TransferProgress> {
  private readonly yieldThreadIfDue: ReturnType<typeof createTimeSlicer>;
  private publishedAt = 0;

  constructor(
    protected readonly database: Database,
    public progress: Progress,
    private readonly controls: JobControls<Progress> = {},
  ) {
    this.yieldThreadIfDue = createTimeSlicer(database);
  }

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
  readonly yieldIfDue = async (): Promise<void> => {
    if (performance.now() - this.publishedAt >= PROGRESS_INTERVAL_MS)
      this.publishProgress();
    await this.yieldThreadIfDue()?.catch((error) => {
      throw new DatabaseError(error);
    });
    if (this.controls.isCancelled?.()) throw new CancellationError();
  };

  private publishProgress(): void {
    this.controls.onProgress?.(this.progress);
    this.publishedAt = performance.now();
  }
}
