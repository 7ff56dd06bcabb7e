import type { Database } from '@/lib/database/database';
import { ExplainedError } from '@/lib/text/failures';
import { ExportJob, type ExportOptions } from '@/lib/transfer/ExportJob';
import {
  createRideFile,
  type RideExportRequest,
} from '@/lib/transfer/exportRide';
import { ExportStorage } from '@/lib/transfer/ExportStorage';
import { formatLocalDate } from '@/lib/transfer/fileNames';
import { ImportJob } from '@/lib/transfer/ImportJob';
import { selectExportFingerprint } from '@/lib/transfer/selectExportFingerprint';
import type { JobControls } from '@/lib/transfer/TransferJob';
import type {
  ExportProgress,
  FileAdapters,
  ImportProgress,
  PickedFile,
} from '@/types/files';
import type { Adapters } from '@/types/services';

export interface TransferService {
  /** Never rejects: the result has the status. Releases `files`. */
  importFiles(
    files: PickedFile[],
    controls?: JobControls<ImportProgress>,
  ): Promise<ImportProgress>;
  /** Never rejects. Replaces the archives of the previous export. */
  exportRides(options?: ExportOptions): Promise<ExportProgress>;
  /** Resolves with whether the archive still matches the rides. If not, its export is removed. */
  validateArchive(key: string): Promise<boolean>;
  /** Rejects if the archive no longer matches the rides. */
  shareArchive(key: string): Promise<void>;
  shareRide(request: RideExportRequest): Promise<void>;
  removeExportedFiles(): void;
}

export function createTransferService(
  database: Database,
  adapters: FileAdapters & Pick<Adapters, 'clock' | 'createId'>,
): TransferService {
  const { clock, createId, mediaStore, fileSharer } = adapters;
  // A file stays until the next export, since the receiving app may read it after the share sheet closes.
  const archiveStorage = new ExportStorage(mediaStore, createId);
  const rideStorage = new ExportStorage(mediaStore, createId);
  let exportJob: ExportJob | undefined;

  async function validateArchive(key: string): Promise<boolean> {
    const fingerprint = await database.runTransaction(selectExportFingerprint);
    if (archiveStorage.hasFile(key) && fingerprint !== exportJob?.fingerprint)
      archiveStorage.removeFiles();
    return archiveStorage.hasFile(key);
  }

  return {
    importFiles: (files, controls) =>
      new ImportJob(database, adapters, controls).importFiles(files),

    exportRides(options) {
      const date = formatLocalDate(
        clock.now(),
        clock.getUtcOffsetMinutes(clock.now()),
      );
      exportJob = new ExportJob(
        database,
        archiveStorage,
        `wheelwake-${date}`,
        options,
      );
      return exportJob.exportRides();
    },

    validateArchive,

    async shareArchive(key) {
      if (!(await validateArchive(key))) {
        throw new ExplainedError(
          `Archive ${key} is outdated`,
          'Your rides have changed since this export. Export them again.',
        );
      }
      await fileSharer.shareFile(key, 'application/zip');
    },

    async shareRide(request) {
      rideStorage.removeFiles();
      const { fileName, bytes } = await createRideFile(database, request);
      await fileSharer.shareFile(
        await rideStorage.putFile(fileName, bytes),
        'application/gpx+xml',
      );
    },

    removeExportedFiles() {
      archiveStorage.removeFiles();
      rideStorage.removeFiles();
    },
  };
}
