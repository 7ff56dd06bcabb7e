import { and, eq, inArray, isNull } from 'drizzle-orm';

import {
  filterFields,
  PROFILE_RECORD_ID,
  selectChangedFields,
  selectOwnedIds,
  updateRecord,
} from '@/lib/backup/records';
import {
  rideEditsSchema,
  settingsSchema,
  type ClimbDocument,
  type ProfileDocument,
  type RideDocument,
  type RideEdits,
} from '@/lib/contracts/backup';
import type { Transaction } from '@/lib/database/database';
import { reanalyzeRide } from '@/lib/database/finishedRides';
import {
  DEFAULT_SETUP,
  selectSetup,
  updateRideSetups,
} from '@/lib/database/profileRepository';
import {
  backupChanges,
  profiles,
  rides,
  segments,
  type RideRow,
} from '@/lib/database/schema';
import { upsertNamedClimb } from '@/lib/log/segmentStore';

/**
 * Takes each of the server's values, except where the phone has an unsent edit: the server will
 * receive that one later, so it wins. Resolves with whether a value was updated.
 */
async function mergeFields<Fields extends object>(
  tx: Transaction,
  recordId: string,
  { local, remote }: { local?: Record<keyof Fields, unknown>; remote: Fields },
  applyUpdates: (updates: Partial<Fields>) => Promise<unknown>,
): Promise<boolean> {
  const changedFields = await selectChangedFields(tx, recordId);
  const updates = filterFields(
    remote,
    (field) => !changedFields.has(field) && remote[field] !== local?.[field],
  );
  const updatedFields = Object.keys(updates);
  if (updatedFields.length > 0) await applyUpdates(updates);
  // The triggers took the updates for edits, and the record is not new to the server.
  await tx
    .delete(backupChanges)
    .where(
      and(
        eq(backupChanges.recordId, recordId),
        inArray(backupChanges.field, ['id', ...updatedFields]),
      ),
    );
  return updatedFields.length > 0;
}

export async function mergeProfile(
  tx: Transaction,
  { profileId, createdAt, settings }: ProfileDocument,
): Promise<boolean> {
  if (settings === null) return false;
  await updateRecord(tx, PROFILE_RECORD_ID, { isOnServer: true });
  const { data } = settingsSchema.safeParse(settings);
  if (!data) return false;
  const local =
    (await tx.select().from(profiles).get()) ??
    (await tx
      .insert(profiles)
      .values({ id: profileId, createdAt, ...data })
      .returning()
      .get());
  const remote = { ...data, units: data.units ?? local.units };
  return mergeFields(tx, PROFILE_RECORD_ID, { local, remote }, (updates) =>
    tx.update(profiles).set(updates),
  );
}

export async function mergeRide(
  tx: Transaction,
  local: RideRow,
  ride: RideDocument,
): Promise<void> {
  async function applyUpdates(updates: Partial<RideEdits>) {
    const hasNewSetup = Object.keys(updates).some(
      (key) => key in DEFAULT_SETUP,
    );
    await tx
      .update(rides)
      .set({ ...updates, ...(hasNewSetup && { analysisVersion: null }) })
      .where(eq(rides.id, local.id));
    // Lists show a ride's distance without recomputing it, so a trim cannot wait.
    if ('trimStartIdx' in updates || 'trimEndIdx' in updates)
      await reanalyzeRide(tx, { ...local, ...updates });
  }
  const remote = rideEditsSchema.parse(ride);
  await mergeFields(tx, local.id, { local, remote }, applyUpdates);
}

export async function mergeClimb(
  tx: Transaction,
  id: string,
  climb: ClimbDocument,
): Promise<void> {
  const local = await tx
    .select({ name: segments.name })
    .from(segments)
    .where(eq(segments.id, id))
    .get();
  await mergeFields(tx, id, { local, remote: { name: climb.name } }, () =>
    upsertNamedClimb(tx, { ...climb, id }),
  );
}

/** A ride with no rider weight takes the profile's, also when the two come from different phones. Resolves with whether any may have. */
export async function fillMissingWeights(
  tx: Transaction,
  uid: string,
): Promise<boolean> {
  const { riderWeightKg } = await selectSetup(tx);
  const hasNoWeight = isNull(rides.riderWeightKg);
  if (riderWeightKg === null || (await tx.$count(rides, hasNoWeight)) === 0)
    return false;
  const isOwned = inArray(rides.id, selectOwnedIds(tx, uid));
  await updateRideSetups(tx, { riderWeightKg }, and(hasNoWeight, isOwned)!);
  return true;
}
