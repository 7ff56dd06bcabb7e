import { sql } from 'drizzle-orm';

/** A subquery with one `value` row for each of `values`. It binds one parameter, however long the list. */
export const selectValues = (values: readonly (string | number)[]) =>
  sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
