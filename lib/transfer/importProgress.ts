import { RideFileError } from '@/lib/formats/RideFileError';
import { INITIAL_PROGRESS } from '@/lib/transfer/TransferJob';
import type { ImportProgress, SkippedGroup } from '@/types/files';

const MAX_LISTED_FILE_COUNT = 100;

export const INITIAL_IMPORT_PROGRESS: ImportProgress = {
  ...INITIAL_PROGRESS,
  importedCount: 0,
  duplicateCount: 0,
  skippedCount: 0,
  lastRideId: null,
  skippedGroups: [],
};

export const countOutcomes = (progress: ImportProgress) =>
  progress.importedCount + progress.duplicateCount + progress.skippedCount;

/** `rideId` is null for a duplicate. */
export function addRide(
  progress: ImportProgress,
  rideId: string | null,
): Partial<ImportProgress> {
  if (rideId === null) return { duplicateCount: progress.duplicateCount + 1 };
  return {
    importedCount: progress.importedCount + 1,
    lastRideId: rideId,
  };
}

export function addSkippedFile(
  { skippedCount, skippedGroups }: ImportProgress,
  name: string,
  error: unknown,
): Partial<ImportProgress> {
  const { code, message } =
    error instanceof RideFileError
      ? error
      : ({
          code: 'unreadable',
          message:
            'The file could not be read. If it is in cloud storage, download it first.',
        } as const);
  const previous = skippedGroups.find((group) => group.reason === code);
  const next: SkippedGroup = {
    reason: code,
    fileCount: (previous?.fileCount ?? 0) + 1,
    files: [...(previous?.files ?? []), { name, message }].slice(
      0,
      MAX_LISTED_FILE_COUNT,
    ),
  };
  return {
    skippedCount: skippedCount + 1,
    skippedGroups: previous
      ? skippedGroups.map((group) => (group === previous ? next : group))
      : [...skippedGroups, next],
  };
}
