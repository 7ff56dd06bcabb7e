import { createDatabase, type Transaction } from '@/lib/database/database';
import { observeTransactions } from '@/lib/database/observeTransactions';
import { roundFix } from '@/lib/formats/roundFix';
import { createServices } from '@/lib/services';
import { insertPortableRide } from '@/lib/transfer/insertImportedRide';
import type { Adapters } from '@/types/services';
import type { RideFile } from '@/types/track';

export type DevServices = ReturnType<typeof createDevServices>;

/** The app's services, plus methods that store generated rides without an import's duplicate check. */
export function createDevServices(adapters: Adapters) {
  const database = createDatabase(adapters.openConnection);
  const services = createServices(adapters, database);
  const { runTransaction } = observeTransactions(
    database,
    services.backup.scheduleChangeCheck,
  );
  const insertFile = (tx: Transaction, file: RideFile) =>
    insertPortableRide(
      tx,
      { ...file, fixes: file.fixes.map(roundFix) },
      adapters,
    );

  return {
    ...services,
    rides: {
      ...services.rides,
      /** Resolves with the new ride's id. */
      insertRide: (file: RideFile) =>
        runTransaction((tx) => insertFile(tx, file)),
      /** Stores all of `files` in one transaction, or none. */
      insertRides: (files: RideFile[]) =>
        runTransaction(async (tx) => {
          for (const file of files) await insertFile(tx, file);
        }),
    },
  };
}
