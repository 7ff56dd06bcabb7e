import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const { colors } = useTheme();
  const percentage = fraction * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percentage)}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View
        style={{ width: `${percentage}%`, backgroundColor: colors.accent }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 10,
    borderRadius: RADIUS.full,
    overflow: 'hidden',
  },
});
