import { sum } from 'd3-array';

import { findTimeRange } from '@/lib/database/rideDefaults';
import { assertArchiveDepth, assertFileSize } from '@/lib/formats/limits';
import { readRideFileInSteps } from '@/lib/formats/readRideFile';
import { RideFileError } from '@/lib/formats/RideFileError';
import {
  isZip,
  readZipDirectory,
  type ZipEntry,
} from '@/lib/formats/zip/zipDirectory';
import { loadZipEntry, openZipEntry } from '@/lib/formats/zip/zipEntry';
import { describeFailure, ExplainedError } from '@/lib/text/failures';
import { ActivityIndex, isActivityList } from '@/lib/transfer/ActivityIndex';
import { createBufferedSource } from '@/lib/transfer/bufferedSource';
import { getBaseName } from '@/lib/transfer/fileNames';
import {
  addRide,
  addSkippedFile,
  countOutcomes,
  INITIAL_IMPORT_PROGRESS,
} from '@/lib/transfer/importProgress';
import {
  CancellationError,
  type JobControls,
  TransferJob,
} from '@/lib/transfer/TransferJob';
import type {
  ByteSource,
  ImportProgress,
  PickedFile,
  PortableRide,
} from '@/types/files';

const MACOS_METADATA_PATH = /(^|\/)(__MACOSX\/|\._)/;
const ARCHIVE_PATH = /\.zip$/i;
const RIDE_PATH = /\.(gpx|tcx|fit)(\.gz)?$/i;
/** Uploads and downloads sometimes give a ride file one of these extensions. */
const POSSIBLE_RIDE_PATH = /\.(xml|txt|gz)$/i;

const isImportable = ({ path }: ZipEntry) =>
  [ARCHIVE_PATH, RIDE_PATH, POSSIBLE_RIDE_PATH].some((pattern) =>
    pattern.test(path),
  );

/** An account's archive also holds sleep data, settings and notes, which nobody expects to be rides. */
const isUnrelatedEntry = ({ path }: ZipEntry, error: unknown) =>
  error instanceof RideFileError &&
  (error.code === 'notActivity' ||
    (error.code === 'unsupportedFormat' && !RIDE_PATH.test(path)));

class DatabaseError extends ExplainedError {
  constructor(cause: unknown) {
    super('storeRide failed', describeFailure(cause), { cause });
  }
}

/** Imports one ride at a time, each in its own transaction, so an interruption keeps the earlier ones. */
export class ImportJob extends TransferJob<ImportProgress> {
  private readonly activityIndex = new ActivityIndex();

  constructor(
    private readonly storeRide: (ride: PortableRide) => Promise<string | null>,
    controls?: JobControls<ImportProgress>,
  ) {
    super(INITIAL_IMPORT_PROGRESS, controls);
  }

  async importFiles(files: PickedFile[]): Promise<ImportProgress> {
    const result = await this.runTask(() =>
      this.visitWithProgress(files, 1, (file, fraction) =>
        this.importFile(file, fraction).catch((error) =>
          this.skipFile(file.name, error),
        ),
      ),
    );
    for (const file of files) file.release();
    return result;
  }

  /** Divides `totalFraction` of the progress among `items` by size. */
  private async visitWithProgress<Item extends { byteCount: number }>(
    items: Item[],
    totalFraction: number,
    visit: (item: Item, fraction: number) => Promise<void>,
  ): Promise<void> {
    const totalByteCount = sum(items, (item) => item.byteCount) || 1;
    for (const item of items) {
      const fraction = (totalFraction * item.byteCount) / totalByteCount;
      const completedFraction = Math.min(
        1,
        this.progress.completedFraction + fraction,
      );
      await visit(item, fraction);
      this.updateProgress({ completedFraction });
    }
  }

  private async importFile(file: PickedFile, fraction: number): Promise<void> {
    const source = createBufferedSource(file, () => this.yieldIfDue());
    if (!(await isZip(source))) {
      assertFileSize(source.byteCount);
      return this.importRide(
        file.name,
        await source.readRange(0, source.byteCount),
      );
    }
    const outcomeCount = countOutcomes(this.progress);
    await this.importArchive(source, fraction, 1);
    if (countOutcomes(this.progress) === outcomeCount) {
      throw new RideFileError(
        'notActivity',
        'The archive holds no GPX, TCX or FIT activities.',
      );
    }
  }

  private async importArchive(
    archive: ByteSource,
    totalFraction: number,
    depth: number,
  ): Promise<void> {
    assertArchiveDepth(depth);
    const entries = (await readZipDirectory(archive)).filter(
      ({ path }) => !MACOS_METADATA_PATH.test(path),
    );

    for (const entry of entries.filter(({ path }) => isActivityList(path))) {
      try {
        this.activityIndex.addList(
          entry.path,
          await loadZipEntry(archive, entry),
        );
      } catch (error) {
        this.skipFile(entry.path, error);
      }
    }
    await this.visitWithProgress(
      entries.filter(isImportable),
      totalFraction,
      async (entry, fraction) => {
        await this.yieldIfDue();
        try {
          if (ARCHIVE_PATH.test(entry.path)) {
            await this.importArchive(
              await openZipEntry(archive, entry),
              fraction,
              depth + 1,
            );
          } else {
            await this.importRide(
              entry.path,
              await loadZipEntry(archive, entry),
            );
          }
        } catch (error) {
          if (!isUnrelatedEntry(entry, error)) this.skipFile(entry.path, error);
        }
      },
    );
  }

  private async importRide(path: string, bytes: Uint8Array): Promise<void> {
    const activity = this.activityIndex.findByPath(path);
    const ride = await this.runCoroutine(
      readRideFileInSteps(getBaseName(path), bytes, activity?.sport),
    );
    const name =
      activity?.name ??
      this.activityIndex.findNameByStart(findTimeRange(ride.fixes).startedAt) ??
      ride.name;
    const rideId = await this.storeRide({ ...ride, name }).catch((error) => {
      throw error instanceof RideFileError ? error : new DatabaseError(error);
    });
    this.updateProgress(addRide(this.progress, rideId));
  }

  /** Rethrows an error that would also stop every later file. */
  private skipFile(path: string, error: unknown): void {
    if (error instanceof CancellationError || error instanceof DatabaseError)
      throw error;
    const activityName = this.activityIndex.findByPath(path)?.name;
    const fileName = getBaseName(path);
    this.updateProgress(
      addSkippedFile(
        this.progress,
        activityName ? `${activityName} (${fileName})` : fileName,
        error,
      ),
    );
  }
}
