const markChange = (recordId: string, field: string, condition: string) => `
    INSERT OR REPLACE INTO backupChanges (recordId, field) SELECT ${recordId}, '${field}' WHERE ${condition};`;

const markChangedFields = (recordId: string, fields: string[]) =>
  fields
    .map((field) =>
      markChange(recordId, field, `new.${field} IS NOT old.${field}`),
    )
    .join('');

const SETUP_FIELDS = ['riderWeightKg', 'bikeWeightKg', 'bikeType'];
const BOUND_UID = '(SELECT uid FROM backupAccounts WHERE isBound)';
// Both ends of a trim change together, because ends from two phones might cross.
const IS_TRIM_CHANGED =
  'new.trimStartIdx <> old.trimStartIdx OR new.trimEndIdx <> old.trimEndIdx';

/** What is backed up, and to which account. Triggers mark each change in the statement that makes it. */
export const CREATE_BACKUP = `
  CREATE TABLE backupAccounts (
    uid TEXT PRIMARY KEY NOT NULL,
    subject TEXT,
    isBound INTEGER NOT NULL,
    isDeleted INTEGER NOT NULL DEFAULT 0,
    head TEXT,
    cursors TEXT NOT NULL,
    lastSyncedAt INTEGER
  );

  CREATE TABLE backupRecords (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    ownerUid TEXT,
    startedAt INTEGER,
    fixCount INTEGER NOT NULL DEFAULT 0,
    isOnServer INTEGER NOT NULL DEFAULT 0,
    isRefused INTEGER NOT NULL DEFAULT 0,
    downloadState TEXT
  ) WITHOUT ROWID;
  CREATE INDEX backupRecordsByDownloadState ON backupRecords (downloadState, startedAt);
  CREATE INDEX ridesWithoutWeight ON rides (riderWeightKg) WHERE riderWeightKg IS NULL;

  CREATE TABLE backupChanges (
    recordId TEXT NOT NULL REFERENCES backupRecords (id) ON DELETE CASCADE,
    field TEXT NOT NULL,
    commitId TEXT,
    PRIMARY KEY (recordId, field)
  ) WITHOUT ROWID;

  CREATE TRIGGER markNewRecord AFTER INSERT ON backupRecords WHEN NOT new.isOnServer BEGIN
    INSERT INTO backupChanges (recordId, field) VALUES (new.id, 'id');
  END;

  CREATE TRIGGER retryChangedRecord AFTER INSERT ON backupChanges BEGIN
    UPDATE backupRecords SET isRefused = 0 WHERE id = new.recordId AND isRefused;
  END;

  INSERT INTO backupRecords (id, kind) VALUES ('profile', 'profile');
  INSERT INTO backupRecords (id, kind, startedAt, fixCount) SELECT id, 'ride', startedAt, fixCount FROM rides;
  INSERT INTO backupRecords (id, kind) SELECT id, 'climb' FROM segments WHERE name IS NOT NULL;
  INSERT INTO backupChanges (recordId, field)
    SELECT 'profile', 'riderWeightKg' FROM profiles WHERE riderWeightKg IS NOT NULL
    UNION SELECT 'profile', 'bikeWeightKg' FROM profiles WHERE bikeWeightKg <> 9
    UNION SELECT 'profile', 'bikeType' FROM profiles WHERE bikeType <> 'road';

  CREATE TRIGGER markProfileEdit AFTER UPDATE ON profiles BEGIN
    ${markChangedFields("'profile'", SETUP_FIELDS)}
    -- The first value is the locale's default, not an edit.
    ${markChange("'profile'", 'units', 'new.units <> old.units')}
  END;

  CREATE TRIGGER recordInsertedRide AFTER INSERT ON rides BEGIN
    INSERT OR IGNORE INTO backupRecords (id, kind, ownerUid, startedAt, fixCount)
      VALUES (new.id, 'ride', ${BOUND_UID}, new.startedAt, new.fixCount);
  END;

  CREATE TRIGGER markRideEdit AFTER UPDATE ON rides BEGIN
    ${markChangedFields('new.id', ['name', 'isExcluded', 'ghostRideId', ...SETUP_FIELDS])}
    ${markChange('new.id', 'trimStartIdx', IS_TRIM_CHANGED)}
    ${markChange('new.id', 'trimEndIdx', IS_TRIM_CHANGED)}
  END;

  CREATE TRIGGER markRideDeletion AFTER INSERT ON deletedRides BEGIN
    DELETE FROM backupRecords WHERE id = new.id AND ownerUid IS NULL;
    ${markChange('new.id', 'deletedAt', 'new.id IN (SELECT id FROM backupRecords)')}
  END;

  -- A climb holds a part of its source ride, so it belongs to that ride's account.
  CREATE TRIGGER markClimbName AFTER UPDATE OF name ON segments WHEN new.name IS NOT old.name BEGIN
    INSERT OR IGNORE INTO backupRecords (id, kind, ownerUid)
      VALUES (new.id, 'climb', (SELECT ownerUid FROM backupRecords WHERE id = old.sourceRideId));
    ${markChangedFields('new.id', ['name'])}
  END;`;
