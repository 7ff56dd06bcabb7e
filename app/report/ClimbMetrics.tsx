import type { PropsWithChildren } from 'react';

import { Metric, MetricGrid } from '@/components/ui/Metric';
import { useProfile } from '@/hooks/useProfile';
import { formatNumber, getQuantityParts } from '@/lib/text/quantities';
import { getGradePct } from '@/lib/text/segments';

/** Length and grade, followed by a third metric. */
export function ClimbMetrics({
  children,
  ...size
}: PropsWithChildren<{ lengthM: number; gainM: number }>) {
  const { units } = useProfile();
  return (
    <MetricGrid>
      <Metric
        size="small"
        label="Length"
        {...getQuantityParts('distance', size.lengthM, units)}
      />
      <Metric
        size="small"
        label="Grade"
        value={formatNumber(getGradePct(size), 1)}
        unit="%"
      />
      {children}
    </MetricGrid>
  );
}
