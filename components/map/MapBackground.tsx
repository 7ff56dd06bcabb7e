import { range } from 'd3-array';
import { memo } from 'react';
import { Path } from 'react-native-svg';

import { SvgLabel } from '@/components/charts/SvgLabel';
import { SvgLayer } from '@/components/charts/SvgLayer';
import { GradeLegend, LEGEND_SIZE } from '@/components/map/GradeLegend';
import { RouteLine } from '@/components/map/RouteLine';
import { ROUTE_WIDTH, useRouteColors } from '@/components/map/routeStyle';
import { SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';
import type { MapLayout } from '@/lib/drawing/mapLayout';

/** The grid, whose cells are one scale bar wide, the scale, the legend and the dimmed route. */
export const MapBackground = memo(function MapBackground({
  layout,
}: {
  layout: MapLayout;
}) {
  const { colors } = useTheme();
  const { dimmed } = useRouteColors();
  const { scaleBar } = layout;
  const { width, height } = layout.viewport;
  const gridPath = [
    ...range(SPACING.md, width, scaleBar.width).map((x) => `M${x} 0V${height}`),
    ...range(height, 0, -scaleBar.width).map((y) => `M0 ${y}H${width}`),
  ].join('');

  return (
    <SvgLayer {...layout.size}>
      <Path d={gridPath} stroke={colors.border} fill="none" />
      <RouteLine
        path={`M${SPACING.md} ${height + 13}v5h${scaleBar.width}v-5`}
        color={colors.textMuted}
        width={1.5}
      />
      <SvgLabel
        x={SPACING.md + scaleBar.width + 6}
        y={height + 15}
        text={scaleBar.label}
        color={colors.textMuted}
        anchor="start"
      />
      {layout.hasGrades && (
        <GradeLegend
          x={width - LEGEND_SIZE.width - SPACING.md}
          y={height + 5}
        />
      )}
      <RouteLine path={layout.routePath} color={dimmed} width={ROUTE_WIDTH} />
    </SvgLayer>
  );
});
