import * as z from 'zod/mini';

import { countSchema, idSchema } from '@/lib/contracts/callable';
import { liveStateSchema } from '@/lib/contracts/feed';

/** A ride that starts within this time of the last position continues its track, unless it is a repeat after a finish. */
export const CONTINUE_WINDOW_MS = 12 * 3_600_000;

export const shareModeSchema = z.enum(['public', 'team', 'invite']);
export type ShareMode = z.output<typeof shareModeSchema>;

/** The one ride that may write positions for an entry. Times are the server's. */
const entryRideSchema = z.object({
  id: idSchema,
  startedAt: z.number(),
  /** The `index` of this ride's first position; 0 on an empty track. */
  firstIndex: countSchema,
  /** Progress of the track that this ride continues; null on an empty track. */
  resumeDistanceM: z.nullable(z.number()),
  /** The TTL of this ride's history documents. */
  expiresAt: z.number(),
});
export type EntryRide = z.output<typeof entryRideSchema>;

/** The document `entries/{id}`. */
export const entrySchema = z.object({
  id: idSchema,
  uid: z.string(),
  eventCode: z.string(),
  bib: z.int(),
  team: z.nullable(z.string()),
  displayName: z.nullable(z.string()),
  shareMode: shareModeSchema,
  shareId: idSchema,
  shareKey: idSchema,
  keyVersion: z.int(),
  feedId: idSchema,
  liveState: liveStateSchema,
  ride: z.nullable(entryRideSchema),
});
export type EventEntry = z.output<typeof entrySchema>;
