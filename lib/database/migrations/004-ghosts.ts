/** The ghost that a ride raced, and each ride's latest comparison. */
export const CREATE_GHOSTS = `
  ALTER TABLE rides ADD COLUMN ghostRideId TEXT;
  ALTER TABLE activeRides ADD COLUMN ghostRideId TEXT;

  CREATE TABLE ghostComparisons (
    rideId TEXT PRIMARY KEY NOT NULL REFERENCES rides (id) ON DELETE CASCADE,
    ghostRideId TEXT NOT NULL REFERENCES rides (id) ON DELETE CASCADE,
    inputKey TEXT NOT NULL,
    comparison BLOB NOT NULL
  );
  CREATE INDEX ghostComparisonsByGhost ON ghostComparisons (ghostRideId);
`;
