import { climbNameSchema } from '@/lib/contracts/inputs';
import type { Database, Transaction } from '@/lib/database/database';
import { createLogUpdater } from '@/lib/log/logUpdater';
import {
  selectPersonalBests,
  selectRidePersonalBests,
} from '@/lib/log/personalBestQueries';
import {
  selectLogRides,
  selectOverview,
  selectWeeks,
} from '@/lib/log/rideQueries';
import {
  selectAttempts,
  selectClimb,
  selectRideClimbAttempts,
  selectSegments,
} from '@/lib/log/segmentQueries';
import { upsertNamedClimb } from '@/lib/log/segmentStore';
import { selectTrend } from '@/lib/log/trendQueries';
import type { RideAchievements } from '@/types/log';
import type { Adapters } from '@/types/services';

export type TrainingLog = ReturnType<typeof createTrainingLog>;

/** Queries read no fixes and derive nothing. After a change to rides or climbs, call `updateLog`. */
export function createTrainingLog(
  database: Database,
  { clock }: Pick<Adapters, 'clock'>,
) {
  const bindTransaction =
    <Arguments extends unknown[], Result>(
      operation: (tx: Transaction, ...args: Arguments) => Promise<Result>,
    ) =>
    (...args: Arguments) =>
      database.runTransaction((tx) => operation(tx, ...args));

  return {
    ...createLogUpdater(database),

    getOverview: bindTransaction((tx) =>
      selectOverview(tx, {
        startedAt: clock.now(),
        utcOffsetMinutes: clock.getUtcOffsetMinutes(clock.now()),
      }),
    ),
    listRides: bindTransaction(selectLogRides),
    listWeeks: bindTransaction(selectWeeks),
    getPersonalBests: bindTransaction(selectPersonalBests),
    getTrend: bindTransaction(selectTrend),
    listSegments: bindTransaction(selectSegments),
    getClimb: bindTransaction(selectClimb),
    listAttempts: bindTransaction(selectAttempts),
    getRideAchievements: bindTransaction(
      async (tx, rideId: string): Promise<RideAchievements> => ({
        personalBests: await selectRidePersonalBests(tx, rideId),
        climbAttempts: await selectRideClimbAttempts(tx, rideId),
      }),
    ),

    renameClimb: bindTransaction(async (tx, climbId: string, name: string) => {
      const climb = await selectClimb(tx, climbId);
      if (!climb) throw new Error(`No climb has id ${climbId}`);
      await upsertNamedClimb(tx, {
        ...climb,
        name: climbNameSchema.parse(name),
      });
    }),
  };
}
