import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onDismiss` for Android's Back, or for Escape in a browser. */
export function useDismissKey(onDismiss: () => void): void {
  useEffect(() => {
    if (Platform.OS === 'web') {
      const handleKey = ({ key }: KeyboardEvent) => {
        if (key === 'Escape') onDismiss();
      };
      // A text input stops keydown from bubbling.
      document.addEventListener('keyup', handleKey);
      return () => document.removeEventListener('keyup', handleKey);
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onDismiss();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onDismiss]);
}
