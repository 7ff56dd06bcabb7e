import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

/** Pulsing blocks in the shape of the cards that are loading. */
export function Skeleton({ heights }: { heights: number[] }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(
    () =>
      opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View
          key={index}
          style={[
            styles.block,
            { height, backgroundColor: colors.screenRaised },
          ]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  block: { borderRadius: RADIUS.card },
});
