import { StyleSheet, View } from 'react-native';

import { EXCLUDED_BADGE } from '@/app/log/badges';
import { TotalsMetrics } from '@/app/report/TotalsMetrics';
import { isTrimmed } from '@/app/report/trimRange';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Metric, MetricGrid } from '@/components/ui/Metric';
import { SPACING } from '@/constants/design';
import { METRIC_COLORS } from '@/constants/themes';
import { useProfile } from '@/hooks/useProfile';
import { getQuantityParts } from '@/lib/text/quantities';
import { formatStartTime } from '@/lib/text/time';
import type { Ride } from '@/types/ride';

export function SummaryCard({ ride }: { ride: Ride }) {
  const { units } = useProfile();
  const { summary } = ride;
  return (
    <Card role="region" aria-label="Summary">
      <View>
        <AppText variant="heading" role="heading">
          {ride.name}
        </AppText>
        <View style={styles.subtitle}>
          <AppText variant="small" color="textMuted">
            {formatStartTime(ride)}
          </AppText>
          {isTrimmed(ride) && <Chip label="Trimmed" icon="content-cut" />}
          {ride.isExcluded && <Chip {...EXCLUDED_BADGE} />}
        </View>
      </View>
      <MetricGrid>
        <TotalsMetrics totals={summary} hasElevation={summary.hasElevation} />
        <Metric
          label="Average speed"
          color={METRIC_COLORS.speed}
          {...getQuantityParts('speed', summary.avgSpeedMps, units)}
        />
        <Metric
          label="Top speed"
          color={METRIC_COLORS.speed}
          {...getQuantityParts('speed', summary.maxSpeedMps, units)}
        />
      </MetricGrid>
    </Card>
  );
}

const styles = StyleSheet.create({
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
