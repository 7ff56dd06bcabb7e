import { isNull, or, sql, type SQL } from 'drizzle-orm';

import {
  bikeWeightKgSchema,
  riderWeightKgSchema,
} from '@/lib/contracts/inputs';
import type { Database, Transaction } from '@/lib/database/database';
import { profiles, rides } from '@/lib/database/schema';
import type { Profile, RiderSetup, Units } from '@/types/profile';
import type { Adapters } from '@/types/services';

export type ProfileChanges = Partial<RiderSetup & { units: Units }>;

export interface ProfileRepository {
  /** Creates the profile on first use. */
  getProfile(defaultUnits: Units): Promise<Profile>;
  /** Past rides keep their setup, except that those with no rider weight take this one. */
  updateProfile(changes: ProfileChanges): Promise<void>;
  applySetupToPastRides(changes: Partial<RiderSetup>): Promise<void>;
}

export const DEFAULT_SETUP: RiderSetup = {
  riderWeightKg: null,
  bikeWeightKg: 9,
  bikeType: 'road',
};

const SETUP_KEYS = Object.keys(DEFAULT_SETUP) as (keyof RiderSetup)[];

export async function selectSetup(tx: Transaction): Promise<RiderSetup> {
  const { riderWeightKg, bikeWeightKg, bikeType } =
    (await tx.select().from(profiles).get()) ?? DEFAULT_SETUP;
  return { riderWeightKg, bikeWeightKg, bikeType };
}

const parseSetupChanges = (
  changes: Partial<RiderSetup>,
): Partial<RiderSetup> => ({
  riderWeightKg: riderWeightKgSchema.nullish().parse(changes.riderWeightKg),
  bikeWeightKg: bikeWeightKgSchema.optional().parse(changes.bikeWeightKg),
  bikeType: changes.bikeType,
});

/** One statement changes the setup and invalidates the figures, which are recomputed when next read. */
export async function updateRideSetups(
  tx: Transaction,
  changes: Partial<RiderSetup>,
  condition: SQL,
) {
  await tx
    .update(rides)
    .set({ ...changes, analysisVersion: null })
    .where(condition);
}

export function createProfileRepository(
  { runTransaction }: Database,
  { clock, createId }: Pick<Adapters, 'clock' | 'createId'>,
): ProfileRepository {
  const ensureProfile = async (tx: Transaction) =>
    (await tx.select().from(profiles).get()) ??
    tx
      .insert(profiles)
      .values({ id: createId(), createdAt: clock.now(), ...DEFAULT_SETUP })
      .returning()
      .get();

  return {
    getProfile: (defaultUnits) =>
      runTransaction(async (tx) => {
        const profile = await ensureProfile(tx);
        if (profile.units === null) {
          await tx.update(profiles).set({ units: defaultUnits });
        }
        return { ...profile, units: profile.units ?? defaultUnits };
      }),

    updateProfile: (changes) =>
      runTransaction(async (tx) => {
        const setup = parseSetupChanges(changes);
        const { units } = await ensureProfile(tx);
        await tx
          .update(profiles)
          .set({ ...setup, units: changes.units ?? units });
        const { riderWeightKg } = setup;
        if (riderWeightKg) {
          await updateRideSetups(
            tx,
            { riderWeightKg },
            isNull(rides.riderWeightKg),
          );
        }
      }),

    applySetupToPastRides: (changes) =>
      runTransaction(async (tx) => {
        const setup = parseSetupChanges(changes);
        const hasOtherSetup = or(
          ...SETUP_KEYS.filter((key) => setup[key] !== undefined).map(
            (key) => sql`${rides[key]} IS NOT ${setup[key]}`,
          ),
        );
        if (hasOtherSetup) await updateRideSetups(tx, setup, hasOtherSetup);
      }),
  };
}
