import { DistanceChart } from '@/components/charts/DistanceChart';
import { AppText } from '@/components/ui/AppText';
import { METRIC_COLORS } from '@/constants/themes';
import { useProfile } from '@/hooks/useProfile';
import { getSeriesValueAt } from '@/lib/drawing/series';
import { describeGap } from '@/lib/text/ghostGap';
import { formatQuantity } from '@/lib/text/quantities';
import type { Series } from '@/types/report';

/** A smaller range would draw GPS noise as a race. */
const MIN_GAP_SPAN_S = 20;

interface GapChartProps {
  series: Series;
  totalDistanceM: number;
  cursorDistanceM: number | null;
  onCursorChange: (distanceM: number) => void;
}

export function GapChart(chartProps: GapChartProps) {
  const { units } = useProfile();
  const { series, cursorDistanceM } = chartProps;

  function describeCursor() {
    if (cursorDistanceM === null)
      return 'Seconds to the ghost. Below zero you were ahead.';
    const gapS = getSeriesValueAt(series, cursorDistanceM);
    const gapText = gapS === null ? 'Routes differ' : describeGap(gapS).text;
    return `${gapText} at ${formatQuantity('distance', cursorDistanceM, units)}`;
  }

  const readout = describeCursor();
  return (
    <>
      <DistanceChart
        {...chartProps}
        height={160}
        units={units}
        color={METRIC_COLORS.ghost}
        valueFactor={1}
        minValueSpan={MIN_GAP_SPAN_S}
        startsAtZero
        accessibilityLabel="Gap chart"
        accessibilityValueText={readout}
      />
      <AppText variant="small" color="textMuted">
        {readout}
      </AppText>
    </>
  );
}
