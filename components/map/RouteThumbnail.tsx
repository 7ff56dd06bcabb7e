import { memo } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-svg';

import { SvgLayer } from '@/components/charts/SvgLayer';
import { RouteLine } from '@/components/map/RouteLine';
import { fitProjection } from '@/lib/drawing/projection';
import type { LatLon } from '@/types/track';

const PADDING_FRACTION = 0.14;

interface Props {
  lines: LatLon[][];
  size: number;
  color: string;
}

export const RouteThumbnail = memo(function RouteThumbnail({
  lines,
  size,
  color,
}: Props) {
  const padding = size * PADDING_FRACTION;
  const innerSize = size - 2 * padding;
  const projection = fitProjection(lines, {
    x: padding,
    y: padding,
    width: innerSize,
    height: innerSize,
  });
  const firstPosition = lines.flat().at(0);
  const start = firstPosition && projection.project(firstPosition);
  return (
    <View style={{ width: size, height: size }}>
      <SvgLayer width={size} height={size}>
        <RouteLine
          path={projection.createPath(lines)}
          color={color}
          width={2}
        />
        {start && <Circle cx={start.x} cy={start.y} r={3} fill={color} />}
      </SvgLayer>
    </View>
  );
});
