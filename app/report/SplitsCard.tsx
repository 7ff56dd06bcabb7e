import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TitledCard } from '@/components/ui/Card';
import { Table } from '@/components/ui/Table';
import { RADIUS, SPACING } from '@/constants/design';
import { METRIC_COLORS } from '@/constants/themes';
import { useProfile } from '@/hooks/useProfile';
import {
  formatQuantity,
  getQuantityParts,
  QUANTITIES,
} from '@/lib/text/quantities';
import { formatStopwatch } from '@/lib/text/time';
import type { RideReport, Split } from '@/types/report';

const COLLAPSED_SPLIT_COUNT = 12;

export function SplitsCard({ report }: { report: RideReport }) {
  const { units } = useProfile();
  const [isExpanded, setIsExpanded] = useState(false);
  const splits = report.splits[units];
  const visibleSplits = isExpanded
    ? splits
    : splits.slice(0, COLLAPSED_SPLIT_COUNT);
  const maxSpeedMps = Math.max(1, ...splits.map((split) => split.avgSpeedMps));

  const renderName = (split: Split) => (
    <View style={styles.name}>
      <AppText variant="strong" style={styles.number}>
        {split.n}
      </AppText>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            { width: `${(100 * split.avgSpeedMps) / maxSpeedMps}%` },
          ]}
        />
        {split.isPartial && (
          <AppText variant="caption" color="textMuted">
            Partial, {formatQuantity('distance', split.distanceM, units)}
          </AppText>
        )}
      </View>
    </View>
  );

  return (
    <TitledCard
      title="Splits"
      icon="map-marker-distance"
      color={METRIC_COLORS.distance}
    >
      {splits.length === 0 ? (
        <AppText color="textMuted">This ride covered no distance.</AppText>
      ) : (
        <Table
          label="Splits"
          columns={[
            { title: QUANTITIES.distance[units].unit, flex: 2 },
            { title: 'Time', flex: 1 },
            { title: QUANTITIES.speed[units].unit, flex: 1 },
            { title: 'Elev.', flex: 1.2 },
          ]}
          rows={visibleSplits.map((split) => [
            renderName(split),
            formatStopwatch(split.durationS),
            getQuantityParts('speed', split.avgSpeedMps, units).value,
            formatQuantity(
              'elevation',
              report.summary.hasElevation ? split.elevDeltaM : null,
              units,
            ),
          ])}
        />
      )}
      {splits.length > visibleSplits.length && (
        <Button
          label={`Show all ${splits.length} splits`}
          variant="secondary"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  number: { minWidth: 26 },
  track: { flex: 1, gap: 2 },
  bar: {
    height: 8,
    borderRadius: RADIUS.full,
    backgroundColor: METRIC_COLORS.speed,
  },
});
