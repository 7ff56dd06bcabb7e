import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { HealthAccessProblem } from '@/types/health';

/** Exactly one row. It is not backed up, because a permission belongs to one phone. */
export const healthSettings = sqliteTable('healthSettings', {
  isAutoSaveEnabled: integer({ mode: 'boolean' }).notNull(),
  accessProblem: text().$type<HealthAccessProblem>(),
  /** Lets a trigger tell a recorded ride from an imported or restored one. */
  lastRecordedRideId: text(),
});

export const createWorkoutTable = (name: string) =>
  sqliteTable(name, {
    rideId: text().primaryKey(),
    isRecorded: integer({ mode: 'boolean' }).notNull().default(false),
    isQueued: integer({ mode: 'boolean' }).notNull().default(false),
    /** Writes begun since the last one that completed. */
    attemptCount: integer().notNull().default(0),
    /** Of the latest write, or 0. */
    version: integer().notNull().default(0),
    savedStartIdx: integer(),
    savedEndIdx: integer(),
  });

/** One row for each ride that was recorded on this phone, or saved on request. */
export const healthWorkouts = createWorkoutTable('healthWorkouts');
