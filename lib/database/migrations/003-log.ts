/**
 * The training log. Its triggers delete derived rows and queue their recomputation in the statement that
 * invalidates them, whichever code writes the ride. Task stages: 0 best efforts, 1 segments.
 */
export const CREATE_LOG = `
  ALTER TABLE rides ADD COLUMN isExcluded INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX ridesByName ON rides (name, startedAt, id);

  CREATE TABLE logState (
    analysisVersion INTEGER NOT NULL,
    pbFlagsOutdatedFrom INTEGER
  );
  INSERT INTO logState VALUES (0, NULL);

  CREATE TABLE logTasks (
    rideId TEXT NOT NULL REFERENCES rides (id) ON DELETE CASCADE,
    startedAt INTEGER NOT NULL,
    stage INTEGER NOT NULL,
    hasFailed INTEGER NOT NULL,
    PRIMARY KEY (rideId, stage)
  ) WITHOUT ROWID;
  CREATE INDEX logTasksByPriority ON logTasks (hasFailed, stage, startedAt, rideId);

  CREATE TABLE bestEfforts (
    rideId TEXT NOT NULL REFERENCES rides (id) ON DELETE CASCADE,
    startedAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    avgSpeedMps REAL NOT NULL,
    durationS INTEGER NOT NULL,
    avgPowerW REAL,
    isPb INTEGER NOT NULL,
    PRIMARY KEY (rideId, durationS)
  ) WITHOUT ROWID;
  CREATE INDEX bestEffortsByStart ON bestEfforts (durationS, startedAt, rideId);
  CREATE INDEX bestEffortsByPb ON bestEfforts (durationS, isPb, startedAt, rideId);

  CREATE TABLE rideCells (
    rideId TEXT PRIMARY KEY NOT NULL REFERENCES rides (id) ON DELETE CASCADE,
    cells TEXT NOT NULL
  );

  CREATE TABLE segments (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    sourceRideId TEXT REFERENCES rides (id) ON DELETE CASCADE,
    name TEXT,
    attemptCount INTEGER NOT NULL DEFAULT 0,
    geometry TEXT NOT NULL
  );
  CREATE INDEX segmentsBySource ON segments (sourceRideId);
  CREATE INDEX segmentsByAttemptCount ON segments (kind, attemptCount DESC, id);

  CREATE TABLE segmentViews (
    segmentId TEXT PRIMARY KEY NOT NULL REFERENCES segments (id) ON DELETE CASCADE,
    thumbnail TEXT NOT NULL,
    view BLOB NOT NULL
  );

  CREATE TABLE segmentSamples (
    segmentId TEXT NOT NULL REFERENCES segments (id) ON DELETE CASCADE,
    cell INTEGER NOT NULL
  );
  CREATE INDEX segmentSamplesByCell ON segmentSamples (cell, segmentId);
  CREATE INDEX segmentSamplesBySegment ON segmentSamples (segmentId);

  CREATE TABLE attempts (
    rideId TEXT NOT NULL REFERENCES rides (id) ON DELETE CASCADE,
    startedAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    avgSpeedMps REAL NOT NULL,
    segmentId TEXT NOT NULL REFERENCES segments (id) ON DELETE CASCADE,
    startDistanceM REAL NOT NULL,
    durationS INTEGER NOT NULL,
    isExcluded INTEGER NOT NULL,
    PRIMARY KEY (rideId, segmentId, startDistanceM)
  ) WITHOUT ROWID;
  CREATE INDEX attemptsByDuration ON attempts (segmentId, isExcluded, durationS, startedAt);
  CREATE INDEX attemptsByStart ON attempts (segmentId, isExcluded, startedAt);

  CREATE TRIGGER queueInsertedRide AFTER INSERT ON rides BEGIN
    INSERT INTO logTasks VALUES (new.id, new.startedAt, 0, 0), (new.id, new.startedAt, 1, 0);
  END;

  CREATE TRIGGER invalidateBestEfforts AFTER UPDATE OF analysisVersion, isExcluded ON rides BEGIN
    DELETE FROM bestEfforts WHERE rideId = new.id;
    INSERT INTO logTasks VALUES (new.id, new.startedAt, 0, 0) ON CONFLICT DO UPDATE SET hasFailed = 0;
  END;

  CREATE TRIGGER invalidateAttempts AFTER UPDATE OF trimStartIdx, trimEndIdx ON rides
  WHEN new.trimStartIdx <> old.trimStartIdx OR new.trimEndIdx <> old.trimEndIdx BEGIN
    DELETE FROM attempts WHERE rideId = new.id;
    INSERT INTO logTasks VALUES (new.id, new.startedAt, 1, 0) ON CONFLICT DO UPDATE SET hasFailed = 0;
  END;

  CREATE TRIGGER copyExclusion AFTER UPDATE OF isExcluded ON rides BEGIN
    UPDATE attempts SET isExcluded = new.isExcluded WHERE rideId = new.id;
  END;

  CREATE TRIGGER queueRidesOfDeletedSegment BEFORE DELETE ON segments BEGIN
    INSERT INTO logTasks
      SELECT id, startedAt, 1, 0 FROM rides WHERE id IN (SELECT rideId FROM attempts WHERE segmentId = old.id)
      ON CONFLICT DO NOTHING;
  END;

  CREATE TRIGGER invalidatePbFlagsOnInsert AFTER INSERT ON bestEfforts BEGIN
    UPDATE logState SET pbFlagsOutdatedFrom = min(new.startedAt, ifnull(pbFlagsOutdatedFrom, new.startedAt));
  END;

  CREATE TRIGGER invalidatePbFlagsOnDelete AFTER DELETE ON bestEfforts WHEN old.isPb BEGIN
    UPDATE logState SET pbFlagsOutdatedFrom = min(old.startedAt, ifnull(pbFlagsOutdatedFrom, old.startedAt));
  END;

  CREATE TRIGGER countInsertedAttempt AFTER INSERT ON attempts WHEN NOT new.isExcluded BEGIN
    UPDATE segments SET attemptCount = attemptCount + 1 WHERE id = new.segmentId;
  END;

  CREATE TRIGGER countDeletedAttempt AFTER DELETE ON attempts WHEN NOT old.isExcluded BEGIN
    UPDATE segments SET attemptCount = attemptCount - 1 WHERE id = old.segmentId;
  END;

  CREATE TRIGGER countExcludedAttempt AFTER UPDATE OF isExcluded ON attempts BEGIN
    UPDATE segments SET attemptCount = attemptCount + old.isExcluded - new.isExcluded WHERE id = new.segmentId;
  END;`;
