import type { ComponentProps, ReactNode } from 'react';

import { CursorReadout } from '@/app/report/CursorReadout';
import { DistanceChart } from '@/components/charts/DistanceChart';
import { TitledCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { METRIC_COLORS } from '@/constants/themes';
import { useProfile } from '@/hooks/useProfile';
import { getSeriesValueAt } from '@/lib/drawing/series';
import { formatQuantity, QUANTITIES } from '@/lib/text/quantities';
import type { SensorKind } from '@/types/sensors';

type ChartProps = ComponentProps<typeof DistanceChart>;

interface ChartCardProps extends Pick<
  ChartProps,
  | 'series'
  | 'totalDistanceM'
  | 'startsAtZero'
  | 'highlights'
  | 'cursorDistanceM'
  | 'onCursorChange'
> {
  title: string;
  icon: IconName;
  kind: 'speed' | 'elevation' | SensorKind;
  /** Shown above the chart. */
  children?: ReactNode;
  /** The least range of the value axis, in SI units. */
  minSiSpan?: number;
}

export function ChartCard({
  title,
  icon,
  kind,
  minSiSpan = 0,
  children,
  ...chartProps
}: ChartCardProps) {
  const { units } = useProfile();
  const { series, cursorDistanceM } = chartProps;
  const { factor, unit } = QUANTITIES[kind][units];
  const texts =
    cursorDistanceM === null
      ? null
      : {
          value: formatQuantity(
            kind,
            getSeriesValueAt(series, cursorDistanceM),
            units,
          ),
          position: `at ${formatQuantity('distance', cursorDistanceM, units)}`,
        };

  return (
    <TitledCard
      title={title}
      icon={icon}
      color={METRIC_COLORS[kind]}
      accessory={<CursorReadout unit={unit} texts={texts} />}
    >
      {children}
      <DistanceChart
        {...chartProps}
        height={160}
        units={units}
        color={METRIC_COLORS[kind]}
        valueFactor={factor}
        minValueSpan={minSiSpan * factor}
        accessibilityLabel={`${title} chart`}
        accessibilityValueText={
          texts ? `${texts.value} ${texts.position}` : 'No point selected'
        }
      />
    </TitledCard>
  );
}
