import {
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import { deflatedJson } from '@/lib/database/columns';
import type { CourseView } from '@/types/course';
import type { SegmentGeometry, SegmentKind } from '@/types/log';
import type { BestEffortDurationS } from '@/types/report';
import type { LatLon } from '@/types/track';

/** The ride's start is copied, so that a trend is one index scan. */
const createTrendColumns = () => ({
  rideId: text().notNull(),
  startedAt: integer().notNull(),
  utcOffsetMinutes: integer().notNull(),
  avgSpeedMps: real().notNull(),
});

/** Exactly one row. */
export const logState = sqliteTable('logState', {
  /** The version for which every ride has been queued. */
  analysisVersion: integer().notNull(),
  /** The `startedAt` from which `isPb` must be recomputed. Null when every flag is current. */
  pbFlagsOutdatedFrom: integer(),
});

export const logTasks = sqliteTable(
  'logTasks',
  {
    rideId: text().notNull(),
    startedAt: integer().notNull(),
    stage: integer().notNull(),
    hasFailed: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.rideId, table.stage] })],
);

/** An excluded ride has no rows. */
export const bestEfforts = sqliteTable(
  'bestEfforts',
  {
    ...createTrendColumns(),
    durationS: integer().$type<BestEffortDurationS>().notNull(),
    avgPowerW: real(),
    isPb: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.rideId, table.durationS] })],
);

/** The grid cells that a ride passes. */
export const rideCells = sqliteTable('rideCells', {
  rideId: text().primaryKey(),
  cells: text({ mode: 'json' }).$type<number[]>().notNull(),
});

export const segments = sqliteTable('segments', {
  id: text().primaryKey(),
  kind: text().$type<SegmentKind>().notNull(),
  /** Null for a named climb, which is the rider's data and not derived. */
  sourceRideId: text(),
  name: text(),
  /** Attempts that are not excluded. */
  attemptCount: integer().notNull().default(0),
  geometry: text({ mode: 'json' }).$type<SegmentGeometry>().notNull(),
});

export const segmentViews = sqliteTable('segmentViews', {
  segmentId: text().primaryKey(),
  thumbnail: text({ mode: 'json' }).$type<LatLon[][]>().notNull(),
  view: deflatedJson().$type<CourseView>().notNull(),
});

/** The grid cell of each sample point of a segment. */
export const segmentSamples = sqliteTable('segmentSamples', {
  segmentId: text().notNull(),
  cell: integer().notNull(),
});

export const attempts = sqliteTable(
  'attempts',
  {
    ...createTrendColumns(),
    segmentId: text().notNull(),
    startDistanceM: real().notNull(),
    durationS: integer().notNull(),
    isExcluded: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    primaryKey({
      columns: [table.rideId, table.segmentId, table.startDistanceM],
    }),
  ],
);
