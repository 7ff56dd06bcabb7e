import { createGuestWorkload } from '@/__tests__/stress/kills/guestWorkload';
import { RecordingPlan } from '@/__tests__/stress/kills/RecordingPlan';
import { simulateKills } from '@/__tests__/stress/kills/simulateKills';

/** The largest takes two transactions. */
const DELIVERY_SIZES = [1, 1, 1, 2, 5, 30, 260];

export function planRecording(random) {
  const plan = new RecordingPlan();
  while (plan.tracks.length < 3) {
    plan.startRide();
    do {
      plan.deliverLocations(random.pickItem(DELIVERY_SIZES));
      if (random.pickBoolean(0.2)) plan.pauseRide(random.pickSize(30));
    } while (random.pickBoolean(0.8));
    plan.finishRide();
  }
  return plan;
}

export const runCase = (random) =>
  simulateKills(random, () => createGuestWorkload(planRecording(random)), 60);
