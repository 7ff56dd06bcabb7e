/** Triggers queue a ride in the transaction that finishes or trims it, so a kill cannot lose the save. */
export const CREATE_HEALTH = `
  CREATE TABLE healthSettings (
    isAutoSaveEnabled INTEGER NOT NULL,
    accessProblem TEXT,
    lastRecordedRideId TEXT
  );
  INSERT INTO healthSettings (isAutoSaveEnabled) VALUES (0);

  CREATE TABLE healthWorkouts (
    rideId TEXT PRIMARY KEY NOT NULL REFERENCES rides (id) ON DELETE CASCADE,
    isRecorded INTEGER NOT NULL DEFAULT 0,
    isQueued INTEGER NOT NULL DEFAULT 0,
    attemptCount INTEGER NOT NULL DEFAULT 0,
    version INTEGER NOT NULL DEFAULT 0,
    savedStartIdx INTEGER,
    savedEndIdx INTEGER
  ) WITHOUT ROWID;
  CREATE INDEX healthWorkoutsByQueueState ON healthWorkouts (isQueued);

  -- A finish deletes the active ride before it inserts the finished one.
  CREATE TRIGGER storeRecordedRideId AFTER DELETE ON activeRides BEGIN
    UPDATE healthSettings SET lastRecordedRideId = old.id;
  END;

  CREATE TRIGGER queueRecordedWorkout AFTER INSERT ON rides BEGIN
    INSERT INTO healthWorkouts (rideId, isRecorded, isQueued)
      SELECT new.id, 1, isAutoSaveEnabled FROM healthSettings WHERE lastRecordedRideId = new.id;
    UPDATE healthSettings SET lastRecordedRideId = NULL WHERE lastRecordedRideId = new.id;
  END;

  CREATE TRIGGER queueTrimmedWorkout AFTER UPDATE OF trimStartIdx, trimEndIdx ON rides
  WHEN new.trimStartIdx <> old.trimStartIdx OR new.trimEndIdx <> old.trimEndIdx BEGIN
    UPDATE healthWorkouts SET isQueued = (SELECT isAutoSaveEnabled FROM healthSettings)
      WHERE rideId = new.id AND isRecorded AND version > 0;
  END;`;
