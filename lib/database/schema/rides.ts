import {
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import { bytes, deflatedJson } from '@/lib/database/columns';
import type { BikeType, Units } from '@/types/profile';
import type { RideReport, RideSummary } from '@/types/report';
import type { Pause } from '@/types/ride';
import type { LatLon } from '@/types/track';

const createSetupColumns = () => ({
  riderWeightKg: real(),
  bikeWeightKg: real().notNull(),
  bikeType: text().$type<BikeType>().notNull(),
});

/** At most one row. */
export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  createdAt: integer().notNull(),
  /** Null until the app supplies the locale's default. */
  units: text().$type<Units>(),
  ...createSetupColumns(),
});

export const createRideColumns = () => ({
  id: text().primaryKey(),
  name: text().notNull(),
  startedAt: integer().notNull(),
  endedAt: integer().notNull(),
  utcOffsetMinutes: integer().notNull(),
  fixCount: integer().notNull(),
  trimStartIdx: integer().notNull(),
  trimEndIdx: integer().notNull(),
  ...createSetupColumns(),
  /** The version that computed summary, thumbnail and report. Null when their inputs have changed since. */
  analysisVersion: integer(),
  summary: text({ mode: 'json' }).$type<RideSummary>().notNull(),
  thumbnail: text({ mode: 'json' }).$type<LatLon[][]>().notNull(),
  eventEntryId: text(),
  isExcluded: integer({ mode: 'boolean' }).notNull().default(false),
  ghostRideId: text(),
});

export const rides = sqliteTable('rides', createRideColumns());

export const createReportTable = (name: string) =>
  sqliteTable(name, {
    rideId: text().primaryKey(),
    report: deflatedJson().$type<RideReport>().notNull(),
  });

export const rideReports = createReportTable('rideReports');

export const createFixBatchTable = (name: string) =>
  sqliteTable(
    name,
    {
      rideId: text().notNull(),
      batchIndex: integer().notNull(),
      data: bytes().notNull(),
    },
    (table) => [primaryKey({ columns: [table.rideId, table.batchIndex] })],
  );

export const fixBatches = createFixBatchTable('fixBatches');

export const deletedRides = sqliteTable('deletedRides', {
  id: text().primaryKey(),
  deletedAt: integer().notNull(),
});

/** At most one row. */
export const activeRides = sqliteTable('activeRides', {
  id: text().primaryKey(),
  startedAt: integer().notNull(),
  utcOffsetMinutes: integer().notNull(),
  pauses: text({ mode: 'json' }).$type<Pause[]>().notNull(),
  name: text(),
  eventEntryId: text(),
  ghostRideId: text(),
});

export const activeFixes = sqliteTable('activeFixes', {
  idx: integer().primaryKey(),
  t: integer().notNull(),
  lat: real().notNull(),
  lon: real().notNull(),
  altM: real(),
  speedMps: real(),
  accuracyM: real(),
  hr: integer(),
  cadence: integer(),
  powerW: integer(),
  isAfterPause: integer({ mode: 'boolean' }).notNull(),
  /** The phone's clock at delivery. */
  receivedAt: integer().notNull(),
  /** The phone's clock minus the fixes' clock, as estimated at delivery. */
  clockOffsetMs: integer().notNull(),
  /** The number of pauses before this fix. */
  segmentIndex: integer().notNull(),
});

export type RideRow = typeof rides.$inferSelect;
export type ActiveRideRow = typeof activeRides.$inferSelect;
export type ActiveFixRow = typeof activeFixes.$inferSelect;
