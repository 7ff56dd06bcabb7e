import { Metric } from '@/components/ui/Metric';
import { METRIC_COLORS } from '@/constants/themes';
import { useProfile } from '@/hooks/useProfile';
import { getQuantityParts } from '@/lib/text/quantities';
import { formatStopwatch } from '@/lib/text/time';
import type { RideTotals } from '@/types/report';

export function TotalsMetrics({
  totals,
  hasElevation,
}: {
  totals: RideTotals;
  hasElevation: boolean;
}) {
  const { units } = useProfile();
  return (
    <>
      <Metric
        label="Distance"
        color={METRIC_COLORS.distance}
        {...getQuantityParts('distance', totals.distanceM, units)}
      />
      <Metric
        label="Climbing"
        color={METRIC_COLORS.elevation}
        {...getQuantityParts(
          'elevation',
          hasElevation ? totals.elevGainM : null,
          units,
        )}
      />
      <Metric
        label="Moving time"
        color={METRIC_COLORS.time}
        value={formatStopwatch(totals.movingTimeS)}
      />
      <Metric
        label="Elapsed time"
        color={METRIC_COLORS.time}
        value={formatStopwatch(totals.elapsedTimeS)}
      />
    </>
  );
}
