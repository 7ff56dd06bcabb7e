import { Fragment } from 'react';
import { Line } from 'react-native-svg';

import { SvgLabel } from '@/components/charts/SvgLabel';
import { useTheme } from '@/hooks/useTheme';
import { AXIS_LABEL_GAP, type ChartLayout } from '@/lib/drawing/chartLayout';

export function ChartAxes({
  layout,
}: {
  layout: Pick<ChartLayout, 'plot' | 'xTicks' | 'yTicks'>;
}) {
  const { colors } = useTheme();
  const { plot } = layout;
  return (
    <>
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
    </>
  );
}
