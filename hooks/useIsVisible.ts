import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { subscribeToAppState } from '@/hooks/appState';

/** The screen is the current one, and the app is not in the background. */
export function useIsVisible(): boolean {
  const appState = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState,
  );
  return useIsFocused() && appState !== 'background';
}
