import { range } from 'd3-array';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { METRIC_COLORS } from '@/constants/themes';
import { useTheme } from '@/hooks/useTheme';
import { playHaptic } from '@/lib/haptics';

const DURATION_MS = 1600;
const PARTICLE_COUNT = 18;
const PARTICLE_COLORS = Object.values(METRIC_COLORS);

function Particle({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}) {
  const angleRad = (2 * Math.PI * index) / PARTICLE_COUNT;
  const radius = 50 + 35 * (index % 3);
  const motionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.8, 1], [1, 1, 0]),
    transform: [
      { rotate: `${angleRad}rad` },
      { translateX: radius * progress.get() },
      { rotate: `${6 * progress.get()}rad` },
    ],
  }));
  const backgroundColor = PARTICLE_COLORS[index % PARTICLE_COLORS.length];
  return (
    <Animated.View
      style={[styles.particle, { backgroundColor }, motionStyle]}
    />
  );
}

/** Lists new records, with one burst of confetti. With reduced motion it appears in its final state. */
export function RecordCelebration({
  descriptions,
}: {
  descriptions: string[];
}) {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const trophyStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.get(), [0, 0.6, 1], [0.3, 1.25, 1]) },
    ],
  }));
  useEffect(() => {
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility('New personal best');
    progress.set(
      withTiming(1, {
        duration: DURATION_MS,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.System,
      }),
    );
  }, [progress]);

  return (
    <Card
      role="region"
      aria-label="New records"
      style={[styles.card, { backgroundColor: colors.companion }]}
    >
      <View style={styles.trophy}>
        {range(PARTICLE_COUNT).map((index) => (
          <Particle key={index} index={index} progress={progress} />
        ))}
        <Animated.View style={trophyStyle}>
          <Icon name="trophy" color={colors.onCompanion} size={44} />
        </Animated.View>
      </View>
      <View style={styles.text}>
        <AppText variant="heading" color="onCompanion" role="heading">
          {descriptions.length === 1
            ? 'New personal best!'
            : `${descriptions.length} new personal bests!`}
        </AppText>
        <AppText variant="small" color="onCompanion">
          {descriptions.join('\n')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
  trophy: { alignItems: 'center', justifyContent: 'center' },
  particle: { position: 'absolute', width: 9, height: 5, borderRadius: 1 },
  text: { flex: 1, gap: 2 },
});
