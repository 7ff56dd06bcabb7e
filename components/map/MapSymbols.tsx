import { Circle, G, Path, Rect } from 'react-native-svg';

import { SvgLabel } from '@/components/charts/SvgLabel';
import { useTheme } from '@/hooks/useTheme';
import type { Box, Point } from '@/lib/drawing/geometry';
import { estimateTextWidth } from '@/lib/drawing/labels';
import type { Endpoint } from '@/lib/drawing/mapAnnotations';

const DISTANCE_MARKER_SIZE = 17;

export function DirectionArrow({
  x,
  y,
  angleDeg,
}: Point & { angleDeg: number }) {
  const { colors } = useTheme();
  return (
    <Path
      d="M6.5 0L-5 5.5L-2.5 0L-5 -5.5Z"
      transform={`translate(${x} ${y}) rotate(${angleDeg})`}
      fill={colors.onScreen}
      stroke={colors.screen}
      strokeWidth={1.5}
      strokeLinejoin="round"
    />
  );
}

export function DistanceMarker({ x, y, label }: Point & { label: string }) {
  const { colors } = useTheme();
  const height = DISTANCE_MARKER_SIZE;
  const width = Math.max(height, estimateTextWidth(label) + 8);
  return (
    <>
      <Rect
        x={x - width / 2}
        y={y - height / 2}
        width={width}
        height={height}
        rx={height / 2}
        fill={colors.card}
        stroke={colors.accent}
        strokeWidth={1.25}
      />
      <SvgLabel x={x} y={y} text={label} color={colors.text} weight="bold" />
    </>
  );
}

export function EndpointSymbol({ x, y, kind }: Point & Pick<Endpoint, 'kind'>) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle
        r={7.5}
        fill={colors.onScreen}
        stroke={colors.screen}
        strokeWidth={1.5}
      />
      {kind === 'start' ? (
        <Circle r={4.75} fill={colors.success} />
      ) : (
        <Path d="M0 -5A5 5 0 0 1 5 0H-5A5 5 0 0 0 0 5Z" fill={colors.screen} />
      )}
    </G>
  );
}

export function MapLabel({
  label,
  labelBox: box,
}: {
  label?: string;
  labelBox?: Box;
}) {
  const { colors } = useTheme();
  if (!label || !box) return null;
  return (
    <>
      <Rect {...box} rx={box.height / 2} fill={colors.accent} />
      <SvgLabel
        x={box.x + box.width / 2}
        y={box.y + box.height / 2}
        text={label}
        color={colors.onAccent}
        weight="bold"
      />
    </>
  );
}
