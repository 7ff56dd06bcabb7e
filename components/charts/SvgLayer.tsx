import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Size } from '@/lib/drawing/geometry';

/**
 * A drawing surface that covers its parent. A phone repaints a whole Svg when any child changes,
 * so moving content belongs in a layer of its own.
 */
export function SvgLayer({ width, height, children }: PropsWithChildren<Size>) {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
