import type { SqlConnection } from '@/types/services';

/**
 * expo-sqlite's web worker returns each BLOB as a view of memory that SQLite frees at the next step,
 * so only a result's first row, which is sent before that step, is intact. This selects every later
 * row that has a BLOB again, as a first row. The native modules copy BLOBs.
 */
export function rereadBlobRows(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    async executeQuery(sql, parameters) {
      const rows = await connection.executeQuery(sql, parameters);
      for (let index = 1; index < rows.length; index++) {
        if (!rows[index].some((value) => value instanceof Uint8Array)) continue;
        [rows[index]] = await connection.executeQuery(
          `SELECT * FROM (${sql}) LIMIT 1 OFFSET ${index}`,
          parameters,
        );
      }
      return rows;
    },
  };
}
