import type { SqlConnection, SqlValue } from '@/types/services';

const isBlob = (value: SqlValue) => value instanceof Uint8Array;

const decodeHex = (hex: string) =>
  new Uint8Array(hex.length / 2).map((_, index) =>
    parseInt(hex.slice(2 * index, 2 * index + 2), 16),
  );

function createHexQuery(sql: string, blobFlags: boolean[]): string {
  const names = blobFlags.map((_, index) => `column${index}`);
  const values = names.map((name, index) =>
    blobFlags[index] ? `iif(${name} IS NULL, NULL, hex(${name}))` : name,
  );
  return `WITH result (${names.join()}) AS (${sql}) SELECT ${values.join()} FROM result`;
}

/**
 * expo-sqlite's web worker returns a BLOB as a view of the WebAssembly heap. Posting it copies the whole
 * heap, and SQLite has by then freed the BLOB of every row but the first. So a query that is found to
 * return BLOBs is repeated, and from then on run, with them as text. The native modules copy BLOBs.
 */
export function selectBlobsAsHex(connection: SqlConnection): SqlConnection {
  const blobFlagsBySql = new Map<string, boolean[]>();
  return {
    ...connection,
    async executeQuery(sql, parameters) {
      let blobFlags = blobFlagsBySql.get(sql);
      if (!blobFlags) {
        const rows = await connection.executeQuery(sql, parameters);
        blobFlags = rows.find((row) => row.some(isBlob))?.map(isBlob);
        if (!blobFlags) return rows;
        blobFlagsBySql.set(sql, blobFlags);
      }
      const hexRows = await connection.executeQuery(
        createHexQuery(sql, blobFlags),
        parameters,
      );
      return hexRows.map((row) =>
        row.map((value, index) =>
          blobFlags[index] && typeof value === 'string'
            ? decodeHex(value)
            : value,
        ),
      );
    },
  };
}
