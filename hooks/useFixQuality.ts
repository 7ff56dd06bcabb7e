import { useCallback, useState } from 'react';

import { useClockTime } from '@/hooks/useClockTime';
import { useLocationWatcher } from '@/hooks/useLocationWatcher';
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
  const { clock } = useServices();
  const nowMs = useClockTime();
  const [{ accuracyM, receivedAt }, setReading] = useState({
    accuracyM: -1,
    receivedAt: 0,
  });

  useLocationWatcher(
    useCallback(
      ({ coords }) =>
        setReading({
          accuracyM: coords.accuracy ?? -1,
          receivedAt: clock.now(),
        }),
      [clock],
    ),
  );

  if (accuracyM < 0 || nowMs - receivedAt > SIGNAL_TIMEOUT_MS)
    return { quality: 'searching', accuracyM: null };
  if (accuracyM > MAX_ACCURACY_M) return { quality: 'poor', accuracyM };
  return { quality: accuracyM > GOOD_ACCURACY_M ? 'fair' : 'good', accuracyM };
}
