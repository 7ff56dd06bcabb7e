/** An unsent ride that continued from a finish is sampled again when the server starts it, and must stay private then. */
export const ADD_REPEAT_RIDES = `
  ALTER TABLE eventRides ADD COLUMN isRepeat INTEGER NOT NULL DEFAULT 0;
  UPDATE eventRides SET isRepeat = 1
    WHERE state = 'starting' AND endReason = 'completed' AND resumeDistanceM IS NOT NULL;`;
