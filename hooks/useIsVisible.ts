import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The screen is the current one, and the app is not in the background. */
export function useIsVisible(): boolean {
  const appState = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState,
  );
  return useIsFocused() && appState !== 'background';
}
