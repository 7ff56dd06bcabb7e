import { useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Line } from 'react-native-svg';

import { ChartPlot } from '@/components/charts/ChartPlot';
import { createScrubGesture } from '@/components/charts/createScrubGesture';
import { createSliderProps } from '@/components/charts/createSliderProps';
import { PositionDot } from '@/components/charts/PositionDot';
import { SvgLayer } from '@/components/charts/SvgLayer';
import { useMeasuredWidth } from '@/components/charts/useMeasuredWidth';
import { useTheme } from '@/hooks/useTheme';
import { clamp, divideOrZero } from '@/lib/analysis/numeric';
import { computeChartLayout } from '@/lib/drawing/chartLayout';
import type { ChartLayout, ChartOptions } from '@/lib/drawing/chartLayout';
import { getSeriesValueAt } from '@/lib/drawing/series';
import type { DistanceRange } from '@/types/map';

const CURSOR_STEP_FRACTION = 0.025;

interface Props extends ChartOptions {
  color: string;
  highlights?: DistanceRange[];
  cursorDistanceM: number | null;
  onCursorChange(distanceM: number): void;
  accessibilityLabel: string;
  accessibilityValueText: string;
  height?: number;
}

/** Keep `series` and `highlights` referentially stable: a cursor move then redraws only the cursor. */
export function DistanceChart({
  series,
  totalDistanceM,
  units,
  valueFactor,
  minValueSpan,
  startsAtZero,
  color,
  highlights,
  cursorDistanceM,
  onCursorChange,
  accessibilityLabel,
  accessibilityValueText,
  height = 180,
}: Props) {
  const { width, onLayout } = useMeasuredWidth();
  const layout = useMemo(
    () =>
      width > 0
        ? computeChartLayout(
            {
              series,
              totalDistanceM,
              units,
              valueFactor,
              minValueSpan,
              startsAtZero,
            },
            { width, height },
          )
        : null,
    [
      series,
      totalDistanceM,
      units,
      valueFactor,
      minValueSpan,
      startsAtZero,
      width,
      height,
    ],
  );

  const gesture = createScrubGesture((x) => {
    if (layout) onCursorChange(layout.getDistanceAt(x));
  });

  const fraction = divideOrZero(cursorDistanceM ?? 0, totalDistanceM);
  const sliderProps = createSliderProps({
    label: accessibilityLabel,
    valueText: accessibilityValueText,
    fraction,
    onStep: (direction) =>
      onCursorChange(
        clamp(fraction + direction * CURSOR_STEP_FRACTION, 0, 1) *
          totalDistanceM,
      ),
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View {...sliderProps} style={{ height }} onLayout={onLayout}>
        {layout && (
          <ChartPlot
            layout={layout}
            color={color}
            highlights={highlights}
            width={width}
            height={height}
          />
        )}
        {layout && cursorDistanceM !== null && (
          <SvgLayer width={width} height={height}>
            <Cursor
              layout={layout}
              color={color}
              distanceM={cursorDistanceM}
              value={getSeriesValueAt(series, cursorDistanceM)}
            />
          </SvgLayer>
        )}
      </View>
    </GestureDetector>
  );
}

interface CursorProps {
  layout: ChartLayout;
  color: string;
  distanceM: number;
  value: number | null;
}

function Cursor({ layout, color, distanceM, value }: CursorProps) {
  const { colors } = useTheme();
  const x = layout.getX(distanceM);
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={layout.plot.top}
        y2={layout.plot.bottom}
        stroke={colors.text}
      />
      {value !== null && (
        <PositionDot x={x} y={layout.getY(value)} color={color} />
      )}
    </>
  );
}
