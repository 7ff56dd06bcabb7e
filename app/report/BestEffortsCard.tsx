import { StyleSheet, View } from 'react-native';

import { PB_BADGE } from '@/app/log/badges';
import { POWER_SOURCE_LABELS } from '@/app/report/PowerCard';
import { AppText } from '@/components/ui/AppText';
import { TitledCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Table } from '@/components/ui/Table';
import { METRIC_COLORS } from '@/constants/themes';
import { useProfile } from '@/hooks/useProfile';
import { formatPower, formatQuantity } from '@/lib/text/quantities';
import { formatMinutes } from '@/lib/text/time';
import type { PersonalBest } from '@/types/log';
import type { RideReport } from '@/types/report';

const COLUMNS = [
  { title: 'Duration', flex: 1.9 },
  { title: 'Power', flex: 1 },
  { title: 'Speed', flex: 1.4 },
];

export function BestEffortsCard({
  report: { bestEfforts, summary },
  personalBests,
}: {
  report: RideReport;
  personalBests: PersonalBest[];
}) {
  const { units } = useProfile();
  const hasPower = bestEfforts.some(({ avgPowerW }) => avgPowerW !== null);

  function renderDuration(durationS: number) {
    if (!personalBests.some((best) => best.durationS === durationS))
      return formatMinutes(durationS);
    return (
      <View style={styles.duration}>
        <AppText variant="strong">{formatMinutes(durationS)}</AppText>
        <Chip {...PB_BADGE} />
      </View>
    );
  }

  return (
    <TitledCard
      title="Best efforts"
      icon="trophy-outline"
      color={METRIC_COLORS.power}
      accessory={
        hasPower && <Chip label={POWER_SOURCE_LABELS[summary.powerSource]} />
      }
    >
      {bestEfforts.length === 0 ? (
        <AppText color="textMuted">
          A best effort takes at least a minute of riding with a steady GPS
          signal.
        </AppText>
      ) : (
        <Table
          label="Best efforts"
          columns={COLUMNS}
          rows={bestEfforts.map(({ durationS, avgPowerW, avgSpeedMps }) => [
            renderDuration(durationS),
            formatPower(avgPowerW),
            formatQuantity('speed', avgSpeedMps, units),
          ])}
        />
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  duration: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
});
