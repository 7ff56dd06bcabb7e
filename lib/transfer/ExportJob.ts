import { sum } from 'd3-array';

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
import { MANIFEST_FILE_NAME, selectManifest } from '@/lib/transfer/manifest';
import { selectExportFingerprint } from '@/lib/transfer/selectExportFingerprint';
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

const INITIAL_EXPORT_PROGRESS: ExportProgress = {
  ...INITIAL_PROGRESS,
  exportedCount: 0,
  archives: [],
  unreadableRideNames: [],
};

/** Writes every ride as GPX into ZIP archives, newest first. */
export class ExportJob extends TransferJob<ExportProgress> {
  /** Of the rides that the archives hold. */
  fingerprint: string | undefined;
  private deduplicateStem = createStemDeduplicator();
  private archives: ExportedArchive[] = [];
  /** In every archive, so that each is usable alone. */
  private commonFiles: DeflatedFile[] = [];
  private pendingFiles: DeflatedFile[] = [];
  private pendingByteCount = 0;

  constructor(
    database: Database,
    private readonly storage: ExportStorage,
    private readonly archiveStem: string,
    private readonly options: ExportOptions = {},
  ) {
    super(database, INITIAL_EXPORT_PROGRESS, options);
  }

  /** Starts again if the rides change meanwhile. */
  async exportRides(): Promise<ExportProgress> {
    const result = await this.runTask(async () => {
      for (;;) {
        const fingerprint = await this.database.runTransaction(
          selectExportFingerprint,
        );
        if (fingerprint === this.fingerprint) break;
        this.fingerprint = fingerprint;
        this.discardArchives();
        await this.writeArchives();
      }
      if (this.progress.exportedCount === 0)
        throw new Error('exportedCount (0) must be >= 1');
      this.updateProgress({ archives: this.archives });
    });
    // Part of a history could be mistaken for all of it.
    if (result.status !== 'completed') this.storage.removeFiles();
    return result;
  }

  private discardArchives(): void {
    this.storage.removeFiles();
    this.archives = [];
    this.deduplicateStem = createStemDeduplicator();
    this.updateProgress(INITIAL_EXPORT_PROGRESS);
  }

  private async writeArchives(): Promise<void> {
    const { runTransaction } = this.database;
    const selectNextRide = async (before?: RideRow) =>
      (
        await runTransaction((tx) => selectRidePage(tx, { limit: 1, before }))
      ).at(0);

    const manifest = await runTransaction(selectManifest);
    this.commonFiles = manifest
      ? [
          await this.compressFile(MANIFEST_FILE_NAME, [
            new TextEncoder().encode(JSON.stringify(manifest)),
          ]),
        ]
      : [];
    const rideCount = await runTransaction(async (tx) => tx.$count(rides));
    for (
      let row = await selectNextRide();
      row;
      row = await selectNextRide(row)
    ) {
      await this.addRide(row);
      this.updateProgress({
        completedFraction: Math.min(1, this.progress.exportedCount / rideCount),
      });
    }
    await this.flushArchive();
  }

  private async compressFile(fileName: string, content: Iterable<Uint8Array>) {
    const file = await runInSlices(
      this.database,
      deflateFile(fileName, content),
    );
    await this.yieldIfDue();
    return file;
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
    const file = await this.compressFile(fileName, writeGpx(ride));
    const byteCount = countArchivedBytes(file);
    if (
      sum(this.commonFiles, countArchivedBytes) +
        this.pendingByteCount +
        byteCount >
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
    const bytes = writeZip([...this.pendingFiles, ...this.commonFiles]);
    this.pendingFiles = [];
    this.pendingByteCount = 0;
    const key = await this.storage.putFile(
      `${this.archiveStem}-part-${this.archives.length + 1}.zip`,
      bytes,
    );
    this.archives.push({ key, byteCount: bytes.length, rideCount });
  }
}
