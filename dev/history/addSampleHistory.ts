import type { DevServices } from '@/dev/history/createDevServices';
import {
  generateHistory,
  type HistoryPlan,
} from '@/dev/history/generateHistory';
import type { RideFile } from '@/types/track';

const SAMPLE_RIDER_WEIGHT_KG = 70;
/** In a browser, a commit takes longer than analysing a ride. */
const RIDES_PER_TRANSACTION = 50;

/** Stores each ride as a recorded one is stored. Sets a rider weight if there is none, since bests need one. */
export async function addSampleHistory(
  { clock, profile, rides }: DevServices,
  plan: HistoryPlan,
  onProgress?: (storedRideCount: number) => void,
): Promise<void> {
  if ((await profile.getProfile('metric')).riderWeightKg === null)
    await profile.updateProfile({ riderWeightKg: SAMPLE_RIDER_WEIGHT_KG });
  let rideCount = 0;
  const batch: RideFile[] = [];
  for (const file of generateHistory(plan, clock.now())) {
    batch.push(file);
    rideCount++;
    if (batch.length < RIDES_PER_TRANSACTION && rideCount < plan.rideCount)
      continue;
    await rides.insertRides(batch.splice(0));
    onProgress?.(rideCount);
  }
}
