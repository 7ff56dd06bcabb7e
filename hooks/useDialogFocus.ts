import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Platform, type View } from 'react-native';

/** Returns the ref of the view that takes the focus on mount. A browser gets its previous focus back on unmount. */
export function useDialogFocus() {
  const viewRef = useRef<View>(null);
  const [opener] = useState(() =>
    Platform.OS === 'web' ? (document.activeElement as HTMLElement) : null,
  );
  useEffect(() => {
    const view = viewRef.current;
    if (!view) return;
    if (!opener) return AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
    // A field with `autoFocus` keeps the focus.
    if (!document.activeElement?.closest('[role=dialog]')) view.focus();
    return () => opener.focus({ preventScroll: true });
  }, [opener]);
  return viewRef;
}
