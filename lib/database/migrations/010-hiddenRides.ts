/** A signed-out account's rides that another account has too, kept outside `rides`. */
export const CREATE_HIDDEN_RIDES = `
  CREATE TABLE hiddenRides (
    id TEXT PRIMARY KEY NOT NULL,
    visibleRideId TEXT NOT NULL,
    ride TEXT NOT NULL,
    workout TEXT,
    report BLOB NOT NULL
  );
  CREATE INDEX hiddenRidesByVisibleRide ON hiddenRides (visibleRideId);

  CREATE TABLE hiddenFixBatches (
    rideId TEXT NOT NULL REFERENCES hiddenRides (id) ON DELETE CASCADE,
    batchIndex INTEGER NOT NULL,
    data BLOB NOT NULL,
    PRIMARY KEY (rideId, batchIndex)
  );

  CREATE TABLE distinctRides (
    ownId TEXT NOT NULL REFERENCES rides (id) ON DELETE CASCADE,
    otherId TEXT NOT NULL REFERENCES rides (id) ON DELETE CASCADE,
    PRIMARY KEY (ownId, otherId)
  ) WITHOUT ROWID;
  CREATE INDEX distinctRidesByOther ON distinctRides (otherId);`;
