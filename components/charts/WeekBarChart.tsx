import { Rect } from 'react-native-svg';

import { ChartAxes } from '@/components/charts/ChartAxes';
import {
  IndexSlider,
  type IndexSelection,
} from '@/components/charts/IndexSlider';
import { useTheme } from '@/hooks/useTheme';
import {
  computeWeekBarLayout,
  type DatedValue,
} from '@/lib/drawing/calendarLayout';
import type { Size } from '@/lib/drawing/geometry';

interface Props extends IndexSelection {
  weeks: DatedValue[];
  size: Size;
  color: string;
}

export function WeekBarChart({ weeks, size, color, ...selection }: Props) {
  const { colors } = useTheme();
  const layout = computeWeekBarLayout(weeks, size);
  const { plot, pitch } = layout;
  const { selectedIndex } = selection;
  return (
    <IndexSlider
      size={size}
      xs={layout.xs}
      isDragEnabled={false}
      {...selection}
    >
      <Rect
        x={plot.left + selectedIndex * pitch}
        width={pitch}
        height={plot.bottom}
        rx={5}
        fill={color}
        opacity={0.12}
      />
      <ChartAxes layout={layout} />
      {layout.bars.map((bar, index) => (
        <Rect
          key={index}
          {...bar}
          rx={3}
          fill={weeks[index].value > 0 ? color : colors.textMuted}
          opacity={index === selectedIndex ? 1 : 0.6}
        />
      ))}
    </IndexSlider>
  );
}
