import type { Recorder } from '@/lib/recording/recorder';
import type { Notifier } from '@/types/services';

/** Tells a rider whose phone is locked when writes begin to fail, and when they succeed again. */
export function notifyOnWriteFailure(
  recorder: Recorder,
  notifier: Notifier,
): void {
  let isFailing = false;
  recorder.subscribe((ride) => {
    if (ride && ride.hasWriteFailure !== isFailing) {
      void notifier.send(
        ride.id,
        ride.hasWriteFailure
          ? 'Your ride isn’t being saved. Free some storage on your phone.'
          : 'Your ride is being saved again.',
      );
    }
    isFailing = ride?.hasWriteFailure ?? false;
  });
}
