export interface LatLon {
  lat: number;
  lon: number;
}

/** One stored location sample. A value that the source did not supply is null. Its array index is its `idx`. */
export interface Fix extends LatLon {
  /** Epoch milliseconds, UTC. */
  t: number;
  altM: number | null;
  speedMps: number | null;
  accuracyM: number | null;
  hr: number | null;
  cadence: number | null;
  /** Power meter reading, from an imported file. */
  powerW: number | null;
  /** The ride was paused between the previous fix and this one. */
  isAfterPause: boolean;
}

/** The cycling part of a GPX, TCX or FIT file. */
export interface RideFile {
  name: string | null;
  utcOffsetMinutes: number | null;
  fixes: Fix[];
}
