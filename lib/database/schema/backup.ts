import {
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import { createWorkoutTable } from '@/lib/database/schema/health';
import {
  createFixBatchTable,
  createReportTable,
  createRideColumns,
} from '@/lib/database/schema/rides';
import type { BackupHead, ChangeCursors, RecordKind } from '@/types/backup';

const createFlagColumn = () =>
  integer({ mode: 'boolean' }).notNull().default(false);

/** Each account that has data on this phone. At most one is bound. */
export const backupAccounts = sqliteTable('backupAccounts', {
  uid: text().primaryKey(),
  /** As in `Identity`. */
  subject: text(),
  isBound: integer({ mode: 'boolean' }).notNull(),
  isDeleted: createFlagColumn(),
  /** The phone has seen every commit up to this one. Null before the first pull. */
  head: text({ mode: 'json' }).$type<BackupHead>(),
  cursors: text({ mode: 'json' }).$type<ChangeCursors>().notNull(),
  lastSyncedAt: integer(),
});

/** One row for the profile, and for each ride and named climb on the phone or the server. */
export const backupRecords = sqliteTable('backupRecords', {
  id: text().primaryKey(),
  kind: text().$type<RecordKind>().notNull(),
  /** Null for a guest's data. Only the profile's owner is ever replaced. */
  ownerUid: text(),
  startedAt: integer(),
  fixCount: integer().notNull().default(0),
  isOnServer: createFlagColumn(),
  isRefused: createFlagColumn(),
  downloadState: text().$type<'pending' | 'unreadable'>(),
});

/** Fields whose value the server does not have yet. 'id' stands for a new record, 'deletedAt' for a deletion. */
export const backupChanges = sqliteTable(
  'backupChanges',
  {
    recordId: text().notNull(),
    field: text().notNull(),
    /** The commit that last carried the value. A later edit resets it. */
    commitId: text(),
  },
  (table) => [primaryKey({ columns: [table.recordId, table.field] })],
);

/** A signed-out account's copy of the ride `visibleRideId`, which may have been deleted since. */
export const hiddenRides = sqliteTable('hiddenRides', {
  ...createRideColumns(),
  visibleRideId: text().notNull(),
});

export const hiddenRideReports = createReportTable('hiddenRideReports');
export const hiddenFixBatches = createFixBatchTable('hiddenFixBatches');
export const hiddenWorkouts = createWorkoutTable('hiddenWorkouts');

/** Simultaneous rides of two accounts, where neither covers the other. Fixes never change, so a row stays true. */
export const distinctRides = sqliteTable(
  'distinctRides',
  { ownId: text().notNull(), otherId: text().notNull() },
  (table) => [primaryKey({ columns: [table.ownId, table.otherId] })],
);

export type BackupAccount = typeof backupAccounts.$inferSelect;
export type BackupRecord = typeof backupRecords.$inferSelect;
