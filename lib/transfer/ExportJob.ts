import type { Database } from '@/lib/database/database';
import { selectRidePage } from '@/lib/database/finishedRides';
import { runInSlices } from '@/lib/database/runInSlices';
import { rides, type RideRow } from '@/lib/database/schema';
import { writeGpx } from '@/lib/formats/writeGpx';
import {
  deflateFile,
  type DeflatedFile,
  countArchivedBytes,
  writeZip,
} from '@/lib/formats/zip/writeZip';
import { loadPortableRide } from '@/lib/transfer/exportRide';
import type { ExportStorage } from '@/lib/transfer/ExportStorage';
import {
  createStemDeduplicator,
  getRideFileStem,
} from '@/lib/transfer/fileNames';
import {
  INITIAL_PROGRESS,
  type JobControls,
  TransferJob,
} from '@/lib/transfer/TransferJob';
import type { ExportedArchive, ExportProgress } from '@/types/files';

/** `MediaStore.put` takes a whole file, so this bounds the memory of an export too. */
const MAX_ARCHIVE_BYTES = 20e6;

export interface ExportOptions extends JobControls<ExportProgress> {
  /** A single larger ride gets an archive of its own. */
  maxArchiveBytes?: number;
}

/** Writes every ride as GPX into ZIP archives, newest first. */
export class ExportJob extends TransferJob<ExportProgress> {
  private readonly deduplicateStem = createStemDeduplicator();
  private readonly archives: ExportedArchive[] = [];
  private pendingFiles: DeflatedFile[] = [];
  private pendingByteCount = 0;

  constructor(
    database: Database,
    private readonly storage: ExportStorage,
    private readonly archiveStem: string,
    private readonly options: ExportOptions = {},
  ) {
    super(
      database,
      {
        ...INITIAL_PROGRESS,
        exportedCount: 0,
        archives: [],
        unreadableRideNames: [],
      },
      options,
    );
  }

  async exportRides(): Promise<ExportProgress> {
    const { runTransaction } = this.database;
    const selectNextRide = async (before?: RideRow) =>
      (
        await runTransaction((tx) => selectRidePage(tx, { limit: 1, before }))
      ).at(0);

    const result = await this.runTask(async () => {
      const rideCount = await runTransaction(async (tx) => tx.$count(rides));
      for (
        let row = await selectNextRide();
        row;
        row = await selectNextRide(row)
      ) {
        await this.addRide(row);
        this.updateProgress({
          completedFraction: Math.min(
            1,
            this.progress.exportedCount / rideCount,
          ),
        });
      }
      if (this.progress.exportedCount === 0)
        throw new Error(`None of ${rideCount} rides was readable`);
      await this.flushArchive();
      this.updateProgress({ archives: this.archives });
    });
    // Part of a history could be mistaken for all of it.
    if (result.status !== 'completed') this.storage.removeFiles();
    return result;
  }

  private async addRide(row: RideRow): Promise<void> {
    const ride = await this.database
      .runTransaction((tx) => loadPortableRide(tx, row))
      .catch(() => null);
    if (!ride) {
      // One damaged ride must not keep a rider from leaving with the others.
      this.updateProgress({
        unreadableRideNames: [...this.progress.unreadableRideNames, row.name],
      });
      return;
    }
    const fileName = `${this.deduplicateStem(getRideFileStem(row))}.gpx`;
    const file = await runInSlices(
      this.database,
      deflateFile(fileName, writeGpx(ride)),
    );
    await this.yieldIfDue();
    const byteCount = countArchivedBytes(file);
    if (
      this.pendingByteCount + byteCount >
      (this.options.maxArchiveBytes ?? MAX_ARCHIVE_BYTES)
    )
      await this.flushArchive();
    this.pendingFiles.push(file);
    this.pendingByteCount += byteCount;
    this.updateProgress({ exportedCount: this.progress.exportedCount + 1 });
  }

  private async flushArchive(): Promise<void> {
    const rideCount = this.pendingFiles.length;
    if (rideCount === 0) return;
    const bytes = writeZip(this.pendingFiles);
    this.pendingFiles = [];
    this.pendingByteCount = 0;
    const key = await this.storage.putFile(
      `${this.archiveStem}-part-${this.archives.length + 1}.zip`,
      bytes,
    );
    this.archives.push({ key, byteCount: bytes.length, rideCount });
  }
}
