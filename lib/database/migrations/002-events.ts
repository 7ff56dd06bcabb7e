/** Joined events, their rides and the upload queue. */
export const CREATE_EVENTS = `
  ALTER TABLE rides ADD COLUMN eventEntryId TEXT;
  ALTER TABLE activeRides ADD COLUMN name TEXT;
  ALTER TABLE activeRides ADD COLUMN eventEntryId TEXT;

  CREATE TABLE events (
    code TEXT PRIMARY KEY NOT NULL,
    details TEXT NOT NULL,
    course TEXT NOT NULL
  );

  CREATE TABLE eventEntries (
    id TEXT PRIMARY KEY NOT NULL,
    eventCode TEXT NOT NULL UNIQUE REFERENCES events (code) ON DELETE CASCADE,
    entry TEXT NOT NULL,
    state TEXT NOT NULL,
    pendingRevokeId TEXT,
    pendingModeChange TEXT,
    isTeamRefused INTEGER NOT NULL,
    sharedLink TEXT,
    viewerCount INTEGER,
    polledAt INTEGER
  );

  CREATE TABLE eventRides (
    sequence INTEGER PRIMARY KEY NOT NULL,
    rideId TEXT NOT NULL UNIQUE,
    entryId TEXT NOT NULL REFERENCES eventEntries (id) ON DELETE CASCADE,
    startedAt INTEGER NOT NULL,
    state TEXT NOT NULL,
    resumeDistanceM REAL,
    checkpoint TEXT,
    lastPosition TEXT,
    endReason TEXT,
    notifiedDistanceM REAL NOT NULL,
    feedReceipt TEXT
  );

  CREATE TABLE queuedPositions (
    rideId TEXT NOT NULL REFERENCES eventRides (rideId) ON DELETE CASCADE,
    positionIndex INTEGER NOT NULL,
    position TEXT NOT NULL,
    PRIMARY KEY (rideId, positionIndex)
  );`;
