import { View } from 'react-native';
import { Circle } from 'react-native-svg';

import { ChartAxes } from '@/components/charts/ChartAxes';
import { GradientLine } from '@/components/charts/GradientLine';
import {
  IndexSlider,
  type IndexSelection,
} from '@/components/charts/IndexSlider';
import { PositionDot } from '@/components/charts/PositionDot';
import { useMeasuredWidth } from '@/components/charts/useMeasuredWidth';
import {
  computeTimelineLayout,
  type DatedValue,
} from '@/lib/drawing/calendarLayout';

export const TIMELINE_HEIGHT = 140;

interface Props extends IndexSelection {
  /** Not empty, oldest first, and of bounded length. */
  points: DatedValue[];
  color: string;
  minValueSpan: number;
}

export function TimelineChart({
  points,
  color,
  minValueSpan,
  ...selection
}: Props) {
  const { width, onLayout } = useMeasuredWidth();
  const size = { width, height: TIMELINE_HEIGHT };
  const layout =
    width > 0 && computeTimelineLayout(points, { minValueSpan }, size);
  const { selectedIndex } = selection;
  return (
    <View style={{ height: TIMELINE_HEIGHT }} onLayout={onLayout}>
      {layout && (
        <IndexSlider size={size} xs={layout.xs} {...selection}>
          <ChartAxes layout={layout} />
          <GradientLine paths={layout.paths} color={color} />
          {layout.xs.map((x, index) => (
            <Circle
              key={index}
              cx={x}
              cy={layout.ys[index]}
              r={2.5}
              fill={color}
            />
          ))}
          <PositionDot
            x={layout.xs[selectedIndex]}
            y={layout.ys[selectedIndex]}
            color={color}
          />
        </IndexSlider>
      )}
    </View>
  );
}
