import { AppState, type AppStateStatus } from 'react-native';

export function subscribeToAppState(
  listener: (state: AppStateStatus) => void,
): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Calls `listener` on each return to the foreground. */
export function subscribeToForeground(listener: () => void): () => void {
  return subscribeToAppState((state) => {
    if (state === 'active') listener();
  });
}
