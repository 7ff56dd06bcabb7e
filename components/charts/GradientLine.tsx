import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { SeriesPaths } from '@/lib/drawing/chartLayout';

interface Props {
  paths: SeriesPaths;
  color: string;
}

export function GradientLine({ paths, color }: Props) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={color} stopOpacity={0.42} />
          <Stop offset={1} stopColor={color} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Path d={paths.areaPath} fill={`url(#${gradientId})`} />
      <Path
        d={paths.linePath}
        fill="none"
        stroke={color}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
