export type BackupState =
  /** No `bindAccount` since the launch, or stopped since. */
  | 'stopped'
  | 'syncing'
  /** The last sync ran to its end. The counts say whether anything was refused. */
  | 'idle'
  /** Offline, or the server is slow or down. Retried with backoff. */
  | 'unreachable'
  /** The server refused a read. Retried with backoff. */
  | 'refused'
  /** Any other failure, such as a full disk. Retried with backoff. */
  | 'failed'
  /** Firebase Auth no longer has the bound user on this phone. */
  | 'unauthenticated'
  /** The server no longer has the account. Nothing is uploaded. */
  | 'accountDeleted';

/** Each finished ride on the phone is in exactly one of the first four counts. */
export interface BackupCounts {
  /** The server has the ride, all of its fixes and every edit. */
  backedUpRideCount: number;
  waitingRideCount: number;
  refusedRideCount: number;
  /** Kept at the sign-out of another account, and never uploaded to this one. */
  otherAccountRideCount: number;
  /** Deletions, climb names and the profile, where the server does not have them yet. */
  otherChangeCount: number;
  /** Rides on the server that are still to be downloaded. */
  pendingDownloadCount: number;
  /** Rides and climbs on the server that this version of the app cannot read. */
  unreadableCount: number;
}

export interface BackupStatus extends BackupCounts {
  /** The bound account, which is stored. Null for a guest. */
  uid: string | null;
  state: BackupState;
  /** Null when `pendingDownloadCount` is 0. */
  restoreProgress: { restoredCount: number; totalCount: number } | null;
  /** The phone's clock at the end of the last complete sync. Null before the first. */
  lastSyncedAt: number | null;
}

export interface BackupEvent {
  /** Rides, climbs or the profile were written, so cached reads are outdated. */
  hasChangedLocalData: boolean;
}

export interface BackupService {
  /**
   * Stores `uid` as the phone's account, gives it the guest's rides and starts a sync, which it does not await.
   * Call it after sign-in and at each launch: until then, nothing is sent.
   * It also gets the rides kept from a deleted account that had the same `subject`.
   */
  bindAccount(uid: string, subject?: string): Promise<void>;
  /** Stops syncing. Kept rides still belong to the account. Otherwise its rides, climbs and profile leave the phone. */
  unbindAccount(options: { shouldKeepRides: boolean }): Promise<void>;
  /** Stops syncing, unbinds, and erases every finished ride, climb and event, and the profile. The server is not told. */
  eraseLocalData(): Promise<void>;
  /** No further request is sent and no reply is stored until the next `bindAccount`. */
  stopSync(): void;
  /** Resolves after a sync that began after the call, and retries what was refused. It never rejects. */
  syncNow(): Promise<void>;
  /** Syncs after each change, on reconnecting and after a failure, until the returned function is called. */
  startAutoSync(): () => void;
  /** Tells automatic sync that a transaction may have stored a change. */
  scheduleChangeCheck(): void;
  getState(): BackupState;
  /** Reads the database, so it is true even when stopped or offline. */
  getStatus(): Promise<BackupStatus>;
  /** `listener` runs whenever the status may have changed. */
  subscribe(listener: (event: BackupEvent) => void): () => void;
}

export type RecordKind = 'profile' | 'ride' | 'climb';

/** The latest commit of an account's backup. */
export interface BackupHead {
  /** Differs if the backup was erased and created again. */
  profileId: string;
  revision: number;
  /** Newest first. A phone that lost a reply learns here that its commit was applied. */
  recentCommitIds: string[];
}

export interface ServerTime {
  seconds: number;
  nanoseconds: number;
}

/** The last change that was read. Without `id`, every change at `time` was. */
export interface ChangeCursor {
  time: ServerTime;
  id?: string;
}

export type ChangeStream = 'deletions' | 'rides' | 'climbs';

export type ChangeCursors = Partial<Record<ChangeStream, ChangeCursor>>;

export type DocumentFields = Record<string, unknown>;

/** One record's part of a commit. */
export type BackupWrite =
  | { kind: 'deletion'; id: string; batchCount: number }
  | {
      kind: RecordKind;
      id: string;
      fields: DocumentFields;
      /** Empty except in a ride's first upload. */
      batches: Uint8Array[];
    };
