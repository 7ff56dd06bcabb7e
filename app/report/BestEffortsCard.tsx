import { POWER_SOURCE_LABELS } from '@/app/report/PowerCard';
import { AppText } from '@/components/ui/AppText';
import { TitledCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Table } from '@/components/ui/Table';
import { METRIC_COLORS } from '@/constants/themes';
import { useProfile } from '@/hooks/useProfile';
import { formatPower, formatQuantity } from '@/lib/text/quantities';
import { formatMinutes } from '@/lib/text/time';
import type { RideReport } from '@/types/report';

const COLUMNS = [
  { title: 'Duration', flex: 1 },
  { title: 'Power', flex: 1 },
  { title: 'Speed', flex: 1.2 },
];

export function BestEffortsCard({
  report: { bestEfforts, summary },
}: {
  report: RideReport;
}) {
  const { units } = useProfile();
  const hasPower = bestEfforts.some(({ avgPowerW }) => avgPowerW !== null);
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
            formatMinutes(durationS),
            formatPower(avgPowerW),
            formatQuantity('speed', avgSpeedMps, units),
          ])}
        />
      )}
    </TitledCard>
  );
}
