import { customType } from 'drizzle-orm/sqlite-core';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

// Drizzle's own blob column needs Buffer, which Hermes lacks.
export const bytes = customType<{ data: Uint8Array }>({
  dataType: () => 'blob',
});

export const deflatedJson = customType<{
  data: unknown;
  driverData: Uint8Array;
}>({
  dataType: () => 'blob',
  toDriver: (value) =>
    deflateSync(strToU8(JSON.stringify(value)), { level: 1 }),
  fromDriver: (data) => JSON.parse(strFromU8(inflateSync(data))),
});
