import type { ComponentProps } from 'react';

import { ChartCard } from '@/app/report/ChartCard';
import { SENSOR_TEXTS } from '@/app/sensors/sensorTexts';
import { Metric, MetricGrid } from '@/components/ui/Metric';
import { formatNumber } from '@/lib/text/quantities';
import type { SensorReport } from '@/types/report';
import type { SensorKind } from '@/types/sensors';

const MIN_VALUE_SPAN = 40;

interface SensorChartCardProps extends Pick<
  ComponentProps<typeof ChartCard>,
  'totalDistanceM' | 'cursorDistanceM' | 'onCursorChange'
> {
  kind: SensorKind;
  report: SensorReport | null;
}

export function SensorChartCard({
  kind,
  report,
  ...chartProps
}: SensorChartCardProps) {
  if (!report) return null;
  const { title, icon, unit } = SENSOR_TEXTS[kind];
  return (
    <ChartCard
      title={title}
      icon={icon}
      kind={kind}
      series={report.series}
      minSiSpan={MIN_VALUE_SPAN}
      {...chartProps}
    >
      <MetricGrid>
        <Metric
          label="Average"
          value={formatNumber(report.avgValue)}
          unit={unit}
        />
        <Metric
          label="Maximum"
          value={formatNumber(report.maxValue)}
          unit={unit}
        />
      </MetricGrid>
    </ChartCard>
  );
}
