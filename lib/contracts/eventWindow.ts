/** A ride that starts within this time of the last position continues its track. */
export const CONTINUE_WINDOW_MS = 12 * 3_600_000;
