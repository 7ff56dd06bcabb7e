import { showHiddenRides } from '@/lib/backup/hiddenRides';
import { selectBoundAccount } from '@/lib/backup/records';
import { MAX_NAME_LENGTH, rideNameSchema } from '@/lib/contracts/inputs';
import type { Transaction } from '@/lib/database/database';
import { insertFinishedRide } from '@/lib/database/finishedRides';
import { selectSetup } from '@/lib/database/profileRepository';
import { findTimeRange } from '@/lib/database/rideDefaults';
import {
  HIDDEN_TABLES,
  VISIBLE_TABLES,
  type RideTables,
} from '@/lib/database/rideTables';
import { RideFileError } from '@/lib/formats/RideFileError';
import { truncateText } from '@/lib/transfer/fileNames';
import {
  findOverlap,
  MIN_DUPLICATE_FRACTION,
} from '@/lib/transfer/findOverlap';
import type { PortableRide } from '@/types/files';
import type { Adapters } from '@/types/services';
import type { Fix } from '@/types/track';

const MAX_NEW_RIDE_FRACTION = 0.1;

const normalizeName = (name: string) =>
  rideNameSchema.safeParse(
    truncateText(name.replace(/\p{Cc}/gu, ' '), MAX_NAME_LENGTH),
  ).data;

/** Resolves with the new ride's id. */
export async function insertPortableRide(
  tx: Transaction,
  { fixes, name, setup, utcOffsetMinutes, ...settings }: PortableRide,
  { clock, createId }: Pick<Adapters, 'clock' | 'createId'>,
): Promise<string> {
  const id = createId();
  const { startedAt } = findTimeRange(fixes);
  await insertFinishedRide(
    tx,
    {
      ...settings,
      id,
      startedAt,
      name: normalizeName(name ?? ''),
      utcOffsetMinutes:
        utcOffsetMinutes ?? clock.getUtcOffsetMinutes(startedAt),
      setup: setup && {
        ...setup,
        riderWeightKg:
          setup.riderWeightKg ?? (await selectSetup(tx)).riderWeightKg,
      },
    },
    fixes,
  );
  return id;
}

/** The ids of the rides in `tables` that `fixes` are a duplicate of. Throws for a partial overlap. */
async function findDuplicateIds(
  tx: Transaction,
  fixes: Fix[],
  tables: RideTables,
  describeOverlap: (rideName: string) => string,
): Promise<string[]> {
  const { coveredFraction, coveringRides } = await findOverlap(
    tx,
    fixes,
    tables,
  );
  if (coveredFraction >= MIN_DUPLICATE_FRACTION)
    return coveringRides.map(({ id }) => id);
  // Storing it would count the shared part twice, and calling it a duplicate would hide the rest.
  if (coveredFraction > MAX_NEW_RIDE_FRACTION)
    throw new RideFileError(
      'partialOverlap',
      describeOverlap(coveringRides[0].name),
    );
  return [];
}

const describeVisibleOverlap = (rideName: string) =>
  `Part of this ride is in your log as “${rideName}”. To use this file instead, delete that ride and import again.`;

const describeHiddenOverlap = () =>
  'Part of this ride is kept on this phone for an account that is signed out. To use this file, sign in and import again.';

/** Resolves with the new ride's id, or with null if the log already has the ride. */
export async function insertImportedRide(
  tx: Transaction,
  ride: PortableRide,
  adapters: Pick<Adapters, 'clock' | 'createId'>,
): Promise<string | null> {
  const visibleIds = await findDuplicateIds(
    tx,
    ride.fixes,
    VISIBLE_TABLES,
    describeVisibleOverlap,
  );
  if (visibleIds.length > 0) return null;

  // A guest's ride joins the next account that signs in, which may be the owner of a hidden copy.
  const isGuest = !(await selectBoundAccount(tx));
  const hiddenIds = isGuest
    ? await findDuplicateIds(
        tx,
        ride.fixes,
        HIDDEN_TABLES,
        describeHiddenOverlap,
      )
    : [];
  if (hiddenIds.length > 0) {
    await showHiddenRides(tx, hiddenIds);
    return null;
  }

  return insertPortableRide(tx, ride, adapters);
}
