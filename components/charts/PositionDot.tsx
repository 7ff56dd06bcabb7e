import { Circle } from 'react-native-svg';

import type { Point } from '@/lib/drawing/geometry';

/** The same dot marks the cursor on a chart and its position on a map. */
export function PositionDot({ x, y, color }: Point & { color: string }) {
  return (
    <>
      <Circle cx={x} cy={y} r={10} fill={color} opacity={0.35} />
      <Circle cx={x} cy={y} r={6} fill={color} stroke="white" strokeWidth={2} />
    </>
  );
}
