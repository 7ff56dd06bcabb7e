import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createScrubGesture } from '@/components/charts/createScrubGesture';
import { createSliderProps } from '@/components/charts/createSliderProps';
import { useMeasuredWidth } from '@/components/charts/useMeasuredWidth';
import { RADIUS, MIN_TOUCH_SIZE } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';
import { clamp, divideOrZero } from '@/lib/analysis/numeric';

const THUMB_SIZE = 20;
const STEP_FRACTION = 0.025;

interface ScrubberProps {
  label: string;
  valueText: string;
  fraction: number;
  onChange: (fraction: number) => void;
}

export function Scrubber({ onChange, ...slider }: ScrubberProps) {
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredWidth();
  const travel = width - THUMB_SIZE;
  const moveThumb = (fraction: number) => onChange(clamp(fraction, 0, 1));
  const sliderProps = createSliderProps({
    ...slider,
    onStep: (direction) =>
      moveThumb(slider.fraction + direction * STEP_FRACTION),
  });
  return (
    <GestureDetector
      gesture={createScrubGesture((x) =>
        moveThumb(divideOrZero(x - THUMB_SIZE / 2, travel)),
      )}
      touchAction="pan-y"
    >
      <View {...sliderProps} onLayout={onLayout} style={styles.target}>
        <View style={[styles.track, { backgroundColor: colors.border }]} />
        <View
          style={[
            styles.thumb,
            { backgroundColor: colors.accent, left: slider.fraction * travel },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 6, borderRadius: RADIUS.full },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
  },
});
