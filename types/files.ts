import type { RideFileErrorCode } from '@/lib/formats/RideFileError';
import type { RiderSetup } from '@/types/profile';
import type { TrimRange } from '@/types/report';
import type { RideFile } from '@/types/track';

/** Bytes that may be too many to load at once. */
export interface ByteSource {
  byteCount: number;
  /** The range must lie within `byteCount`. Calls must not overlap in time. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export interface PickedFile extends ByteSource {
  name: string;
  /** Deletes the system's temporary copy, if it made one. Never throws. */
  release(): void;
}

export interface FilePicker {
  /** Empty if the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
}

/** A key is a relative path. Its last segment is the file name that other apps see. */
export interface MediaStore {
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Uint8Array | null>;
  /** Does nothing for an unknown key. */
  remove(key: string): Promise<void>;
}

export interface FileSharer {
  /** Opens the system share sheet for a file of the `MediaStore`. */
  shareFile(key: string, mimeType: string): Promise<void>;
}

export interface FileAdapters {
  filePicker: FilePicker;
  mediaStore: MediaStore;
  fileSharer: FileSharer;
}

/** What a file can say of a ride besides its track. */
export interface RideSettings {
  setup?: RiderSetup;
  trimRange?: TrimRange;
  isExcluded?: boolean;
}

export type PortableRide = RideFile & RideSettings;

export interface TransferProgress {
  status: 'running' | 'completed' | 'cancelled' | 'failed';
  /** From 0 to 1. */
  completedFraction: number;
  failureMessage: string | null;
}

export type SkipReason = RideFileErrorCode | 'unreadable';

export interface SkippedGroup {
  reason: SkipReason;
  fileCount: number;
  /** The first files only. */
  files: { name: string; message: string }[];
}

export interface ImportProgress extends TransferProgress {
  importedCount: number;
  duplicateCount: number;
  skippedCount: number;
  lastRideId: string | null;
  skippedGroups: SkippedGroup[];
}

export interface ExportedArchive {
  key: string;
  byteCount: number;
  rideCount: number;
}

export interface ExportProgress extends TransferProgress {
  exportedCount: number;
  /** Empty unless the export is complete. */
  archives: ExportedArchive[];
  unreadableRideNames: string[];
}
