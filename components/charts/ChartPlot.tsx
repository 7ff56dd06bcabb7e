import { Fragment, memo } from 'react';
import { Line, Rect } from 'react-native-svg';

import { GradientLine } from '@/components/charts/GradientLine';
import { SvgLabel } from '@/components/charts/SvgLabel';
import { SvgLayer } from '@/components/charts/SvgLayer';
import { useTheme } from '@/hooks/useTheme';
import { AXIS_LABEL_GAP } from '@/lib/drawing/chartLayout';
import type { ChartLayout } from '@/lib/drawing/chartLayout';
import type { Size } from '@/lib/drawing/geometry';
import type { DistanceRange } from '@/types/map';

interface Props extends Size {
  layout: ChartLayout;
  color: string;
  highlights?: DistanceRange[];
}

/** The part of a chart that does not move with the cursor. */
export const ChartPlot = memo(function ChartPlot({
  layout,
  color,
  highlights,
  ...size
}: Props) {
  const { colors } = useTheme();
  const { plot, getX } = layout;
  return (
    <SvgLayer {...size}>
      {layout.yTicks.map(({ y, label }, index) => (
        <Fragment key={index}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={y}
            y2={y}
            stroke={colors.border}
            strokeDasharray={index === 0 ? undefined : '3 5'}
          />
          <SvgLabel
            x={plot.left - AXIS_LABEL_GAP}
            y={y}
            text={label}
            color={colors.textMuted}
            anchor="end"
          />
        </Fragment>
      ))}
      {layout.xTicks.map(({ x, label }, index) => (
        <Fragment key={index}>
          <Line
            x1={x}
            x2={x}
            y1={plot.bottom}
            y2={plot.bottom + 4}
            stroke={colors.border}
          />
          <SvgLabel
            x={x}
            y={plot.bottom + 14}
            text={label}
            color={colors.textMuted}
          />
        </Fragment>
      ))}
      {highlights?.map(({ startDistanceM, endDistanceM }) => {
        const x = getX(startDistanceM);
        const width = getX(endDistanceM) - x;
        return (
          <Fragment key={startDistanceM}>
            <Rect
              x={x}
              y={plot.top}
              width={width}
              height={plot.bottom - plot.top}
              fill={color}
              opacity={0.1}
            />
            <Rect
              x={x}
              y={plot.bottom - 2}
              width={width}
              height={4}
              rx={2}
              fill={color}
            />
          </Fragment>
        );
      })}
      <GradientLine paths={layout.paths} color={color} />
    </SvgLayer>
  );
});
