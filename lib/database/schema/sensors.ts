import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SensorKind } from '@/types/sensors';

/** A device's id is valid on this phone only. */
export const pairedSensors = sqliteTable('pairedSensors', {
  kind: text().$type<SensorKind>().primaryKey(),
  id: text().notNull(),
  name: text(),
});
