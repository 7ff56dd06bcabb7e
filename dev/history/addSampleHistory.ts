import {
  generateHistory,
  type HistoryPlan,
} from '@/dev/history/generateHistory';
import type { Services } from '@/lib/services';

const SAMPLE_RIDER_WEIGHT_KG = 70;

/** Stores each ride as a recorded one is stored. Sets a rider weight if there is none, since bests need one. */
export async function addSampleHistory(
  { clock, profile, rides }: Services,
  plan: HistoryPlan,
  onProgress?: (storedRideCount: number) => void,
): Promise<void> {
  if ((await profile.getProfile('metric')).riderWeightKg === null)
    await profile.updateProfile({ riderWeightKg: SAMPLE_RIDER_WEIGHT_KG });
  let storedRideCount = 0;
  for (const file of generateHistory(plan, clock.now())) {
    await rides.insertRide(file);
    storedRideCount++;
    onProgress?.(storedRideCount);
  }
}
