import { TitledCard } from '@/components/ui/Card';
import { Table } from '@/components/ui/Table';
import { useProfile } from '@/hooks/useProfile';
import { useTheme } from '@/hooks/useTheme';
import { formatGapSize } from '@/lib/text/ghostGap';
import { formatQuantity, getQuantityParts } from '@/lib/text/quantities';
import type { GapStretch } from '@/types/ghost';

const KINDS = {
  gained: { title: 'Where you gained', icon: 'arrow-up-bold', tone: 'success' },
  lost: { title: 'Where you lost', icon: 'arrow-down-bold', tone: 'error' },
} as const;

const COLUMNS = [
  { title: 'Stretch', flex: 3 },
  { title: 'Time', flex: 1 },
];

export function StretchesCard({
  kind,
  stretches,
}: {
  kind: keyof typeof KINDS;
  stretches: GapStretch[];
}) {
  const { colors } = useTheme();
  const { units } = useProfile();
  const { title, icon, tone } = KINDS[kind];
  if (stretches.length === 0) return null;
  return (
    <TitledCard title={title} icon={icon} color={colors[tone]}>
      <Table
        label={title}
        columns={COLUMNS}
        rows={stretches.map(({ startDistanceM, endDistanceM, gapChangeS }) => [
          `${getQuantityParts('distance', startDistanceM, units).value} to ${formatQuantity('distance', endDistanceM, units)}`,
          formatGapSize(gapChangeS),
        ])}
      />
    </TitledCard>
  );
}
