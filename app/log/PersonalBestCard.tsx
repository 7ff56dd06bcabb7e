import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { POWER_SOURCE_LABELS } from '@/app/report/PowerCard';
import { TimelineChart } from '@/components/charts/TimelineChart';
import { AppText } from '@/components/ui/AppText';
import { TitledCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Metric, MetricGrid } from '@/components/ui/Metric';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/design';
import { METRIC_COLORS } from '@/constants/themes';
import { useTheme } from '@/hooks/useTheme';
import { getLocalDay } from '@/lib/analysis/log/calendar';
import { formatDay } from '@/lib/text/days';
import { formatNumber, formatPower } from '@/lib/text/quantities';
import { formatMinutes } from '@/lib/text/time';
import type { PersonalBest, PersonalBestHistory } from '@/types/log';

const MIN_POWER_SPAN_W = 20;

function RecordHistory({
  title,
  records,
}: {
  title: string;
  records: PersonalBest[];
}) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const [touchedIndex, setTouchedIndex] = useState(Infinity);
  const selectedIndex = Math.min(touchedIndex, records.length - 1);
  const record = records[selectedIndex];
  const description = `${formatDay(getLocalDay(record))} · ${formatPower(record.avgPowerW)} ${record.powerSource}`;
  return (
    <>
      {records.length > 1 && (
        <TimelineChart
          points={records.map((point) => ({
            day: getLocalDay(point),
            value: point.avgPowerW,
          }))}
          color={METRIC_COLORS.power}
          minValueSpan={MIN_POWER_SPAN_W}
          selectedIndex={selectedIndex}
          onSelect={setTouchedIndex}
          accessibilityLabel={`${title} history`}
          accessibilityValueText={description}
        />
      )}
      <Touchable
        aria-label={`Open ${record.rideName}, ${description}`}
        onPress={() => navigation.navigate('Report', { rideId: record.rideId })}
        style={[styles.ride, { backgroundColor: colors.raised }]}
      >
        <View style={styles.text}>
          <AppText variant="strong" numberOfLines={1}>
            {record.rideName}
          </AppText>
          <AppText variant="small" color="textMuted">
            {description}
          </AppText>
        </View>
        <Icon name="chevron-right" color={colors.textMuted} />
      </Touchable>
    </>
  );
}

export function PersonalBestCard({ durationS, records }: PersonalBestHistory) {
  const title = `Best ${formatMinutes(durationS)}`;
  const best = records.at(-1);
  return (
    <TitledCard
      title={title}
      icon="trophy-outline"
      color={METRIC_COLORS.power}
      accessory={best && <Chip label={POWER_SOURCE_LABELS[best.powerSource]} />}
    >
      {best ? (
        <>
          <MetricGrid>
            <Metric
              label="Power"
              value={formatNumber(best.avgPowerW)}
              unit="W"
            />
            <Metric
              label="Power to weight"
              value={formatNumber(best.wattsPerKg, 2)}
              unit="W/kg"
            />
          </MetricGrid>
          <RecordHistory key={records.length} title={title} records={records} />
        </>
      ) : (
        <AppText color="textMuted">
          Ride for {formatMinutes(durationS)} or more to set this one.
        </AppText>
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  ride: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});
