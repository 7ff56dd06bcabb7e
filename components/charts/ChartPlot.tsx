import { Fragment, memo } from 'react';
import { Rect } from 'react-native-svg';

import { ChartAxes } from '@/components/charts/ChartAxes';
import { GradientLine } from '@/components/charts/GradientLine';
import { SvgLayer } from '@/components/charts/SvgLayer';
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
  const { plot, getX } = layout;
  return (
    <SvgLayer {...size}>
      <ChartAxes layout={layout} />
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
