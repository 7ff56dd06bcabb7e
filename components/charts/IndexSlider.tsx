import { bisectCenter } from 'd3-array';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createScrubGesture } from '@/components/charts/createScrubGesture';
import { createSliderProps } from '@/components/charts/createSliderProps';
import { SvgLayer } from '@/components/charts/SvgLayer';
import { clamp, divideOrZero } from '@/lib/analysis/numeric';
import type { Size } from '@/lib/drawing/geometry';

export interface IndexSelection {
  selectedIndex: number;
  onSelect(index: number): void;
  accessibilityLabel: string;
  accessibilityValueText: string;
}

interface Props extends IndexSelection {
  size: Size;
  /** The x of each item, ascending. */
  xs: number[];
  /** False inside a view that scrolls horizontally. */
  isDragEnabled?: boolean;
}

/** A drawing in which a touch, the arrow keys or a screen reader selects one item. */
export function IndexSlider({
  size,
  xs,
  isDragEnabled = true,
  selectedIndex,
  onSelect,
  accessibilityLabel,
  accessibilityValueText,
  children,
}: PropsWithChildren<Props>) {
  const lastIndex = xs.length - 1;
  const sliderProps = createSliderProps({
    label: accessibilityLabel,
    valueText: accessibilityValueText,
    fraction: divideOrZero(selectedIndex, lastIndex),
    onStep: (direction) =>
      onSelect(clamp(selectedIndex + direction, 0, lastIndex)),
  });
  return (
    <GestureDetector
      gesture={createScrubGesture((x) => onSelect(bisectCenter(xs, x)), {
        isDragEnabled,
      })}
      touchAction={isDragEnabled ? 'pan-y' : 'manipulation'}
    >
      <View {...sliderProps} style={size}>
        <SvgLayer {...size}>{children}</SvgLayer>
      </View>
    </GestureDetector>
  );
}
