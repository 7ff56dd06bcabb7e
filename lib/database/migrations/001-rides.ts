/** The profile, finished rides and the active ride. */
export const CREATE_RIDES = `
  CREATE TABLE profiles (
    id TEXT PRIMARY KEY NOT NULL,
    createdAt INTEGER NOT NULL,
    units TEXT,
    riderWeightKg REAL,
    bikeWeightKg REAL NOT NULL,
    bikeType TEXT NOT NULL
  );

  CREATE TABLE rides (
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
    thumbnail TEXT NOT NULL
  );
  -- With the start position here, a search for nearby rides parses no thumbnails.
  CREATE INDEX ridesByStart ON rides (startedAt, id, thumbnail ->> '$[0][0].lat', thumbnail ->> '$[0][0].lon');

  CREATE TABLE rideReports (
    rideId TEXT PRIMARY KEY NOT NULL REFERENCES rides (id) ON DELETE CASCADE,
    report BLOB NOT NULL
  );

  CREATE TABLE fixBatches (
    rideId TEXT NOT NULL REFERENCES rides (id) ON DELETE CASCADE,
    batchIndex INTEGER NOT NULL,
    data BLOB NOT NULL,
    PRIMARY KEY (rideId, batchIndex)
  );

  CREATE TABLE deletedRides (
    id TEXT PRIMARY KEY NOT NULL,
    deletedAt INTEGER NOT NULL
  );

  CREATE TABLE activeRides (
    id TEXT PRIMARY KEY NOT NULL,
    startedAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    pauses TEXT NOT NULL
  );

  CREATE TABLE activeFixes (
    idx INTEGER PRIMARY KEY NOT NULL,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    altM REAL,
    speedMps REAL,
    accuracyM REAL,
    hr INTEGER,
    cadence INTEGER,
    powerW INTEGER,
    isAfterPause INTEGER NOT NULL,
    receivedAt INTEGER NOT NULL,
    clockOffsetMs INTEGER NOT NULL,
    segmentIndex INTEGER NOT NULL
  );`;
