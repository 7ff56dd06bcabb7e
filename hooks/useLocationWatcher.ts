import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '@/hooks/useServices';
import type { RawLocation } from '@/types/location';

/** Calls a memoised `listener` while the screen is in view. With no access it is never called; Start explains why. */
export function useLocationWatcher(
  listener: (location: RawLocation) => void,
): void {
  const { location } = useServices();
  useFocusEffect(
    useCallback(() => {
      const subscription = location.watchLocation(listener).catch(() => null);
      return () => void subscription.then((unsubscribe) => unsubscribe?.());
    }, [location, listener]),
  );
}
