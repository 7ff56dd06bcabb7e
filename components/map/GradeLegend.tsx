import { G, Rect } from 'react-native-svg';

import { SvgLabel } from '@/components/charts/SvgLabel';
import { useTheme } from '@/hooks/useTheme';
import type { Point } from '@/lib/drawing/geometry';
import { GRADE_COLORS, GRADE_THRESHOLDS_PCT } from '@/lib/drawing/grade';

const TITLE_WIDTH = 34;
const SWATCH_WIDTH = 22;
export const LEGEND_SIZE = {
  width: TITLE_WIDTH + SWATCH_WIDTH * GRADE_COLORS.length,
  height: 18,
};

/** `x` and `y` are the top left corner. */
export function GradeLegend({ x, y }: Point) {
  const { colors } = useTheme();
  const getSwatchEnd = (index: number) =>
    TITLE_WIDTH + (index + 1) * SWATCH_WIDTH;
  return (
    <G transform={`translate(${x} ${y})`}>
      <SvgLabel
        x={0}
        y={5}
        text="Grade"
        color={colors.textMuted}
        anchor="start"
      />
      {GRADE_THRESHOLDS_PCT.map((gradePct, index) => (
        <SvgLabel
          key={gradePct}
          x={getSwatchEnd(index)}
          y={5}
          text={`${gradePct}%`}
          color={colors.textMuted}
        />
      ))}
      {GRADE_COLORS.map((color, index) => {
        const start = index === 0 ? 0 : getSwatchEnd(index - 1) + 1;
        return (
          <Rect
            key={color}
            x={start}
            y={14}
            width={getSwatchEnd(index) - start}
            height={4}
            rx={2}
            fill={color}
          />
        );
      })}
    </G>
  );
}
