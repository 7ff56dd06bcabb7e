import { useId, useMemo } from 'react';

import {
  AXIS_LABEL_GAP,
  computeChartLayout,
  MIN_ELEVATION_SPAN_M,
} from '@/lib/drawing/chartLayout';
import type { Size } from '@/lib/drawing/geometry';
import { getSeriesValueAt } from '@/lib/drawing/series';
import { QUANTITIES } from '@/lib/text/quantities';
import type { Units } from '@/types/profile';
import type { Series } from '@/types/report';
import type { MapStop } from '@/web/map/annotateCourse';
import { useElementSize } from '@/web/shared/useElementSize';

import '@/web/map/profile.css';

interface Props {
  series: Series;
  lengthM: number;
  restStops: MapStop[];
  units: Units;
  riderDistanceM?: number;
}

function ProfilePlot({
  series,
  lengthM,
  restStops,
  units,
  riderDistanceM,
  size,
}: Props & { size: Size }) {
  const gradientId = useId();
  const clipId = useId();
  const { plot, paths, xTicks, yTicks, getX, getY } = useMemo(() => {
    const { factor } = QUANTITIES.elevation[units];
    return computeChartLayout(
      {
        series,
        units,
        totalDistanceM: lengthM,
        valueFactor: factor,
        minValueSpan: MIN_ELEVATION_SPAN_M * factor,
      },
      size,
    );
  }, [series, lengthM, units, size]);
  const locateCircle = (distanceM: number) => ({
    cx: getX(distanceM),
    cy: getY(getSeriesValueAt(series, distanceM) ?? 0),
  });

  return (
    <svg {...size} role="img" aria-label="Elevation profile">
      <linearGradient id={gradientId} x2="0" y2="1">
        <stop offset={0} stopColor="currentColor" stopOpacity={0.42} />
        <stop offset={1} stopColor="currentColor" stopOpacity={0.03} />
      </linearGradient>
      {yTicks.map(({ y, label }) => (
        <g key={label}>
          <line x1={plot.left} x2={plot.right} y1={y} y2={y} />
          <text x={plot.left - AXIS_LABEL_GAP} y={y} textAnchor="end">
            {label}
          </text>
        </g>
      ))}
      {xTicks.map(({ x, label }) => (
        <text key={label} x={x} y={plot.bottom + 14} textAnchor="middle">
          {label}
        </text>
      ))}
      <path d={paths.areaPath} fill={`url(#${gradientId})`} />
      <path d={paths.linePath} className="profile-line" />
      <clipPath id={clipId}>
        <rect width={getX(riderDistanceM ?? 0)} height={size.height} />
      </clipPath>
      <path
        d={paths.areaPath}
        className="profile-ridden"
        clipPath={`url(#${clipId})`}
      />
      {restStops.map(({ distanceM, isSelected }, index) => (
        <circle
          key={index}
          className="profile-stop"
          data-selected={isSelected}
          r={isSelected ? 6 : 4.5}
          {...locateCircle(distanceM)}
        />
      ))}
      {riderDistanceM !== undefined && (
        <circle
          className="profile-rider"
          r={8}
          {...locateCircle(riderDistanceM)}
        />
      )}
    </svg>
  );
}

export function ElevationProfile(props: Props) {
  const [size, observeElement] = useElementSize();
  return (
    <div className="profile" ref={observeElement}>
      {size && <ProfilePlot {...props} size={size} />}
    </div>
  );
}
