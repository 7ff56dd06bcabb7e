import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TitledCard } from '@/components/ui/Card';
import { Metric, MetricGrid } from '@/components/ui/Metric';
import { RADIUS, SPACING } from '@/constants/design';
import { METRIC_COLORS } from '@/constants/themes';
import { useProfile } from '@/hooks/useProfile';
import { useTheme } from '@/hooks/useTheme';
import { MIN_CLIMB_GRADE_PCT, MIN_CLIMB_LENGTH_M } from '@/lib/analysis/climbs';
import {
  formatNumber,
  formatQuantity,
  getQuantityParts,
} from '@/lib/text/quantities';
import { formatStopwatch } from '@/lib/text/time';
import type { RideClimb } from '@/types/report';

function ClimbItem({ climb, name }: { climb: RideClimb; name: string }) {
  const { colors } = useTheme();
  const { units } = useProfile();
  return (
    <View
      role="listitem"
      style={[styles.climb, { backgroundColor: colors.raised }]}
    >
      <View>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="small" color="textMuted">
          From {formatQuantity('distance', climb.startDistanceM, units)} · up{' '}
          {formatQuantity('elevation', climb.gainM, units)} in{' '}
          {formatStopwatch(climb.durationS)}
        </AppText>
      </View>
      <MetricGrid>
        <Metric
          size="small"
          label="Length"
          {...getQuantityParts('distance', climb.lengthM, units)}
        />
        <Metric
          size="small"
          label="Grade"
          value={formatNumber(climb.avgGradePct, 1)}
          unit="%"
        />
        <Metric
          size="small"
          label="VAM"
          value={formatNumber(climb.vamMh)}
          unit="m/h"
        />
      </MetricGrid>
    </View>
  );
}

export function ClimbsCard({ climbs }: { climbs: RideClimb[] }) {
  const { units } = useProfile();
  return (
    <TitledCard
      title="Climbs"
      icon="slope-uphill"
      color={METRIC_COLORS.elevation}
    >
      {climbs.length === 0 ? (
        <AppText color="textMuted">
          No climbs on this ride. A climb is at least{' '}
          {formatQuantity('distance', MIN_CLIMB_LENGTH_M, units)} at{' '}
          {MIN_CLIMB_GRADE_PCT} % or more.
        </AppText>
      ) : (
        <>
          <View role="list" style={styles.list}>
            {climbs.map((climb, index) => (
              <ClimbItem
                key={index}
                climb={climb}
                name={`Climb ${index + 1}`}
              />
            ))}
          </View>
          <AppText variant="small" color="textMuted">
            VAM is how many metres you would climb in an hour at that pace.
          </AppText>
        </>
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  climb: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.control },
});
