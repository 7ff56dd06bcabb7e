import {
  buildTrack,
  createLeg,
  insertPause,
} from '@/__tests__/helpers/trackBuilder';
import { runToCompletion } from '@/lib/analysis/coroutine';
import { createWorkoutInSteps } from '@/lib/health/createWorkout';

/** A workout with one pause. `fixChanges` applies to every fix. */
export const buildWorkout = (fixChanges = {}, durationS = 300) =>
  runToCompletion(
    createWorkoutInSteps(
      { rideId: 'ride-1', name: 'Morning ride', version: 7 },
      insertPause(buildTrack([createLeg(durationS, 8)]), 100, 160).map(
        (fix) => ({
          ...fix,
          hr: 140,
          ...fixChanges,
        }),
      ),
    ),
  );
