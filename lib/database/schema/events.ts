import {
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import type { EncodedCourse } from '@/lib/contracts/courseCodec';
import type { EventEntry } from '@/lib/contracts/entry';
import type { LivePosition } from '@/lib/contracts/feed';
import type {
  EndReason,
  EntryState,
  EventDetails,
  EventRideState,
  ModeChange,
  SamplerCheckpoint,
} from '@/types/live';

/** The joined events, and the one that was last looked up. */
export const events = sqliteTable('events', {
  code: text().primaryKey(),
  details: text({ mode: 'json' }).$type<EventDetails>().notNull(),
  course: text({ mode: 'json' }).$type<EncodedCourse>().notNull(),
});

export const eventEntries = sqliteTable('eventEntries', {
  id: text().primaryKey(),
  eventCode: text().notNull().unique(),
  /** As the server last reported it. */
  entry: text({ mode: 'json' }).$type<EventEntry>().notNull(),
  state: text().$type<EntryState>().notNull(),
  pendingRevokeId: text(),
  pendingModeChange: text({ mode: 'json' }).$type<ModeChange>(),
  isTeamRefused: integer({ mode: 'boolean' }).notNull(),
  /** The link that the rider last shared. */
  sharedLink: text({ mode: 'json' }).$type<
    Pick<EventEntry, 'shareId' | 'shareMode'>
  >(),
  viewerCount: integer(),
  /** Null requests a refresh of the entry and its event. */
  polledAt: integer(),
});

/** A row outlives its ride until the server has erased the live track. */
export const eventRides = sqliteTable('eventRides', {
  /** The order of starting, whatever the clock said. */
  sequence: integer().primaryKey(),
  rideId: text().notNull().unique(),
  entryId: text().notNull(),
  startedAt: integer().notNull(),
  state: text().$type<EventRideState>().notNull(),
  /** Progress of the track that this ride continues. */
  resumeDistanceM: real(),
  /** It follows a finish, whose track it replaces only once the rider sets off on the course again. */
  isRepeat: integer({ mode: 'boolean' }).notNull().default(false),
  checkpoint: text({ mode: 'json' }).$type<SamplerCheckpoint>(),
  lastPosition: text({ mode: 'json' }).$type<LivePosition>(),
  /** Once set, no further position is queued. */
  endReason: text().$type<EndReason>(),
  /** Rest stops up to this course distance have been announced. */
  notifiedDistanceM: real().notNull(),
  /** The last confirmed feed write: how many positions existed, and how many were in the history. */
  feedReceipt: text({ mode: 'json' }).$type<{
    feedId: string;
    positionCount: number;
    historyCount: number;
  }>(),
});

/** Positions that the server's history lacks. Their indexes start at 0 in each ride. */
export const queuedPositions = sqliteTable(
  'queuedPositions',
  {
    rideId: text().notNull(),
    positionIndex: integer().notNull(),
    position: text({ mode: 'json' }).$type<LivePosition>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.rideId, table.positionIndex] })],
);

export type EntryRow = typeof eventEntries.$inferSelect;
export type EventRideRow = typeof eventRides.$inferSelect;
