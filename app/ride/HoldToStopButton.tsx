import { useEffect, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RADIUS } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';
import { playHaptic } from '@/lib/haptics';

const HOLD_DURATION_MS = 1000;
const MAX_TAP_DURATION_MS = 250;

interface HoldToStopButtonProps {
  onHold: () => void;
  /** A tap, or the activation by a screen reader, switch or keyboard, none of which can hold. */
  onTap: () => void;
}

export function HoldToStopButton({ onHold, onTap }: HoldToStopButtonProps) {
  const { colors } = useTheme();
  const holdTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(holdTimerRef.current), []);
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({
    width: `${progress.get() * 100}%`,
  }));

  return (
    <Pressable
      role="button"
      aria-label="Hold to stop"
      accessibilityHint="Activate it to be asked instead of holding"
      pressRetentionOffset={60}
      onPressIn={() => {
        playHaptic('selection');
        // onLongPress is cancelled when the thumb moves 10 points, which a gloved one does.
        holdTimerRef.current = setTimeout(onHold, HOLD_DURATION_MS);
        // The fill is the only sign of progress, so it also runs with reduced motion.
        progress.set(
          withTiming(1, {
            duration: HOLD_DURATION_MS,
            easing: Easing.linear,
            reduceMotion: ReduceMotion.Never,
          }),
        );
      }}
      onPressOut={() => {
        clearTimeout(holdTimerRef.current);
        progress.set(withTiming(0, { duration: 200 }));
      }}
      onPress={() => {
        // A hold that the rider gave up is no tap.
        if (progress.get() * HOLD_DURATION_MS < MAX_TAP_DURATION_MS) onTap();
      }}
      style={[
        rideControlStyles.control,
        { backgroundColor: colors.screenRaised },
      ]}
    >
      <Animated.View
        testID="stop-progress"
        style={[styles.fill, { backgroundColor: colors.stop }, fillStyle]}
      />
      <Icon name="stop" color={colors.onScreen} size={34} />
      <AppText
        variant="heading"
        color="onScreen"
        selectable={false}
        style={rideControlStyles.label}
      >
        Hold to stop
      </AppText>
    </Pressable>
  );
}

/** Large enough for a gloved thumb. */
export const rideControlStyles = StyleSheet.create({
  control: {
    flex: 1,
    minHeight: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tabBar,
    overflow: 'hidden',
  },
  label: { textAlign: 'center' },
});

const styles = StyleSheet.create({
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});
