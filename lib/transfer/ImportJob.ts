import { sum } from 'd3-array';

import type { Database, Transaction } from '@/lib/database/database';
import { findTimeRange } from '@/lib/database/rideDefaults';
import { assertArchiveDepth } from '@/lib/formats/limits';
import { createRideParser } from '@/lib/formats/readRideFile';
import { RideFileError } from '@/lib/formats/RideFileError';
import { parseSource, type StreamParser } from '@/lib/formats/streamParser';
import {
  isZip,
  readZipDirectory,
  type ZipEntry,
} from '@/lib/formats/zip/zipDirectory';
import {
  loadZipEntry,
  openZipEntry,
  parseZipEntry,
} from '@/lib/formats/zip/zipEntry';
import { ActivityIndex, isActivityList } from '@/lib/transfer/ActivityIndex';
import { createBufferedSource } from '@/lib/transfer/bufferedSource';
import { getBaseName } from '@/lib/transfer/fileNames';
import {
  addRide,
  addSkippedFile,
  countOutcomes,
  INITIAL_IMPORT_PROGRESS,
} from '@/lib/transfer/importProgress';
import { insertImportedRide } from '@/lib/transfer/insertImportedRide';
import {
  applyManifest,
  MANIFEST_FILE_NAME,
  parseManifest,
} from '@/lib/transfer/manifest';
import {
  CancellationError,
  DatabaseError,
  type JobControls,
  TransferJob,
} from '@/lib/transfer/TransferJob';
import type {
  ByteSource,
  ImportProgress,
  PickedFile,
  PortableRide,
} from '@/types/files';
import type { Adapters } from '@/types/services';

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

/** Imports one ride at a time, each in its own transaction, so an interruption keeps the earlier ones. */
export class ImportJob extends TransferJob<ImportProgress> {
  private readonly activityIndex = new ActivityIndex();

  constructor(
    database: Database,
    private readonly adapters: Pick<Adapters, 'clock' | 'createId'>,
    controls?: JobControls<ImportProgress>,
  ) {
    super(database, INITIAL_IMPORT_PROGRESS, controls);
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
    const source = createBufferedSource(file, this.yieldIfDue);
    if (!(await isZip(source))) {
      return this.importRide(file.name, (parser) =>
        parseSource(source, parser, this.yieldIfDue),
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
            await this.importRide(entry.path, (parser) =>
              parseZipEntry(archive, entry, parser, this.yieldIfDue),
            );
          }
        } catch (error) {
          if (!isUnrelatedEntry(entry, error)) this.skipFile(entry.path, error);
        }
      },
    );
    // After the rides, which its ghost links refer to.
    for (const entry of entries) {
      if (getBaseName(entry.path) === MANIFEST_FILE_NAME)
        await this.importManifest(archive, entry);
    }
  }

  private async importManifest(archive: ByteSource, entry: ZipEntry) {
    try {
      const manifest = parseManifest(await loadZipEntry(archive, entry));
      await this.runTransaction((tx) =>
        applyManifest(tx, manifest, this.adapters.createId),
      );
    } catch (error) {
      this.skipFile(entry.path, error);
    }
  }

  private async importRide(
    path: string,
    parseFile: (parser: StreamParser<PortableRide>) => Promise<PortableRide>,
  ): Promise<void> {
    const activity = this.activityIndex.findByPath(path);
    const ride = await parseFile(createRideParser(activity?.sport));
    const name =
      activity?.name ??
      this.activityIndex.findNameByStart(findTimeRange(ride.fixes).startedAt) ??
      ride.name;
    const rideId = await this.runTransaction((tx) =>
      insertImportedRide(tx, { ...ride, name }, this.adapters),
    );
    this.updateProgress(addRide(this.progress, rideId));
  }

  private runTransaction<T>(operation: (tx: Transaction) => Promise<T>) {
    return this.database.runTransaction(operation).catch((error) => {
      throw error instanceof RideFileError ? error : new DatabaseError(error);
    });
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
