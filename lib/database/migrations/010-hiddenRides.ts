/** A signed-out account's rides that another account has too, kept outside `rides`. */
export const CREATE_HIDDEN_RIDES = `
  CREATE TABLE hiddenRides (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    fixCount INTEGER NOT NULL,
    trimStartIdx INTEGER NOT NULL,
    trimEndIdx INTEGER NOT NULL,
    riderWeightKg REAL,
    bikeWeightKg REAL NOT NULL,
    bikeType TEXT NOT NULL,
    analysisVersion INTEGER,
    summary TEXT NOT NULL,
    thumbnail TEXT NOT NULL,
    eventEntryId TEXT,
    isExcluded INTEGER NOT NULL DEFAULT 0,
    ghostRideId TEXT,
    visibleRideId TEXT NOT NULL
  );
  CREATE INDEX hiddenRidesByStart ON hiddenRides (startedAt);
  CREATE INDEX hiddenRidesByVisibleRide ON hiddenRides (visibleRideId, id);

  CREATE TABLE hiddenRideReports (
    rideId TEXT PRIMARY KEY NOT NULL REFERENCES hiddenRides (id) ON DELETE CASCADE,
    report BLOB NOT NULL
  );

  CREATE TABLE hiddenFixBatches (
    rideId TEXT NOT NULL REFERENCES hiddenRides (id) ON DELETE CASCADE,
    batchIndex INTEGER NOT NULL,
    data BLOB NOT NULL,
    PRIMARY KEY (rideId, batchIndex)
  );

  CREATE TABLE hiddenWorkouts (
    rideId TEXT PRIMARY KEY NOT NULL REFERENCES hiddenRides (id) ON DELETE CASCADE,
    isRecorded INTEGER NOT NULL DEFAULT 0,
    isQueued INTEGER NOT NULL DEFAULT 0,
    attemptCount INTEGER NOT NULL DEFAULT 0,
    version INTEGER NOT NULL DEFAULT 0,
    savedStartIdx INTEGER,
    savedEndIdx INTEGER
  ) WITHOUT ROWID;

  CREATE TABLE distinctRides (
    ownId TEXT NOT NULL REFERENCES rides (id) ON DELETE CASCADE,
    otherId TEXT NOT NULL REFERENCES rides (id) ON DELETE CASCADE,
    PRIMARY KEY (ownId, otherId)
  ) WITHOUT ROWID;
  CREATE INDEX distinctRidesByOther ON distinctRides (otherId);`;
