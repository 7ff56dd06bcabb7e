import { useLayoutEffect, useRef, type ComponentPropsWithRef } from 'react';
import { View } from 'react-native';

/**
 * FlashList throws on a layout event for an index past the end of `data`. An event can arrive
 * after the list has shrunk, so it goes to the handler of the current index, or to none.
 */
export function ListCell({
  onLayout,
  ...viewProps
}: ComponentPropsWithRef<typeof View>) {
  const handlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = undefined;
    };
  }, [onLayout]);
  return (
    <View {...viewProps} onLayout={(event) => handlerRef.current?.(event)} />
  );
}
