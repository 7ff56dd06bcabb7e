import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** `width` is 0 until the view that takes `onLayout` has been laid out. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  const onLayout = (event: LayoutChangeEvent) =>
    setWidth(event.nativeEvent.layout.width);
  return { width, onLayout };
}
