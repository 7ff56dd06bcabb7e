import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { deflatedJson } from '@/lib/database/columns';
import type { GhostComparison } from '@/types/ghost';

/** A cache, so that reopening a report reads the fixes of neither ride. */
export const ghostComparisons = sqliteTable('ghostComparisons', {
  rideId: text().primaryKey(),
  ghostRideId: text().notNull(),
  /** The analysis version, and the id and trim range of both rides. */
  inputKey: text().notNull(),
  comparison: deflatedJson().$type<GhostComparison>().notNull(),
});
