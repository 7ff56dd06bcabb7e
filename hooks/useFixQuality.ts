import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useClockTime } from '@/hooks/useClockTime';
import { useServices } from '@/hooks/useServices';
import { SIGNAL_TIMEOUT_MS } from '@/lib/recording/liveDisplay';
import { MAX_ACCURACY_M } from '@/lib/recording/toFix';

const GOOD_ACCURACY_M = 10;

export type FixQuality = 'searching' | 'poor' | 'fair' | 'good';

/** Watches the GPS while the screen is in view. The caller must hold the location permission. */
export function useFixQuality(): {
  quality: FixQuality;
  accuracyM: number | null;
} {
  const { location, clock } = useServices();
  const isFocused = useIsFocused();
  const nowMs = useClockTime();
  const [{ accuracyM, receivedAt }, setReading] = useState({
    accuracyM: -1,
    receivedAt: 0,
  });

  useEffect(() => {
    if (!isFocused) return;
    // A watcher that cannot start leaves the quality at "searching"; Start reports the cause.
    const subscription = location
      .watchLocation(({ coords }) =>
        setReading({
          accuracyM: coords.accuracy ?? -1,
          receivedAt: clock.now(),
        }),
      )
      .catch(() => null);
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [location, clock, isFocused]);

  if (accuracyM < 0 || nowMs - receivedAt > SIGNAL_TIMEOUT_MS)
    return { quality: 'searching', accuracyM: null };
  if (accuracyM > MAX_ACCURACY_M) return { quality: 'poor', accuracyM };
  return { quality: accuracyM > GOOD_ACCURACY_M ? 'fair' : 'good', accuracyM };
}
