import { StyleSheet, View } from 'react-native';

import { LiveFigure, liveFigureStyles } from '@/app/ride/LiveFigure';
import { SENSOR_TEXTS } from '@/app/sensors/sensorTexts';
import { useSensorStatuses } from '@/app/sensors/useSensorStatuses';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/design';
import { useProfile } from '@/hooks/useProfile';
import { useTheme } from '@/hooks/useTheme';
import { SENSOR_KINDS } from '@/lib/sensors/sensorProfiles';
import { formatNumber, getQuantityParts } from '@/lib/text/quantities';
import { formatStopwatch } from '@/lib/text/time';
import type { LiveStats } from '@/types/report';

/** Takes the place of the speed, so that a pause shows at arm's length. */
function PauseCard({ title }: { title: string }) {
  const { colors } = useTheme();
  return (
    <Card
      aria-hidden
      style={[
        liveFigureStyles.card,
        {
          backgroundColor: colors.screen,
          borderColor: colors.companion,
          borderWidth: 4,
        },
      ]}
    >
      <Icon name="pause-circle" color={colors.companion} size={40} />
      <AppText variant="metric" color="companion">
        {title}
      </AppText>
    </Card>
  );
}

function SensorFigures() {
  const statuses = useSensorStatuses();
  const pairedKinds = SENSOR_KINDS.filter((kind) => statuses?.[kind]);
  if (pairedKinds.length === 0) return null;
  return (
    <View style={styles.row}>
      {pairedKinds.map((kind) => (
        <LiveFigure
          key={kind}
          label={SENSOR_TEXTS[kind].title}
          metric={kind}
          value={formatNumber(statuses?.[kind]?.value ?? null)}
          unit={SENSOR_TEXTS[kind].unit}
        />
      ))}
    </View>
  );
}

export function LiveFigures({
  stats,
  pauseTitle,
}: {
  stats: LiveStats;
  pauseTitle: string | null;
}) {
  const { units } = useProfile();
  return (
    <View style={styles.grid}>
      <View style={[styles.row, styles.speedRow]}>
        {pauseTitle ? (
          <PauseCard title={pauseTitle} />
        ) : (
          <LiveFigure
            label="Speed"
            metric="speed"
            {...getQuantityParts('speed', stats.speedMps, units)}
          />
        )}
      </View>
      <View style={styles.row}>
        <LiveFigure
          label="Distance"
          metric="distance"
          {...getQuantityParts('distance', stats.distanceM, units)}
        />
        <LiveFigure
          label="Moving time"
          metric="time"
          value={formatStopwatch(stats.movingTimeS)}
        />
      </View>
      <View style={styles.row}>
        <LiveFigure
          label="Average"
          metric="speed"
          {...getQuantityParts('speed', stats.avgSpeedMps, units)}
        />
        <LiveFigure
          label="Grade"
          metric="elevation"
          value={formatNumber(stats.gradePct, 1)}
          unit="%"
        />
      </View>
      <SensorFigures />
    </View>
  );
}

/** The rows share the free height. At these minimums they fit a 640-point screen under two banners. */
const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: SPACING.sm },
  row: { height: 56, flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  speedRow: { height: 98, flexGrow: 2 },
});
